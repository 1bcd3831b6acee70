import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { canApplyAction, type QuoteView } from '../../domain/marketplace/quote';
import { useCallOperation } from '../../store/useCallOperation';

/** The reader's next step, or null when they have none. */
export function useMainAction(quote: QuoteView): ButtonProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: quoteId, party, state, isReadOnly } = quote;

  if (canApplyAction('answer', party, state)) {
    return {
      label: t(quote.answer ? 'quote.revise' : 'quote.answer'),
      onPress: () => navigation.navigate('AnswerQuote', { quoteId }),
    };
  }
  if (canApplyAction('accept', party, state) && !isReadOnly) {
    return {
      label: t('quote.accept'),
      onPress: () => navigation.navigate('AcceptQuote', { quoteId }),
    };
  }
  if (quote.party === 'couple' && quote.budgetItemId) {
    const { projectId, budgetItemId } = quote;
    return {
      label: t('quote.openBudgetItem'),
      onPress: () => navigation.navigate('BudgetItem', { projectId, budgetItemId }),
    };
  }
  return null;
}

export function DeclineButton({
  quote: { id: quoteId, party, state },
}: {
  quote: QuoteView;
}): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const label = t(
    party === 'couple' && state === 'requested' ? 'quote.withdraw' : 'common.decline',
  );
  return (
    <ConfirmButton
      label={label}
      confirmation={{ title: label, message: t('quote.declineMessage'), confirmLabel: label }}
      onPress={() => callOperation('quote.decline', { quoteId })}
    />
  );
}
