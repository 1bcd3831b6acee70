import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';
import { createPageSchema, emptySchema, idSchema, optionalNameSchema } from '../schemas';
import {
  channelMemberSchema,
  groupFieldsSchema,
  groupViewSchema,
  pageFieldsSchema,
  pageViewSchema,
  topicSchema,
} from './channel';
import { cursorSchema, pagedInputSchema } from './cursor';

export const channelFilterSchema = pagedInputSchema.extend({
  query: optionalNameSchema,
  topic: topicSchema.nullable().default(null),
});
export type ChannelFilter = z.infer<typeof channelFilterSchema>;

const channelTypeSchema = z.enum(['group', 'page']);
const coverIdSchema = idSchema.nullable().default(null);
const groupIdSchema = z.object({ groupId: idSchema });
const groupInputSchema = groupFieldsSchema.extend({ groupId: idSchema, coverId: coverIdSchema });
const groupMemberSchema = groupIdSchema.extend({ userId: idSchema });
const pageIdSchema = z.object({ pageId: idSchema });
const pageInputSchema = pageFieldsSchema.extend({ pageId: idSchema, coverId: coverIdSchema });

const groupChange = { output: z.void(), invalidates: ['group', 'feed', 'post', 'saved'] };
const pageChange = {
  output: z.void(),
  invalidates: ['page', 'feed', 'post', 'saved', 'vendor', 'package', 'quote'],
};

export const channelOperations = {
  /** Largest first. */
  'group.list': {
    input: channelFilterSchema,
    output: createPageSchema(groupViewSchema, cursorSchema),
  },
  'group.listMine': { input: emptySchema, output: z.array(groupViewSchema) },
  'group.get': { input: groupIdSchema, output: groupViewSchema },
  /** Creates the group, or updates it for one of its admins. */
  'group.save': { ...groupChange, input: groupInputSchema },
  'group.delete': { ...groupChange, input: groupIdSchema, timeoutMs: 60_000 },
  /** Joins a public group, or asks to join a private one. */
  'group.join': { ...groupChange, input: groupIdSchema },
  /** Leaves the group, or withdraws the request to join it. */
  'group.leave': { ...groupChange, input: groupIdSchema },
  'group.listMembers': {
    input: pagedInputSchema.extend({ groupId: idSchema, state: z.enum(['member', 'pending']) }),
    output: createPageSchema(channelMemberSchema, cursorSchema),
  },
  'group.approveMember': { input: groupMemberSchema, output: z.void(), invalidates: ['group'] },
  /** Removes a member, or declines a request. */
  'group.removeMember': { input: groupMemberSchema, output: z.void(), invalidates: ['group'] },
  'group.setAdmin': { ...groupChange, input: groupMemberSchema.extend({ isAdmin: z.boolean() }) },

  /** Most followed first. */
  'page.list': {
    input: channelFilterSchema,
    output: createPageSchema(pageViewSchema, cursorSchema),
  },
  /** The Pages that the caller manages, then those that they follow. */
  'page.listMine': { input: emptySchema, output: z.array(pageViewSchema) },
  'page.get': { input: pageIdSchema, output: pageViewSchema },
  /** Creates the Page, or updates it for one of its admins. */
  'page.save': { ...pageChange, input: pageInputSchema },
  'page.delete': { ...pageChange, input: pageIdSchema, timeoutMs: 60_000 },
  'page.setFollow': {
    input: pageIdSchema.extend({ isFollowed: z.boolean() }),
    output: z.void(),
    invalidates: ['page', 'feed'],
  },
  'page.listAdmins': { input: pageIdSchema, output: z.array(channelMemberSchema) },
  'page.setAdmin': {
    ...pageChange,
    input: pageIdSchema.extend({ userId: idSchema, isAdmin: z.boolean() }),
  },

  'channelBlock.list': {
    input: emptySchema,
    output: z.array(z.object({ channelType: channelTypeSchema, id: idSchema, name: z.string() })),
  },
  /** Blocking also leaves the group or unfollows the Page. */
  'channelBlock.set': {
    input: z.object({
      channelType: channelTypeSchema,
      channelId: idSchema,
      isBlocked: z.boolean(),
    }),
    output: z.void(),
    invalidates: ['*'],
  },
} satisfies OperationGroup;
