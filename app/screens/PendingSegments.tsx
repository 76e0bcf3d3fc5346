import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ui/EmptyState';
import { ScrollContent } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import type { SegmentsResult } from '../../hooks/use-segments';

/** Stands in for a list or report that is loading or has failed to load. */
export function PendingSegments({
  result,
  hasSummary,
}: {
  result: Exclude<SegmentsResult, { status: 'ready' }>;
  hasSummary?: boolean;
}): ReactElement {
  return (
    <ScrollContent>
      {result.status === 'error' ? (
        <ErrorState onRetry={result.retry} />
      ) : (
        <Skeleton hasSummary={hasSummary} />
      )}
    </ScrollContent>
  );
}
