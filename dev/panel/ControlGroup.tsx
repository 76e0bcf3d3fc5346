import type { ReactElement, ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { Section } from '../../components/ui/Section';

interface ControlGroupProps {
  title: string;
  /** Maps each button's label to its handler. */
  controls: Record<string, () => unknown>;
  selectedLabel?: string;
  children?: ReactNode;
}

export function ControlGroup({
  title,
  controls,
  selectedLabel,
  children,
}: ControlGroupProps): ReactElement {
  return (
    <Section title={title}>
      {children}
      <ChipGroup>
        {Object.entries(controls).map(([label, onPress]) => (
          <Chip key={label} label={label} isSelected={label === selectedLabel} onPress={onPress} />
        ))}
      </ChipGroup>
    </Section>
  );
}
