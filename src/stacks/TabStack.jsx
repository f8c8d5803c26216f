import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ActivitiesScreen from '../screens/activities/ActivitiesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SummaryScreen from '../screens/summary/SummaryScreen';
import TodayScreen from '../screens/today/TodayScreen';
import TabBar from './components/TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function TabStack() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Summary" component={SummaryScreen} />
      <Tab.Screen name="Activities" component={ActivitiesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
