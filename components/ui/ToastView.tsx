import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import type { Toast } from '../../hooks/ui-store';
import { radius, size, space } from '../../lib/theme/tokens';
import { createStyles, useColors } from '../../lib/theme/use-colors';
import { CircleCheckIcon, TriangleAlertIcon } from './icons';
import { Row } from './Layout';
import { getFontStyle, Text } from './Text';

const PLAIN_DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 9000;
/** Clears the tab bar and a page's footer. */
const BOTTOM_OFFSET = 76;

const ICON_COLORS = { success: 'workingFill', warning: 'breakFill', error: 'heroDanger' } as const;

export function ToastView({
  tone,
  text,
  action,
  onDismiss,
}: Toast & { onDismiss(): void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ToneIcon = tone === 'success' ? CircleCheckIcon : TriangleAlertIcon;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Portal>
      <Snackbar
        visible
        onDismiss={onDismiss}
        duration={action || tone !== 'success' ? EXTENDED_DURATION_MS : PLAIN_DURATION_MS}
        wrapperStyle={styles.wrapper}
        style={styles.toast}
        action={
          action && {
            label: action.label,
            onPress: action.onPress,
            textColor: colors.heroAccent,
            labelStyle: getFontStyle('detail', 'bold'),
            contentStyle: styles.action,
            maxFontSizeMultiplier: 1.3,
          }
        }
      >
        <Row gap="md">
          <ToneIcon size={size.icon} color={colors[ICON_COLORS[tone]]} style={styles.icon} />
          <Text variant="detail" weight="medium" color="onHero">
            {text}
          </Text>
        </Row>
      </Snackbar>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { marginHorizontal: space.lg, borderRadius: radius.card, backgroundColor: colors.toast },
  action: { minHeight: size.touch },
  icon: { flexShrink: 0 },
}));
