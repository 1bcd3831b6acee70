import type { ConsoleMessage, LaunchOptions, Page } from '@playwright/test';
import { appUrl } from '../environment';
import { findChromium } from '../launcher/prerequisites';
import { SAMPLE_PASSWORD } from '../sample/accounts';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const SETTLE_INTERVAL_MS = 250;
const MAX_SETTLE_ATTEMPTS = 40;

/** Logged by the browser and by libraries, not by the app. */
const FOREIGN_LOG_PATTERNS = [
  /Failed to load resource|@firebase\/firestore|WebSocket|\[vite\]/, // Refused requests and lost connections.
  /BackHandler is not supported|useNativeDriver|props\.pointerEvents|"shadow\*"|TouchableWithoutFeedback|InteractionManager|element\.ref/, // Libraries on react-native-web.
];

export function isAppProblem(message: ConsoleMessage): boolean {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !FOREIGN_LOG_PATTERNS.some(pattern => pattern.test(message.text()))
  );
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // No host name resolves, so the browser reaches only the loopback address.
    args: [
      '--disable-quic',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}

/** Signs in through the screens, in Vietnamese, and resolves once `path` is open. */
export async function signInWithEmail(
  page: Page,
  email: string,
  path: string = '/',
): Promise<void> {
  await page.goto(`${appUrl}${path}`);
  await page.getByRole('button', { name: 'Đăng nhập bằng email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Mật khẩu' }).fill(SAMPLE_PASSWORD);
  await page.getByRole('button', { name: 'Đăng nhập', exact: true }).click();
  await page
    .getByRole('tab', { name: 'Đám cưới', includeHidden: true })
    .first()
    .waitFor({ state: 'attached' });
}

/** Opens `path` without reloading the app, as a link does on the phone. */
export function navigateInApp(page: Page, path: string): Promise<void> {
  return page.evaluate(url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Resolves once no spinner is in the viewport and the page has stopped changing. */
export async function waitForContent(page: Page): Promise<void> {
  let previousHtml = '';
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const html = await page.innerHTML('body');
    const spinnerTops = await page
      .getByRole('progressbar', { name: /^(Đang tải|Loading)$/ })
      .evaluateAll(spinners => spinners.map(spinner => spinner.getBoundingClientRect().top));
    if (html === previousHtml && spinnerTops.every(top => top > PHONE_VIEWPORT.height)) {
      return;
    }
    previousHtml = html;
  }
}
