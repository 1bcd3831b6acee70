import { range } from 'es-toolkit';
import {
  postForm,
  publishInvitation,
  requestSite,
  SAMPLE_CONTENT,
} from '../../../dev/sample/invitations';
import { putObject, renderPhoto, uploadPhoto } from '../../../dev/sample/photos';
import { createServerContext } from '../../../dev/serverContext';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { vietQrPayload } from '../../../src/domain/invitation/vietQr';
import { decodeQrCode } from '../../support/documents';
import {
  addGuestAtFullTable,
  addInvitedGuest,
  createPublishedWedding,
  editWedding,
  getPageHtml,
  listNotificationKinds,
} from '../../support/invitations';
import { listStoredDocuments } from '../../support/storedData';

const ENGAGEMENT = { type: 'engagement', title: 'Lễ ăn hỏi', date: '2027-10-30', time: '11:00' };
const WISH = { authorName: 'Bác Hùng', text: 'Trăm năm hạnh phúc' };
let wedding, owner, projectId, url;

beforeEach(async () => {
  wedding = await createPublishedWedding();
  ({ owner, projectId, url } = wedding);
});

function updateSettings(settings) {
  return owner.call('invitation.updateSettings', { projectId, settings });
}

test('the page is kept out of search engines and shared caches', async () => {
  const { headers } = await requestSite(url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex',
    'cache-control': 'private, no-cache',
  });
});

test('a truncated link gets a page that says what to do', async () => {
  const response = await requestSite(url.slice(0, -2));

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('nhờ cô dâu chú rể gửi lại');
});

test('a link preview has the names and an address that serves the cover photo', async () => {
  await publishInvitation(owner, { projectId, mediaIds: { cover: [await uploadPhoto(owner)] } });

  const html = await getPageHtml(url);
  const redirect = await requestSite(html.match(/og:image" content="(.*?)"/)[1]);
  const photo = await fetch(redirect.headers.get('location'));

  expect(html).toContain('content="Thiệp cưới Minh Quân &amp; Thu Hà"');
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
});

test('a personal link greets its guest and shows only their ceremonies', async () => {
  await editWedding(wedding, buildCreate('ceremonies', ENGAGEMENT, 'engagement'));
  const guest = await addInvitedGuest(wedding, {
    salutation: 'Cô',
    attendance: { engagement: {} },
  });

  const html = await getPageHtml(guest.url);

  expect(html).toContain('Cô Nguyễn Thị Hường');
  expect(html).toContain('Lễ ăn hỏi');
  expect(html).not.toContain('Tiệc cưới');
});

test('a guest of the bride’s family reads the bride’s name first', async () => {
  const guest = await addInvitedGuest(wedding, { side: 'bride' });

  expect(await getPageHtml(guest.url)).toMatch(/<h1>.*Thu Hà.*Minh Quân.*<\/h1>/s);
});

test('a guest never sees the note that the planners keep about them', async () => {
  const guest = await addInvitedGuest(wedding, { note: 'Xếp xa sân khấu' });

  expect(await getPageHtml(guest.url)).not.toContain('Xếp xa sân khấu');
});

test('a guest sees their table only once the couple allows it', async () => {
  const guest = await addGuestAtFullTable(wedding);
  expect(await getPageHtml(guest.url)).not.toContain('Bàn 12');

  await updateSettings({ showsTables: true });
  expect(await getPageHtml(guest.url)).toContain('Bàn 12');
});

describe('the calendar file', () => {
  async function getCalendarLines(fields) {
    await editWedding(
      wedding,
      buildCreate('ceremonies', { ...ENGAGEMENT, ...fields }, 'engagement'),
    );
    await publishInvitation(owner, { projectId, fields: { ceremonyIds: ['engagement'] } });
    return (await (await requestSite(`${url}/calendar/engagement`)).text()).split('\r\n');
  }

  test('11:00 in Vietnam starts at 04:00 UTC', async () => {
    expect(await getCalendarLines({})).toContain('DTSTART:20271030T040000Z');
  });

  test('a venue cannot add a line of its own', async () => {
    expect(await getCalendarLines({ venueName: 'Sen;\nSTATUS:CANCELLED' })).toContain(
      'LOCATION:Sen\\;\\nSTATUS:CANCELLED',
    );
  });
});

describe('gifts', () => {
  const { giftAccounts } = SAMPLE_CONTENT;

  test('the QR image decodes to the VietQR payload of that side', async () => {
    await publishInvitation(owner, { projectId, fields: { giftMode: 'bank', giftAccounts } });

    const image = await (await requestSite(`${url}/gift-codes/bride`)).arrayBuffer();

    expect(await decodeQrCode(Buffer.from(image))).toBe(vietQrPayload(giftAccounts[1]));
  });

  test('an uploaded image downloads unchanged', async () => {
    const imageId = await uploadPhoto(owner, 1);
    await publishInvitation(owner, {
      projectId,
      fields: { giftMode: 'image' },
      mediaIds: { giftImages: [imageId] },
    });

    const image = await (await requestSite(`${url}/gift-images/${imageId}`)).arrayBuffer();

    expect(Buffer.from(image).equals(await renderPhoto(1))).toBe(true);
  });

  test('saved accounts are not served while the section is off', async () => {
    await publishInvitation(owner, { projectId, fields: { giftAccounts } });

    expect(await getPageHtml(url)).not.toContain(giftAccounts[0].account);
    expect((await requestSite(`${url}/gift-codes/groom`)).status).toBe(404);
  });
});

describe('wishes', () => {
  test('with approval required, a wish appears only after it is approved', async () => {
    await updateSettings({ requiresWishApproval: true });
    await postForm(`${url}/wishes`, WISH);
    expect(await getPageHtml(url)).not.toContain(WISH.text);

    const [{ id: wishId }] = await createServerContext()
      .db.collection(`projects/${projectId}/wishes`)
      .listDocuments();
    await owner.call('wish.setVisible', { projectId, wishId, isVisible: true });
    expect(await getPageHtml(url)).toContain(WISH.text);
  });

  test('a wish that is submitted twice counts once', async () => {
    await postForm(`${url}/wishes`, { ...WISH, deviceId: 'phone' });
    await postForm(`${url}/wishes`, { ...WISH, deviceId: 'phone' });

    expect(await owner.call('invitation.getSummary', { projectId })).toEqual({
      state: 'published',
      wishCount: 1,
    });
  });

  test('the next page continues where the card ended, also among wishes of the same instant', async () => {
    const now = Date.now();
    const texts = range(7).map(index => `wish-number-${index}`);
    await Promise.all(texts.map(text => postForm(`${url}/wishes`, { ...WISH, text }, { now })));

    const cardHtml = await getPageHtml(url);
    const nextPath = cardHtml.match(/href="([^"]*\/wishes\?[^"]*)"/)[1].replace('&amp;', '&');
    const nextHtml = await getPageHtml(new URL(nextPath, url).href);

    expect(`${cardHtml}${nextHtml}`.match(/wish-number-\d/g).sort()).toEqual(texts);
  });
});

describe('uploads', () => {
  const PHOTO = {
    kind: 'photo',
    mimeType: 'image/jpeg',
    byteSize: 1_000,
    width: 40,
    height: 30,
    hasPreview: false,
  };

  async function postJson(path, body, deviceId = 'phone') {
    const init = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    return (await requestSite(`${url}${path}?device=${deviceId}`, init)).json();
  }

  async function sendPhoto() {
    const tickets = await postJson('/uploads', PHOTO);
    await putObject(tickets.original, await renderPhoto(0, 40));
    return { mediaId: tickets.id, uploaderName: 'Bác Hùng' };
  }

  beforeEach(() => updateSettings({ allowsGuestUploads: true }));

  test('they are refused while the couple does not allow them', async () => {
    await updateSettings({ allowsGuestUploads: false });

    expect(await postJson('/uploads', PHOTO)).toMatchObject({ code: 'forbidden' });
  });

  test.each([
    ['mediaTooLarge', { kind: 'video', mimeType: 'video/mp4', byteSize: 101 * 1024 * 1024 }],
    ['videoTooLong', { kind: 'video', mimeType: 'video/mp4', durationSeconds: 181 }],
    ['unsupportedMedia', { kind: 'audio', mimeType: 'audio/mpeg' }],
  ])('a file is refused with %s', async (code, fields) => {
    expect(await postJson('/uploads', { ...PHOTO, ...fields })).toMatchObject({ code });
  });

  test('a confirmed photo awaits approval, and the couple is told', async () => {
    const upload = await sendPhoto();

    await postJson('/uploads/confirm', upload);

    expect(await listStoredDocuments('albumItems')).toMatchObject([
      { id: upload.mediaId, guestName: 'Bác Hùng', isApproved: false },
    ]);
    expect(await listNotificationKinds(owner)).toEqual(['guestUpload']);
  });

  test('another device cannot confirm the upload', async () => {
    expect(await postJson('/uploads/confirm', await sendPhoto(), 'other')).toMatchObject({
      code: 'notFound',
    });
  });
});
