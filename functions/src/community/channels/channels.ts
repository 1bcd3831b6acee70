import { compact, orderBy, union, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Channel, ChannelFields } from '../../../../src/domain/community/channel';
import type { ChannelFilter } from '../../../../src/domain/community/channelOperations';
import { COMMUNITY_LIMITS } from '../../../../src/domain/community/limits';
import { AppError } from '../../../../src/domain/errors';
import { toSearchPrefixes } from '../../../../src/domain/names';
import type { ServerContext } from '../../core/context';
import { consumeRateLimit } from '../../core/rateLimit';
import { deleteMediaUnder, setAttachedMedia } from '../../media/attachments';
import { deleteNotificationsUnder } from '../../notifications/deleteNotifications';
import { deleteMarkers, omitMarked } from '../markers';
import { readQueryPage, type ResultPage } from '../paging';
import { deleteMatchingPosts } from '../posts/postDeletion';
import { RATE_LIMITS } from '../rateLimits';
import { searchDocuments } from '../search';
import { getSocialGraph, removeAllEdges, type SocialGraph } from '../socialGraph';
import type { ViewerContext } from '../viewer';
import {
  assertAdmin,
  assertOwner,
  filterVisibleChannels,
  requireChannelAdmin,
  type ChannelKind,
} from './channelAccess';

export async function listChannels<Data extends Channel>(
  context: ViewerContext,
  kind: ChannelKind<Data>,
  { query: text, topic, cursor }: ChannelFilter,
): Promise<ResultPage<Data>> {
  const { collection, schema, sizeField, targetType } = kind;
  const channels = context.db.collection(collection);
  const query = topic ? channels.where('topic', '==', topic) : channels;
  const toItems = async (candidates: Data[]): Promise<Data[]> =>
    omitMarked(
      context,
      'hidden',
      await filterVisibleChannels(context, kind, candidates),
      ({ id }) => [{ targetType, targetId: id }],
    );

  if (text === '') {
    return readQueryPage({ query, order: [sizeField, 'desc'], cursor, schema, toItems });
  }
  const matches = await toItems(await searchDocuments(query, text, schema));
  return { items: orderBy(matches, [sizeField], ['desc']), nextCursor: null };
}

type ChannelChange = {
  channelId: string;
  fields: ChannelFields;
  coverId: string | null;
  /** The first value of the channel's `sizeField`. */
  initialSize: number;
  /** Writes what else makes the caller the owner of a new channel. */
  linkOwner(transaction: Transaction, graph: SocialGraph): void;
};

/** Creates the channel with the caller as its owner, or updates it for one of its admins. */
export async function saveChannel<Data extends Channel>(
  context: ViewerContext,
  kind: ChannelKind<Data>,
  change: ChannelChange,
): Promise<void> {
  const { db, now, user } = context;
  const reference = db.collection(kind.collection).doc(change.channelId);
  const fields = { ...change.fields, searchPrefixes: toSearchPrefixes(change.fields.name) };

  if (!(await reference.get()).exists) {
    await consumeRateLimit(context, RATE_LIMITS.channel, user.id);
    await db.runTransaction(async transaction => {
      const graph = await getSocialGraph(context, user.id, transaction);
      if (!(await transaction.get(reference)).exists) {
        change.linkOwner(transaction, graph);
        transaction.create(reference, {
          ...fields,
          [kind.sizeField]: change.initialSize,
          cover: null,
          adminIds: [user.id],
          isHidden: false,
          createdAt: now,
        });
      }
    });
  }

  await requireChannelAdmin(context, kind, change.channelId);
  const [cover = null] = await setAttachedMedia(context, {
    ownerPath: `${reference.path}/cover`,
    uploaderId: user.id,
    mediaIds: compact([change.coverId]),
    kinds: ['photo'],
  });
  await reference.update({ ...fields, cover });
}

/** Deletes the channel's posts and media, and then the channel with its subcollections. */
export async function deleteChannelData<Data extends Channel>(
  context: ServerContext,
  kind: ChannelKind<Data>,
  channelId: string,
): Promise<void> {
  const { db } = context;
  const reference = db.collection(kind.collection).doc(channelId);
  await deleteMatchingPosts(
    context,
    db.collection('posts').where('audienceKey', '==', kind.getAudienceKey(channelId)),
  );
  await deleteMediaUnder(context, reference.path);
  await deleteMarkers(context, kind.targetType, [channelId]);
  await removeAllEdges(context, kind.blockList, channelId);
  await deleteNotificationsUnder(context, `/${reference.path}`);
  await db.recursiveDelete(reference);
}

/** Any admin adds an admin or steps down. Only the owner removes another, and one always remains. */
export function changeAdminIds(
  channel: Channel,
  actorId: string,
  { userId, isAdmin }: { userId: string; isAdmin: boolean },
): string[] {
  assertAdmin(channel, actorId);
  if (!isAdmin && userId !== actorId) {
    assertOwner(channel, actorId);
  }
  const adminIds = isAdmin ? union(channel.adminIds, [userId]) : without(channel.adminIds, userId);
  if (adminIds.length === 0) {
    throw new AppError('lastChannelAdmin');
  }
  if (adminIds.length > COMMUNITY_LIMITS.adminsPerChannel) {
    throw new AppError('limitReached', { limit: COMMUNITY_LIMITS.adminsPerChannel });
  }
  return adminIds;
}
