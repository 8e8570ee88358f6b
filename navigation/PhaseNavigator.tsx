import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { isSubscribed } from '../domain/access/access';
import { useAppSelector } from '../hooks/useAppSelector';
import { useFailureFeedback } from '../hooks/useFailureFeedback';
import { useServices } from '../hooks/useServices';
import type { AppState } from '../store/AppState';
import { selectAccessStatus } from '../store/selectors/records';
import { useThemeColors } from '../theme/colors';
import { MainNavigator } from './MainNavigator';
import { RecoveryNavigator } from './RecoveryNavigator';
import type { StackParamList } from './routes';
import { SetupNavigator } from './SetupNavigator';

const NAVIGATORS = {
  recovery: RecoveryNavigator,
  setup: SetupNavigator,
  main: MainNavigator,
};

const PAYWALL_OVER_DASHBOARD = {
  routes: [{ name: 'Tabs' as const }, { name: 'Paywall' as const }],
};

function selectPhase({ loadFailure, records }: AppState) {
  if (loadFailure) return 'recovery';
  return records && !records.household.needsSetup ? 'main' : 'setup';
}

function useNavigationTheme() {
  const { background } = useThemeColors();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
}

/** Each phase has its own navigation state, so no screen outlives the records that it reads. */
export function PhaseNavigator() {
  const { splash } = useServices();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const phase = useAppSelector(selectPhase);
  const accessStatus = useAppSelector(selectAccessStatus);

  const [hasShownSetup, setHasShownSetup] = useState(false);
  if (phase === 'setup' && !hasShownSetup) setHasShownSetup(true);
  const opensPaywall =
    phase === 'main' && hasShownSetup && !isSubscribed(accessStatus);

  useFailureFeedback(
    useCallback(() => navigationRef.navigate('Paywall'), [navigationRef]),
  );

  const Navigator = NAVIGATORS[phase];
  return (
    <NavigationContainer
      key={phase}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={opensPaywall ? PAYWALL_OVER_DASHBOARD : undefined}
      onReady={() => void splash.hide()}
    >
      <Navigator />
    </NavigationContainer>
  );
}
