import { Fragment, type ReactElement } from 'react';
import { ToastView } from '../../components/ui/ToastView';
import { useRuntimeState } from '../../hooks/runtime-context';
import { useUiState, useUiStore } from '../../hooks/ui-store';

/** Renders the current dialog or sheet, and the current toast, above every screen. */
export function OverlayHost(): ReactElement {
  const store = useUiStore();
  const overlay = useUiState((state) => state.overlay);
  const toast = useUiState((state) => state.toast);
  const revision = useRuntimeState((state) => state.overview?.settings.revision);
  const isActionWithdrawn =
    toast?.action?.revision !== undefined && toast.action.revision !== revision;

  function dismissToast(): void {
    // The toast's own action can already have shown the next one.
    if (store.getState().toast === toast) store.setState({ toast: null });
  }

  return (
    <>
      {toast && !isActionWithdrawn && !overlay && (
        <ToastView key={toast.id} {...toast} onDismiss={dismissToast} />
      )}
      {overlay && <Fragment key={overlay.id}>{overlay.element}</Fragment>}
    </>
  );
}
