import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../constants/theme';

/** An icon on a peach shape with a sprig and confetti, for empty and error states. */
export function Illustration({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={160} height={128} viewBox="0 0 160 128" style={StyleSheet.absoluteFill}>
        <Path
          d="M84 8C116 8 138 32 134 66C130 102 106 122 74 120C42 118 22 96 26 62C30 30 52 8 84 8Z"
          fill={colors.tint}
        />
        <Path
          d="M22 116Q14 96 20 76M18 98Q6 96 4 84Q16 86 18 98M18 90Q28 86 32 76Q20 78 18 90"
          fill={colors.tintStrong}
          stroke={colors.brand}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path d="M138 14L141 23L150 26L141 29L138 38L135 29L126 26L135 23Z" fill={colors.brand} />
        <Circle cx={146} cy={92} r={6} fill={colors.tintStrong} />
        <Circle cx={28} cy={24} r={4} fill={colors.tintStrong} />
      </Svg>
      <View>
        <Icon size={52} strokeWidth={1.5} color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 160,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
  },
});
