import { getJobNameKey, getLeastUsedColor, type Job } from '../domain/job';
import { partitionByOverlap } from '../domain/overlaps';
import type { Shift } from '../domain/shift';
import { validateEditedShift } from '../domain/shift-validation';
import { SECOND_MS } from '../domain/time';
import { getOffsetMin } from '../domain/time-zone';
import type { Entry, ParsedFile } from './entries';
import type { SkippedRow } from './skipped-row';

export interface PlanContext {
  jobs: readonly Job[];
  /** The stored shifts in the file's time span. */
  shifts: readonly Shift[];
  now: number;
  createId(): string;
}

export interface ImportPlan {
  newJobs: Job[];
  /** Sorted by start. */
  shifts: Shift[];
  /** The entries behind `shifts`, in the same order. */
  entries: Entry[];
  /** Sorted by line. */
  skippedRows: SkippedRow[];
}

/** Returns a function that finds an entry's job by name, ignoring case, and creates it if needed. */
function createJobResolver(
  { jobs, now, createId }: PlanContext,
  newJobs: Job[],
): (entry: Entry) => Job {
  // Active jobs are inserted last, so they take precedence over archived ones of the same name.
  const archivedFirst = [...jobs].sort(
    (first, second) => Number(second.archived) - Number(first.archived),
  );
  const jobsByKey = new Map(archivedFirst.map((job) => [getJobNameKey(job.name), job]));
  return ({ jobName, currency }) => {
    const key = getJobNameKey(jobName);
    const existingJob = jobsByKey.get(key);
    if (existingJob) return existingJob;
    const job: Job = {
      id: createId(),
      name: jobName,
      colorHex: getLeastUsedColor([...jobs, ...newJobs]),
      hourlyRateMinor: 0,
      currency,
      limitDailyMin: null,
      limitWeeklyMin: null,
      limitMonthlyMin: null,
      payRules: null,
      payPeriod: null,
      archived: false,
      createdAt: now,
      lastUsedAt: null,
    };
    newJobs.push(job);
    jobsByKey.set(key, job);
    return job;
  };
}

function createShift(
  entry: Entry,
  job: Job,
  { timeZone, hasPayColumns }: ParsedFile,
  createId: () => string,
): Shift {
  return {
    id: createId(),
    jobId: job.id,
    startUtc: entry.startUtc,
    endUtc: entry.endUtc,
    startTzOffsetMin: getOffsetMin(entry.startUtc, timeZone),
    endTzOffsetMin: getOffsetMin(entry.endUtc, timeZone),
    timeZoneSnapshot: timeZone,
    state: 'completed',
    note: entry.note,
    rateMinorSnapshot: hasPayColumns ? (entry.rateMinor ?? 0) : job.hourlyRateMinor,
    currencySnapshot: hasPayColumns ? entry.currency : job.currency,
    payRulesSnapshot: null,
    isAutoBreakOverridden: false,
    breaks: entry.breaks.map(({ startUtc, endUtc }) => ({
      id: createId(),
      startUtc,
      endUtc,
      isAutomatic: false,
    })),
  };
}

/** Files hold whole seconds, so a stored shift can begin up to a second after its row. */
function isContained(candidate: Shift, other: Shift): boolean {
  return (
    other.startUtc < candidate.startUtc + SECOND_MS &&
    (other.endUtc ?? 0) >= (candidate.endUtc ?? 0)
  );
}

/** A new job takes the rate of its latest paid shift. One whose rows were all skipped is dropped. */
function finishNewJobs(newJobs: readonly Job[], shifts: readonly Shift[]): Job[] {
  const latestByJob = new Map<string, Shift>();
  for (const shift of shifts) {
    if (shift.rateMinorSnapshot > 0 || !latestByJob.has(shift.jobId))
      latestByJob.set(shift.jobId, shift);
  }
  return newJobs.flatMap((job) => {
    const shift = latestByJob.get(job.id);
    return shift
      ? [{ ...job, hourlyRateMinor: shift.rateMinorSnapshot, currency: shift.currencySnapshot }]
      : [];
  });
}

export function planImport(file: ParsedFile, context: PlanContext): ImportPlan {
  const newJobs: Job[] = [];
  const resolveJob = createJobResolver(context, newJobs);
  const skippedRows = [...file.skippedRows];
  const candidates: { entry: Entry; shift: Shift }[] = [];
  for (const entry of file.entries) {
    const shift = createShift(entry, resolveJob(entry), file, context.createId);
    const [problem] = validateEditedShift(shift, null, context.now);
    if (problem) skippedRows.push({ line: entry.line, reason: problem.code, value: '' });
    else candidates.push({ entry, shift });
  }

  const { accepted, overlaps } = partitionByOverlap(candidates, context.shifts);
  const storedShifts = new Set(context.shifts);
  for (const { candidate, other } of overlaps) {
    const isDuplicate = storedShifts.has(other) && isContained(candidate.shift, other);
    skippedRows.push({
      line: candidate.entry.line,
      reason: isDuplicate ? 'alreadyRecorded' : 'overlap',
      value: '',
    });
  }
  const shifts = accepted.map(({ shift }) => shift);
  return {
    newJobs: finishNewJobs(newJobs, shifts),
    shifts,
    entries: accepted.map(({ entry }) => entry),
    skippedRows: skippedRows.sort((first, second) => first.line - second.line),
  };
}
