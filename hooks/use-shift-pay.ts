import { keepPreviousData } from '@tanstack/react-query';
import { loadOvertimeThreshold } from '../lib/actions/queries';
import { calculatePay, type Pay } from '../lib/domain/pay';
import { getShiftInterval, type Shift } from '../lib/domain/shift';
import { validateShift } from '../lib/domain/shift-validation';
import { useDatabaseQuery } from './use-database-query';

/** Prices a possibly unsaved shift. Returns null while its times are invalid or its overtime is unknown. */
export function useShiftPay(shift: Shift, now: number): Pay | null {
  const overtime = shift.payRulesSnapshot?.overtime;
  const { data: overtimeAfterMin } = useDatabaseQuery(
    ['overtime', shift.id, shift.jobId, shift.startUtc, overtime],
    (scope) => loadOvertimeThreshold(scope, shift),
    { enabled: Boolean(overtime), placeholderData: keepPreviousData },
  );
  const hasInvalidTimes = validateShift(shift).some(({ code }) => code !== 'noteTooLong');
  if (hasInvalidTimes || (overtime && overtimeAfterMin === undefined)) return null;
  return calculatePay(shift, getShiftInterval(shift, now).endUtc, overtimeAfterMin ?? undefined);
}
