import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { OperationOutput } from '../../domain/operations';
import { useOperationQuery } from '../../store/useOperationQuery';

/** The invitation's state and wish count, or undefined until they have loaded. */
export function useInvitationSummary(
  projectId: string,
): OperationOutput<'invitation.getSummary'> | undefined {
  const { data, refetch } = useOperationQuery('invitation.getSummary', { projectId });
  // Guests add wishes while the screen stays mounted below others.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  return data;
}
