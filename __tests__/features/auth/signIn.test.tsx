import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createErrorResponse, SIGN_IN_CODE } from '../../support/fakeServer';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

async function requestCode(email: string) {
  const app = await renderApp({ isSignedIn: false });
  await enterText('Email address', email);
  await pressControl('Continue');
  return app;
}

describe('signing in', () => {
  it('opens Onboarding for a new driver', async () => {
    await requestCode('new@example.com');

    await enterText('Sign-in code', SIGN_IN_CODE);

    expect(await screen.findByText('First, your location')).toBeVisible();
  });

  it('opens Home for a returning driver, however they type and paste', async () => {
    await requestCode(' Driver@Example.com ');

    await enterText('Sign-in code', ' 204 816\n');

    expect(await screen.findByText('Where to?')).toBeVisible();
  });

  it('explains a malformed address', async () => {
    await requestCode('driver.example.com');

    expect(await screen.findByText(/Enter a valid email/)).toBeVisible();
  });

  it('explains a wrong code and clears it', async () => {
    await requestCode('driver@example.com');

    await enterText('Sign-in code', '000000');

    expect(await screen.findByText(/code doesn’t match/)).toBeVisible();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('replaces half a code with a whole one that is pasted after it', async () => {
    await requestCode('driver@example.com');
    await enterText('Sign-in code', '20');

    await enterText('Sign-in code', `20${SIGN_IN_CODE}`);

    expect(await screen.findByText('Where to?')).toBeVisible();
  });

  it('keeps the code for a retry when the connection drops', async () => {
    const { setOnline } = await requestCode('driver@example.com');
    await setOnline(false);
    await enterText('Sign-in code', SIGN_IN_CODE);
    await setOnline(true);

    await pressControl('Try again');

    expect(await screen.findByText('Where to?')).toBeVisible();
  });

  it('ignores edits to the code while it is being verified', async () => {
    const { server } = await requestCode('driver@example.com');
    let sendResponse;
    server.addRoute(
      'POST /auth/email/verify',
      () => new Promise(resolve => (sendResponse = resolve)),
    );
    await enterText('Sign-in code', '000000');

    await enterText('Sign-in code', '00000');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('000000');
    await act(async () =>
      sendResponse(createErrorResponse(400, 'invalid_code')),
    );
  });

  it('clears a partial code when a new one is sent', async () => {
    const { platform } = await requestCode('driver@example.com');
    await enterText('Sign-in code', '204');
    await act(() => platform.clock.advance(30_000));

    await pressControl('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('closes the keyboard before the code screen opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await requestCode('driver@example.com');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('announces a field error to a screen reader', async () => {
    await requestCode('driver.example.com');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Enter a valid email/),
    );
  });

  it('offers a new code after 30 seconds', async () => {
    const { platform } = await requestCode('driver@example.com');
    await screen.findByText('Send a new code in 30 s');

    await act(() => platform.clock.advance(30_000));

    expect(await screen.findByLabelText('Send a new code')).toBeEnabled();
  });

  it('asks for a connection while offline', async () => {
    const { setOnline } = await renderApp({ isSignedIn: false });

    await setOnline(false);

    expect(screen.getByText('Connect to sign in')).toBeVisible();
  });

  it('works with Apple', async () => {
    await renderApp({ isSignedIn: false });

    await pressControl('Sign in with Apple');

    expect(await screen.findByText('First, your location')).toBeVisible();
  });

  it('says so when the server refuses Apple’s credential', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    server.addRoute('POST /auth/apple', () =>
      createErrorResponse(401, 'invalid_apple_credential'),
    );

    await pressControl('Sign in with Apple');

    expect(await screen.findByText(/Apple couldn’t confirm/)).toBeVisible();
  });
});

describe('launching', () => {
  it('opens Home from the cache while offline', async () => {
    const { setOnline, restart } = await renderApp();
    await screen.findByText('Where to?');
    await setOnline(false);

    await restart();

    expect(await screen.findByText('Where to?')).toBeVisible();
  });

  it('opens Welcome with an explanation when the token is revoked', async () => {
    await renderApp({
      arrange: ({ server }) => server.accountsByToken.clear(),
    });

    expect(await screen.findByText(/You’ve been signed out/)).toBeVisible();
  });

  it('recovers from a keychain failure without showing the raw error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    let getItem;
    await renderApp({
      arrange({ platform }) {
        getItem = jest
          .spyOn(platform.secureStorage, 'getItem')
          .mockRejectedValue(new Error('errSecInteractionNotAllowed'));
      },
    });
    await screen.findByText('Something went wrong');
    expect(screen.queryByText(/errSec/)).toBeNull();
    getItem.mockRestore();
    consoleError.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByText('Where to?')).toBeVisible();
  });
});
