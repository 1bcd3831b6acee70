import { expect, fillField, pressButton } from './fixtures';

/** Sends the RSVP form of a page with one ceremony. A personal link has no `name` to fill in. */
export async function sendReply(page, { name, answer = 'Sẽ đến', headcount }) {
  if (name) {
    await fillField(page, 'Họ và tên', name);
  }
  await page.getByRole('radio', { name: answer }).check();
  if (headcount) {
    await page.getByRole('combobox', { name: 'Số người' }).selectOption(String(headcount));
  }
  await pressButton(page, /^(Gửi xác nhận|Cập nhật trả lời)$/);
  await expect(page.getByText('Gia đình đã nhận được hồi âm')).toBeVisible();
}
