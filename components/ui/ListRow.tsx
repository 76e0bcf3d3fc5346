import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { radius, size, space } from '../../lib/theme/tokens';
import { createStyles, useColors } from '../../lib/theme/use-colors';
import { ChevronRightIcon, type Icon } from './icons';
import { Column, Row, SplitRow } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A worked example, set apart below the subtitle. */
  example?: string;
  value?: string;
  icon?: Icon;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isExpanded?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  example,
  value,
  icon: RowIcon,
  trailing,
  isDestructive,
  isExpanded,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useRowStyles();
  const colors = useColors();
  const hasChevron = onPress !== undefined && !isDestructive;
  const content = (
    <Row gap="md" style={styles.row}>
      {RowIcon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <RowIcon size={18} color={isDestructive ? colors.danger : colors.primary} />
        </View>
      )}
      <SplitRow grow>
        <Column
          gap="xxs"
          style={subtitle === undefined ? styles.titleOnly : styles.titleWithSubtitle}
        >
          <Text variant="label" weight="medium" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {example !== undefined && (
            <Text variant="caption" color="textMuted" isNumeric style={styles.example}>
              {example}
            </Text>
          )}
        </Column>
        {value !== undefined && (
          <Text variant="detail" color="textSecondary" isNumeric>
            {value}
          </Text>
        )}
      </SplitRow>
      {trailing ?? (hasChevron && <ChevronRightIcon size={18} color={colors.textMuted} />)}
    </Row>
  );
  if (!onPress) return content;
  const label = [title, value, subtitle, example].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const control = (
    <Switch
      accessible
      accessibilityLabel={props.title}
      value={isOn}
      onValueChange={onChange}
      color={colors.link}
      hitSlop={space.sm}
    />
  );
  return <ListRow {...props} trailing={control} />;
}

/** A row with a label at the left and its own controls at the right. */
export function ControlRow({
  label,
  children,
  footer,
}: {
  label: string;
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  return (
    <Column style={useRowStyles().controlRow}>
      <SplitRow>
        <Text>{label}</Text>
        {children}
      </SplitRow>
      {footer}
    </Column>
  );
}

export const useRowStyles = createStyles((colors) => ({
  row: { minHeight: size.row, paddingHorizontal: space.lg, paddingVertical: space.sm + space.xxs },
  controlRow: {
    minHeight: size.row,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.xs + space.xxs,
    gap: space.xs,
    justifyContent: 'center',
  },
  iconTile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.small,
    backgroundColor: colors.selected,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titleOnly: { flexShrink: 1 },
  titleWithSubtitle: { flexGrow: 1, flexBasis: 140 },
  example: {
    marginTop: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  destructiveTile: { backgroundColor: colors.dangerFill },
}));
