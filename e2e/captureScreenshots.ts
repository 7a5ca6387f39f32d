import path from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  enlargeText,
  LANDSCAPE_SIZES,
  LARGE,
  MEDIUM,
  openKeyboard,
  resizeScreen,
  SMALL,
  type ScreenSize,
} from './support/screenEmulation';
import { loadScreenStates, type ScreenState } from './support/screenStates';
import { getVisibleText } from './support/trips';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');

interface Capture {
  name: string;
  width: number;
  image: Buffer;
}

async function captureScreen(
  page: Page,
  { id, scrollTargetText }: ScreenState & { id: string },
  size: ScreenSize,
  nameSuffix = '',
): Promise<Capture> {
  const name = `${size.width}x${size.height}${nameSuffix}`;
  await resizeScreen(page, size);
  if (scrollTargetText) {
    await getVisibleText(page, scrollTargetText).scrollIntoViewIfNeeded();
  }
  await expect(page.locator('[data-drawing]:visible')).toHaveCount(0, {
    timeout: 60_000,
  });
  const image = await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, id, `${name}.png`),
  });
  return { name, width: size.width, image };
}

async function writeContactSheet(
  context: BrowserContext,
  stateId: string,
  captures: Capture[],
) {
  const figures = captures.map(
    ({ name, width, image }) =>
      `<div>${name}<br><img width="${width}" src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const sheet = await context.newPage();
  await sheet.setContent(
    `<body style="display:flex;flex-wrap:wrap;gap:12px;width:1910px;font:14px sans-serif">${figures.join('')}</body>`,
  );
  await sheet.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${stateId}.png`),
    fullPage: true,
    scale: 'css',
  });
}

/** Otherwise a stalled request would time out between two captures of a loading state. */
function disableRequestTimeouts(page: Page) {
  return page.evaluate(() => {
    AbortController.prototype.abort = () => {};
  });
}

test.use({ isMapDrawn: true });

for (const state of loadScreenStates()) {
  const { id, hasKeyboard, hasLandscape, arrange } = state;
  test(id, async ({ account, app, context, page, simulator }) => {
    await arrange({ account, app, page, simulator });
    await disableRequestTimeouts(page);
    if (hasKeyboard) {
      await openKeyboard(page);
    }

    const captures: Capture[] = [];
    for (const size of [MEDIUM, SMALL, LARGE]) {
      captures.push(await captureScreen(page, state, size));
    }
    const landscapeCaptures: Capture[] = [];
    for (const size of hasLandscape ? LANDSCAPE_SIZES : []) {
      landscapeCaptures.push(await captureScreen(page, state, size));
    }
    await enlargeText(page);
    for (const size of [MEDIUM, SMALL]) {
      captures.push(await captureScreen(page, state, size, '-large-text'));
    }
    await writeContactSheet(context, id, [...captures, ...landscapeCaptures]);
  });
}
