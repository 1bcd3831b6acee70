import type { Channel } from '../../../../src/domain/community/channel';
import { AppError } from '../../../../src/domain/errors';
import { getDocumentsById } from '../../core/documents';
import type { Handler } from '../../core/serverArea';
import { addEdge, getSocialGraph, removeEdge } from '../socialGraph';
import { withViewer, type ViewerContext } from '../viewer';
import { GROUPS, PAGES, requireChannel } from './channelAccess';
import { leaveGroup } from './groupMembers';
import { changeFollow } from './pages';

const KINDS = { group: GROUPS, page: PAGES };

export const listChannelBlocks: Handler<'channelBlock.list'> = async context => {
  const graph = await getSocialGraph(context, context.user.id);
  const lists = await Promise.all(
    Object.values(KINDS).map(async ({ collection, blockList, schema, targetType }) => {
      const channels = await getDocumentsById<Channel>(
        context.db,
        collection,
        graph[blockList],
        schema,
      );
      return [...channels.values()].map(({ id, name }) => ({ channelType: targetType, id, name }));
    }),
  );
  return lists.flat();
};

export const setChannelBlock: Handler<'channelBlock.set'> = withViewer(
  async (context, { channelType, channelId, isBlocked }) => {
    const kind = KINDS[channelType];
    if (isBlocked && !context.viewer[kind.blockList].includes(channelId)) {
      await leaveChannel(context, channelType, channelId);
    }
    await context.db.runTransaction(async transaction => {
      const graph = await getSocialGraph(context, context.user.id, transaction);
      const changeEdge = isBlocked ? addEdge : removeEdge;
      changeEdge(context, transaction, graph, kind.blockList, channelId);
    });
  },
);

/** An admin has to step down first. */
async function leaveChannel(
  context: ViewerContext,
  channelType: keyof typeof KINDS,
  channelId: string,
): Promise<void> {
  const userId = context.user.id;
  const { adminIds } = await (channelType === 'group'
    ? requireChannel(context, GROUPS, channelId)
    : requireChannel(context, PAGES, channelId));
  if (adminIds.includes(userId)) {
    throw new AppError('forbidden');
  }
  await (channelType === 'group'
    ? leaveGroup(context, { groupId: channelId })
    : changeFollow(context, { userId, pageId: channelId, isFollowed: false }));
}
