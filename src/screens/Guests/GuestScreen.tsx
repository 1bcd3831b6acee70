import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatPhone } from '../../domain/phones';
import { getAddressedName } from '../../domain/invitation/invitation';
import { getMainAttendance } from '../../domain/planning/guestList';
import { getAttendance } from '../../domain/project/guest';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { SyncMark } from '../../features/project/SyncMark';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import { useLeaveWhenDeleted } from '../../features/project/useLeaveWhenDeleted';
import {
  describeGuestOrigin,
  describeInvitationStatus,
  joinDetails,
} from '../../i18n/planning/labels';
import { useAppSelector } from '../../store/hooks';
import { useCeremonies } from '../../store/projectHooks';
import { selectProjectView } from '../../store/projectSelectors';
import { AttendanceCard } from './AttendanceCard';
import { GuestGifts } from './GuestGifts';
import { MergeSection } from './MergeSection';

export const GuestScreen = createProjectScreen(GuestDetail);

function GuestDetail({
  navigation,
  route,
  project: { id: projectId },
  member,
}: ProjectScreenProps<'Guest'>): ReactElement {
  const { t } = useTranslation();
  const ceremonies = useCeremonies(projectId);
  // After a merge, the screen shows the guest that was kept.
  const guest = useAppSelector(state =>
    selectProjectView(state, projectId).resolveEntity('guests', route.params.guestId),
  );
  const isEditable = canEdit(member, 'planning');
  useLeaveWhenDeleted(guest);

  if (!guest) {
    return <UnavailableScreen title={t('guests.detailTitle')} />;
  }
  const guestParams = { projectId, guestId: guest.id };
  const editButton = (
    <IconButton
      variant="outlined"
      icon={Pencil}
      label={t('guests.edit')}
      onPress={() => navigation.navigate('EditGuest', guestParams)}
    />
  );
  return (
    <Screen title={t('guests.detailTitle')} actions={isEditable && editButton}>
      <ScrollContent>
        <SyncBanner />
        <Row gap="lg">
          <Avatar name={guest.name} size={64} />
          <Column gap="none" isFlexible>
            <AppText variant="figure">{getAddressedName(guest)}</AppText>
            <AppText variant="small" color="secondary">
              <SyncMark entityId={guest.id}>
                {joinDetails(describeGuestOrigin(guest, t), describeInvitationStatus(guest, t))}
              </SyncMark>
            </AppText>
          </Column>
        </Row>
        {guest.phone !== null && (
          <Button
            variant="secondary"
            icon={Phone}
            label={t('guests.call', { phone: formatPhone(guest.phone) })}
            onPress={() => Linking.openURL(`tel:${guest.phone}`)}
          />
        )}
        {guest.note !== '' && (
          <Notice tone="neutral" title={t('guestField.note')} message={guest.note} />
        )}
        {!getMainAttendance(guest, ceremonies) && <Notice message={t('guests.noCeremony')} />}
        {ceremonies.map(ceremony => {
          const attendance = getAttendance(guest, ceremony.id);
          return (
            attendance && (
              <AttendanceCard
                key={ceremony.id}
                projectId={projectId}
                ceremony={ceremony}
                party={{ ...attendance, id: guest.id, guest }}
                isEditable={isEditable}
              />
            )
          );
        })}
        <GuestGifts {...guestParams} />
        <Column gap="none">
          {guest.email !== '' && <ListRow icon={Mail} title={guest.email} />}
          <ListRow
            icon={QrCode}
            title={t('guests.personalInvitation')}
            onPress={() => navigation.navigate('GuestInvitation', guestParams)}
          />
          {isEditable && <MergeSection projectId={projectId} guest={guest} />}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
