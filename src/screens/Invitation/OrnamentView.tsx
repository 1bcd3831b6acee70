import { groupBy, memoize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import svgpath from 'svgpath';
import {
  toSvgTransform,
  type Ornament,
  type Shape,
} from '../../domain/invitation/artwork/ornament';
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
        {shapes.flatMap(mergePlacements).map(({ path, color, strokeWidth, opacity }, index) => (
          <Path
            key={index}
            d={path}
            fill={strokeWidth ? 'none' : palette[color]}
            stroke={strokeWidth ? palette[color] : 'none'}
            strokeWidth={strokeWidth}
            fillOpacity={opacity}
            strokeOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
}

/** One path for all placements of equal stroke width, because each SVG element is a native view. */
const mergePlacements = memoize(
  ({ placements, strokeWidth = 0, ...shape }: Shape): Omit<Shape, 'placements'>[] =>
    Object.entries(groupBy(placements, ({ scale = 1 }) => strokeWidth * scale)).map(
      ([scaledWidth, group]) => ({
        ...shape,
        strokeWidth: Number(scaledWidth),
        path: group
          .map(placement => svgpath(shape.path).transform(toSvgTransform(placement)).abs().round(2))
          .join(''),
      }),
    ),
);
