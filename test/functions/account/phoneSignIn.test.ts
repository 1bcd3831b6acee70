import { createServerContext } from '../../../dev/serverContext';
import { requestPhoneCode, verifyPhoneCode } from '../../../functions/src/account/phoneSignIn';
import { CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS } from '../../../src/domain/account/credentials';
import { createId } from '../../../src/domain/ids';
import { createRandomPhone, getLatestCode, getWrongCode } from '../../support/inbox';
import { getRefusalCode } from '../../support/refusals';

const now = Date.now();
const context = createServerContext({ now });
let phone, address, code;

beforeEach(async () => {
  [phone, address] = [createRandomPhone(), createId()];
  await requestPhoneCode(context, address, { phone });
  code = await getLatestCode(phone);
});

function verifyCode(typedCode, elapsedMs = 0) {
  return verifyPhoneCode({ ...context, now: now + elapsedMs }, address, { phone, code: typedCode });
}

function getTokenUserId({ token }) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

async function failAttempts(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expect(verifyCode(getWrongCode(code))).rejects.toThrow('wrongCode');
  }
}

test('a number signs in to the same account however it is typed', async () => {
  const firstUserId = getTokenUserId(await verifyCode(code));
  await requestPhoneCode(context, address, { phone: phone.replace('+84', '0') });

  expect(getTokenUserId(await verifyCode(await getLatestCode(phone)))).toBe(firstUserId);
});

test('a code works only once, also for simultaneous calls', async () => {
  const refusals = await Promise.all([
    getRefusalCode(verifyCode(code)),
    getRefusalCode(verifyCode(code)),
  ]);

  expect(refusals.sort()).toEqual(['codeExpired', null]);
});

test.each([
  [CODE_LIFETIME_MS - 1, null],
  [CODE_LIFETIME_MS, 'codeExpired'],
])('after %i ms the refusal is %s', async (elapsedMs, expected) => {
  expect(await getRefusalCode(verifyCode(code, elapsedMs))).toBe(expected);
});

test.each([
  [MAX_CODE_ATTEMPTS - 1, null],
  [MAX_CODE_ATTEMPTS, 'codeExpired'],
])('after %i wrong attempts the refusal is %s', async (attemptCount, expected) => {
  await failAttempts(attemptCount);

  expect(await getRefusalCode(verifyCode(code))).toBe(expected);
});

test('neither the code nor the number is stored', async () => {
  const { docs } = await context.db.collection('oneTimeCodes').get();
  const storedValues = docs.flatMap(document => [document.id, ...Object.values(document.data())]);

  expect(storedValues).not.toEqual([]);
  expect(storedValues.filter(value => value === code || value === phone)).toEqual([]);
});

test('a sixth code for one number within an hour is refused, whoever asks', async () => {
  for (let request = 1; request < 5; request++) {
    await requestPhoneCode(context, createId(), { phone });
  }

  await expect(requestPhoneCode(context, createId(), { phone })).rejects.toThrow('rateLimited');
});

test('one caller can ask for at most 60 codes an hour', async () => {
  for (let request = 1; request < 60; request++) {
    await requestPhoneCode(context, address, { phone }).catch(error =>
      expect(error.message).toBe('rateLimited'),
    );
  }

  await expect(requestPhoneCode(context, address, { phone: createRandomPhone() })).rejects.toThrow(
    'rateLimited',
  );
});

test('phone sign-in is unavailable without an SMS service', async () => {
  await expect(requestPhoneCode({ ...context, services: {} }, address, { phone })).rejects.toThrow(
    'serviceUnavailable',
  );
});
