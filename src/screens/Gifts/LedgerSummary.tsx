import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { getGiftTotals, getTotalsByCeremony, getTotalsBySide } from '../../domain/desk/ledger';
import { getExpectedCost } from '../../domain/planning/budget';
import { describeGiftTotals } from '../../i18n/desk/labels';
import { formatVnd } from '../../i18n/formatting';
import { useCeremonies, useEntities } from '../../store/projectHooks';
import type { LedgerTabProps } from './LedgerTabProps';

export function LedgerSummary({ projectId, gifts, header }: LedgerTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ceremonies = useCeremonies(projectId);
  const cost = sumBy(useEntities(projectId, 'budgetItems'), getExpectedCost);
  const { amount, cashAmount, transferAmount } = getGiftTotals(gifts);
  return (
    <ScrollContent hasFloatingButton>
      {header}
      <Section title={t('gifts.bySide')}>
        {getTotalsBySide(gifts).map(({ side, totals }) => (
          <TotalRow
            key={side}
            title={t(`side.${side}`)}
            subtitle={describeGiftTotals(totals, t)}
            amount={totals.amount}
          />
        ))}
      </Section>
      <Section title={t('gifts.byCeremony')}>
        {getTotalsByCeremony(gifts, ceremonies).map(({ ceremony, totals }) => (
          <TotalRow
            key={ceremony?.id ?? ''}
            title={ceremony?.title ?? t('gifts.noCeremony')}
            subtitle={describeGiftTotals(totals, t)}
            amount={totals.amount}
          />
        ))}
      </Section>
      <Section title={t('gifts.byKind')}>
        <TotalRow title={t('giftKind.cash')} amount={cashAmount} />
        <TotalRow title={t('giftKind.transfer')} amount={transferAmount} />
      </Section>
      {cost > 0 && (
        <Section title={t('gifts.againstBudget')}>
          <ProgressBar label={t('gifts.againstBudget')} fraction={amount / cost} />
          <TotalRow
            title={t('gifts.cost')}
            subtitle={t('gifts.costHint')}
            amount={cost}
            onPress={() => navigation.navigate('Budget', { projectId })}
          />
          <TotalRow
            title={t(amount >= cost ? 'gifts.surplus' : 'gifts.shortfall')}
            subtitle={t('gifts.balanceHint')}
            amount={Math.abs(amount - cost)}
          />
        </Section>
      )}
    </ScrollContent>
  );
}

function TotalRow({ amount, ...rowProps }: ListRowProps & { amount: number }): ReactElement {
  return (
    <ListRow {...rowProps} trailing={<AppText variant="strong">{formatVnd(amount)}</AppText>} />
  );
}
