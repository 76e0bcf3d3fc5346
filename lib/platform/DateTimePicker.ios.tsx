import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../services/services';
import { useColors, useIsDarkMode } from '../theme/use-colors';
import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './picker-values';
import { PickerModal } from './PickerModal';

/** The iOS picker is an inline view that reports every turn of a wheel, so it gets a Done button. */
export function DateTimePicker({
  title,
  mode,
  value,
  maximumDay,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDarkMode();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  return (
    <PickerModal
      title={title}
      onCancel={onCancel}
      onDone={() => onConfirm(fromPickerDate(mode, date))}
    >
      <NativePicker
        testID="native-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        maximumDate={maximumDay === undefined ? undefined : toPickerDate('date', maximumDay)}
        timeZoneName={PICKER_TIME_ZONE}
        accentColor={colors.link}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
    </PickerModal>
  );
}
