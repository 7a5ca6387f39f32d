import { expect, test } from './support/fixtures';
import {
  enlargeText,
  openKeyboard,
  resizeScreen,
  SMALL,
} from './support/screenEmulation';
import { loadScreenStates } from './support/screenStates';

const keyboardStates = loadScreenStates().filter(state => state.hasKeyboard);

for (const { id, arrange } of keyboardStates) {
  test(`${id} keeps its field and any error above the keyboard on a small screen with large text`, async ({
    account,
    app,
    page,
    simulator,
  }) => {
    await arrange({ account, app, page, simulator });
    await enlargeText(page);
    await resizeScreen(page, SMALL);

    await openKeyboard(page);

    const field = page.locator(':focus');
    await expect(field).toBeInViewport({ ratio: 1 });
    for (const error of await page.getByRole('alert').all()) {
      await expect(error).toBeInViewport({ ratio: 0.99 });
    }
    await expect
      .poll(async () => {
        const fieldBox = (await field.boundingBox())!;
        const keyboardBox = (await page.locator('.keyboard').boundingBox())!;
        return keyboardBox.y - (fieldBox.y + fieldBox.height);
      })
      .toBeGreaterThanOrEqual(0);
  });
}
