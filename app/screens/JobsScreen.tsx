import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobCard } from '../../components/jobs/JobCard';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { EmptyState, IconIllustration } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import {
  ArchiveIcon,
  BriefcaseIcon,
  ChevronDownIcon,
  ChevronUpIcon,
  PlusIcon,
} from '../../components/ui/icons';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScrollContent, TabHeader } from '../../components/ui/Screen';
import { useOverview } from '../../hooks/runtime-context';
import { useLiveLimits } from '../../hooks/use-live-limits';
import { useWeekSegments } from '../../hooks/use-segments';
import { listActiveJobs, type Job } from '../../lib/domain/job';
import { sumMinutesByJob } from '../../lib/domain/report';
import { useColors } from '../../lib/theme/use-colors';
import { useEditors } from '../flows/use-editors';
import { ReadOnlyBanner } from './ReadOnlyBanner';

function ArchivedJobs({
  jobs,
  onOpenJob,
}: {
  jobs: Job[];
  onOpenJob(jobId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <RowGroup>
      <ListRow
        icon={ArchiveIcon}
        title={t('job.archived')}
        value={String(jobs.length)}
        trailing={<Chevron size={18} color={colors.textMuted} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        jobs.map((job) => (
          <ListRow key={job.id} title={job.name} onPress={() => onOpenJob(job.id)} />
        ))}
    </RowGroup>
  );
}

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobs } = useOverview();
  const { openNewJob } = useEditors();
  const limits = useLiveLimits();
  const minutesByJob = sumMinutesByJob(useWeekSegments());
  const activeJobs = listActiveJobs(jobs);
  const archivedJobs = jobs.filter((job) => job.archived);
  const openJob = (jobId: string): void => navigation.navigate('JobEditor', { jobId });
  return (
    <Screen>
      <TabHeader
        eyebrow={t('job.activeCount', { count: activeJobs.length })}
        title={t('tabs.jobs')}
        trailing={
          <IconButton icon={PlusIcon} variant="filled" label={t('job.add')} onPress={openNewJob} />
        }
      />
      <ScrollContent>
        <ReadOnlyBanner />
        {jobs.length === 0 && (
          <EmptyState
            illustration={<IconIllustration icon={BriefcaseIcon} />}
            title={t('job.emptyTitle')}
            body={t('job.emptyBody')}
          >
            <Button icon={PlusIcon} label={t('today.addFirstJob')} onPress={openNewJob} />
          </EmptyState>
        )}
        {activeJobs.map((job) => (
          <JobCard
            key={job.id}
            job={job}
            weekMin={minutesByJob.get(job.id) ?? 0}
            limits={limits.filter(({ jobId }) => jobId === job.id)}
            onPress={() => openJob(job.id)}
          />
        ))}
        {archivedJobs.length > 0 && <ArchivedJobs jobs={archivedJobs} onOpenJob={openJob} />}
      </ScrollContent>
    </Screen>
  );
}
