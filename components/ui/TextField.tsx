import { useState, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius, size, space, textStyles } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { FieldError } from './FieldError';
import { ChevronDownIcon } from './icons';
import { Column, Row } from './Layout';
import { ControlRow } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface InputProps extends Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'multiline'
  | 'maxLength'
> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  error?: string | null;
  prefix?: ReactNode;
  suffix?: string;
}

/** The bare input with its frame. `label` is only announced. */
export function Input({
  label,
  error,
  prefix,
  suffix,
  isCompact,
  ...props
}: InputProps & { isCompact?: boolean }): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        styles.frame,
        isCompact && styles.compactFrame,
        isFocused && styles.focused,
        Boolean(error) && styles.invalid,
      ]}
    >
      {prefix}
      <TextInput
        mode="outlined"
        dense
        accessibilityLabel={label}
        maxFontSizeMultiplier={textStyles.title.maxScale}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isCompact && styles.compactInput]}
        contentStyle={[styles.content, props.multiline && styles.multiline]}
        outlineStyle={styles.outline}
        {...props}
      />
      {suffix && props.value !== '' && (
        <Text color="textSecondary" style={styles.affix}>
          {suffix}
        </Text>
      )}
    </Row>
  );
}

function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text aria-hidden variant="eyebrow" color="textMuted" style={useStyles().label}>
      {children}
    </Text>
  );
}

export function TextField({
  style,
  ...props
}: InputProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Column gap="sm" style={style}>
      <FieldLabel>{props.label}</FieldLabel>
      <Input {...props} />
      <FieldError message={props.error} />
    </Column>
  );
}

/** A row of a `RowGroup` with a short number at the right. */
export function NumberRow({ title, ...props }: InputProps & { title?: string }): ReactElement {
  return (
    <ControlRow label={title ?? props.label} footer={<FieldError message={props.error} />}>
      <Input isCompact inputMode="decimal" {...props} />
    </ControlRow>
  );
}

/** Looks like a `TextField`, and opens a picker. */
export function SelectField({
  label,
  value,
  onPress,
  style,
}: {
  label: string;
  value: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={style}>
      <FieldLabel>{label}</FieldLabel>
      <Touchable aria-label={`${label}, ${value}`} onPress={onPress}>
        <Row style={[styles.frame, styles.select]}>
          <Text>{value}</Text>
          <ChevronDownIcon size={size.icon} color={styles.icon.color} />
        </Row>
      </Touchable>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  label: { paddingHorizontal: space.xs },
  frame: {
    minHeight: size.control,
    gap: space.xs + 2,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compactFrame: {
    minHeight: size.touch,
    width: 116,
    paddingHorizontal: space.md,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  select: { justifyContent: 'space-between' },
  icon: { color: colors.textSecondary },
  input: {
    flex: 1,
    minWidth: 0,
    fontSize: textStyles.body.fontSize,
    backgroundColor: 'transparent',
  },
  compactInput: { textAlign: 'right' },
  content: { paddingHorizontal: 0, minWidth: 0 },
  multiline: { minHeight: 76, maxHeight: 160, paddingTop: space.md, paddingBottom: space.md },
  outline: { display: 'none' },
  affix: { flexShrink: 0 },
}));
