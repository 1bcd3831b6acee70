import { createElement, requireElement } from './dom';

/** Opens the tiles of each media grid in `dialog`, as slides that can be swiped. */
export function enableViewer(dialog: HTMLDialogElement): void {
  const slides = requireElement(dialog, '.slides');

  document.querySelectorAll('.media-grid').forEach(grid => {
    const tiles = [...grid.querySelectorAll('a')];
    tiles.forEach((tile, index) =>
      tile.addEventListener('click', event => {
        dialog.showModal();
        slides.append(...tiles.map(createSlide));
        slides.scrollLeft = index * slides.clientWidth;
        event.preventDefault();
      }),
    );
  });
  dialog.querySelectorAll<HTMLElement>('[data-step]').forEach(button =>
    button.addEventListener('click', () =>
      slides.scrollBy({
        left: Number(button.dataset.step) * slides.clientWidth,
        behavior: 'smooth',
      }),
    ),
  );
  slides.addEventListener('scroll', () =>
    slides.querySelectorAll('video').forEach(video => video.pause()),
  );
  dialog.addEventListener('close', () => {
    slides.textContent = '';
  });
}

function createSlide(tile: HTMLAnchorElement): HTMLElement {
  return tile.dataset.kind === 'video'
    ? createElement('video', { preload: 'none', controls: true, playsInline: true, src: tile.href })
    : createElement('img', {
        loading: 'lazy',
        alt: tile.getAttribute('aria-label') ?? '',
        src: tile.href,
      });
}
