import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import type { Job } from '../../lib/domain/job';
import type { LimitStatus } from '../../lib/domain/limits';
import { useColors } from '../../lib/theme/use-colors';
import { LimitMeter } from '../limits/LimitMeter';
import { Card } from '../ui/Card';
import { ColorDot } from '../ui/ColorMarks';
import { Duration } from '../ui/Duration';
import { ChevronRightIcon } from '../ui/icons';
import { Column, Row, SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface JobCardProps {
  job: Job;
  weekMin: number;
  limits: LimitStatus[];
  onPress(): void;
}

export function JobCard({ job, weekMin, limits, onPress }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const rate = useFormatter().formatMoney(job.hourlyRateMinor, job.currency);
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Column gap="sm">
          <Row>
            <ColorDot color={job.colorHex} />
            <SplitRow grow>
              <Text variant="label">{job.name}</Text>
              <Text
                variant="detail"
                color="textSecondary"
                isNumeric
                accessibilityLabel={t('common.perHour', { rate })}
              >
                {t('common.perHourShort', { rate })}
              </Text>
            </SplitRow>
            <ChevronRightIcon size={18} color={colors.textMuted} />
          </Row>
          <SplitRow>
            <Row gap="xs" style={{ flexShrink: 1 }}>
              <Duration minutes={weekMin} variant="detail" weight="semibold" />
              <Text variant="detail" color="textSecondary">
                {t('job.weekSuffix')}
              </Text>
            </Row>
            {limits.length === 0 && (
              <Text variant="detail" color="textSecondary">
                {t('job.noLimit')}
              </Text>
            )}
          </SplitRow>
        </Column>
        {limits.map((status) => (
          <LimitMeter key={status.period} status={status} jobColor={job.colorHex} />
        ))}
      </Card>
    </Touchable>
  );
}
