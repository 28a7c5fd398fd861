import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import AppErrorBoundary from './components/feedback/AppErrorBoundary.js';
import FormatterProvider from './components/layout/FormatterProvider.js';
import { AdaptersContext } from './hooks/useAdapters.js';
import Navigator from './screens/Navigator.js';
import { colors } from './theme.js';

const App = ({ store, adapters }) => (
  <Provider store={store}>
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SafeAreaView style={styles.fill}>
              <FormatterProvider>
                <AppErrorBoundary>
                  <Navigator />
                </AppErrorBoundary>
              </FormatterProvider>
            </SafeAreaView>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  </Provider>
);

const styles = StyleSheet.create({
  fill: { backgroundColor: colors.background, flex: 1 },
});

export default App;
