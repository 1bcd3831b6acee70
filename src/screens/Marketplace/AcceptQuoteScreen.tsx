import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormDateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormMoneyField } from '../../components/form/MoneyField';
import { FormSelectField } from '../../components/form/SelectField';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadableScreen } from '../../components/LoadableScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/toasts';
import {
  acceptanceFormSchema,
  canFillItem,
  suggestSchedule,
  type Acceptance,
} from '../../domain/marketplace/acceptance';
import type { QuoteView } from '../../domain/marketplace/quote';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import { formatVnd } from '../../i18n/formatting';
import type { ScreenProps } from '../../navigation/types';
import { useEntities } from '../../store/projectHooks';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';
import { useToday } from '../../utils/useToday';

/** The amount is read once, so that it cannot change on screen just before the user's tap. */
export function AcceptQuoteScreen({ route }: ScreenProps<'AcceptQuote'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useFreshOperationQuery('quote.get', { quoteId: route.params.quoteId });
  return (
    <LoadableScreen title={t('quote.accept')} loadable={loadable}>
      {quote =>
        quote.party === 'couple' && quote.answer ? (
          <AcceptanceForm quote={quote} projectId={quote.projectId} amount={quote.answer.amount} />
        ) : (
          <UnavailableScreen title={t('quote.accept')} />
        )
      }
    </LoadableScreen>
  );
}

type AcceptanceFormProps = { quote: QuoteView; projectId: string; amount: number };

function AcceptanceForm({ quote, projectId, amount }: AcceptanceFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const today = useToday();
  const form = useZodForm(acceptanceFormSchema, {
    quoteId: quote.id,
    amount,
    budgetItemId: null,
    hasSchedule: true,
    schedule: suggestSchedule(amount, today, quote.details.date),
  });
  const { control } = form;
  const [hasSchedule, deposit] = useWatch({ control, name: ['hasSchedule', 'schedule.deposit'] });
  const itemOptions = useEntities(projectId, 'budgetItems')
    .filter(canFillItem)
    .map(({ id, category, estimated }) => ({
      value: id,
      label: category,
      description: `${t('budget.estimated')}: ${formatVnd(estimated)}`,
    }));

  function toggleSchedule(isEnabled: boolean): void {
    form.setValue('hasSchedule', isEnabled);
    form.clearErrors('schedule');
  }

  async function acceptQuote(acceptance: Acceptance): Promise<void> {
    await callOperation('quote.accept', acceptance);
    showToast(t('quoteAcceptance.done'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('quote.accept')}
      form={form}
      submitLabel={t('quoteAcceptance.submit', { amount: formatVnd(amount) })}
      onSubmit={acceptQuote}
    >
      <Card>
        <AppText variant="strong">{quote.vendorName}</AppText>
        <AppText variant="display">{formatVnd(amount)}</AppText>
        <AppText variant="small" color="secondary">
          {t('quoteAcceptance.fixedAmount')}
        </AppText>
      </Card>
      <FormSelectField
        control={control}
        name="budgetItemId"
        label={t('quoteAcceptance.budgetItem')}
        options={[{ value: null, label: t('quoteAcceptance.newItem') }, ...itemOptions]}
      />
      <SwitchRow
        title={t('quoteAcceptance.hasSchedule')}
        value={hasSchedule}
        onChange={toggleSchedule}
      />
      {hasSchedule && (
        <>
          <FormMoneyField
            control={control}
            name="schedule.deposit"
            label={t('quoteAcceptance.deposit')}
            emptyValue={0}
          />
          <FormDateField
            control={control}
            name="schedule.depositDueDate"
            label={t('quoteAcceptance.depositDueDate')}
          />
          <FormDateField
            control={control}
            name="schedule.balanceDueDate"
            label={t('quoteAcceptance.balanceDueDate')}
            hint={
              deposit <= amount
                ? t('quoteAcceptance.balance', { amount: formatVnd(amount - deposit) })
                : undefined
            }
          />
        </>
      )}
    </FormScreen>
  );
}
