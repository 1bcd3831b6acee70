import { FieldValue } from 'firebase-admin/firestore';
import {
  getAdminRole,
  pageSchema,
  type Page,
  type PageView,
} from '../../../../src/domain/community/channel';
import { AppError } from '../../../../src/domain/errors';
import { getUsers, toUserSummary } from '../../account/users';
import type { ServerContext } from '../../core/context';
import { requireDocument } from '../../core/documents';
import type { Handler } from '../../core/serverArea';
import { deleteVendorData } from '../../marketplace/hooks';
import { refreshListing } from '../../marketplace/listing';
import { prepareChatRevocation } from '../../marketplace/quoteChats';
import { getMediaView } from '../../media/views';
import { notifyUsers } from '../notifyUsers';
import { addEdge, getSocialGraph, removeAllEdges, removeEdge } from '../socialGraph';
import { withViewer, type ViewerContext } from '../viewer';
import {
  assertOwner,
  getVisibleChannels,
  PAGES,
  requireChannel,
  requireChannelAdmin,
} from './channelAccess';
import { changeAdminIds, deleteChannelData, listChannels, saveChannel } from './channels';

export async function toPageView(context: ViewerContext, page: Page): Promise<PageView> {
  return {
    ...page,
    cover: await getMediaView(context, page.cover),
    adminRole: getAdminRole(page, context.viewer.id),
    isFollowed: context.viewer.followedPageIds.includes(page.id),
  };
}

export const listPages: Handler<'page.list'> = withViewer(async (context, filter) => {
  const { items, nextCursor } = await listChannels(context, PAGES, filter);
  return { items: await Promise.all(items.map(page => toPageView(context, page))), nextCursor };
});

export const listMyPages: Handler<'page.listMine'> = withViewer(async context => {
  const { managedPageIds, followedPageIds } = context.viewer;
  const pages = await getVisibleChannels(context, PAGES, [...managedPageIds, ...followedPageIds]);
  return Promise.all(pages.map(page => toPageView(context, page)));
});

export const getPage: Handler<'page.get'> = withViewer(async (context, { pageId }) =>
  toPageView(context, await requireChannel(context, PAGES, pageId)),
);

export const savePage: Handler<'page.save'> = withViewer(
  async (context, { pageId, coverId, ...fields }) => {
    await saveChannel(context, PAGES, {
      channelId: pageId,
      fields,
      coverId,
      initialSize: 0,
      linkOwner: (transaction, graph) =>
        addEdge(context, transaction, graph, 'managedPageIds', pageId),
    });
    await refreshListing(context, pageId);
  },
);

export const deletePage: Handler<'page.delete'> = withViewer(async (context, { pageId }) => {
  assertOwner(await requireChannel(context, PAGES, pageId), context.user.id);
  await deletePageData(context, pageId);
});

export async function deletePageData(context: ServerContext, pageId: string): Promise<void> {
  await deleteVendorData(context, pageId);
  await removeAllEdges(context, 'followedPageIds', pageId);
  await removeAllEdges(context, 'managedPageIds', pageId);
  await deleteChannelData(context, PAGES, pageId);
}

export const setPageFollow: Handler<'page.setFollow'> = withViewer(
  async (context, { pageId, isFollowed }) => {
    await requireChannel(context, PAGES, pageId);
    await changeFollow(context, { userId: context.user.id, pageId, isFollowed });
  },
);

export function changeFollow(
  context: ServerContext,
  { userId, pageId, isFollowed }: { userId: string; pageId: string; isFollowed: boolean },
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    const graph = await getSocialGraph(context, userId, transaction);
    if (graph.followedPageIds.includes(pageId) === isFollowed) {
      return;
    }
    const changeEdge = isFollowed ? addEdge : removeEdge;
    changeEdge(context, transaction, graph, 'followedPageIds', pageId);
    transaction.update(context.db.doc(`pages/${pageId}`), {
      followerCount: FieldValue.increment(isFollowed ? 1 : -1),
    });
  });
}

export const listPageAdmins: Handler<'page.listAdmins'> = withViewer(
  async (context, { pageId }) => {
    const page = await requireChannelAdmin(context, PAGES, pageId);
    const admins = await getUsers(context, page.adminIds);
    return Promise.all(
      [...admins.values()].map(async admin => ({
        ...(await toUserSummary(context, admin)),
        adminRole: getAdminRole(page, admin.id),
      })),
    );
  },
);

/** A new admin is not asked first, so it must be a friend of the caller. */
export const setPageAdmin: Handler<'page.setAdmin'> = withViewer(
  async (context, { pageId, userId, isAdmin }) => {
    const { db, viewer } = context;
    const { name } = await requireChannelAdmin(context, PAGES, pageId);
    if (isAdmin && !viewer.friendIds.includes(userId)) {
      throw new AppError('forbidden');
    }
    const reference = db.doc(`pages/${pageId}`);

    const wasAdmin = await db.runTransaction(async transaction => {
      const page = requireDocument(await transaction.get(reference), pageSchema);
      const graph = await getSocialGraph(context, userId, transaction);
      if (isAdmin && graph.blockedPageIds.includes(pageId)) {
        throw new AppError('forbidden');
      }
      const revokeQuoteChats = await prepareChatRevocation(context, transaction, {
        userIds: isAdmin ? [] : [userId],
        field: 'pageId',
        id: pageId,
      });
      const changeEdge = isAdmin ? addEdge : removeEdge;
      transaction.update(reference, {
        adminIds: changeAdminIds(page, viewer.id, { userId, isAdmin }),
      });
      changeEdge(context, transaction, graph, 'managedPageIds', pageId);
      revokeQuoteChats();
      return page.adminIds.includes(userId);
    });
    if (isAdmin && !wasAdmin) {
      await notifyUsers(context, {
        recipientIds: [userId],
        kind: 'pageAdminAdded',
        link: `/pages/${pageId}`,
        subject: name,
      });
    }
  },
);
