import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirm } from './use-confirm';

/**
 * Asks before an editor with unsaved changes closes, by any button or gesture. Returns a function
 * that closes it without asking, for use after a save.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    Keyboard.dismiss();
    return confirm({
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
