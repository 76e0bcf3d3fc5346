import type { LocalDay, Weekday } from '../domain/calendar';
import { getCurrencyExponent } from '../domain/currencies';
import { getMaxRateMinor } from '../domain/money';
import { parseHours, parseScaledDecimal } from '../domain/number-input';
import type { PayPeriod } from '../domain/pay-period';
import {
  PAY_RULE_BOUNDS,
  type AutoBreakRule,
  type OvertimeRule,
  type PayRules,
  type PremiumRule,
} from '../domain/pay-rules';
import { t } from '../i18n';

interface Bounds {
  min: number;
  max: number;
}

export interface ParsedField {
  value: number | null;
  error: string | null;
}

/** `rule` is null while any field has an error. */
export interface ParsedRule<Rule, FieldName extends string> {
  rule: Rule | null;
  errors: Record<FieldName, string | null>;
}

/** `unit` is the stored value of a typed 1, which lets the message show the bounds as typed. */
function checkBounds(value: number | null, { min, max }: Bounds, unit: number): ParsedField {
  if (value !== null && value >= min && value <= max) return { value, error: null };
  return { value: null, error: t('pay.outOfRange', { min: min / unit, max: max / unit }) };
}

function parseDecimalField(text: string, fractionDigits: number, bounds: Bounds): ParsedField {
  return checkBounds(parseScaledDecimal(text, fractionDigits), bounds, 10 ** fractionDigits);
}

function parseOptionalHours(text: string, bounds: Bounds): ParsedField {
  return text.trim() === ''
    ? { value: null, error: null }
    : checkBounds(parseHours(text), bounds, 60);
}

export interface OvertimeForm {
  multiplierText: string;
  dailyText: string;
  weeklyText: string;
  workweekStart: Weekday;
}

export function parseOvertimeForm(
  form: OvertimeForm,
): ParsedRule<OvertimeRule, 'multiplier' | 'daily' | 'weekly'> {
  const multiplier = parseDecimalField(form.multiplierText, 2, PAY_RULE_BOUNDS.multiplierPercent);
  const daily = parseOptionalHours(form.dailyText, PAY_RULE_BOUNDS.dailyAfterMin);
  const weekly = parseOptionalHours(form.weeklyText, PAY_RULE_BOUNDS.weeklyAfterMin);
  const isThresholdMissing = (form.dailyText + form.weeklyText).trim() === '';
  const errors = {
    multiplier: multiplier.error,
    daily: daily.error,
    weekly: isThresholdMissing ? t('pay.overtime.thresholdRequired') : weekly.error,
  };
  if (multiplier.value === null || errors.daily || errors.weekly) return { rule: null, errors };
  const rule = {
    multiplierPercent: multiplier.value,
    dailyAfterMin: daily.value,
    weeklyAfterMin: weekly.value,
    workweekStart: form.workweekStart,
  };
  return { rule, errors };
}

export type PremiumForm = Omit<PremiumRule, 'amount'> & { amountText: string };

export function getPremiumFractionDigits(kind: PremiumRule['kind'], currency: string): number {
  return kind === 'percent' ? 2 : getCurrencyExponent(currency);
}

export function parsePremiumForm(
  { amountText, ...fields }: PremiumForm,
  currency: string,
): ParsedRule<PremiumRule, 'amount' | 'weekdays'> {
  const bounds =
    fields.kind === 'percent'
      ? PAY_RULE_BOUNDS.premiumBasisPoints
      : { min: 1, max: getMaxRateMinor(currency) };
  const amount = parseDecimalField(
    amountText,
    getPremiumFractionDigits(fields.kind, currency),
    bounds,
  );
  const errors = {
    amount: amount.error,
    weekdays: fields.weekdays.length === 0 ? t('pay.premium.daysRequired') : null,
  };
  if (amount.value === null || errors.weekdays) return { rule: null, errors };
  return {
    rule: { ...fields, amount: amount.value, weekdays: [...fields.weekdays].sort() },
    errors,
  };
}

export function parseAutoBreakForm(
  afterText: string,
  lengthText: string,
): ParsedRule<AutoBreakRule, 'after' | 'length'> {
  const after = checkBounds(parseHours(afterText), PAY_RULE_BOUNDS.autoBreakAfterMin, 60);
  const length = parseDecimalField(lengthText, 0, PAY_RULE_BOUNDS.autoBreakMin);
  const rule =
    after.value !== null && length.value !== null
      ? { afterMin: after.value, breakMin: length.value }
      : null;
  return { rule, errors: { after: after.error, length: length.error } };
}

/** Keeps a flat premium's figure when the job's currency changes: 3.00 stays 3, not 300. */
export function rescaleFlatPremiums(
  rules: PayRules,
  oldCurrency: string,
  newCurrency: string,
): PayRules {
  const factor = 10 ** (getCurrencyExponent(newCurrency) - getCurrencyExponent(oldCurrency));
  const premiums = rules.premiums.map((premium) =>
    premium.kind === 'flat'
      ? { ...premium, amount: Math.max(1, Math.round(premium.amount * factor)) }
      : premium,
  );
  return { ...rules, premiums };
}

/** Holds the fields of every kind, so that switching kinds loses nothing. */
export interface PayPeriodForm {
  kind: PayPeriod['kind'];
  firstWeekday: Weekday;
  anchorDay: LocalDay;
  dayOfMonthText: string;
}

export function parsePayPeriodForm({
  kind,
  firstWeekday,
  anchorDay,
  dayOfMonthText,
}: PayPeriodForm): ParsedRule<PayPeriod, 'dayOfMonth'> {
  const { value: firstDayOfMonth, error } = parseDecimalField(dayOfMonthText, 0, {
    min: 1,
    max: 31,
  });
  const errors = { dayOfMonth: error };
  switch (kind) {
    case 'weekly':
      return { rule: { kind, firstWeekday }, errors };
    case 'biweekly':
      return { rule: { kind, anchorDay }, errors };
    case 'semimonthly':
      return { rule: { kind }, errors };
    case 'monthly':
      return { rule: firstDayOfMonth === null ? null : { kind, firstDayOfMonth }, errors };
  }
}
