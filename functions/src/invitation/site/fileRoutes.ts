import { ICalCalendar } from 'ical-generator';
import QRCode from 'qrcode';
import { HOUR_MS, toTimestamp } from '../../../../src/domain/dates';
import { getCoupleNames } from '../../../../src/domain/invitation/content';
import { getVenueText } from '../../../../src/domain/invitation/invitation';
import { getInvitationUrl } from '../../../../src/domain/invitation/links';
import { vietQrPayload } from '../../../../src/domain/invitation/vietQr';
import { getMediaView } from '../../media/views';
import type { SiteRequest } from './pageContext';

const CEREMONY_DURATION_MS = 3 * HOUR_MS;
const QR_MODULE_PIXELS = 12;

/** A stable address for link previews, because the photo's own URL expires. */
export async function sendCoverPhoto(http: SiteRequest): Promise<Response> {
  const { cover, gallery } = http.var.page.content.media;
  const photo = await getMediaView(http.env, cover[0] ?? gallery[0] ?? null);
  return photo ? http.redirect(photo.url) : http.notFound();
}

export async function sendCalendarFile(http: SiteRequest): Promise<Response> {
  const { ceremonies, content, siteUrl, token, t } = http.var.page;
  const ceremony = ceremonies.find(({ id }) => id === http.req.param('ceremonyId'));
  if (!ceremony) {
    return http.notFound();
  }
  const startsAt = toTimestamp(ceremony.date, ceremony.time);
  const calendar = new ICalCalendar({ prodId: '//Hai Ho//Invitation//VI' });
  calendar.createEvent({
    id: ceremony.id,
    sequence: ceremony.revision,
    start: new Date(startsAt),
    end: new Date(startsAt + CEREMONY_DURATION_MS),
    summary: `${ceremony.title} · ${getCoupleNames(content)}`,
    description: ceremony.welcomeTime && `${t('card.welcomeTime')} ${ceremony.welcomeTime}`,
    location: getVenueText(ceremony) || null,
    url: getInvitationUrl(siteUrl, token),
  });
  return http.body(
    calendar.toString(),
    200,
    getDownloadHeaders('text/calendar; charset=utf-8', 'le-cuoi.ics'),
  );
}

export async function sendGiftQrCode(http: SiteRequest): Promise<Response> {
  const { giftMode, giftAccounts } = http.var.page.content;
  const account = giftAccounts.find(({ side }) => side === http.req.param('side'));
  if (giftMode !== 'bank' || !account) {
    return http.notFound();
  }
  const image = await QRCode.toBuffer(vietQrPayload(account), { scale: QR_MODULE_PIXELS });
  return http.body(new Uint8Array(image), 200, getDownloadHeaders('image/png', 'mung-cuoi.png'));
}

/** Served from this origin, because browsers do not download a link to another one. */
export async function sendGiftImage(http: SiteRequest): Promise<Response> {
  const { giftMode, media } = http.var.page.content;
  const image = await getMediaView(
    http.env,
    media.giftImages.find(({ id }) => id === http.req.param('mediaId')) ?? null,
  );
  if (giftMode !== 'image' || !image) {
    return http.notFound();
  }
  const stored = await fetch(image.url);
  if (!stored.ok) {
    throw new Error(`Downloading media ${image.id} returned status ${stored.status}`);
  }
  return http.body(
    await stored.arrayBuffer(),
    200,
    getDownloadHeaders('image/jpeg', 'mung-cuoi.jpg'),
  );
}

function getDownloadHeaders(mimeType: string, fileName: string): Record<string, string> {
  return { 'Content-Type': mimeType, 'Content-Disposition': `attachment; filename="${fileName}"` };
}
