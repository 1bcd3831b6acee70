import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { VendorDirectory } from '../../features/marketplace/VendorDirectory';

export function MarketplaceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('marketplace.title')}>
      <VendorDirectory />
    </Screen>
  );
}
