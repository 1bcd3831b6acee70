import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { LoadableScreen } from '../../components/LoadableScreen';
import { PhotoCard } from '../../components/PhotoCard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { PackageView } from '../../domain/marketplace/vendor';
import { CompareButton, OpenComparisonButton } from '../../features/marketplace/ComparisonButtons';
import { SaveButton } from '../../features/marketplace/SaveButton';
import { describeServiceArea } from '../../i18n/marketplace/labels';
import type { ScreenProps } from '../../navigation/types';
import { useOperationQuery } from '../../store/useOperationQuery';
import { PackageTerms } from './PackageTerms';

export function PackageScreen({ route }: ScreenProps<'Package'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useOperationQuery('package.get', { packageId: route.params.packageId });
  return (
    <LoadableScreen title={t('servicePackage.title')} loadable={loadable}>
      {servicePackage => <PackageDetail servicePackage={servicePackage} />}
    </LoadableScreen>
  );
}

function PackageDetail({ servicePackage }: { servicePackage: PackageView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: packageId, pageId, name, vendor } = servicePackage;

  const footer = vendor.adminRole ? (
    <Button
      label={t('servicePackage.edit')}
      onPress={() => navigation.navigate('EditPackage', { packageId })}
    />
  ) : (
    <Row>
      <CompareButton servicePackage={servicePackage} />
      <Button
        isCompact
        isFlexible
        label={t('quoteRequest.title')}
        onPress={() => navigation.navigate('RequestQuote', { pageId, packageId })}
      />
    </Row>
  );
  return (
    <Screen
      title={t('servicePackage.title')}
      actions={<SaveButton targetType="package" targetId={packageId} label={name} />}
      footer={footer}
    >
      <ScrollContent hasFloatingButton>
        <PhotoCard imageUrl={vendor.cover?.url}>
          <AppText role="heading" variant="figure" color="white">
            {name}
          </AppText>
          <AppText variant="small" color="white">
            {t(`topic.${vendor.topic}`)}
          </AppText>
        </PhotoCard>
        <PackageTerms servicePackage={servicePackage} />
        <ListRow
          leading={<Avatar icon={Store} />}
          title={vendor.name}
          subtitle={describeServiceArea(vendor.provinces, t)}
          onPress={() => navigation.navigate('Page', { pageId })}
        />
      </ScrollContent>
      <OpenComparisonButton />
    </Screen>
  );
}
