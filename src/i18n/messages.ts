import type { ErrorCode } from '../domain/errors';
import { accountErrors, accountMessages } from './account';
import { chatErrors, chatMessages } from './chat';
import { commonErrors, commonMessages } from './common';
import { communityErrors, communityMessages } from './community';
import { coupleErrors, coupleMessages } from './couple';
import { datingErrors, datingMessages } from './dating';
import { deskErrors, deskMessages } from './desk';
import { invitationErrors, invitationMessages } from './invitation';
import { lifecycleErrors, lifecycleMessages } from './lifecycle';
import { marketplaceErrors, marketplaceMessages } from './marketplace';
import { mediaErrors, mediaMessages } from './media';
import { moderationErrors, moderationMessages } from './moderation';
import { notificationsErrors, notificationsMessages } from './notifications';
import { planningErrors, planningMessages } from './planning';
import { projectErrors, projectMessages } from './project';

/** `enOne` is the English singular, used when the `count` parameter is 1. */
export type Message = { vi: string; en: string; enOne?: string };

const errors = {
  ...commonErrors,
  ...accountErrors,
  ...chatErrors,
  ...communityErrors,
  ...coupleErrors,
  ...datingErrors,
  ...deskErrors,
  ...invitationErrors,
  ...lifecycleErrors,
  ...marketplaceErrors,
  ...mediaErrors,
  ...moderationErrors,
  ...notificationsErrors,
  ...planningErrors,
  ...projectErrors,
} satisfies Record<ErrorCode, Message>;

/** Every text of the app. A translation key is `<group>.<name>`. */
export const messages = {
  errors,
  ...commonMessages,
  ...accountMessages,
  ...chatMessages,
  ...communityMessages,
  ...coupleMessages,
  ...datingMessages,
  ...deskMessages,
  ...invitationMessages,
  ...lifecycleMessages,
  ...marketplaceMessages,
  ...mediaMessages,
  ...moderationMessages,
  ...notificationsMessages,
  ...planningMessages,
  ...projectMessages,
} satisfies Record<string, Record<string, Message>>;

type Messages = typeof messages;

export type MessageKey = {
  [Group in keyof Messages]: `${Group}.${keyof Messages[Group] & string}`;
}[keyof Messages];
