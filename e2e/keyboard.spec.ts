import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  enlargeText,
  openKeyboard,
  resizeScreen,
  SMALL,
} from './support/screenEmulation';
import { loadScreenStates } from './support/screenStates';
import { getButton } from './support/trips';

const keyboardStates = loadScreenStates().filter(state => state.hasKeyboard);

async function expectAboveKeyboard(element: Locator) {
  // Under 1, because a fractional scroll offset can clip part of a pixel.
  await expect(element).toBeInViewport({ ratio: 0.99 });
  const keyboard = element.page().locator('.keyboard');
  const keyboardTop = (await keyboard.boundingBox())!.y;
  await expect
    .poll(async () => {
      const { y, height } = (await element.boundingBox())!;
      return y + height;
    })
    .toBeLessThanOrEqual(keyboardTop);
}

for (const { id, submitLabel, arrange } of keyboardStates) {
  test(`${id} keeps its form above the keyboard on a small screen with large text`, async ({
    account,
    app,
    page,
    simulator,
  }) => {
    await arrange({ account, app, page, simulator });
    await enlargeText(page);
    await resizeScreen(page, SMALL);

    await openKeyboard(page);

    const errors = await page.getByRole('alert').all();
    const buttons = submitLabel ? [getButton(page, submitLabel)] : [];
    for (const element of [page.locator(':focus'), ...errors, ...buttons]) {
      await expectAboveKeyboard(element);
    }
  });
}
