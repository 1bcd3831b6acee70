import { compact } from 'es-toolkit';
import { html, raw } from 'hono/html';
import { getCoupleNames } from '../../../../src/domain/invitation/content';
import { selectMainCeremony } from '../../../../src/domain/invitation/invitation';
import { getInvitationUrl } from '../../../../src/domain/invitation/links';
import type { InvitationView } from '../../../../src/domain/invitation/operations';
import type { MediaView } from '../../../../src/domain/media/media';
import { formatLongDate } from '../../../../src/i18n/formatting';
import type { WishPage } from '../wishes';
import { renderAlbumSection } from './album';
import { renderCeremonies, renderCountdown } from './ceremonies';
import { getGuestName, renderCover } from './cover';
import { renderInvitationDocument } from './document';
import {
  renderIcon,
  renderMediaGrid,
  renderParagraphs,
  renderSection,
  type Html,
  type PageContext,
} from './elements';
import { renderClosing, renderFamilies } from './families';
import { renderGiftSection } from './gift';
import { renderRsvpSection, type RsvpData } from './rsvp';
import { createFirstVisitStyles } from './styles/firstVisit';
import { renderWishesSection } from './wishes';

type CardData = RsvpData & {
  media: InvitationView['draftMedia'];
  wishPage: WishPage;
  albumItems: MediaView[];
  acceptsUploads: boolean;
  /** By ceremony id. */
  tableLabels: Map<string, string>;
};

export function renderCardPage(page: PageContext, data: CardData): Html {
  const { t, content } = page;
  const { cover, gallery, music, giftImages } = data.media;
  return renderInvitationDocument(
    page,
    html`<main class="card">
      ${renderCover(page, cover[0])}
      <div id="inside">
        ${renderFamilies(page)} ${renderCeremonies(page, data.tableLabels)} ${renderCountdown(page)}
        ${renderRsvpSection(page, data)}
        ${content.story && renderSection('story', t('card.story'), renderParagraphs(content.story))}
        ${gallery.length > 0 && renderSection('gallery', t('card.gallery'), renderMediaGrid(page, gallery, 'gallery'))}
        ${renderWishesSection(page, data.wishPage, data.forms)}
        ${renderAlbumSection(page, data.albumItems, data.acceptsUploads)}
        ${renderGiftSection(page, giftImages)} ${renderClosing(page)}
      </div>
      ${music.map(track => renderMusicButton(page, track))}
    </main>`,
    html`${renderLinkPreview(page)} ${renderFirstPaintHints(page)}`,
  );
}

/** The `expect` link keeps the browser from spending frames on a partly parsed cover. */
function renderFirstPaintHints({ content, isFirstVisit }: PageContext): Html {
  return html`<link rel="expect" href="#cover" blocking="render" />
    ${isFirstVisit && raw(`<style>${createFirstVisitStyles(content)}</style>`)}`;
}

function renderMusicButton({ t }: PageContext, track: MediaView): Html {
  return html`<button
    id="music"
    class="round"
    hidden
    aria-pressed="false"
    aria-label="${t('card.music')}"
    data-url="${track.url}"
  >
    ${renderIcon('music')}
  </button>`;
}

function renderLinkPreview(page: PageContext): Html {
  const { t, content, ceremonies, now, language, siteUrl, token } = page;
  const ceremony = selectMainCeremony(ceremonies, now);
  const description = compact([
    `${t('card.cordiallyInvite')} ${getGuestName(page)}`,
    ceremony && formatLongDate(ceremony.date, language),
  ]).join(' · ');
  const hasPhoto = content.media.cover.length + content.media.gallery.length > 0;
  return html`<meta property="og:type" content="website" />
    <meta property="og:title" content="${t('card.title', { names: getCoupleNames(content) })}" />
    <meta property="og:description" content="${description}" />
    ${hasPhoto && html`<meta property="og:image" content="${getInvitationUrl(siteUrl, token)}/cover" />`}`;
}
