import { z } from 'zod';
import { MINUTE_MS } from '../dates';
import { phoneSchema } from '../phones';
import { languageSchema } from '../schemas';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;

export const codeSchema = z.string().length(CODE_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email('invalidEmail'));
export const newPasswordSchema = z.string().min(8, 'weakPassword').max(128);

export const phoneCodeRequestSchema = z.object({
  phone: phoneSchema,
  language: languageSchema.default('vi'),
});
export const phoneCodeVerificationSchema = z.object({ phone: phoneSchema, code: codeSchema });
