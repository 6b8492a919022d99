import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashScreen from './components/CrashScreen';
import SleepDimmer from './components/mood/SleepDimmer';
import PromptSheets from './components/PromptSheets';
import ToastHost from './components/ToastHost';
import { colors } from './constants/tokens';
import ServicesContext from './context/ServicesContext';
import useAppFonts from './hooks/useAppFonts';
import useAppStore from './hooks/useAppStore';
import RootNavigator from './navigation/RootNavigator';
import { stopMode } from './store/thunks/sessionThunks';

export default function App({ services: deviceServices }) {
  const { store, services, isStarted } = useAppStore(deviceServices);
  const hasFonts = useAppFonts();
  if (!isStarted || !hasFonts) return null;

  return (
    <GestureHandlerRootView style={styles.root} onLayout={hideSplashScreen}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <CrashScreen onRestart={resetErrorBoundary} />
          )}
          onError={() => store.dispatch(stopMode())}
        >
          <Provider store={store}>
            <ServicesContext value={services}>
              <SleepDimmer>
                <RootNavigator />
                <PromptSheets />
                <ToastHost />
              </SleepDimmer>
            </ServicesContext>
          </Provider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
