import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { AppError } from '../domain/errors';
import type { Device, LocalMedia } from '../services/Device';

const JPEG_QUALITY = 75;
const EXTRA_ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

export const pickMedia: Device['pickMedia'] = async ({ allowsVideo, maxCount }) => {
  const { errorCode, assets = [] } = await launchImageLibrary({
    mediaType: allowsVideo ? 'mixed' : 'photo',
    selectionLimit: maxCount,
    // iOS then converts HEVC video, which many Android phones cannot play.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new AppError(errorCode === 'permission' ? 'permissionDenied' : 'unsupportedMedia');
  }
  return assets.map(toLocalMedia);
};

/** The library applies the EXIF orientation to the pixels before it drops the metadata. */
export const resizePhoto: Device['resizePhoto'] = async (photo, maxEdgePixels) => {
  const { uri, size, width, height } = await ImageResizer.createResizedImage(
    photo.uri,
    maxEdgePixels,
    maxEdgePixels,
    'JPEG',
    JPEG_QUALITY,
    EXTRA_ROTATION_DEGREES,
    null,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return {
    ...photo,
    uri,
    mimeType: 'image/jpeg',
    byteSize: size,
    width: Math.round(width),
    height: Math.round(height),
  };
};

function toLocalMedia({
  uri = '',
  fileName = '',
  type = '',
  fileSize = 0,
  width = 0,
  height = 0,
  duration = 0,
}: Asset): LocalMedia {
  return {
    uri,
    fileName,
    mimeType: type,
    byteSize: fileSize,
    kind: type.startsWith('video/') ? 'video' : 'photo',
    width: Math.round(width),
    height: Math.round(height),
    durationSeconds: duration,
  };
}
