import { DAY_MS } from '../../../src/domain/dates';
import { createPost } from '../community';
import type { SampleData } from '../seedSampleData';

export async function seedArea({
  people: { dat, yen, chau, kiemduyet },
  screens,
}: SampleData): Promise<void> {
  const text =
    'Nhượng gấp suất tiệc 30 bàn, giá chỉ bằng một nửa. Ai cần chuyển cọc trước cho mình nhé.';
  const target = {
    targetType: 'post',
    targetId: await createPost(dat, { text }, { now: Date.now() - 6 * DAY_MS }),
  } as const;
  await yen.call('report.create', {
    ...target,
    reason: 'scam',
    note: 'Đòi chuyển cọc mà không cho xem hợp đồng.',
  });
  await chau.call('report.create', { ...target, reason: 'spam' });

  const { items } = await kiemduyet.call('moderation.listCases', { isOpen: true, cursor: null });
  screens.push(
    { name: 'Moderation', path: '/moderation', person: 'kiemduyet' },
    { name: 'ReportCase', path: `/moderation/${items[0]?.id}`, person: 'kiemduyet' },
  );
}
