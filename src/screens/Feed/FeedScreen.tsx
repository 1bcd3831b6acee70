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
import { useFeed } from './useFeed';
import { useWelcomeCard } from './useWelcomeCard';
import { WelcomeCard } from './WelcomeCard';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const { sort, changeSort, posts } = useFeed();
  const welcomeCard = useWelcomeCard();

  return (
    <TabScreen title={t('common.appName')} actions={<SearchButton />}>
      {sort && (
        <PostList
          loadable={posts}
          header={
            <>
              {welcomeCard.isVisible && <WelcomeCard onDismiss={welcomeCard.dismissCard} />}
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
              {!welcomeCard.isVisible && <FindFriendsButton />}
            </EmptyState>
          }
        />
      )}
    </TabScreen>
  );
}
