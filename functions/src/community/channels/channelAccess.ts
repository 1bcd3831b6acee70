import type { z } from 'zod';
import {
  canReadGroup,
  getAdminRole,
  groupSchema,
  pageSchema,
  type Channel,
  type Group,
  type Page,
} from '../../../../src/domain/community/channel';
import { audienceKeys } from '../../../../src/domain/community/post';
import { AppError } from '../../../../src/domain/errors';
import { getUsers } from '../../account/users';
import { getDocumentsById } from '../../core/documents';
import { isVisibleTo, type ViewerContext } from '../viewer';

/** What differs between groups and Pages in the code that they share. */
export type ChannelKind<Data extends Channel> = {
  targetType: 'group' | 'page';
  collection: string;
  schema: z.ZodType<Data>;
  sizeField: keyof Data & string;
  blockList: 'blockedGroupIds' | 'blockedPageIds';
  getAudienceKey(channelId: string): string;
};

export const GROUPS: ChannelKind<Group> = {
  targetType: 'group',
  collection: 'groups',
  schema: groupSchema,
  sizeField: 'memberCount',
  blockList: 'blockedGroupIds',
  getAudienceKey: audienceKeys.forGroup,
};

export const PAGES: ChannelKind<Page> = {
  targetType: 'page',
  collection: 'pages',
  schema: pageSchema,
  sizeField: 'followerCount',
  blockList: 'blockedPageIds',
  getAudienceKey: audienceKeys.forPage,
};

/** Unless blocked, a channel is visible while one of its admins is. A group's members always see it. */
export async function filterVisibleChannels<Data extends Channel>(
  context: ViewerContext,
  kind: ChannelKind<Data>,
  channels: Data[],
): Promise<Data[]> {
  const { user, viewer } = context;
  const admins = await getUsers(
    context,
    channels.flatMap(channel => channel.adminIds),
  );

  return channels.filter(({ id, adminIds, isHidden }) => {
    if (viewer[kind.blockList].includes(id)) {
      return false;
    }
    const isMember = kind.targetType === 'group' && viewer.groupIds.includes(id);
    const authors = isMember ? [user] : adminIds.map(adminId => admins.get(adminId));
    return authors.some(author => isVisibleTo(viewer, { author, audience: 'public', isHidden }));
  });
}

export async function getVisibleChannels<Data extends Channel>(
  context: ViewerContext,
  kind: ChannelKind<Data>,
  channelIds: string[],
): Promise<Data[]> {
  const channels = await getDocumentsById(context.db, kind.collection, channelIds, kind.schema);
  return filterVisibleChannels(context, kind, [...channels.values()]);
}

export async function requireChannel<Data extends Channel>(
  context: ViewerContext,
  kind: ChannelKind<Data>,
  channelId: string,
): Promise<Data> {
  const [channel] = await getVisibleChannels(context, kind, [channelId]);
  if (!channel) {
    throw new AppError('notFound');
  }
  return channel;
}

export async function requireChannelAdmin<Data extends Channel>(
  context: ViewerContext,
  kind: ChannelKind<Data>,
  channelId: string,
): Promise<Data> {
  const channel = await requireChannel(context, kind, channelId);
  assertAdmin(channel, context.user.id);
  return channel;
}

/** Throws `notFound` unless the viewer may read the group's posts and members. */
export async function requireReadableGroup(
  context: ViewerContext,
  groupId: string,
): Promise<Group> {
  const group = await requireChannel(context, GROUPS, groupId);
  if (!canReadGroup(group, context.viewer.groupIds.includes(groupId))) {
    throw new AppError('notFound');
  }
  return group;
}

export function assertAdmin(channel: Channel, userId: string): void {
  if (!getAdminRole(channel, userId)) {
    throw new AppError('forbidden');
  }
}

export function assertOwner(channel: Channel, userId: string): void {
  if (getAdminRole(channel, userId) !== 'owner') {
    throw new AppError('forbidden');
  }
}
