import { randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  MAX_CODE_ATTEMPTS,
} from '../../../src/domain/account/credentials';
import { AppError } from '../../../src/domain/errors';
import { createId } from '../../../src/domain/ids';
import type { ServerContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { hashText } from '../core/hashing';

const HASH_BYTES = 32;
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

const storedCodeSchema = z.object({
  hash: z.string(),
  salt: z.string(),
  failedAttemptCount: z.number(),
  expiresAt: z.custom<Timestamp>(),
});

/** Replaces any earlier code for `recipient` and resolves to the new one. */
export async function issueCode(context: ServerContext, recipient: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = createId();
  await getCodeReference(context, recipient).set({
    hash: (await deriveKey(code, salt, HASH_BYTES)).toString('hex'),
    salt,
    failedAttemptCount: 0,
    expiresAt: Timestamp.fromMillis(context.now + CODE_LIFETIME_MS),
  });
  return code;
}

/** Deletes the code if it matches; otherwise throws `wrongCode` or `codeExpired`. */
export async function redeemCode(
  context: ServerContext,
  recipient: string,
  code: string,
): Promise<void> {
  const reference = getCodeReference(context, recipient);

  // The failure is returned, because throwing would roll back the attempt counter.
  const errorCode = await context.db.runTransaction(async transaction => {
    const stored = parseDocument(await transaction.get(reference), storedCodeSchema);
    if (
      !stored ||
      stored.expiresAt.toMillis() <= context.now ||
      stored.failedAttemptCount >= MAX_CODE_ATTEMPTS
    ) {
      return 'codeExpired';
    }
    if (
      !timingSafeEqual(
        await deriveKey(code, stored.salt, HASH_BYTES),
        Buffer.from(stored.hash, 'hex'),
      )
    ) {
      transaction.update(reference, { failedAttemptCount: stored.failedAttemptCount + 1 });
      return 'wrongCode';
    }
    transaction.delete(reference);
    return null;
  });
  if (errorCode) {
    throw new AppError(errorCode);
  }
}

function getCodeReference({ db }: ServerContext, recipient: string): DocumentReference {
  return db.collection('oneTimeCodes').doc(hashText(recipient));
}
