import path from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { loadScreenStates } from './support/screenStates';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');

const SMALL = { width: 320, height: 568 };
const MEDIUM = { width: 390, height: 844 };
const LARGE = { width: 430, height: 932 };
const LANDSCAPE_SIZES = [
  { width: 844, height: 390 },
  { width: 568, height: 320 },
];
const LAYOUT_PASS_COUNT = 6;

interface Capture {
  name: string;
  width: number;
  image: Buffer;
}

/** react-native-web reports a layout in a timer after a frame, and each report can cause another. */
async function waitForLayout(page: Page) {
  await page.evaluate(async passCount => {
    for (let pass = 0; pass < passCount; pass++) {
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve));
    }
  }, LAYOUT_PASS_COUNT);
}

async function captureScreen(
  page: Page,
  stateId: string,
  size: typeof SMALL,
  nameSuffix = '',
): Promise<Capture> {
  const name = `${size.width}x${size.height}${nameSuffix}`;
  // A new size changes the safe-area insets, and a change of padding alone fires no
  // `onLayout` in a browser. The second resize makes every panel measure itself again.
  for (const width of [size.width + 1, size.width]) {
    await page.setViewportSize({ ...size, width });
    await waitForLayout(page);
  }
  await expect(page.locator('[data-drawing]:visible')).toHaveCount(0, {
    timeout: 60_000,
  });
  const image = await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, stateId, `${name}.png`),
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

test.use({ isMapDrawn: true });

for (const { id, hasLandscape, arrange } of loadScreenStates()) {
  test(id, async ({ account, app, context, page, simulator }) => {
    await arrange({ account, app, page, simulator });

    const captures: Capture[] = [];
    for (const size of [MEDIUM, SMALL, LARGE]) {
      captures.push(await captureScreen(page, id, size));
    }
    const landscapeCaptures: Capture[] = [];
    for (const size of hasLandscape ? LANDSCAPE_SIZES : []) {
      landscapeCaptures.push(await captureScreen(page, id, size));
    }
    await page.evaluate(() => window.emulateFontScale?.(2));
    for (const size of [MEDIUM, SMALL]) {
      captures.push(await captureScreen(page, id, size, '-large-text'));
    }
    await writeContactSheet(context, id, [...captures, ...landscapeCaptures]);
  });
}
