import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { RuntimeContext } from '../context/RuntimeContext';
import type { Services } from '../services/Services';
import { type Runtime, startRuntime } from '../session/runtime';
import { loadLookupRules } from './loadLookupRules';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once device state, the session and the query cache are loaded. */
export function RuntimeProvider({ services: initialServices, children }: RuntimeProviderProps): ReactNode {
  const [services] = useState(initialServices);
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    const startup = startRuntime(services, loadLookupRules);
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
