import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { Screen } from './Screen';
import { StatusMessage } from './StatusMessage';

type Props = { children: ReactNode };

function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen backdropTone="accent">
      <StatusMessage
        icon="leaf"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.retry'),
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}

export function AppErrorBoundary({ children }: Props) {
  const { crashReporter } = usePlatform();
  return (
    <ErrorBoundary
      FallbackComponent={CrashMessage}
      onError={error => crashReporter.captureError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
