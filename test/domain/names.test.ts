import { compareNames, matchesName } from '../../src/domain';
import { createGuestSearch } from '../../src/domain/planning/guestSearch';
import orderedNames from '../cases/name-order.json';
import searchCases from '../cases/name-search.json';

test.each(searchCases)('"$query" matches "$name": $matches', ({ name, query, matches }) => {
  expect(matchesName(name, query)).toBe(matches);
});

test.each(searchCases)(
  'the guest search for "$query" finds "$name": $matches',
  ({ name, query, matches }) => {
    const searchGuests = createGuestSearch([{ name, salutation: '', phone: null }]);

    expect(searchGuests(query)).toHaveLength(Number(matches));
  },
);

test.each(['0912 000', '+84912', '0001'])(
  'the guest search finds a phone number by "%s"',
  query => {
    const guest = { name: 'Lê Văn An', salutation: '', phone: '+84912000001' };

    expect(createGuestSearch([guest, { ...guest, phone: null }])(query)).toEqual([guest]);
  },
);

test.each(['NFC', 'NFD'])('%s names sort by given name', form => {
  const expected = orderedNames.map(name => name.normalize(form));

  expect([...expected].reverse().sort(compareNames)).toEqual(expected);
});

test('given names sort as in the Vietnamese collation of ICU', () => {
  const vowels = [...'aàảãáạăằắâầậeéêếiìoòôộơởuùưữyỹ'];
  const names = ['', 'D', 'Đ', 'T', 'Th'].flatMap(initial =>
    vowels.flatMap(vowel => ['', 'n', 'ng'].map(final => initial + vowel + final)),
  );

  expect([...names].sort(compareNames)).toEqual([...names].sort(new Intl.Collator('vi').compare));
});

test('a remark in parentheses is not the given name', () => {
  expect(compareNames('Lê Văn An (xóm trên)', 'Hồ Gia Bảo')).toBeLessThan(0);
});

test('a trailing emoji is not the given name', () => {
  expect(compareNames('Lê Văn An 🌸', 'Hồ Gia Bảo')).toBeLessThan(0);
});
