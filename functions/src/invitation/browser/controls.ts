import { getCountdown } from '../../../../src/domain/invitation/countdown';
import { createElement, requireElement } from './dom';

const COPIED_LABEL_MS = 2_000;

/** The small preview paints first; the full photo replaces it once everything else has loaded. */
export function loadFullCoverPhoto(photo: HTMLImageElement): void {
  window.addEventListener('load', () => {
    const fullPhoto = createElement('img', { src: photo.dataset.fullUrl });
    fullPhoto.addEventListener('load', () => {
      photo.src = fullPhoto.src;
    });
  });
}

export function startCountdown(countdown: HTMLElement): void {
  setInterval(() => {
    for (const { unit, value } of getCountdown(Number(countdown.dataset.startsAt) - Date.now())) {
      requireElement(countdown, `[data-unit=${unit}]`).textContent = String(value);
    }
  }, 1_000);
}

export function enableCopyButton(button: HTMLElement): void {
  const label = requireElement(button, 'span');
  const initialLabel = label.textContent;
  const { copy: text = '', copiedLabel = '' } = button.dataset;
  button.hidden = false;
  button.addEventListener('click', () => {
    if (copyText(text)) {
      label.textContent = copiedLabel;
      setTimeout(() => {
        label.textContent = initialLabel;
      }, COPIED_LABEL_MS);
    }
    button.focus();
  });
}

/** Uses `execCommand`, because the browsers inside messaging apps can deny the Clipboard API. */
function copyText(text: string): boolean {
  const field = createElement('textarea', { value: text, readOnly: true });
  field.style.cssText = 'position:fixed;top:0;opacity:0';
  document.body.append(field);
  field.select();
  field.setSelectionRange(0, text.length);
  const isCopied = document.execCommand('copy');
  field.remove();
  return isCopied;
}

export function enableMusicButton(button: HTMLElement): void {
  const audio = createElement('audio', { preload: 'none', loop: true, src: button.dataset.url });
  const showState = (): void =>
    button.setAttribute('aria-pressed', String(!audio.paused && !audio.error));
  audio.addEventListener('play', showState);
  audio.addEventListener('pause', showState);
  button.hidden = false;
  button.addEventListener('click', () =>
    audio.paused ? audio.play().catch(showState) : audio.pause(),
  );
}
