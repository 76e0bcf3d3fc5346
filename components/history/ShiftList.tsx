import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useOverview } from '../../hooks/runtime-context';
import type { LocalDay } from '../../lib/domain/calendar';
import type { DaySegment } from '../../lib/domain/day-segments';
import { getJobById } from '../../lib/domain/job';
import { sumByDay } from '../../lib/domain/report';
import { space } from '../../lib/theme/tokens';
import { RowGroupItem } from '../ui/Card';
import { DayHeader } from './DayHeader';
import { ShiftRow } from './ShiftRow';

type ListItem =
  | { type: 'day'; key: string; day: LocalDay; workedMin: number }
  | { type: 'shift'; key: string; segment: DaySegment; isFirst: boolean; isLast: boolean };

interface ShiftListProps {
  segments: DaySegment[];
  header?: ReactElement;
  emptyState?: ReactElement | null;
  onOpenShift(shiftId: string): void;
  onEndReached?(): void;
}

/** Lets the last row scroll clear of the floating button. */
const CONTENT_STYLE = { paddingHorizontal: space.lg, paddingBottom: 88 };
/** A newly added shift belongs at the top, so the list must not hold its position below it. */
const SCROLL_ANCHORING = { disabled: true };

function buildListItems(segments: DaySegment[]): ListItem[] {
  return sumByDay(segments).flatMap(({ day, workedMin, segments: daySegments }): ListItem[] => [
    { type: 'day', key: String(day), day, workedMin },
    ...daySegments
      .sort((first, second) => second.startUtc - first.startUtc)
      .map((segment, index) => ({
        type: 'shift' as const,
        key: `${day}:${segment.shift.id}`,
        segment,
        isFirst: index === 0,
        isLast: index === daySegments.length - 1,
      })),
  ]);
}

/** Shifts grouped by day, newest first. */
export function ShiftList({
  segments,
  header,
  emptyState,
  onOpenShift,
  onEndReached,
}: ShiftListProps): ReactElement {
  const { jobs, today, timeZone } = useOverview();
  const items = useMemo(() => buildListItems(segments), [segments]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'day')
      return <DayHeader day={item.day} today={today} workedMin={item.workedMin} />;
    const { shift } = item.segment;
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <ShiftRow
          segment={item.segment}
          job={getJobById(jobs, shift.jobId)}
          timeZone={timeZone}
          onOpen={onOpenShift}
        />
      </RowGroupItem>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
