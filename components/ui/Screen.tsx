import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '../../hooks/use-focused-input-scroll';
import { size, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, XIcon } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[useStyles().screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** The in-page title of a tab. */
export function TabHeader({
  eyebrow,
  title,
  trailing,
}: {
  eyebrow: string;
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Row style={useStyles().tabHeader}>
      <Column grow gap="xxs">
        <Text variant="eyebrow" color="textMuted" numberOfLines={2}>
          {eyebrow}
        </Text>
        <Text role="heading" variant="display">
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

export interface PageHeaderProps {
  title: string;
  /** "close" for a page that slides up, "back" for one that is pushed. */
  exit: 'close' | 'back';
  onExit(): void;
}

export function PageHeader({ title, exit, onExit }: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.pageHeader}>
      <IconButton
        icon={exit === 'close' ? XIcon : ChevronLeftIcon}
        label={t(`common.${exit}`)}
        onPress={onExit}
      />
      <Text
        role={title ? 'heading' : undefined}
        variant="title"
        weight="bold"
        align="center"
        numberOfLines={2}
        style={styles.pageTitle}
      >
        {title}
      </Text>
    </Row>
  );
}

export function ScrollContent({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactElement {
  return (
    <ScrollView ref={ref} contentContainerStyle={useStyles().content}>
      {children}
    </ScrollView>
  );
}

interface PageProps extends PageHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** The page scrolls to its top whenever this changes to a truthy value, to reveal a message. */
  scrollToTopOn?: unknown;
}

/** A full-screen page. The `footer` stays above the keyboard, and the focused field above both. */
export function Page({ children, footer, scrollToTopOn, ...headerProps }: PageProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { ref: scrollRef, ...scrollProps } = useFocusedInputScroll();
  useEffect(() => {
    if (scrollToTopOn) scrollRef.current?.scrollTo({ y: 0 });
  }, [scrollToTopOn, scrollRef]);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Screen>
        <PageHeader {...headerProps} />
        <ScrollView
          ref={scrollRef}
          {...scrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + space.xxl }]}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{footer}</View>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tabHeader: {
    paddingLeft: space.xl,
    paddingRight: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  pageHeader: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  pageTitle: { flex: 1, marginRight: size.touch + space.sm },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
    gap: space.md,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.xs,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
