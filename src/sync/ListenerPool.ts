import { noop } from 'es-toolkit';
import type { DatabaseApi, DataSource, Unsubscribe } from '../api/Api';
import { MINUTE_MS } from '../domain/dates';
import { watchWithRetry } from './watchWithRetry';

export const IDLE_LISTENER_TIMEOUT_MS = 2 * MINUTE_MS;

export type ListenerState<Item> = { items?: Item[]; isDisconnected: boolean };

type Listener = {
  source: DataSource<unknown>;
  state: ListenerState<unknown>;
  subscribers: Set<() => void>;
  stopWatching: Unsubscribe;
  idleTimer?: ReturnType<typeof setTimeout>;
};

const INITIAL_STATE = { isDisconnected: false };

export function getSourceKey(source: DataSource<unknown> | null): string {
  return JSON.stringify(source);
}

/**
 * Keeps one listener for each source. It outlasts its last subscriber for a short time, so that a
 * screen reopens on current data without a round trip. An idle listener that fails is closed.
 */
export class ListenerPool {
  private readonly listeners = new Map<string, Listener>();

  constructor(private readonly api: Pick<DatabaseApi, 'watchItems'>) {}

  getState<Item>(source: DataSource<Item> | null): ListenerState<Item> {
    return (this.listeners.get(getSourceKey(source))?.state ??
      INITIAL_STATE) as ListenerState<Item>;
  }

  addSubscriber(source: DataSource<unknown>, onChange: () => void): Unsubscribe {
    const listener = this.listeners.get(getSourceKey(source)) ?? this.openListener(source);
    clearTimeout(listener.idleTimer);
    listener.subscribers.add(onChange);

    return () => {
      listener.subscribers.delete(onChange);
      this.releaseIfIdle(listener);
    };
  }

  /** Subscribes again without waiting for the back-off. */
  restartListener(source: DataSource<unknown> | null): void {
    const listener = this.listeners.get(getSourceKey(source));
    if (listener) {
      this.startWatching(listener);
    }
  }

  closeListeners(): void {
    this.listeners.forEach(listener => this.closeListener(listener));
  }

  private openListener(source: DataSource<unknown>): Listener {
    const listener: Listener = {
      source,
      state: INITIAL_STATE,
      subscribers: new Set(),
      stopWatching: noop,
    };
    this.listeners.set(getSourceKey(source), listener);
    this.startWatching(listener);
    return listener;
  }

  private startWatching(listener: Listener): void {
    const setState = (state: ListenerState<unknown>): void => {
      listener.state = state;
      listener.subscribers.forEach(onChange => onChange());
    };
    listener.stopWatching();
    listener.stopWatching = watchWithRetry(this.api, () => listener.source, {
      onItems: items => setState({ items, isDisconnected: false }),
      onDisconnect: () => {
        setState({ ...listener.state, isDisconnected: true });
        this.releaseIfIdle(listener);
      },
    });
  }

  private releaseIfIdle(listener: Listener): void {
    const isOpen = this.listeners.get(getSourceKey(listener.source)) === listener;
    if (!isOpen || listener.subscribers.size > 0) {
      return;
    }
    if (listener.state.isDisconnected) {
      this.closeListener(listener);
    } else {
      listener.idleTimer = setTimeout(() => this.closeListener(listener), IDLE_LISTENER_TIMEOUT_MS);
    }
  }

  private closeListener(listener: Listener): void {
    clearTimeout(listener.idleTimer);
    listener.stopWatching();
    this.listeners.delete(getSourceKey(listener.source));
  }
}
