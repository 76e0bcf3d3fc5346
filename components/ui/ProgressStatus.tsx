import type { ReactElement } from 'react';
import { space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { ProgressBar } from './ColorMarks';
import { Column } from './Layout';
import { Text } from './Text';

export function ProgressStatus({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      gap="sm"
      style={{ paddingVertical: space.sm }}
    >
      <Text variant="detail" color="textSecondary" align="center">
        {label}
      </Text>
      <ProgressBar fraction={fraction} color={useColors().link} trackColor="border" />
    </Column>
  );
}
