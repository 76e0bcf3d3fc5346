import type { ReactElement } from 'react';
import { radius, size } from '../../lib/theme/tokens';
import { createStyles, useColors } from '../../lib/theme/use-colors';
import type { Icon } from './icons';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon: Icon }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row role="radiogroup" style={styles.control}>
      {options.map(({ value: optionValue, label, icon: OptionIcon }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <OptionIcon
              size={size.icon}
              color={isSelected ? colors.onPrimary : colors.textSecondary}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    gap: 0,
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  segment: {
    width: size.touch + 4,
    alignItems: 'center',
    borderRadius: radius.control + 1,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
