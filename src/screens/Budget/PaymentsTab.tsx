import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ItemList } from '../../components/ItemList';
import { sortPayments } from '../../domain/planning/budget';
import { useEntities } from '../../store/projectHooks';
import { useToday } from '../../utils/useToday';
import type { BudgetTabProps } from './BudgetTabProps';
import { PaymentRow } from './PaymentRow';

export function PaymentsTab({ projectId, header, isEditable }: BudgetTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const items = useEntities(projectId, 'budgetItems');
  const payments = sortPayments(useEntities(projectId, 'payments'));
  // A payment belongs to a budget item, so the first item has to come first.
  const hasItems = items.length > 0;

  return (
    <>
      <ItemList
        items={payments}
        header={header}
        renderItem={payment => (
          <PaymentRow
            projectId={projectId}
            payment={payment}
            category={items.find(({ id }) => id === payment.budgetItemId)?.category}
            today={today}
            isEditable={isEditable}
          />
        )}
        empty={
          <EmptyState
            icon={CalendarClock}
            title={t('payments.emptyTitle')}
            message={t(isEditable ? 'payments.emptyMessage' : 'project.readOnlyEmpty')}
          />
        }
      />
      {isEditable && (
        <FloatingButton
          label={t(hasItems ? 'payments.add' : 'budget.addItem')}
          onPress={() =>
            navigation.navigate(hasItems ? 'EditPayment' : 'EditBudgetItem', { projectId })
          }
        />
      )}
    </>
  );
}
