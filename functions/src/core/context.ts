import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/errors';
import type { MailService } from '../../../src/services/MailService';
import type { MediaStorage } from '../../../src/services/MediaStore';
import type { PushSender } from '../../../src/services/PushService';
import type { SmsService } from '../../../src/services/SmsService';

/** The deployment's adapters. A feature whose service is missing reports that it is unavailable. */
export type ServerServices = {
  mail?: MailService;
  sms?: SmsService;
  media?: MediaStorage;
  push?: PushSender;
};

export type ServerContext = {
  db: Firestore;
  auth: Auth;
  services: ServerServices;
  /** The Hosting origin that invitation links point to, without a trailing slash. */
  siteUrl: string;
  /** When the request or job started. */
  now: number;
};

/** What the verified ID token says about the caller. */
export type Caller = {
  userId: string;
  email: string | null;
  phone: string | null;
  signedInAt: number;
};

/** `user` is the caller's document, and its status is `active`. */
export type OperationContext = ServerContext & { caller: Caller; user: User };

export function requireService<Name extends keyof ServerServices>(
  context: ServerContext,
  name: Name,
): NonNullable<ServerServices[Name]> {
  const service = context.services[name];
  if (!service) {
    throw new AppError('serviceUnavailable');
  }
  return service;
}
