import { appUrl, dataDirectory, sampleSummaryPath, standInsUrl } from '../environment';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { setInterval } from 'node:timers/promises';
import { runHourlyJobs } from '../../functions/src/runHourlyJobs';
import { MINUTE_MS } from '../../src/domain/dates';
import { SAMPLE_PASSWORD } from '../sample/accounts';
import { seedSampleData, type SampleSummary } from '../sample/seedSampleData';
import { createServerContext } from '../serverContext';
import { startBackend } from './backend';
import { serveDevelopmentApp } from './browserApp';
import { EMULATOR_LOG_PATH } from './emulators';
import { runWithCleanup } from './runWithCleanup';

const JOB_INTERVAL_MS = 5 * MINUTE_MS;

await runWithCleanup(async addCleanup => {
  // Without the summary, the directory holds at most the remains of an interrupted first start.
  if (!existsSync(sampleSummaryPath)) {
    await rm(dataDirectory, { recursive: true, force: true });
  }
  console.log('Starting the emulators…');
  const backend = await startBackend(addCleanup, dataDirectory);
  await backend.watchFunctions();
  await serveDevelopmentApp(addCleanup);
  printAddresses(await loadSampleData());

  // The emulator does not fire scheduled functions.
  for await (const runJobs of setInterval(JOB_INTERVAL_MS, runHourlyJobs)) {
    await runJobs(createServerContext()).catch(console.error);
  }
});

async function loadSampleData(): Promise<SampleSummary> {
  const { users } = await createServerContext().auth.listUsers(1);
  if (users.length === 0) {
    console.log('Creating the sample data…');
    const { links, screens } = await seedSampleData();
    await writeFile(sampleSummaryPath, JSON.stringify({ links, screens }));
  }
  return JSON.parse(await readFile(sampleSummaryPath, 'utf8'));
}

function printAddresses({ links }: SampleSummary): void {
  const lines = {
    App: appUrl,
    'Sample login': `quan@haiho.example / ${SAMPLE_PASSWORD}`,
    ...links,
    'Dev inbox': `${standInsUrl}/inbox`,
    'Server log': EMULATOR_LOG_PATH,
  };
  console.log('\nHai Họ is running. Ctrl-C stops it and keeps its data.\n');
  Object.entries(lines).forEach(([label, value]) => console.log(`  ${label.padEnd(22)}${value}`));
}
