import { i18n } from '../../../i18n';
import { hasErrorCode } from '../../../shared/api/ApiError';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';

export function getSignInErrorMessage(error: unknown): string {
  // The server checks addresses more strictly than the form does.
  return hasErrorCode(error, 'invalid_request')
    ? i18n.t('auth.invalidEmail')
    : getErrorMessage(error);
}
