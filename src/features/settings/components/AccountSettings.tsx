import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingWrites } from '../../../shared/account/usePendingWrites';
import { useProfile } from '../../../shared/account/useProfile';
import { ActionRow } from '../../../shared/components/ActionRow';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListRow } from '../../../shared/components/ListRow';
import { addLineBreakHints } from '../../../shared/utils/addLineBreakHints';
import { useSessionManager } from '../../auth/api/SessionContext';
import { useExportAccount } from '../hooks/useExportAccount';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SettingsCard } from './SettingsCard';

export function AccountSettings() {
  const { t } = useTranslation();
  const { email } = useProfile();
  const sessionManager = useSessionManager();
  const unsentCount = usePendingWrites().length;
  const accountExport = useExportAccount();
  const [dialog, setDialog] = useState<'sign_out' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);
  return (
    <>
      <SettingsCard hasRowPadding={false}>
        <ListRow
          icon="account-outline"
          title={t('settings.account.signedIn')}
          subtitle={
            email ? addLineBreakHints(email) : t('settings.account.withApple')
          }
        />
        <ActionRow
          icon="tray-arrow-down"
          title={t('settings.export.label')}
          isBusy={accountExport.isPending}
          onPress={() => accountExport.mutate()}
        />
        <ActionRow
          icon="logout"
          title={t('settings.signOut.label')}
          onPress={() =>
            unsentCount > 0 ? setDialog('sign_out') : sessionManager.signOut()
          }
        />
        <ActionRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.deleteAccount.label')}
          onPress={() => setDialog('delete')}
        />
      </SettingsCard>
      <ConfirmDialog
        isVisible={dialog === 'sign_out'}
        icon="cloud-upload-outline"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        cancelLabel={t('settings.signOut.cancel')}
        onConfirm={sessionManager.signOut}
        onCancel={closeDialog}
      />
      <DeleteAccountDialog
        isVisible={dialog === 'delete'}
        onClose={closeDialog}
      />
    </>
  );
}
