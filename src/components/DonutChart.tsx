import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../constants/theme';
import type { ChartSegment } from './StackedBar';

const RADIUS = 50;

const layoutSlices = pie<ChartSegment>()
  .value(segment => segment.value)
  .sort(null)
  .padAngle(0.03);
const getSlicePath = arc<PieArcDatum<ChartSegment>>()
  .innerRadius(0.6 * RADIUS)
  .outerRadius(RADIUS)
  .cornerRadius(3);

/** It is decorative: a legend must give the same figures as text. */
export function DonutChart({ segments }: { segments: ChartSegment[] }): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={2 * RADIUS}
        height={2 * RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      >
        {layoutSlices(segments).map(slice => (
          <Path key={slice.index} d={getSlicePath(slice) ?? ''} fill={colors[slice.data.color]} />
        ))}
      </Svg>
    </View>
  );
}
