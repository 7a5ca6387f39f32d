import { getHeading } from '../support/accountScreens';
import { expect } from '../support/fixtures';
import type { ScreenState } from '../support/screenStates';
import { getButton } from '../support/trips';

const STEPS = [
  { name: 'location', title: 'First, your location' },
  { name: 'voice', title: 'Choose your voice' },
  { name: 'routes', title: 'Roads that suit you' },
];

export const states: ScreenState[] = STEPS.map(({ name, title }, index) => ({
  name,
  async arrange({ account, app, page }) {
    await account.updateProfile({ onboarding_done: false });
    await app.open({ account });
    for (const earlierStep of STEPS.slice(0, index)) {
      await expect(getHeading(page, earlierStep.title)).toBeVisible();
      await getButton(page, 'Continue').click();
    }
    await expect(getHeading(page, title)).toBeVisible();
  },
}));
