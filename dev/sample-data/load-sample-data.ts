import type { ActionScope } from '../../lib/actions/action';
import { deleteAllJobRows, insertJobs } from '../../lib/db/jobs';
import { insertShifts } from '../../lib/db/shifts';
import type { SampleContext, SampleData } from './builders';

/** An action that replaces all jobs and shifts with the result of `buildData`. */
export async function loadSampleData(
  scope: ActionScope,
  buildData: (context: SampleContext) => SampleData,
): Promise<void> {
  const { jobs, shifts } = buildData(scope);
  await deleteAllJobRows(scope.orm);
  await insertJobs(scope.orm, jobs);
  await insertShifts(scope.orm, shifts);
}
