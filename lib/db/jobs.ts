import { eq, sql } from 'drizzle-orm/sql';
import { jobs } from '../../drizzle/schema';
import type { Job } from '../domain/job';
import type { Orm } from './database';
import { insertRows } from './insert-rows';

/** Returns active and archived jobs in the order of their creation. */
export function listJobs(orm: Orm): Promise<Job[]> {
  return orm
    .select()
    .from(jobs)
    .orderBy(jobs.createdAt, sql`rowid`);
}

export function insertJobs(orm: Orm, newJobs: readonly Job[]): Promise<void> {
  return insertRows(orm, jobs, newJobs);
}

export async function updateJob(orm: Orm, jobId: string, changes: Partial<Job>): Promise<void> {
  await orm.update(jobs).set(changes).where(eq(jobs.id, jobId));
}

/** Cascades to the job's shifts and their breaks. */
export async function deleteJobRow(orm: Orm, jobId: string): Promise<void> {
  await orm.delete(jobs).where(eq(jobs.id, jobId));
}

/** Cascades to all shifts and breaks. */
export async function deleteAllJobRows(orm: Orm): Promise<void> {
  await orm.delete(jobs);
}
