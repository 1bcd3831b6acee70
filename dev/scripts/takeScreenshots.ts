// Usage, while `npm run dev` runs: npm run screenshots [-- --width 390 --language vi NAME...]
// Writes .screenshots/<language>-<width>/<name>.png, and reports console errors and accessibility findings.
import { appUrl, sampleSummaryPath } from '../environment';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium, type Page } from '@playwright/test';
import { groupBy } from 'es-toolkit';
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

const { values, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['320', '390', '820'] },
    language: { type: 'string', multiple: true, default: ['vi', 'en'] },
  },
});
const summary: SampleSummary = JSON.parse(await readFile(sampleSummaryPath, 'utf8'));
const screens = summary.screens.filter(({ name }) => names.length === 0 || names.includes(name));
const findings = new Set<string>();
const browser = await chromium.launch(getLaunchOptions());

for (const [person, ownScreens] of Object.entries(groupBy(screens, screen => screen.person))) {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT });
  const page = await context.newPage();
  page.on(
    'console',
    message => isAppProblem(message) && findings.add(`${page.url()}: ${message.text()}`),
  );
  await signInWithEmail(page, `${person}@haiho.example`);

  for (const language of values.language) {
    await page.evaluate(
      value => localStorage.setItem('preferences/language', JSON.stringify(value)),
      language,
    );
    await page.goto(`${appUrl}/me`);
    await waitForContent(page);
    for (const { name, path } of ownScreens) {
      await navigateInApp(page, path);
      await waitForContent(page);
      await captureScreen(page, name, language);
      await checkAccessibility(page, name);
    }
  }
  await context.close();
}
await browser.close();

console.log([`Captured ${screens.length} screens in .screenshots`, ...findings].join('\n'));
process.exitCode = findings.size > 0 ? 1 : 0;

async function captureScreen(page: Page, name: string, language: string): Promise<void> {
  for (const width of values.width) {
    await page.setViewportSize({ ...PHONE_VIEWPORT, width: Number(width) });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `.screenshots/${language}-${width}/${name}.png` });
  }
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
