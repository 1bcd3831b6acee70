import type { User } from '../../../src/domain/account/user';
import { isDatingKind, type AppNotification } from '../../../src/domain/notifications/notification';
import { getTranslator } from '../../../src/i18n';
import type { ServerContext } from '../core/context';
import { hashText } from '../core/hashing';
import type { Handler } from '../core/serverArea';

const MAX_TOKENS_PER_USER = 20;

/** Keyed by the token, so that a phone belongs to the account that signed in on it last. */
export const registerPushToken: Handler<'push.registerToken'> = async (
  { db, user, now },
  { token },
) => {
  await db.doc(`pushTokens/${hashText(token)}`).set({ token, userId: user.id, registeredAt: now });
};

export const deletePushToken: Handler<'push.deleteToken'> = async ({ db, user }, { token }) => {
  const snapshot = await db.doc(`pushTokens/${hashText(token)}`).get();
  if (snapshot.get('userId') === user.id) {
    await snapshot.ref.delete();
  }
};

export async function pushNotification(
  { db, services }: ServerContext,
  recipient: User,
  {
    kind,
    link,
    actorName,
    subject,
  }: Pick<AppNotification, 'kind' | 'link' | 'actorName' | 'subject'>,
): Promise<void> {
  if (!services.push) {
    return;
  }
  const registrations = await db
    .collection('pushTokens')
    .where('userId', '==', recipient.id)
    .orderBy('registeredAt', 'desc')
    .limit(MAX_TOKENS_PER_USER)
    .get();
  if (registrations.empty) {
    return;
  }
  const t = getTranslator(recipient.settings.language);
  const content = isDatingKind(kind)
    ? { body: t('notifications.genericPush'), link: '/notifications' }
    : { body: t(`notificationText.${kind}`, { actorName, subject }), link };

  const tokens = registrations.docs.map(registration => registration.get('token'));
  const { invalidTokens } = await services.push.sendPush(tokens, {
    title: t('common.appName'),
    ...content,
  });
  await Promise.all(invalidTokens.map(token => db.doc(`pushTokens/${hashText(token)}`).delete()));
}
