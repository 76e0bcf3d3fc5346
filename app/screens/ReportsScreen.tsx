import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomRangeSheet } from '../../components/reports/CustomRangeSheet';
import { JobSelectionSheet } from '../../components/reports/JobSelectionSheet';
import { RangeChips } from '../../components/reports/RangeChips';
import { ReportList } from '../../components/reports/ReportList';
import { ReportToolbar } from '../../components/reports/ReportToolbar';
import { Button } from '../../components/ui/Button';
import { EmptyState, IconIllustration } from '../../components/ui/EmptyState';
import { ChartColumnIcon, ShareIcon } from '../../components/ui/icons';
import { Screen, ScrollContent, TabHeader } from '../../components/ui/Screen';
import { useFormatter, useOverview, useServices } from '../../hooks/runtime-context';
import { useUiStore } from '../../hooks/ui-store';
import { useOverlay } from '../../hooks/use-overlay';
import { useReportFilter } from '../../hooks/use-report-filter';
import { useSegments } from '../../hooks/use-segments';
import type { DayRange, LocalDay } from '../../lib/domain/calendar';
import type { RangeSelection } from '../../lib/domain/report-range';
import { ExportSheet } from '../sheets/ExportSheet';
import { PendingSegments } from './PendingSegments';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { system } = useServices();
  const { jobs, today } = useOverview();
  const uiStore = useUiStore();
  const showOverlay = useOverlay();
  const [isChoosingJobs, setIsChoosingJobs] = useState(false);
  const { selection, range, jobIds, selectedJobs, hasPayPeriod } = useReportFilter();
  const result = useSegments({ range, jobIds });
  const openDay = useCallback(
    (day: LocalDay) => navigation.navigate('DayShifts', { day, jobIds }),
    [navigation, jobIds],
  );

  function selectRange(reportRange: RangeSelection): void {
    system.playHaptic('selection');
    uiStore.setState({ reportRange });
  }

  async function chooseCustomRange(): Promise<void> {
    const customRange = await showOverlay<DayRange>((resolve) => (
      <CustomRangeSheet initialRange={range} onClose={resolve} />
    ));
    if (customRange) selectRange({ kind: 'custom', range: customRange });
  }

  function openExport(): void {
    if (result.status !== 'ready') return;
    void showOverlay((resolve) => (
      <ExportSheet range={range} segments={result.segments} onClose={() => resolve(null)} />
    ));
  }

  function renderContent(): ReactElement {
    if (result.status !== 'ready') return <PendingSegments result={result} hasSummary />;
    if (result.segments.length > 0) {
      return <ReportList segments={result.segments} range={range} onOpenDay={openDay} />;
    }
    return (
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon={ChartColumnIcon} />}
          title={t('reports.emptyTitle')}
          body={t('reports.emptyBody')}
        />
      </ScrollContent>
    );
  }

  const stepper =
    'offset' in selection
      ? {
          canStepForward: selection.offset < 0,
          onStep: (step: number) => selectRange({ ...selection, offset: selection.offset + step }),
        }
      : undefined;
  return (
    <Screen>
      <TabHeader
        eyebrow={formatter.formatDayRange(range, today)}
        title={t('tabs.reports')}
        trailing={
          <Button
            isPill
            icon={ShareIcon}
            label={t('exporting.title')}
            isDisabled={result.status === 'error'}
            onPress={openExport}
          />
        }
      />
      <RangeChips
        selection={selection}
        hasPayPeriod={hasPayPeriod}
        onSelect={selectRange}
        onChooseCustom={chooseCustomRange}
      />
      <ReportToolbar
        selectedJobs={selectedJobs}
        onChooseJobs={() => setIsChoosingJobs(true)}
        stepper={stepper}
      />
      {renderContent()}
      {isChoosingJobs && (
        <JobSelectionSheet
          jobs={jobs}
          jobIds={jobIds}
          onChange={(reportJobIds) => uiStore.setState({ reportJobIds })}
          onClose={() => setIsChoosingJobs(false)}
        />
      )}
    </Screen>
  );
}
