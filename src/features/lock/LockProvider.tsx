import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { LockContext } from '../../context/LockContext';
import { useDevice } from '../../context/ServicesContext';
import { useCurrentUser } from '../../context/SessionContext';
import { AppError } from '../../domain/errors';
import { AccountUnlockSheet } from './AccountUnlockSheet';

type AccountUnlockRequest = { onResult(isSignedIn: boolean): void };

export function LockProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { isLockEnabled } = useCurrentUser().settings;
  const [hasPassed, setHasPassed] = useState(false);
  const [accountUnlock, setAccountUnlock] = useState<AccountUnlockRequest | null>(null);

  useEffect(() => {
    // Not on `inactive`, which iOS also reports while its own prompt is open.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'background' && setHasPassed(false),
    );
    return () => subscription.remove();
  }, []);

  const unlockApp = useCallback(async () => {
    const requestAccountUnlock = (): Promise<boolean> =>
      new Promise<boolean>(resolve => setAccountUnlock({ onResult: resolve })).finally(() =>
        setAccountUnlock(null),
      );

    const result = await device.requestUnlock({
      prompt: t('lock.prompt'),
      cancelLabel: t('common.cancel'),
      passcodeLabel: t('lock.usePasscode'),
    });
    // A failed prompt offers no sign-in, because whoever holds the phone can read an SMS code.
    if (result === 'failed') {
      throw new AppError('unlockFailed');
    }
    const isPassed = result === 'unavailable' ? await requestAccountUnlock() : result === 'passed';
    setHasPassed(isPassed);
    return isPassed;
  }, [device, t]);

  const lock = useMemo(
    () => ({ isLocked: isLockEnabled && !hasPassed, unlockApp }),
    [isLockEnabled, hasPassed, unlockApp],
  );
  return (
    <LockContext value={lock}>
      {children}
      <AccountUnlockSheet
        isVisible={accountUnlock !== null}
        onResult={isSignedIn => accountUnlock?.onResult(isSignedIn)}
      />
    </LockContext>
  );
}
