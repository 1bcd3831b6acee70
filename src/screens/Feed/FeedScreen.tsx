import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabScreen } from '../../features/tabs/TabScreen';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('common.appName')}>
      <EmptyState icon={Heart} title={t('project.emptyTitle')} message={t('project.emptyMessage')}>
        <Button label={t('project.create')} onPress={() => navigation.navigate('NewProject')} />
      </EmptyState>
    </TabScreen>
  );
}
