import type { ReactElement, ReactNode } from 'react';
import { space } from '../../lib/theme/tokens';
import { Column, SplitRow } from './Layout';
import { Text } from './Text';

export function SectionLabel({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <SplitRow style={{ paddingHorizontal: space.xs }}>
      <Text role="heading" variant="eyebrow" color="textMuted">
        {title}
      </Text>
      {trailing}
    </SplitRow>
  );
}

export function Footnote({
  children,
  align,
}: {
  children: string;
  align?: 'center';
}): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align={align}
      style={{ paddingHorizontal: space.xs }}
    >
      {children}
    </Text>
  );
}

export function Section({
  title,
  trailing,
  children,
}: {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm" style={{ marginTop: space.sm }}>
      <SectionLabel title={title} trailing={trailing} />
      {children}
    </Column>
  );
}
