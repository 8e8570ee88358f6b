import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { useToast } from '../components/toast/useToast';
import { formatNumber } from '../i18n/numbers';
import {
  MAX_ACTIVE_ITEM_COUNT,
  MAX_EMERGENCY_ITEM_COUNT,
  MAX_LOCATION_COUNT,
} from '../domain/limits';
import type { ActionFailure } from '../store/AppState';
import { useAppEnvironment } from './AppContext';

type ShownFailureCode = Exclude<ActionFailure['code'], 'readOnly'>;

const MESSAGES: Record<ShownFailureCode, (name: string) => string> = {
  duplicateBarcode: name => t`That barcode already belongs to ${name}.`,
  duplicateLocation: name => t`You already have a location called ${name}.`,
  duplicateName: name => t`You already have ${name}.`,
  emergencyItemLimit: () =>
    t`Putby holds up to ${{ limit: formatNumber(MAX_EMERGENCY_ITEM_COUNT) }} emergency entries. Delete one to add another.`,
  insufficientStock: name => t`There isn’t that much ${name} left.`,
  invalidInput: () =>
    t`One of those values can’t be saved. Check them and try again.`,
  itemLimit: () =>
    t`Putby holds up to ${{ limit: formatNumber(MAX_ACTIVE_ITEM_COUNT) }} items. Delete some to add more.`,
  listAlreadyOpen: () => t`You already have a list open.`,
  locationLimit: () =>
    t`Putby holds up to ${{ limit: formatNumber(MAX_LOCATION_COUNT) }} locations. Remove one to add another.`,
  notFound: () => t`That’s no longer there, so nothing was changed.`,
  outOfRange: () =>
    t`That wasn’t saved, because an amount or a date would be too large. Check the amount and your phone’s date.`,
  readFailed: () =>
    t`Your history couldn’t be read, so nothing was changed. Try again.`,
  saveFailed: () =>
    t`That change wasn’t saved. Check that your phone has free space, then try again.`,
  undoStockMissing: name =>
    t`That can’t be undone, because some of the ${name} is gone.`,
};

/** Shows every refused or failed store action, so that screens need no error handling of their own. */
export function useFailureFeedback(openPaywall: () => void): void {
  const { store } = useAppEnvironment();
  const { showError } = useToast();

  useEffect(
    () =>
      store.subscribe(({ failure }, previousState) => {
        if (!failure || failure === previousState.failure) return;
        if (failure.code === 'readOnly') openPaywall();
        else showError(MESSAGES[failure.code](failure.itemName ?? ''));
      }),
    [openPaywall, showError, store],
  );
}
