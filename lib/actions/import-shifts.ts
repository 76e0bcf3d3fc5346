import { insertJobs, listJobs } from '../db/jobs';
import { insertShifts, listShiftsWithActive } from '../db/shifts';
import { mapBatches, type ProgressListener } from '../domain/batches';
import type { Job } from '../domain/job';
import type { ParsedFile } from '../import/entries';
import { planImport, type ImportPlan } from '../import/plan';
import { buildImportPreview, type ImportPreview } from '../import/preview';
import { requireWriteAccess, type ActionScope } from './action';
import type { QueryScope } from './queries';

async function loadPlan(
  { orm, now, createId }: QueryScope,
  file: ParsedFile,
  jobs: Job[],
): Promise<ImportPlan> {
  const span = { startUtc: now, endUtc: 0 };
  for (const { startUtc, endUtc } of file.entries) {
    span.startUtc = Math.min(span.startUtc, startUtc);
    span.endUtc = Math.max(span.endUtc, endUtc);
  }
  return planImport(file, { jobs, shifts: await listShiftsWithActive(orm, span), now, createId });
}

export async function loadImportPreview(
  scope: QueryScope,
  file: ParsedFile,
): Promise<ImportPreview> {
  const jobs = await listJobs(scope.orm);
  return buildImportPreview(file, await loadPlan(scope, file, jobs), jobs, scope);
}

/** Plans again inside the transaction, because the stored shifts can change after the preview. */
export async function importShifts(
  scope: ActionScope,
  { file, onProgress }: { file: ParsedFile; onProgress?: ProgressListener },
): Promise<ImportPlan> {
  requireWriteAccess(scope);
  const plan = await loadPlan(scope, file, await listJobs(scope.orm));
  await insertJobs(scope.orm, plan.newJobs);
  await mapBatches(plan.shifts, (batch) => insertShifts(scope.orm, batch), onProgress);
  return plan;
}
