import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorScreen from './components/ErrorScreen';
import ToastHost from './components/ToastHost';
import { PlatformContext } from './context/PlatformContext';
import QueryProvider from './context/QueryProvider';
import { ServicesContext } from './context/ServicesContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './context/ThemeContext';
import { t } from './localization/i18n';
import LaunchGate from './stacks/LaunchGate';
import Navigation from './stacks/Navigation';

function renderErrorScreen({ resetErrorBoundary }) {
  return (
    <ErrorScreen
      title={t('errorScreen.renderTitle')}
      body={t('errorScreen.renderBody')}
      onRetry={() => resetErrorBoundary()}
    />
  );
}

export default function App({ platform, services }) {
  const isDark = useColorScheme() === 'dark';

  return (
    <PlatformContext value={platform}>
      <ServicesContext value={services}>
        <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary fallbackRender={renderErrorScreen}>
                <QueryProvider>
                  <LaunchGate>
                    <Navigation />
                  </LaunchGate>
                </QueryProvider>
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </ServicesContext>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
