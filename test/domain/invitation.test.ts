import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { toTimestamp } from '../../src/domain/dates';
import { createInitialContent, getCoupleNames } from '../../src/domain/invitation/content';
import {
  getAddressedName,
  isRsvpOpen,
  selectMainCeremony,
} from '../../src/domain/invitation/invitation';
import { extractInvitationToken } from '../../src/domain/invitation/links';
import {
  colorIdSchema,
  getCoverPalette,
  getPaperPalette,
  themeIdSchema,
} from '../../src/domain/invitation/themes';

extend([a11yPlugin]);

const TOKEN = 'AbCdEfGhIj0123456789';

test.each([
  `https://haiho.example/i/${TOKEN}`,
  `http://127.0.0.1:7101/i/${TOKEN}/`,
  ` https://haiho.example/i/${TOKEN}?utm_source=zalo#rsvp\n`,
  `haiho://i/${TOKEN}`,
])('the token is extracted from %j', link => {
  expect(extractInvitationToken(link)).toBe(TOKEN);
});

test.each([TOKEN, `https://haiho.example/i/${TOKEN}x`, 'https://haiho.example/i/short', ''])(
  '%j is not an invitation link',
  text => {
    expect(extractInvitationToken(text)).toBeNull();
  },
);

test('replies stay open until the deadline day ends in Vietnam', () => {
  expect(isRsvpOpen('published', '2027-11-06', toTimestamp('2027-11-06', '23:59'))).toBe(true);
  expect(isRsvpOpen('published', '2027-11-06', toTimestamp('2027-11-07', '00:00'))).toBe(false);
});

test.each([
  ['Bác', 'Hùng', 'Bác Hùng'],
  ['Bác', 'bác Hùng', 'bác Hùng'],
  ['Cô', 'Công Thị Lan', 'Cô Công Thị Lan'],
  ['', 'Lê Văn An', 'Lê Văn An'],
])('"%s" and "%s" are addressed as "%s"', (salutation, name, expected) => {
  expect(getAddressedName({ salutation, name })).toBe(expected);
});

test.each([
  ['Minh Quân & Thu Hà', 'Minh Quân & Thu Hà'],
  ['Đám cưới Quân và Hà', 'Quân & Hà'],
  ['Đám cưới của tôi', ''],
])('the project title "%s" suggests the names "%s"', (title, expected) => {
  expect(getCoupleNames(createInitialContent({ title }, []))).toBe(expected);
});

test.each([
  ['2027-10-01', '2027-11-13'],
  ['2027-11-14', '2027-11-20'],
  ['2027-12-01', '2027-11-20'],
])('on %s the cover shows the ceremony of %s', (today, expectedDate) => {
  const ceremonies = [
    { type: 'engagement', date: '2027-10-30' },
    { type: 'reception', date: '2027-11-13' },
    { type: 'reception', date: '2027-11-20' },
  ];

  expect(selectMainCeremony(ceremonies, toTimestamp(today)).date).toBe(expectedDate);
});

test.each(themeIdSchema.options)(
  'text in the %s theme has a contrast of 4.5 in every color',
  themeId => {
    const contrasts = colorIdSchema.options
      .flatMap(colorId => [
        getCoverPalette({ themeId, colorId }),
        getPaperPalette({ themeId, colorId }),
      ])
      .flatMap(({ text, accent, background }) =>
        [text, accent].map(color => colord(color).contrast(background)),
      );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
