import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter, useOverview } from '../../hooks/runtime-context';
import { getDayOfMonth, getWeekday, type LocalDay } from '../../lib/domain/calendar';
import { getJobById } from '../../lib/domain/job';
import { sumMinutesByJob, type DayTotals } from '../../lib/domain/report';
import { formatDurationInWords } from '../../lib/format/duration';
import { radius, size, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { Duration } from '../ui/Duration';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CalendarDayProps {
  day: LocalDay;
  isInMonth: boolean;
  totals: DayTotals | undefined;
  isSelected: boolean;
  onPress(): void;
}

/** The colour strip reaches its full width at this many minutes. */
const FULL_STRIP_MIN = 8 * 60;

export function CalendarDay({
  day,
  isInMonth,
  totals,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { jobs, today } = useOverview();
  const cellStyle = [styles.cell, getWeekday(day) >= 6 && styles.weekend];
  if (!isInMonth) return <View style={cellStyle} />;

  const stripPercent = 30 + 50 * Math.min(1, (totals?.workedMin ?? 0) / FULL_STRIP_MIN);
  const label =
    formatter.formatDay(day, 'long') +
    (totals ? `, ${formatDurationInWords(totals.workedMin)}` : '');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[cellStyle, isSelected && styles.selected]}
    >
      <View style={[styles.numeral, day === today && styles.todayNumeral]}>
        <Text
          variant="numeral"
          weight={totals ? 'bold' : 'regular'}
          color={day > today ? 'textMuted' : 'text'}
          isNumeric
        >
          {getDayOfMonth(day)}
        </Text>
      </View>
      {totals && (
        <>
          <Duration minutes={totals.workedMin} variant="micro" color="textSecondary" />
          <View style={[styles.strip, { width: `${stripPercent}%` }]}>
            {[...sumMinutesByJob(totals.segments)].map(([jobId, minutes]) => (
              <View
                key={jobId}
                style={[
                  styles.stripPart,
                  { flex: minutes, backgroundColor: getJobById(jobs, jobId).colorHex },
                ]}
              />
            ))}
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: size.row,
    paddingVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  weekend: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.selected },
  numeral: {
    width: 26,
    height: 26,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayNumeral: { borderWidth: 1.5, borderColor: colors.primary },
  strip: { flexDirection: 'row', gap: 2, marginTop: 2, overflow: 'hidden' },
  stripPart: { height: 4, borderRadius: radius.full },
}));
