import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './components/ErrorBoundary';
import { AppProviders } from './context/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/types';

/** The whole app. The entry point supplies the services and the safe area. */
export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppProviders services={services}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
