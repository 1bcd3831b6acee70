import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ErrorState, LoadableView } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { getAddressedName } from '../../domain/invitation/invitation';
import type { Guest } from '../../domain/project/collections';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useAppSelector } from '../../store/hooks';
import { useCeremonies } from '../../store/projectHooks';
import { selectProjectView } from '../../store/projectSelectors';
import { PersonalLinkSection } from './PersonalLinkSection';
import { PublishedInvitationGate } from './PublishedInvitationGate';
import { ReplyCard } from './ReplyCard';
import { useGuestQuery } from './useGuestQuery';

export const GuestInvitationScreen = createProjectScreen(GuestInvitation);

function GuestInvitation({ route, member }: ProjectScreenProps<'GuestInvitation'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, guestId } = route.params;
  const guest = useAppSelector(state =>
    selectProjectView(state, projectId).resolveEntity('guests', guestId),
  );

  return (
    <Screen title={t('invitation.personalLink')}>
      {guest ? (
        <ScrollContent>
          <AppText variant="figure" isCentered>
            {getAddressedName(guest)}
          </AppText>
          {canEdit(member, 'planning') && (
            <PublishedInvitationGate projectId={projectId}>
              {content => (
                <PersonalLinkSection projectId={projectId} guest={guest} content={content} />
              )}
            </PublishedInvitationGate>
          )}
          <ReplyHistory projectId={projectId} guest={guest} />
        </ScrollContent>
      ) : (
        <ErrorState error={{ code: 'notFound', params: {} }} />
      )}
    </Screen>
  );
}

function ReplyHistory({ projectId, guest }: { projectId: string; guest: Guest }): ReactElement {
  const { t } = useTranslation();
  const ceremonies = useCeremonies(projectId);
  const history = useGuestQuery('invitationReply.listHistory', projectId, guest);
  return (
    <Section title={t('invitation.replyHistory')} gap="md">
      <LoadableView loadable={history}>
        {replies =>
          replies.length === 0 ? (
            <AppText color="secondary">{t('invitation.noReplyHistory')}</AppText>
          ) : (
            replies.map((reply, index) => (
              <ReplyCard key={index} reply={reply} ceremonies={ceremonies} />
            ))
          )
        }
      </LoadableView>
    </Section>
  );
}
