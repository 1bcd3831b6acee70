import { useCallback, useEffect, useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '../../../domain/errors';
import type { InvitationView } from '../../../domain/invitation/operations';
import { useCallOperation } from '../../../store/useCallOperation';
import type { Loadable } from '../../../types/Loadable';

/** Bypasses the query cache, so that a form never opens with outdated values such as a bank account. */
export function useCurrentDraft(projectId: string): Loadable<InvitationView> {
  const callOperation = useCallOperation();
  const [data, setData] = useState<InvitationView>();
  const [error, setError] = useState<ErrorDetails>();

  const refetch = useCallback(
    () =>
      callOperation('invitation.get', { projectId }).then(setData, failure =>
        setError(getErrorDetails(failure)),
      ),
    [callOperation, projectId],
  );
  useEffect(() => {
    void refetch();
  }, [refetch]);

  return { data, error, refetch };
}
