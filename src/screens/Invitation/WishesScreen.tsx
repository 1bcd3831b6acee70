import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getWishesSource } from '../../api/invitationSources';
import { EmptyState } from '../../components/EmptyState';
import { LiveList } from '../../components/LiveList';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { isCouple } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { useLivePages } from '../../sync/useLiveItems';
import { OpenInvitationButton } from './OpenInvitationButton';
import { WishCard } from './WishCard';

export const WishesScreen = createProjectScreen(Wishes);

function Wishes({ project, member }: ProjectScreenProps<'InvitationWishes'>): ReactElement {
  const { t } = useTranslation();
  const projectId = project.id;
  const callOperation = useCallOperation();
  const wishes = useLivePages(limit => getWishesSource(projectId, limit));
  const invitation = useOperationQuery(
    'invitation.get',
    isCouple(member) ? { projectId } : null,
  ).data;

  const approvalSwitch = invitation && (
    <SwitchRow
      title={t('invitation.requireApproval')}
      subtitle={t('invitation.requireApprovalHint')}
      value={invitation.settings.requiresWishApproval}
      onChange={requiresWishApproval =>
        callOperation('invitation.updateSettings', {
          projectId,
          settings: { requiresWishApproval },
        })
      }
    />
  );
  return (
    <Screen title={t('invitation.wishes')}>
      <LiveList
        hasGaps
        loadable={wishes}
        header={approvalSwitch}
        renderItem={wish => (
          <WishCard projectId={projectId} wish={wish} canModerate={isCouple(member)} />
        )}
        empty={
          <EmptyState
            icon={MessageCircleHeart}
            title={t('invitation.noWishesTitle')}
            message={t('invitation.noWishesMessage')}
          >
            <OpenInvitationButton projectId={projectId} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
