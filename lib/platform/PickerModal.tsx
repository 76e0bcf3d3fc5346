import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontFamilies, PRESSED_OPACITY, radius, size, space, textStyles } from '../theme/tokens';
import { createStyles } from '../theme/use-colors';

interface PickerModalProps {
  title: string;
  onCancel(): void;
  onDone(): void;
  children: ReactNode;
}

function BarButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        maxFontSizeMultiplier={textStyles.heading.maxScale}
        style={[styles.text, styles.buttonText]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** A native modal, so that it also appears above a bottom sheet. */
export function PickerModal({ title, onCancel, onDone, children }: PickerModalProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable accessible={false} onPress={onCancel} style={styles.dismissArea} />
        <View style={[styles.panel, { paddingBottom: bottom + space.sm }]}>
          <View style={styles.bar}>
            <BarButton label={t('common.cancel')} onPress={onCancel} />
            <Text
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={textStyles.heading.maxScale}
              style={styles.text}
            >
              {title}
            </Text>
            <BarButton label={t('common.done')} onPress={onDone} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
  panel: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
  },
  button: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md },
  pressed: { opacity: PRESSED_OPACITY },
  text: {
    flexShrink: 1,
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.label.fontSize,
    color: colors.text,
  },
  buttonText: { color: colors.link },
}));
