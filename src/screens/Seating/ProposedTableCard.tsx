import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { listProposedParties } from '../../domain/planning/autoSeating';
import { getAddressedName } from '../../domain/invitation/invitation';
import type { TablePlan } from '../../domain/planning/seatingPlan';
import { describeTableGuests, joinDetails } from '../../i18n/planning/labels';
import { TableDrawing } from './TableDrawing';

/** A table as it would be, with the names that auto-seating adds to it. */
export function ProposedTableCard({ plan }: { plan: TablePlan }): ReactElement {
  const { t } = useTranslation();
  const names = listProposedParties(plan).map(
    ({ guest, headcount }) => `${getAddressedName(guest)}\u00a0(${headcount})`,
  );
  return (
    <Card>
      <Row gap="md">
        <TableDrawing capacity={plan.table.capacity} seatedCount={plan.seatedCount} size={80} />
        <Column gap="none" isFlexible>
          <AppText variant="strong">
            {joinDetails(plan.table.label, describeTableGuests(plan, t))}
          </AppText>
          <AppText variant="small" color="secondary">
            {names.join(', ')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
