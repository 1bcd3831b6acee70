import { partition } from 'es-toolkit';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import type { QueuedEdit } from '../../db/editQueueStorage';
import { translateError } from '../../i18n';
import { formatTimeAgo } from '../../i18n/formatting';
import { useAppSelector, useIsOnline } from '../../store/hooks';

/** The edits that the server has refused or not yet received. */
export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { editQueue } = useSession();
  const isOnline = useIsOnline();
  const entries = useAppSelector(state => state.editQueue.entries);
  const lastSyncedAt = useAppSelector(state => state.projects.lastSyncedAt);
  const [refused, pending] = partition(entries, entry => entry.refusal !== null);
  const lastSyncText = lastSyncedAt
    ? t('sync.lastSynced', { time: formatTimeAgo(lastSyncedAt) })
    : '';

  const header = (
    <>
      {pending.length > 0 && (
        <Notice
          tone="pending"
          title={t('sync.unsentCount', { count: pending.length })}
          message={lastSyncText}
          action={
            isOnline
              ? { label: t('sync.sendNow'), onPress: () => editQueue.sendPendingEdits() }
              : undefined
          }
        />
      )}
      {refused.length > 1 && (
        <Button
          variant="neutral"
          label={t('sync.dismissAll')}
          onPress={() => editQueue.dismissRefusedEdits(refused)}
        />
      )}
    </>
  );
  return (
    <Screen title={t('sync.title')}>
      <ItemList
        items={[...refused, ...pending].map(entry => ({ id: entry.edit.id, entry }))}
        header={header}
        renderItem={({ entry }) => (
          <QueuedEditRow entry={entry} onDismiss={() => editQueue.dismissRefusedEdits([entry])} />
        )}
        empty={<EmptyState icon={CloudCheck} title={t('sync.allSynced')} message={lastSyncText} />}
      />
    </Screen>
  );
}

function QueuedEditRow({
  entry: { edit, label, refusal },
  onDismiss,
}: {
  entry: QueuedEdit;
  onDismiss(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const otherCount = edit.mutations.length - 1;
  const title = otherCount > 0 ? t('sync.moreItems', { label, count: otherCount }) : label;

  return refusal ? (
    <ListRow
      title={title}
      titleColor="danger"
      subtitle={translateError(refusal)}
      actions={<IconButton icon={X} label={t('sync.dismiss', { label })} onPress={onDismiss} />}
    />
  ) : (
    <ListRow
      title={title}
      subtitle={formatTimeAgo(edit.editedAt)}
      trailing={<Badge tone="pending" label={t('sync.pending')} />}
    />
  );
}
