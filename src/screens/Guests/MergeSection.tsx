import Merge from 'lucide-react-native/icons/merge';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { getAddressedName } from '../../domain/invitation/invitation';
import { findNamesakes } from '../../domain/planning/guestList';
import type { Guest } from '../../domain/project/collections';
import { GuestPickerSheet } from '../../features/guests/GuestPickerSheet';
import { describeGuestContact, describeGuestOrigin, joinDetails } from '../../i18n/planning/labels';
import { useEntities, useEntity } from '../../store/projectHooks';
import { MergeSheet } from './MergeSheet';

const MAX_SUGGESTION_COUNT = 3;

/** Suggests namesakes to merge with, and lets the member pick any other guest. */
export function MergeSection({
  projectId,
  guest,
}: {
  projectId: string;
  guest: Guest;
}): ReactElement {
  const { t } = useTranslation();
  const guests = useEntities(projectId, 'guests');
  const otherGuests = useMemo(() => guests.filter(({ id }) => id !== guest.id), [guests, guest.id]);
  const namesakes = useMemo(
    () => findNamesakes(guest, guests).slice(0, MAX_SUGGESTION_COUNT),
    [guest, guests],
  );
  const [isPicking, setIsPicking] = useState(false);
  const [otherGuestId, setOtherGuestId] = useState<string | null>(null);
  const otherGuest = useEntity(projectId, 'guests', otherGuestId);

  return (
    <Column>
      {otherGuests.length > 0 && (
        <ListRow icon={Merge} title={t('guests.mergeWith')} onPress={() => setIsPicking(true)} />
      )}
      {namesakes.map(namesake => (
        <Notice
          key={namesake.id}
          title={t('guests.namesakeTitle')}
          message={joinDetails(
            getAddressedName(namesake),
            describeGuestOrigin(namesake, t),
            describeGuestContact(namesake, t),
          )}
          action={{ label: t('guests.merge'), onPress: () => setOtherGuestId(namesake.id) }}
        />
      ))}
      {isPicking && (
        <GuestPickerSheet
          title={t('guests.mergeWith')}
          guests={otherGuests}
          getDetail={other => describeGuestContact(other, t)}
          onPick={({ id }) => setOtherGuestId(id)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
      {otherGuest && (
        <MergeSheet
          projectId={projectId}
          guests={[guest, otherGuest]}
          onDismiss={() => setOtherGuestId(null)}
        />
      )}
    </Column>
  );
}
