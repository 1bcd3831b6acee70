import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';
import { LOGO_HEART_PATH, LOGO_ROOFS_PATH } from './logoPaths';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
      <Rect width={108} height={108} rx={28} fill={colors.brand} />
      <Path
        d={LOGO_ROOFS_PATH}
        fill="none"
        stroke={colors.ink}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={LOGO_HEART_PATH} fill={colors.white} />
    </Svg>
  );
}
