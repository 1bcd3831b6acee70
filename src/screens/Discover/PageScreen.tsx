import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { LoadableView } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import type { PageView } from '../../domain/community/channel';
import { OpenComparisonButton } from '../../features/marketplace/ComparisonButtons';
import { SaveButton } from '../../features/marketplace/SaveButton';
import { ComposerPrompt } from '../../features/posts/ComposerPrompt';
import { SourcePostList } from '../../features/posts/PostList';
import { SafetyMenu } from '../../features/safety/SafetyMenu';
import { getChannelSafetyTargets } from '../../features/safety/safetyTargets';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { ChannelHero } from './ChannelHero';
import { VendorButton, VendorSections } from './VendorSections';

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
      {loadable.data?.isVendor && <OpenComparisonButton />}
    </Screen>
  );
}

function PageHeader({ page }: { page: PageView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const { id: pageId, isFollowed, isVendor } = page;
  const vendor = useOperationQuery('vendor.get', isVendor ? { pageId } : null);
  const details = compact([
    isVendor && t('page.vendor'),
    t('page.followerCount', { count: page.followerCount }),
  ]);

  return (
    <>
      <ChannelHero channel={page} caption={details.join(' · ')} />
      <Row>
        {isVendor && <VendorButton page={page} />}
        {page.adminRole && !isFollowed ? (
          <Button
            variant="secondary"
            isCompact
            isFlexible={!isVendor}
            icon={isVendor ? undefined : Pencil}
            label={t('page.edit')}
            onPress={() => navigation.navigate('EditPage', { pageId })}
          />
        ) : (
          <Button
            variant={isFollowed || isVendor ? 'neutral' : 'primary'}
            isCompact
            isFlexible={!isVendor}
            label={t(isFollowed ? 'page.unfollow' : 'page.follow')}
            onPress={() => callOperation('page.setFollow', { pageId, isFollowed: !isFollowed })}
          />
        )}
        {isVendor && !page.adminRole && (
          <SaveButton targetType="page" targetId={pageId} label={page.name} />
        )}
      </Row>
      {isVendor && (
        <LoadableView loadable={vendor}>
          {detail => <VendorSections vendor={detail} />}
        </LoadableView>
      )}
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
    : getChannelSafetyTargets('page', page);

  return (
    <SafetyMenu variant="outlined" title={name} onRemoved={navigation.goBack} {...menuContent} />
  );
}
