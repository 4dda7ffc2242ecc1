import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/RuntimeContext';
import type { CameraStatus } from '../../services/camera/CameraProvider';

const CAMERA_KEY = ['camera'];

interface CameraAccess {
  /** Undefined until it has been read. */
  status: CameraStatus | undefined;
  hasTorch: boolean;
  isRequesting: boolean;
  requestPermission(): Promise<CameraStatus>;
  refreshAccess(): void;
}

/** Reads the camera's permission and capabilities, again after each return from the settings. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    queryKey: CAMERA_KEY,
    queryFn: async () => ({ status: await camera.getStatus(), hasTorch: await camera.hasTorch() }),
    staleTime: 0,
    refetchOnReconnect: false,
    meta: { isShared: true, isPersisted: false },
  });
  const request = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: async (status) =>
      queryClient.setQueryData(CAMERA_KEY, { status, hasTorch: await camera.hasTorch() }),
  });
  return {
    status: isError ? 'missing' : data?.status,
    hasTorch: data?.hasTorch ?? false,
    isRequesting: request.isPending,
    requestPermission: request.mutateAsync,
    refreshAccess: () => void refetch(),
  };
}
