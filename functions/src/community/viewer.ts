import type { User } from '../../../src/domain/account/user';
import { canView, type Content } from '../../../src/domain/community/visibility';
import type { OperationContext } from '../core/context';
import { getSocialGraph, listUserIdsWithEdge, type SocialGraph } from './socialGraph';

/** The caller's graph, read on every request so that a change of relation applies at once. */
export type ViewerGraph = SocialGraph & { blockerIds: string[] };
export type ViewerContext = OperationContext & { viewer: ViewerGraph };

export async function loadViewer(context: OperationContext): Promise<ViewerContext> {
  const [graph, blockerIds] = await Promise.all([
    getSocialGraph(context, context.user.id),
    listUserIdsWithEdge(context, 'blockedIds', context.user.id),
  ]);
  return { ...context, viewer: { ...graph, blockerIds } };
}

/** Wraps a handler that needs the caller's graph. */
export function withViewer<Input, Output>(
  handleOperation: (context: ViewerContext, input: Input) => Promise<Output>,
): (context: OperationContext, input: Input) => Promise<Output> {
  return async (context, input) => handleOperation(await loadViewer(context), input);
}

/** Applies `canView` to the caller. `groupId` names the group of content with the audience `group`. */
export function isVisibleTo(
  viewer: ViewerGraph,
  content: Content,
  groupId: string | null = null,
): boolean {
  const authorId = content.author?.id ?? '';
  return canView(
    {
      id: viewer.id,
      isFriend: viewer.friendIds.includes(authorId),
      isBlocked: viewer.blockedIds.includes(authorId) || viewer.blockerIds.includes(authorId),
      isGroupMember: groupId !== null && viewer.groupIds.includes(groupId),
    },
    content,
  );
}

/** Whether the viewer may see the user's name and avatar. */
export function isUserVisibleTo(viewer: ViewerGraph, user: User | null | undefined): user is User {
  return isVisibleTo(viewer, { author: user, audience: 'public' });
}
