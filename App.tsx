import './global.css';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './components/dialog/DialogProvider';
import { ToastProvider } from './components/toast/ToastProvider';
import { AppContext } from './hooks/AppContext';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useAppSelector } from './hooks/useAppSelector';
import { useDeviceLocale } from './hooks/useDeviceLocale';
import { useReminderSchedule } from './hooks/useReminderSchedule';
import { PhaseNavigator } from './navigation/PhaseNavigator';
import { CrashScreen } from './screens/recovery/CrashScreen';
import type { Services } from './services/Services';
import { createAppStore } from './store/createAppStore';
import { ThemeProvider } from './theme/ThemeProvider';

/** The splash screen stays up until storage has been read. */
function AppContent() {
  useAppLifecycle();
  useReminderSchedule();
  const isLoaded = useAppSelector(state => state.isLoaded);
  return isLoaded && <PhaseNavigator />;
}

export function App({ services }: { services: Services }) {
  const environment = useMemo(
    () => ({ services, store: createAppStore(services) }),
    [services],
  );
  const { language, numberTag } = useDeviceLocale(services.locale);
  const isDark = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeProvider>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppContext value={environment}>
              {/* Text subscribes to no context, so a new locale remounts it. */}
              <ToastProvider key={`${language} ${numberTag}`}>
                <DialogProvider>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <AppContent />
                  </ErrorBoundary>
                </DialogProvider>
              </ToastProvider>
            </AppContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
