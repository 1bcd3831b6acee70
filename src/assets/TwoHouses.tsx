import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';
import { LOGO_HEART_PATH } from './logoPaths';

const LANTERN_POSITIONS = [
  { x: 118, y: 112 },
  { x: 140, y: 115 },
  { x: 162, y: 112 },
];

/** The two families' houses, joined by a string of lanterns. */
export function TwoHouses(): ReactElement {
  return (
    <Svg aria-hidden width={280} height={190} viewBox="0 0 280 190">
      <Circle cx={140} cy={84} r={78} fill={colors.tintStrong} />
      <Path d={LOGO_HEART_PATH} transform="translate(48 -56) scale(1.7)" fill={colors.primary} />
      <Path d="M62 84Q140 124 218 84" fill="none" stroke={colors.ink} strokeWidth={1.5} />
      {LANTERN_POSITIONS.map(({ x, y }) => (
        <G key={x}>
          <Path d={`M${x} ${y - 10}v30`} stroke={colors.ink} strokeWidth={1.5} />
          <Ellipse cx={x} cy={y + 3} rx={9} ry={10} fill={colors.brand} />
        </G>
      ))}
      <House left={6} />
      <House left={174} />
      <Path d="M0 184H280" stroke={colors.ink} strokeWidth={2} />
    </Svg>
  );
}

function House({ left }: { left: number }): ReactElement {
  return (
    <G
      transform={`translate(${left} 84)`}
      stroke={colors.ink}
      strokeWidth={2}
      strokeLinejoin="round"
    >
      <Rect x={14} y={36} width={72} height={64} fill={colors.white} />
      <Path d="M0 30Q16 28 24 0H76Q84 28 100 30Q96 42 82 42H18Q4 42 0 30Z" fill={colors.brand} />
      <Path d="M37 0L32 42M50 0V42M63 0L68 42" strokeWidth={1} />
      <Path d="M36 100V72A14 14 0 0 1 64 72V100Z" fill={colors.primary} />
      <Path d="M50 58V100" strokeWidth={1} />
    </G>
  );
}
