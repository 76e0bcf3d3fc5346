import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator, Button as PaperButton } from 'react-native-paper';
import { radius, size, space, textStyles, type ColorName } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import type { Icon } from './icons';
import { getFontStyle } from './Text';

const VARIANTS = {
  primary: { fill: 'primary', label: 'onPrimary' },
  secondary: { fill: 'selected', label: 'primary' },
  destructive: { fill: 'danger', label: 'card' },
  onHero: { fill: 'onHero', label: 'onHeroButton' },
  onHeroSecondary: { fill: 'heroFill', label: 'onHero' },
  link: { fill: null, label: 'link' },
  dangerLink: { fill: null, label: 'danger' },
} as const satisfies Record<string, { fill: ColorName | null; label: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

const ICON_SIZE = 18;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: Icon;
  isIconFilled?: boolean;
  isPill?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isIconFilled,
  isPill,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, label: labelColor } = VARIANTS[variant];
  const hasIcon = Boolean(ButtonIcon ?? isLoading);

  // Paper's own `loading` spinner has no accessible name.
  function renderIcon({ color }: { color: string }): ReactNode {
    if (isLoading) return <ActivityIndicator size={ICON_SIZE} color={color} aria-label={label} />;
    return (
      ButtonIcon && (
        <ButtonIcon size={ICON_SIZE} color={color} fill={isIconFilled ? color : 'none'} />
      )
    );
  }

  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      compact
      buttonColor={fill ? colors[fill] : undefined}
      textColor={colors[labelColor]}
      accessibilityLabel={label}
      icon={hasIcon ? renderIcon : undefined}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      maxFontSizeMultiplier={textStyles.compactLabel.maxScale}
      style={[{ borderRadius: isPill ? radius.full : radius.control }, style]}
      contentStyle={{
        minHeight: fill && !isPill ? size.control : size.touch,
        paddingHorizontal: isPill ? space.sm : 0,
      }}
      labelStyle={[
        getFontStyle('compactLabel'),
        { flexShrink: 1, marginLeft: space.sm, marginRight: hasIcon ? space.md : space.sm },
      ]}
    >
      {label}
    </PaperButton>
  );
}
