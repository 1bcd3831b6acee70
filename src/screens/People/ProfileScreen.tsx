import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadableView } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import type { Profile } from '../../domain/community/profile';
import { ProfileAlbumTab } from '../../features/albums/ProfileAlbumTab';
import { MatchmakingTab } from '../../features/dating/MatchmakingTab';
import { ComposerPrompt } from '../../features/posts/ComposerPrompt';
import { SourcePostList } from '../../features/posts/PostList';
import { SafetyMenu } from '../../features/safety/SafetyMenu';
import { getUserSafetyTargets } from '../../features/safety/safetyTargets';
import type { ScreenProps } from '../../navigation/types';
import { useOperationQuery } from '../../store/useOperationQuery';
import { AboutTab, RestrictedTab } from './AboutTab';
import { ProfileHeader } from './ProfileHeader';

const TABS = ['posts', 'about', 'album', 'matchmaking'] as const;

export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useOperationQuery('profile.get', { userId: route.params.userId });
  const otherUser = loadable.data?.friendship === 'self' ? undefined : loadable.data;

  return (
    <Screen
      title={t('profile.title')}
      actions={
        otherUser && (
          <SafetyMenu
            variant="outlined"
            title={otherUser.displayName}
            onRemoved={navigation.goBack}
            {...getUserSafetyTargets(otherUser)}
          />
        )
      }
    >
      <LoadableView loadable={loadable}>
        {profile => <ProfileTabs profile={profile} />}
      </LoadableView>
    </Screen>
  );
}

function ProfileTabs({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('posts');
  const header = (
    <>
      <ProfileHeader profile={profile} />
      <Segments
        options={TABS.map(value => ({ value, label: t(`profile.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'posts' && profile.friendship === 'self' && (
        <ComposerPrompt label={t('composer.prompt')} />
      )}
    </>
  );

  // A dating profile has an audience of its own.
  if (tab === 'matchmaking') {
    return <MatchmakingTab userId={profile.id} header={header} />;
  }
  if (!profile.details) {
    return <RestrictedTab name={profile.displayName} header={header} />;
  }
  switch (tab) {
    case 'posts':
      return <SourcePostList sourceType="user" sourceId={profile.id} header={header} />;
    case 'about':
      return (
        <AboutTab
          isSelf={profile.friendship === 'self'}
          details={profile.details}
          header={header}
        />
      );
    case 'album':
      return <ProfileAlbumTab userId={profile.id} header={header} />;
  }
}
