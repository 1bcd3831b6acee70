import { HOUR_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { getTranslator } from '../../../src/i18n';
import { requireService, type Caller } from '../core/context';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { issueCode, redeemCode } from './oneTimeCodes';

const REQUESTS_PER_ADDRESS = { name: 'emailCode', maxCount: 5, windowMs: HOUR_MS };

export const requestEmailCode: Handler<'account.requestEmailCode'> = async context => {
  const mail = requireService(context, 'mail');
  const email = requireEmail(context.caller);
  await consumeRateLimit(context, REQUESTS_PER_ADDRESS, email);

  const code = await issueCode(context, `${context.user.id}/${email}`);
  const t = getTranslator(context.user.settings.language);
  await mail.sendMail({
    to: email,
    subject: t('signIn.codeSubject'),
    text: t('signIn.codeMessage', { code }),
  });
};

export const confirmEmail: Handler<'account.confirmEmail'> = async (context, { code }) => {
  const email = requireEmail(context.caller);
  await redeemCode(context, `${context.user.id}/${email}`, code);
  await context.db.doc(`users/${context.user.id}`).update({ confirmedEmail: email });
};

function requireEmail({ email }: Caller): string {
  if (!email) {
    throw new AppError('invalidEmail');
  }
  return email;
}
