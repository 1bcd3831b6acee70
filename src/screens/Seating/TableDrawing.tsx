import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors } from '../../constants/theme';

// In the units of a view box of 100 by 100, centered on the table.
const TABLE_RADIUS = 30;
const SEAT_RING_RADIUS = 41;
const MAX_SEAT_RADIUS = 7.5;

type TableDrawingProps = { capacity: number; seatedCount: number; size: number };

/** A round table with one dot per seat, filled where someone sits. */
export function TableDrawing({ capacity, seatedCount, size }: TableDrawingProps): ReactElement {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={TABLE_RADIUS} fill={colors.tint} stroke={colors.tintStrong} />
        <Path d={getSeatsPath(range(seatedCount), capacity)} fill={colors.brand} />
        <Path
          d={getSeatsPath(range(seatedCount, capacity), capacity)}
          fill={colors.white}
          stroke={colors.inputBorder}
        />
      </Svg>
      <AppText
        variant={size > 100 ? 'title' : 'label'}
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {seatedCount}/{capacity}
      </AppText>
    </View>
  );
}

/** One path for all seats, because each SVG element is a native view. */
function getSeatsPath(seatIndexes: number[], capacity: number): string {
  const radius = Math.min(MAX_SEAT_RADIUS, (0.8 * Math.PI * SEAT_RING_RADIUS) / capacity);
  const circles = seatIndexes.map(index => {
    const angle = (2 * Math.PI * index) / capacity;
    const left = SEAT_RING_RADIUS * Math.sin(angle) - radius;
    const top = -SEAT_RING_RADIUS * Math.cos(angle);
    const halfCircle = `a${radius} ${radius} 0 1 0`;
    return `M${left.toFixed(2)} ${top.toFixed(2)} ${halfCircle} ${2 * radius} 0 ${halfCircle} ${-2 * radius} 0`;
  });
  return circles.join(' ');
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', fontWeight: '700' },
});
