import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  timestampSchema,
} from '../schemas';
import { sideSchema } from './project';

/** Above the ceremony limit, because a deleted ceremony leaves its key behind. */
const MAX_ATTENDANCE_KEYS = 3 * LIMITS.ceremoniesPerProject;

export const rsvpSchema = z.enum(['yes', 'maybe', 'no', 'none']);
export const headcountSchema = z.number().int().min(1).max(LIMITS.partySize);

export const attendanceSchema = z.object({
  isInvited: z.boolean().default(true),
  rsvp: rsvpSchema.default('none'),
  headcount: headcountSchema.default(1),
  tableId: idSchema.nullable().default(null),
  isAutoSeated: z.boolean().default(false),
  /** Set when the party grew past its table's capacity and lost its seats. */
  wasUnseated: z.boolean().default(false),
});

export const guestFieldsSchema = z.object({
  name: nameSchema,
  /** The form of address, such as "Bác" or "Anh chị". */
  salutation: optionalNameSchema,
  side: sideSchema.default('both'),
  group: optionalNameSchema,
  phone: z.e164().nullable().default(null),
  email: createTextSchema(254).default(''),
  note: noteSchema,
  /** By ceremony id. Read it through the project's ceremonies: deleted ones keep their key. */
  attendance: z
    .record(idSchema, attendanceSchema)
    .refine(attendance => Object.keys(attendance).length <= MAX_ATTENDANCE_KEYS)
    .default({}),
  invitationSentAt: timestampSchema.nullable().default(null),
});

export const guestServerFieldsSchema = z.object({
  /** `invitation` marks a guest who added themself through the general link. */
  source: z.enum(['list', 'invitation']).default('list'),
  /** Hex SHA-256 of each personal link token, so the desk can match a QR code offline. */
  linkHashes: z.array(z.string()).default([]),
});

/** A guest without its sync metadata. */
export type GuestSummary = z.infer<typeof guestFieldsSchema> & { id: string };
export type Rsvp = z.infer<typeof rsvpSchema>;
export type Attendance = z.infer<typeof attendanceSchema>;

/** Returns undefined unless the guest is invited to the ceremony. */
export function getAttendance(
  guest: { attendance: Record<string, Attendance> },
  ceremonyId: string,
): Attendance | undefined {
  const attendance = guest.attendance[ceremonyId];
  return attendance?.isInvited ? attendance : undefined;
}
