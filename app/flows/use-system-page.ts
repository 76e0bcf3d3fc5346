import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/runtime-context';
import { useToast } from '../../hooks/use-toast';

/** Returns a function that leaves the app for a system page, and says so if that fails. */
export function useSystemPage(
  opener: 'openAppSettings' | 'openStoreSubscriptions',
): () => Promise<void> {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();
  return () =>
    system[opener]().catch(() => showToast({ tone: 'error', text: t('errors.openSettings') }));
}
