import { expect, pressButton } from './fixtures';

export async function continueToStep(page, title) {
  await pressButton(page, 'Tiếp tục');
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}
