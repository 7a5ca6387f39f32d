import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider } from './src/features/auth/components/SessionProvider';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PlatformProvider } from './src/platform/PlatformContext';
import type { PlatformServices } from './src/platform/PlatformServices';
import { AppErrorBoundary } from './src/shared/components/AppErrorBoundary';
import { ModalQueueProvider } from './src/shared/components/ModalQueueProvider';
import { ToastHost } from './src/shared/components/ToastHost';
import { useDeviceStatusSync } from './src/shared/hooks/useDeviceStatusSync';

type Props = { platform: PlatformServices };

export function App({ platform }: Props) {
  useDeviceStatusSync(platform.networkMonitor);
  return (
    <PlatformProvider value={platform}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <AppErrorBoundary>
            <SessionProvider>
              <ModalQueueProvider>
                <RootNavigator />
              </ModalQueueProvider>
            </SessionProvider>
          </AppErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </I18nextProvider>
    </PlatformProvider>
  );
}
