import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useFormatter, useOverview, useServices } from '../../hooks/runtime-context';
import type { LocalDay } from '../../lib/domain/calendar';
import type { DateTimePickerProps } from '../../lib/services/services';
import { radius, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  value: number;
  onChange(value: number): void;
}

function PickerButton({
  label,
  text,
  onChange,
  ...pickerProps
}: ButtonProps & { text: string } & Pick<
    DateTimePickerProps,
    'mode' | 'maximumDay'
  >): ReactElement {
  const { DateTimePicker } = useServices();
  const { locale } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: number): void {
    setIsOpen(false);
    // Confirming the shown value is not an edit, so a recorded time keeps its seconds.
    if (value !== pickerProps.value) onChange(value);
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${text}`} onPress={openPicker} style={useStyles().button}>
        <Text weight="medium" isNumeric>
          {text}
        </Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          uses24HourClock={locale.uses24HourClock}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `value` is a `LocalDay`. */
export function DateButton(props: ButtonProps & { maximumDay?: LocalDay }): ReactElement {
  const text = useFormatter().formatShortDay(props.value, useOverview().today);
  return <PickerButton mode="date" text={text} {...props} />;
}

/** `value` is in minutes after midnight. */
export function TimeButton(props: ButtonProps): ReactElement {
  return (
    <PickerButton mode="time" text={useFormatter().formatMinuteOfDay(props.value)} {...props} />
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexShrink: 1,
    paddingHorizontal: space.sm + 2,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
}));
