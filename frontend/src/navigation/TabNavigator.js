import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screenTitles } from '../constants/strings/navigation';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { CodesScreen } from '../screens/codes/CodesScreen';
import { DropsScreen } from '../screens/drops/DropsScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { MyScreen } from '../screens/my/MyScreen';
import { FloatingTabBar } from './FloatingTabBar';

const TABS = [
  { name: 'Feed', component: FeedScreen, title: screenTitles.feed, icon: 'flame' },
  { name: 'Drops', component: DropsScreen, title: screenTitles.drops, icon: 'trending-down' },
  { name: 'Codes', component: CodesScreen, title: screenTitles.codes, icon: 'ticket' },
  { name: 'Alerts', component: AlertsScreen, title: screenTitles.alerts, icon: 'notifications' },
  { name: 'My', component: MyScreen, title: screenTitles.my, icon: 'person' },
];

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  // The tabs lie beneath every other screen, so this runs for as long as navigation is possible.
  usePushNotifications();

  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component, ...options }) => (
        <Tab.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tab.Navigator>
  );
}
