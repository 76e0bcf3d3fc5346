import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/runtime-context';
import type { ReportLine } from '../../lib/domain/report';
import { formatDuration } from '../../lib/format/duration';
import { describePayLine } from '../../lib/format/pay-text';
import { SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';

export function AmountLine({
  label,
  minutes,
  amount,
}: {
  label: string;
  minutes: number;
  amount: string;
}): ReactElement {
  return (
    <SplitRow accessible>
      <Text
        variant="detail"
        color="textSecondary"
        isNumeric
      >{`${label} · ${formatDuration(minutes)}`}</Text>
      <Text variant="detail" weight="medium" isNumeric>
        {amount}
      </Text>
    </SplitRow>
  );
}

export function PayLineList({ lines }: { lines: ReportLine[] }): ReactElement {
  const formatter = useFormatter();
  return (
    <>
      {lines.map(({ rule, currency, minutes, amountMinor }, index) => (
        <AmountLine
          key={index}
          label={describePayLine(rule, currency, formatter)}
          minutes={minutes}
          amount={formatter.formatMoney(amountMinor, currency)}
        />
      ))}
    </>
  );
}
