import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { useDevice } from '../context/ServicesContext';
import { getGivenName } from '../domain/names';

type AvatarProps = { name?: string; imageUrl?: string | null; icon?: LucideIcon; size?: number };

/** Shows the image, or else the icon, or else the initial of the given name. It is decorative. */
export function Avatar({ name = '', imageUrl, icon: Icon, size = 44 }: AvatarProps): ReactElement {
  const { CachedImage } = useDevice();
  const [initial = ''] = getGivenName(name).toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {Icon ? (
        <Icon size={size * 0.48} color={colors.primary} />
      ) : (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.38 }]}>
          {initial}
        </Text>
      )}
      {imageUrl ? <CachedImage uri={imageUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  initial: { color: colors.primaryOnTint, fontWeight: '700' },
});
