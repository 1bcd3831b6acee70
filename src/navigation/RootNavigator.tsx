import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Identity } from '../api/Api';
import { LoadingState } from '../components/LoadableView';
import { useServices } from '../context/ServicesContext';
import { LockProvider } from '../features/lock/LockProvider';
import { useNotificationCleanup } from '../features/notifications/useNotificationCleanup';
import { SessionProvider } from '../sync/SessionProvider';
import { AccountGate } from './AccountGate';
import { AppNavigator } from './AppNavigator';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator(): ReactElement {
  const { api } = useServices();
  const [identity, setIdentity] = useState<Identity | null>();
  // A link that arrives during sign-in opens after it.
  const [latestUrl, setLatestUrl] = useState<string | null>(null);

  useEffect(() => api.watchIdentity(setIdentity), [api]);
  useNotificationCleanup(identity && identity.userId);
  useEffect(() => {
    void Linking.getInitialURL().then(setLatestUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => setLatestUrl(url));
    return () => subscription.remove();
  }, []);

  if (identity === undefined) {
    return <LoadingState />;
  }
  if (identity === null) {
    return <SignInNavigator url={latestUrl} />;
  }
  return (
    <SessionProvider key={identity.userId} identity={identity}>
      <AccountGate>
        <LockProvider>
          <AppNavigator initialUrl={latestUrl} />
        </LockProvider>
      </AccountGate>
    </SessionProvider>
  );
}
