import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckMark } from '../../components/CheckRow';
import { getMainAttendance, hasGuestStatus } from '../../domain/planning/guestList';
import type { Ceremony, Guest, Table } from '../../domain/project/collections';
import { PartyRow } from '../../features/guests/PartyRow';
import { ReplyBadge } from '../../features/guests/ReplyBadge';
import { describeInvitationStatus, joinDetails } from '../../i18n/planning/labels';

type GuestListItemProps = {
  guest: Guest;
  ceremonies: Ceremony[];
  tablesById: Record<string, Table>;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
};

export function GuestListItem({
  guest,
  ceremonies,
  tablesById,
  isSelected,
  onPress,
}: GuestListItemProps): ReactElement {
  const { t } = useTranslation();
  const attendance = getMainAttendance(guest, ceremonies);
  // A non-breaking space keeps a table's number on the line of its name.
  const tableLabel = tablesById[attendance?.tableId ?? '']?.label.replace(/ (?=\d+$)/, '\u00a0');
  // Once a listed guest has replied, it no longer matters when their invitation was sent.
  const showsInvitationStatus = guest.source === 'invitation' || attendance?.rsvp === 'none';
  const selectionProps = isSelected !== undefined && {
    role: 'checkbox' as const,
    'aria-checked': isSelected,
    leading: <CheckMark isChecked={isSelected} />,
  };

  return (
    <PartyRow
      guest={guest}
      detail={joinDetails(tableLabel, showsInvitationStatus && describeInvitationStatus(guest, t))}
      wasUnseated={hasGuestStatus(guest, 'unseated', ceremonies)}
      trailing={<ReplyBadge attendance={attendance} />}
      onPress={onPress}
      {...selectionProps}
    />
  );
}
