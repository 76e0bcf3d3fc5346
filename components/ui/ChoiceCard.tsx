import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radius, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A large radio button. */
export function ChoiceCard({
  label,
  isSelected,
  onPress,
  children,
  style,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    padding: space.md + 2,
  },
  // The padding gives up what the border gains, so that selecting moves nothing.
  selected: {
    borderWidth: 2,
    padding: space.md + 1,
    borderColor: colors.primary,
    backgroundColor: colors.selected,
  },
}));
