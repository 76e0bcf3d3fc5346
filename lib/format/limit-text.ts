import { getJobById, type Job } from '../domain/job';
import type { Limit, LimitStatus } from '../domain/limits';
import { MINUTE_MS } from '../domain/time';
import { t } from '../i18n';
import { formatDurationInWords } from './duration';

export function getLimitName(limit: Limit): string {
  return t(`limits.name.${limit.jobId === null ? 'allJobs' : limit.period}`);
}

/** Time left rounds up and time over rounds down, so "0:00 left" is never shown. */
export function getDistanceMin({ remainingMs }: LimitStatus): number {
  return Math.abs(Math.ceil(remainingMs / MINUTE_MS));
}

function getLimitPhrase({ jobId, period, limitMin }: Limit, jobs: readonly Job[]): string {
  const limit = formatDurationInWords(limitMin);
  return jobId === null
    ? t('limits.phrase.allJobs', { limit })
    : t(`limits.phrase.${period}`, { limit, job: getJobById(jobs, jobId).name });
}

export function describeLimitReached(limit: Limit, jobs: readonly Job[]): string {
  return t('limits.reached', { phrase: getLimitPhrase(limit, jobs) });
}

export function describeLimitExceeded(status: LimitStatus, jobs: readonly Job[]): string {
  const overMin = getDistanceMin(status);
  if (overMin === 0) return describeLimitReached(status, jobs);
  const duration = formatDurationInWords(overMin);
  return t('limits.exceeded', { duration, phrase: getLimitPhrase(status, jobs) });
}
