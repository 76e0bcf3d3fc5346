import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../lib/domain/job';
import { size, space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { IconButton } from '../ui/IconButton';
import { ChevronDownIcon, ChevronLeftIcon, ChevronRightIcon } from '../ui/icons';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ReportToolbarProps {
  /** Null selects every job. */
  selectedJobs: Job[] | null;
  onChooseJobs(): void;
  /** Absent for a range that has no neighbours. */
  stepper?: { canStepForward: boolean; onStep(offset: number): void };
}

export function ReportToolbar({
  selectedJobs,
  onChooseJobs,
  stepper,
}: ReportToolbarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const selection = selectedJobs?.map(({ name }) => name).join(', ') ?? t('common.allJobs');
  return (
    <Row
      style={{
        paddingLeft: space.xl,
        paddingRight: space.lg,
        paddingBottom: space.sm,
        justifyContent: 'space-between',
      }}
    >
      <Touchable
        aria-label={t('reports.chooseJobs', { selection })}
        onPress={onChooseJobs}
        style={{ flexShrink: 1 }}
      >
        <Row gap="xs">
          <Text variant="label" color="link" numberOfLines={1}>
            {selection}
          </Text>
          <ChevronDownIcon size={size.icon} color={colors.link} />
        </Row>
      </Touchable>
      {stepper && (
        <Row>
          <IconButton
            icon={ChevronLeftIcon}
            label={t('reports.previous')}
            onPress={() => stepper.onStep(-1)}
          />
          <IconButton
            icon={ChevronRightIcon}
            label={t('reports.next')}
            isDisabled={!stepper.canStepForward}
            onPress={() => stepper.onStep(1)}
          />
        </Row>
      )}
    </Row>
  );
}
