import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '../../lib/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the remaining space of its parent row. */
  grow?: boolean;
}

const GROW_STYLE = { flex: 1, minWidth: 0 } as const;

export function Column({ gap, grow, style, ...props }: LayoutProps): ReactElement {
  return <View style={[gap && { gap: space[gap] }, grow && GROW_STYLE, style]} {...props} />;
}

export function Row({ gap = 'sm', style, ...props }: LayoutProps): ReactElement {
  return (
    <Column gap={gap} style={[{ flexDirection: 'row', alignItems: 'center' }, style]} {...props} />
  );
}

/** Puts its children at opposite ends, and on separate lines when large text needs the room. */
export function SplitRow({ style, ...props }: LayoutProps): ReactElement {
  return (
    <Row
      style={[
        {
          justifyContent: 'space-between',
          flexWrap: 'wrap',
          columnGap: space.md,
          rowGap: space.xs,
        },
        style,
      ]}
      {...props}
    />
  );
}
