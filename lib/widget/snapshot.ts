import { createLink } from '../actions/app-request';
import { getAccess } from '../domain/access';
import { listUpcomingCrossings } from '../domain/alerts';
import { sumSegments } from '../domain/day-segments';
import { getJobById } from '../domain/job';
import { findReachedLimit, getTodaySegments, type Overview } from '../domain/overview';
import { getWorkedMs, getWorkIntervals, type Shift } from '../domain/shift';
import { getEndTimeRequiredReason } from '../domain/shift-transitions';
import { DAY_MS, MINUTE_MS, roundToMinutes, sumOverlapMs } from '../domain/time';
import { getDayStartUtc } from '../domain/time-zone';
import { formatDuration, formatDurationInWords } from '../format/duration';
import type { Formatter } from '../format/formatter';
import { t } from '../i18n';
import type { WidgetSnapshot } from '../services/widgets';
import { lightColors } from '../theme/tokens';
import { listWidgetButtons } from './buttons';

type WidgetState = WidgetSnapshot['state'];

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

function getStatusText(state: WidgetState, overview: Overview, formatter: Formatter): string {
  if (state !== 'running') return t(`widget.${state}`);
  const limitUtc = Math.min(...listUpcomingCrossings(overview).map(({ atUtc }) => atUtc));
  return limitUtc - overview.computedAt < DAY_MS / 2
    ? t('widget.limitAt', { time: formatter.formatTime(limitUtc, overview.timeZone) })
    : t('widget.working');
}

function getTimerOrigins(
  shift: Shift,
  { computedAt: now, today, timeZone, weekSegments }: Overview,
): Pick<WidgetSnapshot, 'workedOriginUtc' | 'todayOriginUtc'> {
  const completedMin = sumSegments(weekSegments.filter(({ day }) => day === today)).workedMin;
  const todayInterval = { startUtc: getDayStartUtc(today, timeZone), endUtc: now };
  const activeTodayMs = sumOverlapMs(getWorkIntervals(shift, now), todayInterval);
  return {
    workedOriginUtc: now - getWorkedMs(shift, now),
    todayOriginUtc: now - completedMin * MINUTE_MS - activeTodayMs,
  };
}

export function buildWidgetSnapshot(overview: Overview, formatter: Formatter): WidgetSnapshot {
  const { activeShift, computedAt, jobs } = overview;
  const state = getWidgetState(overview);
  const job = activeShift && getJobById(jobs, activeShift.jobId);
  const workedMs = activeShift ? getWorkedMs(activeShift, computedAt) : 0;
  const todayMin = sumSegments(getTodaySegments(overview, computedAt)).workedMin;
  const statusText = getStatusText(state, overview, formatter);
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
