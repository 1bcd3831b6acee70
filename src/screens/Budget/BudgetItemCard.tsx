import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { StackedBar } from '../../components/StackedBar';
import { getExpectedCost, type BudgetTotals } from '../../domain/planning/budget';
import type { BudgetItem } from '../../domain/project/collections';
import { SyncMark } from '../../features/project/SyncMark';
import { formatShortVnd } from '../../i18n/formatting';
import { AMOUNT_NAMES } from './BudgetTotalsCard';

type BudgetItemCardProps = { item: BudgetItem; totals: BudgetTotals; onPress(): void };

export function BudgetItemCard({ item, totals, onPress }: BudgetItemCardProps): ReactElement {
  const { t } = useTranslation();
  const overrun = item.estimated > 0 ? item.actual - item.estimated : 0;
  const unpaidAmount = Math.max(0, getExpectedCost(item) - totals.paid);

  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="strong">{item.category}</AppText>
          <AppText variant="small" color="secondary">
            <SyncMark entityId={item.id}>{t(`side.${item.payer}`)}</SyncMark>
          </AppText>
        </Column>
        {overrun > 0 && (
          <Badge
            tone="danger"
            label={t('budget.overEstimate', { amount: formatShortVnd(overrun) })}
          />
        )}
      </Row>
      <StackedBar
        segments={[
          { value: totals.paid, color: unpaidAmount > 0 ? 'brand' : 'success' },
          { value: unpaidAmount, color: 'neutral' },
        ]}
      />
      <Row>
        {AMOUNT_NAMES.map(name => (
          <Column key={name} gap="none" isFlexible>
            <AppText variant="caption" color="secondary">
              {t(`budget.${name}`)}
            </AppText>
            <AppText variant="label">{formatShortVnd(totals[name])}</AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
