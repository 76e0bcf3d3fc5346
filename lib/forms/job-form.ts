import { PERIODS, type Period } from '../domain/calendar';
import { getCurrencyExponent, getDefaultCurrency } from '../domain/currencies';
import {
  getLeastUsedColor,
  validateJobName,
  validateLimit,
  validateRate,
  type Job,
  type JobDetails,
  type JobProblem,
} from '../domain/job';
import { toDecimalText } from '../domain/money';
import { parseHours, parseScaledDecimal, toHoursText } from '../domain/number-input';
import type { DeviceLocale } from '../services/services';

export interface JobForm {
  name: string;
  colorHex: string;
  rateText: string;
  currency: string;
  limitTexts: Record<Period, string>;
}

export type JobFormProblem = JobProblem | 'rateInvalid' | 'limitInvalid';
export type JobFormProblems = Partial<Record<'name' | 'rate' | Period, JobFormProblem | null>>;
export type JobFormDetails = Omit<JobDetails, 'payRules' | 'payPeriod'>;

export function toOptionalHoursText(
  minutes: number | null | undefined,
  locale: DeviceLocale,
): string {
  return typeof minutes === 'number' ? toHoursText(minutes, locale.decimalSeparator) : '';
}

export function createJobForm(
  job: Job | undefined,
  jobs: readonly Job[],
  locale: DeviceLocale,
): JobForm {
  return {
    name: job?.name ?? '',
    colorHex: job?.colorHex ?? getLeastUsedColor(jobs),
    rateText: job ? toDecimalText(job.hourlyRateMinor, job.currency, locale.decimalSeparator) : '',
    currency: job?.currency ?? getDefaultCurrency(locale.currencyCode),
    limitTexts: {
      day: toOptionalHoursText(job?.limitDailyMin, locale),
      week: toOptionalHoursText(job?.limitWeeklyMin, locale),
      month: toOptionalHoursText(job?.limitMonthlyMin, locale),
    },
  };
}

/** An empty text means no limit. */
export function parseLimitText(text: string): {
  limitMin: number | null;
  problem: JobProblem | 'limitInvalid' | null;
} {
  if (text.trim() === '') return { limitMin: null, problem: null };
  const limitMin = parseHours(text);
  return { limitMin, problem: limitMin === null ? 'limitInvalid' : validateLimit(limitMin) };
}

/** An empty text means an unpaid job. Returns null if the text is not an amount of `currency`. */
export function parseRateText(text: string, currency: string): number | null {
  return text.trim() === '' ? 0 : parseScaledDecimal(text, getCurrencyExponent(currency));
}

/** `details` is null if there is any problem. */
export function parseJobForm(
  form: JobForm,
  otherJobs: readonly Job[],
): { details: JobFormDetails | null; problems: JobFormProblems } {
  const { name, colorHex, currency, limitTexts } = form;
  const rateMinor = parseRateText(form.rateText, currency);
  const problems: JobFormProblems = {
    name: validateJobName(name, otherJobs),
    rate: rateMinor === null ? 'rateInvalid' : validateRate(rateMinor, currency),
  };
  for (const period of PERIODS) problems[period] = parseLimitText(limitTexts[period]).problem;
  if (rateMinor === null || Object.values(problems).some(Boolean))
    return { details: null, problems };

  const details = {
    name,
    colorHex,
    currency,
    hourlyRateMinor: rateMinor,
    limitDailyMin: parseLimitText(limitTexts.day).limitMin,
    limitWeeklyMin: parseLimitText(limitTexts.week).limitMin,
    limitMonthlyMin: parseLimitText(limitTexts.month).limitMin,
  };
  return { details, problems };
}

const EXAMPLE_RATE_MAJOR = 20;

/** Returns the typed rate for worked examples, or a round one while there is none. */
export function getExampleRateMinor({ rateText, currency }: JobForm): number {
  const rateMinor = parseRateText(rateText, currency);
  return rateMinor && !validateRate(rateMinor, currency)
    ? rateMinor
    : EXAMPLE_RATE_MAJOR * 10 ** getCurrencyExponent(currency);
}
