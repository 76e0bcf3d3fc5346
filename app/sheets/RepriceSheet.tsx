import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { DateButton } from '../../components/ui/DateTimeButtons';
import { FieldError } from '../../components/ui/FieldError';
import { ControlRow, ListRow } from '../../components/ui/ListRow';
import { Footnote } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatter, useOverview } from '../../hooks/runtime-context';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useToast } from '../../hooks/use-toast';
import { planReprice, repriceShifts, type RepriceRequest } from '../../lib/actions/reprice-shifts';
import { getMonthRange } from '../../lib/domain/calendar';
import type { Job } from '../../lib/domain/job';
import { useActionRunner } from '../flows/use-action-runner';

export function RepriceSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose(answer: null): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const runAction = useActionRunner();
  const showToast = useToast();
  const { today } = useOverview();
  const [request, setRequest] = useState({
    jobId: job.id,
    startDay: getMonthRange(today).startDay,
  });
  const [answer, setAnswer] = useState<RepriceRequest>();
  const { data: plan, isError } = useDatabaseQuery(['reprice', request], (scope) =>
    planReprice(scope, request),
  );
  const count = plan?.changedShifts.length ?? 0;
  const differences = plan?.differences.map(
    ({ amountMinor, currency }) =>
      (amountMinor > 0 ? '+' : '') + formatter.formatMoney(amountMinor, currency),
  );

  async function applyAnswer(confirmedRequest: RepriceRequest | null): Promise<void> {
    onClose(null);
    const result = confirmedRequest && (await runAction(repriceShifts, confirmedRequest));
    if (result?.ok)
      showToast({ tone: 'success', text: t('pay.reprice.done', { count: result.value }) });
  }

  return (
    <Sheet
      title={t('pay.reprice.action')}
      subtitle={t('pay.reprice.subtitle', { job: job.name })}
      answer={answer}
      onClose={applyAnswer}
      footer={
        <Button
          label={t('pay.reprice.confirm', { count })}
          isDisabled={count === 0}
          onPress={() => setAnswer(request)}
        />
      }
    >
      <RowGroup>
        <ControlRow label={t('pay.reprice.from')}>
          <DateButton
            label={t('pay.reprice.from')}
            value={request.startDay}
            maximumDay={today}
            onChange={(startDay) => setRequest({ ...request, startDay })}
          />
        </ControlRow>
        <ListRow
          title={t('pay.reprice.shifts')}
          value={plan ? formatter.formatNumber(count) : '…'}
        />
        <ListRow
          title={t('pay.reprice.difference')}
          value={differences ? differences.join('\n') || t('common.none') : '…'}
        />
      </RowGroup>
      {plan && count === 0 && <Footnote>{t('pay.reprice.nothing')}</Footnote>}
      <FieldError message={isError ? t('errors.loadTitle') : null} />
    </Sheet>
  );
}
