import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/runtime-context';
import { formatDurationInWords } from '../../lib/format/duration';
import { Text, type TextProps } from './Text';

/** Shows "3:12", which a screen reader announces as "3 hours 12 minutes". */
export function Duration({
  minutes,
  style,
  ...props
}: TextProps & { minutes: number }): ReactElement {
  return (
    <Text
      isNumeric
      accessibilityLabel={formatDurationInWords(minutes)}
      style={[{ flexShrink: 0 }, style]}
      {...props}
    >
      {useFormatter().formatHours(minutes)}
    </Text>
  );
}
