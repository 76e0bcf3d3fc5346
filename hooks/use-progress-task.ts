import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ProgressListener } from '../lib/domain/batches';

export interface ProgressTask<Result> {
  start(): void;
  /** The completed fraction while the task runs, and null otherwise. */
  progress: number | null;
  result: Result | undefined;
  error: Error | null;
}

/** Tracks a long task that the user starts. Starting it while it runs has no effect. */
export function useProgressTask<Result>(
  run: (onProgress: ProgressListener) => Promise<Result>,
): ProgressTask<Result> {
  const [fraction, setFraction] = useState(0);
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: () => run(setFraction),
    onMutate: () => setFraction(0),
  });
  return {
    start: () => (isPending ? undefined : mutate()),
    progress: isPending ? fraction : null,
    result: data,
    error,
  };
}
