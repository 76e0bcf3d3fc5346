import { getTrialEndUtc } from '../domain/access';
import { listUpcomingCrossings } from '../domain/alerts';
import { advanceOverview, type Overview } from '../domain/overview';
import { MAX_SHIFT_MS } from '../domain/shift';
import { getDayStartUtc } from '../domain/time-zone';
import type { Formatter } from '../format/formatter';
import type { WidgetSnapshot, WidgetTimeline } from '../services/widgets';
import { buildWidgetSnapshot } from './snapshot';

/** Enough for the longest valid shift. An idle widget needs one, after which it reads 0:00. */
const RUNNING_MIDNIGHT_COUNT = 7;

/** Returns the future instants at which the widget changes without a write, in order. */
function listChangeInstants(overview: Overview, crossingInstants: number[]): number[] {
  const { activeShift, computedAt, settings, timeZone, today } = overview;
  const midnightCount = activeShift?.state === 'running' ? RUNNING_MIDNIGHT_COUNT : 1;
  const instants = [
    ...Array.from({ length: midnightCount }, (_, index) =>
      getDayStartUtc(today + index + 1, timeZone),
    ),
    ...crossingInstants,
    ...(activeShift ? [activeShift.startUtc, activeShift.startUtc + MAX_SHIFT_MS + 1] : []),
    getTrialEndUtc(settings),
  ];
  return [...new Set(instants)]
    .filter((instant) => instant > computedAt)
    .sort((first, second) => first - second);
}

/** iOS cannot run the app at midnight, so the later snapshots are computed in advance. */
export function buildWidgetTimeline(overview: Overview, formatter: Formatter): WidgetTimeline {
  const crossingInstants = listUpcomingCrossings(overview).map(({ atUtc }) => atUtc);
  function buildSnapshotAt(now: number): WidgetSnapshot {
    const limitUtc = Math.min(...crossingInstants.filter((instant) => instant > now));
    return buildWidgetSnapshot(advanceOverview(overview, now), limitUtc, formatter);
  }
  return [
    buildSnapshotAt(overview.computedAt),
    ...listChangeInstants(overview, crossingInstants).map(buildSnapshotAt),
  ];
}
