import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../hooks/runtime-context';
import type { DaySegment } from '../../lib/domain/day-segments';
import type { Job } from '../../lib/domain/job';
import { getDayStartUtc } from '../../lib/domain/time-zone';
import { formatDuration, formatDurationInWords } from '../../lib/format/duration';
import { space } from '../../lib/theme/tokens';
import { ColorBar } from '../ui/ColorMarks';
import { Duration } from '../ui/Duration';
import { Column, Row, SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ShiftRowProps {
  segment: DaySegment;
  job: Job;
  timeZone: string;
  onOpen(shiftId: string): void;
}

/** Memoized, because the list renders again for each page and each change of focus. */
export const ShiftRow = memo(function ShiftRow({
  segment,
  job,
  timeZone,
  onOpen,
}: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { shift, breakMin, workedMin } = segment;
  const continuesNextDay =
    segment.endUtc !== shift.endUtc && segment.endUtc === getDayStartUtc(segment.day + 1, timeZone);
  const isLive = shift.endUtc === null && !continuesNextDay;
  const times = `${formatter.formatTime(segment.startUtc, timeZone)}–${isLive ? t('shift.now') : formatter.formatTime(segment.endUtc, timeZone)}`;
  const state = isLive && t(shift.state === 'onBreak' ? 'shift.onBreak' : 'shift.working');
  const earnings = formatter.formatMoney(segment.earningsMinor, shift.currencySnapshot);

  function describeDetails(formatBreak: (minutes: number) => string): string {
    const details = [
      times,
      segment.startUtc > shift.startUtc && t('shift.fromPreviousDay'),
      continuesNextDay && t('shift.intoNextDay'),
      breakMin > 0 && !isLive && t('shift.breakSummary', { duration: formatBreak(breakMin) }),
      shift.note?.replace(/\s+/g, ' '),
    ];
    return details.filter(Boolean).join(' · ');
  }

  const label = [
    job.name,
    formatDurationInWords(workedMin),
    earnings,
    state,
    describeDetails(formatDurationInWords),
  ];
  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={() => onOpen(shift.id)}>
      <Row gap="md" style={{ paddingHorizontal: space.lg, paddingVertical: space.md - 2 }}>
        <ColorBar color={job.colorHex} />
        <Column grow>
          <SplitRow style={{ rowGap: 0 }}>
            <Text variant="label">{job.name}</Text>
            <Duration minutes={workedMin} variant="label" />
          </SplitRow>
          <SplitRow style={{ alignItems: 'flex-start', rowGap: 0 }}>
            <Text
              variant="caption"
              color="textSecondary"
              isNumeric
              numberOfLines={2}
              style={{ flexGrow: 1, flexBasis: 120 * fontScale }}
            >
              {describeDetails(formatDuration)}
              {state && ' · '}
              {state && (
                <Text
                  variant="caption"
                  weight="semibold"
                  color={shift.state === 'onBreak' ? 'warning' : 'success'}
                >
                  {state}
                </Text>
              )}
            </Text>
            <Text variant="caption" color="textSecondary" isNumeric>
              {earnings}
            </Text>
          </SplitRow>
        </Column>
      </Row>
    </Touchable>
  );
});
