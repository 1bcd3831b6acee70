import { expect, fillField, getSheet, getText, pressButton } from './fixtures';
import { getRow } from './planning/wedding';

/** Starts on the desk, with the party's sheet open. */
export async function confirmArrival(page, totalCount, buttonName = 'Xác nhận đã đến') {
  await fillField(getSheet(page), 'Tổng số người đã đến', String(totalCount));
  await pressButton(getSheet(page), buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function checkInGuest(page, name, totalCount) {
  await page.getByRole('searchbox').fill(name);
  await getRow(page, name).click();
  await confirmArrival(page, totalCount);
}

/** Starts on the desk, with the scanner open. */
export async function scanCode(page, text) {
  await fillField(page, 'QR code text', text);
  await page.keyboard.press('Enter');
}

/** Starts on the gift entry screen, and types wherever the focus is. `query` must match one guest. */
export async function recordGift(page, query, value, kind = 'Tiền mặt') {
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(query);
  await page.keyboard.press('Enter');
  if (kind !== 'Tiền mặt') {
    await page.getByRole('tab', { name: kind }).click();
    await page.getByRole('textbox').first().focus();
  }
  await page.keyboard.type(value);
  await page.keyboard.press('Enter');
  await expect(getText(page, /^Đã ghi: /)).toBeVisible();
}
