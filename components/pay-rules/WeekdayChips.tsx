import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/runtime-context';
import { WEEKDAYS, type Weekday } from '../../lib/domain/calendar';
import { Chip, ChipGroup } from '../ui/Chip';

interface WeekdayChipsProps {
  role: 'radio' | 'checkbox';
  selectedWeekdays: readonly Weekday[];
  onPress(weekday: Weekday): void;
}

export function WeekdayChips({ role, selectedWeekdays, onPress }: WeekdayChipsProps): ReactElement {
  const formatter = useFormatter();
  return (
    <ChipGroup>
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role={role}
          isNarrow
          label={formatter.formatWeekday(weekday, 'weekdayShort')}
          accessibilityLabel={formatter.formatWeekday(weekday)}
          isSelected={selectedWeekdays.includes(weekday)}
          onPress={() => onPress(weekday)}
        />
      ))}
    </ChipGroup>
  );
}
