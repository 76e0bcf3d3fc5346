import type { PayPeriod } from '../lib/domain/pay-period';
import type { PayRules } from '../lib/domain/pay-rules';
import { useUiState, useUiStore, type PayDraft } from './ui-store';

export interface PayDraftControls extends PayDraft {
  changeRules(changes: Partial<PayRules>): void;
  setPayPeriod(payPeriod: PayPeriod | null): void;
}

export function usePayDraft(): PayDraftControls {
  const store = useUiStore();
  const draft = useUiState((state) => state.payDraft);
  return {
    ...draft,
    changeRules: (changes) =>
      store.setState({ payDraft: { ...draft, rules: { ...draft.rules, ...changes } } }),
    setPayPeriod: (payPeriod) => store.setState({ payDraft: { ...draft, payPeriod } }),
  };
}
