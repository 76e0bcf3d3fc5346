import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DayHeader } from '../../components/history/DayHeader';
import { JobFilterChips } from '../../components/history/JobFilterChips';
import { MonthCalendar } from '../../components/history/MonthCalendar';
import { ShiftList } from '../../components/history/ShiftList';
import { Button } from '../../components/ui/Button';
import { EmptyState, IconIllustration } from '../../components/ui/EmptyState';
import { CalendarDaysIcon, ListIcon, PlusIcon } from '../../components/ui/icons';
import { Screen, ScrollContent, TabHeader } from '../../components/ui/Screen';
import { Footnote } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useFormatter, useOverview } from '../../hooks/runtime-context';
import { useUiState, useUiStore } from '../../hooks/ui-store';
import { useHistorySegments, useSegments } from '../../hooks/use-segments';
import { containsDay, getMonthRange, type LocalDay } from '../../lib/domain/calendar';
import { floatingShadow, space } from '../../lib/theme/tokens';
import { useEditors } from '../flows/use-editors';
import { PendingSegments } from './PendingSegments';

const FLOATING_BUTTON_STYLE = {
  position: 'absolute',
  right: space.lg,
  bottom: space.lg,
  boxShadow: floatingShadow,
} as const;

function ListView({
  jobIds,
  jobName,
}: {
  jobIds: string[] | null;
  jobName: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { openShift } = useEditors();
  const result = useHistorySegments(jobIds);
  if (result.status !== 'ready') return <PendingSegments result={result} />;
  if (result.segments.length === 0) {
    const body = jobName ? t('history.emptyForJob', { job: jobName }) : t('history.emptyBody');
    return (
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon={CalendarDaysIcon} />}
          title={t('history.emptyTitle')}
          body={body}
        />
      </ScrollContent>
    );
  }
  return (
    <ShiftList
      key={jobIds?.join()}
      segments={result.segments}
      onOpenShift={openShift}
      onEndReached={result.loadMore}
    />
  );
}

function CalendarView({
  jobIds,
  selectedDay,
  onSelectDay,
}: {
  jobIds: string[] | null;
  selectedDay: LocalDay;
  onSelectDay(day: LocalDay): void;
}): ReactElement {
  const { t } = useTranslation();
  const { today } = useOverview();
  const { openShift } = useEditors();
  const month = getMonthRange(selectedDay);
  const result = useSegments({ range: month, jobIds });
  if (result.status === 'error') return <PendingSegments result={result} />;
  const segments = result.status === 'ready' ? result.segments : null;

  function stepMonth(monthOffset: number): void {
    const nextMonth = getMonthRange(selectedDay, monthOffset);
    onSelectDay(containsDay(nextMonth, today) ? today : nextMonth.startDay);
  }

  const emptyDay = (
    <>
      <DayHeader day={selectedDay} today={today} workedMin={0} />
      <Footnote>{t('history.emptyDay')}</Footnote>
    </>
  );
  return (
    <ShiftList
      segments={segments?.filter(({ day }) => day === selectedDay) ?? []}
      header={
        <MonthCalendar
          month={month}
          segments={segments}
          selectedDay={selectedDay}
          onSelectDay={onSelectDay}
          onStepMonth={stepMonth}
        />
      }
      emptyState={segments && emptyDay}
      onOpenShift={openShift}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const uiStore = useUiStore();
  const { jobs, today } = useOverview();
  const { openManualShift } = useEditors();
  const [view, setView] = useState<'list' | 'calendar'>('list');
  const [pickedDay, setPickedDay] = useState<LocalDay | null>(null);
  const historyJobId = useUiState((state) => state.historyJobId);
  const job = jobs.find(({ id }) => id === historyJobId);
  const jobId = job?.id ?? null;
  const jobIds = useMemo(() => (jobId === null ? null : [jobId]), [jobId]);
  const day = view === 'calendar' ? (pickedDay ?? today) : today;
  const viewOptions = [
    { value: 'list' as const, label: t('history.listView'), icon: ListIcon },
    { value: 'calendar' as const, label: t('history.calendarView'), icon: CalendarDaysIcon },
  ];
  return (
    <Screen>
      <TabHeader
        eyebrow={formatter.formatDay(day, 'monthYear')}
        title={t('tabs.history')}
        trailing={<SegmentedControl options={viewOptions} value={view} onChange={setView} />}
      />
      {jobs.length > 1 && (
        <JobFilterChips
          jobs={jobs}
          selectedJobId={jobId}
          onSelect={(id) => uiStore.setState({ historyJobId: id })}
        />
      )}
      {view === 'list' ? (
        <ListView jobIds={jobIds} jobName={job?.name} />
      ) : (
        <CalendarView jobIds={jobIds} selectedDay={day} onSelectDay={setPickedDay} />
      )}
      <Button
        isPill
        icon={PlusIcon}
        label={t('history.manualShift')}
        onPress={() => openManualShift(day, jobId)}
        style={FLOATING_BUTTON_STYLE}
      />
    </Screen>
  );
}
