import { html, raw } from 'hono/html';
import { getCoupleNames } from '../../../../src/domain/invitation/content';
import { getCoverPalette, type ThemeChoice } from '../../../../src/domain/invitation/themes';
import type { Language } from '../../../../src/domain/schemas';
import { SCRIPT_PATH } from './assets';
import { renderIcon, type Html, type PageContext } from './elements';
import { createStylesheet } from './styles/stylesheet';

type DocumentOptions = { language: Language; title: string; theme: ThemeChoice; head?: Html };

/** The styles are inline, so that the first response is enough to paint the cover. */
export function renderDocument(
  { language, title, theme, head }: DocumentOptions,
  body: Html,
): Html {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="color-scheme" content="only light" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="theme-color" content="${getCoverPalette(theme).background}" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${head} ${raw(`<style>${createStylesheet(theme)}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

/** A page of one invitation, with its theme, its script and the media viewer. */
export function renderInvitationDocument(
  { t, language, content }: PageContext,
  main: Html,
  head?: Html,
): Html {
  const title = t('card.title', { names: getCoupleNames(content) });
  return renderDocument(
    { language, title, theme: content, head },
    html`${main}
      <dialog id="viewer" aria-label="${t('card.gallery')}">
        <div class="slides" tabindex="0"></div>
        <form method="dialog">
          <button class="round" aria-label="${t('common.close')}">${renderIcon('close')}</button>
        </form>
        <button class="round" data-step="-1" aria-label="${t('media.previous')}">
          ${renderIcon('previous')}
        </button>
        <button class="round" data-step="1" aria-label="${t('media.next')}">
          ${renderIcon('next')}
        </button>
      </dialog>
      <script src="${SCRIPT_PATH}" defer></script>`,
  );
}

/** A page that continues the card's section `sectionId`. */
export function renderSubpage(page: PageContext, sectionId: string, section: Html): Html {
  return renderInvitationDocument(
    page,
    html`<main class="single">
      <a class="back" href="${page.getPath()}#${sectionId}"
        >${renderIcon('previous')}${page.t('card.backToCard')}</a
      >${section}
    </main>`,
  );
}
