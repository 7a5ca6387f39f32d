import type { Page } from '@playwright/test';

export interface ScreenSize {
  width: number;
  height: number;
}

export const SMALL = { width: 320, height: 568 };
export const MEDIUM = { width: 390, height: 844 };
export const LARGE = { width: 430, height: 932 };
export const LANDSCAPE_SIZES = [
  { width: 844, height: 390 },
  { width: 568, height: 320 },
];

const LAYOUT_PASS_COUNT = 6;

/** react-native-web reports a layout in a timer after a frame, and each report can cause another. */
async function waitForLayout(page: Page) {
  await page.evaluate(async passCount => {
    for (let pass = 0; pass < passCount; pass++) {
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve));
    }
  }, LAYOUT_PASS_COUNT);
}

export async function resizeScreen(page: Page, size: ScreenSize) {
  // A new size changes the safe-area insets, and a change of padding alone fires no
  // `onLayout` in a browser. The second resize makes every panel measure itself again.
  for (const width of [size.width + 1, size.width]) {
    await page.setViewportSize({ ...size, width });
    await waitForLayout(page);
  }
}

/** Sets the system text size to 200%. It takes full effect at the next `resizeScreen`. */
export function enlargeText(page: Page) {
  return page.evaluate(() => window.emulateFontScale?.(2));
}

/** Waits for a text field to have focus, then covers the bottom of the screen with its keyboard. */
export async function openKeyboard(page: Page) {
  await page.locator('input:focus, textarea:focus').waitFor();
  await page.evaluate(() => window.emulateKeyboard?.());
}
