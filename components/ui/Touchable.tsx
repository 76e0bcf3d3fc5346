import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, size } from '../../lib/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with the minimum touch height and visible press feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: size.touch, justifyContent: 'center' },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
      {...props}
    />
  );
}
