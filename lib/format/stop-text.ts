import type { StopOutcome } from '../actions/stop-shift';
import { getAutoBreakMin } from '../domain/auto-break';
import { getJobById } from '../domain/job';
import { getTotalMinor } from '../domain/pay';
import type { Shift } from '../domain/shift';
import { t } from '../i18n';
import { formatDuration } from './duration';
import type { TextContext } from './error-text';

export function joinSentences(...sentences: (string | null | undefined | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function describeAutoBreakAdded(shift: Shift): string | null {
  const count = getAutoBreakMin(shift);
  return count > 0 ? t('shift.autoBreakAdded', { count }) : null;
}

export function describeStop(
  { shift, pay, isDiscarded }: StopOutcome,
  { jobs, formatter }: TextContext,
): string {
  if (isDiscarded) return t('shift.discarded');
  const summary = t('shift.stopped', {
    job: getJobById(jobs, shift.jobId).name,
    duration: formatDuration(pay.workedMin),
    earnings: formatter.formatMoney(getTotalMinor(pay), shift.currencySnapshot),
  });
  return joinSentences(summary, describeAutoBreakAdded(shift));
}
