import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { me, selectSession } from '../features/accounts/accountsSlice';
import { getCaptureScreen } from '../features/arrivals/screens/routes';
import { serverUrl } from '../services/config';
import { navigationTheme } from '../theme/theme';
import { afterFrame } from '../utils/later';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const linking = {
  prefixes: ['pigeonrace://', serverUrl],
  config: {
    initialRouteName: 'Main',
    screens: Object.fromEntries(ROUTES.map(({ name, path, screens }) => [name, { path, screens }])),
  },
};

const documentTitle = { formatter: () => 'Pigeon Race' };

/** The session's status, with "signedIn" told apart as "setup" (no profile yet) or "ready". */
const selectStage = (state) => {
  const { status } = selectSession(state);
  if (status !== 'signedIn') return status;
  return me.select(state)?.loft === null ? 'setup' : 'ready';
};

export const RootNavigator = () => {
  const stage = useSelector(selectStage);
  const isStarting = stage === 'starting';
  // The camera's code runs ahead of need, so that Clock Arrival does not wait for it.
  useEffect(() => (isStarting ? undefined : afterFrame(getCaptureScreen)), [isStarting]);
  if (isStarting) return null;

  const routes = ROUTES.filter(({ stages = ['ready'] }) => stages.includes(stage));
  return (
    <NavigationContainer linking={linking} theme={navigationTheme} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
