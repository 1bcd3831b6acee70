import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadableList } from '../../components/LoadableList';
import type { ChannelFields, Topic } from '../../domain/community/channel';
import { matchesName } from '../../domain/names';
import { useOperationPages, useOperationQuery } from '../../store/useOperationQuery';
import type { Loadable } from '../../types/Loadable';
import { ChannelCard } from './ChannelCard';

export type ChannelScope = 'all' | 'mine' | Topic;
export type ChannelListProps = { query: string; scope: ChannelScope; header?: ReactNode };

export function GroupList({ query, scope, header }: ChannelListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allGroups = useOperationPages('group.list', toServerFilter(query, scope));
  const ownGroups = useOperationQuery('group.listMine', scope === 'mine' ? {} : null);

  return (
    <LoadableList
      hasGaps
      loadable={scope === 'mine' ? filterByName(ownGroups, query) : allGroups}
      header={header}
      renderItem={group => (
        <ChannelCard
          channel={group}
          icon={UsersRound}
          caption={`${t(`group.${group.privacy}`)} · ${t('group.memberCount', { count: group.memberCount })}`}
          status={group.membership === 'none' ? undefined : t(`group.${group.membership}`)}
          onPress={() => navigation.navigate('Group', { groupId: group.id })}
        />
      )}
      empty={
        <EmptyState
          icon={UsersRound}
          title={t('group.emptyTitle')}
          message={t(
            scope === 'mine' && query === '' ? 'group.noneOwnMessage' : 'group.emptyMessage',
          )}
        />
      }
    />
  );
}

export function PageList({ query, scope, header }: ChannelListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allPages = useOperationPages('page.list', toServerFilter(query, scope));
  const ownPages = useOperationQuery('page.listMine', scope === 'mine' ? {} : null);

  return (
    <LoadableList
      hasGaps
      loadable={scope === 'mine' ? filterByName(ownPages, query) : allPages}
      header={header}
      renderItem={page => (
        <ChannelCard
          channel={page}
          icon={Store}
          caption={t('page.followerCount', { count: page.followerCount })}
          status={page.isFollowed ? t('page.followed') : undefined}
          onPress={() => navigation.navigate('Page', { pageId: page.id })}
        />
      )}
      empty={
        <EmptyState
          icon={Store}
          title={t('page.emptyTitle')}
          message={t(
            scope === 'mine' && query === '' ? 'page.noneOwnMessage' : 'page.emptyMessage',
          )}
        />
      }
    />
  );
}

/** Null for the user's own channels, which are few enough to filter on the phone. */
function toServerFilter(
  query: string,
  scope: ChannelScope,
): { query: string; topic: Topic | null } | null {
  return scope === 'mine' ? null : { query, topic: scope === 'all' ? null : scope };
}

function filterByName<Item extends ChannelFields>(
  loadable: Loadable<Item[]>,
  query: string,
): Loadable<Item[]> {
  return { ...loadable, data: loadable.data?.filter(channel => matchesName(channel.name, query)) };
}
