import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckRow';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toasts';
import { useMountedSheet } from '../../components/useMountedSheet';
import { getAddressedName } from '../../domain/invitation/invitation';
import { getMainAttendance } from '../../domain/planning/guestList';
import { buildMerge } from '../../domain/planning/guestMutations';
import type { Guest } from '../../domain/project/collections';
import { PartyRow } from '../../features/guests/PartyRow';
import { ReplyBadge } from '../../features/guests/ReplyBadge';
import { describeGuestContact } from '../../i18n/planning/labels';
import { useCeremonies, useSaveEdit } from '../../store/projectHooks';

type MergeSheetProps = { projectId: string; guests: [Guest, Guest]; onDismiss(): void };

export function MergeSheet({ projectId, guests, onDismiss }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(projectId);
  const ceremonies = useCeremonies(projectId);
  const { sheetProps, closeAndRun } = useMountedSheet(onDismiss);
  const [first, second] = guests;
  // The family's own row has the side and the group, so it is the default survivor.
  const [survivorId, setSurvivorId] = useState(
    first.source === 'invitation' ? second.id : first.id,
  );

  async function mergeGuests(): Promise<void> {
    const [survivor, duplicate] = survivorId === first.id ? [first, second] : [second, first];
    await saveEdit(...buildMerge(survivor, duplicate));
    showToast(t('guests.merged', { name: getAddressedName(survivor) }));
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('guests.mergeTitle')}
      footer={<Button label={t('guests.merge')} onPress={() => closeAndRun(mergeGuests)} />}
    >
      <AppText color="secondary">{t('guests.mergeMessage')}</AppText>
      <Column gap="none" role="radiogroup">
        {guests.map(guest => (
          <PartyRow
            key={guest.id}
            guest={guest}
            detail={describeGuestContact(guest, t)}
            role="radio"
            aria-checked={guest.id === survivorId}
            leading={<CheckMark role="radio" isChecked={guest.id === survivorId} />}
            trailing={<ReplyBadge attendance={getMainAttendance(guest, ceremonies)} />}
            onPress={() => setSurvivorId(guest.id)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
