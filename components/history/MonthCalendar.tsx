import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter, useOverview } from '../../hooks/runtime-context';
import {
  containsDay,
  getWeekStartDay,
  listDays,
  type DayRange,
  type LocalDay,
} from '../../lib/domain/calendar';
import type { DaySegment } from '../../lib/domain/day-segments';
import { sumByDay } from '../../lib/domain/report';
import { radius, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { IconButton } from '../ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CalendarDay } from './CalendarDay';

interface MonthCalendarProps {
  month: DayRange;
  /** Null while loading. */
  segments: DaySegment[] | null;
  selectedDay: LocalDay;
  onSelectDay(day: LocalDay): void;
  onStepMonth(monthOffset: number): void;
}

export function MonthCalendar({
  month,
  segments,
  selectedDay,
  onSelectDay,
  onStepMonth,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { settings, today } = useOverview();
  const dayTotals = sumByDay(segments ?? []);
  const monthMin = dayTotals.reduce((sum, totals) => sum + totals.workedMin, 0);
  const weeks: LocalDay[][] = [];
  for (
    let startDay = getWeekStartDay(month.startDay, settings.weekStart);
    startDay < month.endDay;
    startDay += 7
  ) {
    weeks.push(listDays({ startDay, endDay: startDay + 7 }));
  }
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <Row>
          <IconButton
            icon={ChevronLeftIcon}
            variant="plain"
            color="onHero"
            label={t('history.previousMonth')}
            onPress={() => onStepMonth(-1)}
          />
          <Text
            role="heading"
            variant="compactLabel"
            color="onHero"
            align="center"
            isNumeric
            style={styles.title}
          >
            {formatter.formatDay(month.startDay, 'monthYear') +
              (segments ? ` · ${formatter.formatHours(monthMin)}` : '')}
          </Text>
          <IconButton
            icon={ChevronRightIcon}
            variant="plain"
            color="onHero"
            label={t('history.nextMonth')}
            isDisabled={month.endDay > today}
            onPress={() => onStepMonth(1)}
          />
        </Row>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((day) => (
            <Text
              key={day}
              variant="micro"
              weight="bold"
              color="onHeroMuted"
              align="center"
              numberOfLines={1}
              style={styles.weekday}
            >
              {formatter.formatDay(day, 'weekdayShort')}
            </Text>
          ))}
        </View>
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={[styles.week, styles.dividedWeek]}>
          {days.map((day) => (
            <CalendarDay
              key={day}
              day={day}
              isInMonth={containsDay(month, day)}
              totals={dayTotals.find((totals) => totals.day === day)}
              isSelected={day === selectedDay}
              onPress={() => onSelectDay(day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderWidth: 2,
    borderColor: colors.hero,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  header: { backgroundColor: colors.hero, paddingBottom: space.sm },
  title: { flex: 1 },
  week: { flexDirection: 'row' },
  dividedWeek: { borderTopWidth: 1, borderTopColor: colors.border },
  weekday: { flex: 1, textTransform: 'uppercase' },
}));
