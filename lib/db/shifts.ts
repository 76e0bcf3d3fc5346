import { and, count, desc, eq, gte, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm/sql';
import { breaks, shifts } from '../../drizzle/schema';
import { MAX_SHIFT_MS, type Shift } from '../domain/shift';
import { compareByStart, type Interval } from '../domain/time';
import type { Orm } from './database';
import { insertRows } from './insert-rows';
import { selectShifts } from './select-shifts';

/** A null `jobIds` selects every job. */
function matchJobs(jobIds: readonly string[] | null): SQL | undefined {
  return jobIds ? inArray(shifts.jobId, [...jobIds]) : undefined;
}

export async function findShift(orm: Orm, shiftId: string): Promise<Shift | null> {
  return (await selectShifts(orm, sql`where ${eq(shifts.id, shiftId)}`))[0] ?? null;
}

export async function findActiveShift(orm: Orm): Promise<Shift | null> {
  return (await selectShifts(orm, sql`where ${isNull(shifts.endUtc)}`))[0] ?? null;
}

export async function findLatestShift(orm: Orm): Promise<Shift | null> {
  return (await selectShifts(orm, sql`order by start_utc desc limit 1`))[0] ?? null;
}

export function listAllShifts(orm: Orm): Promise<Shift[]> {
  return selectShifts(orm, sql.empty());
}

/** Returns the completed shifts that overlap `interval`, sorted by start. */
export function listCompletedShifts(
  orm: Orm,
  { startUtc, endUtc }: Interval,
  jobIds: readonly string[] | null = null,
): Promise<Shift[]> {
  // The lower bound on the start lets SQLite use an index, whatever the size of the table.
  const condition = and(
    gte(shifts.startUtc, startUtc - MAX_SHIFT_MS),
    lt(shifts.startUtc, endUtc),
    sql`${shifts.endUtc} > ${startUtc}`,
    matchJobs(jobIds),
  );
  return selectShifts(orm, sql`where ${condition}`);
}

/** Like `listCompletedShifts`, plus the active shift wherever it lies. */
export async function listShiftsWithActive(orm: Orm, interval: Interval): Promise<Shift[]> {
  const completedShifts = await listCompletedShifts(orm, interval);
  const activeShift = await findActiveShift(orm);
  return activeShift ? [...completedShifts, activeShift].sort(compareByStart) : completedShifts;
}

/** Returns the start of the shift that is `position` shifts before `beforeUtc`, counting from 1. */
export async function findEarlierStartUtc(
  orm: Orm,
  beforeUtc: number,
  position: number,
  jobIds: readonly string[] | null,
): Promise<number | null> {
  const [row] = await orm
    .select({ startUtc: shifts.startUtc })
    .from(shifts)
    .where(and(lt(shifts.startUtc, beforeUtc), matchJobs(jobIds)))
    .orderBy(desc(shifts.startUtc))
    .limit(1)
    .offset(position - 1);
  return row?.startUtc ?? null;
}

export async function findFirstStartUtc(orm: Orm, fromUtc: number): Promise<number | null> {
  const [row] = await orm
    .select({ startUtc: shifts.startUtc })
    .from(shifts)
    .where(gte(shifts.startUtc, fromUtc))
    .orderBy(shifts.startUtc)
    .limit(1);
  return row?.startUtc ?? null;
}

export async function countShifts(orm: Orm, jobIds: readonly string[] | null): Promise<number> {
  const [row] = await orm.select({ shiftCount: count() }).from(shifts).where(matchJobs(jobIds));
  return row?.shiftCount ?? 0;
}

export async function insertShifts(orm: Orm, newShifts: readonly Shift[]): Promise<void> {
  const breakRows = newShifts.flatMap((shift) =>
    shift.breaks.map((shiftBreak) => ({ ...shiftBreak, shiftId: shift.id })),
  );
  await insertRows(orm, shifts, newShifts);
  await insertRows(orm, breaks, breakRows);
}

/** Cascades to the shifts' breaks. */
export async function deleteShiftRows(orm: Orm, shiftIds: readonly string[]): Promise<void> {
  const ids = sql`(select value from json_each(${JSON.stringify(shiftIds)}))`;
  await orm.delete(shifts).where(inArray(shifts.id, ids));
}

/** Inserts the shifts, replacing the stored ones that have the same ids. */
export async function replaceShifts(orm: Orm, newShifts: readonly Shift[]): Promise<void> {
  await deleteShiftRows(
    orm,
    newShifts.map(({ id }) => id),
  );
  await insertShifts(orm, newShifts);
}
