import { useTranslation } from 'react-i18next';
import type { Toast } from '../../hooks/ui-store';
import { undoAction, type UndoToken } from '../../lib/actions/undo';
import { useActionRunner } from './use-action-runner';

/** Returns a function that builds a toast's Undo button. */
export function useUndoButton(): (token: UndoToken) => Toast['action'] {
  const { t } = useTranslation();
  const runAction = useActionRunner();
  return (token) => ({
    label: t('common.undo'),
    revision: token.revision,
    onPress: () => void runAction(undoAction, token),
  });
}
