import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/LoadableView';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { QuoteState } from '../../domain/marketplace/quote';
import { BrowseVendorsButton } from '../../features/marketplace/BrowseVendorsButton';
import { QuoteRow } from '../../features/marketplace/QuoteRow';
import { useQuoteUpdates } from '../../features/marketplace/useQuoteUpdates';
import { translateError } from '../../i18n';
import { useOperationQuery } from '../../store/useOperationQuery';

/** The quotes that await the couple's decision come first. */
const STATE_ORDER: QuoteState[] = ['answered', 'requested', 'accepted', 'declined'];

export function ProjectQuotes({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: quotes, error, refetch } = useOperationQuery('quote.listForProject', { projectId });
  useQuoteUpdates();
  return (
    <>
      <Section title={t('quote.listTitle')}>
        {error && (
          <Notice
            tone="pending"
            message={translateError(error)}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {!quotes && !error && <LoadingState />}
        {quotes?.length === 0 && (
          <AppText variant="small" color="secondary">
            {t('quote.emptyProjectMessage')}
          </AppText>
        )}
        {sortBy(quotes ?? [], [({ state }) => STATE_ORDER.indexOf(state)]).map(quote => (
          <QuoteRow key={quote.id} quote={quote} party="couple" />
        ))}
      </Section>
      <BrowseVendorsButton />
    </>
  );
}
