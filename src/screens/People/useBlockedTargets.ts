import type { BlockTarget } from '../../features/safety/useSafetyCommands';
import { useOperationQuery } from '../../store/useOperationQuery';
import type { Loadable } from '../../types/Loadable';

/** The blocked users, followed by the blocked groups and Pages. */
export function useBlockedTargets(): Loadable<(BlockTarget & { username?: string })[]> {
  const users = useOperationQuery('block.list', {});
  const channels = useOperationQuery('channelBlock.list', {});
  const channelTargets = channels.data?.map(channel => ({ ...channel, displayName: channel.name }));
  return {
    data: users.data && channelTargets && [...users.data, ...channelTargets],
    error: users.error ?? channels.error,
    refetch: () => Promise.all([users.refetch(), channels.refetch()]),
  };
}
