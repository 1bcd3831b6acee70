import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MediaKind } from '../domain/media/media';
import type { PushMessage } from './PushService';

export type LocalFile = { uri: string; fileName: string; mimeType: string; byteSize: number };
export type LocalMedia = LocalFile & {
  kind: MediaKind;
  width: number;
  height: number;
  durationSeconds: number;
};
export type ScheduledNotification = PushMessage & { id: string; showAt: number };
/** `unavailable` means that the phone cannot show a prompt at all. */
export type UnlockResult = 'passed' | 'cancelled' | 'failed' | 'unavailable';

/** Collects files for one ZIP file. Paths are relative to its root. */
export type Archive = {
  addFile(path: string, base64: string): Promise<void>;
  addDownload(path: string, url: string): Promise<void>;
  shareZip(fileName: string): Promise<void>;
  /** Deletes the collected files, but not the ZIP file, which its receiver may still be reading. */
  deleteFiles(): Promise<void>;
};

/** The picker is open while it is mounted. `value` is YYYY-MM-DD or HH:mm, by `mode`. */
export type DatePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
};
/** `onChange` receives the number as typed, with or without a country code. */
export type PhoneFieldProps = { label: string; onChange(phone: string): void };
/** A vertical gradient from the first color to the last. */
export type GradientProps = PropsWithChildren<{
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
}>;
/** The image fills its parent. */
export type CachedImageProps = { uri: string; fit?: 'cover' | 'contain' };
export type VideoPlayerProps = { uri: string };
export type WebPageProps = { url: string; title: string; onError(): void };
export type PhotoCameraProps = { renderShutter(takePhoto: () => Promise<LocalMedia>): ReactNode };
/** `onScan` can fire repeatedly while a code stays in view. */
export type CodeScannerProps = { onScan(text: string): void };
export type StarRatingProps = { onChange(starCount: number): void };

/**
 * What the app needs from native-only libraries. Views fill their parent.
 * A method whose permission is denied rejects with the error code `permissionDenied`.
 */
export interface Device {
  DatePicker: ComponentType<DatePickerProps>;
  PhoneField: ComponentType<PhoneFieldProps>;
  Gradient: ComponentType<GradientProps>;
  CachedImage: ComponentType<CachedImageProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  WebPage: ComponentType<WebPageProps>;
  /** Mount the camera and the scanner only after `requestCameraPermission` has resolved. */
  PhotoCamera: ComponentType<PhotoCameraProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
  StarRating: ComponentType<StarRatingProps>;

  requestCameraPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Resolves to an empty list when the user cancels. */
  pickMedia(options: { allowsVideo: boolean; maxCount: number }): Promise<LocalMedia[]>;
  /** Resolves to an upright JPEG without metadata, whose long edge is at most `maxEdgePixels`. */
  resizePhoto(photo: LocalMedia, maxEdgePixels: number): Promise<LocalMedia>;
  /** Writes a temporary copy and leaves `video` unchanged. Rejects when the format is unknown. */
  copyVideoWithoutMetadata(video: LocalMedia): Promise<LocalMedia>;
  deleteVideoCopy(copy: LocalMedia): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickDocument(type: 'spreadsheet' | 'audio'): Promise<LocalFile | null>;
  readFileAsBase64(uri: string): Promise<string>;
  /** Resolves, once playback has started, to a function that stops it. */
  playAudio(url: string, onEnd: () => void): Promise<() => void>;

  copyText(text: string): Promise<void>;
  /** Resolves to false when the user dismisses the share sheet. */
  shareText(text: string): Promise<boolean>;
  shareFile(file: { fileName: string; mimeType: string; base64: string }): Promise<void>;
  createArchive(): Archive;

  getDeviceId(): Promise<string>;
  getAppVersion(): string;
  /** Asks for biometrics, or for the device passcode where there are none. */
  requestUnlock(texts: {
    prompt: string;
    cancelLabel: string;
    passcodeLabel: string;
  }): Promise<UnlockResult>;

  /** Resolves to whether notifications may be shown. */
  requestNotificationPermission(): Promise<boolean>;
  showNotification(message: PushMessage): Promise<void>;
  /** Replaces every notification that is still scheduled. */
  setScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the notification that launched the app. Returns a function that unsubscribes. */
  onNotificationPress(listener: (link: string) => void): () => void;
}
