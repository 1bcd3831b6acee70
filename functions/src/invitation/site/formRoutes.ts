import { mapValues } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { AppError, getErrorDetails, type ErrorDetails } from '../../../../src/domain/errors';
import {
  getMaxHeadcount,
  replyFieldsSchema,
  type ReplyFields,
} from '../../../../src/domain/invitation/reply';
import { wishFieldsSchema } from '../../../../src/domain/invitation/wish';
import { LIMITS } from '../../../../src/domain/limits';
import { translateError } from '../../../../src/i18n';
import { parseInput } from '../../core/parseInput';
import type { PageContext } from '../page/elements';
import type { FormFailure, FormId, FormValues } from '../page/formElements';
import { submitReply } from '../replies';
import { addWish } from '../wishes';
import type { SiteRequest } from './pageContext';
import { getPartyIndex, sendCardPage } from './pageRoutes';

export function receiveReply(http: SiteRequest): Promise<Response> {
  const { page } = http.var;
  return receiveForm(http, 'rsvp', values =>
    submitReply(http.env, page, getPartyIndex(http), parseReply(page, values)),
  );
}

export function receiveWish(http: SiteRequest): Promise<Response> {
  return receiveForm(http, 'wishes', values =>
    addWish(http.env, http.var.page, parseInput(wishFieldsSchema, values)),
  );
}

/** Redirects after saving, so that a reload sends nothing again. A failure keeps what was typed. */
async function receiveForm(
  http: SiteRequest,
  formId: FormId,
  saveValues: (values: FormValues) => Promise<void>,
): Promise<Response> {
  const { page } = http.var;
  // Browsers send a line break as CRLF, but count it as one character for `maxlength`.
  const values = mapValues(await http.req.parseBody(), value =>
    String(value).replaceAll('\r\n', '\n'),
  );
  try {
    await saveValues(values);
  } catch (error) {
    if (!(error instanceof AppError)) {
      logError(`Saving the ${formId} form failed`, error);
    }
    return sendCardPage(http, { formId, values, ...describeFailure(page, getErrorDetails(error)) });
  }
  const query = { party: String(getPartyIndex(http)), saved: formId, savedAt: String(page.now) };
  return http.redirect(`${page.getPath('', query)}#${formId}`, 303);
}

/** Reads answers only for the ceremonies that the link shows. */
function parseReply({ guest, ceremonies, content }: PageContext, values: FormValues): ReplyFields {
  const answers = ceremonies
    .map(({ id }) => ({
      ceremonyId: id,
      rsvp: values[`rsvp-${id}`],
      headcount: Number(values[`headcount-${id}`]),
    }))
    .filter(({ rsvp }) => rsvp !== undefined);
  const reply = parseInput(replyFieldsSchema, {
    name: guest?.name ?? values.name,
    note: values.note,
    answers,
  });
  if (reply.answers.some(({ headcount }) => headcount > getMaxHeadcount(content, guest))) {
    throw new AppError('invalidInput', { field: 'answers' });
  }
  return reply;
}

function describeFailure(
  { t, language }: PageContext,
  error: ErrorDetails,
): Pick<FormFailure, 'fieldName' | 'message'> {
  const fieldMessages: Record<string, string> = {
    name: t('cardForm.nameRequired', { limit: LIMITS.nameLength }),
    authorName: t('cardForm.nameRequired', { limit: LIMITS.nameLength }),
    answers: t('cardForm.answerRequired'),
    note: t('validation.tooLong', { limit: LIMITS.noteLength }),
    text: t('cardForm.wishRequired', { limit: LIMITS.messageLength }),
  };
  const [fieldName = ''] = String(error.params.field ?? '').split('.');
  return { fieldName, message: fieldMessages[fieldName] ?? translateError(error, language) };
}
