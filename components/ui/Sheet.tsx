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
  subtitle?: string;
  /** Setting this closes the sheet. */
  answer?: Answer;
  /** Called after the closing animation, with null if the user dismissed the sheet. */
  onClose(answer: Answer | null): void;
  children: ReactNode;
}

/** A bottom sheet that opens when mounted. `children` provide their own scrolling. */
export function SheetFrame<Answer>({
  title,
  subtitle,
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
        <Column grow gap="xxs">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle && (
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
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
  footer,
  ...frameProps
}: SheetProps<Answer> & { footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
    alignItems: 'flex-start',
    paddingLeft: space.xl,
    paddingRight: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
}));
