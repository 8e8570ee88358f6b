import type { AppActions } from '../store/createAppStore';
import { useAppEnvironment } from './AppContext';

/** The returned object and its functions never change. */
export function useActions(): AppActions {
  return useAppEnvironment().store.actions;
}
