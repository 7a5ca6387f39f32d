import { i18n } from '../../i18n';
import type errors from '../../i18n/locales/en-GB/errors.json';
import { ApiError } from './ApiError';

function isKnownErrorCode(code: string): code is keyof typeof errors {
  return i18n.exists(`errors.${code}`);
}

/** Returns text for the driver. The server's own message is never shown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError && isKnownErrorCode(error.code)
    ? i18n.t(`errors.${error.code}`)
    : i18n.t('errors.unknown');
}
