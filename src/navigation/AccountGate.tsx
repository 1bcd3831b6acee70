import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorState, LoadingState } from '../components/LoadableView';
import { CurrentUserContext } from '../context/SessionContext';
import { InactiveAccountScreen } from '../screens/Account/InactiveAccountScreen';
import { RegistrationScreen } from '../screens/SignIn/RegistrationScreen';
import { useAppSelector } from '../store/hooks';
import { useConnectionError } from '../store/projectHooks';

/** Renders its children only for a registered user whose account is active. */
export function AccountGate({ children }: PropsWithChildren): ReactElement {
  const user = useAppSelector(state => state.session.user);
  const connectionError = useConnectionError();

  if (user === undefined) {
    return connectionError ? <ErrorState error={connectionError} /> : <LoadingState />;
  }
  if (user === null) {
    return <RegistrationScreen />;
  }
  return (
    <CurrentUserContext value={user}>
      {user.status === 'active' ? children : <InactiveAccountScreen />}
    </CurrentUserContext>
  );
}
