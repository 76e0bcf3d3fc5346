import { OptionSheet, type Option, type OptionSheetProps } from '../../components/ui/OptionSheet';
import { useOverlay } from '../../hooks/use-overlay';
import type { Job } from '../../lib/domain/job';

export type ChooseOption = <Value>(
  props: Omit<OptionSheetProps<Value>, 'onClose'>,
) => Promise<Option<Value> | null>;

export function useChooseOption(): ChooseOption {
  const showOverlay = useOverlay();
  return (props) => showOverlay((resolve) => <OptionSheet {...props} onClose={resolve} />);
}

export function toJobOptions(jobs: readonly Job[]): Option<string>[] {
  return jobs.map(({ id, name, colorHex }) => ({ value: id, label: name, color: colorHex }));
}
