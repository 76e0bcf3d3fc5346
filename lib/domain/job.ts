import { isCurrencyCode } from './currencies';
import { getMaxRateMinor } from './money';
import type { PayPeriod } from './pay-period';
import type { PayRules } from './pay-rules';

export const MAX_JOB_NAME_LENGTH = 40;
export const LIMIT_BOUNDS_MIN = { min: 15, max: 744 * 60 } as const;

/** Stored with each job and in backups, so these are data and do not change with the theme. */
export const JOB_COLORS = {
  red: '#EF4444',
  orange: '#F97316',
  amber: '#F59E0B',
  lime: '#84CC16',
  green: '#22C55E',
  teal: '#14B8A6',
  cyan: '#06B6D4',
  blue: '#3B82F6',
  indigo: '#6366F1',
  violet: '#8B5CF6',
  pink: '#EC4899',
  slate: '#64748B',
} as const;

/** The fields that the user edits. */
export interface JobDetails {
  name: string;
  colorHex: string;
  hourlyRateMinor: number;
  currency: string;
  limitDailyMin: number | null;
  limitWeeklyMin: number | null;
  limitMonthlyMin: number | null;
  payRules: PayRules | null;
  payPeriod: PayPeriod | null;
}

export interface Job extends JobDetails {
  id: string;
  archived: boolean;
  createdAt: number;
  lastUsedAt: number | null;
}

export type JobProblem =
  | 'nameRequired'
  | 'nameTooLong'
  | 'nameInUse'
  | 'currencyUnknown'
  | 'rateTooHigh'
  | 'limitOutOfRange';

/** Two names with the same key cannot be told apart when spoken. */
export function getJobNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function listActiveJobs(jobs: readonly Job[]): Job[] {
  return jobs.filter((job) => !job.archived);
}

export function findJobByName(jobs: readonly Job[], name: string): Job | undefined {
  const nameKey = getJobNameKey(name);
  return jobs.find((job) => getJobNameKey(job.name) === nameKey);
}

export function getJobById(jobs: readonly Job[], jobId: string): Job {
  const job = jobs.find(({ id }) => id === jobId);
  if (!job) throw new Error(`No job has jobId "${jobId}".`);
  return job;
}

/** Returns active jobs, most recently used first. Unused jobs keep their order, at the end. */
export function listRecentJobs(jobs: readonly Job[]): Job[] {
  return listActiveJobs(jobs).sort(
    (first, second) => (second.lastUsedAt ?? 0) - (first.lastUsedAt ?? 0),
  );
}

/** `otherJobs` are the jobs that `name` must differ from, unless they are archived. */
export function validateJobName(name: string, otherJobs: readonly Job[]): JobProblem | null {
  const length = [...name.trim()].length;
  if (length === 0) return 'nameRequired';
  if (length > MAX_JOB_NAME_LENGTH) return 'nameTooLong';
  return findJobByName(listActiveJobs(otherJobs), name) ? 'nameInUse' : null;
}

export function validateRate(rateMinor: number, currency: string): JobProblem | null {
  if (!isCurrencyCode(currency)) return 'currencyUnknown';
  return rateMinor > getMaxRateMinor(currency) ? 'rateTooHigh' : null;
}

export function validateLimit(limitMin: number | null): JobProblem | null {
  if (limitMin === null) return null;
  const isInRange = limitMin >= LIMIT_BOUNDS_MIN.min && limitMin <= LIMIT_BOUNDS_MIN.max;
  return isInRange ? null : 'limitOutOfRange';
}

export function validateJob(details: JobDetails, otherJobs: readonly Job[]): JobProblem | null {
  return (
    validateJobName(details.name, otherJobs) ??
    validateRate(details.hourlyRateMinor, details.currency) ??
    validateLimit(details.limitDailyMin) ??
    validateLimit(details.limitWeeklyMin) ??
    validateLimit(details.limitMonthlyMin)
  );
}

/** Ties resolve in this order, which keeps consecutive hues far apart. */
const COLOR_ASSIGNMENT_ORDER = (
  [
    'amber',
    'violet',
    'teal',
    'pink',
    'blue',
    'lime',
    'red',
    'cyan',
    'orange',
    'indigo',
    'green',
    'slate',
  ] as const
).map((name) => JOB_COLORS[name]);

export function getLeastUsedColor(jobs: readonly Pick<Job, 'colorHex'>[]): string {
  const countUses = (color: string): number => jobs.filter((job) => job.colorHex === color).length;
  return COLOR_ASSIGNMENT_ORDER.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

/** `reference` is an id, or a name as spoken or typed in a link. Archived jobs never match. */
export function findActiveJob(jobs: readonly Job[], reference: string): Job | undefined {
  const activeJobs = listActiveJobs(jobs);
  return activeJobs.find(({ id }) => id === reference) ?? findJobByName(activeJobs, reference);
}
