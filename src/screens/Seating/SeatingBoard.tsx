import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ItemList } from '../../components/ItemList';
import { useAsyncAction } from '../../components/useAsyncAction';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { getAddressedName } from '../../domain/invitation/invitation';
import type { Party, SeatingPlan } from '../../domain/planning/seatingPlan';
import { useSeatGuest } from '../../features/guests/useSeatGuest';
import { TABLE_CARD_MARGIN, TableCard } from './TableCard';
import { UnseatedTray } from './UnseatedTray';
import { usePartyDrag } from './usePartyDrag';

const DRAG_PREVIEW_WIDTH = 170;

type SeatingBoardProps = {
  projectId: string;
  plan: SeatingPlan;
  header: ReactElement;
  empty: ReactElement;
  /** Undefined for a member who may only read. */
  onPressParty: ((party: Party) => void) | undefined;
};

/** The grid of tables, and the tray from which parties are dragged onto them. */
export function SeatingBoard({
  projectId,
  plan: { tables, unseatedParties },
  header,
  empty,
  onPressParty,
}: SeatingBoardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seatGuest = useSeatGuest(projectId);
  const { runAction: dropParty } = useAsyncAction((party: Party, tableId: string) => {
    const target = tables.find(({ id }) => id === tableId);
    return target && seatGuest(party.guest, target.table);
  });
  const drag = usePartyDrag(dropParty);

  return (
    <>
      <View ref={drag.gridRef} collapsable={false} style={styles.grid}>
        <ItemList
          items={tables}
          numColumns={2}
          visibleRowCount={3}
          header={header}
          empty={empty}
          contentContainerStyle={styles.gridContent}
          ListHeaderComponentStyle={styles.gridHeader}
          renderItem={table => (
            <TableCard
              plan={table}
              drag={drag}
              onPress={() => navigation.navigate('SeatingTable', { projectId, tableId: table.id })}
            />
          )}
        />
      </View>
      {tables.length > 0 && unseatedParties.length > 0 && (
        <UnseatedTray
          parties={unseatedParties}
          drag={onPressParty && drag}
          onPressParty={onPressParty}
        />
      )}
      {drag.draggedParty && (
        <Animated.View
          style={[styles.dragPreview, { transform: drag.position.getTranslateTransform() }]}
        >
          <AppText variant="label" color="white" isCentered numberOfLines={1}>
            {getAddressedName(drag.draggedParty.guest)}
          </AppText>
          <AppText variant="caption" color="white" isCentered>
            {t('common.people', { count: drag.draggedParty.headcount })}
          </AppText>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  gridContent: {
    paddingHorizontal: spacing.gutter - TABLE_CARD_MARGIN,
    paddingVertical: spacing.md,
  },
  gridHeader: { paddingHorizontal: TABLE_CARD_MARGIN },
  // Centered above the finger, which would otherwise cover it.
  dragPreview: {
    position: 'absolute',
    left: -DRAG_PREVIEW_WIDTH / 2,
    top: -80,
    width: DRAG_PREVIEW_WIDTH,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
