import { createElement, requireElement } from './dom';

/** Opens the tiles of each media grid in `dialog`, as slides that can be swiped. */
export function enableViewer(dialog: HTMLDialogElement): void {
  const slides = requireElement(dialog, '.slides');

  document.querySelectorAll('.media-grid').forEach(grid => {
    const tiles = [...grid.querySelectorAll('a')];
    tiles.forEach((tile, index) =>
      tile.addEventListener('click', event => {
        dialog.showModal();
        slides.append(...tiles.map(slideTile => createSlide(slideTile, slideTile === tile)));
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
  slides.addEventListener('scroll', () => pauseHiddenVideos(slides));
  dialog.addEventListener('close', () => {
    slides.textContent = '';
  });
}

function pauseHiddenVideos(slides: HTMLElement): void {
  const currentSlide = slides.children[Math.round(slides.scrollLeft / slides.clientWidth)];
  for (const video of slides.querySelectorAll('video')) {
    if (video !== currentSlide) {
      video.pause();
    }
  }
}

function createSlide(tile: HTMLAnchorElement, isOpened: boolean): HTMLElement {
  return tile.dataset.kind === 'video'
    ? createElement('video', {
        preload: 'none',
        autoplay: isOpened,
        controls: true,
        playsInline: true,
        src: tile.href,
      })
    : createElement('img', {
        loading: 'lazy',
        alt: tile.getAttribute('aria-label') ?? '',
        src: tile.href,
      });
}
