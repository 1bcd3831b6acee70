import { compact } from 'es-toolkit';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { LoadableList } from '../../components/LoadableList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useSession } from '../../context/SessionContext';
import type { ChannelMember } from '../../domain/community/channel';
import { RequestButtons } from '../../features/people/RequestButtons';
import { UserRow } from '../../features/people/UserRow';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationPages, useOperationQuery } from '../../store/useOperationQuery';
import { createRemoveAdminAction, MemberRow } from './MemberRow';

type ListedState = 'member' | 'pending';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const callOperation = useCallOperation();
  const { groupId } = route.params;
  const [state, setState] = useState<ListedState>(route.params.state ?? 'member');
  const viewerRole = useOperationQuery('group.get', { groupId }).data?.adminRole;
  const members = useOperationPages('group.listMembers', { groupId, state });

  function listAdminActions(member: ChannelMember): SheetAction[] {
    const input = { groupId, userId: member.id };
    if (member.adminRole) {
      const canRemoveRole = viewerRole === 'owner' || member.id === userId;
      return compact([
        canRemoveRole &&
          createRemoveAdminAction(t, member, () =>
            callOperation('group.setAdmin', { ...input, isAdmin: false }),
          ),
      ]);
    }
    return [
      {
        label: t('channel.addAdmin'),
        icon: ShieldCheck,
        onPress: () => callOperation('group.setAdmin', { ...input, isAdmin: true }),
      },
      {
        label: t('group.removeMember'),
        icon: UserRoundMinus,
        isDestructive: true,
        confirmation: {
          title: t('group.removeMemberTitle', { name: member.displayName }),
          message: t('group.removeMemberMessage'),
          confirmLabel: t('group.removeMember'),
        },
        onPress: () => callOperation('group.removeMember', input),
      },
    ];
  }

  function renderMember(member: ChannelMember): ReactElement {
    return <MemberRow member={member} actions={viewerRole ? listAdminActions(member) : []} />;
  }

  function renderRequest(sender: ChannelMember): ReactElement {
    const input = { groupId, userId: sender.id };
    return (
      <UserRow
        user={sender}
        actions={
          <RequestButtons
            key={sender.id}
            senderName={sender.displayName}
            onAccept={() => callOperation('group.approveMember', input)}
            onDecline={() => callOperation('group.removeMember', input)}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('group.members')}>
      <LoadableList
        loadable={members}
        header={
          viewerRole && (
            <Segments<ListedState>
              options={[
                { value: 'member', label: t('group.members') },
                { value: 'pending', label: t('group.pending') },
              ]}
              value={state}
              onChange={setState}
            />
          )
        }
        renderItem={state === 'member' ? renderMember : renderRequest}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('group.noRequestsTitle')}
            message={t('group.noRequestsMessage')}
          />
        }
      />
    </Screen>
  );
}
