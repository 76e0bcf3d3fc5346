import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { JOB_COLORS } from '../../lib/domain/job';
import { DIAL_ARCS, DIAL_HANDS } from '../../lib/theme/dial';
import { useColors } from '../../lib/theme/use-colors';

export function ClockIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg
      width={156}
      height={156}
      viewBox="-54 -54 108 108"
      fill="none"
      strokeWidth={8}
      strokeLinecap="round"
    >
      <Circle r={48} fill={colors.card} stroke={colors.border} />
      {DIAL_ARCS.map(({ color, path }) => (
        <Path key={color} d={path} stroke={JOB_COLORS[color]} />
      ))}
      <Path d={DIAL_HANDS} strokeWidth={5.5} strokeLinejoin="round" stroke={colors.primary} />
    </Svg>
  );
}
