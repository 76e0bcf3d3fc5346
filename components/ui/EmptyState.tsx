import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../lib/theme/tokens';
import { createStyles, useColors } from '../../lib/theme/use-colors';
import { Button } from './Button';
import { TriangleAlertIcon, type Icon } from './icons';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, body, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {body}
      </Text>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function IconIllustration({
  icon: StateIcon,
  isDanger,
}: {
  icon: Icon;
  isDanger?: boolean;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.iconCircle, isDanger && styles.dangerCircle]}>
      <StateIcon size={32} strokeWidth={1.75} color={isDanger ? colors.danger : colors.primary} />
    </View>
  );
}

export function ErrorState({
  title,
  body,
  onRetry,
}: {
  title?: string;
  body?: string;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconIllustration icon={TriangleAlertIcon} isDanger />}
      title={title ?? t('errors.loadTitle')}
      body={body ?? t('errors.loadBody')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  illustration: { alignItems: 'center', marginBottom: space.md },
  iconCircle: {
    width: 76,
    height: 76,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
  dangerCircle: { backgroundColor: colors.dangerFill },
  actions: { marginTop: space.lg },
}));
