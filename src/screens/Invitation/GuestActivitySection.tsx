import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { canEdit } from '../../domain/project/permissions';
import type { Member } from '../../domain/project/project';
import { useInvitationSummary } from '../../features/invitation/useInvitationSummary';
import { useEntities } from '../../store/projectHooks';

export function GuestActivitySection({
  projectId,
  member,
}: {
  projectId: string;
  member: Member;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guests = useEntities(projectId, 'guests');
  const summary = useInvitationSummary(projectId);
  const sentCount = guests.filter(guest => guest.invitationSentAt !== null).length;

  return (
    <Section title={t('invitation.guests')}>
      {canEdit(member, 'planning') && (
        <ListRow
          icon={Send}
          title={t('invitation.sendToGuests')}
          subtitle={
            guests.length > 0
              ? t('invitation.sentCount', { sentCount, total: guests.length })
              : t('guests.emptyTitle')
          }
          onPress={() => navigation.navigate('SendInvitations', { projectId })}
        />
      )}
      <ListRow
        icon={MailCheck}
        title={t('invitation.replies')}
        subtitle={t('invitation.repliesHint')}
        onPress={() => navigation.navigate('InvitationReplies', { projectId })}
      />
      <ListRow
        icon={MessageCircleHeart}
        title={t('invitation.wishes')}
        subtitle={summary && t('invitation.wishCount', { count: summary.wishCount })}
        onPress={() => navigation.navigate('InvitationWishes', { projectId })}
      />
    </Section>
  );
}
