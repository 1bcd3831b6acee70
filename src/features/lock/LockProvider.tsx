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

export function LockProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { isLockEnabled } = useCurrentUser().settings;
  const [hasPassed, setHasPassed] = useState(false);

  useEffect(() => {
    // Not on `inactive`, which iOS also reports while its own prompt is open.
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'background' && setHasPassed(false),
    );
    return () => subscription.remove();
  }, []);

  const unlockApp = useCallback(async () => {
    const result = await device.requestUnlock({
      prompt: t('lock.prompt'),
      cancelLabel: t('common.cancel'),
      passcodeLabel: t('lock.usePasscode'),
    });
    if (result === 'failed' || result === 'noPasscode') {
      throw new AppError(result === 'failed' ? 'unlockFailed' : 'noPasscode');
    }
    setHasPassed(result === 'passed');
    return result === 'passed';
  }, [device, t]);

  const lock = useMemo(
    () => ({ isLocked: isLockEnabled && !hasPassed, unlockApp }),
    [isLockEnabled, hasPassed, unlockApp],
  );
  return <LockContext value={lock}>{children}</LockContext>;
}
