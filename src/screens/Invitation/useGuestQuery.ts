import { useEffect, useEffectEvent } from 'react';
import type { OperationInput, OperationOutput } from '../../domain/operations';
import type { Guest } from '../../domain/project/collections';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedEditsByEntityId } from '../../store/projectSelectors';
import { useOperationQuery } from '../../store/useOperationQuery';
import type { Loadable } from '../../types/Loadable';

type GuestOperationName = 'invitationLink.getPersonal' | 'invitationReply.listHistory';

/** Queries an operation about `guest`, and again whenever the guest changes or reaches the server. */
export function useGuestQuery<Name extends GuestOperationName>(
  operation: Name,
  projectId: string,
  guest: Guest,
): Loadable<OperationOutput<Name>> {
  const loadable = useOperationQuery(operation, {
    projectId,
    guestId: guest.id,
  } as OperationInput<Name>);
  const hasQueuedEdit = useAppSelector(state => selectQueuedEditsByEntityId(state).has(guest.id));
  const refetchResult = useEffectEvent(loadable.refetch);

  useEffect(() => {
    if (!hasQueuedEdit) {
      refetchResult();
    }
  }, [guest.revision, hasQueuedEdit]);

  return loadable;
}
