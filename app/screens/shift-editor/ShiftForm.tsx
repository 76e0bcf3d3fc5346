import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BreakList } from '../../../components/shifts/BreakList';
import { PayBreakdown } from '../../../components/shifts/PayBreakdown';
import { ShiftSummaryCard } from '../../../components/shifts/ShiftSummaryCard';
import { ShiftTimes } from '../../../components/shifts/ShiftTimes';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { PlayIcon, TrendingUpIcon } from '../../../components/ui/icons';
import { ListRow } from '../../../components/ui/ListRow';
import { Page } from '../../../components/ui/Screen';
import { Footnote, Section } from '../../../components/ui/Section';
import { TextField } from '../../../components/ui/TextField';
import {
  useClockValue,
  useFormatter,
  useOverview,
  useServices,
} from '../../../hooks/runtime-context';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { useShiftPay } from '../../../hooks/use-shift-pay';
import { findContinuableShift } from '../../../lib/actions/continue-shift';
import { getJobById, type Job } from '../../../lib/domain/job';
import { getWorkedMs, hasCurrentPayTerms, type Shift } from '../../../lib/domain/shift';
import { validateEditedShift } from '../../../lib/domain/shift-validation';
import { floorToMinute, roundToMinutes } from '../../../lib/domain/time';
import { describeActionError } from '../../../lib/format/error-text';
import { addBreak, pickBreakTime, removeBreak } from '../../../lib/forms/break-draft';
import {
  applyJob,
  changeShift,
  getDraftShift,
  hasTrimmedBreaks,
  pickEnd,
  pickStart,
  type ShiftDraft,
} from '../../../lib/forms/shift-draft';
import { toJobOptions, useChooseOption } from '../../flows/use-choose-option';
import { useLeaveGuard } from '../../flows/use-leave-guard';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { useShiftFormActions } from './use-shift-form-actions';

interface ShiftFormProps {
  initialDraft: ShiftDraft;
  /** Null for a manual shift. */
  original: Shift | null;
  onReload?(note: string | null): void;
}

function ApplyRateRow({
  shift,
  job,
  onPress,
}: {
  shift: Shift;
  job: Job;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const rate = useFormatter().formatMoney(job.hourlyRateMinor, job.currency);
  const hasSameRate =
    shift.rateMinorSnapshot === job.hourlyRateMinor && shift.currencySnapshot === job.currency;
  const subtitle = t(hasSameRate ? 'shift.applyRulesDetail' : 'shift.applyRateDetail', {
    job: job.name,
    rate,
  });
  return (
    <RowGroup>
      <ListRow
        icon={TrendingUpIcon}
        title={t('shift.applyRate')}
        subtitle={subtitle}
        onPress={onPress}
      />
    </RowGroup>
  );
}

/** One form for new, active and completed shifts. */
export function ShiftForm({ initialDraft, original, onReload }: ShiftFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { clock, createId } = useServices();
  const { jobs, timeZone } = useOverview();
  const chooseOption = useChooseOption();
  const [draft, setDraft] = useState(initialDraft);
  const hasChanges = !dequal(draft.shift, { ...initialDraft.shift, note: original?.note ?? null });
  const actions = useShiftFormActions(original, useLeaveGuard(hasChanges));
  const { data: continuableShift } = useDatabaseQuery(['continuable'], findContinuableShift);

  const shift = getDraftShift(draft);
  // Re-renders when the live figures change, and each minute, when a future time can become valid.
  useClockValue(
    (instant) => `${floorToMinute(instant)}:${roundToMinutes(getWorkedMs(shift, instant))}`,
  );
  const time = { now: clock.getNow(), timeZone };
  const job = getJobById(jobs, shift.jobId);
  const pay = useShiftPay(shift, time.now);
  const problems = validateEditedShift(shift, original, time.now);
  const { saveError } = actions;

  function edit(nextDraft: ShiftDraft): void {
    actions.clearSaveError();
    setDraft(nextDraft);
  }

  async function chooseJob(): Promise<void> {
    const selectableJobs = jobs.filter(
      ({ id, archived }) => !archived || id === initialDraft.shift.jobId,
    );
    const option = await chooseOption({
      title: t('common.job'),
      options: toJobOptions(selectableJobs),
      selectedValue: job.id,
    });
    if (option && option.value !== job.id) edit(applyJob(draft, getJobById(jobs, option.value)));
  }

  const footer = (
    <>
      <FieldError message={saveError?.code === 'invalidShift' ? t('common.fixFields') : null} />
      {saveError?.code === 'shiftChanged' && onReload ? (
        <Banner
          tone="warning"
          title={t('shift.changedTitle')}
          body={t('shift.changedBody')}
          action={{ label: t('shift.reload'), onPress: () => onReload(shift.note) }}
        />
      ) : (
        <Button
          label={t('common.save')}
          isLoading={actions.isSaving}
          onPress={() => actions.save(shift)}
        />
      )}
    </>
  );
  return (
    <Page
      title={t(original ? 'shift.editTitle' : 'shift.newTitle')}
      exit="close"
      onExit={navigation.goBack}
      footer={footer}
      scrollToTopOn={saveError}
    >
      <ReadOnlyBanner />
      <ShiftSummaryCard shift={shift} pay={pay} jobColor={job.colorHex} now={time.now} />
      {saveError?.code === 'overlap' && (
        <Banner
          tone="danger"
          title={describeActionError(saveError, { formatter, jobs, timeZone })}
        />
      )}
      <ShiftTimes
        shift={shift}
        job={job}
        timeZone={timeZone}
        problems={problems}
        onChooseJob={chooseJob}
        onPickStart={(picked) => edit(pickStart(draft, picked, timeZone))}
        onPickEnd={(picked) => edit(pickEnd(draft, picked, timeZone))}
      />
      <Section title={t('shift.breaks')}>
        <BreakList
          shift={shift}
          problems={problems}
          time={time}
          onAdd={() => edit(addBreak(draft, createId(), time.now))}
          onRemove={(breakId) => edit(removeBreak(draft, breakId))}
          onPick={(change) => edit(pickBreakTime(draft, change, time))}
        />
        {hasTrimmedBreaks(draft) && <Footnote>{t('shift.breaksTrimmed')}</Footnote>}
      </Section>
      {pay && <PayBreakdown pay={pay} currency={shift.currencySnapshot} />}
      {!hasCurrentPayTerms(shift, job) && (
        <ApplyRateRow shift={shift} job={job} onPress={() => edit(applyJob(draft, job))} />
      )}
      <TextField
        label={t('shift.note')}
        placeholder={t('common.optional')}
        multiline
        value={shift.note ?? ''}
        error={
          problems.some(({ code }) => code === 'noteTooLong')
            ? t('shift.problems.noteTooLong')
            : null
        }
        onChangeText={(note) => edit(changeShift(draft, { note: note || null }))}
      />
      {continuableShift?.id === shift.id && !hasChanges && (
        <RowGroup>
          <ListRow
            icon={PlayIcon}
            title={t('shift.continue')}
            subtitle={t('shift.continueDetail')}
            onPress={() => actions.continueWork(shift.id)}
          />
        </RowGroup>
      )}
      {original && (
        <Button
          variant="dangerLink"
          label={t('shift.delete')}
          onPress={() => actions.remove(original.id)}
        />
      )}
    </Page>
  );
}
