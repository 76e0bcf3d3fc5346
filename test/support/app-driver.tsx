import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../../app/App';
import { parsePickerText } from '../../dev/stand-ins/picker-text';
import type { DateTimePickerProps } from '../../lib/services/services';
import type { Phone } from './phone';

const CONTROL_ROLES = /^(button|tab|radio|checkbox)$/;
/** A write, the overview and the queries that follow it each take a turn of the event loop. */
const SETTLE_TURN_COUNT = 3;
const TURN_MS = 20;

// With fake timers, the libraries' timers fire only inside `act`.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

function TextDateTimePicker({ mode, onConfirm }: DateTimePickerProps) {
  return (
    <TextInput
      accessibilityLabel="Picked value"
      onChangeText={(text) => onConfirm(parsePickerText(mode, text))}
    />
  );
}

/** Runs `step`, which changes something outside React, and waits for the screen to follow. */
export async function perform(step: () => unknown = () => undefined) {
  await act(async () => void (await step()));
  for (let turn = 0; turn < SETTLE_TURN_COUNT; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(TURN_MS));
  }
}

export async function renderApp(phone: Phone) {
  phone.services.DateTimePicker = TextDateTimePicker;
  await render(<App runtime={phone.runtime} />);
  await perform();
}

/** A string matches the start of the control's name. The topmost match wins. */
export function getControl(name: string | RegExp) {
  const pattern =
    typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^$()|[\]\\]/g, '\\$&')}`) : name;
  return screen.getAllByRole(CONTROL_ROLES, { name: pattern }).at(-1);
}

export async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    await userEvent.press(getControl(name));
    await perform();
  }
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await perform();
}

export async function toggleSwitch(label: string | RegExp, isOn: boolean) {
  await fireEvent(screen.getByRole('switch', { name: label }), 'valueChange', isOn);
  await perform();
}

/** `value` is "2027-01-14" or "09:30". */
export async function pickValue(label: string, value: string) {
  await press(`${label},`);
  await typeText('Picked value', value);
}
