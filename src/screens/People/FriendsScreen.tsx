import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadableList } from '../../components/LoadableList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { matchesUser } from '../../domain/community/profile';
import { FindFriendsButton } from '../../features/people/FindFriendsButton';
import { PersonRow } from '../../features/people/PersonRow';
import type { ScreenProps } from '../../navigation/types';
import { useOperationQuery } from '../../store/useOperationQuery';

type Tab = 'friend' | 'received' | 'sent';

export function FriendsScreen({ navigation }: ScreenProps<'Friends'>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('friend');
  const [query, setQuery] = useState('');
  const friends = useOperationQuery('friend.list', {});
  const requests = useOperationQuery('friend.listRequests', {});
  const receivedCount = requests.data?.received.length ?? 0;

  const loadable =
    tab === 'friend'
      ? {
          ...friends,
          data: friends.data?.filter(friend => matchesUser(friend, query)),
        }
      : { ...requests, data: requests.data?.[tab] };
  const noFriendsTitle = t(friends.data?.length === 0 ? 'friends.emptyTitle' : 'search.emptyTitle');

  return (
    <Screen
      title={t('friends.title')}
      actions={
        <IconButton
          variant="outlined"
          icon={UserRoundPlus}
          label={t('friends.find')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <LoadableList
        loadable={loadable}
        header={
          <>
            <Segments<Tab>
              options={[
                { value: 'friend', label: t('friends.title') },
                {
                  value: 'received',
                  label:
                    receivedCount > 0
                      ? `${t('friends.received')} · ${receivedCount}`
                      : t('friends.received'),
                },
                { value: 'sent', label: t('friends.sent') },
              ]}
              value={tab}
              onChange={setTab}
            />
            {tab === 'friend' && friends.data?.length !== 0 && (
              <SearchField label={t('friends.filter')} value={query} onChange={setQuery} />
            )}
          </>
        }
        renderItem={user => <PersonRow person={{ ...user, friendship: tab }} />}
        empty={
          <EmptyState
            icon={UsersRound}
            title={tab === 'friend' ? noFriendsTitle : t('friends.noRequestsTitle')}
            message={t(tab === 'received' ? 'friends.noRequestsMessage' : 'friends.emptyMessage')}
          >
            <FindFriendsButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
