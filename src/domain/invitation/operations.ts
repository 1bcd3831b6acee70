import { z } from 'zod';
import { mediaViewSchema } from '../media/media';
import type { OperationGroup } from '../operationDefinition';
import { projectIdInputSchema } from '../project/operations';
import { idSchema } from '../schemas';
import { contentFieldsSchema, mediaSlotSchema } from './content';
import { invitationSettingsSchema, invitationStateSchema } from './invitation';
import { linkTokenSchema } from './links';
import { replyVersionSchema } from './reply';
import {
  MAX_GUESTS_PER_PDF,
  MAX_GUESTS_PER_SEND,
  sendChannelSchema,
  sendResultSchema,
} from './sending';

export type InvitationErrorCode =
  | 'bankRequired'
  | 'invalidBankAccount'
  | 'coupleNamesRequired'
  | 'invitationCeremonyRequired'
  | 'invitationNotPublished'
  | 'rsvpClosed'
  | 'senderNotConfirmed'
  | 'tooManyCards';

const guestInputSchema = projectIdInputSchema.extend({ guestId: idSchema });
const linkOutputSchema = z.object({ url: z.string() });

const invitationViewSchema = z.object({
  state: invitationStateSchema,
  settings: invitationSettingsSchema,
  draft: contentFieldsSchema,
  draftMedia: z.record(mediaSlotSchema, z.array(mediaViewSchema)),
  published: contentFieldsSchema.nullable(),
  hasUnpublishedChanges: z.boolean(),
  /** The general link. Null until the invitation is published. */
  url: z.string().nullable(),
});

export type InvitationView = z.infer<typeof invitationViewSchema>;

export const invitationOperations = {
  'invitation.get': { input: projectIdInputSchema, output: invitationViewSchema },
  'invitation.getSummary': {
    input: projectIdInputSchema,
    output: z.object({ state: invitationStateSchema, wishCount: z.number() }),
  },
  /** Changes only the given fields and media slots, so the partners can work on different steps. */
  'invitation.saveDraft': {
    input: projectIdInputSchema.extend({
      fields: contentFieldsSchema.partial().default({}),
      mediaIds: z.partialRecord(mediaSlotSchema, z.array(idSchema)).default({}),
    }),
    output: invitationViewSchema,
    invalidates: ['invitation'],
  },
  'invitation.publish': {
    input: projectIdInputSchema,
    output: linkOutputSchema,
    invalidates: ['invitation'],
  },
  'invitation.setClosed': {
    input: projectIdInputSchema.extend({ isClosed: z.boolean() }),
    output: z.void(),
    invalidates: ['invitation'],
  },
  'invitation.updateSettings': {
    input: projectIdInputSchema.extend({ settings: invitationSettingsSchema.partial() }),
    output: z.void(),
    invalidates: ['invitation.get'],
  },
  /** A retry with the same `requestId` skips the guests who were already sent a message. */
  'invitation.send': {
    input: projectIdInputSchema.extend({
      requestId: idSchema,
      channel: sendChannelSchema,
      guestIds: z.array(idSchema).min(1).max(MAX_GUESTS_PER_SEND),
    }),
    output: z.array(sendResultSchema),
    timeoutMs: 120_000,
  },
  /** One page for each guest, or the general card when `guestIds` is empty. */
  'invitation.createPdf': {
    input: projectIdInputSchema.extend({ guestIds: z.array(idSchema).max(MAX_GUESTS_PER_PDF) }),
    output: z.object({ base64: z.string() }),
    timeoutMs: 120_000,
  },
  'invitationLink.createPreview': {
    input: projectIdInputSchema.extend({ previewId: linkTokenSchema }),
    output: linkOutputSchema,
  },
  'invitationLink.replaceGeneral': {
    input: projectIdInputSchema,
    output: linkOutputSchema,
    invalidates: ['invitation.get'],
  },
  /** Creates the link on first use. */
  'invitationLink.getPersonal': { input: guestInputSchema, output: linkOutputSchema },
  'invitationLink.revokePersonal': {
    input: guestInputSchema,
    output: z.void(),
    invalidates: ['invitationLink.getPersonal'],
  },
  /** Newest first, including the replies of guests that were merged into this one. */
  'invitationReply.listHistory': { input: guestInputSchema, output: z.array(replyVersionSchema) },
  'wish.setVisible': {
    input: projectIdInputSchema.extend({ wishId: idSchema, isVisible: z.boolean() }),
    output: z.void(),
  },
} satisfies OperationGroup;
