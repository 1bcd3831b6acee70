import { html } from 'hono/html';
import { toTimestamp } from '../../../../src/domain/dates';
import { getCountdown } from '../../../../src/domain/invitation/countdown';
import { getVenueText, selectMainCeremony } from '../../../../src/domain/invitation/invitation';
import type { Ceremony } from '../../../../src/domain/project/collections';
import { formatLongDate, formatLunarDate, formatShortDate } from '../../../../src/i18n/formatting';
import {
  renderCopyButton,
  renderIcon,
  renderSection,
  type Html,
  type PageContext,
} from './elements';

export function renderCeremonies(page: PageContext, tableLabels: Map<string, string>): Html {
  const { t, ceremonies } = page;
  return renderSection(
    'ceremonies',
    t('card.ceremonies'),
    html`${ceremonies.map(ceremony => renderCeremony(page, ceremony, tableLabels.get(ceremony.id)))}<small
        >${t('card.vietnamTime')}</small
      >`,
  );
}

export function renderLunarDate({ t, language }: PageContext, date: string): Html {
  return html`<small>${t('card.lunarDate', { date: formatLunarDate(date, language) })}</small>`;
}

/** Right at the time of the request; the script keeps it running. Absent once the ceremony has begun. */
export function renderCountdown({ t, ceremonies, now }: PageContext): Html | null {
  const ceremony = selectMainCeremony(ceremonies, now);
  const startsAt = ceremony ? toTimestamp(ceremony.date, ceremony.time) : now;
  if (startsAt <= now) {
    return null;
  }
  const parts = getCountdown(startsAt - now).map(
    ({ unit, value }) =>
      html`<p><b data-unit="${unit}">${value}</b><small>${t(`card.${unit}`)}</small></p>`,
  );
  return html`<div id="countdown" role="timer" data-starts-at="${startsAt}">
    <p class="label">${t('card.countdown')}</p>
    <div>${parts}</div>
  </div>`;
}

function renderCeremony(
  page: PageContext,
  ceremony: Ceremony,
  tableLabel: string | undefined,
): Html {
  const { t, language, getPath } = page;
  const { id, type, title, date, time, welcomeTime, venueName, venueAddress } = ceremony;
  const [weekday] = formatLongDate(date, language).split(',');
  const [year] = date.split('-');

  return html`<article class="ceremony panel">
    <h3>${title}</h3>
    <div>
      <p class="date">
        <span>${weekday}</span> <b>${formatShortDate(date, language)}</b> <span>${year}</span>
      </p>
      ${renderLunarDate(page, date)}
    </div>
    <div class="times">
      ${welcomeTime && html`<p><small>${t('card.welcomeTime')}</small> <b>${welcomeTime}</b></p>`}
      <p>
        <small>${t(type === 'reception' ? 'card.banquetTime' : 'card.startTime')}</small>
        <b>${time}</b>
      </p>
    </div>
    ${(venueName || venueAddress) && html`<p><b class="venue">${venueName}</b> <small>${venueAddress}</small></p>`}
    ${tableLabel && html`<p class="notice">${t('card.table')}: <b>${tableLabel}</b></p>`}
    <div class="actions">
      ${renderVenueActions(page, ceremony)}
      <a class="action" href="${getPath(`/calendar/${id}`)}"
        >${renderIcon('calendar')}${t('card.addToCalendar')}</a
      >
    </div>
  </article>`;
}

function renderVenueActions(page: PageContext, ceremony: Ceremony): Html | null {
  const { t, isAppleDevice } = page;
  // A name such as "Tư gia nhà gái" would only mislead a map search, so the address is preferred.
  const query = encodeURIComponent(ceremony.venueAddress || ceremony.venueName);
  if (!query) {
    return null;
  }
  const mapUrl = isAppleDevice ? `maps://?q=${query}` : `geo:0,0?q=${query}`;
  return html`<a class="action" href="${mapUrl}">${renderIcon('pin')}${t('card.openMap')}</a>
    ${renderCopyButton(page, t('card.copyAddress'), getVenueText(ceremony))}`;
}
