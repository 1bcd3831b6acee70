import { z } from 'zod';
import { provinceSchema } from '../provinces';
import { dateSchema, idSchema, nameSchema } from '../schemas';

export const photoAudienceSchema = z.enum(['public', 'guests', 'members', 'couple']);
export const sideSchema = z.enum(['groom', 'bride', 'both']);
export const roleSchema = z.enum(['owner', 'partner', 'editor', 'viewer']);

export const memberSchema = z.object({
  role: roleSchema,
  hasMoneyGrant: z.boolean(),
  displayName: z.string(),
  invitedBy: idSchema.nullable(),
});

export const projectFieldsSchema = z.object({
  title: nameSchema,
  weddingDate: dateSchema,
  province: provinceSchema.nullable().default(null),
  photoAudience: photoAudienceSchema.default('members'),
});

export const projectServerFieldsSchema = z.object({
  ownerId: idSchema,
  /** The keys of `members`, for rules and `array-contains` queries. */
  memberIds: z.array(idSchema),
  members: z.record(idSchema, memberSchema),
  coverMediaId: idSchema.nullable().default(null),
});

export type PhotoAudience = z.infer<typeof photoAudienceSchema>;
export type Side = z.infer<typeof sideSchema>;
export type Role = z.infer<typeof roleSchema>;
export type Member = z.infer<typeof memberSchema>;
