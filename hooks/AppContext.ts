import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';
import type { AppStore } from '../store/createAppStore';

export type AppEnvironment = { services: Services; store: AppStore };

export const AppContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  const environment = useContext(AppContext);
  if (!environment) throw new Error('AppContext has no provider');
  return environment;
}
