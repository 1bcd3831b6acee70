import { compact } from 'es-toolkit';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { LoadableView } from '../../components/LoadableView';
import { MenuButton } from '../../components/MenuButton';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { toVietnamDate } from '../../domain/dates';
import type { MemberInvitation } from '../../domain/planning/membership';
import type { Project } from '../../domain/project/collections';
import { getCoupleIds } from '../../domain/project/permissions';
import { formatShortDate } from '../../i18n/formatting';
import { describeAccess, joinDetails } from '../../i18n/planning/labels';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { useShareJoinLink } from './useShareJoinLink';

export function SentInvitations({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const loadable = useOperationQuery('memberInvitation.listSent', { projectId: project.id });
  const hasPartner = getCoupleIds(project.members).length > 1;
  return (
    <LoadableView loadable={loadable}>
      {invitations =>
        invitations.length === 0 ? (
          <Notice
            message={t(hasPartner ? 'projectMembers.noPending' : 'projectMembers.noPartner')}
          />
        ) : (
          <Section title={t('projectMembers.pending')}>
            {invitations.map(invitation => (
              <SentInvitationRow key={invitation.id} project={project} invitation={invitation} />
            ))}
          </Section>
        )
      }
    </LoadableView>
  );
}

function SentInvitationRow({
  project,
  invitation,
}: {
  project: Project;
  invitation: MemberInvitation;
}): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const shareJoinLink = useShareJoinLink(project);
  const isLink = invitation.inviteeName === null;
  const name = invitation.inviteeName ?? t('projectMembers.link');

  const actions = compact([
    isLink && {
      label: t('projectMembers.shareLink'),
      icon: Share,
      onPress: () => shareJoinLink(invitation.id),
    },
    {
      label: t('projectMembers.revoke'),
      icon: Trash,
      isDestructive: true,
      confirmation: {
        title: t('projectMembers.revokeTitle'),
        message: t('projectMembers.revokeMessage'),
        confirmLabel: t('projectMembers.revoke'),
      },
      onPress: () =>
        callOperation('memberInvitation.revoke', {
          projectId: project.id,
          invitationId: invitation.id,
        }),
    },
  ]);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        describeAccess(invitation, t),
        t('projectMembers.expires', { date: formatShortDate(toVietnamDate(invitation.expiresAt)) }),
      )}
      leading={<Avatar name={name} icon={isLink ? Link : undefined} />}
      actions={
        <MenuButton title={name} label={t('projectMembers.options', { name })} actions={actions} />
      }
    />
  );
}
