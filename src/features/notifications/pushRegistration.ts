import { Mutex } from 'es-toolkit';
import { z } from 'zod';
import type { Api } from '../../api/Api';
import { getAccountPrefix, readValue, removeValues, writeValues } from '../../db/storage';
import { runExclusive } from '../../utils/runExclusive';

/** The token that the server may hold for this phone. It outlasts a sign-out, so it names no account. */
const REGISTERED_TOKEN_KEY = 'push/registeredToken';

// A deletion that overlapped the next account's registration could undo it.
const mutex = new Mutex();

export function registerPushToken(
  api: Api,
  { userId, token }: { userId: string; token: string },
): Promise<void> {
  return runExclusive(mutex, async () => {
    const previousToken = await readValue(REGISTERED_TOKEN_KEY, z.string());
    if (previousToken && previousToken !== token) {
      await deletePushToken(api, previousToken);
    }
    // Stored first, so that the token is deleted later even if the response is lost.
    await writeValues([
      [REGISTERED_TOKEN_KEY, token],
      [getAccountTokenKey(userId), token],
    ]);
    await api.callOperation('push.registerToken', { token });
  });
}

/** Deletes this phone's token from the server unless `currentUserId` registered it. */
export function deleteStalePushToken(api: Api, currentUserId: string | null): Promise<void> {
  return runExclusive(mutex, async () => {
    const token = await readValue(REGISTERED_TOKEN_KEY, z.string());
    const accountToken =
      currentUserId && (await readValue(getAccountTokenKey(currentUserId), z.string()));
    if (token && token !== accountToken) {
      await deletePushToken(api, token);
    }
  });
}

async function deletePushToken(api: Api, token: string): Promise<void> {
  await api.callOperation('push.deleteToken', { token });
  await removeValues([REGISTERED_TOKEN_KEY]);
}

function getAccountTokenKey(userId: string): string {
  return `${getAccountPrefix(userId)}pushToken`;
}
