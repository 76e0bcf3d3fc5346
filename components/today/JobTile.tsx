import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/runtime-context';
import type { Job } from '../../lib/domain/job';
import { formatDurationInWords } from '../../lib/format/duration';
import { radius, size, space } from '../../lib/theme/tokens';
import { createStyles, useColors } from '../../lib/theme/use-colors';
import { useCardStyles } from '../ui/Card';
import { ColorBar } from '../ui/ColorMarks';
import { Duration } from '../ui/Duration';
import { PlayIcon, TimerIcon } from '../ui/icons';
import { Column, Row, SplitRow } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface JobTileProps {
  job: Job;
  todayMin: number;
  isActive: boolean;
  onPress(): void;
}

export function JobTile({ job, todayMin, isActive, onPress }: JobTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { primary } = useColors();
  const rate = useFormatter().formatMoney(job.hourlyRateMinor, job.currency);
  const label = t(isActive ? 'today.activeTile' : 'today.startTile', {
    job: job.name,
    duration: formatDurationInWords(todayMin),
  });
  return (
    <Touchable aria-label={label} onPress={onPress} style={useCardStyles().card}>
      <Row gap="md" style={styles.content}>
        <ColorBar color={job.colorHex} />
        <SplitRow grow>
          <Column style={{ flexShrink: 1 }}>
            <Text variant="label">{job.name}</Text>
            <Text variant="caption" color="textSecondary" isNumeric>
              {t('common.perHour', { rate })}
            </Text>
          </Column>
          <Duration minutes={todayMin} variant="title" />
        </SplitRow>
        <View style={[styles.control, !isActive && styles.startControl]}>
          {isActive ? (
            <TimerIcon size={size.icon} color={primary} />
          ) : (
            <PlayIcon size={size.smallIcon} color={primary} fill={primary} />
          )}
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  content: { padding: space.md, paddingLeft: space.md + 2 },
  control: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  startControl: { backgroundColor: colors.selected },
}));
