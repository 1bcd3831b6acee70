import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ItemList } from '../../components/ItemList';
import { Column } from '../../components/Layout';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { countPeople, type Party } from '../../domain/planning/seatingPlan';
import { PartyRow } from '../../features/guests/PartyRow';
import type { PartyDrag } from './usePartyDrag';

type UnseatedTrayProps = {
  parties: Party[];
  /** Both are undefined for a member who may only read. */
  drag: PartyDrag | undefined;
  onPressParty: ((party: Party) => void) | undefined;
};

/** The parties without a table, below the tables. Those that lost their table come first. */
export function UnseatedTray({ parties, drag, onPressParty }: UnseatedTrayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tray}>
      <Column gap="none" style={styles.header}>
        <AppText role="heading" variant="strong">
          {t('seating.unseated', { count: countPeople(parties) })}
        </AppText>
        {drag && (
          <AppText variant="caption" color="secondary">
            {t('seating.dragHint')}
          </AppText>
        )}
      </Column>
      <ItemList
        items={[...parties].sort((a, b) => Number(b.wasUnseated) - Number(a.wasUnseated))}
        empty={null}
        visibleRowCount={3}
        scrollEnabled={!drag?.draggedParty}
        contentContainerStyle={styles.list}
        renderItem={party => (
          <PartyRow
            guest={party.guest}
            detail={party.rsvp === 'yes' ? undefined : t(`rsvp.${party.rsvp}`)}
            wasUnseated={party.wasUnseated}
            leading={null}
            trailing={<Badge label={t('common.people', { count: party.headcount })} />}
            actions={drag && <DragHandle party={party} drag={drag} />}
            onPress={onPressParty && (() => onPressParty(party))}
          />
        )}
      />
    </View>
  );
}

/** Hidden from screen readers, whose users seat a party by pressing its row. */
function DragHandle({ party, drag }: { party: Party; drag: PartyDrag }): ReactElement {
  // The small distance activates the drag before the list starts to scroll.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onStart(() => drag.startDrag(party))
    .onUpdate(drag.moveDrag)
    .onEnd((point, isCompleted) => drag.endDrag(party, isCompleted ? point : null));

  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        testID={`drag-handle-${party.id}`}
        collapsable={false}
        style={styles.handle}
      >
        <GripVertical size={sizes.icon} color={colors.secondary} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tray: {
    height: '32%',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  list: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
