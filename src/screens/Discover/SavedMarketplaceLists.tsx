import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadableList } from '../../components/LoadableList';
import { BrowseVendorsButton } from '../../features/marketplace/BrowseVendorsButton';
import { OpenComparisonButton } from '../../features/marketplace/ComparisonButtons';
import { PackageCard } from '../../features/marketplace/PackageCard';
import { VendorCard } from '../../features/marketplace/VendorCard';
import { useOperationPages } from '../../store/useOperationQuery';

export function SavedVendors({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const vendors = useOperationPages('saved.listVendors', {});
  return (
    <LoadableList
      hasGaps
      loadable={vendors}
      header={header}
      renderItem={vendor => <VendorCard vendor={vendor} />}
      empty={<NothingSaved title={t('vendor.noSavedTitle')} />}
    />
  );
}

export function SavedPackages({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const packages = useOperationPages('saved.listPackages', {});
  return (
    <>
      <LoadableList
        hasGaps
        loadable={packages}
        header={header}
        renderItem={item => <PackageCard servicePackage={item} vendorName={item.vendor.name} />}
        empty={<NothingSaved title={t('servicePackage.noSavedTitle')} />}
      />
      <OpenComparisonButton />
    </>
  );
}

function NothingSaved({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Bookmark} title={title} message={t('vendor.noSavedMessage')}>
      <BrowseVendorsButton />
    </EmptyState>
  );
}
