import { addDays, DAY_MS, HOUR_MS } from '../../../src/domain/dates';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { createId } from '../../../src/domain/ids';
import { postForm, publishInvitation, SAMPLE_CONTENT, toAnswerValues } from '../invitations';
import { uploadPhoto } from '../photos';
import { sendMutations } from '../projects';
import type { SampleData } from '../seedSampleData';

const GALLERY_VARIANTS = [6, 1, 8, 12, 10, 9];
const BUILDER_STEPS = ['photos', 'events', 'story', 'music', 'rsvp', 'gift', 'preview', 'publish'];

const WISHES = [
  { authorName: 'Cô Út Lan', text: 'Chúc hai con trăm năm hạnh phúc, luôn thương và nhường nhau.' },
  {
    authorName: 'Lớp 12A1 Nam Đàn',
    text: 'Cuối cùng lớp trưởng cũng chịu cưới! Cả lớp sẽ có mặt đông đủ.',
  },
  { authorName: 'Hồ Gia Bảo', text: 'Ngồi nhầm ghế mà đúng người. Chúc mừng ông bạn!' },
  {
    authorName: 'Chị Mai phòng kế toán',
    text: 'Thiệp xinh quá. Chúc hai em một đời bình yên bên nhau.',
  },
  {
    authorName: 'Bác Hùng',
    text: 'Mừng hai cháu nên duyên. Chúc gia đình nhỏ thuận hòa, sớm có tin vui.',
  },
  { authorName: 'Dương Hải Yến', text: 'Hà ơi, phải thật hạnh phúc nhé! Nhớ ném hoa về phía tớ.' },
];

const GENERAL_REPLIES = [
  { name: 'Phan Thanh Tùng', rsvp: 'yes', headcount: 2, note: 'Vợ mình ăn chay nhé.' },
  { name: 'Đỗ Mỹ Linh', rsvp: 'maybe', headcount: 1, note: '' },
  {
    name: 'Trịnh Quốc Khánh',
    rsvp: 'no',
    headcount: 1,
    note: 'Mình đang ở Nhật, hẹn Tết gặp hai bạn.',
  },
] as const;

export async function seedArea(sample: SampleData): Promise<void> {
  const { projectId, receptionId, weddingDate, people } = sample;
  const [coverId = '', ...gallery] = await Promise.all(
    [0, ...GALLERY_VARIANTS].map(variant => uploadPhoto(people.quan, variant)),
  );
  const url = await publishInvitation(people.quan, {
    projectId,
    fields: { ...SAMPLE_CONTENT, rsvpDeadline: addDays(weddingDate, -14) },
    mediaIds: { cover: [coverId], gallery },
  });
  await people.quan.call('invitation.updateSettings', {
    projectId,
    settings: { allowsGuestUploads: true, showsTables: true },
  });

  for (const [index, wish] of WISHES.entries()) {
    await postForm(`${url}/wishes`, wish, {
      now: Date.now() - (WISHES.length - index) * 5 * HOUR_MS,
    });
  }
  for (const { name, note, ...answer } of GENERAL_REPLIES) {
    await postForm(`${url}/rsvp`, {
      name,
      note,
      ...toAnswerValues({ ...answer, ceremonyId: receptionId }),
    });
  }

  const basePath = `/projects/${projectId}/invitation`;
  sample.links['Sample invitation'] = url;
  sample.screens.push(
    { name: 'InvitationHome', path: basePath, person: 'quan' },
    { name: 'InvitationBuilder', path: `${basePath}/edit`, person: 'quan' },
    ...BUILDER_STEPS.map(step => ({
      name: `InvitationBuilder-${step}`,
      path: `${basePath}/edit/${step}`,
      person: 'quan' as const,
    })),
    { name: 'InvitationReplies', path: `${basePath}/replies`, person: 'quan' },
    { name: 'InvitationWishes', path: `${basePath}/wishes`, person: 'quan' },
    { name: 'SendInvitations', path: `${basePath}/send`, person: 'quan' },
    {
      name: 'GuestInvitation',
      path: `${basePath}/guests/${await seedPersonalReplies(sample)}`,
      person: 'quan',
    },
    { name: 'PublicInvitation', path: new URL(url).pathname, person: 'quan' },
  );
}

/** Adds a guest who replies twice through her personal link, and resolves to her id. */
async function seedPersonalReplies({
  projectId,
  receptionId,
  people,
}: SampleData): Promise<string> {
  const guestId = createId();
  await sendMutations(people.quan, projectId, [
    buildCreate(
      'guests',
      {
        name: 'Nguyễn Thị Hường',
        salutation: 'Cô',
        side: 'groom',
        attendance: { [receptionId]: {} },
      },
      guestId,
    ),
  ]);
  const { url } = await people.quan.call('invitationLink.getPersonal', { projectId, guestId });
  await postForm(
    `${url}/rsvp`,
    toAnswerValues({ ceremonyId: receptionId, rsvp: 'maybe', headcount: 1 }),
    { now: Date.now() - 2 * DAY_MS },
  );
  await postForm(`${url}/rsvp`, {
    note: 'Cô chú sẽ đến sớm.',
    ...toAnswerValues({ ceremonyId: receptionId, rsvp: 'yes', headcount: 2 }),
  });
  return guestId;
}
