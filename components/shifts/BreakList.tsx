import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getShiftInterval, MAX_BREAK_COUNT, type Break, type Shift } from '../../lib/domain/shift';
import type { ShiftProblem } from '../../lib/domain/shift-validation';
import { DAY_MS, getDurationMs, roundToMinutes } from '../../lib/domain/time';
import { getLocalDay, getMinuteOfDay, type TimeContext } from '../../lib/domain/time-zone';
import type { BreakEdge } from '../../lib/forms/break-draft';
import type { PickedTime } from '../../lib/forms/shift-draft';
import { size, space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { RowGroup } from '../ui/Card';
import { DateButton, TimeButton } from '../ui/DateTimeButtons';
import { Duration } from '../ui/Duration';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { CircleMinusIcon, PlusIcon } from '../ui/icons';
import { Column, Row } from '../ui/Layout';
import { useRowStyles } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface BreakListProps {
  shift: Shift;
  problems: ShiftProblem[];
  time: TimeContext;
  onAdd(): void;
  onRemove(breakId: string): void;
  onPick(change: { breakId: string; edge: BreakEdge; picked: PickedTime }): void;
}

function BreakRow({
  shiftBreak,
  position,
  shift,
  problems,
  time,
  onRemove,
  onPick,
}: BreakListProps & { shiftBreak: Break; position: number }): ReactElement {
  const { t } = useTranslation();
  const { id: breakId, startUtc, endUtc, isAutomatic } = shiftBreak;
  const problem = problems.find((candidate) => candidate.breakId === breakId);
  // Within a day, a time of day identifies one instant of the shift.
  const needsDates = getDurationMs(getShiftInterval(shift, time.now)) > DAY_MS;

  function renderEdge(edge: BreakEdge, instant: number, label: string): ReactElement {
    return (
      <>
        {needsDates && (
          <DateButton
            label={t('shift.breakDate', { label })}
            value={getLocalDay(instant, time.timeZone)}
            onChange={(day) => onPick({ breakId, edge, picked: { day } })}
          />
        )}
        <TimeButton
          label={label}
          value={getMinuteOfDay(instant, time.timeZone)}
          onChange={(minuteOfDay) => onPick({ breakId, edge, picked: { minuteOfDay } })}
        />
      </>
    );
  }

  return (
    <Column style={[useRowStyles().controlRow, { paddingRight: space.xs }]}>
      <Row gap="xxs">
        <Row grow gap="xs" style={{ flexWrap: 'wrap' }}>
          {renderEdge('startUtc', startUtc, t('shift.breakStart', { position }))}
          <Text aria-hidden color="textSecondary">
            –
          </Text>
          {endUtc === null ? (
            <Text color="textSecondary">{t('shift.now')}</Text>
          ) : (
            renderEdge('endUtc', endUtc, t('shift.breakEnd', { position }))
          )}
        </Row>
        <Duration
          minutes={Math.max(0, roundToMinutes((endUtc ?? time.now) - startUtc))}
          variant="caption"
          color="textSecondary"
        />
        <IconButton
          icon={CircleMinusIcon}
          variant="plain"
          color="danger"
          label={t('shift.removeBreak', { position })}
          onPress={() => onRemove(breakId)}
        />
      </Row>
      {isAutomatic && (
        <Text variant="caption" color="textSecondary">
          {t('shift.automaticBreak')}
        </Text>
      )}
      <FieldError message={problem && t(`shift.problems.${problem.code}`)} />
    </Column>
  );
}

export function BreakList(props: BreakListProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const rowStyles = useRowStyles();
  const { breaks } = props.shift;
  return (
    <RowGroup>
      {breaks.map((shiftBreak, index) => (
        <BreakRow key={shiftBreak.id} {...props} shiftBreak={shiftBreak} position={index + 1} />
      ))}
      {breaks.length < MAX_BREAK_COUNT ? (
        <Touchable onPress={props.onAdd}>
          <Row style={rowStyles.row}>
            <PlusIcon size={size.icon} color={colors.link} />
            <Text variant="label" color="link">
              {t('shift.addBreak')}
            </Text>
          </Row>
        </Touchable>
      ) : (
        <Text variant="caption" color="textSecondary" style={rowStyles.row}>
          {t('shift.problems.tooManyBreaks')}
        </Text>
      )}
    </RowGroup>
  );
}
