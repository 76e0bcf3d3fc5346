import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../lib/domain/job';
import type { Shift } from '../../lib/domain/shift';
import type { ShiftProblem, ShiftProblemCode } from '../../lib/domain/shift-validation';
import { getLocalDay } from '../../lib/domain/time-zone';
import type { PickedTime } from '../../lib/forms/shift-draft';
import { useColors } from '../../lib/theme/use-colors';
import { RowGroup } from '../ui/Card';
import { ColorDot } from '../ui/ColorMarks';
import { FieldError } from '../ui/FieldError';
import { ChevronRightIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { ControlRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { InstantRow } from './InstantRow';

interface ShiftTimesProps {
  shift: Shift;
  job: Job;
  timeZone: string;
  problems: ShiftProblem[];
  onChooseJob(): void;
  onPickStart(picked: PickedTime): void;
  onPickEnd(picked: PickedTime): void;
}

export function ShiftTimes({
  shift,
  job,
  timeZone,
  problems,
  onChooseJob,
  onPickStart,
  onPickEnd,
}: ShiftTimesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { startUtc, endUtc } = shift;
  const laterDayCount =
    endUtc === null ? 0 : getLocalDay(endUtc, timeZone) - getLocalDay(startUtc, timeZone);

  function findMessage(codes: ShiftProblemCode[]): string | undefined {
    const problem = problems.find(({ code }) => codes.includes(code));
    return problem && t(`shift.problems.${problem.code}`);
  }

  return (
    <RowGroup>
      <Touchable aria-label={`${t('common.job')}, ${job.name}`} onPress={onChooseJob}>
        <ControlRow label={t('common.job')}>
          <Row style={{ flexShrink: 1 }}>
            <ColorDot color={job.colorHex} />
            <Text variant="label">{job.name}</Text>
            <ChevronRightIcon size={18} color={colors.textMuted} />
          </Row>
        </ControlRow>
      </Touchable>
      <InstantRow
        edge="start"
        instant={startUtc}
        recordedOffsetMin={shift.startTzOffsetMin}
        timeZone={timeZone}
        onPick={onPickStart}
      >
        <FieldError message={findMessage(['startInFuture'])} />
      </InstantRow>
      {endUtc === null ? (
        <ControlRow label={t('shift.end')}>
          <Text weight="medium" color="success">
            {t('shift.stillRunning')}
          </Text>
        </ControlRow>
      ) : (
        <InstantRow
          edge="end"
          instant={endUtc}
          recordedOffsetMin={shift.endTzOffsetMin}
          timeZone={timeZone}
          onPick={onPickEnd}
        >
          {laterDayCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('shift.endsLater', { count: laterDayCount })}
            </Text>
          )}
          <FieldError message={findMessage(['endNotAfterStart', 'tooLong', 'endInFuture'])} />
        </InstantRow>
      )}
    </RowGroup>
  );
}
