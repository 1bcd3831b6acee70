import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ItemList } from '../../components/ItemList';
import { sortVendors } from '../../domain/planning/budget';
import { useEntities } from '../../store/projectHooks';
import type { BudgetTabProps } from './BudgetTabProps';
import { ProjectQuotes } from './ProjectQuotes';
import { VendorRow } from './VendorRow';

export function VendorsTab({ projectId, header, isEditable }: BudgetTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vendors = sortVendors(useEntities(projectId, 'vendors'));
  return (
    <>
      <ItemList
        items={vendors}
        header={
          <>
            {header}
            <ProjectQuotes projectId={projectId} />
            <AppText role="heading" variant="heading">
              {t('quote.projectVendors')}
            </AppText>
          </>
        }
        renderItem={vendor => (
          <VendorRow projectId={projectId} vendor={vendor} isEditable={isEditable} />
        )}
        empty={
          <EmptyState
            icon={Store}
            title={t('projectVendors.emptyTitle')}
            message={t(isEditable ? 'projectVendors.emptyMessage' : 'project.readOnlyEmpty')}
          />
        }
      />
      {isEditable && (
        <FloatingButton
          label={t('projectVendors.add')}
          onPress={() => navigation.navigate('EditProjectVendor', { projectId })}
        />
      )}
    </>
  );
}
