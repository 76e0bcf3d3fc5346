import { useQuery } from '@tanstack/react-query';
import type { ExactAlarms, PermissionStatus } from '../lib/services/notifier';
import { useServices } from './runtime-context';

export interface Permissions {
  notifications: PermissionStatus;
  exactAlarms: ReturnType<ExactAlarms['getStatus']>;
}

/** Refreshed on foreground, which is how the user returns from the system settings. */
export function usePermissions(): Permissions | undefined {
  const { notifier, exactAlarms } = useServices();
  return useQuery({
    queryKey: ['permissions'],
    queryFn: async () => ({
      notifications: await notifier.permissionStatus(),
      exactAlarms: exactAlarms.getStatus(),
    }),
  }).data;
}
