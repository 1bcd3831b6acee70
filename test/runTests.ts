// Usage: npm test [-- [--attach] [suite [arguments for Jest or Playwright]]]
// With --attach, the tests use the running `npm run dev` instead of starting their own emulators.
import './support/defaultPortOffset';
import { execa } from 'execa';
import { startBackend } from '../dev/launcher/backend';
import { serveProductionApp } from '../dev/launcher/browserApp';
import { runWithCleanup } from '../dev/launcher/runWithCleanup';

const ALL_SUITES = ['domain', 'screens', 'rules', 'functions', 'e2e'];

const isAttached = process.argv.includes('--attach');
const [suite, ...runnerArguments] = process.argv
  .slice(2)
  .filter(argument => argument !== '--attach');
const suites = suite ? [suite] : ALL_SUITES;
const jestSuites = suites.filter(name => name !== 'e2e');
const runCommand = execa({ stdio: 'inherit', preferLocal: true, reject: false });

await runWithCleanup(async addCleanup => {
  if (suite && !ALL_SUITES.includes(suite)) {
    throw new Error(`Unknown suite "${suite}"; expected one of ${ALL_SUITES.join(', ')}`);
  }
  if (!isAttached && suite !== 'domain') {
    await startBackend(addCleanup);
  }
  const results = [];
  if (jestSuites.length > 0) {
    results.push(await runCommand('jest', [...runnerArguments, '--selectProjects', ...jestSuites]));
  }
  if (suites.includes('e2e')) {
    if (!isAttached) {
      await serveProductionApp(addCleanup);
    }
    results.push(await runCommand('playwright', ['test', '--project=e2e', ...runnerArguments]));
  }
  if (results.some(result => result.failed)) {
    throw new Error('Tests failed');
  }
});
