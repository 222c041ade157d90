import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '@/device/permission-status';
import { useDevice } from '@/providers/environment-context';

const QUERY_KEY = ['notification-permission'];

/** `permission` is read again on every return to the foreground, since it changes in the system's settings. */
export function useNotificationPermission() {
  const { notifications, crashReporter } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  /** Shows the system's prompt if it can still be shown. */
  async function requestPermission(): Promise<PermissionStatus> {
    const status = await notifications.requestPermission().catch((error: unknown) => {
      crashReporter.recordError(error);
      return 'denied' as const;
    });
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    return status;
  }

  return { permission, requestPermission };
}
