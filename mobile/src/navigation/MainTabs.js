import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { TabBar } from '../components';
import { selectUnsentCount } from '../features/arrivals/outboxSlice';
import { HomeScreen } from '../features/home/screens/HomeScreen';

const Tabs = createBottomTabNavigator();

export const MAIN_TAB_PATHS = { Home: '', Loft: 'loft', Arrivals: 'arrivals', Profile: 'profile' };

// The count is read here, so that clocking a bird does not draw the whole navigator again.
const MainTabBar = (props) => (
  <TabBar {...props} badges={{ Arrivals: useSelector(selectUnsentCount) }} />
);

export const MainTabs = () => (
  <Tabs.Navigator
    tabBar={(props) => <MainTabBar {...props} />}
    screenOptions={{ headerShown: false }}
  >
    <Tabs.Screen name="Home" component={HomeScreen} options={{ icon: 'home' }} />
    <Tabs.Screen
      name="Loft"
      getComponent={() => require('../features/birds/screens/LoftScreen').LoftScreen}
      options={{ title: 'My Loft', icon: 'bird' }}
    />
    <Tabs.Screen
      name="Arrivals"
      getComponent={() => require('../features/arrivals/screens/ArrivalsScreen').ArrivalsScreen}
      options={{ icon: 'timer-check-outline' }}
    />
    <Tabs.Screen
      name="Profile"
      getComponent={() => require('../features/profile/screens/ProfileScreen').ProfileScreen}
      options={{ icon: 'account' }}
    />
  </Tabs.Navigator>
);
