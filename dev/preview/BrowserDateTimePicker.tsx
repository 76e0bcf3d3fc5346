import { useState, type ReactElement } from 'react';
import { PickerModal } from '../../lib/platform/PickerModal';
import type { DateTimePickerProps } from '../../lib/services/services';
import { fontFamilies, radius, space, textStyles } from '../../lib/theme/tokens';
import { useColors, useIsDarkMode } from '../../lib/theme/use-colors';
import { parsePickerText, toPickerText } from '../stand-ins/picker-text';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const [text, setText] = useState(toPickerText(mode, value));
  const style = {
    margin: space.xxl,
    padding: space.md,
    border: 0,
    borderRadius: radius.control,
    background: colors.fill,
    color: colors.text,
    colorScheme: useIsDarkMode() ? 'dark' : 'light',
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.heading.fontSize,
  };
  return (
    <PickerModal
      title={title}
      onCancel={onCancel}
      onDone={() => onConfirm(parsePickerText(mode, text) ?? value)}
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={style}
      />
    </PickerModal>
  );
}
