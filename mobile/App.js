import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { RootNavigator } from './src/navigation/RootNavigator';
import { colors } from './src/theme/theme';

const App = ({ store }) => (
  <View style={styles.root}>
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <RootNavigator />
      </SafeAreaProvider>
    </Provider>
  </View>
);

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });

export default App;
