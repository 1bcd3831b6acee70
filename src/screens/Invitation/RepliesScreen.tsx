import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRepliesSource } from '../../api/invitationSources';
import { EmptyState } from '../../components/EmptyState';
import { LiveList } from '../../components/LiveList';
import { Screen } from '../../components/Screen';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useCeremonies } from '../../store/projectHooks';
import { useLivePages } from '../../sync/useLiveItems';
import { OpenInvitationButton } from './OpenInvitationButton';
import { ReplyCard } from './ReplyCard';

export const RepliesScreen = createProjectScreen(Replies);

function Replies({ navigation, project }: ProjectScreenProps<'InvitationReplies'>): ReactElement {
  const { t } = useTranslation();
  const ceremonies = useCeremonies(project.id);
  const replies = useLivePages(limit => getRepliesSource(project.id, limit));
  return (
    <Screen title={t('invitation.replies')}>
      <LiveList
        hasGaps
        loadable={replies}
        renderItem={reply => (
          <ReplyCard
            reply={reply}
            ceremonies={ceremonies}
            onPress={() =>
              navigation.navigate('GuestInvitation', { projectId: project.id, guestId: reply.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon={MailCheck}
            title={t('invitation.noRepliesTitle')}
            message={t('invitation.noRepliesMessage')}
          >
            <OpenInvitationButton projectId={project.id} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
