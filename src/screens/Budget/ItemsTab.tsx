import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ItemList } from '../../components/ItemList';
import { getBudgetTotals, sortBudgetItems } from '../../domain/planning/budget';
import { useEntities } from '../../store/projectHooks';
import { BudgetChart } from './BudgetChart';
import { BudgetItemCard } from './BudgetItemCard';
import type { BudgetTabProps } from './BudgetTabProps';
import { BudgetTotalsCard } from './BudgetTotalsCard';

export function ItemsTab({ projectId, header, isEditable }: BudgetTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = sortBudgetItems(useEntities(projectId, 'budgetItems'));
  const payments = useEntities(projectId, 'payments');

  const summary = (
    <>
      {header}
      <BudgetTotalsCard totals={getBudgetTotals(items, payments)} />
      <BudgetChart items={items} payments={payments} />
    </>
  );
  return (
    <>
      <ItemList
        items={items}
        header={items.length > 0 ? summary : header}
        hasGaps
        renderItem={item => (
          <BudgetItemCard
            item={item}
            totals={getBudgetTotals([item], payments)}
            onPress={() => navigation.navigate('BudgetItem', { projectId, budgetItemId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Wallet}
            title={t('budget.emptyTitle')}
            message={t(isEditable ? 'budget.emptyMessage' : 'project.readOnlyEmpty')}
          />
        }
      />
      {isEditable && (
        <FloatingButton
          label={t('budget.addItem')}
          onPress={() => navigation.navigate('EditBudgetItem', { projectId })}
        />
      )}
    </>
  );
}
