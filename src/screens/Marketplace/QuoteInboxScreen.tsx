import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, ChipBar } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { LoadableList } from '../../components/LoadableList';
import { Screen } from '../../components/Screen';
import { quoteStateSchema, type QuoteState } from '../../domain/marketplace/quote';
import { QuoteRow } from '../../features/marketplace/QuoteRow';
import { useQuoteUpdates } from '../../features/marketplace/useQuoteUpdates';
import type { ScreenProps } from '../../navigation/types';
import { useOperationPages } from '../../store/useOperationQuery';

export function QuoteInboxScreen({ navigation, route }: ScreenProps<'QuoteInbox'>): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<QuoteState>('requested');
  const quotes = useOperationPages('quote.listForVendor', { pageId: route.params.pageId, state });
  useQuoteUpdates();
  return (
    <Screen title={t('quote.inbox')}>
      <LoadableList
        loadable={quotes}
        header={
          <ChipBar>
            {quoteStateSchema.options.map(option => (
              <Chip
                key={option}
                label={t(`quoteState.${option}`)}
                isSelected={option === state}
                onPress={() => setState(option)}
              />
            ))}
          </ChipBar>
        }
        renderItem={quote => <QuoteRow quote={quote} party="vendor" />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('quote.emptyInboxTitle')}
            message={t('quote.emptyInboxMessage')}
          >
            <Button
              variant="secondary"
              label={t('quote.updatePage')}
              onPress={() => navigation.navigate('Page', route.params, { pop: true })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
