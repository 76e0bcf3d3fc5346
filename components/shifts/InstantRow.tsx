import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { MINUTE_MS } from '../../lib/domain/time';
import { getLocalDay, getMinuteOfDay, getOffsetMin } from '../../lib/domain/time-zone';
import { formatDuration } from '../../lib/format/duration';
import type { PickedTime } from '../../lib/forms/shift-draft';
import { DateButton, TimeButton } from '../ui/DateTimeButtons';
import { Row } from '../ui/Layout';
import { ControlRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface InstantRowProps {
  edge: 'start' | 'end';
  instant: number;
  timeZone: string;
  /** The UTC offset at which the instant was recorded. */
  recordedOffsetMin?: number | null;
  onPick(picked: PickedTime): void;
  children?: ReactNode;
}

function RecordedTime({
  instant,
  offsetMin,
}: {
  instant: number;
  offsetMin: number;
}): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatClockTime(instant + offsetMin * MINUTE_MS);
  const offset = `${offsetMin < 0 ? '' : '+'}${formatDuration(offsetMin).replace(':00', '')}`;
  return (
    <Text variant="caption" color="textSecondary">
      {t('shift.recordedAs', { time, offset })}
    </Text>
  );
}

export function InstantRow({
  edge,
  instant,
  timeZone,
  recordedOffsetMin,
  onPick,
  children,
}: InstantRowProps): ReactElement {
  const { t } = useTranslation();
  const isRecordedElsewhere =
    typeof recordedOffsetMin === 'number' && recordedOffsetMin !== getOffsetMin(instant, timeZone);
  return (
    <ControlRow
      label={t(`shift.${edge}`)}
      footer={
        <>
          {isRecordedElsewhere && <RecordedTime instant={instant} offsetMin={recordedOffsetMin} />}
          {children}
        </>
      }
    >
      <Row style={{ flexWrap: 'wrap', flexShrink: 1 }}>
        <DateButton
          label={t(`shift.${edge}Date`)}
          value={getLocalDay(instant, timeZone)}
          onChange={(day) => onPick({ day })}
        />
        <TimeButton
          label={t(`shift.${edge}Time`)}
          value={getMinuteOfDay(instant, timeZone)}
          onChange={(minuteOfDay) => onPick({ minuteOfDay })}
        />
      </Row>
    </ControlRow>
  );
}
