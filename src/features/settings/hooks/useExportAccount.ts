import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAccount } from '../../../shared/account/AccountContext';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import { unwrapResponse } from '../../../shared/api/unwrapResponse';
import { showToast } from '../../../store/toastStore';

export function useExportAccount() {
  const { t } = useTranslation();
  const { clock, fileExporter } = usePlatform();
  const { apiClient } = useAccount();
  return useMutation({
    async mutationFn() {
      const data = await unwrapResponse(apiClient.GET('/account/export'));
      const fileName = `steadyway-${format(clock.getTimeMs(), 'yyyy-MM-dd')}.json`;
      return fileExporter.exportJsonFile(
        fileName,
        JSON.stringify(data, null, 2),
      );
    },
    onSuccess(isSaved) {
      if (isSaved) {
        showToast(t('settings.export.saved'));
      }
    },
    onError: error => showToast(getErrorMessage(error)),
  });
}
