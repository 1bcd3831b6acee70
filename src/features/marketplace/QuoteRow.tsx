import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../constants/theme';
import type { QuoteParty, QuoteState, QuoteSummary } from '../../domain/marketplace/quote';
import { formatTimeAgo, formatVnd } from '../../i18n/formatting';
import { describeSharedDetails } from '../../i18n/marketplace/labels';
import { joinDetails } from '../../i18n/planning/labels';

const STATE_TONES: Record<QuoteState, Tone> = {
  requested: 'pending',
  answered: 'info',
  accepted: 'success',
  declined: 'neutral',
};

export function QuoteStateBadge({ state }: { state: QuoteState }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATE_TONES[state]} label={t(`quoteState.${state}`)} />;
}

/** `party` is the reader's party, and the row names the other one. */
export function QuoteRow({
  quote,
  party,
}: {
  quote: QuoteSummary;
  party: QuoteParty;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVendor = party === 'vendor';
  return (
    <ListRow
      title={isVendor ? (quote.requesterName ?? t('quote.customer')) : quote.vendorName}
      subtitle={
        <>
          {quote.answer && (
            <AppText variant="label">{`${formatVnd(quote.answer.amount)}\n`}</AppText>
          )}
          {joinDetails(
            quote.servicePackage?.name ?? t('quote.noPackage'),
            isVendor && formatTimeAgo(quote.updatedAt),
          )}
          {isVendor && `\n${describeSharedDetails(quote.details, t)}`}
        </>
      }
      trailing={isVendor ? undefined : <QuoteStateBadge state={quote.state} />}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
    />
  );
}
