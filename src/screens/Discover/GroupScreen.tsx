import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { LoadableView } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { canReadGroup, type GroupView } from '../../domain/community/channel';
import { SourcePostList } from '../../features/posts/PostList';
import { SafetyMenu } from '../../features/safety/SafetyMenu';
import { getChannelSafetyTargets } from '../../features/safety/safetyTargets';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { GroupHeader } from './GroupHeader';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useOperationQuery('group.get', { groupId: route.params.groupId });

  return (
    <Screen title={t('group.title')} actions={loadable.data && <GroupMenu group={loadable.data} />}>
      <LoadableView loadable={loadable}>
        {group =>
          canReadGroup(group, group.membership === 'member') ? (
            <SourcePostList
              sourceType="group"
              sourceId={group.id}
              header={<GroupHeader group={group} />}
            />
          ) : (
            <ScrollContent>
              <GroupHeader group={group} />
              <EmptyState
                icon={Lock}
                title={t('group.private')}
                message={t('group.lockedMessage')}
              />
            </ScrollContent>
          )
        }
      </LoadableView>
    </Screen>
  );
}

function GroupMenu({ group }: { group: GroupView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const { id: groupId, name, adminRole } = group;

  const actions: SheetAction[] = compact([
    adminRole && {
      label: t('group.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditGroup', { groupId }),
    },
    group.membership === 'member' && {
      label: t('group.leave'),
      icon: LogOut,
      confirmation: {
        title: t('group.leaveTitle', { name }),
        message: t('group.leaveMessage'),
        confirmLabel: t('group.leave'),
      },
      onPress: () => callOperation('group.leave', { groupId }),
    },
  ]);
  const { blockTarget, ...targets } = getChannelSafetyTargets('group', group);

  return (
    <SafetyMenu
      variant="outlined"
      title={name}
      actions={actions}
      onRemoved={navigation.goBack}
      blockTarget={adminRole ? undefined : blockTarget}
      {...(adminRole === 'owner' ? {} : targets)}
    />
  );
}
