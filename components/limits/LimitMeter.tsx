import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isLimitReached, type LimitStatus } from '../../lib/domain/limits';
import { MINUTE_MS } from '../../lib/domain/time';
import { formatDuration, formatDurationInWords } from '../../lib/format/duration';
import { getDistanceMin, getLimitName } from '../../lib/format/limit-text';
import { size } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { ProgressBar } from '../ui/ColorMarks';
import { TriangleAlertIcon } from '../ui/icons';
import { Column, Row, SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';

interface LimitMeterProps {
  status: LimitStatus;
  /** The bar's colour on a plain card. Without it, the meter is styled for the navy card. */
  jobColor?: string;
}

const HERO_COLORS = {
  label: 'onHeroMuted',
  value: 'onHero',
  danger: 'heroDanger',
  track: 'heroFill',
} as const;
const CARD_COLORS = {
  label: 'textSecondary',
  value: 'text',
  danger: 'danger',
  track: 'fill',
} as const;

export function LimitMeter({ status, jobColor }: LimitMeterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const colorNames = jobColor ? CARD_COLORS : HERO_COLORS;
  const isReached = isLimitReached(status);
  const distanceKey = isReached ? 'limits.overBy' : 'limits.left';
  const distanceMin = getDistanceMin(status);
  const name = getLimitName(status);
  const spokenDistance = t(distanceKey, { duration: formatDurationInWords(distanceMin) });
  return (
    <Column
      gap="sm"
      accessible
      role="group"
      aria-label={`${name} ${formatDurationInWords(status.limitMin)}, ${spokenDistance}`}
    >
      <SplitRow>
        <Text
          variant="detail"
          color={colorNames.label}
          isNumeric
        >{`${name} ${formatDuration(status.limitMin)}`}</Text>
        <Row gap="xs">
          {isReached && (
            <TriangleAlertIcon size={size.smallIcon} color={colors[colorNames.danger]} />
          )}
          <Text
            variant="detail"
            weight="semibold"
            color={isReached ? colorNames.danger : colorNames.value}
            isNumeric
          >
            {t(distanceKey, { duration: formatDuration(distanceMin) })}
          </Text>
        </Row>
      </SplitRow>
      <ProgressBar
        fraction={1 - status.remainingMs / (status.limitMin * MINUTE_MS)}
        color={isReached ? colors.heroDangerBar : (jobColor ?? colors.heroAccent)}
        trackColor={colorNames.track}
      />
    </Column>
  );
}
