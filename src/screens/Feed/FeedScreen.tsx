import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Segments } from '../../components/Segments';
import { feedSortSchema } from '../../domain/community/post';
import { FindFriendsButton } from '../../features/people/FindFriendsButton';
import { ComposerPrompt } from '../../features/posts/ComposerPrompt';
import { PostList } from '../../features/posts/PostList';
import { SearchButton } from '../../features/tabs/SearchButton';
import { TabScreen } from '../../features/tabs/TabScreen';
import { useAppSelector } from '../../store/hooks';
import { useProjects } from '../../store/projectHooks';
import { useFeed } from './useFeed';
import { WelcomeCard } from './WelcomeCard';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const { sort, changeSort, posts } = useFeed();
  const isProjectListLoaded = useAppSelector(state => state.projects.isListLoaded);
  const isFirstRun = useProjects().length === 0 && isProjectListLoaded;

  return (
    <TabScreen title={t('common.appName')} actions={<SearchButton />}>
      {sort && (
        <PostList
          loadable={posts}
          header={
            <>
              {isFirstRun && <WelcomeCard />}
              <ComposerPrompt label={t('composer.prompt')} />
              <Segments
                options={feedSortSchema.options.map(value => ({
                  value,
                  label: t(`feed.${value}`),
                }))}
                value={sort}
                onChange={changeSort}
              />
            </>
          }
          empty={
            <EmptyState
              icon={Newspaper}
              title={t('feed.emptyTitle')}
              message={t('feed.emptyMessage')}
            >
              {!isFirstRun && <FindFriendsButton />}
            </EmptyState>
          }
        />
      )}
    </TabScreen>
  );
}
