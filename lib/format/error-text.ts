import type { ActionError } from '../actions/action';
import { getJobById, type Job } from '../domain/job';
import type { Shift } from '../domain/shift';
import { getLocalDay } from '../domain/time-zone';
import { t } from '../i18n';
import type { Formatter } from './formatter';

export interface TextContext {
  formatter: Formatter;
  jobs: readonly Job[];
  timeZone: string;
}

function describeOverlap(shift: Shift, { formatter, jobs, timeZone }: TextContext): string {
  const start = formatter.formatTime(shift.startUtc, timeZone);
  const end = shift.endUtc === null ? t('shift.now') : formatter.formatTime(shift.endUtc, timeZone);
  return t('errors.overlap', {
    job: getJobById(jobs, shift.jobId).name,
    day: formatter.formatDay(getLocalDay(shift.startUtc, timeZone), 'short'),
    times: `${start}–${end}`,
  });
}

export function describeActionError(error: ActionError, context: TextContext): string {
  switch (error.code) {
    case 'invalidJob':
      return t(`job.problems.${error.problem}`);
    case 'invalidShift':
      return error.problems.map(({ code }) => t(`shift.problems.${code}`)).join(' ');
    case 'overlap':
    case 'reachesPreviousShift':
      return describeOverlap(error.shift, context);
    case 'shiftActive':
    case 'endTimeRequired':
      return t(`errors.${error.code}`, { job: getJobById(context.jobs, error.shift.jobId).name });
    default:
      return t(`errors.${error.code}`);
  }
}
