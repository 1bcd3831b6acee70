import { groupBy, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DonutChart } from '../../components/DonutChart';
import { Column, Row } from '../../components/Layout';
import { colors, radii, type ColorName } from '../../constants/theme';
import { getBudgetTotals, getExpectedCost } from '../../domain/planning/budget';
import type { BudgetItem, Payment } from '../../domain/project/collections';
import { sideSchema } from '../../domain/project/project';
import { formatShortVnd } from '../../i18n/formatting';
import { AmountRow } from './AmountRow';

/** The last slice takes all remaining items. */
const SLICE_COLORS: ColorName[] = ['brand', 'primary', 'info', 'success', 'inputBorder'];

type BudgetChartProps = {
  /** The most expensive first. */
  items: BudgetItem[];
  payments: readonly Payment[];
};

/** The expected cost by category and by the side that pays. */
export function BudgetChart({ items, payments }: BudgetChartProps): ReactElement | null {
  const { t } = useTranslation();
  const totalCost = sumBy(items, getExpectedCost);
  if (totalCost === 0) {
    return null;
  }
  const itemsByPayer = groupBy(items, item => item.payer);
  const slices = SLICE_COLORS.map((color, index) => {
    const sliceItems = items.slice(index, index < SLICE_COLORS.length - 1 ? index + 1 : undefined);
    return {
      color,
      value: sumBy(sliceItems, getExpectedCost),
      label: sliceItems.length > 1 ? t('budget.otherItems') : (sliceItems[0]?.category ?? ''),
    };
  }).filter(slice => slice.value > 0);

  const describeShare = (payerItems: BudgetItem[]): string =>
    t('budget.paidOfTotal', {
      paid: formatShortVnd(getBudgetTotals(payerItems, payments).paid),
      total: formatShortVnd(sumBy(payerItems, getExpectedCost)),
    });

  return (
    <Card>
      <Row gap="lg">
        <DonutChart segments={slices} />
        <Column gap="xs" isFlexible>
          {slices.map(({ color, label, value }) => (
            <AmountRow
              key={color}
              label={label}
              value={`${Math.round((100 * value) / totalCost)}%`}
              leading={<View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
            />
          ))}
        </Column>
      </Row>
      <AppText variant="label">{t('budget.payer')}</AppText>
      {sideSchema.options
        .filter(side => side in itemsByPayer)
        .map(side => (
          <AmountRow
            key={side}
            label={t(`side.${side}`)}
            value={describeShare(itemsByPayer[side])}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: radii.round } });
