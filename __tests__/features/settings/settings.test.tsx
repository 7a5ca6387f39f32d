import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressControl, renderApp } from '../../support/renderApp';

async function openSettings(profile = {}) {
  const app = await renderApp({ seed: { profile } });
  await pressControl('Settings');
  return app;
}

describe('Settings', () => {
  it('saves the prompt frequency', async () => {
    const { account } = await openSettings();

    await pressControl('High');

    await waitFor(() => expect(account.profile.prompt_frequency).toBe('high'));
  });

  it('previews a locked voice, then releases audio focus', async () => {
    const { platform } = await openSettings();

    await pressControl('Play Glen');
    await act(() => platform.clock.advance(15_000));

    expect(platform.audio.log).toMatchObject([
      { content: expect.stringMatching(/^glen_preview/), result: 'finished' },
    ]);
    expect(platform.audioFocus.isHeld).toBe(false);
  });

  it('holds audio focus when one preview replaces another', async () => {
    const { platform } = await openSettings();
    await pressControl('Play Glen');

    await pressControl('Play Cedar');

    expect(platform.audioFocus.isHeld).toBe(true);
  });

  it('stops a preview on leaving the screen', async () => {
    const { platform } = await openSettings();
    await pressControl('Play Glen');

    await pressControl('Back');

    expect(platform.audio.log).toMatchObject([{ result: 'stopped' }]);
  });

  it('exports the account as a dated JSON file', async () => {
    const { platform, account } = await openSettings();

    await pressControl('Export my data');

    await screen.findByText('Your data has been exported.');
    const [{ fileName, content }] = platform.fileExporter.files;
    expect(fileName).toBe('steadyway-2027-06-15.json');
    expect(JSON.parse(content).profile).toEqual(account.profile);
  });

  it('signs out at once when everything has been sent', async () => {
    await openSettings();

    await pressControl('Sign out');

    expect(await screen.findByLabelText('Email address')).toBeVisible();
  });

  it('asks before signing out with unsent changes', async () => {
    const { setOnline } = await openSettings();
    await setOnline(false);
    await pressControl('Avoid motorways');

    await pressControl('Sign out');

    expect(screen.getByText('Some changes haven’t been sent')).toBeVisible();
  });

  it('disables Cancel once the account deletion has been sent', async () => {
    const { server } = await openSettings();
    let sendResponse;
    server.addRoute(
      'DELETE /account',
      () => new Promise(resolve => (sendResponse = resolve)),
    );
    await pressControl('Delete account');

    await pressControl('Delete everything');

    expect(screen.getByLabelText('Cancel')).toBeDisabled();
    await act(async () => sendResponse());
  });

  it('links to the road data licence', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openSettings();
    await pressControl('Licences');

    await pressControl('Read the licence');

    expect(openUrl).toHaveBeenCalledWith(
      'https://www.openstreetmap.org/copyright',
    );
  });

  it('warns a subscriber that deleting the account does not cancel Premium', async () => {
    await openSettings({ is_premium: true });

    await pressControl('Delete account');

    expect(await screen.findByText(/doesn’t cancel Premium/)).toBeVisible();
  });
});
