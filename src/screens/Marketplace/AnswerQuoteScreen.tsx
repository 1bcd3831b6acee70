import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { FormMoneyField } from '../../components/form/MoneyField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadableScreen } from '../../components/LoadableScreen';
import { Notice } from '../../components/Notice';
import {
  quoteAnswerSchema,
  type QuoteAnswer,
  type QuoteView,
} from '../../domain/marketplace/quote';
import { describeSharedDetails } from '../../i18n/marketplace/labels';
import { joinDetails } from '../../i18n/planning/labels';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';

export function AnswerQuoteScreen({ route }: ScreenProps<'AnswerQuote'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useFreshOperationQuery('quote.get', { quoteId: route.params.quoteId });
  return (
    <LoadableScreen title={t('quote.answer')} loadable={loadable}>
      {quote => <AnswerForm quote={quote} />}
    </LoadableScreen>
  );
}

function AnswerForm({ quote }: { quote: QuoteView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const form = useZodForm(quoteAnswerSchema, quote.answer ?? { message: '' });

  async function sendAnswer(answer: QuoteAnswer): Promise<void> {
    await callOperation('quote.answer', { ...answer, quoteId: quote.id });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(quote.answer ? 'quote.revise' : 'quote.answer')}
      form={form}
      submitLabel={t('quote.answer')}
      onSubmit={sendAnswer}
    >
      <Notice
        tone="neutral"
        title={joinDetails(quote.servicePackage?.name, describeSharedDetails(quote.details, t))}
        message={quote.message}
      />
      <FormMoneyField
        control={form.control}
        name="amount"
        label={t('quote.amount')}
        hint={t('quote.amountHint')}
      />
      <FormTextField
        control={form.control}
        name="message"
        label={t('quote.message')}
        hint={t('quote.answerHint')}
        multiline
      />
    </FormScreen>
  );
}
