import { useTranslation } from 'react-i18next';
import { StartTimeSheet, type StartTimeAnswer } from '../../components/today/StartTimeSheet';
import { useFormatter, useGetOverview } from '../../hooks/runtime-context';
import { useOverlay } from '../../hooks/use-overlay';
import { useToast } from '../../hooks/use-toast';
import type { Shift } from '../../lib/domain/shift';
import { getOffsetMin } from '../../lib/domain/time-zone';
import { describeLimitExceeded } from '../../lib/format/limit-text';
import { joinSentences } from '../../lib/format/stop-text';
import { useEditors } from './use-editors';
import { useSaveShift } from './use-save-shift';

/** Lets a user who forgot to clock in move the active shift's start earlier. */
export function useChangeStart(): (original: Shift) => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getOverview = useGetOverview();
  const showOverlay = useOverlay();
  const showToast = useToast();
  const saveShift = useSaveShift();
  const { openShift } = useEditors();

  return async (original) => {
    const { timeZone, jobs } = getOverview();
    const answer = await showOverlay<StartTimeAnswer>((resolve) => (
      <StartTimeSheet startUtc={original.startUtc} timeZone={timeZone} onClose={resolve} />
    ));
    if (answer === null) return;
    if (answer === 'edit') return openShift(original.id);

    const shift = {
      ...original,
      startUtc: answer,
      startTzOffsetMin: getOffsetMin(answer, timeZone),
    };
    const result = await saveShift({ shift, original });
    if (!result.ok) return;
    const { exceededLimit } = result.value;
    showToast({
      tone: exceededLimit ? 'warning' : 'success',
      text: joinSentences(
        t('shift.startMoved', { time: formatter.formatTime(answer, timeZone) }),
        exceededLimit && describeLimitExceeded(exceededLimit, jobs),
      ),
    });
  };
}
