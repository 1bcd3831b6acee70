import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { LoadableList } from '../../components/LoadableList';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { spacing } from '../../constants/theme';
import { PersonRow } from '../../features/people/PersonRow';
import { useOperationQuery } from '../../store/useOperationQuery';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { GroupList, PageList } from './ChannelLists';

type Category = 'people' | 'groups' | 'pages';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<Category>('people');
  const query = useDebouncedValue(text.trim());

  return (
    <Screen title={t('common.search')}>
      <Column style={styles.controls}>
        <SearchField label={t('search.field')} autoFocus value={text} onChange={setText} />
        <Segments<Category>
          options={[
            { value: 'people', label: t('search.people') },
            { value: 'groups', label: t('group.listTitle') },
            { value: 'pages', label: t('page.listTitle') },
          ]}
          value={category}
          onChange={setCategory}
        />
      </Column>
      {category === 'people' && <PeopleResults query={query} />}
      {category === 'groups' && <GroupList query={query} scope="all" />}
      {category === 'pages' && <PageList query={query} scope="all" />}
    </Screen>
  );
}

function PeopleResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const people = useOperationQuery('profile.search', query === '' ? null : { query });
  if (query === '') {
    return (
      <ScrollContent>
        <EmptyState
          icon={UserRoundSearch}
          title={t('friends.find')}
          message={t('search.startMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <LoadableList
      loadable={people}
      renderItem={person => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.gutter } });
