import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useThemeColors } from '../context/ThemeContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import CommandProvider from './CommandProvider';
import RootStack from './RootStack';

export default function Navigation() {
  const { splashScreen } = usePlatform();
  const { background } = useThemeColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useAppLifecycle();

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => splashScreen.hide()}
    >
      <CommandProvider>
        <RootStack />
      </CommandProvider>
    </NavigationContainer>
  );
}
