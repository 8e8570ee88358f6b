import { useEffect } from 'react';
import { AppState } from 'react-native';
import { selectIsReady } from '../store/selectors/records';
import { useActions } from './useActions';
import { useAppSelector } from './useAppSelector';
import { useServices } from './useServices';

const TIME_REFRESH_INTERVAL_MS = 60_000;

/** Loads storage, then keeps today's date and the entitlement current. */
export function useAppLifecycle(): void {
  const { billing } = useServices();
  const actions = useActions();
  const isReady = useAppSelector(selectIsReady);

  useEffect(() => {
    void actions.loadRecords();
  }, [actions]);

  useEffect(() => {
    if (!isReady) return;
    const refreshEntitlement = () => void actions.refreshEntitlement();
    void actions.saveTime();
    refreshEntitlement();

    const unsubscribeFromBilling =
      billing.subscribeToChanges(refreshEntitlement);
    const interval = setInterval(actions.refreshTime, TIME_REFRESH_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', status => {
      void actions.saveTime();
      if (status === 'active') refreshEntitlement();
    });
    return () => {
      unsubscribeFromBilling();
      clearInterval(interval);
      appStateSubscription.remove();
    };
  }, [actions, billing, isReady]);
}
