import { useTranslation } from 'react-i18next';
import { EndTimeSheet } from '../../components/shifts/EndTimeSheet';
import { useFormatter, useGetOverview, useServices } from '../../hooks/runtime-context';
import { useOverlay } from '../../hooks/use-overlay';
import { useToast } from '../../hooks/use-toast';
import type { Action } from '../../lib/actions/action';
import { stopShift, type StopRequest } from '../../lib/actions/stop-shift';
import { getJobById } from '../../lib/domain/job';
import type { Shift } from '../../lib/domain/shift';
import { describeStop } from '../../lib/format/stop-text';
import { useActionRunner } from './use-action-runner';
import { useUndoButton } from './use-undo-button';

export interface StopFlow {
  /** Resolves to false if the shift is still active. */
  stop(request: StopRequest): Promise<boolean>;
  /** Opens "When did you finish?" for the active shift. */
  askToFinish(): Promise<void>;
  /** Runs an action that stops a shift, and repeats it with an end time if it asks for one. */
  runWithStop<Output>(
    action: Action<StopRequest, Output>,
    request: StopRequest,
  ): Promise<{ value: Output } | null>;
}

export function useStopFlow(): StopFlow {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatter = useFormatter();
  const getOverview = useGetOverview();
  const runAction = useActionRunner();
  const showOverlay = useOverlay();
  const showToast = useToast();
  const createUndoButton = useUndoButton();

  function askForEndTime(shift: Shift): Promise<number | null> {
    const { jobs, timeZone } = getOverview();
    const jobName = getJobById(jobs, shift.jobId).name;
    return showOverlay((resolve) => (
      <EndTimeSheet
        shift={shift}
        jobName={jobName}
        now={clock.getNow()}
        timeZone={timeZone}
        onClose={resolve}
      />
    ));
  }

  async function runWithStop<Output>(
    action: Action<StopRequest, Output>,
    request: StopRequest,
  ): Promise<{ value: Output } | null> {
    const result = await runAction(action, request, ['endTimeRequired']);
    if (result.ok) return result;
    if (result.error.code !== 'endTimeRequired') return null;
    const endUtc = await askForEndTime(result.error.shift);
    return endUtc === null ? null : runWithStop(action, { ...request, endUtc });
  }

  async function stop(request: StopRequest): Promise<boolean> {
    const outcome = (await runWithStop(stopShift, request))?.value;
    if (!outcome) return false;
    const text = describeStop(outcome, { ...getOverview(), formatter });
    showToast({ tone: 'success', text, action: createUndoButton(outcome.undo) });
    return true;
  }

  async function askToFinish(): Promise<void> {
    const { activeShift } = getOverview();
    if (!activeShift) return showToast({ tone: 'warning', text: t('errors.noActiveShift') });
    const endUtc = await askForEndTime(activeShift);
    if (endUtc !== null) await stop({ shiftId: activeShift.id, endUtc });
  }

  return { stop, askToFinish, runWithStop };
}
