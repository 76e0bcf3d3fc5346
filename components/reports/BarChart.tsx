import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useFormatter, useOverview } from '../../hooks/runtime-context';
import { getDayOfMonth, getYear } from '../../lib/domain/calendar';
import type { Chart, ChartBar } from '../../lib/domain/chart';
import { formatDurationInWords } from '../../lib/format/duration';
import type { Formatter } from '../../lib/format/formatter';
import { MOTION_DURATION_MS, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 112;
const AXIS_WIDTH = 40;
const TICK_WIDTH = 48;
const MAX_TICK_COUNT = 7;

function formatTick(
  { unit, bars }: Chart,
  { range: { startDay } }: ChartBar,
  formatter: Formatter,
): string {
  if (unit === 'year') return String(getYear(startDay));
  if (unit === 'month') return formatter.formatDay(startDay, 'monthShort');
  if (unit === 'week') return formatter.formatDay(startDay, 'dayMonth');
  return bars.length <= 7
    ? formatter.formatDay(startDay, 'weekdayShort')
    : String(getDayOfMonth(startDay));
}

function StackedBar({
  bar,
  axisMaxMin,
  isDimmed,
}: {
  bar: ChartBar;
  axisMaxMin: number;
  isDimmed: boolean;
}): ReactElement {
  const styles = useStyles();
  const { jobs } = useOverview();
  return (
    <View
      style={[
        styles.bar,
        { height: (PLOT_HEIGHT * bar.workedMin) / axisMaxMin },
        isDimmed && styles.dimmed,
      ]}
    >
      {jobs.map(({ id, colorHex }) => {
        const minutes = bar.minutesByJob.get(id);
        return minutes ? (
          <View key={id} style={[styles.barPart, { flex: minutes, backgroundColor: colorHex }]} />
        ) : null;
      })}
    </View>
  );
}

/** Bars are narrower than a finger, so the plot is one control that selects the nearest bar. */
export function BarChart({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { today } = useOverview();
  const [plotWidth, setPlotWidth] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const { bars, axisMaxMin, unit } = chart;
  const selectedBar = bars[selectedIndex];
  const tallestBar = bars.reduce((tallest, bar) =>
    bar.workedMin > tallest.workedMin ? bar : tallest,
  );
  const tickStep =
    unit === 'day' && bars.length > 14
      ? 7
      : Math.ceil(bars.length / (bars.length > MAX_TICK_COUNT ? 5 : MAX_TICK_COUNT));

  const selectBar = (index: number): void =>
    setSelectedIndex(Math.max(0, Math.min(bars.length - 1, index)));
  const formatPeriod = ({ range }: ChartBar): string =>
    unit === 'day'
      ? formatter.formatShortDay(range.startDay, today)
      : formatter.formatDayRange(range, today);
  const spokenValue = selectedBar
    ? `${formatPeriod(selectedBar)}, ${formatDurationInWords(selectedBar.workedMin)}`
    : t('reports.chartSummary', {
        period: formatPeriod(tallestBar),
        duration: formatDurationInWords(tallestBar.workedMin),
      });

  return (
    <Column gap="md">
      <Text
        variant="caption"
        weight={selectedBar ? 'semibold' : 'regular'}
        color={selectedBar ? 'text' : 'textMuted'}
        isNumeric
        aria-hidden
      >
        {selectedBar
          ? `${formatPeriod(selectedBar)} · ${formatter.formatHours(selectedBar.workedMin)}`
          : t('reports.chartHint')}
      </Text>
      <View
        accessible
        role="slider"
        aria-label={t(`reports.chart.${unit}`)}
        aria-valuemin={0}
        aria-valuemax={bars.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={spokenValue}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          selectBar(Math.floor((nativeEvent.locationX / plotWidth) * bars.length))
        }
        style={styles.plot}
      >
        {[0, 0.5, 1].map((fraction) => (
          <View key={fraction} style={[styles.gridLine, { top: PLOT_HEIGHT * (1 - fraction) }]}>
            <Text
              variant="micro"
              color="textMuted"
              align="right"
              numberOfLines={1}
              style={styles.axisLabel}
            >
              {`${formatter.formatNumber((axisMaxMin * fraction) / 60)} ${t('common.hourUnit')}`}
            </Text>
          </View>
        ))}
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.bars}>
          {bars.map((bar, index) => (
            <View key={bar.range.startDay} style={styles.column}>
              <StackedBar
                bar={bar}
                axisMaxMin={axisMaxMin}
                isDimmed={selectedBar !== undefined && bar !== selectedBar}
              />
              {index % tickStep === 0 && (
                <Text
                  variant="micro"
                  color="textMuted"
                  align="center"
                  numberOfLines={1}
                  style={styles.tick}
                >
                  {formatTick(chart, bar, formatter)}
                </Text>
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  plot: { height: PLOT_HEIGHT + space.xl, marginRight: AXIS_WIDTH, pointerEvents: 'box-only' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  axisLabel: { position: 'absolute', right: -AXIS_WIDTH, top: -7, width: AXIS_WIDTH + space.lg },
  bars: { height: PLOT_HEIGHT, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', maxWidth: 28, flexDirection: 'column-reverse', gap: 1 },
  barPart: { borderRadius: 2 },
  dimmed: { opacity: 0.35 },
  tick: {
    position: 'absolute',
    top: PLOT_HEIGHT + space.xs,
    width: TICK_WIDTH,
    maxWidth: TICK_WIDTH,
  },
}));
