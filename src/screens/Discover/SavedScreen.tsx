import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { PostList } from '../../features/posts/PostList';
import { useOperationPages } from '../../store/useOperationQuery';
import { SavedPackages, SavedVendors } from './SavedMarketplaceLists';

const LISTS = { posts: SavedPosts, vendors: SavedVendors, packages: SavedPackages };

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useState<keyof typeof LISTS>('posts');
  const List = LISTS[listName];
  const header = (
    <Segments
      options={[
        { value: 'posts', label: t('saved.posts') },
        { value: 'vendors', label: t('vendor.listTitle') },
        { value: 'packages', label: t('servicePackage.listTitle') },
      ]}
      value={listName}
      onChange={setListName}
    />
  );
  return (
    <Screen title={t('saved.title')}>
      <List header={header} />
    </Screen>
  );
}

function SavedPosts({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = useOperationPages('saved.listPosts', {});
  return (
    <PostList
      loadable={posts}
      header={header}
      empty={
        <EmptyState
          icon={Bookmark}
          title={t('saved.emptyPostsTitle')}
          message={t('saved.emptyPostsMessage')}
        >
          <Button
            variant="secondary"
            label={t('saved.openFeed')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true })}
          />
        </EmptyState>
      }
    />
  );
}
