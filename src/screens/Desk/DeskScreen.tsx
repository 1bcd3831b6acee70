import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { MenuButton } from '../../components/MenuButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useDevice } from '../../context/ServicesContext';
import type { GuestSummary } from '../../domain/project/guest';
import { canEdit } from '../../domain/project/permissions';
import { useCurrentCeremony } from '../../features/desk/useCurrentCeremony';
import { usePrintActions } from '../../features/desk/usePrintActions';
import { CeremonyPicker } from '../../features/guests/CeremonyPicker';
import { useGuestCeremonies } from '../../features/guests/useGuestCeremonies';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { ArrivalProgress } from './ArrivalProgress';
import type { CheckInResult } from './ArrivalSheetProps';
import { DeskPartyList } from './DeskPartyList';
import { DeskSheets, type DeskSheet } from './DeskSheets';
import { InvitationScanner } from './InvitationScanner';
import { useDesk } from './useDesk';

export const DeskScreen = createProjectScreen(ReceptionDesk);

function ReceptionDesk({ project, member }: ProjectScreenProps<'Desk'>): ReactElement {
  const { t } = useTranslation();
  const { requestCameraPermission } = useDevice();
  const ceremonies = useGuestCeremonies(project.id);
  const { ceremonyId, setCeremonyId } = useCurrentCeremony(ceremonies);
  const desk = useDesk(project.id, ceremonyId);
  const printActions = usePrintActions(project.id, ceremonyId);
  const [query, setQuery] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const [sheet, setSheet] = useState<DeskSheet | null>(null);
  // Not a toast, which would cover the search field while the next guest waits.
  const [confirmation, setConfirmation] = useState('');
  const isEditable = canEdit(member, 'planning');

  async function startScanning(): Promise<void> {
    await requestCameraPermission();
    setIsScanning(true);
  }

  function openCheckIn(guest: GuestSummary): void {
    Keyboard.dismiss();
    setSheet({ type: 'checkIn', guest });
  }

  function finishCheckIn(result: CheckInResult): void {
    const message = t(result.count > 0 ? 'desk.checkedIn' : 'desk.checkInCancelled', result);
    AccessibilityInfo.announceForAccessibility(message);
    setConfirmation(message);
    setQuery('');
  }

  const summary = (
    <>
      {confirmation !== '' && <Notice tone="success" message={confirmation} />}
      <SyncBanner />
      <CeremonyPicker ceremonies={ceremonies} value={ceremonyId} onChange={setCeremonyId} />
      <ArrivalProgress desk={desk} />
    </>
  );
  const footer = (
    <Row>
      {isEditable && (
        <Button
          variant="secondary"
          isFlexible
          label={t('desk.addWalkIn')}
          onPress={() => setSheet({ type: 'walkIn', name: query })}
        />
      )}
      {isScanning ? (
        <Button isFlexible label={t('desk.searchByName')} onPress={() => setIsScanning(false)} />
      ) : (
        <Button isFlexible label={t('desk.scan')} onPress={startScanning} />
      )}
    </Row>
  );
  return (
    <Screen
      title={t('desk.title')}
      actions={
        <MenuButton
          variant="outlined"
          icon={Printer}
          label={t('desk.print')}
          title={t('desk.print')}
          actions={printActions}
        />
      }
      footer={footer}
    >
      {isScanning ? (
        <InvitationScanner
          guests={desk.guests}
          summary={summary}
          isPaused={sheet !== null}
          onMatch={openCheckIn}
        />
      ) : (
        <DeskPartyList
          desk={desk}
          summary={summary}
          query={query}
          onQueryChange={setQuery}
          onPick={openCheckIn}
        />
      )}
      {sheet && (
        <DeskSheets
          desk={desk}
          sheet={sheet}
          isEditable={isEditable}
          onChange={setSheet}
          onCheckedIn={finishCheckIn}
        />
      )}
    </Screen>
  );
}
