import { expect, fillField, pressButton } from './fixtures';

/** Sends the RSVP form. A personal link has no `name` to fill in, and one ceremony needs no `ceremonyTitle`. */
export async function sendReply(page, { name, ceremonyTitle, answer = 'Sẽ đến', headcount }) {
  const answerFields = page.locator('fieldset.answer', { hasText: ceremonyTitle });
  if (name) {
    await fillField(page, 'Họ và tên', name);
  }
  await answerFields.getByRole('radio', { name: answer }).check();
  if (headcount) {
    await answerFields.getByRole('combobox', { name: 'Số người' }).selectOption(String(headcount));
  }
  await pressButton(page, /^(Gửi xác nhận|Cập nhật trả lời)$/);
  await expect(page.getByText('Gia đình đã nhận được hồi âm')).toBeVisible();
}

export async function sendWish(page, authorName, text) {
  await fillField(page, 'Tên của quý khách', authorName);
  await fillField(page, 'Lời chúc', text);
  await pressButton(page, 'Gửi lời chúc');
  await expect(page.getByRole('blockquote')).toContainText(text);
}
