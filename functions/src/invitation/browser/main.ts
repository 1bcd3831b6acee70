// The page's only script. Reading the card, replying and sending a wish all work without it.
import {
  enableCopyButton,
  enableMusicButton,
  loadFullCoverPhoto,
  startCountdown,
} from './controls';
import { preventOfflineSubmit } from './offlineGuard';
import { enableUploadForm } from './uploads';
import { enableViewer } from './viewer';

window.addEventListener('load', () => document.documentElement.classList.add('is-loaded'));
document.querySelectorAll<HTMLImageElement>('#cover-photo').forEach(loadFullCoverPhoto);
document.querySelectorAll<HTMLElement>('#countdown').forEach(startCountdown);
document.querySelectorAll<HTMLElement>('[data-copy]').forEach(enableCopyButton);
document.querySelectorAll<HTMLElement>('#music').forEach(enableMusicButton);
document.querySelectorAll<HTMLFormElement>('form[method=post]').forEach(preventOfflineSubmit);
document.querySelectorAll<HTMLFormElement>('#upload').forEach(enableUploadForm);
document.querySelectorAll<HTMLDialogElement>('#viewer').forEach(enableViewer);
