import type { ReactNode } from 'react';
import { useServices } from './runtime-context';
import { useUiStore } from './ui-store';

/** Resolves to the overlay's answer, or to null if it is dismissed or replaced. */
export type ShowOverlay = <T>(
  render: (resolve: (answer: T | null) => void) => ReactNode,
) => Promise<T | null>;

/** Lets a flow await a dialog or a sheet. One overlay is shown at a time. */
export function useOverlay(): ShowOverlay {
  const store = useUiStore();
  const { createId } = useServices();
  return <T>(render: (resolve: (answer: T | null) => void) => ReactNode) =>
    new Promise<T | null>((resolve) => {
      const id = createId();
      function close(answer: T | null): void {
        if (store.getState().overlay?.id === id) store.setState({ overlay: null });
        resolve(answer);
      }
      store.getState().overlay?.cancel();
      store.setState({ overlay: { id, element: render(close), cancel: () => close(null) } });
    });
}
