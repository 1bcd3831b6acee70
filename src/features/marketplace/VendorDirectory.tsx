import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import Inbox from 'lucide-react-native/icons/inbox';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { LoadableList } from '../../components/LoadableList';
import { MenuButton } from '../../components/MenuButton';
import { SearchField } from '../../components/SearchField';
import { vendorFilterSchema } from '../../domain/marketplace/vendor';
import { useOperationPages, useOperationQuery } from '../../store/useOperationQuery';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { OpenComparisonButton } from './ComparisonButtons';
import { VendorCard } from './VendorCard';
import { VendorFilterBar } from './VendorFilterBar';

const EMPTY_FILTER = vendorFilterSchema.parse({});

export function VendorDirectory({ header }: { header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const debouncedQuery = useDebouncedValue(filter.query.trim());
  const vendors = useOperationPages('vendor.list', { ...filter, query: debouncedQuery });
  const isFiltered = !isEqual(filter, EMPTY_FILTER);

  return (
    <>
      <LoadableList
        hasGaps
        loadable={vendors}
        renderItem={vendor => <VendorCard vendor={vendor} />}
        header={
          <>
            {header}
            <Row>
              <Column isFlexible>
                <SearchField
                  label={t('marketplace.search')}
                  value={filter.query}
                  onChange={query => setFilter({ ...filter, query })}
                />
              </Column>
              <InboxMenu />
            </Row>
            <VendorFilterBar filter={filter} onChange={setFilter} />
          </>
        }
        empty={
          <EmptyState
            icon={Store}
            title={t('marketplace.emptyTitle')}
            message={t(isFiltered ? 'marketplace.noMatchMessage' : 'marketplace.emptyMessage')}
          >
            {isFiltered ? (
              <Button
                variant="secondary"
                label={t('marketplace.clearFilters')}
                onPress={() => setFilter(EMPTY_FILTER)}
              />
            ) : (
              <Button
                variant="secondary"
                label={t('page.create')}
                onPress={() => navigation.navigate('NewPage')}
              />
            )}
          </EmptyState>
        }
      />
      <OpenComparisonButton />
    </>
  );
}

/** Opens the quote requests of one of the vendor Pages that the user manages. */
function InboxMenu(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: pages = [] } = useOperationQuery('page.listMine', {});
  const actions = pages
    .filter(page => page.isVendor && page.adminRole)
    .map(({ id: pageId, name }) => ({
      label: name,
      icon: Store,
      onPress: () => navigation.navigate('QuoteInbox', { pageId }),
    }));
  return actions.length > 0 ? (
    <MenuButton
      variant="outlined"
      icon={Inbox}
      title={t('quote.inbox')}
      label={t('quote.inbox')}
      actions={actions}
    />
  ) : null;
}
