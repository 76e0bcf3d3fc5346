import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, IconIllustration } from '../../../components/ui/EmptyState';
import { TrashIcon } from '../../../components/ui/icons';
import { Page } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useOverview, useServices } from '../../../hooks/runtime-context';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { loadShift } from '../../../lib/actions/queries';
import type { LocalDay } from '../../../lib/domain/calendar';
import { getJobById } from '../../../lib/domain/job';
import type { Shift } from '../../../lib/domain/shift';
import { createManualDraft, createShiftDraft } from '../../../lib/forms/shift-draft';
import type { ScreenProps } from '../../navigation/routes';
import { ShiftForm } from './ShiftForm';

function ManualShiftEditor({ jobId, day }: { jobId: string; day: LocalDay }): ReactElement {
  const { clock, createId } = useServices();
  const { jobs, timeZone } = useOverview();
  const [initialDraft] = useState(() =>
    createManualDraft(getJobById(jobs, jobId), day, { now: clock.getNow(), timeZone }, createId),
  );
  return <ShiftForm initialDraft={initialDraft} original={null} />;
}

function StoredShiftEditor({ shiftId, onExit }: { shiftId: string; onExit(): void }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const query = useDatabaseQuery(['shift', shiftId], (scope) => loadShift(scope, shiftId));
  // The form keeps the version that it began from until the user asks for the latest one.
  const [edit, setEdit] = useState<{ key: string; original: Shift; note: string | null } | null>(
    null,
  );
  if (!edit && query.data)
    setEdit({ key: createId(), original: query.data, note: query.data.note });

  /** Commands change only a shift's times, so the typed note carries over. */
  function reload(note: string | null): void {
    setEdit(query.data ? { key: createId(), original: query.data, note } : null);
  }

  if (edit) {
    return (
      <ShiftForm
        key={edit.key}
        initialDraft={createShiftDraft({ ...edit.original, note: edit.note }, edit.key)}
        original={edit.original}
        onReload={reload}
      />
    );
  }
  return (
    <Page title={t('shift.editTitle')} exit="close" onExit={onExit}>
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isPending && <Skeleton hasSummary />}
      {query.isSuccess && (
        <EmptyState
          illustration={<IconIllustration icon={TrashIcon} />}
          title={t('shift.missingTitle')}
          body={t('shift.missingBody')}
        />
      )}
    </Page>
  );
}

export function ShiftEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'ShiftEditor'>): ReactElement {
  return 'shiftId' in params ? (
    <StoredShiftEditor shiftId={params.shiftId} onExit={navigation.goBack} />
  ) : (
    <ManualShiftEditor {...params} />
  );
}
