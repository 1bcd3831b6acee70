import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from '../constants/theme';
import { useDevice } from '../context/ServicesContext';
import { Touchable } from './Touchable';

type PhotoCardProps = PropsWithChildren<{
  imageUrl?: string | null;
  onPress?(): void;
  accessibilityLabel?: string;
}>;

/** A large photo with its children, in white text, on a scrim at the bottom. */
export function PhotoCard({
  imageUrl,
  onPress,
  accessibilityLabel,
  children,
}: PhotoCardProps): ReactElement {
  const { Gradient, CachedImage } = useDevice();
  const content = (
    <>
      <Gradient colors={gradients.cover} style={StyleSheet.absoluteFill} />
      {imageUrl ? <CachedImage uri={imageUrl} /> : null}
      <Gradient colors={gradients.scrim} style={styles.fade} />
      <View style={styles.caption}>{children}</View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.card}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 200,
    justifyContent: 'flex-end',
    borderRadius: radii.xl,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
  fade: { height: 56 },
  caption: { padding: spacing.lg, paddingTop: 0, backgroundColor: colors.scrim },
});
