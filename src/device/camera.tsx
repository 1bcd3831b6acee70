import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { spacing } from '../constants/theme';
import { AppError } from '../domain/errors';
import type { Device, LocalMedia } from '../services/Device';

export const requestCameraPermission: Device['requestCameraPermission'] = async () => {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status !== RESULTS.GRANTED) {
    throw new AppError(status === RESULTS.UNAVAILABLE ? 'serviceUnavailable' : 'permissionDenied');
  }
};

export const PhotoCamera: Device['PhotoCamera'] = ({ renderShutter }) => {
  const camera = useRef<CameraApi>(null);

  async function takePhoto(): Promise<LocalMedia> {
    if (!camera.current) {
      throw new Error('takePhoto was called while the camera is not mounted');
    }
    const { uri, name, width, height, size = 0 } = await camera.current.capture();
    return {
      uri,
      fileName: name,
      mimeType: 'image/jpeg',
      byteSize: size,
      kind: 'photo',
      width,
      height,
      durationSeconds: 0,
    };
  }

  return (
    <>
      <Camera ref={camera} cameraType={CameraType.Back} flashMode="auto" style={styles.camera} />
      <View style={styles.shutter}>{renderShutter(takePhoto)}</View>
    </>
  );
};

export const CodeScanner: Device['CodeScanner'] = ({ onScan }) => (
  <Camera
    cameraType={CameraType.Back}
    scanBarcode
    allowedBarcodeTypes={['qr']}
    resizeMode="cover"
    onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
    style={styles.camera}
  />
);

const styles = StyleSheet.create({ camera: { flex: 1 }, shutter: { padding: spacing.gutter } });
