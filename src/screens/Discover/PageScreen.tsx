import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LoadableView } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import type { PageView } from '../../domain/community/channel';
import { ComposerPrompt } from '../../features/posts/ComposerPrompt';
import { SourcePostList } from '../../features/posts/PostList';
import { SafetyMenu } from '../../features/safety/SafetyMenu';
import { getSafetyTargets } from '../../features/safety/safetyTargets';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { ChannelHero } from './ChannelHero';

export function PageScreen({ route }: ScreenProps<'Page'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useOperationQuery('page.get', { pageId: route.params.pageId });
  return (
    <Screen title={t('page.title')} actions={loadable.data && <PageMenu page={loadable.data} />}>
      <LoadableView loadable={loadable}>
        {page => (
          <SourcePostList
            sourceType="page"
            sourceId={page.id}
            header={<PageHeader page={page} />}
          />
        )}
      </LoadableView>
    </Screen>
  );
}

function PageHeader({ page }: { page: PageView }): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const { id: pageId, isFollowed } = page;
  const details = compact([
    page.isVendor && t('page.vendor'),
    t('page.followerCount', { count: page.followerCount }),
  ]);

  return (
    <>
      <ChannelHero channel={page} caption={details.join(' · ')} />
      <Button
        variant={isFollowed ? 'neutral' : 'primary'}
        isCompact
        label={t(isFollowed ? 'page.unfollow' : 'page.follow')}
        onPress={() => callOperation('page.setFollow', { pageId, isFollowed: !isFollowed })}
      />
      {page.adminRole && (
        <ComposerPrompt label={t('composer.pagePrompt')} destination={{ pageId }} />
      )}
    </>
  );
}

function PageMenu({ page }: { page: PageView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: pageId, name } = page;
  const adminActions = [
    {
      label: t('page.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditPage', { pageId }),
    },
    {
      label: t('page.admins'),
      icon: ShieldCheck,
      onPress: () => navigation.navigate('PageAdmins', { pageId }),
    },
  ];
  const menuContent = page.adminRole
    ? { actions: adminActions }
    : getSafetyTargets({ targetType: 'page', targetId: pageId, label: name });

  return (
    <SafetyMenu variant="outlined" title={name} onRemoved={navigation.goBack} {...menuContent} />
  );
}
