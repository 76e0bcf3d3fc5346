import type { z } from 'zod/mini';
import { mapBatches, type ProgressListener } from '../domain/batches';
import { validateJob, validateRate, type Job } from '../domain/job';
import { partitionByOverlap } from '../domain/overlaps';
import { findOpenBreak, type Shift } from '../domain/shift';
import { validateShift } from '../domain/shift-validation';
import { isValidTimeZone } from '../domain/time-zone';
import { FileProblem, MAX_ROW_COUNT } from '../import/file-text';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  contentSchema,
  headerSchema,
  shiftSchema,
  type Backup,
} from './schema';

/** True for any JSON object, so that a foreign JSON file is not read as CSV. */
export function isJsonText(text: string): boolean {
  return /^\s*\{/.test(text);
}

function refuseDamage(location: string): never {
  throw new FileProblem('damagedBackup', { location });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileProblem(text.includes(BACKUP_FORMAT) ? 'backupCutOff' : 'notBackup');
  }
}

function parseWithSchema<T>(
  schema: z.ZodMiniType<T>,
  value: unknown,
  path: (string | number)[],
): T {
  const result = schema.safeParse(value);
  return result.success
    ? result.data
    : refuseDamage([...path, ...(result.error.issues[0]?.path ?? [])].join('.'));
}

function hasConsistentState(shift: Shift): boolean {
  const activeState = findOpenBreak(shift) ? 'onBreak' : 'running';
  const isActive = shift.endUtc === null;
  return (
    shift.state === (isActive ? activeState : 'completed') &&
    isActive === (shift.endTzOffsetMin === null)
  );
}

function checkJobs(jobs: readonly Job[]): void {
  jobs.forEach((job, index) => {
    if (validateJob(job, job.archived ? [] : jobs.slice(0, index))) refuseDamage(`jobs.${index}`);
  });
}

function checkShifts(shifts: readonly Shift[], jobs: readonly Job[]): void {
  const jobIds = new Set(jobs.map(({ id }) => id));
  const validZones = new Set(
    [...new Set(shifts.map((shift) => shift.timeZoneSnapshot))].filter(isValidTimeZone),
  );
  const invalidIndex = shifts.findIndex(
    (shift) =>
      !jobIds.has(shift.jobId) ||
      !validZones.has(shift.timeZoneSnapshot) ||
      !hasConsistentState(shift) ||
      validateRate(shift.rateMinorSnapshot, shift.currencySnapshot) !== null ||
      validateShift(shift).length > 0,
  );
  if (invalidIndex >= 0) refuseDamage(`shifts.${invalidIndex}`);
  if (shifts.filter(({ endUtc }) => endUtc === null).length > 1) refuseDamage('shifts.state');

  const completed = shifts
    .map((shift, index) => ({ shift, index }))
    .filter(({ shift }) => shift.endUtc !== null);
  const [overlap] = partitionByOverlap(completed, []).overlaps;
  if (overlap) refuseDamage(`shifts.${overlap.candidate.index}`);
}

function checkUniqueIds(records: readonly { id: string }[], location: string): void {
  if (new Set(records.map(({ id }) => id)).size < records.length) refuseDamage(location);
}

/** Validates the whole file. Throws a `FileProblem` unless all of it can be restored. */
export async function readBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new FileProblem('notBackup');
  if (header.data.version > BACKUP_VERSION) throw new FileProblem('newerBackup');

  const content = parseWithSchema(contentSchema, json, []);
  if (content.shifts.length > MAX_ROW_COUNT) throw new FileProblem('tooManyRows');
  const shifts: Shift[] = [];
  const parseShift = (value: unknown): number =>
    shifts.push(parseWithSchema(shiftSchema, value, ['shifts', shifts.length]));
  await mapBatches(content.shifts, (batch) => batch.forEach(parseShift), onProgress);

  checkJobs(content.jobs);
  checkShifts(shifts, content.jobs);
  checkUniqueIds(content.jobs, 'jobs.id');
  checkUniqueIds(shifts, 'shifts.id');
  checkUniqueIds(
    shifts.flatMap(({ breaks }) => breaks),
    'shifts.breaks.id',
  );
  return { ...content, shifts };
}
