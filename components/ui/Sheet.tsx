import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { radius, space } from '../../lib/theme/tokens';
import { createStyles, useColors } from '../../lib/theme/use-colors';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SheetProps<Answer> {
  title: string;
  /** Setting this closes the sheet. */
  answer?: Answer;
  /** Called after the closing animation, with null if the user dismissed the sheet. */
  onClose(answer: Answer | null): void;
  children: ReactNode;
}

/** A bottom sheet that opens when mounted. `children` provide their own scrolling. */
export function SheetFrame<Answer>({
  title,
  answer,
  onClose,
  children,
}: SheetProps<Answer>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const sheetRef = useRef<ActionSheetRef>(null);
  const [isDismissed, setIsDismissed] = useState(false);
  const isClosing = isDismissed || answer !== undefined;

  useEffect(() => (isClosing ? sheetRef.current?.hide() : sheetRef.current?.show()), [isClosing]);

  return (
    <ActionSheet
      ref={sheetRef}
      accessibilityLabel={title}
      gestureEnabled
      animated={!useReducedMotion()}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ accessible: false, tabIndex: -1, importantForAccessibility: 'no' }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onClose={() => onClose(answer ?? null)}
    >
      <Row style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <IconButton
          icon={XIcon}
          variant="plain"
          color="textSecondary"
          label={t('common.close')}
          onPress={() => setIsDismissed(true)}
        />
      </Row>
      {children}
    </ActionSheet>
  );
}

/** A `SheetFrame` whose `children` scroll above a fixed `footer`. */
export function Sheet<Answer>({
  children,
  subtitle,
  footer,
  ...frameProps
}: SheetProps<Answer> & { subtitle?: string; footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {subtitle && (
          <Text variant="detail" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
        {children}
      </ScrollView>
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </SheetFrame>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  indicator: { width: 36, height: 5, marginTop: space.sm, backgroundColor: colors.border },
  header: {
    justifyContent: 'space-between',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  subtitle: { paddingHorizontal: space.xs },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
}));
