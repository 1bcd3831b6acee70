import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../features/tabs/TabScreen';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.discover')} />;
}
