import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { CallState } from './useRetryableCall';

export function CallStatus({
  isSlow,
  errorMessage,
  retryCall,
}: CallState & { retryCall(): void }): ReactElement | null {
  const { t } = useTranslation();
  if (isSlow) {
    return (
      <Notice
        tone="pending"
        message={t('signIn.slowCall')}
        action={{ label: t('common.retry'), onPress: retryCall }}
      />
    );
  }
  return errorMessage ? <Notice tone="danger" message={errorMessage} /> : null;
}
