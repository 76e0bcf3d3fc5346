import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Plan } from '../lib/services/billing';
import { useServices } from './runtime-context';

const SLOW_AFTER_MS = 4000;

export type PlansResult =
  { status: 'loading' | 'slow' | 'unreachable' } | { status: 'ready'; plans: Plan[] };

export function usePlans(): PlansResult & { retry(): void } {
  const { billing } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [slowAttempt, setSlowAttempt] = useState<number | null>(null);
  const { data: plans, isError } = useQuery({
    queryKey: ['plans', attempt],
    queryFn: () => billing.getPlans(),
    staleTime: 'static',
  });

  useEffect(() => {
    const timer = setTimeout(() => setSlowAttempt(attempt), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [attempt]);

  const retry = (): void => setAttempt(attempt + 1);
  if (isError || plans?.length === 0) return { status: 'unreachable', retry };
  if (plans) return { status: 'ready', plans, retry };
  return { status: slowAttempt === attempt ? 'slow' : 'loading', retry };
}
