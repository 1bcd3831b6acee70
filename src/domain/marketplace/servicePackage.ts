import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { hasDatePassed } from '../dates';
import { LIMITS } from '../limits';
import {
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  vndSchema,
} from '../schemas';

export const MAX_PACKAGES_PER_VENDOR = 20;
const MAX_INCLUSIONS = 30;
const LEADING_BULLET_PATTERN = /^\s*(?:[-–+*•·✓✔✅]|\d+[.)]\s)/u;

export const priceRangeSchema = z.enum(['under5', 'from5To15', 'from15To50', 'from50']);

export const priceSchema = z.object({
  priceFrom: vndSchema.min(1),
  /** Banquets are priced by the table. */
  priceUnit: z.enum(['package', 'table']).default('package'),
});

export const packageFieldsSchema = priceSchema.extend({
  name: nameSchema,
  description: noteSchema,
  inclusions: z.array(nameSchema).max(MAX_INCLUSIONS).default([]),
  offer: z.object({ text: nameSchema, endDate: dateSchema }).nullable().default(null),
});

/** `packages/{id}`. */
export const packageSchema = packageFieldsSchema.extend({ id: idSchema, pageId: idSchema });

/** The editor takes one inclusion per line, and the offer as two optional fields. */
export const packageFormSchema = packageFieldsSchema
  .omit({ offer: true })
  .extend({
    inclusions: z
      .string()
      .transform(parseInclusions)
      .refine(
        lines =>
          lines.length <= MAX_INCLUSIONS && lines.every(line => line.length <= LIMITS.nameLength),
        'inclusionsTooLong',
      ),
    offerText: optionalNameSchema,
    offerEndDate: dateSchema.nullable(),
  })
  .refine(
    ({ offerText, offerEndDate }) =>
      offerText === '' || (offerEndDate !== null && !hasDatePassed(offerEndDate, Date.now())),
    { path: ['offerEndDate'], message: 'offerEndDateInvalid' },
  )
  .transform(({ offerText: text, offerEndDate: endDate, ...fields }): PackageFields => ({
    ...fields,
    offer: text && endDate ? { text, endDate } : null,
  }));

export type Price = z.infer<typeof priceSchema>;
export type PriceRange = z.infer<typeof priceRangeSchema>;
export type PackageFields = z.infer<typeof packageFieldsSchema>;
export type ServicePackage = z.infer<typeof packageSchema>;

export function getPriceRange({ priceFrom }: Price): PriceRange {
  if (priceFrom < 5_000_000) {
    return 'under5';
  }
  if (priceFrom < 15_000_000) {
    return 'from5To15';
  }
  return priceFrom < 50_000_000 ? 'from15To50' : 'from50';
}

export function omitExpiredOffer(servicePackage: ServicePackage, now: number): ServicePackage {
  const { offer } = servicePackage;
  return offer && hasDatePassed(offer.endDate, now)
    ? { ...servicePackage, offer: null }
    : servicePackage;
}

/** Equal for inclusions that differ only in case, spacing or final punctuation. Accents count: "bàn" is not "bản". */
export function getInclusionKey(inclusion: string): string {
  return inclusion.toLowerCase().replace(/\s+|[.,;]+$/g, '');
}

/** Accepts a pasted list: bullets, numbering, blank lines and duplicates are dropped. */
export function parseInclusions(text: string): string[] {
  const lines = text
    .normalize('NFC')
    .split('\n')
    .map(line => line.replace(LEADING_BULLET_PATTERN, '').trim());
  return uniqBy(
    lines.filter(line => line !== ''),
    getInclusionKey,
  );
}
