import { messages } from '../../src/i18n/messages';

const ALL_MESSAGES = Object.entries(messages).flatMap(([group, entries]) =>
  Object.entries(entries).map(([name, message]) => ({ key: `${group}.${name}`, ...message })),
);
const VIETNAMESE_LETTER = /[ăâđêôơưà-ãè-íò-õùúýĩũ\u1ea0-\u1ef9]/i;
/** Names and terms that stay Vietnamese in English. */
const UNTRANSLATED_TERMS = /Hai Họ|Tiếng Việt|chỉ|phân|cây|áo dài|Ông|Bà/g;

function listParameters(text) {
  return [...new Set(text.match(/{{\w+}}/g))].sort().join();
}

test('both languages of a message take the same parameters', () => {
  expect(ALL_MESSAGES.filter(({ vi, en }) => listParameters(vi) !== listParameters(en))).toEqual(
    [],
  );
});

test('no English message contains Vietnamese', () => {
  expect(
    ALL_MESSAGES.filter(({ en }) => VIETNAMESE_LETTER.test(en.replace(UNTRANSLATED_TERMS, ''))),
  ).toEqual([]);
});
