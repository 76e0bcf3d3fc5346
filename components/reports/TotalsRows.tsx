import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Totals } from '../../lib/domain/day-segments';
import type { Job } from '../../lib/domain/job';
import type { JobTotals } from '../../lib/domain/report';
import { space } from '../../lib/theme/tokens';
import { PayLineList } from '../shifts/PayLineList';
import { ColorDot, ProgressBar } from '../ui/ColorMarks';
import { Duration } from '../ui/Duration';
import { EarningsLines } from '../ui/Figure';
import { Column, Row, SplitRow } from '../ui/Layout';
import { useRowStyles } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function TotalsLine({
  title,
  color,
  totals,
}: {
  title: string;
  color?: string;
  totals: Totals;
}): ReactElement {
  return (
    <SplitRow>
      <Row style={{ flexShrink: 1 }}>
        {color && <ColorDot color={color} />}
        <Text variant="label">{title}</Text>
      </Row>
      <Row
        gap="md"
        style={{
          flexGrow: 1,
          flexShrink: 1,
          flexWrap: 'wrap',
          rowGap: 0,
          justifyContent: 'flex-end',
        }}
      >
        <Duration minutes={totals.workedMin} variant="detail" color="textSecondary" />
        <Column style={{ minWidth: 76, flexShrink: 1 }}>
          <EarningsLines earnings={totals.earnings} variant="label" align="right" />
        </Column>
      </Row>
    </SplitRow>
  );
}

export function JobTotalsRow({
  job,
  totals,
  reportMin,
}: {
  job: Pick<Job, 'name' | 'colorHex'>;
  totals: JobTotals;
  reportMin: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible gap="sm" style={[useRowStyles().row, { paddingVertical: space.md }]}>
      <TotalsLine title={job.name} color={job.colorHex} totals={totals} />
      <ProgressBar fraction={totals.workedMin / Math.max(1, reportMin)} color={job.colorHex} />
      {totals.lines.length > 0 && (
        <Column gap="xxs">
          <Text variant="caption" color="textMuted">
            {t('reports.included')}
          </Text>
          <PayLineList lines={totals.lines} />
        </Column>
      )}
    </Column>
  );
}

export function DayTotalsRow({
  title,
  totals,
  onPress,
}: {
  title: string;
  totals: Totals;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={useRowStyles().row}>
      <TotalsLine title={title} totals={totals} />
    </Touchable>
  );
}
