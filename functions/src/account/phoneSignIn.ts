import {
  phoneCodeRequestSchema,
  phoneCodeVerificationSchema,
} from '../../../src/domain/account/credentials';
import { HOUR_MS } from '../../../src/domain/dates';
import { getTranslator } from '../../../src/i18n';
import { requireService, type ServerContext } from '../core/context';
import { parseInput } from '../core/parseInput';
import { consumeRateLimit } from '../core/rateLimit';
import { issueCode, redeemCode } from './oneTimeCodes';

const REQUESTS_PER_NUMBER = { name: 'phoneCodeNumber', maxCount: 5, windowMs: HOUR_MS };
// A caller is an IP address, which a whole family can share.
const REQUESTS_PER_CALLER = { name: 'phoneCodeCaller', maxCount: 60, windowMs: HOUR_MS };
const ATTEMPTS_PER_CALLER = { name: 'phoneCodeAttempt', maxCount: 300, windowMs: HOUR_MS };

export async function requestPhoneCode(
  context: ServerContext,
  callerAddress: string,
  input: unknown,
): Promise<void> {
  const { phone, language } = parseInput(phoneCodeRequestSchema, input);
  const sms = requireService(context, 'sms');
  await consumeRateLimit(context, REQUESTS_PER_CALLER, callerAddress);
  await consumeRateLimit(context, REQUESTS_PER_NUMBER, phone);

  const code = await issueCode(context, phone);
  await sms.sendSms({ to: phone, text: getTranslator(language)('signIn.codeMessage', { code }) });
}

export async function verifyPhoneCode(
  context: ServerContext,
  callerAddress: string,
  input: unknown,
): Promise<{ token: string }> {
  const { phone, code } = parseInput(phoneCodeVerificationSchema, input);
  await consumeRateLimit(context, ATTEMPTS_PER_CALLER, callerAddress);
  await redeemCode(context, phone, code);

  const { users } = await context.auth.getUsers([{ phoneNumber: phone }]);
  const account = users[0] ?? (await context.auth.createUser({ phoneNumber: phone }));
  return { token: await context.auth.createCustomToken(account.uid) };
}
