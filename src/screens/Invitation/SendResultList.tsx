import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ItemList } from '../../components/ItemList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { SendResult } from '../../domain/invitation/sending';
import { useEntities } from '../../store/projectHooks';

const STATUS_TONES = {
  sent: 'success',
  noContact: 'neutral',
  dailyLimit: 'pending',
  failed: 'danger',
} as const;

/** The result for each guest. Those who were not reached come first. */
export function SendResultList({
  projectId,
  results,
}: {
  projectId: string;
  results: SendResult[];
}): ReactElement {
  const { t } = useTranslation();
  const namesById = new Map(useEntities(projectId, 'guests').map(({ id, name }) => [id, name]));
  const rows = results.map(({ guestId, status }) => ({
    id: guestId,
    name: namesById.get(guestId) ?? '',
    status,
  }));
  const sentCount = results.filter(({ status }) => status === 'sent').length;

  return (
    <ItemList
      items={sortBy(rows, [row => Number(row.status === 'sent')])}
      header={
        <Notice
          tone={sentCount === results.length ? 'success' : 'pending'}
          message={t('invitation.sentCount', { sentCount, total: results.length })}
        />
      }
      renderItem={({ name, status }) => (
        <ListRow
          title={name}
          leading={<Avatar name={name} />}
          trailing={<Badge label={t(`sendStatus.${status}`)} tone={STATUS_TONES[status]} />}
        />
      )}
      empty={null}
    />
  );
}
