import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { App } from '../src/App';
import { AppProviders } from '../src/context/AppProviders';
import type { Services } from '../src/services/types';
import { buildUser } from './builders/account';
import { createFakeApi, type Routes } from './fakeApi';
import {
  createMemoryStorage,
  createMemoryTokenStore,
  defaultServices,
} from './fakeServices';

interface RenderOptions {
  routes?: Routes;
  /** Null starts signed out. */
  token?: string | null;
  storedItems?: Record<string, string>;
  services?: Partial<Services>;
}

function createTestServices({
  routes,
  token = 'test-token',
  storedItems,
  services,
}: RenderOptions) {
  const { fetch, requests } = createFakeApi({
    'GET /account': buildUser(),
    ...routes,
  });
  return {
    requests,
    services: {
      ...defaultServices,
      fetch,
      storage: createMemoryStorage(storedItems),
      tokenStore: createMemoryTokenStore(token),
      ...services,
    },
  };
}

/** Renders the whole app against a fake API. */
export function renderApp(options: RenderOptions = {}) {
  const context = createTestServices(options);
  render(<App services={context.services} />);
  return context;
}

const Stack = createNativeStackNavigator();

/** Renders one screen or component inside the providers and a navigator. */
export function renderScreen(
  Screen: ComponentType<never>,
  options: RenderOptions & { params?: object } = {},
) {
  const context = createTestServices(options);
  render(
    <AppProviders services={context.services}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Subject"
            component={Screen as ComponentType}
            initialParams={options.params}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return context;
}
