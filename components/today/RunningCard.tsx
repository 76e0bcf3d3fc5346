import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/runtime-context';
import type { LocalDay } from '../../lib/domain/calendar';
import { sumSegments, type DaySegment } from '../../lib/domain/day-segments';
import type { Job } from '../../lib/domain/job';
import type { LimitStatus } from '../../lib/domain/limits';
import type { Shift } from '../../lib/domain/shift';
import { getLocalDay } from '../../lib/domain/time-zone';
import { formatDuration } from '../../lib/format/duration';
import { space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { LimitMeter } from '../limits/LimitMeter';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/Card';
import { ColorDot } from '../ui/ColorMarks';
import { EarningsLines } from '../ui/Figure';
import { CoffeeIcon, PencilIcon, PlayIcon, SquareIcon } from '../ui/icons';
import { Column, Row, SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LiveTimer } from './LiveTimer';
import { StateBadge } from './StateBadge';

interface RunningCardProps {
  shift: Shift;
  job: Job;
  segments: DaySegment[];
  limits: LimitStatus[];
  today: LocalDay;
  timeZone: string;
  onBreak(): void;
  onResume(): void;
  onStop(): void;
  onChangeStart(): void;
}

const BUTTON_STYLE = { flex: 1 };

export function RunningCard({
  shift,
  job,
  segments,
  limits,
  today,
  timeZone,
  ...handlers
}: RunningCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const startDay = getLocalDay(shift.startUtc, timeZone);
  const dayPrefix = startDay === today ? '' : `${formatter.formatShortDay(startDay, today)}, `;
  const since = t('today.since', {
    time: dayPrefix + formatter.formatTime(shift.startUtc, timeZone),
  });
  const breakMin = segments.reduce((sum, segment) => sum + segment.breakMin, 0);
  const breakSuffix =
    breakMin > 0 ? ` · ${t('shift.breakSummary', { duration: formatDuration(breakMin) })}` : '';
  return (
    <HeroCard>
      <SplitRow>
        <Row style={{ flexShrink: 1 }}>
          <ColorDot color={job.colorHex} />
          <Text variant="title" color="onHero">
            {job.name}
          </Text>
        </Row>
        <StateBadge shift={shift} />
      </SplitRow>
      <Column style={{ marginBottom: -space.xs }}>
        <LiveTimer shift={shift} />
        <SplitRow>
          <Touchable
            aria-label={`${t('today.changeStart')}, ${since}`}
            onPress={handlers.onChangeStart}
            style={{ flexGrow: 1, flexBasis: 150 }}
          >
            <Row>
              <Text variant="detail" color="onHeroMuted" isNumeric>
                {since + breakSuffix}
              </Text>
              <PencilIcon size={14} color={colors.heroAccent} style={{ flexShrink: 0 }} />
            </Row>
          </Touchable>
          <EarningsLines earnings={sumSegments(segments).earnings} variant="title" color="onHero" />
        </SplitRow>
      </Column>
      {limits.map((status) => (
        <LimitMeter key={`${status.jobId}:${status.period}`} status={status} />
      ))}
      <Row gap="md" style={{ marginTop: space.xs }}>
        {shift.state === 'onBreak' ? (
          <Button
            variant="onHeroSecondary"
            icon={PlayIcon}
            label={t('shift.resume')}
            onPress={handlers.onResume}
            style={BUTTON_STYLE}
          />
        ) : (
          <Button
            variant="onHeroSecondary"
            icon={CoffeeIcon}
            label={t('shift.break')}
            onPress={handlers.onBreak}
            style={BUTTON_STYLE}
          />
        )}
        <Button
          variant="onHero"
          icon={SquareIcon}
          isIconFilled
          label={t('shift.stop')}
          onPress={handlers.onStop}
          style={BUTTON_STYLE}
        />
      </Row>
    </HeroCard>
  );
}
