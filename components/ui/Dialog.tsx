import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { radius, space } from '../../lib/theme/tokens';
import { createStyles } from '../../lib/theme/use-colors';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  body?: string;
  cancelLabel?: string;
  onCancel(): void;
  /** The confirming buttons. */
  children: ReactNode;
}

export function Dialog({
  title,
  body,
  cancelLabel,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <PaperDialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {body && <Text color="textSecondary">{body}</Text>}
          <Column gap="sm" style={styles.actions}>
            {children}
            <Button variant="link" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          </Column>
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: { maxHeight: '90%', borderRadius: radius.hero, backgroundColor: colors.card },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: space.xl, paddingBottom: space.md, gap: space.sm },
  actions: { marginTop: space.md },
}));
