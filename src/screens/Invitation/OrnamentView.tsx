import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { toSvgTransform, type Ornament } from '../../domain/invitation/artwork/ornament';
import type { Palette } from '../../domain/invitation/themes';

type OrnamentViewProps = { ornament: Ornament; palette: Palette; style: StyleProp<ViewStyle> };

/** `style` sets the width; the height follows from the ornament's proportions. */
export function OrnamentView({
  ornament: { width, height, shapes },
  palette,
  style,
}: OrnamentViewProps): ReactElement {
  return (
    <View style={[{ aspectRatio: width / height }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map(({ path, color, strokeWidth, opacity, placements }, shapeIndex) => (
          <G
            key={shapeIndex}
            fill={strokeWidth ? 'none' : palette[color]}
            stroke={strokeWidth ? palette[color] : 'none'}
            strokeWidth={strokeWidth}
            fillOpacity={opacity}
            strokeOpacity={opacity}
          >
            {placements.map((placement, index) => (
              <Path key={index} d={path} transform={toSvgTransform(placement)} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
