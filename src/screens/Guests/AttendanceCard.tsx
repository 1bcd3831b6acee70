import Armchair from 'lucide-react-native/icons/armchair';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useMountedSheet } from '../../components/useMountedSheet';
import type { ReplyValues } from '../../domain/planning/guestForm';
import { buildAttendanceUpdate } from '../../domain/planning/guestMutations';
import type { Party } from '../../domain/planning/seatingPlan';
import type { Ceremony } from '../../domain/project/collections';
import { needsSeats } from '../../domain/project/seatingRules';
import { ReplyBadge } from '../../features/guests/ReplyBadge';
import { SeatPartySheet } from '../../features/guests/SeatPartySheet';
import type { PartySheetProps } from '../../features/guests/SplitPartySheet';
import { formatShortDate } from '../../i18n/formatting';
import { joinDetails } from '../../i18n/planning/labels';
import { useEntity, useSaveEdit } from '../../store/projectHooks';
import { ReplyFields } from './ReplyFields';

type AttendanceCardProps = {
  projectId: string;
  ceremony: Ceremony;
  party: Party;
  isEditable: boolean;
};

/** A guest's reply and table at one ceremony. */
export function AttendanceCard({
  projectId,
  ceremony,
  party,
  isEditable,
}: AttendanceCardProps): ReactElement {
  const { t } = useTranslation();
  const table = useEntity(projectId, 'tables', party.tableId);
  const [openSheet, setOpenSheet] = useState<'reply' | 'table' | null>(null);
  const sheetProps = {
    projectId,
    ceremonyId: ceremony.id,
    party,
    onDismiss: () => setOpenSheet(null),
  };

  return (
    <Card>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="strong">{ceremony.title}</AppText>
          <AppText variant="small" color="secondary">
            {joinDetails(
              formatShortDate(ceremony.date),
              needsSeats(party) && t('common.people', { count: party.headcount }),
              table?.label,
            )}
          </AppText>
        </Column>
        <ReplyBadge attendance={party} />
      </Row>
      {party.wasUnseated && needsSeats(party) && (
        <Notice tone="danger" message={t('guests.unseatedMessage')} />
      )}
      {isEditable && (
        <Row>
          <Button
            isCompact
            isFlexible
            label={t('guestSelection.reply')}
            onPress={() => setOpenSheet('reply')}
          />
          {needsSeats(party) && (
            <Button
              variant="neutral"
              isCompact
              isFlexible
              icon={Armchair}
              label={t(table ? 'seating.changeTable' : 'seating.assignTable')}
              onPress={() => setOpenSheet('table')}
            />
          )}
        </Row>
      )}
      {openSheet === 'reply' && <RecordReplySheet {...sheetProps} />}
      {openSheet === 'table' && <SeatPartySheet {...sheetProps} />}
    </Card>
  );
}

function RecordReplySheet({
  projectId,
  ceremonyId,
  party,
  onDismiss,
}: PartySheetProps): ReactElement {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(projectId);
  const { sheetProps, closeAndRun } = useMountedSheet(onDismiss);
  const [original] = useState(party.guest);
  const [reply, setReply] = useState<ReplyValues>(party);
  const saveReply = (): Promise<void> =>
    saveEdit(
      buildAttendanceUpdate(original, ceremonyId, { rsvp: reply.rsvp, headcount: reply.headcount }),
    );

  return (
    <Sheet
      {...sheetProps}
      title={t('guestSelection.reply')}
      footer={<Button label={t('common.save')} onPress={() => closeAndRun(saveReply)} />}
    >
      <ReplyFields reply={reply} onChange={setReply} />
    </Sheet>
  );
}
