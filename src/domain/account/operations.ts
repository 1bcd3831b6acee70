import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';
import { dateSchema, emptySchema, languageSchema, nameSchema } from '../schemas';
import { codeSchema } from './credentials';
import { feedbackSchema } from './rating';
import { usernameSchema } from './user';

export type AccountErrorCode =
  | 'invalidPhone'
  | 'invalidEmail'
  | 'invalidUsername'
  | 'invalidBirthDate'
  | 'weakPassword'
  | 'wrongCredentials'
  | 'tooManyAttempts'
  | 'emailInUse'
  | 'usernameTaken'
  | 'termsNotAccepted'
  | 'wrongCode'
  | 'codeExpired'
  | 'unlockFailed'
  | 'birthDateLocked';

export const registrationSchema = z.object({
  displayName: nameSchema,
  username: usernameSchema,
  birthDate: dateSchema,
  hasAcceptedTerms: z.boolean().refine(isAccepted => isAccepted, 'termsNotAccepted'),
  language: languageSchema,
});

/** The one operation whose caller has no user document yet. */
export const registrationOperations = {
  'account.register': { input: registrationSchema, output: z.void() },
} satisfies OperationGroup;

export const accountOperations = {
  'account.requestEmailCode': { input: emptySchema, output: z.void() },
  'account.sendFeedback': { input: feedbackSchema, output: z.void() },
  'account.confirmEmail': { input: z.object({ code: codeSchema }), output: z.void() },
  'account.correctBirthDate': { input: z.object({ birthDate: dateSchema }), output: z.void() },
} satisfies OperationGroup;
