import { uniq } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StepperField } from '../../components/form/StepperField';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useMountedSheet } from '../../components/useMountedSheet';
import { colors, radii, spacing } from '../../constants/theme';
import { buildCheckIn } from '../../domain/desk/arrivals';
import { getAddressedName } from '../../domain/invitation/invitation';
import { LIMITS } from '../../domain/limits';
import { buildAttendanceUpdate } from '../../domain/planning/guestMutations';
import type { GuestSummary } from '../../domain/project/guest';
import { needsSeats } from '../../domain/project/seatingRules';
import { describeExpectedParty } from '../../i18n/desk/labels';
import { formatTime } from '../../i18n/formatting';
import { describeGuestOrigin, joinDetails } from '../../i18n/planning/labels';
import { useSaveEdit } from '../../store/projectHooks';
import type { ArrivalSheetProps } from './ArrivalSheetProps';

type CheckInSheetProps = ArrivalSheetProps & { guest: GuestSummary; isEditable: boolean };

/** Shows a party's table and records how many of it have arrived. Open while mounted. */
export function CheckInSheet({
  desk,
  guest,
  isEditable,
  onCheckedIn,
  onChooseTable,
  onDismiss,
}: CheckInSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(desk.projectId);
  const { sheetProps, closeAndRun } = useMountedSheet(onDismiss);
  // Fixed on opening, so that a check-in that syncs meanwhile is combined with this one, not corrected by it.
  const [{ attendance, table, arrivals, arrivedCount }] = useState(() =>
    desk.getPartyStatus(guest),
  );
  const [totalCount, setTotalCount] = useState(arrivedCount || (attendance?.headcount ?? 1));
  const name = getAddressedName(guest);
  const hasArrived = arrivedCount > 0;
  const needsTable =
    desk.hasTables && !table && !desk.deletedGuests.some(({ id }) => id === guest.id);
  const times = uniq(arrivals.map(({ createdAt }) => formatTime(createdAt)))
    .sort()
    .join(', ');

  async function saveCheckIn(): Promise<void> {
    await saveEdit(...buildCheckIn(guest, desk.ceremonyId, arrivals, totalCount));
    onCheckedIn({ name, count: totalCount });
    sheetProps.onClose();
  }

  async function saveAndChooseTable(): Promise<void> {
    const listedGuest = desk.guests.find(({ id }) => id === guest.id);
    // A party that had declined or was not invited can be seated only once it is attending.
    if (listedGuest && !(attendance && needsSeats(attendance))) {
      await saveEdit(
        buildAttendanceUpdate(listedGuest, desk.ceremonyId, {
          isInvited: true,
          rsvp: 'yes',
          headcount: totalCount,
        }),
      );
    }
    await saveCheckIn();
    closeAndRun(() => onChooseTable(guest.id));
  }

  const isClosing = !sheetProps.isVisible;
  const updateLabel = t(totalCount > 0 ? 'desk.updateCount' : 'desk.cancelCheckIn');
  const footer = isEditable && (
    <>
      {needsTable && totalCount > 0 && (
        <Button
          variant="secondary"
          label={t('desk.checkInAndSeat')}
          isDisabled={isClosing}
          onPress={saveAndChooseTable}
        />
      )}
      <Button
        label={hasArrived ? updateLabel : t('desk.checkIn')}
        isDisabled={isClosing || totalCount === arrivedCount}
        onPress={saveCheckIn}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} title={name} footer={footer}>
      {hasArrived && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('desk.alreadyHere')}
          message={t('desk.alreadyHereDetail', { count: arrivedCount, times })}
        />
      )}
      <Column gap="none" style={styles.tablePanel}>
        <AppText
          variant="display"
          color="primaryOnTint"
          isCentered
          style={table && styles.tableLabel}
        >
          {table?.label ?? t('desk.noTable')}
        </AppText>
        <AppText variant="small" isCentered>
          {joinDetails(describeGuestOrigin(guest, t), describeExpectedParty(attendance, t))}
        </AppText>
      </Column>
      {guest.note ? (
        <AppText variant="small" color="secondary">
          {guest.note}
        </AppText>
      ) : null}
      {isEditable && (
        <StepperField
          label={t('desk.arrivedCount')}
          hint={hasArrived ? t('desk.correctionHint') : undefined}
          min={hasArrived ? 0 : 1}
          max={LIMITS.partySize}
          value={totalCount}
          onChange={setTotalCount}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tablePanel: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.tint },
  // Above the type scale, because the guest reads it from the other side of the desk.
  tableLabel: { fontSize: 56, lineHeight: 72 },
});
