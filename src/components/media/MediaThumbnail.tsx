import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import type { MediaView } from '../../domain/media/media';

/** Fills its parent with a photo's preview, or with an icon for video and audio. */
export function MediaThumbnail({
  media,
}: {
  media: Pick<MediaView, 'kind' | 'previewUrl'>;
}): ReactElement {
  const { CachedImage } = useDevice();
  if (media.kind === 'photo') {
    return (
      <View style={styles.frame}>
        <CachedImage uri={media.previewUrl} />
      </View>
    );
  }
  const Icon = media.kind === 'video' ? Play : Music;
  return (
    <View style={[styles.frame, styles.dark]}>
      <Icon size={28} color={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.neutral,
  },
  dark: { backgroundColor: colors.ink },
});
