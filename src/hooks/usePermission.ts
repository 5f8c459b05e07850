import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  useServices,
  type PermissionName,
  type PermissionStatus,
} from '../services';

export interface Permission {
  /** Null until the first check ends. */
  status: PermissionStatus | null;
  /** Shows the system prompt where the system allows one. */
  requestPermission: () => Promise<PermissionStatus>;
}

/** Checks a permission without a prompt, and again when the app becomes active. */
export function usePermission(name: PermissionName): Permission {
  const { permissionService } = useServices();
  const queryClient = useQueryClient();

  const { data: status = null } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissionService.checkPermission(name),
    staleTime: 0,
  });

  const requestPermission = useCallback(async () => {
    const nextStatus = await permissionService.requestPermission(name);
    // Closing the prompt activates the app, which starts a competing check.
    await queryClient.cancelQueries({ queryKey: ['permission', name] });
    queryClient.setQueryData(['permission', name], nextStatus);
    return nextStatus;
  }, [name, permissionService, queryClient]);

  return { status, requestPermission };
}
