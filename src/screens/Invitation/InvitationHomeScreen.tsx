import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold } from '../../components/BelowTheFold';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadableView } from '../../components/LoadableView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import type { InvitationView } from '../../domain/invitation/operations';
import { isCouple } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useOperationQuery } from '../../store/useOperationQuery';
import { GuestActivitySection } from './GuestActivitySection';
import { InvitationMenu } from './InvitationMenu';
import { InvitationStatusCard } from './InvitationStatusCard';
import { LinkCard } from './LinkCard';
import { WeddingDaySection } from './WeddingDaySection';

export const InvitationHomeScreen = createProjectScreen(InvitationHome);

function InvitationHome({
  navigation,
  project,
  member,
}: ProjectScreenProps<'InvitationHome'>): ReactElement {
  const { t } = useTranslation();
  const projectId = project.id;
  const loadable = useOperationQuery('invitation.get', { projectId });

  function renderUnpublished({ state }: InvitationView): ReactElement {
    return isCouple(member) ? (
      <EmptyState
        icon={MailOpen}
        title={t('invitation.emptyTitle')}
        message={t('invitation.emptyMessage')}
      >
        <Button
          label={t(state === 'none' ? 'invitation.start' : 'invitation.continueDraft')}
          onPress={() => navigation.navigate('InvitationBuilder', { projectId })}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon={MailOpen}
        title={t('invitation.notPublishedTitle')}
        message={t('invitation.notPublishedMessage')}
      />
    );
  }

  function renderInvitation(invitation: InvitationView): ReactElement {
    const { state, published, url, settings, hasUnpublishedChanges } = invitation;
    if (!published || !url) {
      return renderUnpublished(invitation);
    }
    return (
      <>
        <InvitationStatusCard
          projectId={projectId}
          state={state}
          content={published}
          url={url}
          canEdit={isCouple(member)}
        />
        {hasUnpublishedChanges && isCouple(member) && (
          <Notice
            tone="pending"
            message={t('invitation.unpublishedChanges')}
            action={{
              label: t('invitation.review'),
              onPress: () =>
                navigation.navigate('InvitationBuilder', { projectId, step: 'preview' }),
            }}
          />
        )}
        <Section title={t('invitation.generalLink')} gap="md">
          <LinkCard projectId={projectId} content={published} url={url} />
        </Section>
        <GuestActivitySection projectId={projectId} member={member} />
        <BelowTheFold>
          {isCouple(member) && <WeddingDaySection projectId={projectId} settings={settings} />}
        </BelowTheFold>
      </>
    );
  }

  return (
    <Screen
      title={t('invitation.title')}
      actions={
        isCouple(member) &&
        loadable.data?.published && (
          <InvitationMenu projectId={projectId} isClosed={loadable.data.state === 'closed'} />
        )
      }
    >
      <ScrollContent>
        <LoadableView loadable={loadable}>{renderInvitation}</LoadableView>
      </ScrollContent>
    </Screen>
  );
}
