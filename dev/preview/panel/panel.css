@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}

body {
  margin: 0;
  background: #e6ebf2;
  color: #16213e;
  font:
    14px/1.4 Inter,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

iframe {
  flex: none;
  border: 8px solid #05080f;
  border-radius: 48px;
  background: #0d1424;
}

aside {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  display: grid;
  gap: 10px;
  width: 340px;
}

section {
  display: grid;
  gap: 6px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}

h2 {
  margin: 0;
  font-size: 14px;
}

p {
  margin: 0;
  color: #4a5878;
}

label,
.buttons {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

button,
select {
  min-height: 28px;
  padding: 0 8px;
  border: 1px solid #b4bedc;
  border-radius: 6px;
  background: #f4f6fb;
  font: inherit;
}

select {
  width: 190px;
}

button {
  flex: 1;
}

output {
  font-size: 24px;
  font-weight: 700;
  letter-spacing: 0.1em;
  user-select: all;
}

ol {
  display: grid;
  gap: 4px;
  max-height: 180px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  font-size: 13px;
  list-style: none;
}

time {
  margin-right: 8px;
  color: #4a5878;
  font-variant-numeric: tabular-nums;
}

.clip {
  color: #00694a;
}
