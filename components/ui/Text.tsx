import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  fontFamilies,
  textStyles,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, so that figures align and timers do not jitter. */
  isNumeric?: boolean;
}

export function getFontStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const { fontSize, lineHeight, letterSpacing, weight: defaultWeight } = textStyles[variant];
  return { fontSize, lineHeight, letterSpacing, fontFamily: fontFamilies[weight ?? defaultWeight] };
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={textStyles[variant].maxScale}
      style={[
        getFontStyle(variant, weight),
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        variant === 'eyebrow' && { textTransform: 'uppercase' },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
