import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateOrderQuestion } from '../../../components/transfer/DateOrderQuestion';
import { ImportSummary, SkippedRowList } from '../../../components/transfer/ImportSummary';
import { Button } from '../../../components/ui/Button';
import { ErrorState } from '../../../components/ui/EmptyState';
import { ProgressStatus } from '../../../components/ui/ProgressStatus';
import { Page } from '../../../components/ui/Screen';
import { Footnote } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useFormatter, useOverview, useRuntime } from '../../../hooks/runtime-context';
import { useProgressTask } from '../../../hooks/use-progress-task';
import { useToast } from '../../../hooks/use-toast';
import { importShifts, loadImportPreview } from '../../../lib/actions/import-shifts';
import { getDefaultCurrency } from '../../../lib/domain/currencies';
import type { DateOrderFinding } from '../../../lib/import/date-order';
import { parseEntries, type ImportOptions } from '../../../lib/import/entries';
import type { Table } from '../../../lib/import/table';
import { useActionRunner } from '../../flows/use-action-runner';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { ImportAssumptions } from './ImportAssumptions';

interface ImportPageProps {
  name: string;
  table: Table;
  dateOrder: DateOrderFinding;
  onExit(): void;
  onDone(): void;
  onChooseAnother(): void;
}

function ImportPreviewPage({
  name,
  table,
  initialOptions,
  onExit,
  onDone,
  onChooseAnother,
  onChangeDateOrder,
}: ImportPageProps & { initialOptions: ImportOptions; onChangeDateOrder?(): void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const showToast = useToast();
  const [options, setOptions] = useState(initialOptions);
  const [readFraction, setReadFraction] = useState(0);
  const { data, isError, isPending, refetch } = useQuery({
    queryKey: ['import', name, options],
    // Not refetched after a write, because the import plans again in its own transaction.
    staleTime: 'static',
    async queryFn() {
      const file = await parseEntries(table, options, setReadFraction);
      return { file, preview: await runtime.query((scope) => loadImportPreview(scope, file)) };
    },
  });

  const task = useProgressTask(async (onProgress) => {
    const result = data && (await runAction(importShifts, { file: data.file, onProgress }));
    if (!result?.ok) return;
    showToast({
      tone: 'success',
      text: t('importing.done', { count: result.value.shifts.length }),
    });
    onDone();
  });

  function renderFooter(): ReactElement {
    if (isPending) return <ProgressStatus label={t('importing.reading')} fraction={readFraction} />;
    if (task.progress !== null)
      return <ProgressStatus label={t('importing.importing')} fraction={task.progress} />;
    const count = data?.preview.shiftCount;
    if (!count) return <Button label={t('importing.chooseAnother')} onPress={onChooseAnother} />;
    return <Button label={t('importing.confirm', { count })} onPress={task.start} />;
  }

  return (
    <Page title={t('importing.previewTitle')} exit="back" onExit={onExit} footer={renderFooter()}>
      <ReadOnlyBanner />
      <Footnote>{name}</Footnote>
      {isPending && <Skeleton hasSummary rowCount={2} />}
      {isError && <ErrorState onRetry={refetch} />}
      {data && (
        <>
          <ImportSummary preview={data.preview} />
          <ImportAssumptions
            options={options}
            isCurrencyAssumed={data.preview.isCurrencyAssumed}
            onChange={(changes) => setOptions({ ...options, ...changes })}
            onChangeDateOrder={onChangeDateOrder}
          />
          <SkippedRowList rows={data.preview.skippedRows} />
        </>
      )}
    </Page>
  );
}

/** Asks for the date order if the file leaves it open, then previews the import. */
export function ImportPage(props: ImportPageProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useOverview();
  const currency = getDefaultCurrency(useFormatter().locale.currencyCode);
  const finding = props.dateOrder;
  const [dateOrder, setDateOrder] = useState(finding.order);
  if (dateOrder !== null) {
    const onChangeDateOrder = finding.order === null ? () => setDateOrder(null) : undefined;
    return (
      <ImportPreviewPage
        {...props}
        initialOptions={{ timeZone, currency, dateOrder }}
        onChangeDateOrder={onChangeDateOrder}
      />
    );
  }
  return (
    <Page title={t('importing.previewTitle')} exit="back" onExit={props.onExit}>
      {finding.order === null && (
        <DateOrderQuestion ambiguousDate={finding.ambiguousDate} onAnswer={setDateOrder} />
      )}
    </Page>
  );
}
