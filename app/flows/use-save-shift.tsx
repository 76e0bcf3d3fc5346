import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useFormatter, useGetOverview } from '../../hooks/runtime-context';
import { useOverlay } from '../../hooks/use-overlay';
import type { ActionError, ActionResult } from '../../lib/actions/action';
import {
  saveShift,
  type SaveShiftOutcome,
  type SaveShiftRequest,
} from '../../lib/actions/save-shift';
import { getJobById } from '../../lib/domain/job';
import type { Shift } from '../../lib/domain/shift';
import { useActionRunner } from './use-action-runner';

type SaveShift = (
  request: SaveShiftRequest,
  handledCodes?: ActionError['code'][],
) => Promise<ActionResult<SaveShiftOutcome>>;

/** Saves a shift, and offers to end the previous one earlier if the new start reaches into it. */
export function useSaveShift(): SaveShift {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getOverview = useGetOverview();
  const runAction = useActionRunner();
  const showOverlay = useOverlay();

  function askAboutPreviousShift(
    previousShift: Shift,
    shift: Shift,
  ): Promise<SaveShiftRequest['previousShift'] | null> {
    const { jobs, timeZone } = getOverview();
    const job = getJobById(jobs, previousShift.jobId).name;
    const start = formatter.formatTime(shift.startUtc, timeZone);
    const end = formatter.formatTime(previousShift.endUtc ?? shift.startUtc, timeZone);
    return showOverlay((resolve) => (
      <Dialog
        title={t('shift.previousTitle', { job })}
        body={t('shift.previousBody', { job, start, end })}
        onCancel={() => resolve(null)}
      >
        <Button label={t('shift.previousShorten', { start })} onPress={() => resolve('shorten')} />
        {previousShift.jobId !== shift.jobId && (
          <Button
            variant="secondary"
            label={t('shift.previousKeep')}
            onPress={() => resolve('keep')}
          />
        )}
      </Dialog>
    ));
  }

  return async (request, handledCodes = []) => {
    const result = await runAction(saveShift, request, [...handledCodes, 'reachesPreviousShift']);
    if (result.ok || result.error.code !== 'reachesPreviousShift') return result;
    const previousShift = await askAboutPreviousShift(result.error.shift, request.shift);
    return previousShift
      ? runAction(saveShift, { ...request, previousShift }, handledCodes)
      : result;
  };
}
