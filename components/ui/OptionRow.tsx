import type { ReactElement } from 'react';
import { size } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { ColorDot } from './ColorMarks';
import { CircleCheckIcon, CircleIcon, SquareCheckIcon, SquareIcon } from './icons';
import { Column, Row } from './Layout';
import { useRowStyles } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  color?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

const MARKS = {
  radio: { on: CircleCheckIcon, off: CircleIcon },
  checkbox: { on: SquareCheckIcon, off: SquareIcon },
};

export function OptionRow({
  label,
  detail,
  color,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const colors = useColors();
  const Mark = MARKS[role][isSelected ? 'on' : 'off'];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
    >
      <Row gap="md" style={useRowStyles().row}>
        {color && <ColorDot color={color} />}
        <Column grow>
          <Text weight={isSelected ? 'semibold' : 'regular'}>{label}</Text>
          {detail && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
        <Mark size={size.icon + 2} color={isSelected ? colors.link : colors.controlBorder} />
      </Row>
    </Touchable>
  );
}
