import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { LoadableScreen } from '../../components/LoadableScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { canApplyAction, type QuoteView } from '../../domain/marketplace/quote';
import { QuoteStateBadge } from '../../features/marketplace/QuoteRow';
import { useQuoteUpdates } from '../../features/marketplace/useQuoteUpdates';
import { formatTimeAgo, formatVnd } from '../../i18n/formatting';
import { describeSharedDetails } from '../../i18n/marketplace/labels';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';
import { PackageTerms } from './PackageTerms';
import { DeclineButton, useMainAction } from './quoteActions';

export function QuoteScreen({ route }: ScreenProps<'Quote'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useOperationQuery('quote.get', { quoteId: route.params.quoteId });
  useQuoteUpdates();
  return (
    <LoadableScreen title={t('quote.title')} loadable={loadable}>
      {quote => <QuoteDetail quote={quote} />}
    </LoadableScreen>
  );
}

function QuoteDetail({ quote }: { quote: QuoteView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const mainAction = useMainAction(quote);
  const { id: quoteId, pageId, party, state, servicePackage, isReadOnly } = quote;
  const requesterName = quote.requesterName ?? t('quote.customer');

  async function openChat(): Promise<void> {
    navigation.navigate('Chat', await callOperation('quote.joinChat', { quoteId }));
  }

  return (
    <Screen title={t('quote.title')} footer={mainAction && <Button {...mainAction} />}>
      <ScrollContent>
        {party === 'couple' ? (
          <ListRow
            leading={<Avatar icon={Store} />}
            title={quote.vendorName}
            onPress={() => navigation.navigate('Page', { pageId })}
          />
        ) : (
          <ListRow
            leading={<Avatar name={requesterName} />}
            title={requesterName}
            subtitle={quote.vendorName}
          />
        )}
        <StatusCard quote={quote} />
        {!isReadOnly && (
          <Column gap="xs">
            <Button
              variant="secondary"
              icon={MessageCircle}
              label={t('quote.openChat')}
              onPress={openChat}
            />
            <AppText variant="caption" color="secondary" isCentered>
              {t('quote.chatHint')}
            </AppText>
          </Column>
        )}
        <Section title={t('quote.request')}>
          <AppText variant="small" color="secondary">
            {describeSharedDetails(quote.details, t)}
          </AppText>
          <AppText selectable>{quote.message}</AppText>
        </Section>
        {servicePackage && (
          <Card>
            <AppText variant="strong">{servicePackage.name}</AppText>
            <PackageTerms servicePackage={servicePackage} />
          </Card>
        )}
        {!isReadOnly && canApplyAction('decline', party, state) && <DeclineButton quote={quote} />}
      </ScrollContent>
    </Screen>
  );
}

function StatusCard({
  quote: { party, state, answer, declinedBy, updatedAt },
}: {
  quote: QuoteView;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row isWrapping>
        <QuoteStateBadge state={state} />
        <AppText variant="caption" color="secondary">
          {formatTimeAgo(updatedAt)}
        </AppText>
      </Row>
      {answer && <AppText variant="display">{formatVnd(answer.amount)}</AppText>}
      {answer?.message ? <AppText selectable>{answer.message}</AppText> : null}
      {state === 'requested' && (
        <AppText variant="small" color="secondary">
          {t(`quote.${party}NextStep`)}
        </AppText>
      )}
      {declinedBy && (
        <AppText variant="small" color="secondary">
          {t(`quote.${declinedBy}Declined`)}
        </AppText>
      )}
    </Card>
  );
}
