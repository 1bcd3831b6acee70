import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import type { MemberInvitation } from '../../domain/planning/membership';
import { formatLongDate } from '../../i18n/formatting';
import { describeAccess } from '../../i18n/planning/labels';
import { useCallOperation } from '../../store/useCallOperation';

type ReceivedInvitationCardProps = {
  invitation: MemberInvitation;
  onAccepted(): void;
  onDeclined?(): void;
};

export function ReceivedInvitationCard({
  invitation,
  onAccepted,
  onDeclined,
}: ReceivedInvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const { projectSync } = useSession();
  const callOperation = useCallOperation();

  async function acceptInvitation(): Promise<void> {
    const { records } = await callOperation('memberInvitation.accept', {
      invitationId: invitation.id,
    });
    await projectSync.receiveRecords(invitation.projectId, records);
    onAccepted();
  }

  async function declineInvitation(): Promise<void> {
    await callOperation('memberInvitation.decline', { invitationId: invitation.id });
    onDeclined?.();
  }

  return (
    <Card>
      <AppText variant="small" color="secondary">
        {t('projectMembers.invitedBy', { name: invitation.inviterName })}
      </AppText>
      <Row gap="md">
        <Avatar icon={HeartHandshake} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{invitation.projectTitle}</AppText>
          <AppText variant="small" color="secondary">
            {formatLongDate(invitation.weddingDate)}
          </AppText>
        </Column>
      </Row>
      <Notice
        title={describeAccess(invitation, t)}
        message={t(`projectRoleHint.${invitation.role}`)}
      />
      <Row>
        <Button
          variant="neutral"
          isFlexible
          label={t('common.decline')}
          onPress={declineInvitation}
        />
        <Button isFlexible label={t('common.accept')} onPress={acceptInvitation} />
      </Row>
    </Card>
  );
}
