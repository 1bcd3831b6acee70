import Sound from 'react-native-sound';
import { AppError } from '../domain/errors';
import type { Device } from '../services/Device';

export const playAudio: Device['playAudio'] = (url, onEnd) =>
  new Promise((resolve, reject) => {
    // The user pressed play, so the iOS silent switch does not mute it.
    Sound.setCategory('Playback');
    const sound: Sound = new Sound(url, undefined, error => {
      if (error) {
        reject(new AppError('unsupportedMedia'));
        return;
      }
      sound.play(() => {
        sound.release();
        onEnd();
      });
      resolve(() => sound.release());
    });
  });
