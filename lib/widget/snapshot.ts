import { createLink } from '../actions/app-request';
import { getAccess } from '../domain/access';
import { getJobById } from '../domain/job';
import {
  findReachedLimit,
  getCompletedTodayMin,
  getTodayMin,
  type Overview,
} from '../domain/overview';
import { getWorkedMs, type Shift } from '../domain/shift';
import { getEndTimeRequiredReason } from '../domain/shift-transitions';
import { HOUR_MS, MINUTE_MS, roundToMinutes } from '../domain/time';
import { getDayStartUtc } from '../domain/time-zone';
import { formatDuration, formatDurationInWords } from '../format/duration';
import type { Formatter } from '../format/formatter';
import { t } from '../i18n';
import type { WidgetSnapshot } from '../services/widgets';
import { lightColors } from '../theme/tokens';
import { listWidgetButtons } from './buttons';

type WidgetState = WidgetSnapshot['state'];

/** A limit is shown as a time of day, so only while that cannot be mistaken for another day. */
const LIMIT_NOTICE_MS = 12 * HOUR_MS;

const WIDGET_COLORS: WidgetSnapshot['colors'] = {
  background: lightColors.hero,
  text: lightColors.onHero,
  muted: lightColors.onHeroMuted,
  fill: lightColors.heroFill,
  warning: lightColors.heroDanger,
};

function getWidgetState(overview: Overview): WidgetState {
  const { activeShift, computedAt, jobs, settings } = overview;
  // An unconfirmed purchase keeps its buttons, because a press asks the store again first.
  if (getAccess(settings, computedAt).kind === 'expired') return 'expired';
  if (!activeShift) return jobs.some((job) => !job.archived) ? 'idle' : 'noJobs';
  const reason = getEndTimeRequiredReason(activeShift, computedAt);
  if (reason === 'tooLong' || reason === 'clockBeforeStart') return 'needsReview';
  if (activeShift.state === 'onBreak') return 'onBreak';
  return findReachedLimit(overview) ? 'overLimit' : 'running';
}

function getStatusText(
  state: WidgetState,
  overview: Overview,
  limitUtc: number,
  formatter: Formatter,
): string {
  if (state !== 'running') return t(`widget.${state}`);

  return limitUtc - overview.computedAt < LIMIT_NOTICE_MS
    ? t('widget.limitAt', { time: formatter.formatTime(limitUtc, overview.timeZone) })
    : t('widget.working');
}

function getTimerOrigins(
  shift: Shift,
  overview: Overview,
): Pick<WidgetSnapshot, 'workedOriginUtc' | 'todayOriginUtc'> {
  const workedOriginUtc = overview.computedAt - getWorkedMs(shift, overview.computedAt);
  const beforeTodayMs = getWorkedMs(shift, getDayStartUtc(overview.today, overview.timeZone));
  return {
    workedOriginUtc,
    todayOriginUtc: workedOriginUtc + beforeTodayMs - getCompletedTodayMin(overview) * MINUTE_MS,
  };
}

/** `limitUtc` is the next limit crossing, or Infinity if there is none. */
export function buildWidgetSnapshot(
  overview: Overview,
  limitUtc: number,
  formatter: Formatter,
): WidgetSnapshot {
  const { activeShift, computedAt, jobs } = overview;
  const state = getWidgetState(overview);
  const job = activeShift && getJobById(jobs, activeShift.jobId);
  const workedMs = activeShift ? getWorkedMs(activeShift, computedAt) : 0;
  const todayMin = getTodayMin(overview);
  const statusText = getStatusText(state, overview, limitUtc, formatter);
  const isTicking = activeShift?.state === 'running' && computedAt >= activeShift.startUtc;
  const buttons = listWidgetButtons(state, overview);
  return {
    state,
    ...(activeShift && { runningShiftId: activeShift.id }),
    jobName: job?.name ?? '',
    colorHex: job?.colorHex ?? WIDGET_COLORS.muted,
    workedMsAtSnapshot: workedMs,
    snapshotAtUtc: computedAt,
    onBreak: activeShift?.state === 'onBreak',
    todayTotalMs: todayMin * MINUTE_MS,
    ...(isTicking && getTimerOrigins(activeShift, overview)),
    workedText: formatDuration(roundToMinutes(workedMs)),
    todayText: formatDuration(todayMin),
    todayLabel: t('common.today'),
    statusText,
    isWarning: state === 'overLimit' || state === 'needsReview',
    // A running total would be out of date within a minute, so the live timers speak for themselves.
    accessibilityLabel: job
      ? `${job.name}, ${statusText}`
      : t('widget.summary', { status: statusText, duration: formatDurationInWords(todayMin) }),
    colors: WIDGET_COLORS,
    url: buttons[0]?.url ?? createLink('today'),
    buttons,
    smallButtonCount: activeShift ? buttons.length : 1,
  };
}
