import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { getUniqueId, getVersion } from 'react-native-device-info';
import type { Device } from '../services/Device';
import { createArchive } from './archive';
import { playAudio } from './audio';
import * as camera from './camera';
import * as files from './files';
import * as inputs from './inputs';
import * as notifications from './notifications';
import * as photos from './photos';
import { requestUnlock } from './unlock';
import * as videos from './videos';
import * as views from './views';

export const phoneDevice: Device = {
  ...camera,
  ...files,
  ...inputs,
  ...notifications,
  ...photos,
  ...videos,
  ...views,
  createArchive,
  playAudio,
  requestUnlock,
  openSystemSettings: () => Linking.openSettings(),
  copyText: async text => Clipboard.setString(text),
  getDeviceId: getUniqueId,
  getAppVersion: getVersion,
};
