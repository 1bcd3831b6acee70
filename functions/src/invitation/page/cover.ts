import { html } from 'hono/html';
import {
  getAddressedName,
  getFamilyOrder,
  selectMainCeremony,
} from '../../../../src/domain/invitation/invitation';
import { THEMES } from '../../../../src/domain/invitation/themes';
import type { MediaView } from '../../../../src/domain/media/media';
import type { Ceremony } from '../../../../src/domain/project/collections';
import { formatLongDate } from '../../../../src/i18n/formatting';
import { renderLunarDate } from './ceremonies';
import {
  renderFittedName,
  renderIcon,
  renderOrnament,
  type Html,
  type PageContext,
} from './elements';

export function getGuestName({ guest, t }: PageContext): string {
  return guest ? getAddressedName(guest) : t('card.anyGuest');
}

export function renderCover(page: PageContext, photo: MediaView | undefined): Html {
  const { t, content, ceremonies, now } = page;
  const { header, footer, emblem } = THEMES[content.themeId].artwork;
  const names = getFamilyOrder(page.guest).map(side => content[side].shortName);
  const [firstName, secondName] = names.map(name => renderFittedName(name, names));
  const ceremony = selectMainCeremony(ceremonies, now);

  return html`<header id="cover" class="cover ${photo && 'has-photo'}">
    ${header && renderOrnament(header, 'border top')}
    ${footer && renderOrnament(footer, 'border bottom')}
    <p class="label eyebrow">${t('card.eyebrow')}</p>
    <div class="figure">
      ${renderOrnament(emblem, 'emblem')}
      ${photo && html`<img id="cover-photo" src="${photo.previewUrl}" data-full-url="${photo.url}" alt="" fetchpriority="high" />`}
    </div>
    <h1>${firstName} <span class="ampersand">&</span> ${secondName}</h1>
    <div class="greeting">
      <p>${t('card.cordiallyInvite')}</p>
      <p class="guest-name">${getGuestName(page)}</p>
    </div>
    ${ceremony && renderDate(page, ceremony)}
    <div class="cover-actions">
      <a class="button" href="#inside">${renderIcon('envelope')}${t('card.open')}</a>
      ${renderLanguageSwitch(page)}
    </div>
  </header>`;
}

function renderDate(page: PageContext, { date, time }: Ceremony): Html {
  return html`<div class="cover-date">
    <p>${time} · ${formatLongDate(date, page.language)}</p>
    ${renderLunarDate(page, date)}
  </div>`;
}

function renderLanguageSwitch({ t, language, getPath }: PageContext): Html {
  const lang = language === 'vi' ? 'en' : 'vi';
  return html`<a class="language" lang="${lang}" href="${getPath('', { lang })}"
    >${t('card.otherLanguage')}</a
  >`;
}
