import { LimitError } from '@tickover/domain';
import type { TFunction } from 'i18next';

import { ApiError } from '@/services/api/api-error';

const MINUTE_MS = 60_000;

/** The user's text for a failed account action. Any error that is not known is a storage error. */
export function describeRequestError(t: TFunction, error: unknown): string {
  if (error instanceof LimitError) return t(`common.limits.${error.limitName}`);
  if (!(error instanceof ApiError)) return t('common.errors.notSaved');

  switch (error.code) {
    case 'network':
      return t('account.errors.network');
    case 'timeout':
      return t('account.errors.timeout');
    case 'mail_unavailable':
      return t('account.errors.mailUnavailable');
    case 'rate_limited':
      return t('account.errors.tooManyAttempts', {
        count: Math.max(1, Math.ceil(error.retryAfterMs / MINUTE_MS)),
      });
    default:
      return t('account.errors.server');
  }
}
