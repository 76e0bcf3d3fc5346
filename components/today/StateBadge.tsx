import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockValue } from '../../hooks/runtime-context';
import { findOpenBreak, type Shift } from '../../lib/domain/shift';
import { roundToMinutes } from '../../lib/domain/time';
import { formatDuration, formatDurationInWords } from '../../lib/format/duration';
import { radius, space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { PauseIcon, PlayIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const BADGES = {
  running: { icon: PlayIcon, fill: 'workingFill', ink: 'onWorkingFill' },
  onBreak: { icon: PauseIcon, fill: 'breakFill', ink: 'onBreakFill' },
} as const;

export function StateBadge({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openBreak = findOpenBreak(shift);
  const breakMin = useClockValue((now) =>
    openBreak ? roundToMinutes(Math.max(0, now - openBreak.startUtc)) : null,
  );
  const { icon: BadgeIcon, fill, ink } = BADGES[openBreak ? 'onBreak' : 'running'];
  const describeState = (format: (minutes: number) => string): string =>
    breakMin === null ? t('shift.working') : t('shift.onBreakFor', { duration: format(breakMin) });
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor: colors[fill],
        borderRadius: radius.full,
        paddingHorizontal: space.md - 2,
        paddingVertical: space.xs,
      }}
    >
      <BadgeIcon size={11} color={colors[ink]} fill={colors[ink]} />
      <Text
        variant="caption"
        weight="semibold"
        color={ink}
        isNumeric
        accessibilityLabel={describeState(formatDurationInWords)}
      >
        {describeState(formatDuration)}
      </Text>
    </Row>
  );
}
