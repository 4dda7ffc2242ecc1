import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import type { ApiClient } from '../api/client';
import type { Services } from '../services/Services';
import { type Runtime, startRuntime } from '../session/runtime';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once device state, the session and the query cache are loaded. */
export function RuntimeProvider({ services: initialServices, children }: RuntimeProviderProps): ReactNode {
  const [services] = useState(initialServices);
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    const startup = startRuntime(services);
    void startup.then(setRuntime);
    return () => void startup.then(({ stop }) => stop());
  }, [services]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider ancestor');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useApi(): ApiClient {
  return useRuntime().api;
}
