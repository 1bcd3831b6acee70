import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CheckButton } from '../../components/CheckButton';
import { ListRow } from '../../components/ListRow';
import { isPaid } from '../../domain/planning/budget';
import type { Payment } from '../../domain/project/collections';
import { DueDateText } from '../../features/project/DueDateText';
import { SyncMark } from '../../features/project/SyncMark';
import { useUndoableUpdate } from '../../features/project/useUndoableUpdate';
import { formatShortDate, formatVnd } from '../../i18n/formatting';

type PaymentRowProps = {
  projectId: string;
  payment: Payment;
  category?: string;
  today: string;
  isEditable: boolean;
};

export function PaymentRow({
  projectId,
  payment,
  category,
  today,
  isEditable,
}: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatePayment = useUndoableUpdate(projectId, 'payments');
  const { title, paidDate } = payment;

  function setPaid(isChecked: boolean): Promise<void> {
    return updatePayment(payment, {
      patch: { paidDate: isChecked ? today : null },
      undoPatch: { paidDate },
      message: t(isChecked ? 'payments.markPaid' : 'payments.markUnpaid', { title }),
    });
  }

  const subtitle = (
    <>
      <AppText variant="label">{formatVnd(payment.amount)}</AppText>
      {category ? ` · ${category}\n` : '\n'}
      <SyncMark entityId={payment.id}>
        {paidDate ? (
          <AppText variant="small" color="success">
            {t('payments.paidOn', { date: formatShortDate(paidDate) })}
          </AppText>
        ) : (
          <DueDateText dueDate={payment.dueDate} today={today} />
        )}
      </SyncMark>
    </>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={
        isEditable
          ? () => navigation.navigate('EditPayment', { projectId, paymentId: payment.id })
          : undefined
      }
      actions={
        isEditable && (
          <CheckButton
            label={t('payments.markPaid', { title })}
            isChecked={isPaid(payment)}
            onChange={setPaid}
          />
        )
      }
    />
  );
}
