import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { space } from '../../lib/theme/tokens';
import { HeroCard } from '../ui/Card';
import { Duration } from '../ui/Duration';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface PaywallHeroProps {
  eyebrow: string;
  totals: { workedMin: number; shiftCount: number } | undefined;
}

export function PaywallHero({ eyebrow, totals }: PaywallHeroProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <HeroCard>
      <Text variant="eyebrow" color="onHeroMuted">
        {eyebrow}
      </Text>
      <Text role="heading" variant="display" color="onHero">
        {t('paywall.headline')}
      </Text>
      {totals && totals.shiftCount > 0 && (
        <Row style={{ flexWrap: 'wrap', columnGap: space.xxxl }}>
          <Column accessible>
            <Duration minutes={totals.workedMin} variant="figure" color="onHero" />
            <Text variant="caption" color="onHeroMuted">
              {t('paywall.hoursTracked')}
            </Text>
          </Column>
          <Column accessible>
            <Text variant="figure" color="onHero" isNumeric>
              {formatter.formatNumber(totals.shiftCount)}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {t('paywall.shiftsRecorded', { count: totals.shiftCount })}
            </Text>
          </Column>
        </Row>
      )}
    </HeroCard>
  );
}
