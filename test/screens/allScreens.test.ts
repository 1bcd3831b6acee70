import { fork } from 'node:child_process';
import { setTimeout as waitRealTime } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createId } from '../../src/domain/ids';
import { i18n } from '../../src/i18n';
import { areaRoutes } from '../../src/navigation/routes';
import { mountApp } from './support/renderApp';

const TAB_NAMES = ['Feed', 'Discover', 'Projects', 'Chats', 'Me'];
const POLL_INTERVAL_MS = 20;
const SEED_TIMEOUT_MS = 300_000;

const pendingRequests = new Map();
let backend, sampleScreens;

function callBackend(method, ...parameters) {
  return new Promise((resolve, reject) => {
    const requestId = createId();
    pendingRequests.set(requestId, ({ result, error }) =>
      error ? reject(error) : resolve(result),
    );
    backend.send({ requestId, method, parameters });
  });
}

beforeAll(async () => {
  backend = fork('test/screens/support/sampleBackend.ts', {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, HAIHO_PROJECT_ID: `demo-${createId().toLowerCase()}` },
  });
  backend.on('message', response => {
    // Parsed again, so that the objects belong to this test's realm.
    pendingRequests.get(response.requestId)(JSON.parse(JSON.stringify(response)));
    pendingRequests.delete(response.requestId);
  });
  sampleScreens = (await callBackend('seedSampleData')).screens;
}, SEED_TIMEOUT_MS);

afterAll(() => backend.kill());

function createSampleApi(userId) {
  // The sync cursor's filter is left out, because a Date does not survive JSON and the cache is empty.
  const fetchItems = async ({ parseItem, filters = [], ...source }) =>
    (
      await callBackend('readSource', {
        ...source,
        filters: filters.filter(([, , value]) => !(value instanceof Date)),
      })
    ).map(data => parseItem(data));
  return {
    watchIdentity: listener => listener({ userId, email: `${userId}@haiho.example`, phone: null }),
    hasModeratorRole: async () => false,
    callOperation: (operation, input) => callBackend('callOperation', userId, operation, input),
    fetchItems,
    watchItems(source, observer) {
      fetchItems(source).then(items => observer.onItems(items, items));
      return noop;
    },
  };
}

async function waitForIdleBackend() {
  let idleCount = 0;
  while (idleCount < 3) {
    await act(async () => {
      await waitRealTime(POLL_INTERVAL_MS);
      jest.advanceTimersByTime(POLL_INTERVAL_MS);
    });
    idleCount = pendingRequests.size === 0 ? idleCount + 1 : 0;
  }
}

test.each([...TAB_NAMES, ...Object.keys(areaRoutes)])(
  '%s renders the sample data on React Native',
  async name => {
    const sample = sampleScreens.find(entry => entry.name === name);
    const failureTitles = [
      'common.crashTitle',
      'common.loadFailed',
      'common.notAvailable',
      'common.notAllowed',
    ].map(key => i18n.t(key));

    mountApp(sample.path, createSampleApi(sample.person));
    await waitForIdleBackend();

    expect(failureTitles.filter(title => screen.queryByText(title))).toEqual([]);
    expect(screen.getAllByRole('heading')).not.toEqual([]);
  },
);
