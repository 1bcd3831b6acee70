import { useEffect } from 'react';
import { getNotificationsSource } from '../../api/notificationSources';
import { useSession } from '../../context/SessionContext';
import {
  NOTIFICATION_SECTIONS,
  type NotificationKind,
} from '../../domain/notifications/notification';
import { useAppDispatch } from '../../store/hooks';
import { operationsApi, toTags } from '../../store/operationsApi';
import { useLiveItems } from '../../sync/useLiveItems';

const QUOTE_KINDS: readonly NotificationKind[] = NOTIFICATION_SECTIONS.marketplace;

/** Clients cannot listen to quotes, so a notification about one refetches those on screen. */
export function useQuoteUpdates(): void {
  const dispatch = useAppDispatch();
  const { userId } = useSession();
  const { data: latestNotifications } = useLiveItems(getNotificationsSource(userId, 1));
  const updatedAt = latestNotifications?.find(({ kind }) => QUOTE_KINDS.includes(kind))?.updatedAt;

  useEffect(() => {
    if (updatedAt !== undefined) {
      dispatch(operationsApi.util.invalidateTags(toTags(['quote'])));
    }
  }, [dispatch, updatedAt]);
}
