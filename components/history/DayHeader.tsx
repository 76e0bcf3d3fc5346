import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/runtime-context';
import {
  containsDay,
  getDayOfMonth,
  getMonthRange,
  type LocalDay,
} from '../../lib/domain/calendar';
import { formatDurationInWords } from '../../lib/format/duration';
import { radius, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { Duration } from '../ui/Duration';
import { Row, SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';

export function DayHeader({
  day,
  today,
  workedMin,
}: {
  day: LocalDay;
  today: LocalDay;
  workedMin: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const isToday = day === today;
  return (
    <Row
      accessible
      role="heading"
      aria-label={`${formatter.formatDay(day, 'long')}, ${formatDurationInWords(workedMin)}`}
      style={styles.header}
    >
      <View style={[styles.numeral, isToday && styles.todayNumeral]}>
        <Text variant="numeral" color={isToday ? 'onPrimary' : 'text'} isNumeric>
          {getDayOfMonth(day)}
        </Text>
      </View>
      <SplitRow grow>
        <Row style={styles.title}>
          <Text variant="label">
            {isToday ? t('common.today') : formatter.formatDay(day, 'weekday')}
          </Text>
          {!containsDay(getMonthRange(today), day) && (
            <Text variant="detail" color="textSecondary">
              {formatter.formatDay(day, 'monthYearShort')}
            </Text>
          )}
        </Row>
        <Duration minutes={workedMin} variant="label" />
      </SplitRow>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingHorizontal: space.xs, paddingTop: space.lg, paddingBottom: space.sm + 2 },
  numeral: {
    width: 30,
    height: 30,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayNumeral: { backgroundColor: colors.primary, borderColor: colors.primary },
  title: { flexShrink: 1, flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 },
}));
