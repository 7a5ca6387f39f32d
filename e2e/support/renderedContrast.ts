import type { Page } from '@playwright/test';

const MIN_CONTRAST_RATIO = 4.5;

type Rgb = number[];

function getLuminance(color: Rgb): number {
  const [red = 0, green = 0, blue = 0] = color.map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: Rgb, second: Rgb): number {
  const luminances = [first, second].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Runs in the page. Pairs the colour of each uncovered text with the pixel behind its centre. */
async function sampleColors([selectors, screenshotUrl]: readonly [
  string[],
  string,
]) {
  const image = await createImageBitmap(
    await (await fetch(screenshotUrl)).blob(),
  );
  const context = new OffscreenCanvas(image.width, image.height).getContext(
    '2d',
  )!;
  context.drawImage(image, 0, 0);

  return selectors.flatMap(selector => {
    const element = document.querySelector(selector);
    if (!element) {
      return [];
    }
    const bounds = element.getBoundingClientRect();
    const x = bounds.x + bounds.width / 2;
    const y = bounds.y + bounds.height / 2;
    const { color, pointerEvents } = getComputedStyle(element);
    // Hit testing skips an element that takes no pointer events.
    const topElement = document.elementFromPoint(x, y);
    if (
      !topElement ||
      (pointerEvents !== 'none' && !element.contains(topElement))
    ) {
      return [];
    }
    return {
      text: element.textContent,
      foreground: (color.match(/[\d.]+/g) ?? []).map(Number),
      background: [...context.getImageData(x, y, 1, 1).data],
    };
  });
}

/** Measures contrast from a screenshot, for text over a gradient or drawing that axe cannot judge. */
export async function findLowRenderedContrast(
  page: Page,
  selectors: string[],
): Promise<string[]> {
  if (selectors.length === 0) {
    return [];
  }
  const screenshot = await page.screenshot({
    scale: 'css',
    style: '* { -webkit-text-fill-color: transparent }',
  });
  const screenshotUrl = `data:image/png;base64,${screenshot.toString('base64')}`;
  const samples = await page.evaluate(sampleColors, [
    selectors,
    screenshotUrl,
  ] as const);
  return samples.flatMap(({ text, foreground, background }) => {
    // An invisible input, as behind the sign-in code's boxes, shows no text.
    const isTransparent = foreground[3] === 0;
    const ratio = getContrastRatio(foreground, background);
    return !isTransparent && ratio < MIN_CONTRAST_RATIO
      ? [`color-contrast: "${text}" has a ratio of ${ratio.toFixed(2)}`]
      : [];
  });
}
