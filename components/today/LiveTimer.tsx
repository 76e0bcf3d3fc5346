import type { ReactElement } from 'react';
import { useClockValue } from '../../hooks/runtime-context';
import { getWorkedMs, type Shift } from '../../lib/domain/shift';
import { MINUTE_MS, SECOND_MS } from '../../lib/domain/time';
import { formatDurationInWords, formatTimer } from '../../lib/format/duration';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The only component that re-renders each second. Its spoken label changes once a minute. */
export function LiveTimer({ shift }: { shift: Shift }): ReactElement {
  const workedMs =
    useClockValue((now) => Math.floor(getWorkedMs(shift, now) / SECOND_MS)) * SECOND_MS;
  const { hoursAndMinutes, seconds } = formatTimer(workedMs);
  return (
    <Row
      accessible
      role="timer"
      aria-label={formatDurationInWords(Math.floor(workedMs / MINUTE_MS))}
      style={{ alignItems: 'baseline', gap: 0 }}
    >
      <Text variant="timer" color="onHero" isNumeric>
        {hoursAndMinutes}
      </Text>
      <Text variant="figure" weight="semibold" color="onHeroMuted" isNumeric>
        {seconds}
      </Text>
    </Row>
  );
}
