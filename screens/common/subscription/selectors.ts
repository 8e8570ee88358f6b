import { isPurchasePending } from '../../../domain/access/access';
import type { AppState } from '../../../store/AppState';

export const selectIsPurchasePending = (state: AppState) =>
  isPurchasePending(state.access);
