import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useOverlay } from '../../hooks/use-overlay';

export interface Confirmation {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showOverlay = useOverlay();
  return async ({ confirmLabel, isDestructive, ...dialogProps }) => {
    const answer = await showOverlay<true>((resolve) => (
      <Dialog {...dialogProps} onCancel={() => resolve(null)}>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => resolve(true)}
        />
      </Dialog>
    ));
    return answer === true;
  };
}
