import { addDays } from '../../../src/domain/dates';
import { uploadPhoto } from '../photos';
import type { SampleData } from '../seedSampleData';
import { addEntry, createSpace } from '../spaces';

export async function seedArea({
  people: { quan, thuha },
  weddingDate,
  screens,
}: SampleData): Promise<void> {
  const spaceId = await createSpace(quan, thuha);
  await quan.call('space.setStartDate', { startDate: '2022-02-14' });
  await thuha.call('album.save', {
    albumId: 'private',
    ownerType: 'couple',
    ownerId: spaceId,
    title: 'Chỉ hai đứa',
  });
  await thuha.call('album.addItems', {
    albumId: 'private',
    mediaIds: [await uploadPhoto(thuha, 6)],
  });

  await Promise.all([
    addEntry(quan, {
      date: '2022-01-29',
      body: 'Chuyến tàu về Vinh ăn Tết, hai đứa ngồi nhầm ghế của nhau.',
      mediaIds: [await uploadPhoto(quan, 2)],
    }),
    addEntry(thuha, {
      title: 'Anh cầu hôn ở Đà Lạt',
      date: '2026-03-08',
      mediaIds: [await uploadPhoto(thuha, 0)],
    }),
    addEntry(thuha, {
      kind: 'idea',
      title: 'Cổng hoa bằng lá dừa',
      body: 'Giống đám cưới của ba mẹ ngày xưa.',
    }),
    addEntry(quan, { kind: 'plan', title: 'Trăng mật ở Phú Quốc', date: addDays(weddingDate, 5) }),
  ]);

  screens.push(
    { name: 'Space', path: '/space', person: 'quan' },
    { name: 'SpaceInvitation', path: '/space', person: 'bao' },
    { name: 'SpaceEntry', path: '/space/entries/memory', person: 'quan' },
    { name: 'LeaveSpace', path: '/space/leave', person: 'quan' },
  );
}
