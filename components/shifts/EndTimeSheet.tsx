import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { getWorkedMs, type Shift } from '../../lib/domain/shift';
import { getEndTimeRequiredReason, getTransitionUtc } from '../../lib/domain/shift-transitions';
import { roundToMinutes } from '../../lib/domain/time';
import { getLocalDay } from '../../lib/domain/time-zone';
import { pickEndTime, previewEndTime, proposeEndUtc } from '../../lib/forms/end-time';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { ListRow } from '../ui/ListRow';
import { Footnote } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { InstantRow } from './InstantRow';

interface EndTimeSheetProps {
  shift: Shift;
  jobName: string;
  /** The time at which the sheet opened. */
  now: number;
  timeZone: string;
  proposedEndUtc?: number;
  onClose(endUtc: number | null): void;
}

export function EndTimeSheet({
  shift,
  jobName,
  now,
  timeZone,
  proposedEndUtc,
  onClose,
}: EndTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [draft, setDraft] = useState({
    endUtc: proposedEndUtc ?? proposeEndUtc(shift, now),
    isDatePicked: false,
  });
  const [answer, setAnswer] = useState<number>();
  const reason = getEndTimeRequiredReason(shift, now);
  const { completed, problem } = previewEndTime(shift, draft.endUtc, { now, timeZone });
  const workedMin = roundToMinutes(getWorkedMs(completed, now));
  const subtitle = t('shift.finishSubtitle', {
    job: jobName,
    day: formatter.formatDay(getLocalDay(shift.startUtc, timeZone), 'short'),
    time: formatter.formatTime(shift.startUtc, timeZone),
  });
  return (
    <Sheet
      title={t('shift.finishTitle')}
      subtitle={subtitle}
      answer={answer}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('shift.finishAtPicked')}
            isDisabled={Boolean(problem)}
            onPress={() => setAnswer(draft.endUtc)}
          />
          {(reason === null || reason === 'possiblyForgotten') && (
            <Button
              variant="secondary"
              label={t('shift.finishNow')}
              onPress={() => setAnswer(getTransitionUtc(shift, now))}
            />
          )}
        </>
      }
    >
      <RowGroup>
        <InstantRow
          edge="end"
          instant={draft.endUtc}
          timeZone={timeZone}
          onPick={(picked) => setDraft(pickEndTime(draft, picked, shift, timeZone))}
        >
          <FieldError message={problem && t(`shift.problems.${problem.code}`)} />
        </InstantRow>
        <ListRow title={t('common.worked')} value={formatter.formatHours(workedMin)} />
      </RowGroup>
      {reason && <Footnote>{t(`shift.finishReasons.${reason}`)}</Footnote>}
    </Sheet>
  );
}
