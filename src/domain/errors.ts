import { z } from 'zod';
import type { AccountErrorCode } from './account/operations';
import type { ChatErrorCode } from './chat/operations';
import type { CommunityErrorCode } from './community/operations';
import type { CoupleErrorCode } from './couple/operations';
import type { DatingErrorCode } from './dating/operations';
import type { DeskErrorCode } from './desk/operations';
import type { InvitationErrorCode } from './invitation/operations';
import type { LifecycleErrorCode } from './lifecycle/operations';
import type { MarketplaceErrorCode } from './marketplace/operations';
import type { MediaErrorCode } from './media/operations';
import type { ModerationErrorCode } from './moderation/operations';
import type { NotificationsErrorCode } from './notifications/operations';
import type { PlanningErrorCode } from './planning/operations';
import type { ProjectErrorCode } from './project/operations';

type CommonErrorCode =
  | 'offline'
  | 'unreachable'
  | 'unknown'
  | 'storageFailed'
  | 'unauthenticated'
  | 'accountSuspended'
  | 'invalidInput'
  | 'forbidden'
  | 'notFound'
  | 'rateLimited'
  | 'limitReached'
  | 'serviceUnavailable'
  | 'permissionDenied';

/** Each code has a user-facing message under `errors` in `src/i18n`. */
export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | ChatErrorCode
  | CommunityErrorCode
  | CoupleErrorCode
  | DatingErrorCode
  | DeskErrorCode
  | InvitationErrorCode
  | LifecycleErrorCode
  | MarketplaceErrorCode
  | MediaErrorCode
  | ModerationErrorCode
  | NotificationsErrorCode
  | PlanningErrorCode
  | ProjectErrorCode;

export const errorDetailsSchema = z.object({
  code: z.custom<ErrorCode>(code => typeof code === 'string'),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});

/** The serializable form of an `AppError`. `params` are interpolated into the message. */
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** An expected failure that the user is told about. */
export class AppError extends Error {
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, params: ErrorDetails['params'] = {}) {
    super(code);
    this.name = 'AppError';
    this.details = { code, params };
  }
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof AppError ? error.details : { code: 'unknown', params: {} };
}
