import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../services/services';
import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './picker-values';

/** Android's picker is a system dialog that opens imperatively. */
export function DateTimePicker({
  mode,
  value,
  maximumDay,
  uses24HourClock,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      maximumDate: maximumDay === undefined ? undefined : toPickerDate('date', maximumDay),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}
