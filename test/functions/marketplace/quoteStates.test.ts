import { requestQuote } from '../../../dev/sample/marketplace';
import { readEntities, sendMutations } from '../../../dev/sample/projects';
import { buildCreate, buildUpdate } from '../../../src/domain/edits/mutations';
import { AMOUNT, createParties, createQuote } from '../../support/marketplace';
import { getRefusalCode } from '../../support/refusals';
import { listNotifications } from '../../support/storedData';

describe('transitions', () => {
  let parties;
  beforeAll(async () => {
    parties = await createParties();
  });

  test.each([
    ['requested', 'vendor', 'answer', 'answered', null],
    ['requested', 'vendor', 'accept', 'requested', 'forbidden'],
    ['requested', 'vendor', 'decline', 'declined', null],
    ['requested', 'couple', 'answer', 'requested', 'forbidden'],
    ['requested', 'couple', 'accept', 'requested', 'quoteNotAnswered'],
    ['requested', 'couple', 'decline', 'declined', null],
    ['answered', 'vendor', 'answer', 'answered', null],
    ['answered', 'vendor', 'accept', 'answered', 'forbidden'],
    ['answered', 'vendor', 'decline', 'declined', null],
    ['answered', 'couple', 'answer', 'answered', 'forbidden'],
    ['answered', 'couple', 'accept', 'accepted', null],
    ['answered', 'couple', 'decline', 'declined', null],
    ['accepted', 'vendor', 'answer', 'accepted', 'quoteClosed'],
    ['accepted', 'vendor', 'accept', 'accepted', 'forbidden'],
    ['accepted', 'vendor', 'decline', 'accepted', 'quoteClosed'],
    ['accepted', 'couple', 'answer', 'accepted', 'forbidden'],
    ['accepted', 'couple', 'accept', 'accepted', null],
    ['accepted', 'couple', 'decline', 'accepted', 'quoteClosed'],
    ['declined', 'vendor', 'answer', 'declined', 'quoteClosed'],
    ['declined', 'vendor', 'accept', 'declined', 'forbidden'],
    ['declined', 'vendor', 'decline', 'declined', null],
    ['declined', 'couple', 'answer', 'declined', 'forbidden'],
    ['declined', 'couple', 'accept', 'declined', 'quoteClosed'],
    ['declined', 'couple', 'decline', 'declined', null],
  ])(
    'from %s, the %s calling %s ends in %s (refusal: %s)',
    async (state, party, action, expectedState, expectedCode) => {
      const quoteId = await createQuote(parties, state);
      const code = await getRefusalCode(
        parties[party].call(`quote.${action}`, { quoteId, amount: AMOUNT }),
      );
      const quote = await parties.couple.call('quote.get', { quoteId });
      expect([quote.state, code]).toEqual([expectedState, expectedCode]);
    },
  );
});

describe('an answered quote', () => {
  const schedule = {
    deposit: 4_000_000,
    depositDueDate: '2030-10-01',
    balanceDueDate: '2030-11-20',
  };
  let parties;
  let couple;
  let vendor;
  let projectId;
  let quoteId;

  beforeEach(async () => {
    parties = await createParties();
    ({ couple, vendor, projectId } = parties);
    quoteId = await createQuote(parties, 'answered');
  });

  const acceptQuote = fields => couple.call('quote.accept', { quoteId, amount: AMOUNT, ...fields });

  test('a double tap on accept writes one item, one vendor and one schedule', async () => {
    await Promise.all([acceptQuote({ schedule }), acceptQuote({ schedule })]);

    const vendors = await readEntities(projectId, 'vendors');
    expect(vendors).toMatchObject([{ name: 'Mộc Studio', pageId: parties.pageId }]);
    expect(await readEntities(projectId, 'budgetItems')).toMatchObject([
      { category: 'Chụp ảnh cưới', actual: AMOUNT, quoteId, vendorId: vendors[0].id },
    ]);
    expect(await readEntities(projectId, 'payments')).toMatchObject([
      { amount: 11_000_000, dueDate: '2030-11-20' },
      { amount: 4_000_000, dueDate: '2030-10-01' },
    ]);
  });

  test('accepting fills a chosen item and keeps its estimate', async () => {
    await sendMutations(couple, projectId, [
      buildCreate('budgetItems', { category: 'Ảnh', estimated: 20_000_000 }, 'photos'),
    ]);
    await acceptQuote({ budgetItemId: 'photos' });
    expect(await readEntities(projectId, 'budgetItems')).toMatchObject([
      { id: 'photos', estimated: 20_000_000, actual: AMOUNT, quoteId },
    ]);
  });

  test('accepting does not overwrite an actual cost', async () => {
    await sendMutations(couple, projectId, [
      buildCreate('budgetItems', { category: 'Ảnh', actual: 1 }, 'photos'),
    ]);
    expect(await getRefusalCode(acceptQuote({ budgetItemId: 'photos' }))).toBe('budgetItemFilled');
  });

  test('an amount that changed a moment before is not accepted', async () => {
    await vendor.call('quote.answer', { quoteId, amount: AMOUNT + 1 });
    expect(await getRefusalCode(acceptQuote())).toBe('quoteAmountChanged');
    expect(await readEntities(projectId, 'budgetItems')).toEqual([]);
  });

  test('the accepted amount cannot be edited in the budget', async () => {
    await acceptQuote();
    const [item] = await readEntities(projectId, 'budgetItems');
    expect(
      await getRefusalCode(
        sendMutations(couple, projectId, [buildUpdate('budgetItems', item, { actual: 1 })]),
      ),
    ).toBe('quoteAmountFixed');
  });

  test('it keeps its package and can be accepted after the package is deleted', async () => {
    await vendor.call('package.delete', { pageId: parties.pageId, packageId: parties.packageId });
    await acceptQuote();
    expect(await couple.call('quote.listForProject', { projectId })).toMatchObject([
      { state: 'accepted', servicePackage: { name: 'Phóng sự cưới' } },
    ]);
  });

  test('a retried request does not reset it', async () => {
    await requestQuote(couple, { quoteId, projectId, pageId: parties.pageId });
    expect((await couple.call('quote.get', { quoteId })).state).toBe('answered');
  });

  test('each step notifies the other party once', async () => {
    await acceptQuote();
    await acceptQuote();
    const expected = [{ link: `/quotes/${quoteId}`, eventCount: 1 }];
    expect(await listNotifications(vendor, 'quoteRequested')).toMatchObject(expected);
    expect(await listNotifications(couple, 'quoteAnswered')).toMatchObject(expected);
    expect(await listNotifications(vendor, 'quoteAccepted')).toMatchObject(expected);
  });

  test.each([
    ['couple', 'vendor'],
    ['vendor', 'couple'],
  ])('a decline by the %s notifies the %s', async (party, otherParty) => {
    await parties[party].call('quote.decline', { quoteId });
    expect(await listNotifications(parties[otherParty], 'quoteDeclined')).toHaveLength(1);
  });

  test('deleting the Page declines it and notifies the couple', async () => {
    await vendor.call('page.delete', { pageId: parties.pageId });
    expect(await couple.call('quote.get', { quoteId })).toMatchObject({
      state: 'declined',
      declinedBy: 'vendor',
    });
    expect(await listNotifications(couple, 'quoteDeclined')).toHaveLength(1);
  });
});
