import { createContext, use } from 'react';
import type { ApiClient } from '../api/client';
import type { Services } from '../services/Services';
import type { Runtime } from '../session/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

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
