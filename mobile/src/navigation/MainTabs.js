import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components';
import { ProfileScreen } from '../features/accounts/screens/ProfileScreen';
import { LoftScreen } from '../features/birds/screens/LoftScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';

const Tabs = createBottomTabNavigator();

export const MAIN_TAB_PATHS = { Home: '', Loft: 'loft', Arrivals: 'arrivals', Profile: 'profile' };

export const MainTabs = () => (
  <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Home" component={HomeScreen} options={{ icon: 'home' }} />
    <Tabs.Screen name="Loft" component={LoftScreen} options={{ title: 'My Loft', icon: 'bird' }} />
    <Tabs.Screen name="Profile" component={ProfileScreen} options={{ icon: 'account' }} />
  </Tabs.Navigator>
);
