import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { radius, space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { Card, RowGroup } from './Card';
import { Column, Row } from './Layout';

function SkeletonBar({
  width,
  height = space.md,
}: {
  width: DimensionValue;
  height?: number;
}): ReactElement {
  return (
    <View
      style={{ width, height, borderRadius: radius.small, backgroundColor: useColors().border }}
    />
  );
}

/** Grouped rows, below a summary card if `hasSummary`. */
export function Skeleton({
  rowCount = 3,
  hasSummary,
}: {
  rowCount?: number;
  hasSummary?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {hasSummary && (
        <Card>
          <SkeletonBar width="25%" />
          <SkeletonBar width="45%" height={space.xxxl} />
          <SkeletonBar width="100%" height={96} />
        </Card>
      )}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={{ padding: space.lg }}>
            <Column grow gap="sm">
              <SkeletonBar width="40%" />
              <SkeletonBar width="65%" />
            </Column>
            <SkeletonBar width={48} />
          </Row>
        ))}
      </RowGroup>
    </Column>
  );
}
