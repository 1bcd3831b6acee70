import { partition } from 'es-toolkit';
import type { User } from '../../../src/domain/account/user';
import { isDatingKind, type AppNotification } from '../../../src/domain/notifications/notification';
import { getTranslator } from '../../../src/i18n';
import { describeNotification } from '../../../src/i18n/notifications/describeNotification';
import type { ServerContext } from '../core/context';
import { hashText } from '../core/hashing';
import type { Handler } from '../core/serverArea';

const MAX_TOKENS_PER_USER = 20;

/** Keyed by the token, so that a phone belongs to the account that signed in on it last. */
export const registerPushToken: Handler<'push.registerToken'> = async (
  { db, user, caller, now },
  { token },
) => {
  await db
    .doc(`pushTokens/${hashText(token)}`)
    .set({ token, userId: user.id, signedInAt: caller.signedInAt, registeredAt: now });
};

/** Needs no session, because the phone calls it after its session has ended. Only that phone knows `token`. */
export async function deletePushToken(
  { db }: ServerContext,
  { token }: { token: string },
): Promise<void> {
  await db.doc(`pushTokens/${hashText(token)}`).delete();
}

export async function pushNotification(
  context: ServerContext,
  recipient: User,
  notification: Pick<AppNotification, 'kind' | 'link' | 'actorName' | 'subject'>,
): Promise<void> {
  const { push } = context.services;
  if (!push || recipient.status !== 'active') {
    return;
  }
  const tokens = await listSignedInTokens(context, recipient.id);
  if (tokens.length === 0) {
    return;
  }
  const t = getTranslator(recipient.settings.language);
  const content = isDatingKind(notification.kind)
    ? { body: t('notifications.genericPush'), link: '/notifications' }
    : { body: describeNotification(notification, t), link: notification.link };

  const { invalidTokens } = await push.sendPush(tokens, { title: t('common.appName'), ...content });
  await Promise.all(invalidTokens.map(token => deletePushToken(context, { token })));
}

/** Deletes the tokens of sessions that Firebase has revoked, as it does when the password changes. */
async function listSignedInTokens(context: ServerContext, userId: string): Promise<string[]> {
  const registrations = await context.db
    .collection('pushTokens')
    .where('userId', '==', userId)
    .orderBy('registeredAt', 'desc')
    .limit(MAX_TOKENS_PER_USER)
    .get();
  if (registrations.empty) {
    return [];
  }
  const { tokensValidAfterTime } = await context.auth.getUser(userId);
  const revokedAt = new Date(tokensValidAfterTime ?? 0).getTime();
  const [current, revoked] = partition(
    registrations.docs.map(registration => registration.data()),
    ({ signedInAt, registeredAt }) => (signedInAt ?? registeredAt) >= revokedAt,
  );
  await Promise.all(revoked.map(({ token }) => deletePushToken(context, { token })));
  return current.map(({ token }) => token);
}
