import type { AppState } from '../AppState';
import { selectHousehold } from './records';

export const selectLocations = (state: AppState) =>
  selectHousehold(state).locations;
