import { useServices } from './runtime-context';
import { useUiStore, type Toast } from './ui-store';

/** Shows a toast and plays the haptic of its tone. */
export function useToast(): (toast: Toast) => void {
  const store = useUiStore();
  const { createId, system } = useServices();
  return (toast) => {
    system.playHaptic(toast.tone);
    store.setState({ toast: { ...toast, id: createId() } });
  };
}
