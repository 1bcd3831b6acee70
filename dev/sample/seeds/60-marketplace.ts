import { addDays, DAY_MS, HOUR_MS, toVietnamDate } from '../../../src/domain/dates';
import { addMarker } from '../community';
import { createPackage, createVendor, requestQuote } from '../marketplace';
import type { SamplePeople } from '../people';
import { uploadPhoto } from '../photos';
import type { SampleData } from '../seedSampleData';
import { SAMPLE_VENDORS, type SampleVendor } from '../vendors';

const REQUESTS = [
  {
    quoteId: 'anh-da-lat',
    pageId: 'moc-studio',
    packageId: 'moc-tron-goi',
    message: 'Tụi mình thích ảnh tự nhiên, ít tạo dáng. Studio còn lịch cuối tuần không?',
  },
  {
    quoteId: 'phim-cuoi',
    pageId: 'may-film',
    packageId: 'may-phim-anh',
    message: 'Mình cần quay từ lễ rước dâu buổi sáng đến hết tiệc tối.',
  },
  {
    quoteId: 'hoa-gia-tien',
    pageId: 'tiem-hoa-nang',
    packageId: 'nang-gia-tien',
    message: 'Nhà mình ngang 4 mét, muốn tông trắng và cam đào.',
  },
  {
    quoteId: 'tiec-ven-song',
    pageId: 'ben-xuan',
    packageId: 'ben-xuan-sum-vay',
    message: 'Sảnh ven sông còn trống buổi tối hôm đó không?',
  },
];

export async function seedArea(sample: SampleData): Promise<void> {
  const { people, screens } = sample;
  for (const vendor of SAMPLE_VENDORS) {
    await seedVendor(people, vendor);
  }
  await seedQuotes(sample);
  await addMarker(people.quan, 'saved', {
    targetType: 'page',
    targetId: 'moc-studio',
    label: 'Mộc Studio',
  });
  await addMarker(people.quan, 'saved', {
    targetType: 'package',
    targetId: 'moc-tron-goi',
    label: 'Trọn gói Đà Lạt',
  });

  screens.push(
    { name: 'Marketplace', path: '/marketplace', person: 'thuha' },
    { name: 'VendorPageAdmin', path: '/pages/tiem-hoa-nang', person: 'oanh' },
    { name: 'Package', path: '/packages/moc-tron-goi', person: 'quan' },
    {
      name: 'ComparePackages',
      path: '/compare?packageIds=moc-phong-su,moc-tron-goi,may-phim-anh',
      person: 'quan',
    },
    { name: 'EditVendor', path: '/pages/moc-studio/vendor', person: 'oanh' },
    { name: 'NewPackage', path: '/pages/moc-studio/new-package', person: 'oanh' },
    { name: 'EditPackage', path: '/packages/moc-tron-goi/edit', person: 'oanh' },
    {
      name: 'RequestQuote',
      path: '/pages/moc-studio/new-quote?packageId=moc-phong-su',
      person: 'quan',
    },
    { name: 'RequestQuoteNoProject', path: '/pages/may-film/new-quote', person: 'kiemduyet' },
    { name: 'QuoteInbox', path: '/pages/moc-studio/quotes', person: 'oanh' },
    { name: 'Quote', path: '/quotes/phim-cuoi', person: 'quan' },
    { name: 'QuoteForVendor', path: '/quotes/anh-da-lat', person: 'oanh' },
    { name: 'AnswerQuote', path: '/quotes/anh-da-lat/answer', person: 'oanh' },
    { name: 'AcceptQuote', path: '/quotes/phim-cuoi/accept', person: 'quan' },
  );
}

async function seedVendor(
  people: SamplePeople,
  { pageId, owner, page, provinces, photoVariants, packages }: SampleVendor,
): Promise<void> {
  const admin = people[owner];
  if (page) {
    await createVendor(admin, { ...page, pageId });
  }
  const portfolioIds = await Promise.all(photoVariants.map(variant => uploadPhoto(admin, variant)));
  await admin.call('vendor.update', { pageId, provinces, portfolioIds });
  for (const fields of packages) {
    await createPackage(admin, pageId, fields);
  }
}

/** Leaves one quote in each state. */
async function seedQuotes({
  people: { quan, oanh, chau },
  projectId,
  weddingDate,
}: SampleData): Promise<void> {
  const now = Date.now();
  const details = { date: weddingDate, province: 'TP. Hồ Chí Minh', tableCount: 36 } as const;
  for (const request of REQUESTS) {
    await requestQuote(quan, { ...request, projectId, details });
  }

  await chau.call('quote.decline', { quoteId: 'tiec-ven-song' }, { now: now - 3 * DAY_MS });
  await chau.call(
    'quote.answer',
    {
      quoteId: 'phim-cuoi',
      amount: 19_500_000,
      message: 'Bên em còn lịch ạ. Giá đã gồm đi lại và một máy quay thêm cho tiệc tối.',
    },
    { now: now - 2 * HOUR_MS },
  );

  const flowers = { quoteId: 'hoa-gia-tien', amount: 18_500_000 };
  await oanh.call(
    'quote.answer',
    { ...flowers, message: 'Tiệm dựng từ chiều hôm trước và dọn ngay sau lễ.' },
    { now: now - 2 * DAY_MS },
  );
  await quan.call(
    'quote.accept',
    {
      ...flowers,
      budgetItemId: 'decoration',
      schedule: {
        deposit: 5_000_000,
        depositDueDate: addDays(toVietnamDate(now), 7),
        balanceDueDate: weddingDate,
      },
    },
    { now: now - DAY_MS },
  );
}
