import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useGetOverview, useServices } from '../../../hooks/runtime-context';
import { useToast } from '../../../hooks/use-toast';
import type { ActionError } from '../../../lib/actions/action';
import { continueShift } from '../../../lib/actions/continue-shift';
import { deleteShift } from '../../../lib/actions/delete-shift';
import type { SaveShiftOutcome } from '../../../lib/actions/save-shift';
import { getAutoBreakMin } from '../../../lib/domain/auto-break';
import type { Shift } from '../../../lib/domain/shift';
import { describeLimitExceeded } from '../../../lib/format/limit-text';
import { describeAutoBreakAdded, joinSentences } from '../../../lib/format/stop-text';
import { useActionRunner } from '../../flows/use-action-runner';
import { useSaveShift } from '../../flows/use-save-shift';
import { useUndoButton } from '../../flows/use-undo-button';

export interface ShiftFormActions {
  save(shift: Shift): void;
  isSaving: boolean;
  /** Why the last save was refused. */
  saveError: ActionError | undefined;
  clearSaveError(): void;
  remove(shiftId: string): Promise<void>;
  continueWork(shiftId: string): Promise<void>;
}

/** Each action calls `leave` once it has succeeded. */
export function useShiftFormActions(original: Shift | null, leave: () => void): ShiftFormActions {
  const { t } = useTranslation();
  const { system } = useServices();
  const getOverview = useGetOverview();
  const runAction = useActionRunner();
  const saveShift = useSaveShift();
  const showToast = useToast();
  const createUndoButton = useUndoButton();

  function announceSaved({ shift, exceededLimit }: SaveShiftOutcome): void {
    const hasNewAutoBreak = getAutoBreakMin(shift) !== (original ? getAutoBreakMin(original) : 0);
    const text = joinSentences(
      hasNewAutoBreak && describeAutoBreakAdded(shift),
      exceededLimit && describeLimitExceeded(exceededLimit, getOverview().jobs),
    );
    if (text)
      showToast({
        tone: exceededLimit ? 'warning' : 'success',
        text: joinSentences(t('shift.saved'), text),
      });
    else system.playHaptic('success');
  }

  const saving = useMutation({
    mutationFn: (shift: Shift) =>
      saveShift({ shift, original }, ['overlap', 'invalidShift', 'shiftChanged']),
    onSuccess(result) {
      if (!result.ok) return system.playHaptic('error');
      announceSaved(result.value);
      leave();
    },
  });

  return {
    save: saving.mutate,
    isSaving: saving.isPending,
    saveError: saving.data?.ok === false ? saving.data.error : undefined,
    clearSaveError: saving.reset,
    async remove(shiftId) {
      const result = await runAction(deleteShift, shiftId);
      if (!result.ok) return;
      showToast({
        tone: 'success',
        text: t('shift.deleted'),
        action: createUndoButton(result.value),
      });
      leave();
    },
    async continueWork(shiftId) {
      if (!(await runAction(continueShift, shiftId)).ok) return;
      system.playHaptic('impact');
      leave();
    },
  };
}
