import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import { hasEffect, type Pay } from '../../lib/domain/pay';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { AmountLine, PayLineList } from './PayLineList';

/** Renders nothing unless a pay rule changes the shift's pay. */
export function PayBreakdown({
  pay,
  currency,
}: {
  pay: Pay;
  currency: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lines = pay.lines.filter(hasEffect).map((line) => ({ ...line, currency }));
  if (lines.length === 0) return null;
  return (
    <Section title={t('shift.pay')}>
      <Card>
        <AmountLine
          label={t('pay.lines.base')}
          minutes={pay.workedMin}
          amount={formatter.formatMoney(pay.baseMinor, currency)}
        />
        <PayLineList lines={lines} />
      </Card>
    </Section>
  );
}
