import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { PostList } from '../../features/posts/PostList';
import { useOperationPages } from '../../store/useOperationQuery';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('saved.title')}>
      <SavedPosts />
    </Screen>
  );
}

function SavedPosts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = useOperationPages('saved.listPosts', {});
  return (
    <PostList
      loadable={posts}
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
