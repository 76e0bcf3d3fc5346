import type { Weekday } from '../domain/calendar';
import type { PayLineRule } from '../domain/pay';
import type { PayPeriod } from '../domain/pay-period';
import type { AutoBreakRule, OvertimeRule, PremiumRule, RoundingRule } from '../domain/pay-rules';
import { t } from '../i18n';
import { formatDurationInWords } from './duration';
import type { Formatter } from './formatter';

function formatMultiplier(multiplierPercent: number, formatter: Formatter): string {
  return `${formatter.formatNumber(multiplierPercent / 100)}×`;
}

export function formatPremiumAmount(
  { kind, amount }: PremiumRule,
  currency: string,
  formatter: Formatter,
): string {
  return kind === 'percent'
    ? t('pay.premium.percentAmount', { percent: formatter.formatNumber(amount / 100) })
    : `+${t('common.perHour', { rate: formatter.formatMoney(amount, currency) })}`;
}

function describeWeekdays(weekdays: readonly Weekday[], formatter: Formatter): string {
  if (weekdays.length === 7) return t('pay.premium.everyDay');
  const names = weekdays.map((weekday) => formatter.formatWeekday(weekday, 'weekdayShort'));
  return t('pay.premium.onDays', { days: names.join(', ') });
}

export function describePremium(
  premium: PremiumRule,
  currency: string,
  formatter: Formatter,
): string {
  const values = {
    amount: formatPremiumAmount(premium, currency, formatter),
    days: describeWeekdays(premium.weekdays, formatter),
    start: formatter.formatMinuteOfDay(premium.startMin),
    end: formatter.formatMinuteOfDay(premium.endMin),
  };
  const isAllDay = premium.startMin === 0 && premium.endMin === 0;
  return isAllDay ? t('pay.premium.allDaySentence', values) : t('pay.premium.sentence', values);
}

export function describeOvertime(rule: OvertimeRule, formatter: Formatter): string {
  const values = {
    multiplier: formatMultiplier(rule.multiplierPercent, formatter),
    daily: formatDurationInWords(rule.dailyAfterMin ?? 0),
    weekly: formatDurationInWords(rule.weeklyAfterMin ?? 0),
    weekday: formatter.formatWeekday(rule.workweekStart),
  };
  if (rule.weeklyAfterMin === null) return t('pay.overtime.dailySentence', values);
  return rule.dailyAfterMin === null
    ? t('pay.overtime.weeklySentence', values)
    : t('pay.overtime.bothSentence', values);
}

export function describeAutoBreak({ afterMin, breakMin }: AutoBreakRule): string {
  return t('pay.autoBreak.sentence', {
    worked: formatDurationInWords(afterMin),
    length: formatDurationInWords(breakMin),
  });
}

export function describeRounding({ mode, stepMin }: RoundingRule): string {
  return t(`pay.rounding.sentence.${mode}`, { step: stepMin });
}

export function describePayPeriod(payPeriod: PayPeriod, formatter: Formatter): string {
  switch (payPeriod.kind) {
    case 'weekly':
      return t('pay.period.sentence.weekly', {
        weekday: formatter.formatWeekday(payPeriod.firstWeekday),
      });
    case 'biweekly':
      return t('pay.period.sentence.biweekly', {
        weekday: formatter.formatDay(payPeriod.anchorDay, 'weekday'),
      });
    case 'semimonthly':
      return t('pay.period.sentence.semimonthly');
    case 'monthly':
      return t('pay.period.sentence.monthly', { day: payPeriod.firstDayOfMonth });
  }
}

/** Names a line with the factor that turns its hours into its amount. */
export function describePayLine(rule: PayLineRule, currency: string, formatter: Formatter): string {
  switch (rule.kind) {
    case 'overtime':
      return t('pay.lines.overtime', {
        percent: formatter.formatNumber(rule.multiplierPercent - 100),
      });
    case 'premium':
      return t('pay.lines.premium', {
        amount: formatPremiumAmount(rule.premium, currency, formatter),
      });
    case 'rounding':
      return t('pay.lines.rounding');
  }
}
