@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Safe-area insets of an iPhone 14, a first iPhone SE and a 15 Pro Max, chosen by window size. */
:root {
  --inset-top: 47px;
  --inset-side: 0px;
  --inset-bottom: 34px;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

@media (min-height: 900px) {
  :root {
    --inset-top: 59px;
  }
}

@media (orientation: landscape) {
  :root {
    --inset-top: 0px;
    --inset-side: 47px;
    --inset-bottom: 21px;
  }
}

@media (orientation: landscape) and (max-width: 700px) {
  :root {
    --inset-side: 0px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context measures env(safe-area-inset-*), 0 on a desktop, on this element. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0d1424;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Inter stands in for the system font, and is tightened to San Francisco's width. */
body :not([style*='font-family']) {
  font-family: Inter, sans-serif !important;
}

:where([dir='auto'], input, textarea) {
  letter-spacing: -0.011em;
}

/* A phone has overlay scroll bars and no focus ring on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores `selectionColor`. This is the one that Android gets. */
::selection {
  background: #0a6db3;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6) 0 calc(var(--inset-top) * 0.8);
  overflow: hidden;
  color: #fff;
  font-size: clamp(12px, var(--inset-top) / 3, 16px);
  font-weight: 600;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: rgb(255 255 255 / 60%);
}

/* react-native-web ignores StatusBar, which Drive sets to dark content over the day map. */
body:has([data-testid='day-map']) .status-bar {
  color: #0d1424;
}
