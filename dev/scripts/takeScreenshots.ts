// Usage, while `npm run dev` runs: npm run screenshots [-- --width 390 --language vi NAME_PREFIX...]
// Writes .screenshots/<language>-<width>/<name>.png, and reports console errors and accessibility findings.
import { appUrl, sampleSummaryPath } from '../environment';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium, type Page } from '@playwright/test';
import { groupBy } from 'es-toolkit';
import { runWithCleanup } from '../launcher/runWithCleanup';
import { seedEmptySample } from '../sample/emptySample';
import type { SampleSummary } from '../sample/seedSampleData';
import {
  getLaunchOptions,
  isAppProblem,
  navigateInApp,
  PHONE_VIEWPORT,
  signInWithEmail,
  waitForContent,
} from './browser';

const SETTLE_DELAY_MS = 400;

const { values, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['320', '390', '820'] },
    language: { type: 'string', multiple: true, default: ['vi', 'en'] },
  },
});
const summary: SampleSummary = JSON.parse(await readFile(sampleSummaryPath, 'utf8'));
const findings = new Set<string>();

await runWithCleanup(async addCleanup => {
  const emptySample = await seedEmptySample();
  addCleanup(emptySample.deleteAccounts);
  const browser = await chromium.launch(getLaunchOptions());
  addCleanup(() => browser.close());

  const screens = [...summary.screens, ...emptySample.screens].filter(
    ({ name }) => prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
  );
  for (const [person, ownScreens] of Object.entries(groupBy(screens, screen => screen.person))) {
    const context = await browser.newContext({ viewport: PHONE_VIEWPORT });
    const page = await context.newPage();
    page.on(
      'console',
      message => isAppProblem(message) && findings.add(`${page.url()}: ${message.text()}`),
    );
    await signInWithEmail(page, `${person}@haiho.example`);

    for (const language of values.language) {
      await setLanguage(page, language);
      for (const { name, path } of ownScreens) {
        await navigateInApp(page, path);
        await captureScreen(page, name, language);
        // A path with a query selects one segment of a screen that has an entry of its own.
        if (!path.includes('?')) {
          await captureOtherSegments(page, name, language);
        }
      }
    }
    await context.close();
  }

  console.log(`Captured ${screens.length} screens in .screenshots`);
  if (findings.size > 0) {
    throw new Error([...findings].join('\n'));
  }
});

async function setLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate(
    value => localStorage.setItem('preferences/language', JSON.stringify(value)),
    language,
  );
  await page.goto(`${appUrl}/me`);
  await waitForContent(page);
}

/** Captures each segment that is not selected as `<name>-<position>`. */
async function captureOtherSegments(page: Page, name: string, language: string): Promise<void> {
  // The tabs of the bottom bar are links.
  const segmentBar = page
    .getByRole('tablist')
    .filter({ hasNot: page.locator('a') })
    .first();
  const segments = segmentBar.getByRole('tab');
  const selectionStates = await segments.evaluateAll(tabs => tabs.map(tab => tab.ariaSelected));
  for (const [index, selectionState] of selectionStates.entries()) {
    if (selectionState !== 'true') {
      await segments.nth(index).click();
      await captureScreen(page, `${name}-${index + 1}`, language);
    }
  }
}

async function captureScreen(page: Page, name: string, language: string): Promise<void> {
  await waitForContent(page);
  for (const frame of page.mainFrame().childFrames()) {
    await frame.waitForURL(/^http/);
  }
  for (const width of values.width) {
    await page.setViewportSize({ ...PHONE_VIEWPORT, width: Number(width) });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `.screenshots/${language}-${width}/${name}.png` });
  }
  await checkAccessibility(page, name);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .forEach(({ id, nodes }) => findings.add(`${name}: ${id}: ${nodes[0]?.html.slice(0, 200)}`));
}
