import { range, uniq } from 'es-toolkit';
import { createAccount } from '../../../dev/sample/accounts';
import { addMarker } from '../../../dev/sample/community';
import { blockUser } from '../../../dev/sample/friends';
import { createPackage, createVendor } from '../../../dev/sample/marketplace';
import { uploadPhoto } from '../../../dev/sample/photos';
import { createServerContext } from '../../../dev/serverContext';
import { reportTargets } from '../../../functions/src/community/reportTargets';
import { toTimestamp } from '../../../src/domain/dates';
import { createAccounts, getIds, listAllItems } from '../../support/community';
import { getRefusalCode } from '../../support/refusals';
import { isObjectStored } from '../../support/storedData';

describe('browsing', () => {
  let reader;

  beforeAll(async () => {
    const owner = await createAccount();
    reader = await createAccount();
    await createVendor(owner, { pageId: 'studio', name: 'Mộc Studio' });
    await owner.call('vendor.update', {
      pageId: 'studio',
      provinces: ['Nghệ An'],
      portfolioIds: [],
    });
    await createPackage(owner, 'studio', { priceFrom: 12_000_000 });
    await createPackage(owner, 'studio', {
      packageId: 'offered',
      priceFrom: 60_000_000,
      offer: { text: 'Giảm 10%', endDate: '2090-05-01' },
    });
    await createVendor(owner, { pageId: 'florist', name: 'Hoa Đà Lạt', topic: 'decoration' });
    await createPackage(owner, 'florist', { priceFrom: 3_000_000 });
    await createVendor(owner, { pageId: 'blog', name: 'Mộc kể chuyện', isVendor: false });
  });

  test.each([
    [{}, ['florist', 'studio']],
    [{ topic: 'decoration' }, ['florist']],
    [{ province: 'Nghệ An' }, ['florist', 'studio']],
    [{ province: 'Huế' }, ['florist']],
    [{ priceRange: 'from50' }, ['studio']],
    [{ priceRange: 'from15To50' }, []],
    [{ hasOffer: true }, ['studio']],
    [
      { topic: 'photography', province: 'Nghệ An', priceRange: 'from5To15', hasOffer: true },
      ['studio'],
    ],
    [{ query: 'moc' }, ['studio']],
    [{ query: 'LAT da' }, ['florist']],
    [{ query: 'moc', province: 'Huế' }, []],
    [{ query: 'hoa', hasOffer: true }, []],
  ])('the filter %j lists %j', async (filter, expectedIds) => {
    expect(getIds(await listAllItems(reader, 'vendor.list', filter)).sort()).toEqual(expectedIds);
  });

  test('a vendor starts from its lowest price', async () => {
    expect((await reader.call('vendor.get', { pageId: 'studio' })).lowestPrice.priceFrom).toBe(
      12_000_000,
    );
  });

  test.each([
    ['2090-05-01', '23:59', true],
    ['2090-05-02', '00:00', false],
  ])('on %s at %s in Vietnam, whether the offer is shown is %s', async (date, time, isShown) => {
    const overrides = { now: toTimestamp(date, time) };
    const { offer } = await reader.call('package.get', { packageId: 'offered' }, overrides);
    const { items } = await reader.call('vendor.list', { hasOffer: true }, overrides);
    expect([offer !== null, items.length > 0]).toEqual([isShown, isShown]);
  });
});

test('paging lists each vendor once', async () => {
  const owners = await createAccounts(3);
  await Promise.all(
    owners.map(async owner => {
      for (const index of range(8)) {
        await createVendor(owner, { name: `Xe hoa ${index}`, topic: 'transport' });
      }
    }),
  );
  const ids = getIds(await listAllItems(owners[0], 'vendor.list', { topic: 'transport' }));
  expect([ids.length, uniq(ids).length]).toEqual([24, 24]);
});

describe('a saved vendor with a saved package', () => {
  let owner;
  let reader;
  let pageId;
  let packageId;

  beforeEach(async () => {
    [owner, reader] = await createAccounts(2);
    pageId = await createVendor(owner, { name: owner.id });
    packageId = await createPackage(owner, pageId);
    await addMarker(reader, 'saved', { targetType: 'page', targetId: pageId, label: '' });
    await addMarker(reader, 'saved', { targetType: 'package', targetId: packageId, label: '' });
  });

  async function countAppearances() {
    const lists = await Promise.all([
      listAllItems(reader, 'vendor.list', { query: owner.id }),
      listAllItems(reader, 'saved.listVendors', {}),
      listAllItems(reader, 'saved.listPackages', {}),
      reader.call('package.list', { packageIds: [packageId] }),
    ]);
    return lists.map(list => list.length);
  }

  test('appears in search, both saved lists and the comparison', async () => {
    expect(await countAppearances()).toEqual([1, 1, 1, 1]);
  });

  test.each([
    ['its owner blocks the reader', () => blockUser(owner, reader)],
    [
      'the reader hides it',
      () => addMarker(reader, 'hidden', { targetType: 'page', targetId: pageId, label: '' }),
    ],
    [
      'a moderator hides it',
      () => reportTargets.page.setHidden(createServerContext(), pageId, true),
    ],
    [
      'it stops being a vendor',
      () => createVendor(owner, { pageId, name: owner.id, isVendor: false }),
    ],
    ['its owner deletes their account', () => owner.call('account.delete', {})],
  ])('appears nowhere after %s', async (_title, applyChange) => {
    await applyChange();
    expect(await countAppearances()).toEqual([0, 0, 0, 0]);
  });

  test.each(['package.save', 'package.delete', 'vendor.update'])(
    'refuses %s from a non-admin',
    async operation => {
      const input = { pageId, packageId, name: 'Gói', priceFrom: 1, portfolioIds: [] };
      expect(await getRefusalCode(reader.call(operation, input))).toBe('forbidden');
    },
  );

  test('cannot lose its package to another vendor', async () => {
    expect(
      await getRefusalCode(createPackage(reader, await createVendor(reader), { packageId })),
    ).toBe('forbidden');
  });

  test('has no price after its last package is deleted', async () => {
    await owner.call('package.delete', { pageId, packageId });
    expect(await reader.call('vendor.get', { pageId })).toMatchObject({
      lowestPrice: null,
      packages: [],
    });
  });

  test('loses its portfolio files with its Page', async () => {
    const photoId = await uploadPhoto(owner);
    await owner.call('vendor.update', { pageId, portfolioIds: [photoId] });
    await owner.call('page.delete', { pageId });
    expect(await isObjectStored(photoId)).toBe(false);
  });
});
