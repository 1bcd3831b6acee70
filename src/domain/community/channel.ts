import { z } from 'zod';
import { userSummarySchema } from '../account/user';
import { mediaRefSchema, mediaViewSchema } from '../media/media';
import { idSchema, nameSchema, noteSchema, timestampSchema } from '../schemas';

export const topicSchema = z.enum([
  'planning',
  'photography',
  'venue',
  'attire',
  'makeup',
  'decoration',
  'ceremony',
  'stationery',
  'entertainment',
  'jewelry',
  'transport',
  'honeymoon',
  'family',
]);
export const groupPrivacySchema = z.enum(['public', 'private']);
export const adminRoleSchema = z.enum(['owner', 'admin']);

/** A channel is a group or a Page: a named stream of posts with a topic, a cover and admins. */
export const channelFieldsSchema = z.object({
  name: nameSchema,
  description: noteSchema,
  topic: topicSchema,
});
export const groupFieldsSchema = channelFieldsSchema.extend({ privacy: groupPrivacySchema });
export const pageFieldsSchema = channelFieldsSchema.extend({
  isVendor: z.boolean().default(false),
});

export const channelSchema = channelFieldsSchema.extend({
  id: idSchema,
  cover: mediaRefSchema.nullable(),
  /** The first admin is the owner. */
  adminIds: z.array(idSchema),
  isHidden: z.boolean(),
  createdAt: timestampSchema,
});

/** `groups/{id}`. */
export const groupSchema = channelSchema.extend({
  ...groupFieldsSchema.shape,
  memberCount: z.number().int(),
});

/** `pages/{id}`. */
export const pageSchema = channelSchema.extend({
  ...pageFieldsSchema.shape,
  followerCount: z.number().int(),
});

/** `groupMemberships/{groupId}:{userId}`. A `removed` user needs approval to join again. */
export const membershipSchema = z.object({
  groupId: idSchema,
  userId: idSchema,
  state: z.enum(['pending', 'member', 'removed']),
  createdAt: timestampSchema,
});

const channelViewShape = {
  id: idSchema,
  cover: mediaViewSchema.nullable(),
  adminRole: adminRoleSchema.nullable(),
};

export const groupViewSchema = groupFieldsSchema.extend({
  ...channelViewShape,
  memberCount: z.number().int(),
  membership: z.enum(['none', 'pending', 'member']),
});

export const pageViewSchema = pageFieldsSchema.extend({
  ...channelViewShape,
  followerCount: z.number().int(),
  isFollowed: z.boolean(),
});

export const channelMemberSchema = userSummarySchema.extend({
  adminRole: adminRoleSchema.nullable(),
});

export type Topic = z.infer<typeof topicSchema>;
export type AdminRole = z.infer<typeof adminRoleSchema>;
export type ChannelFields = z.infer<typeof channelFieldsSchema>;
export type GroupFields = z.infer<typeof groupFieldsSchema>;
export type PageFields = z.infer<typeof pageFieldsSchema>;
export type Channel = z.infer<typeof channelSchema>;
export type Group = z.infer<typeof groupSchema>;
export type Page = z.infer<typeof pageSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type GroupView = z.infer<typeof groupViewSchema>;
export type PageView = z.infer<typeof pageViewSchema>;
export type ChannelMember = z.infer<typeof channelMemberSchema>;

/** Whether a viewer may read the group's posts and its list of members. */
export function canReadGroup({ privacy }: Pick<Group, 'privacy'>, isMember: boolean): boolean {
  return privacy === 'public' || isMember;
}

export function getAdminRole(
  { adminIds }: Pick<Channel, 'adminIds'>,
  userId: string,
): AdminRole | null {
  if (adminIds[0] === userId) {
    return 'owner';
  }
  return adminIds.includes(userId) ? 'admin' : null;
}
