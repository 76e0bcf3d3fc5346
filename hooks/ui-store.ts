import { createContext, useContext, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { PayPeriod } from '../lib/domain/pay-period';
import { EMPTY_PAY_RULES, type PayRules } from '../lib/domain/pay-rules';
import { REPORT_PRESETS, type RangeSelection } from '../lib/domain/report-range';

export interface Toast {
  tone: 'success' | 'warning' | 'error';
  text: string;
  /** With `revision`, the action is offered only until the next write. */
  action?: { label: string; onPress(): void; revision?: number };
}

/** The unsaved pay settings that the Job Editor shares with the pay rule screens. */
export interface PayDraft {
  rules: PayRules;
  payPeriod: PayPeriod | null;
}

export interface UiState {
  toast: (Toast & { id: string }) | null;
  overlay: { id: string; element: ReactNode; cancel(): void } | null;
  historyJobId: string | null;
  reportRange: RangeSelection;
  /** Null selects every job. */
  reportJobIds: string[] | null;
  payDraft: PayDraft;
}

export type UiStore = StoreApi<UiState>;

export function createUiStore(): UiStore {
  return createStore<UiState>(() => ({
    toast: null,
    overlay: null,
    historyJobId: null,
    reportRange: REPORT_PRESETS.thisMonth,
    reportJobIds: null,
    payDraft: { rules: EMPTY_PAY_RULES, payPeriod: null },
  }));
}

export const UiStoreContext = createContext<UiStore | null>(null);

export function useUiStore(): UiStore {
  const store = useContext(UiStoreContext);
  if (!store) throw new Error('useUiStore requires a UiStoreContext provider.');
  return store;
}

export function useUiState<T>(select: (state: UiState) => T): T {
  return useStore(useUiStore(), select);
}
