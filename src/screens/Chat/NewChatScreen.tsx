import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { LoadableList } from '../../components/LoadableList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAsyncAction } from '../../components/useAsyncAction';
import { matchesUser } from '../../domain/community/profile';
import { FindFriendsButton } from '../../features/people/FindFriendsButton';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const friends = useOperationQuery('friend.list', {});
  const [query, setQuery] = useState('');
  const { runAction: openChat, isRunning } = useAsyncAction(async (userId: string) =>
    navigation.replace('Chat', await callOperation('chat.openDirect', { userId })),
  );

  return (
    <Screen title={t('chat.newChat')}>
      <LoadableList
        loadable={{
          ...friends,
          data: friends.data?.filter(friend => matchesUser(friend, query)),
        }}
        header={
          friends.data?.length !== 0 && (
            <>
              <SearchField label={t('common.search')} value={query} onChange={setQuery} />
              <Button
                variant="secondary"
                icon={Users}
                label={t('chat.newGroup')}
                onPress={() => navigation.replace('NewGroupChat')}
              />
            </>
          )
        }
        empty={
          <EmptyState
            icon={UserSearch}
            title={t('chat.noFriendsTitle')}
            message={t('chat.noFriendsMessage')}
          >
            <FindFriendsButton />
          </EmptyState>
        }
        renderItem={({ id, displayName, username, avatarUrl }) => (
          <ListRow
            leading={<Avatar name={displayName} imageUrl={avatarUrl} />}
            title={displayName}
            subtitle={`@${username}`}
            disabled={isRunning}
            onPress={() => openChat(id)}
          />
        )}
      />
    </Screen>
  );
}
