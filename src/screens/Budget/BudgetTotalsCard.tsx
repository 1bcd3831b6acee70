import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { colors, radii, spacing } from '../../constants/theme';
import type { BudgetTotals } from '../../domain/planning/budget';
import { formatVnd } from '../../i18n/formatting';
import { AmountRow } from './AmountRow';

const BALANCES = ['remaining', 'stillOwed'] as const;
export const AMOUNT_NAMES = ['estimated', 'actual', 'paid'] as const;

export function BudgetTotalsCard({ totals }: { totals: BudgetTotals }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row isWrapping>
        {BALANCES.map(name => (
          <Column key={name} accessible gap="none" style={styles.balance}>
            <AppText variant="label">{t(`budget.${name}`)}</AppText>
            <AppText variant="heading" color={totals[name] < 0 ? 'danger' : 'primaryOnTint'}>
              {formatVnd(totals[name])}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t(`budget.${name}Hint`)}
            </AppText>
          </Column>
        ))}
      </Row>
      {AMOUNT_NAMES.map(name => (
        <AmountRow key={name} label={t(`budget.${name}`)} value={formatVnd(totals[name])} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexGrow: 1,
    minWidth: '45%',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
});
