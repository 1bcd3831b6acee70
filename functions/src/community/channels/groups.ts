import { getAdminRole, type Group, type GroupView } from '../../../../src/domain/community/channel';
import { AppError } from '../../../../src/domain/errors';
import type { ServerContext } from '../../core/context';
import { deleteDocuments } from '../../core/documents';
import type { Handler } from '../../core/serverArea';
import { getMediaView } from '../../media/views';
import { addEdge, removeAllEdges } from '../socialGraph';
import { withViewer, type ViewerContext } from '../viewer';
import { assertOwner, getVisibleChannels, GROUPS, requireChannel } from './channelAccess';
import { deleteChannelData, listChannels, saveChannel } from './channels';
import { getMembershipReference } from './memberships';

export const listGroups: Handler<'group.list'> = withViewer(async (context, filter) => {
  const [{ items, nextCursor }, toGroupView] = await Promise.all([
    listChannels(context, GROUPS, filter),
    createGroupMapper(context),
  ]);
  return { items: await Promise.all(items.map(toGroupView)), nextCursor };
});

export const listMyGroups: Handler<'group.listMine'> = withViewer(async context => {
  const [groups, toGroupView] = await Promise.all([
    getVisibleChannels(context, GROUPS, context.viewer.groupIds),
    createGroupMapper(context),
  ]);
  return Promise.all(groups.map(toGroupView));
});

export const getGroup: Handler<'group.get'> = withViewer(async (context, { groupId }) => {
  const [group, toGroupView] = await Promise.all([
    requireChannel(context, GROUPS, groupId),
    createGroupMapper(context),
  ]);
  return toGroupView(group);
});

export const saveGroup: Handler<'group.save'> = withViewer(
  async (context, { groupId, coverId, ...fields }) => {
    const [existingGroup] = await getVisibleChannels(context, GROUPS, [groupId]);
    // Members wrote a private group's posts for that audience.
    if (existingGroup?.privacy === 'private' && fields.privacy === 'public') {
      throw new AppError('groupStaysPrivate');
    }
    await saveChannel(context, GROUPS, {
      channelId: groupId,
      fields,
      coverId,
      initialSize: 1,
      linkOwner(transaction, graph) {
        addEdge(context, transaction, graph, 'groupIds', groupId);
        transaction.set(getMembershipReference(context, groupId, graph.id), {
          groupId,
          userId: graph.id,
          state: 'member',
          createdAt: context.now,
        });
      },
    });
  },
);

export const deleteGroup: Handler<'group.delete'> = withViewer(async (context, { groupId }) => {
  assertOwner(await requireChannel(context, GROUPS, groupId), context.user.id);
  await deleteGroupData(context, groupId);
});

export async function deleteGroupData(context: ServerContext, groupId: string): Promise<void> {
  await deleteDocuments(context.db.collection('groupMemberships').where('groupId', '==', groupId));
  await removeAllEdges(context, 'groupIds', groupId);
  await deleteChannelData(context, GROUPS, groupId);
}

/** Reads the viewer's open requests to join. */
async function createGroupMapper(
  context: ViewerContext,
): Promise<(group: Group) => Promise<GroupView>> {
  const { db, viewer } = context;
  const requests = await db
    .collection('groupMemberships')
    .where('userId', '==', viewer.id)
    .where('state', '==', 'pending')
    .get();
  const requestedIds = requests.docs.map(request => request.get('groupId'));

  function getMembership(groupId: string): GroupView['membership'] {
    if (viewer.groupIds.includes(groupId)) {
      return 'member';
    }
    return requestedIds.includes(groupId) ? 'pending' : 'none';
  }

  return async group => ({
    ...group,
    cover: await getMediaView(context, group.cover),
    adminRole: getAdminRole(group, viewer.id),
    membership: getMembership(group.id),
  });
}
