import { notifyManager, timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/createFakePlatform';
import { LaunchView } from '../../src/features/auth/components/LaunchView';
import { hideToast } from '../../src/store/toastStore';
import {
  createFakeServer,
  type AccountSeed,
  type FakeServer,
} from './fakeServer';

// The first render of a screen loads its modules, which is slow on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// React Query's five-minute cache timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// React Query's default, a zero timeout, can fire just after an `act` call has ended.
notifyManager.setScheduler(queueMicrotask);

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface Options {
  seed?: AccountSeed;
  isSignedIn?: boolean;
  /** Runs before the first render. */
  arrange?: (context: {
    platform: FakePlatform;
    server: FakeServer;
  }) => unknown;
}

/** Renders the whole app on fakes and an in-memory server, signed in by default. */
export async function renderApp({
  seed,
  isSignedIn = true,
  arrange,
}: Options = {}) {
  const server = createFakeServer();
  const account = server.addAccount(seed);
  const platform = createFakePlatform(server);
  if (isSignedIn) {
    await platform.secureStorage.setItem(
      'session',
      JSON.stringify({ version: 1, value: server.issueCredentials(account) }),
    );
  }
  await arrange?.({ platform, server });

  async function launchApp() {
    hideToast();
    render(
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <App platform={platform} />
      </SafeAreaProvider>,
    );
    // Inside act(), so that the first screen's effects have run when the test begins.
    do {
      await act(() => platform.clock.advance(0));
    } while (screen.UNSAFE_queryByType(LaunchView));
  }

  await launchApp();
  return {
    platform,
    server,
    account,
    setOnline: (isOnline: boolean) =>
      act(async () => platform.networkMonitor.setOnline(isOnline)),
    async restart() {
      screen.unmount();
      await launchApp();
    },
  };
}

/** Presses the control once it appears. A dialog's is found last, so it wins. */
export async function pressControl(name: string | RegExp) {
  const controls = await screen.findAllByLabelText(name);
  await act(async () => {
    fireEvent.press(controls[controls.length - 1]);
  });
}

export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
