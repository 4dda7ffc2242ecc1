import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Loads a chunk once. Unlike `React.lazy`, it repeats a failed download on `refetch` and on reconnect. */
export function useLazyModule<Module>(
  name: string,
  importModule: () => Promise<Module>,
): UseQueryResult<Module> {
  return useQuery({
    queryKey: ['module', name],
    queryFn: importModule,
    staleTime: Infinity,
    structuralSharing: false,
    meta: { isShared: true, isPersisted: false },
  });
}
