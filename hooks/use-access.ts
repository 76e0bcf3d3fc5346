import { useShallow } from 'zustand/react/shallow';
import { getAccess, isReadOnly, type Access } from '../lib/domain/access';
import { useClockValue, useOverview, useRuntimeState } from './runtime-context';

export function useAccess(): Access {
  const { settings } = useOverview();
  return useRuntimeState(useShallow(({ now }) => getAccess(settings, now)));
}

export function useIsReadOnly(): boolean {
  const { settings } = useOverview();
  return useClockValue((now) => isReadOnly(settings, now));
}
