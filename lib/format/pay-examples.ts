import type { LocalDay } from '../domain/calendar';
import { calculateEarnings } from '../domain/money';
import { calculateOvertimePay, calculatePremiumPay, roundPaidMinutes } from '../domain/pay';
import { getPayPeriodRange, type PayPeriod } from '../domain/pay-period';
import type { AutoBreakRule, OvertimeRule, PremiumRule, RoundingRule } from '../domain/pay-rules';
import { t } from '../i18n';
import { formatDuration, formatDurationInWords } from './duration';
import type { Formatter } from './formatter';

export interface ExampleContext {
  rateMinor: number;
  currency: string;
  formatter: Formatter;
}

const EXTRA_MIN = 120;
const PREMIUM_MIN = 60;
/** 7:53 is a multiple of none of the rounding steps. */
const UNROUNDED_MIN = 473;

function describeSum(
  workedMin: number,
  extraMinor: number,
  { rateMinor, currency, formatter }: ExampleContext,
): Record<'worked' | 'base' | 'extra' | 'total', string> {
  const baseMinor = calculateEarnings(workedMin, rateMinor);
  return {
    worked: formatDurationInWords(workedMin),
    base: formatter.formatMoney(baseMinor, currency),
    extra: formatter.formatMoney(extraMinor, currency),
    total: formatter.formatMoney(baseMinor + extraMinor, currency),
  };
}

function describePaidTime(
  workedMin: number,
  paidMin: number,
  { rateMinor, currency, formatter }: ExampleContext,
): Record<'worked' | 'paid' | 'total', string> {
  const total = formatter.formatMoney(calculateEarnings(paidMin, rateMinor), currency);
  return { worked: formatDuration(workedMin), paid: formatDuration(paidMin), total };
}

export function getOvertimeExample(rule: OvertimeRule, context: ExampleContext): string {
  const workedMin = (rule.dailyAfterMin ?? rule.weeklyAfterMin ?? 0) + EXTRA_MIN;
  const values = describeSum(
    workedMin,
    calculateOvertimePay(EXTRA_MIN, context.rateMinor, rule.multiplierPercent),
    context,
  );
  return t(
    rule.dailyAfterMin === null ? 'pay.overtime.weekExample' : 'pay.overtime.dayExample',
    values,
  );
}

export function getPremiumExample(premium: PremiumRule, context: ExampleContext): string {
  return t(
    'pay.premium.example',
    describeSum(PREMIUM_MIN, calculatePremiumPay(PREMIUM_MIN, context.rateMinor, premium), context),
  );
}

export function getAutoBreakExample(
  { afterMin, breakMin }: AutoBreakRule,
  context: ExampleContext,
): string {
  const workedMin = afterMin + Math.max(EXTRA_MIN, breakMin);
  return t('pay.autoBreak.example', describePaidTime(workedMin, workedMin - breakMin, context));
}

export function getRoundingExample(rule: RoundingRule, context: ExampleContext): string {
  return t(
    'pay.rounding.example',
    describePaidTime(UNROUNDED_MIN, roundPaidMinutes(UNROUNDED_MIN, rule), context),
  );
}

export function getPayPeriodExample(
  payPeriod: PayPeriod,
  today: LocalDay,
  formatter: Formatter,
): string {
  return t('pay.period.example', {
    range: formatter.formatDayRange(getPayPeriodRange(payPeriod, today), today),
  });
}
