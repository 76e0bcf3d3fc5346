import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../lib/actions/runtime';
import { requireOverview, type RuntimeState } from '../lib/actions/runtime-state';
import type { Overview } from '../lib/domain/overview';
import type { Formatter } from '../lib/format/formatter';
import type { Services } from '../lib/services/services';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useRuntimeState<T>(select: (state: RuntimeState) => T): T {
  return useStore(useRuntime().store, select);
}

export function useOverview(): Overview {
  return useRuntimeState(requireOverview);
}

/** For event handlers, whose render's overview is out of date after they await a write. */
export function useGetOverview(): () => Overview {
  const { store } = useRuntime();
  return () => requireOverview(store.getState());
}

export function useFormatter(): Formatter {
  return useRuntimeState((state) => state.formatter);
}

/** Re-renders only when the primitive that `select` derives from the current time changes. */
export function useClockValue<T extends string | number | boolean | null>(
  select: (now: number) => T,
): T {
  return useRuntimeState(({ now }) => select(now));
}
