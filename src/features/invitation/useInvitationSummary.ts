import type { OperationOutput } from '../../domain/operations';
import { useOperationQuery } from '../../store/useOperationQuery';

/** The invitation's state and wish count, or undefined until they have loaded. */
export function useInvitationSummary(
  projectId: string,
): OperationOutput<'invitation.getSummary'> | undefined {
  return useOperationQuery('invitation.getSummary', { projectId }).data;
}
