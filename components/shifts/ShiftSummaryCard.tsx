import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/runtime-context';
import { getTotalMinor, type Pay } from '../../lib/domain/pay';
import { getShiftInterval, getWorkIntervals, type Shift } from '../../lib/domain/shift';
import { getDurationMs } from '../../lib/domain/time';
import { radius } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { HeroCard } from '../ui/Card';
import { Duration } from '../ui/Duration';
import { EarningsLines, Figure } from '../ui/Figure';
import { SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';

interface ShiftSummaryCardProps {
  shift: Shift;
  /** Null while the times are invalid or the pay cannot be calculated. */
  pay: Pay | null;
  jobColor: string;
  now: number;
}

export function ShiftSummaryCard({
  shift,
  pay,
  jobColor,
  now,
}: ShiftSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const currency = shift.currencySnapshot;
  const unknownFigure = (
    <Text variant="figure" color="onHero">
      –
    </Text>
  );
  const lengthMs = getDurationMs(getShiftInterval(shift, now));
  return (
    <HeroCard>
      <SplitRow style={{ alignItems: 'flex-end' }}>
        <Figure label={t('common.worked')} isOnHero>
          {pay ? (
            <Duration minutes={pay.workedMin} variant="figure" color="onHero" />
          ) : (
            unknownFigure
          )}
        </Figure>
        <Figure
          label={t('shift.atRate', {
            rate: formatter.formatMoney(shift.rateMinorSnapshot, currency),
          })}
          isOnHero
          isTrailing
        >
          {pay ? (
            <EarningsLines
              earnings={[{ currency, amountMinor: getTotalMinor(pay) }]}
              variant="figure"
              color="onHero"
            />
          ) : (
            unknownFigure
          )}
        </Figure>
      </SplitRow>
      <View style={styles.track}>
        {pay &&
          getWorkIntervals(shift, now).map((interval) => (
            <View
              key={interval.startUtc}
              style={[
                styles.work,
                {
                  backgroundColor: jobColor,
                  left: `${(100 * (interval.startUtc - shift.startUtc)) / lengthMs}%`,
                  width: `${(100 * getDurationMs(interval)) / lengthMs}%`,
                },
              ]}
            />
          ))}
      </View>
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 10, borderRadius: radius.full, backgroundColor: colors.heroFill },
  work: { position: 'absolute', height: '100%', borderRadius: radius.full },
}));
