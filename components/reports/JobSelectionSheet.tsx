import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../lib/domain/job';
import { toggleItem } from '../../lib/forms/toggle-item';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';

interface JobSelectionSheetProps {
  jobs: readonly Job[];
  /** Null selects every job, including future ones. */
  jobIds: string[] | null;
  onChange(jobIds: string[] | null): void;
  onClose(): void;
}

export function JobSelectionSheet({
  jobs,
  jobIds,
  onChange,
  onClose,
}: JobSelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<true>();

  function toggleJob(jobId: string): void {
    const selectedIds = toggleItem(jobIds ?? [], jobId);
    onChange(selectedIds.length > 0 ? selectedIds : null);
  }

  return (
    <Sheet
      title={t('reports.jobs')}
      answer={answer}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => setAnswer(true)} />}
    >
      <RowGroup>
        <OptionRow
          role="checkbox"
          label={t('common.allJobs')}
          isSelected={jobIds === null}
          onPress={() => onChange(null)}
        />
        {jobs.map((job) => (
          <OptionRow
            key={job.id}
            role="checkbox"
            label={job.name}
            detail={job.archived ? t('job.archived') : undefined}
            color={job.colorHex}
            isSelected={jobIds?.includes(job.id) ?? false}
            onPress={() => toggleJob(job.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
