import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../shared/account/AccountContext';
import { Button } from '../../../shared/components/Button';
import { LoadErrorMessage } from '../../../shared/components/LoadErrorMessage';
import { Screen } from '../../../shared/components/Screen';
import { useSessionManager } from '../api/SessionContext';
import { LaunchView } from './LaunchView';

type Props = { children: ReactNode };

/** Renders `children` once there is a profile, from the phone or from the server. */
export function ProfileGate({ children }: Props) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { data, error, refetch } = useQuery(useAccount().queries.profile);

  if (data) {
    return children;
  }
  if (!error) {
    return <LaunchView />;
  }
  return (
    <Screen
      footer={
        <Button
          variant="text"
          label={t('settings.signOut.label')}
          onPress={sessionManager.signOut}
        />
      }
    >
      <LoadErrorMessage
        title={t('auth.profileFailed')}
        error={error}
        onRetry={() => refetch()}
      />
    </Screen>
  );
}
