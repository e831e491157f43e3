import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionName, PermissionStatus } from '@/types/platform/system';

import { useEnvironment } from './useEnvironment';

interface PermissionState {
  /** Undefined while it loads. Loads again when the app returns to the foreground. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt, or its settings if the user has already refused. */
  requestAccess(): void;
}

export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useEnvironment().platform;
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.getStatus(name),
  });
  const request = useMutation({
    async mutationFn() {
      if (status === 'denied') await permissions.openSettings(name);
      else await permissions.request(name);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['permission'] }),
  });
  return { status, requestAccess: () => request.mutate() };
}
