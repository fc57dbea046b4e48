import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/errorCode';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Extends useErrorMessage with the error codes of Firebase Authentication. */
export function useAuthErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation(['account', 'common']);
  const getErrorMessage = useErrorMessage();

  return (error) => {
    switch (getErrorCode(error)) {
      case 'invalid-credential':
      case 'wrong-password':
      case 'user-not-found':
      case 'user-mismatch':
        return t('errors.wrongCredentials');
      case 'invalid-email':
        return t('validation.emailInvalid');
      case 'email-already-in-use':
        return t('errors.emailInUse');
      case 'weak-password':
      case 'password-does-not-meet-requirements':
        return t('errors.weakPassword');
      case 'user-disabled':
        return t('errors.disabled');
      case 'too-many-requests':
        return t('errors.tooManyAttempts');
      case 'network-request-failed':
        return t('common:errors.offline');
      case 'operation-not-allowed':
        return t('common:errors.notConfigured');
      case 'failed-precondition':
        return t('common:errors.unknown');
      default:
        return getErrorMessage(error);
    }
  };
}
