import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MediaThumbnail } from '../../components/media/MediaThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import type { Upload } from './useUploads';

type UploadTileProps = { upload: Upload; position: number; onRetry(): void; onRemove(): void };

export function UploadTile({ upload, position, onRetry, onRemove }: UploadTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <MediaThumbnail media={upload} />
      {upload.status === 'uploading' && (
        <View style={styles.overlay}>
          <ProgressBar label={t('media.uploading', { position })} fraction={upload.progress} />
        </View>
      )}
      {upload.status === 'failed' && (
        <View style={styles.overlay}>
          <IconButton
            variant="outlined"
            color="danger"
            icon={RotateCw}
            label={t('media.retry', { position })}
            onPress={onRetry}
          />
        </View>
      )}
      <Touchable
        aria-label={t('media.remove', { position })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeCircle}>
          <X size={16} color={colors.white} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '31.3%',
    maxWidth: 140,
    aspectRatio: 1,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: spacing.xs,
    backgroundColor: colors.scrim,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeCircle: { padding: 5, borderRadius: radii.round, backgroundColor: colors.scrim },
});
