import type { Weekday } from './calendar';

export interface OvertimeRule {
  /** 150 means 1.5 × the base rate. */
  multiplierPercent: number;
  dailyAfterMin: number | null;
  weeklyAfterMin: number | null;
  workweekStart: Weekday;
}

export interface PremiumRule {
  kind: 'percent' | 'flat';
  /** Basis points of the base rate for "percent"; minor units per hour for "flat". */
  amount: number;
  /** Days on which the window opens. */
  weekdays: Weekday[];
  /** Minutes after midnight. With `endMin` <= `startMin` the window closes on the next day. */
  startMin: number;
  endMin: number;
}

export interface AutoBreakRule {
  afterMin: number;
  breakMin: number;
}

export const ROUNDING_MODES = ['nearest', 'up', 'down'] as const;
export const ROUNDING_STEPS_MIN = [5, 6, 10, 15, 30] as const;

export interface RoundingRule {
  mode: (typeof ROUNDING_MODES)[number];
  stepMin: (typeof ROUNDING_STEPS_MIN)[number];
}

export interface PayRules {
  overtime: OvertimeRule | null;
  premiums: PremiumRule[];
  premiumsApplyToOvertime: boolean;
  autoBreak: AutoBreakRule | null;
  rounding: RoundingRule | null;
}

/** Inclusive bounds, shared by the editors and the backup reader. */
export const PAY_RULE_BOUNDS = {
  multiplierPercent: { min: 101, max: 1000 },
  dailyAfterMin: { min: 15, max: 24 * 60 },
  weeklyAfterMin: { min: 15, max: 168 * 60 },
  premiumBasisPoints: { min: 1, max: 100_000 },
  autoBreakAfterMin: { min: 15, max: 24 * 60 },
  autoBreakMin: { min: 1, max: 240 },
} as const;

export const EMPTY_PAY_RULES: PayRules = {
  overtime: null,
  premiums: [],
  premiumsApplyToOvertime: true,
  autoBreak: null,
  rounding: null,
};

export function countPayRules(rules: PayRules | null): number {
  if (!rules) return 0;
  return [rules.overtime, rules.autoBreak, rules.rounding, ...rules.premiums].filter(Boolean)
    .length;
}

/** Jobs and shifts store null when no rule is on, which lets the pay calculation skip them. */
export function normalizePayRules(rules: PayRules): PayRules | null {
  return countPayRules(rules) > 0 ? rules : null;
}
