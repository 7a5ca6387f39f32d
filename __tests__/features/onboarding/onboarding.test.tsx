import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../support/renderApp';

async function answerLocationPrompt(dialogResult) {
  const app = await renderApp({
    seed: { profile: { onboarding_done: false } },
  });
  const { locationPermissions } = app.platform;
  Object.assign(locationPermissions, { status: 'undetermined', dialogResult });
  const requestBackground = jest.spyOn(
    locationPermissions,
    'requestBackground',
  );
  await pressControl('Continue');
  await screen.findByText('Choose your voice');
  return { ...app, requestBackground };
}

describe('onboarding', () => {
  it('asks for background location after While Using is granted', async () => {
    const { requestBackground } = await answerLocationPrompt('granted');

    expect(requestBackground).toHaveBeenCalledTimes(1);
  });

  it('can be finished with location denied', async () => {
    await answerLocationPrompt('denied');

    await pressControl('Continue');
    await pressControl('Finish');

    expect(await screen.findByText('Where to?')).toBeVisible();
  });

  it('saves the route defaults and the licence type', async () => {
    const { account } = await answerLocationPrompt('granted');
    await pressControl('Continue');

    await pressControl('Avoid heavy traffic');
    await pressControl('I’m learning');
    await pressControl('Finish');

    await waitFor(() =>
      expect(account.profile).toMatchObject({
        avoid_traffic: true,
        licence_type: 'provisional',
        onboarding_done: true,
      }),
    );
  });
});
