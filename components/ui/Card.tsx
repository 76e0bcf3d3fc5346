import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';

export const useCardStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  hero: {
    backgroundColor: colors.hero,
    borderRadius: radius.hero,
    padding: space.xl,
    gap: space.md,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useCardStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** The one filled navy block of a screen. */
export function HeroCard({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useCardStyles().hero, style]} {...props} />;
}

/** A card whose children are rows separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a `RowGroup`, for a virtualized list that renders each row on its own. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const topRadius = isFirst ? radius.card : 0;
  const bottomRadius = isLast ? radius.card : 0;
  const edges = {
    borderTopWidth: isFirst ? 1 : 0,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return <View style={[useCardStyles().card, edges]}>{children}</View>;
}
