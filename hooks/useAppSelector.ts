import { useStore } from 'zustand';
import type { AppState } from '../store/AppState';
import { useAppEnvironment } from './AppContext';

/** `selector` must return the same reference for the same state; derive new objects with `createSelector`. */
export function useAppSelector<Value>(
  selector: (state: AppState) => Value,
): Value {
  return useStore(useAppEnvironment().store, selector);
}
