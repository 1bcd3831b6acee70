import type { z } from 'zod';
import type { ErrorCode } from '../../domain/errors';
import { i18n } from '../../i18n';
import { formatNumber } from '../../i18n/formatting';
import { messages } from '../../i18n/messages';

/** A schema chooses a specific text by using an `ErrorCode` as its message. */
export function translateIssue(issue: z.core.$ZodIssue): string {
  if (issue.message in messages.errors) {
    return i18n.t(`errors.${issue.message as ErrorCode}`);
  }
  switch (issue.code) {
    case 'too_big':
      return i18n.t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', {
        limit: formatNumber(Number(issue.maximum)),
      });
    case 'too_small':
      if (issue.origin === 'string' && issue.minimum === 1) {
        return i18n.t('validation.required');
      }
      return i18n.t(issue.origin === 'string' ? 'validation.tooShort' : 'validation.tooSmall', {
        limit: formatNumber(Number(issue.minimum)),
      });
    case 'invalid_type':
      return i18n.t('validation.required');
    case 'invalid_value':
      return i18n.t('validation.choiceRequired');
    default:
      return i18n.t('validation.invalid');
  }
}
