import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, size, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { ColorDot } from './ColorMarks';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  color?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** For very short labels, so that more chips share a line. */
  isNarrow?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  color,
  role = 'radio',
  isSelected,
  isNarrow,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <Row style={[styles.chip, isNarrow && styles.narrow, isSelected && styles.selected]}>
        {color && <ColorDot color={color} />}
        <Text
          variant="detail"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  target: { minWidth: size.touch, maxWidth: 240 },
  chip: {
    minHeight: 36,
    paddingHorizontal: space.md + 2,
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrow: { paddingHorizontal: space.xs + 2 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs + 2 },
}));
