import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSettings } from '../hooks/coreQueries';
import ActivityEditScreen from '../screens/activities/ActivityEditScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import RecapScreen from '../screens/recap/RecapScreen';
import ReminderEditScreen from '../screens/settings/ReminderEditScreen';
import ActivityDetailScreen from '../screens/summary/ActivityDetailScreen';
import EntryEditScreen from '../screens/timeline/EntryEditScreen';
import TimelineScreen from '../screens/timeline/TimelineScreen';
import TabStack from './TabStack';

const Stack = createNativeStackNavigator();

export default function RootStack() {
  const { onboardingDone } = useSettings();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {onboardingDone ? (
        <>
          <Stack.Screen name="Tabs" component={TabStack} />
          <Stack.Screen name="Timeline" component={TimelineScreen} />
          <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
          <Stack.Screen name="ActivityEdit" component={ActivityEditScreen} />
          <Stack.Screen
            name="ActivityDetail"
            component={ActivityDetailScreen}
          />
          <Stack.Screen name="Recap" component={RecapScreen} />
          <Stack.Screen name="ReminderEdit" component={ReminderEditScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
