import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { parseIsoDate } from '../../lib/domain/calendar';
import { i18n } from '../../lib/i18n';
import { DateTimePicker } from '../../lib/platform/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const getNativeProps = () =>
  isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByTestId('native-picker').props;

async function openPicker(mode: string, value: number) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(
    <I18nextProvider i18n={i18n}>
      <DateTimePicker title="Start" mode={mode} value={value} uses24HourClock {...handlers} />
    </I18nextProvider>,
  );
  return handlers;
}

async function confirmNativeValue(isoTime: string) {
  await act(() => getNativeProps().onValueChange({}, new Date(isoTime)));
  if (!isAndroid) await fireEvent.press(screen.getByText('Done'));
}

test('shows the wall clock time whatever the device’s zone', async () => {
  await openPicker('time', 9 * 60 + 30);
  const { value, timeZoneName } = getNativeProps();
  expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('09:30:00');
});

test('returns a picked time as minutes after midnight', async () => {
  const { onConfirm } = await openPicker('time', 0);
  await confirmNativeValue('2024-01-15T23:45:12Z');
  expect(onConfirm.mock.calls).toEqual([[23 * 60 + 45]]);
});

test('returns a picked date as a day', async () => {
  const { onConfirm } = await openPicker('date', parseIsoDate('2027-01-14'));
  await confirmNativeValue('2026-03-29T12:00:00Z');
  expect(onConfirm.mock.calls).toEqual([[parseIsoDate('2026-03-29')]]);
});

test('reports a cancellation', async () => {
  const { onCancel } = await openPicker('time', 0);
  await (isAndroid ? getNativeProps().onDismiss() : fireEvent.press(screen.getByText('Cancel')));
  expect(onCancel).toHaveBeenCalledTimes(1);
});
