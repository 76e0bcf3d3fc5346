import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { JobTile } from '../../../components/today/JobTile';
import { RunningCard } from '../../../components/today/RunningCard';
import { SummaryCard } from '../../../components/today/SummaryCard';
import { Duration } from '../../../components/ui/Duration';
import { Row } from '../../../components/ui/Layout';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useOverview, useServices } from '../../../hooks/runtime-context';
import { useDoubleTapGuard } from '../../../hooks/use-double-tap-guard';
import { useLiveLimits } from '../../../hooks/use-live-limits';
import { useActiveSegments, useWeekSegments } from '../../../hooks/use-segments';
import { startBreak } from '../../../lib/actions/break-shift';
import { sumSegments } from '../../../lib/domain/day-segments';
import { getJobById, listActiveJobs } from '../../../lib/domain/job';
import { appliesToJob, findTightestLimit } from '../../../lib/domain/limits';
import { sumMinutesByJob } from '../../../lib/domain/report';
import type { Shift } from '../../../lib/domain/shift';
import { MOTION_DURATION_MS } from '../../../lib/theme/tokens';
import { useActionRunner } from '../../flows/use-action-runner';
import { useChangeStart } from '../../flows/use-change-start';
import { useEditors } from '../../flows/use-editors';
import { useStartFlow } from '../../flows/use-start-flow';
import { useStopFlow } from '../../flows/use-stop-flow';

function ActiveShiftCard({
  shift,
  guardTap,
}: {
  shift: Shift;
  guardTap(callback: () => unknown): void;
}): ReactElement {
  const { system } = useServices();
  const { jobs, today, timeZone } = useOverview();
  const runAction = useActionRunner();
  const { resume } = useStartFlow();
  const { stop } = useStopFlow();
  const changeStart = useChangeStart();
  const limits = useLiveLimits().filter((status) => appliesToJob(status, shift.jobId));
  const tightestLimit = findTightestLimit(limits);

  async function takeBreak(): Promise<void> {
    if ((await runAction(startBreak, shift.id)).ok) system.playHaptic('impact');
  }

  return (
    <RunningCard
      shift={shift}
      job={getJobById(jobs, shift.jobId)}
      segments={useActiveSegments()}
      limits={limits.filter((status) => status === tightestLimit || status.jobId === null)}
      today={today}
      timeZone={timeZone}
      onBreak={() => guardTap(takeBreak)}
      onResume={() => guardTap(() => resume(shift.id))}
      onStop={() => guardTap(() => stop({ shiftId: shift.id }))}
      onChangeStart={() => guardTap(() => changeStart(shift))}
    />
  );
}

/** The navy card and the job tiles. */
export function Tracker(): ReactElement {
  const { t } = useTranslation();
  const { activeShift, jobs, today, limitStatuses } = useOverview();
  const { start } = useStartFlow();
  const { openShift } = useEditors();
  const guardTap = useDoubleTapGuard();
  const weekSegments = useWeekSegments();
  const todaySegments = weekSegments.filter(({ day }) => day === today);
  const todayTotals = sumSegments(todaySegments);
  const minutesByJob = sumMinutesByJob(todaySegments);

  const todayTotal = (
    <Row accessible gap="xs">
      <Duration minutes={todayTotals.workedMin} variant="detail" weight="bold" />
      <Text variant="detail" color="textSecondary">
        {t('today.totalSuffix')}
      </Text>
    </Row>
  );
  return (
    <>
      <Animated.View key={activeShift?.id} entering={FadeIn.duration(MOTION_DURATION_MS)}>
        {activeShift ? (
          <ActiveShiftCard shift={activeShift} guardTap={guardTap} />
        ) : (
          <SummaryCard
            todayTotals={todayTotals}
            weekTotals={sumSegments(weekSegments)}
            allJobsLimit={limitStatuses.find(({ jobId }) => jobId === null)}
          />
        )}
      </Animated.View>
      <Section title={t('today.yourJobs')} trailing={activeShift && todayTotal}>
        {listActiveJobs(jobs).map((job) => (
          <JobTile
            key={job.id}
            job={job}
            todayMin={minutesByJob.get(job.id) ?? 0}
            isActive={activeShift?.jobId === job.id}
            onPress={() =>
              guardTap(() =>
                activeShift?.jobId === job.id ? openShift(activeShift.id) : start(job),
              )
            }
          />
        ))}
      </Section>
    </>
  );
}
