import NetInfo from '@react-native-community/netinfo';
import { useEffect, useReducer, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import type { Identity } from '../api/Api';
import { LoadableView } from '../components/LoadableView';
import { showToast } from '../components/toasts';
import { useServices } from '../context/ServicesContext';
import { SessionContext } from '../context/SessionContext';
import type { Conflict } from '../domain/edits/edit';
import { getErrorDetails, type ErrorDetails } from '../domain/errors';
import { i18n } from '../i18n';
import { createSession, type Session } from './createSession';

// Only the connection state is used, so the library's probe of a third-party host is off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function SessionProvider({
  identity: { userId, email, phone },
  children,
}: PropsWithChildren<{ identity: Identity }>): ReactElement {
  const { api } = useServices();
  const [session, setSession] = useState<Session>();
  const [error, setError] = useState<ErrorDetails>();
  const [attemptCount, retryStart] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const newSession = createSession({ userId, email, phone }, api, showConflictToast);
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
      newSession.setNetworkState(isConnected !== false),
    );
    newSession.startSync().then(
      () => setSession(newSession),
      failure => setError(getErrorDetails(failure)),
    );
    return () => {
      stopWatchingNetwork();
      newSession.stopSync();
    };
  }, [api, userId, email, phone, attemptCount]);

  return (
    <LoadableView loadable={{ data: session, error, refetch: retryStart }}>
      {startedSession => (
        <SessionContext value={startedSession}>
          <Provider store={startedSession.store}>{children}</Provider>
        </SessionContext>
      )}
    </LoadableView>
  );
}

function showConflictToast({ label, isOwnValueKept }: Conflict): void {
  showToast(i18n.t(isOwnValueKept ? 'sync.conflictWon' : 'sync.conflictLost', { label }), {
    tone: 'info',
  });
}
