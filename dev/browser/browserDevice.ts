import { version } from '../../package.json';
import { AppError } from '../../src/domain/errors';
import { createId } from '../../src/domain/ids';
import type { Device, UnlockResult } from '../../src/services/Device';
import { createArchive } from './browserArchive';
import * as files from './browserFiles';
import * as views from './browserViews';

const UNLOCK_RESULTS: UnlockResult[] = ['passed', 'failed', 'unavailable'];
const DEVICE_ID_KEY = 'browser/deviceId';
/** Set this localStorage key to see what a user who denied the camera sees. */
const CAMERA_DENIED_KEY = 'browser/isCameraDenied';

/** `Device` for the browser. What a browser cannot do is logged to its console. */
export const browserDevice: Device = {
  ...views,
  ...files,
  createArchive,

  async requestCameraPermission() {
    if (localStorage.getItem(CAMERA_DENIED_KEY)) {
      throw new AppError('permissionDenied');
    }
  },
  openSystemSettings: async () => localStorage.removeItem(CAMERA_DENIED_KEY),

  async playAudio(url, onEnd) {
    const audio = new Audio(url);
    audio.onended = onEnd;
    await audio.play();
    return () => audio.pause();
  },

  copyText: text => navigator.clipboard.writeText(text),
  shareText: async text => window.prompt('Share sheet', text) !== null,

  async getDeviceId() {
    const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? createId();
    localStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  },
  getAppVersion: () => version,

  async requestUnlock({ prompt }) {
    const answer = window.prompt(
      `${prompt}\nBiometric result: ${UNLOCK_RESULTS.join(', ')}`,
      'passed',
    );
    return UNLOCK_RESULTS.find(result => result === answer) ?? 'cancelled';
  },

  requestNotificationPermission: async () => true,
  showNotification: async message => console.info('Notification', JSON.stringify(message)),
  setScheduledNotifications: async notifications =>
    console.info('Scheduled notifications', JSON.stringify(notifications)),
  // To press a notification: dispatchEvent(new CustomEvent('notificationpress', { detail: link }))
  onNotificationPress(listener) {
    const handlePress = (event: Event): void => listener((event as CustomEvent<string>).detail);
    window.addEventListener('notificationpress', handlePress);
    return () => window.removeEventListener('notificationpress', handlePress);
  },
};
