import type { ReactElement } from 'react';
import { radius, size, type ColorName } from '../../lib/theme/tokens';
import { createStyles, useColors } from '../../lib/theme/use-colors';
import type { Icon } from './icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'outlined',
  color = 'text',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <ButtonIcon size={size.icon} color={colors[variant === 'filled' ? 'onPrimary' : color]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.full,
    alignItems: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.3 },
}));
