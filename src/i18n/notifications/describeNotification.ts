import type { TFunction } from 'i18next';
import type { AppNotification } from '../../domain/notifications/notification';

export function describeNotification(
  { kind, actorName, subject }: Pick<AppNotification, 'kind' | 'actorName' | 'subject'>,
  t: TFunction,
): string {
  // Gift details change without an actor only when an account's deletion clears them.
  if (kind === 'bankDetailsChanged' && actorName === '') {
    return t('notifications.giftDetailsCleared');
  }
  return t(`notificationText.${kind}`, { actorName, subject });
}
