import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { colors } from './src/components/theme';
import { Toast } from './src/components/Toast';
import { Navigation } from './src/navigation/Navigation';
import { createStore } from './src/redux/store';
import { KeyboardProvider } from './src/services/keyboard';

export default function App() {
  const [{ store, start }] = useState(createStore);
  useEffect(start, [start]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <StatusBar barStyle="dark-content" />
            <Navigation />
            <Toast />
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });
