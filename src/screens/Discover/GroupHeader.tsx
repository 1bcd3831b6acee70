import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { canReadGroup, type GroupView } from '../../domain/community/channel';
import { ComposerPrompt } from '../../features/posts/ComposerPrompt';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationPages } from '../../store/useOperationQuery';
import { ChannelHero } from './ChannelHero';

export function GroupHeader({ group }: { group: GroupView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const { id: groupId, membership, privacy } = group;
  const { data: requests = [] } = useOperationPages(
    'group.listMembers',
    group.adminRole ? { groupId, state: 'pending' } : null,
  );

  return (
    <Column>
      <ChannelHero
        channel={group}
        caption={`${t(`group.${privacy}`)} · ${t('group.memberCount', { count: group.memberCount })}`}
      />
      {membership === 'pending' && <Notice tone="pending" message={t('group.requestSent')} />}
      {requests.length > 0 && (
        <Notice
          message={t('group.hasRequests')}
          action={{
            label: t('group.reviewRequests'),
            onPress: () => navigation.navigate('GroupMembers', { groupId, state: 'pending' }),
          }}
        />
      )}
      <Row>
        {membership === 'none' && (
          <Button
            isCompact
            isFlexible
            label={t(privacy === 'public' ? 'group.join' : 'group.askToJoin')}
            onPress={() => callOperation('group.join', { groupId })}
          />
        )}
        {membership === 'pending' && (
          <Button
            variant="neutral"
            isCompact
            isFlexible
            label={t('group.cancelRequest')}
            onPress={() => callOperation('group.leave', { groupId })}
          />
        )}
        {canReadGroup(group, membership === 'member') && (
          <Button
            variant="neutral"
            isCompact
            isFlexible
            icon={UsersRound}
            label={t('group.members')}
            onPress={() => navigation.navigate('GroupMembers', { groupId })}
          />
        )}
      </Row>
      {membership === 'member' && (
        <ComposerPrompt label={t('composer.groupPrompt')} destination={{ groupId }} />
      )}
    </Column>
  );
}
