import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { getBudgetTotals, sortPayments } from '../../domain/planning/budget';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { SyncMark } from '../../features/project/SyncMark';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import { useLeaveWhenDeleted } from '../../features/project/useLeaveWhenDeleted';
import { useEntities, useEntity } from '../../store/projectHooks';
import { useToday } from '../../utils/useToday';
import { BudgetTotalsCard } from './BudgetTotalsCard';
import { PaymentRow } from './PaymentRow';
import { VendorRow } from './VendorRow';

export const BudgetItemScreen = createProjectScreen(BudgetItemDetail, 'money');

function BudgetItemDetail({
  navigation,
  route: { params },
  member,
}: ProjectScreenProps<'BudgetItem'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, budgetItemId } = params;
  const today = useToday();
  const item = useEntity(projectId, 'budgetItems', budgetItemId);
  const vendor = useEntity(projectId, 'vendors', item?.vendorId);
  const payments = sortPayments(
    useEntities(projectId, 'payments').filter(payment => payment.budgetItemId === budgetItemId),
  );
  const isEditable = canEdit(member, 'money');
  useLeaveWhenDeleted(item);

  if (!item) {
    return <UnavailableScreen title={t('budget.title')} />;
  }
  const { quoteId } = item;
  const editButton = (
    <IconButton
      variant="outlined"
      icon={Pencil}
      label={t('budget.editItem')}
      onPress={() => navigation.navigate('EditBudgetItem', params)}
    />
  );
  return (
    <Screen title={item.category} actions={isEditable && editButton}>
      <ScrollContent hasFloatingButton>
        <SyncBanner />
        <BudgetTotalsCard totals={getBudgetTotals([item], payments)} />
        <AppText variant="small" color="secondary">
          <SyncMark
            entityId={item.id}
          >{`${t('budget.payer')}: ${t(`side.${item.payer}`)}`}</SyncMark>
        </AppText>
        {item.note !== '' && <Notice tone="neutral" title={t('fields.note')} message={item.note} />}
        {vendor && (
          <Section title={t('budget.vendor')}>
            <VendorRow projectId={projectId} vendor={vendor} isEditable={isEditable} />
          </Section>
        )}
        {quoteId !== null && (
          <Button
            variant="secondary"
            isCompact
            label={t('chat.viewQuote')}
            onPress={() => navigation.navigate('Quote', { quoteId })}
          />
        )}
        <Section title={t('budget.payments')}>
          {payments.length === 0 && (
            <AppText variant="small" color="secondary">
              {t(isEditable ? 'payments.emptyMessage' : 'project.readOnlyEmpty')}
            </AppText>
          )}
          {payments.map(payment => (
            <PaymentRow
              key={payment.id}
              projectId={projectId}
              payment={payment}
              today={today}
              isEditable={isEditable}
            />
          ))}
        </Section>
      </ScrollContent>
      {isEditable && (
        <FloatingButton
          label={t('payments.add')}
          onPress={() => navigation.navigate('EditPayment', params)}
        />
      )}
    </Screen>
  );
}
