import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { StackedBar } from '../../components/StackedBar';
import { Touchable } from '../../components/Touchable';
import { colors, radii, type ColorName } from '../../constants/theme';
import type { RsvpTotals } from '../../domain/planning/guestList';
import { rsvpSchema, type Rsvp } from '../../domain/project/guest';
import { RSVP_TONES } from '../../features/guests/ReplyBadge';
import { formatNumber } from '../../i18n/formatting';

const BAR_COLORS: Record<Rsvp, ColorName> = {
  yes: 'success',
  maybe: 'info',
  no: 'danger',
  none: 'neutral',
};

type RsvpSummaryProps = {
  totals: RsvpTotals;
  selectedRsvp: Rsvp | null;
  onSelect(rsvp: Rsvp | null): void;
};

/** People by reply. Each total is also the filter for that reply. */
export function RsvpSummary({ totals, selectedRsvp, onSelect }: RsvpSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <StackedBar
        segments={rsvpSchema.options.map(rsvp => ({
          value: totals[rsvp],
          color: BAR_COLORS[rsvp],
        }))}
      />
      <Row gap="none" isWrapping>
        {rsvpSchema.options.map(rsvp => (
          <Touchable
            key={rsvp}
            role="checkbox"
            aria-checked={rsvp === selectedRsvp}
            onPress={() => onSelect(rsvp === selectedRsvp ? null : rsvp)}
            style={styles.target}
          >
            <View style={[styles.outline, rsvp === selectedRsvp && styles.selected]}>
              <Badge
                tone={RSVP_TONES[rsvp]}
                label={`${t(`rsvp.${rsvp}`)} ${formatNumber(totals[rsvp])}`}
              />
            </View>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  outline: { borderRadius: radii.round, borderWidth: 2, borderColor: colors.transparent },
  selected: { borderColor: colors.primary },
});
