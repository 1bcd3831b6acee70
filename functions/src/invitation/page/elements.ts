import { html } from 'hono/html';
import type { TFunction } from 'i18next';
import { toSvgTransform, type Ornament } from '../../../../src/domain/invitation/artwork/ornament';
import type { MediaView } from '../../../../src/domain/media/media';
import type { Language } from '../../../../src/domain/schemas';
import type { Visit } from '../visit';

/** The `html` tag escapes every interpolated value that is not itself `Html`. */
export type Html = ReturnType<typeof html>;

export type PageContext = Visit & {
  deviceId: string;
  language: Language;
  t: TFunction;
  now: number;
  siteUrl: string;
  isAppleDevice: boolean;
  /** The browser has not been here before, so it has nothing cached. */
  isFirstVisit: boolean;
  /** A path below this link that keeps the language and the app's device id. */
  getPath(subpath?: string, query?: Record<string, string>): string;
};

const ICON_PATHS = {
  envelope: 'M3 10l9-7 9 7v11H3zM3 10l9 6 9-6',
  pin: 'M12 22C7 17 5 13.5 5 10a7 7 0 0114 0c0 3.5-2 7-7 12zM9.5 10a2.5 2.5 0 105 0 2.5 2.5 0 10-5 0',
  copy: 'M9 9h12v12H9zM5 15H3V3h12v2',
  calendar: 'M3 5h18v16H3zM3 10h18M8 2v5M16 2v5',
  phone: 'M4 3h4l2 5-2 2q2 4 6 6l2-2 5 2v4C11 23 1 13 4 3z',
  music: 'M9 18V5l12-2v13M3 18a3 3 0 106 0 3 3 0 10-6 0M15 16a3 3 0 106 0 3 3 0 10-6 0',
  gift: 'M3 8h18v4H3zM5 12v9h14v-9M12 21V8C3 8 9-2 12 8c3-10 9 0 0 0',
  download: 'M12 3v12M7 10l5 5 5-5M4 20h16',
  play: 'M7 4l13 8-13 8z',
  close: 'M5 5l14 14M19 5L5 19',
  previous: 'M15 5l-7 7 7 7',
  next: 'M9 5l7 7-7 7',
};

export function renderIcon(name: keyof typeof ICON_PATHS): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

/** Its colors are the CSS variables of the surrounding element. */
export function renderOrnament({ width, height, shapes }: Ornament, className: string): Html {
  const groups = shapes.map(({ path, color, strokeWidth, opacity = 1, placements }) => {
    const style = strokeWidth
      ? `fill:none;stroke:var(--${color});stroke-width:${strokeWidth};stroke-opacity:${opacity}`
      : `fill:var(--${color});fill-opacity:${opacity}`;
    const paths = placements.map(
      placement => html`<path d="${path}" transform="${toSvgTransform(placement)}" />`,
    );
    return html`<g style="${style}">${paths}</g>`;
  });
  return html`<svg class="${className}" viewBox="0 0 ${width} ${height}" aria-hidden="true">
    ${groups}
  </svg>`;
}

/** Renders `name` on one line, at a size at which the longest of `allNames` fits the column. */
export function renderFittedName(name: string, allNames: string[]): Html {
  // A capital is about twice as wide as a lower-case letter.
  const letterCount = Math.max(
    1,
    ...allNames.map(text => text.length + (text.match(/\p{Lu}/gu)?.length ?? 0)),
  );
  return html`<span class="name" style="--letter-count:${letterCount}">${name}</span>`;
}

export function renderSection(id: string, title: string, body: Html | Html[]): Html {
  return html`<section id="${id}">
    <h2>${title}</h2>
    ${body}
  </section>`;
}

export function renderParagraphs(text: string): Html[] {
  return text.split(/\s*\n\s*/).map(paragraph => html`<p>${paragraph}</p>`);
}

/** The script reveals the button, since copying needs it. */
export function renderCopyButton({ t }: PageContext, label: string, text: string): Html {
  return html`<button
    class="action"
    hidden
    data-copy="${text}"
    data-copied-label="${t('common.copied')}"
  >
    ${renderIcon('copy')}<span aria-live="polite">${label}</span>
  </button>`;
}

/** Each tile links to its file. With scripts on, it opens in the viewer instead. */
export function renderMediaGrid({ t }: PageContext, items: MediaView[], className: string): Html {
  const tiles = items.map(({ kind, url, previewUrl }, index) => {
    const isVideo = kind === 'video';
    const label = t(isVideo ? 'media.openVideo' : 'media.openPhoto', { position: index + 1 });
    const thumbnail = isVideo
      ? renderIcon('play')
      : html`<img src="${previewUrl}" alt="" loading="lazy" />`;
    return html`<a href="${url}" data-kind="${kind}" aria-label="${label}">${thumbnail}</a>`;
  });
  return html`<div class="media-grid ${className}">${tiles}</div>`;
}
