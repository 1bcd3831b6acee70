import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createTextSchema,
  dateSchema,
  nameSchema,
  optionalNameSchema,
  timeSchema,
} from '../schemas';
import { sideSchema } from './project';

export const ceremonyTypeSchema = z.enum(['engagement', 'procession', 'reception', 'other']);

export const ceremonyFieldsSchema = z.object({
  type: ceremonyTypeSchema,
  title: nameSchema,
  hostSide: sideSchema.default('both'),
  date: dateSchema,
  time: timeSchema,
  /** When guests are received, if that is before `time`. */
  welcomeTime: timeSchema.nullable().default(null),
  venueName: optionalNameSchema,
  venueAddress: createTextSchema(LIMITS.addressLength).default(''),
});

type CeremonyPreset = Pick<z.infer<typeof ceremonyFieldsSchema>, 'type' | 'hostSide'>;

/** The customary ceremonies by title. The titles are proper names and are not translated. */
export const CEREMONY_PRESETS: Record<string, CeremonyPreset> = {
  'Dạm ngõ': { type: 'engagement', hostSide: 'bride' },
  'Ăn hỏi': { type: 'engagement', hostSide: 'bride' },
  'Vu quy': { type: 'reception', hostSide: 'bride' },
  'Rước dâu': { type: 'procession', hostSide: 'groom' },
  'Thành hôn': { type: 'reception', hostSide: 'groom' },
  'Báo hỷ': { type: 'reception', hostSide: 'both' },
};

type Scheduled = { date: string; time: string };

export function sortCeremonies<Item extends Scheduled>(ceremonies: readonly Item[]): Item[] {
  return [...ceremonies].sort((a, b) => `${a.date}${a.time}`.localeCompare(`${b.date}${b.time}`));
}
