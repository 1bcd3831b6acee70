import { pick } from 'es-toolkit';
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { membershipSchema, type Channel } from '../../../src/domain/community/channel';
import { commentSchema } from '../../../src/domain/community/comment';
import { postSchema } from '../../../src/domain/community/post';
import { getUsers } from '../account/users';
import type { ServerContext } from '../core/context';
import { deleteDocuments, parseDocuments, updateDocuments } from '../core/documents';
import { deleteAttachedMedia } from '../media/attachments';
import { getMediaViews } from '../media/views';
import { GROUPS, PAGES, type ChannelKind } from './channels/channelAccess';
import { deleteGroupData } from './channels/groups';
import { changeMembership } from './channels/memberships';
import { changeFollow, deletePageData } from './channels/pages';
import { deleteComments } from './comments/writeComments';
import { tryConditionalWrite } from './conditionalWrite';
import { removeReader } from './feed/activePosts';
import { listRequestUserIds } from './friends';
import { deleteMarkers } from './markers';
import { removeLike } from './posts/likes';
import { deleteMatchingPosts } from './posts/postDeletion';
import { getGraphReference, getSocialGraph, removeAllEdges } from './socialGraph';

const CHANNEL_COVER_PATH = /^((?:groups|pages)\/[^/]+)\/cover$/;

type UserQueries = Record<'posts' | 'comments' | 'likes' | 'memberships', Query>;

export async function exportUserData(
  context: ServerContext,
  userId: string,
): Promise<Record<string, unknown>> {
  const queries = createUserQueries(context, userId);
  const graph = await getSocialGraph(context, userId);
  const { recipientIds } = await listRequestUserIds(context, userId);
  const listNames = async (userIds: string[]): Promise<object[]> =>
    [...(await getUsers(context, userIds)).values()].map(user =>
      pick(user, ['displayName', 'username']),
    );
  const describeChannel = (channel: Channel): object =>
    pick(channel, ['id', 'name', 'description', 'topic']);

  return {
    posts: await Promise.all(
      parseDocuments(await queries.posts.get(), postSchema).map(async post => ({
        ...pick(post, ['id', 'text', 'audience', 'groupId', 'pageId', 'createdAt']),
        media: await getMediaViews(context, post.media),
      })),
    ),
    comments: parseDocuments(await queries.comments.get(), commentSchema).map(comment =>
      pick(comment, ['id', 'postId', 'text', 'createdAt']),
    ),
    likedPostIds: (await queries.likes.get()).docs.map(like => like.get('postId')),
    friends: await listNames(graph.friendIds),
    sentFriendRequests: await listNames(recipientIds),
    blockedUsers: await listNames(graph.blockedIds),
    groupMemberships: parseDocuments(await queries.memberships.get(), membershipSchema),
    managedGroups: (await listManagedChannels(context, GROUPS, userId)).map(describeChannel),
    managedPages: (await listManagedChannels(context, PAGES, userId)).map(describeChannel),
    ...pick(graph, ['followedPageIds', 'blockedGroupIds', 'blockedPageIds']),
  };
}

export async function deleteUserData(context: ServerContext, userId: string): Promise<void> {
  const requests = context.db.collection('friendRequests');
  await leaveAllPages(context, userId);
  await leaveAllGroups(context, userId);
  await deleteUserContent(context, userId);
  await Promise.all([
    deleteDocuments(requests.where('senderId', '==', userId)),
    deleteDocuments(requests.where('recipientId', '==', userId)),
    deleteUploadedCovers(context, userId),
    deleteMarkers(context, 'user', [userId]),
    removeAllEdges(context, 'friendIds', userId),
    removeAllEdges(context, 'blockedIds', userId),
    deleteAttachedMedia(context, `users/${userId}/avatar`),
    deleteAttachedMedia(context, `users/${userId}/cover`),
  ]);
  await removeReader(context, userId);
  await getGraphReference(context, userId).delete();
}

function createUserQueries({ db }: ServerContext, userId: string): UserQueries {
  return {
    posts: db.collection('posts').where('authorId', '==', userId),
    comments: db.collection('comments').where('authorId', '==', userId),
    likes: db.collection('likes').where('userId', '==', userId),
    memberships: db.collection('groupMemberships').where('userId', '==', userId),
  };
}

async function listManagedChannels<Data extends Channel>(
  { db }: ServerContext,
  kind: ChannelKind<Data>,
  userId: string,
): Promise<Data[]> {
  return parseDocuments(
    await db.collection(kind.collection).where('adminIds', 'array-contains', userId).get(),
    kind.schema,
  );
}

/** Other users' replies to the user's comments stay. */
async function deleteUserContent(context: ServerContext, userId: string): Promise<void> {
  const queries = createUserQueries(context, userId);
  await deleteMatchingPosts(context, queries.posts);
  for (const comment of (await queries.comments.get()).docs) {
    await deleteComments(context, comment.get('postId'), [comment.id]);
  }
  for (const like of (await queries.likes.get()).docs) {
    await removeLike(context, like.get('postId'), userId);
  }
  // `removeLike` leaves a like whose post was deleted at the same moment.
  await deleteDocuments(queries.likes);

  const mentions = context.db.collection('comments').where('mentionedUserId', '==', userId);
  await updateDocuments(mentions, { mentionedUserId: null });
}

/** A channel that outlasts the user loses a cover that they uploaded. */
async function deleteUploadedCovers(context: ServerContext, userId: string): Promise<void> {
  const uploads = await context.db
    .collection('media')
    .where('uploaderId', '==', userId)
    .select('ownerPath')
    .get();
  for (const upload of uploads.docs) {
    const [coverPath, channelPath] = CHANNEL_COVER_PATH.exec(upload.get('ownerPath') ?? '') ?? [];
    if (coverPath && channelPath) {
      await tryConditionalWrite(context.db.doc(channelPath).update({ cover: null }));
      await deleteAttachedMedia(context, coverPath);
    }
  }
}

/** A Page without another admin is deleted. */
async function leaveAllPages(context: ServerContext, userId: string): Promise<void> {
  for (const page of await listManagedChannels(context, PAGES, userId)) {
    if (page.adminIds.length === 1) {
      await deletePageData(context, page.id);
    } else {
      await context.db.doc(`pages/${page.id}`).update({ adminIds: FieldValue.arrayRemove(userId) });
    }
  }
  for (const pageId of (await getSocialGraph(context, userId)).followedPageIds) {
    await changeFollow(context, { userId, pageId, isFollowed: false });
  }
}

async function leaveAllGroups(context: ServerContext, userId: string): Promise<void> {
  for (const group of await listManagedChannels(context, GROUPS, userId)) {
    if (group.adminIds.length === 1) {
      await transferGroup(context, group.id, userId);
    }
  }
  const memberships = await createUserQueries(context, userId).memberships.get();
  for (const membership of parseDocuments(memberships, membershipSchema)) {
    await context.db.runTransaction(transaction =>
      changeMembership(context, transaction, membership, () => null),
    );
  }
}

/** Makes the earliest other member the owner, or deletes a group that has none. */
async function transferGroup(
  context: ServerContext,
  groupId: string,
  ownerId: string,
): Promise<void> {
  const { db } = context;
  const earliestMembers = await db
    .collection('groupMemberships')
    .where('groupId', '==', groupId)
    .where('state', '==', 'member')
    .orderBy('createdAt')
    .limit(2)
    .get();
  const successor = parseDocuments(earliestMembers, membershipSchema).find(
    ({ userId }) => userId !== ownerId,
  );
  if (successor) {
    await db.doc(`groups/${groupId}`).update({ adminIds: [successor.userId] });
  } else {
    await deleteGroupData(context, groupId);
  }
}
