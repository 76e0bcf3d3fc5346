import type { Shift } from './shift';
import { compareByStart } from './time';

interface Overlap<Candidate> {
  candidate: Candidate;
  /** A shift of the same job that `candidate` overlaps. */
  other: Shift;
}

/** An active shift is treated as unbounded, because it is still growing. */
function getEndUtc(shift: Shift): number {
  return shift.endUtc ?? Infinity;
}

/**
 * Splits `candidates` into those that can be stored beside the `fixed` shifts and those that
 * cannot. Of two overlapping candidates, the one that starts first is accepted.
 */
export function partitionByOverlap<Candidate extends { shift: Shift }>(
  candidates: readonly Candidate[],
  fixed: readonly Shift[],
): { accepted: Candidate[]; overlaps: Overlap<Candidate>[] } {
  // Each stack is in descending order, so its last item is the job's earliest remaining shift.
  const fixedStacks = new Map<string, Shift[]>();
  for (const shift of [...fixed].sort(compareByStart).reverse()) {
    const stack = fixedStacks.get(shift.jobId) ?? [];
    stack.push(shift);
    fixedStacks.set(shift.jobId, stack);
  }

  const latestAccepted = new Map<string, Shift>();
  const accepted: Candidate[] = [];
  const overlaps: Overlap<Candidate>[] = [];
  for (const candidate of [...candidates].sort((first, second) =>
    compareByStart(first.shift, second.shift),
  )) {
    const { jobId, startUtc } = candidate.shift;
    const stack = fixedStacks.get(jobId) ?? [];
    while ((stack.at(-1)?.endUtc ?? Infinity) <= startUtc) stack.pop();
    const other = [stack.at(-1), latestAccepted.get(jobId)].find(
      (shift) =>
        shift && shift.startUtc < getEndUtc(candidate.shift) && getEndUtc(shift) > startUtc,
    );
    if (other) {
      overlaps.push({ candidate, other });
    } else {
      accepted.push(candidate);
      latestAccepted.set(jobId, candidate.shift);
    }
  }
  return { accepted, overlaps };
}
