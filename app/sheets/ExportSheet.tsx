import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatPicker, PdfFields, type ExportFormat } from '../../components/reports/ExportOptions';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { FieldError } from '../../components/ui/FieldError';
import { ShareIcon } from '../../components/ui/icons';
import { Column } from '../../components/ui/Layout';
import { SwitchRow } from '../../components/ui/ListRow';
import { ProgressStatus } from '../../components/ui/ProgressStatus';
import { SectionLabel } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatter, useOverview, useRuntime } from '../../hooks/runtime-context';
import { useProgressTask } from '../../hooks/use-progress-task';
import { shareReport } from '../../lib/actions/export-report';
import { saveSettings } from '../../lib/actions/settings';
import type { DayRange } from '../../lib/domain/calendar';
import type { DaySegment } from '../../lib/domain/day-segments';
import { sumMinutesByJob } from '../../lib/domain/report';
import { toggleItem } from '../../lib/forms/toggle-item';

interface ExportSheetProps {
  range: DayRange;
  /** The report's segments, which can include the active shift. */
  segments: DaySegment[];
  onClose(): void;
}

export function ExportSheet({ range, segments, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { jobs, settings, today } = useOverview();
  const [minutesByJob] = useState(() =>
    sumMinutesByJob(segments.filter(({ shift }) => shift.endUtc !== null)),
  );
  const [jobIds, setJobIds] = useState([...minutesByJob.keys()]);
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [pdfChoices, setPdfChoices] = useState({
    title: '',
    senderName: settings.exportSenderName,
    showEarnings: true,
    showNotes: true,
  });
  const [decimalSeparator, setDecimalSeparator] = useState(formatter.locale.decimalSeparator);
  const workedMin = jobIds.reduce((sum, jobId) => sum + (minutesByJob.get(jobId) ?? 0), 0);
  const activeShiftNote =
    segments.at(-1)?.shift.endUtc === null ? t('exporting.activeShift') : undefined;

  const task = useProgressTask(async (onProgress) => {
    const senderName = pdfChoices.senderName.trim();
    if (senderName !== settings.exportSenderName)
      await runtime.execute(saveSettings, { exportSenderName: senderName });
    const choices = {
      ...pdfChoices,
      title: pdfChoices.title.trim(),
      senderName,
      format,
      decimalSeparator,
    };
    await shareReport(runtime, { range, jobIds }, choices, onProgress);
    return true;
  });

  const sheetProps = { title: t('exporting.title'), onClose, answer: task.result };
  const period = formatter.formatDayRange(range, today);
  if (minutesByJob.size === 0) {
    return (
      <Sheet {...sheetProps} subtitle={period}>
        <Banner title={t('exporting.empty')} body={activeShiftNote} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <FieldError message={task.error && t('exporting.failed')} />
      {task.progress === null ? (
        <Button
          icon={ShareIcon}
          label={t('exporting.share', { format: t(`exporting.${format}`) })}
          isDisabled={jobIds.length === 0}
          onPress={task.start}
        />
      ) : (
        <ProgressStatus label={t('exporting.preparing')} fraction={task.progress} />
      )}
    </>
  );
  return (
    <Sheet
      {...sheetProps}
      subtitle={`${period} · ${t('common.jobCount', { count: jobIds.length })} · ${formatter.formatHours(workedMin)}`}
      footer={footer}
    >
      {activeShiftNote && <Banner title={activeShiftNote} />}
      <FormatPicker value={format} onChange={setFormat} />
      <Column gap="xs">
        <SectionLabel title={t('exporting.jobsInFile')} />
        <ChipGroup>
          {jobs
            .filter(({ id }) => minutesByJob.has(id))
            .map(({ id, name, colorHex }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                color={colorHex}
                isSelected={jobIds.includes(id)}
                onPress={() => setJobIds(toggleItem(jobIds, id))}
              />
            ))}
        </ChipGroup>
        <FieldError message={jobIds.length === 0 ? t('exporting.noJobs') : null} />
      </Column>
      {format === 'pdf' ? (
        <PdfFields choices={pdfChoices} onChange={setPdfChoices} />
      ) : (
        <RowGroup>
          <SwitchRow
            title={t('exporting.semicolons')}
            subtitle={t('exporting.semicolonsDetail')}
            isOn={decimalSeparator === ','}
            onChange={(isOn) => setDecimalSeparator(isOn ? ',' : '.')}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
