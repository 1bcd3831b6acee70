import { compact, without } from 'es-toolkit';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadableView } from '../../components/LoadableView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { MAX_COMPARED_PACKAGES, MIN_COMPARED_PACKAGES } from '../../domain/marketplace/comparison';
import { BrowseVendorsButton } from '../../features/marketplace/BrowseVendorsButton';
import { useComparedIds } from '../../features/marketplace/useComparedIds';
import type { ScreenProps } from '../../navigation/types';
import { useOperationQuery } from '../../store/useOperationQuery';
import { ComparisonTable } from './ComparisonTable';

export function ComparePackagesScreen({
  navigation,
  route,
}: ScreenProps<'ComparePackages'>): ReactElement {
  const { t } = useTranslation();
  const [, setComparedIds] = useComparedIds();
  const packageIds = compact(route.params?.packageIds?.split(',', MAX_COMPARED_PACKAGES) ?? []);
  const loadable = useOperationQuery('package.list', { packageIds });
  const availableIds = loadable.data?.map(({ id }) => id) ?? packageIds;

  function changeSelection(selectedIds: string[]): void {
    setComparedIds(selectedIds);
    navigation.setParams({ packageIds: selectedIds.join(',') });
  }

  function renderFooter(): ReactElement | null {
    if (availableIds.length < packageIds.length) {
      return (
        <Notice
          message={t('comparison.unavailable')}
          action={{ label: t('comparison.remove'), onPress: () => changeSelection(availableIds) }}
        />
      );
    }
    return availableIds.length > 0 && availableIds.length < MIN_COMPARED_PACKAGES ? (
      <Notice title={t('comparison.emptyTitle')} message={t('comparison.emptyMessage')} />
    ) : null;
  }

  return (
    <Screen title={t('comparison.title')} footer={renderFooter()}>
      <LoadableView loadable={loadable}>
        {packages =>
          packages.length > 0 ? (
            <ComparisonTable
              packages={packages}
              onRemove={packageId => changeSelection(without(availableIds, packageId))}
            />
          ) : (
            <EmptyState
              icon={Scale}
              title={t('comparison.emptyTitle')}
              message={t('comparison.emptyMessage')}
            >
              <BrowseVendorsButton />
            </EmptyState>
          )
        }
      </LoadableView>
    </Screen>
  );
}
