import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Totals } from '../../lib/domain/day-segments';
import type { LimitStatus } from '../../lib/domain/limits';
import { LimitMeter } from '../limits/LimitMeter';
import { HeroCard } from '../ui/Card';
import { Duration } from '../ui/Duration';
import { EarningsLines, Figure } from '../ui/Figure';
import { SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';

interface SummaryCardProps {
  todayTotals: Totals;
  weekTotals: Totals;
  allJobsLimit: LimitStatus | undefined;
}

function TotalsFigure({
  label,
  totals,
  isTrailing,
}: {
  label: string;
  totals: Totals;
  isTrailing?: boolean;
}): ReactElement {
  return (
    <Figure label={label} isOnHero isTrailing={isTrailing}>
      <Duration minutes={totals.workedMin} variant="figure" color="onHero" />
      <EarningsLines
        earnings={totals.earnings}
        variant="label"
        weight="medium"
        color="onHeroMuted"
      />
    </Figure>
  );
}

export function SummaryCard({
  todayTotals,
  weekTotals,
  allJobsLimit,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <SplitRow style={{ alignItems: 'flex-start' }}>
        <TotalsFigure label={t('common.today')} totals={todayTotals} />
        <TotalsFigure label={t('common.thisWeek')} totals={weekTotals} isTrailing />
      </SplitRow>
      {allJobsLimit && <LimitMeter status={allJobsLimit} />}
      <Text variant="detail" color="onHeroMuted">
        {t('today.idleHint')}
      </Text>
    </HeroCard>
  );
}
