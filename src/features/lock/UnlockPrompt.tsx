import { useIsFocused } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../components/toasts';
import { useLock } from '../../context/LockContext';
import { useIsAppInForeground } from '../../utils/useIsAppInForeground';

/** Stands in for locked content. It prompts once by itself, and again on request. */
export function UnlockPrompt(): ReactElement {
  const { t } = useTranslation();
  const { unlockApp } = useLock();
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const hasPrompted = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function requestUnlock(): Promise<void> {
    hasPrompted.current = true;
    setErrorMessage(null);
    await unlockApp().catch(error => setErrorMessage(getErrorMessage(error)));
  }

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isFocused && isInForeground && !hasPrompted.current) {
      void requestFirstUnlock();
    }
  }, [isFocused, isInForeground]);

  return (
    <EmptyState icon={LockKeyhole} title={t('lock.lockedTitle')} message={t('lock.lockedMessage')}>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={t('lock.unlock')} onPress={requestUnlock} />
    </EmptyState>
  );
}
