import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';

type AmountRowProps = { label: string; value: string; leading?: ReactNode };

export function AmountRow({ label, value, leading }: AmountRowProps): ReactElement {
  return (
    <Row accessible>
      {leading}
      <Column isFlexible>
        <AppText variant="small" color="secondary" numberOfLines={2}>
          {label}
        </AppText>
      </Column>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}
