import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, type ColorName } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';

// These only repeat what the text beside them says, so screen readers skip them.

export function ColorDot({ color }: { color: string }): ReactElement {
  return (
    <View style={{ width: 10, height: 10, borderRadius: radius.full, backgroundColor: color }} />
  );
}

export function ColorBar({ color }: { color: string }): ReactElement {
  return (
    <View
      style={{
        width: space.xs,
        alignSelf: 'stretch',
        borderRadius: radius.full,
        backgroundColor: color,
      }}
    />
  );
}

export function ProgressBar({
  fraction,
  color,
  trackColor = 'fill',
}: {
  fraction: number;
  color: string;
  trackColor?: ColorName;
}): ReactElement {
  const barStyle = { height: 6, borderRadius: radius.full };
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View style={[barStyle, { backgroundColor: useColors()[trackColor] }]}>
      <View style={[barStyle, { backgroundColor: color, width: `${percent}%` }]} />
    </View>
  );
}
