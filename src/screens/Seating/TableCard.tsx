import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, spacing } from '../../constants/theme';
import { countFreeSeats, type TablePlan } from '../../domain/planning/seatingPlan';
import { SyncMark } from '../../features/project/SyncMark';
import { describeTableGuests } from '../../i18n/planning/labels';
import { TableDrawing } from './TableDrawing';
import type { PartyDrag } from './usePartyDrag';

/** Half the gap between two cards. */
export const TABLE_CARD_MARGIN = 6;

type TableCardProps = { plan: TablePlan; drag: PartyDrag; onPress(): void };

export function TableCard({ plan, drag, onPress }: TableCardProps): ReactElement {
  const { t } = useTranslation();
  const {
    table: { label, capacity },
    seatedCount,
  } = plan;
  const hoveringParty = drag.hoveredTableId === plan.id ? drag.draggedParty : null;
  const hasRoom = countFreeSeats(plan) >= (drag.draggedParty?.headcount ?? 0);

  return (
    <View
      ref={view => drag.registerTable(plan.id, view)}
      collapsable={false}
      style={[styles.cell, !hasRoom && !hoveringParty && styles.dimmed]}
    >
      <Card
        accessibilityLabel={t('seating.tableLabel', { label, seatedCount, capacity })}
        onPress={onPress}
        style={[styles.card, hoveringParty && (hasRoom ? styles.accepting : styles.refusing)]}
      >
        <TableDrawing capacity={capacity} seatedCount={seatedCount} size={96} />
        <AppText variant="label" isCentered numberOfLines={1}>
          {label}
        </AppText>
        <AppText
          variant="caption"
          color={hoveringParty && !hasRoom ? 'danger' : 'secondary'}
          isCentered
          numberOfLines={1}
        >
          {hoveringParty ? (
            t(hasRoom ? 'seating.dropToSeat' : 'seating.noRoom', { count: hoveringParty.headcount })
          ) : (
            <SyncMark entityId={plan.id}>{describeTableGuests(plan, t)}</SyncMark>
          )}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: TABLE_CARD_MARGIN },
  dimmed: { opacity: 0.45 },
  card: { gap: 2, padding: spacing.md },
  accepting: { borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: colors.tint },
  refusing: {
    borderStyle: 'dashed',
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
});
