import { IDLE_LISTENER_TIMEOUT_MS, ListenerPool } from '../../src/sync/ListenerPool';

const SOURCE = { collectionPath: 'spaces', parseItem: item => item };

let pool;
let openObservers;

beforeEach(() => {
  jest.useFakeTimers();
  openObservers = new Set();
  pool = new ListenerPool({
    watchItems(_source, observer) {
      openObservers.add(observer);
      return () => openObservers.delete(observer);
    },
  });
});

afterEach(() => jest.useRealTimers());

function emitItems(items) {
  openObservers.forEach(observer => observer.onItems(items));
}

function emitError() {
  const failedObservers = [...openObservers];
  openObservers.clear();
  failedObservers.forEach(observer => observer.onError());
}

function openIdleListener() {
  const unsubscribe = pool.addSubscriber(SOURCE, jest.fn());
  emitItems(['first']);
  unsubscribe();
}

test('equal sources share one listener', () => {
  pool.addSubscriber(SOURCE, jest.fn());
  pool.addSubscriber({ ...SOURCE }, jest.fn());
  expect(openObservers.size).toBe(1);
});

test('an idle listener keeps its items current', () => {
  openIdleListener();
  emitItems(['second']);
  expect(pool.getState(SOURCE).items).toEqual(['second']);
});

test('an idle listener closes after the timeout', () => {
  openIdleListener();
  jest.advanceTimersByTime(IDLE_LISTENER_TIMEOUT_MS);
  expect(openObservers.size).toBe(0);
});

test('a new subscriber cancels the timeout', () => {
  openIdleListener();
  pool.addSubscriber(SOURCE, jest.fn());
  jest.advanceTimersByTime(IDLE_LISTENER_TIMEOUT_MS);
  expect(openObservers.size).toBe(1);
});

test('an idle listener that loses access forgets its items', () => {
  openIdleListener();
  emitError();
  expect(pool.getState(SOURCE).items).toBeUndefined();
});

test('an idle listener that fails does not retry', () => {
  openIdleListener();
  emitError();
  expect(jest.getTimerCount()).toBe(0);
});

test('a listener in use keeps its items while it reconnects', () => {
  pool.addSubscriber(SOURCE, jest.fn());
  emitItems(['first']);
  emitError();
  expect(pool.getState(SOURCE)).toEqual({ items: ['first'], isDisconnected: true });
});

test('a restart does not wait for the back-off', () => {
  pool.addSubscriber(SOURCE, jest.fn());
  emitError();
  pool.restartListener(SOURCE);
  expect(openObservers.size).toBe(1);
});

test('closing the pool leaves no listener and no timer', () => {
  const unsubscribe = pool.addSubscriber({ ...SOURCE, limit: 1 }, jest.fn());
  openIdleListener();
  pool.closeListeners();
  unsubscribe();
  expect([openObservers.size, jest.getTimerCount()]).toEqual([0, 0]);
});
