import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { getCoverPalette, THEMES, type ThemeChoice } from '../../domain/invitation/themes';
import { OrnamentView } from './OrnamentView';

type CardThumbnailProps = ThemeChoice & { groomName: string; brideName: string };

/** A miniature of the cover, as wide as its parent. It is decorative. */
export const CardThumbnail = memo(function Thumbnail({
  groomName,
  brideName,
  ...choice
}: CardThumbnailProps): ReactElement {
  const { artwork, hasFrame, nameTypeface } = THEMES[choice.themeId];
  const palette = getCoverPalette(choice);
  return (
    <View aria-hidden style={[styles.card, { backgroundColor: palette.background }]}>
      {hasFrame && <View style={[styles.frame, { borderColor: palette.secondary }]} />}
      {artwork.header && (
        <OrnamentView ornament={artwork.header} palette={palette} style={styles.header} />
      )}
      {artwork.footer && (
        <OrnamentView ornament={artwork.footer} palette={palette} style={styles.footer} />
      )}
      <OrnamentView ornament={artwork.emblem} palette={palette} style={styles.emblem} />
      <View style={styles.names}>
        {[groomName, '&', brideName].map((line, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.name, typefaceStyles[nameTypeface], { color: palette.accent }]}
          >
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
});

const SYSTEM_SERIF = Platform.select({ ios: 'Georgia', default: 'serif' });

/** The nearest system typefaces; the card's own fonts are not bundled with the app. */
const typefaceStyles = StyleSheet.create({
  script: { fontFamily: SYSTEM_SERIF, fontStyle: 'italic' },
  serifItalic: { fontFamily: SYSTEM_SERIF, fontStyle: 'italic' },
  serif: { fontFamily: SYSTEM_SERIF, textTransform: 'uppercase' },
  sans: {},
  sansLight: { fontWeight: '300' },
});

const styles = StyleSheet.create({
  card: {
    width: '100%',
    aspectRatio: 0.68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  frame: { position: 'absolute', inset: 3, borderWidth: 1, borderRadius: radii.sm / 2 },
  header: { position: 'absolute', top: 0, width: '100%' },
  footer: { position: 'absolute', bottom: 0, width: '100%' },
  emblem: { width: '48%' },
  names: { width: '84%' },
  name: { fontSize: 10, lineHeight: 14, textAlign: 'center' },
});
