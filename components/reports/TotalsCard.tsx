import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Totals } from '../../lib/domain/day-segments';
import { Card } from '../ui/Card';
import { Duration } from '../ui/Duration';
import { EarningsLines, Figure } from '../ui/Figure';
import { SplitRow } from '../ui/Layout';

export function TotalsCard({
  totals,
  children,
}: {
  totals: Totals;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SplitRow style={{ alignItems: 'flex-start' }}>
        <Figure label={t('common.worked')}>
          <Duration minutes={totals.workedMin} variant="figure" />
        </Figure>
        <Figure label={t('common.earned')} isTrailing>
          <EarningsLines earnings={totals.earnings} variant="heading" />
        </Figure>
      </SplitRow>
      {children}
    </Card>
  );
}
