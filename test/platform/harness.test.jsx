import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import Slider from '@react-native-community/slider';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  QueryClient,
  QueryClientProvider,
  useQuery,
} from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, Text, useColorScheme, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { Calendar } from 'react-native-calendars';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { v4 } from 'uuid';
import * as v from 'valibot';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/theme';
import { setAppState, setColorScheme } from '../setup/device';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function SchemeName() {
  return <Text>{useColorScheme()}</Text>;
}

function QueryScreen() {
  const { data } = useQuery({ queryKey: ['value'], queryFn: () => 'loaded' });
  return (
    <View>
      <Text>{data}</Text>
      <FontAwesomeIcon icon={faClock} />
      <Slider />
      <Calendar />
    </View>
  );
}

function TabNavigator() {
  return (
    <Tabs.Navigator>
      <Tabs.Screen name="Query" component={QueryScreen} />
    </Tabs.Navigator>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('resolves className to the %s theme tokens', (colorScheme, colors) => {
  render(<View testID="view" className="bg-background" />);

  setColorScheme(colorScheme);

  expect(screen.getByTestId('view')).toHaveStyle({
    backgroundColor: colors.background.toLowerCase(),
  });
});

test('resolves className on an animated view', () => {
  render(<Animated.View testID="view" className="items-center" />);

  expect(screen.getByTestId('view')).toHaveStyle({ alignItems: 'center' });
});

test('setColorScheme updates useColorScheme', () => {
  render(<SchemeName />);

  setColorScheme('dark');

  expect(screen.getByText('dark')).toBeOnTheScreen();
});

test('setAppState notifies AppState listeners', async () => {
  const listener = jest.fn();
  const subscription = AppState.addEventListener('change', listener);

  await setAppState('background');
  subscription.remove();

  expect(listener.mock.calls).toEqual([['background']]);
});

test('renders a query result inside the navigators', async () => {
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={new QueryClient()}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Tabs" component={TabNavigator} />
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
        <Toast />
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );

  expect(await screen.findByText('loaded')).toBeOnTheScreen();
});

test('shows the content of an action sheet', async () => {
  const sheetRef = createRef();
  render(
    <SafeAreaProvider>
      <ActionSheet ref={sheetRef}>
        <Text>content</Text>
      </ActionSheet>
    </SafeAreaProvider>,
  );

  await act(async () => sheetRef.current.show());

  expect(await screen.findByText('content')).toBeOnTheScreen();
});

test('loads uuid and valibot', () => {
  expect(v.is(v.pipe(v.string(), v.uuid()), v4())).toBe(true);
});
