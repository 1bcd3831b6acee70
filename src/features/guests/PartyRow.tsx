import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { getAddressedName } from '../../domain/invitation/invitation';
import type { GuestSummary } from '../../domain/project/guest';
import { describeGuestOrigin, joinDetails } from '../../i18n/planning/labels';
import { SyncMark } from '../project/SyncMark';

type PartyRowProps = Omit<ListRowProps, 'title' | 'subtitle'> & {
  guest: GuestSummary;
  /** Follows the side and the group in the subtitle. */
  detail?: string;
  /** Marks a party that outgrew its table. */
  wasUnseated?: boolean;
};

/** One guest in a list: avatar, name, side, group and sync state. */
export function PartyRow({ guest, detail, wasUnseated, ...rowProps }: PartyRowProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = (
    <SyncMark entityId={guest.id}>
      {wasUnseated && (
        <AppText variant="label" color="danger">{`${t('guestStatus.unseated')} · `}</AppText>
      )}
      {joinDetails(describeGuestOrigin(guest, t), detail)}
    </SyncMark>
  );
  return (
    <ListRow
      title={getAddressedName(guest)}
      subtitle={subtitle}
      leading={<Avatar name={guest.name} />}
      {...rowProps}
    />
  );
}
