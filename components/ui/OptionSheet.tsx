import { useState, type ReactElement } from 'react';
import { RowGroup } from './Card';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  color?: string;
}

export interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: Option<Value>[];
  selectedValue?: Value;
  onClose(option: Option<Value> | null): void;
}

/** Closes with the option that the user taps. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const [answer, setAnswer] = useState<Option<Value>>();
  const currentValue = answer ? answer.value : selectedValue;
  return (
    <Sheet {...sheetProps} answer={answer}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            {...option}
            isSelected={option.value === currentValue}
            onPress={() => setAnswer(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
