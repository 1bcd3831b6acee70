import { range } from 'es-toolkit';
import { addGuestMedia } from '../../functions/src/media/guestMedia';
import { addDays, toVietnamDate } from '../../src/domain/dates';
import { buildCheckIn } from '../../src/domain/desk/arrivals';
import { buildCreate } from '../../src/domain/edits/mutations';
import { createId } from '../../src/domain/ids';
import { getWeddingAlbum } from '../../src/domain/media/album';
import { buildAttendanceUpdate } from '../../src/domain/planning/guestMutations';
import type { GiftFields } from '../../src/domain/project/gift';
import { createServerContext } from '../serverContext';
import type { Account } from './accounts';
import { postForm, publishInvitation, SAMPLE_CONTENT } from './invitations';
import { uploadPhoto } from './photos';
import { seedReception } from './planning/receptions';
import { createProject, readEntities, sendMutations, type CreatedProject } from './projects';

const GIFTS: Partial<GiftFields>[] = [
  { amount: 500_000 },
  { amount: 1_000_000 },
  { kind: 'transfer', amount: 2_000_000 },
  { kind: 'gold', goldHundredths: 50, note: 'Nhẫn trơn' },
  { amount: 1_500_000 },
  { kind: 'transfer', amount: 1_000_000 },
  { amount: 3_000_000 },
  { kind: 'present', note: 'Bộ ấm trà Bát Tràng' },
];

const WISHES = [
  {
    authorName: 'Dì Sáu',
    text: 'Chúc hai con đầu bạc răng long, nhà lúc nào cũng đầy tiếng cười.',
  },
  {
    authorName: 'Hội bạn Cần Thơ',
    text: 'Lo đám cưới cho bao nhiêu người, nay mới tới lượt Oanh. Hạnh phúc nha!',
  },
];

/** A small wedding that took place a month ago. Resolves to its project id. */
export async function seedPastWedding(owner: Account, guest: Account): Promise<string> {
  const project = await createProject(owner, {
    title: 'Hoàng Phúc & Kim Oanh',
    weddingDate: addDays(toVietnamDate(Date.now()), -30),
    receptionTitle: 'Thành hôn',
  });
  await seedGuests(owner, project);
  await seedPhotos(owner, guest, project);
  await seedWishes(owner, project);
  return project.projectId;
}

async function seedGuests(
  owner: Account,
  { projectId, receptionId: ceremonyId }: CreatedProject,
): Promise<void> {
  await seedReception(owner, projectId, {
    ceremonyId,
    side: 'bride',
    tableName: 'Bàn',
    tableCount: 6,
    capacity: 10,
  });
  const mutations = (await readEntities(projectId, 'guests')).flatMap((guest, index) => {
    const attendance = guest.attendance[ceremonyId];
    return attendance?.rsvp === 'yes'
      ? [
          ...buildCheckIn(guest, ceremonyId, [], attendance.headcount),
          buildCreate('gifts', {
            ...GIFTS[index % GIFTS.length],
            guestId: guest.id,
            giverName: guest.name,
            side: guest.side,
            ceremonyId,
          }),
        ]
      : [buildAttendanceUpdate(guest, ceremonyId, { rsvp: 'no' })];
  });
  await sendMutations(owner, projectId, [
    ...mutations,
    buildCreate('budgetItems', {
      category: 'Tiệc cưới',
      estimated: 24_000_000,
      actual: 25_200_000,
    }),
  ]);
}

async function seedPhotos(
  owner: Account,
  guest: Account,
  { projectId, receptionId }: CreatedProject,
): Promise<void> {
  const albumId = createId();
  await owner.call('project.setCover', { projectId, mediaId: await uploadPhoto(owner, 6) });
  await owner.call('album.save', {
    albumId,
    ownerType: 'project',
    ownerId: projectId,
    title: 'Tiệc bên sông Hậu',
    ceremonyId: receptionId,
  });
  await owner.call('album.addItems', {
    albumId,
    mediaIds: await Promise.all(range(1, 4).map(variant => uploadPhoto(owner, variant))),
  });

  const mediaIds = await Promise.all(range(8, 11).map(variant => uploadPhoto(guest, variant)));
  for (const mediaId of mediaIds) {
    await addGuestMedia(createServerContext(), {
      projectId,
      uploaderId: guest.id,
      uploaderName: guest.displayName,
      mediaId,
    });
  }
  await owner.call('album.approveItems', { albumId: getWeddingAlbum(projectId).id, mediaIds });
}

async function seedWishes(owner: Account, { projectId }: CreatedProject): Promise<void> {
  const url = await publishInvitation(owner, {
    projectId,
    fields: {
      groom: {
        ...SAMPLE_CONTENT.groom,
        father: 'Ông Trương Văn Lộc',
        shortName: 'Hoàng Phúc',
        fullName: 'Trương Hoàng Phúc',
      },
      bride: {
        ...SAMPLE_CONTENT.bride,
        father: 'Ông Lâm Văn Tài',
        shortName: 'Kim Oanh',
        fullName: owner.displayName,
      },
    },
  });
  for (const wish of WISHES) {
    await postForm(`${url}/wishes`, wish);
  }
}
