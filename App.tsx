import { useEffect, useState } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Boundary } from './src/components/Boundary';
import { ThemeRoot } from './src/components/ThemeRoot';
import { Toast } from './src/components/Toast';
import { Navigation } from './src/navigation/Navigation';
import { createStore } from './src/redux/store';
import { KeyboardProvider } from './src/services/keyboard';

export default function App() {
  const [{ store, start }] = useState(createStore);
  useEffect(start, [start]);
  return (
    <ThemeRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <Boundary frame={message => <SafeAreaView>{message}</SafeAreaView>}>
              <Navigation />
            </Boundary>
            <Toast />
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ThemeRoot>
  );
}
