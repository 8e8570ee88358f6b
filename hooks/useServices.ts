import type { Services } from '../services/Services';
import { useAppEnvironment } from './AppContext';

export function useServices(): Services {
  return useAppEnvironment().services;
}
