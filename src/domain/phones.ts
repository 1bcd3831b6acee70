import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

/** The 11-digit mobile prefixes that Vietnam retired in 2018, with their replacements. */
const RETIRED_PREFIXES: Record<string, string> = {
  120: '70',
  121: '79',
  122: '77',
  123: '83',
  124: '84',
  125: '85',
  126: '76',
  127: '81',
  128: '78',
  129: '82',
  162: '32',
  163: '33',
  164: '34',
  165: '35',
  166: '36',
  167: '37',
  168: '38',
  169: '39',
  186: '56',
  188: '58',
  199: '59',
};

/** Returns null unless `typed` holds exactly one valid number. The default country is Vietnam. */
export function toE164(typed: string): string | null {
  const compact = typed.normalize('NFKC').replace(/[^\d+]/g, '');
  const current = compact.replace(
    /^(?:\+84|0084|84)?0?(1\d\d)(\d{7})$/,
    (match, prefix, subscriber) =>
      prefix in RETIRED_PREFIXES ? `0${RETIRED_PREFIXES[prefix]}${subscriber}` : match,
  );
  const phone = parsePhoneNumberFromString(current, { defaultCountry: 'VN', extract: false });
  return phone?.isValid() ? phone.number : null;
}

/** Formats a Vietnamese number nationally and any other internationally. */
export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  return phone?.format(phone.country === 'VN' ? 'NATIONAL' : 'INTERNATIONAL') ?? e164;
}

/** Accepts a number as typed and yields it in E.164 format. */
export const phoneSchema = z.string().max(40).transform(toE164).pipe(z.string('invalidPhone'));
