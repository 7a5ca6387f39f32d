import { Dimensions, type TextProps } from 'react-native';
import { getComponentFibers } from './getComponentFibers';

const TEXT_SELECTOR = '[dir="auto"], input, textarea, span[style*="font-size"]';

function getScaleLimit(element: HTMLElement): number {
  for (const { memoizedProps } of getComponentFibers<TextProps>(element)) {
    if (memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (memoizedProps?.maxFontSizeMultiplier) {
      return memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Scales text as a phone's text size setting does. react-native-web has no such setting. */
export function emulateFontScale(fontScale: number) {
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const appliedFontSizes = new WeakMap<HTMLElement, string>();
  function scaleText(element: HTMLElement) {
    if (appliedFontSizes.get(element) === element.style.fontSize) {
      return;
    }
    const scale = Math.min(fontScale, getScaleLimit(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') {
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    appliedFontSizes.set(element, element.style.fontSize);
  }

  const scaleAllText = () =>
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(scaleText);
  scaleAllText();
  new MutationObserver(scaleAllText).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}

declare global {
  interface Window {
    /** Set by the phone page, so that a screenshot run can enlarge the text of an open screen. */
    emulateFontScale?: typeof emulateFontScale;
  }
}
