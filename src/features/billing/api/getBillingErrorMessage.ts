import { i18n } from '../../../i18n';
import { ApiError } from '../../../shared/api/ApiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';

/** Any error that is not the API's came from the store. */
export function getBillingErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? getErrorMessage(error)
    : i18n.t('errors.store_unavailable');
}
