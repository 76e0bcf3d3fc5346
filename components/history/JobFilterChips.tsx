import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../lib/domain/job';
import { Chip, ChipScroller } from '../ui/Chip';

interface JobFilterChipsProps {
  jobs: readonly Job[];
  selectedJobId: string | null;
  onSelect(jobId: string | null): void;
}

export function JobFilterChips({
  jobs,
  selectedJobId,
  onSelect,
}: JobFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const sortedJobs = [...jobs].sort(
    (first, second) => Number(first.archived) - Number(second.archived),
  );
  return (
    <ChipScroller>
      <Chip
        label={t('common.allJobs')}
        isSelected={selectedJobId === null}
        onPress={() => onSelect(null)}
      />
      {sortedJobs.map((job) => (
        <Chip
          key={job.id}
          label={job.name}
          color={job.colorHex}
          isSelected={job.id === selectedJobId}
          onPress={() => onSelect(job.id)}
        />
      ))}
    </ChipScroller>
  );
}
