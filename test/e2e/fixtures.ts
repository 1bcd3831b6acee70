import { test as base, expect } from '@playwright/test';
import { isAppProblem, signInWithEmail } from '../../dev/scripts/browser';
import { renderPhoto } from '../../dev/sample/photos';

export const test = base.extend({
  /** Opens a page in a browser context of its own. An uncaught or logged error fails the test. */
  openBrowser: async ({ browser }, provideFixture) => {
    const contexts = [];
    const errors = [];
    await provideFixture(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', error => errors.push(error.error().stack));
      context.on('console', message => {
        if (isAppProblem(message)) {
          errors.push(message.text());
        }
      });
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },

  /** Opens the app at `path`, signed in as `account`. */
  openApp: async ({ openBrowser }, provideFixture) => {
    await provideFixture(async (account, path = '/') => {
      const page = await openBrowser();
      await signInWithEmail(page, account.email, path);
      return page;
    });
  },
});

export { expect };

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Screens below the top one stay in the document, so text must be filtered by visibility. */
export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export function fillField(scope, label, value) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(value);
}

/** Sets a date (YYYY-MM-DD) or time (HH:mm) field. */
export async function pickDate(page, label, value) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.locator('input[type=date], input[type=time]').fill(value);
  await pressButton(getSheet(page), 'Xong');
}

/** Runs `openChooser` and answers the file chooser that it opens. */
export async function chooseFiles(page, openChooser, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles(files);
}

export async function addPhotos(page, buttonName, photoCount) {
  const files = await Promise.all(
    Array.from({ length: photoCount }, async (_value, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await renderPhoto(index, 400),
    })),
  );
  await pressButton(page, buttonName);
  await chooseFiles(page, () => pressButton(page, 'Chọn từ thư viện'), files);
}
