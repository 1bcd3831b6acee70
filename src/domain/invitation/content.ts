import { compact } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { mediaRefSchema, type MediaKind } from '../media/media';
import { toE164 } from '../phones';
import type { Ceremony, Project } from '../project/collections';
import { headcountSchema } from '../project/guest';
import { createTextSchema, dateSchema, idSchema } from '../schemas';
import { colorIdSchema, themeIdSchema } from './themes';
import { bankAccountNumberSchema, bankBinSchema } from './vietQr';

const MAX_SHORT_NAME_LENGTH = 24;
const MAX_FULL_NAME_LENGTH = 50;
const MAX_STORY_LENGTH = 5_000;
const DEFAULT_MAX_HEADCOUNT = 10;

export const familySideSchema = z.enum(['groom', 'bride']);
export const FAMILY_SIDES = familySideSchema.options;

export const birthOrderSchema = z.enum(['eldest', 'middle', 'youngest', 'only']);

const fullNameSchema = createTextSchema(MAX_FULL_NAME_LENGTH);

const familySchema = z.object({
  /** The name on the cover, such as "Minh Quân". */
  shortName: createTextSchema(MAX_SHORT_NAME_LENGTH),
  fullName: fullNameSchema,
  birthOrder: birthOrderSchema.nullable(),
  father: fullNameSchema,
  mother: fullNameSchema,
  address: createTextSchema(LIMITS.addressLength),
  /** E.164, or empty. */
  phone: createTextSchema(40)
    .refine(phone => phone === '' || toE164(phone) !== null, 'invalidPhone')
    .overwrite(phone => toE164(phone) ?? phone),
});

export const giftAccountSchema = z.object({
  side: familySideSchema,
  bankBin: bankBinSchema,
  account: bankAccountNumberSchema,
  holderName: fullNameSchema.min(1),
});

/** What the couple types in the builder. */
export const contentFieldsSchema = z.object({
  themeId: themeIdSchema,
  colorId: colorIdSchema,
  groom: familySchema,
  bride: familySchema,
  /** The ceremonies that the general link shows. */
  ceremonyIds: z.array(idSchema).max(LIMITS.ceremoniesPerProject),
  story: createTextSchema(MAX_STORY_LENGTH),
  rsvpDeadline: dateSchema.nullable(),
  maxHeadcount: headcountSchema,
  giftMode: z.enum(['off', 'bank', 'image']),
  giftAccounts: z.array(giftAccountSchema).max(FAMILY_SIDES.length),
});

export const mediaSlotSchema = z.enum(['cover', 'gallery', 'music', 'giftImages']);
export type MediaSlot = z.infer<typeof mediaSlotSchema>;

export const MEDIA_SLOTS: Record<MediaSlot, { kind: MediaKind; maxCount: number }> = {
  cover: { kind: 'photo', maxCount: 1 },
  gallery: { kind: 'photo', maxCount: 24 },
  music: { kind: 'audio', maxCount: 1 },
  giftImages: { kind: 'photo', maxCount: 2 },
};

export const contentSchema = contentFieldsSchema.extend({
  media: z.record(mediaSlotSchema, z.array(mediaRefSchema)),
});

export type FamilySide = z.infer<typeof familySideSchema>;
export type Family = z.infer<typeof familySchema>;
export type GiftAccount = z.infer<typeof giftAccountSchema>;
export type ContentFields = z.infer<typeof contentFieldsSchema>;
export type InvitationContent = z.infer<typeof contentSchema>;

/** The first draft. A project title such as "Minh Quân & Thu Hà" supplies the names. */
export function createInitialContent(
  project: Pick<Project, 'title'>,
  ceremonies: Pick<Ceremony, 'id' | 'type'>[],
): InvitationContent {
  const names = project.title
    .replace(/^(đám|lễ|tiệc) cưới (của )?/i, '')
    .split(/\s*[&+]\s*|\s+(?:và|and|-)\s+/);
  const hasTwoNames =
    names.length === 2 && names.every(name => name.length <= MAX_SHORT_NAME_LENGTH);
  const [groomName = '', brideName = ''] = hasTwoNames ? names : [];
  const family = { fullName: '', birthOrder: null, father: '', mother: '', address: '', phone: '' };
  return {
    themeId: 'doubleHappiness',
    colorId: 'red',
    groom: { ...family, shortName: groomName },
    bride: { ...family, shortName: brideName },
    ceremonyIds: ceremonies.filter(({ type }) => type === 'reception').map(({ id }) => id),
    story: '',
    rsvpDeadline: null,
    maxHeadcount: DEFAULT_MAX_HEADCOUNT,
    giftMode: 'off',
    giftAccounts: [],
    media: { cover: [], gallery: [], music: [], giftImages: [] },
  };
}

export function getCoupleNames({ groom, bride }: ContentFields): string {
  return compact([groom.shortName, bride.shortName]).join(' & ');
}

/** The error code that prevents publishing `content`, or null when there is none. */
export function findPublishError(
  content: ContentFields,
  ceremonies: Pick<Ceremony, 'id'>[],
): 'coupleNamesRequired' | 'invitationCeremonyRequired' | null {
  if (!content.groom.shortName || !content.bride.shortName) {
    return 'coupleNamesRequired';
  }
  return ceremonies.some(({ id }) => content.ceremonyIds.includes(id))
    ? null
    : 'invitationCeremonyRequired';
}
