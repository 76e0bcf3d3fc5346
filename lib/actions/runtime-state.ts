import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Overview } from '../domain/overview';
import type { Formatter } from '../format/formatter';
import type { AppRequest } from './app-request';

export interface RuntimeState {
  /** Null until the first load. Only the step after a commit writes it. */
  overview: Overview | null;
  /** Set while the database cannot be opened or `overview` is out of date. */
  loadError: 'storage' | 'newerVersion' | null;
  now: number;
  formatter: Formatter;
  /** Waits here until the UI is mounted and handles it. */
  request: AppRequest | null;
}

export type RuntimeStore = StoreApi<RuntimeState>;

/** For code that runs only after the first load. */
export function requireOverview({ overview }: RuntimeState): Overview {
  if (!overview) throw new Error('overview is null: the first load has not finished.');
  return overview;
}

export function createRuntimeStore(now: number, formatter: Formatter): RuntimeStore {
  return createStore<RuntimeState>(() => ({
    overview: null,
    loadError: null,
    now,
    formatter,
    request: null,
  }));
}
