import { useState, type FunctionComponent, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { IsConcealedContext, useLock } from '../../context/LockContext';
import type { MessageKey } from '../../i18n/messages';
import { UnlockPrompt } from './UnlockPrompt';

type LockGateProps = PropsWithChildren<{ title: string; isProtected?: boolean }>;

/**
 * Wraps a whole screen, which is not mounted until the lock has been passed. When the app locks
 * again it is hidden but keeps its state, because Android's photo picker backgrounds the app.
 */
export function LockGate({ title, isProtected = true, children }: LockGateProps): ReactElement {
  const isConcealed = useLock().isLocked && isProtected;
  const [wasShown, setWasShown] = useState(!isConcealed);
  if (!isConcealed && !wasShown) {
    setWasShown(true);
  }

  return (
    <>
      {isConcealed && (
        <Screen title={title}>
          <UnlockPrompt />
        </Screen>
      )}
      {wasShown && (
        <View style={isConcealed ? styles.hidden : styles.shown}>
          <IsConcealedContext value={isConcealed}>{children}</IsConcealedContext>
        </View>
      )}
    </>
  );
}

/** Puts a route's screen behind the lock. */
export function createLockedScreen<Props extends object>(
  Content: FunctionComponent<Props>,
  titleKey: MessageKey,
): FunctionComponent<Props> {
  return function LockedScreen(props: Props): ReactElement {
    const { t } = useTranslation();
    return (
      <LockGate title={t(titleKey)}>
        <Content {...props} />
      </LockGate>
    );
  };
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
