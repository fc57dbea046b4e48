import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errorCode';

import { useIsOnline } from './useIsOnline';

/** Returns a function that translates a failed call into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return (error) => {
    if (!isOnline) return t('errors.offline');
    switch (getErrorCode(error)) {
      case 'deadline-exceeded':
        return t('errors.timeout');
      case 'resource-exhausted':
        return t('errors.rateLimited');
      case 'unauthenticated':
        return t('errors.unauthenticated');
      case 'failed-precondition':
        return t('errors.notConfigured');
      case 'unavailable':
      case 'internal':
        return t('errors.unavailable');
      default:
        return t('errors.unknown');
    }
  };
}
