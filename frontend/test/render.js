import { createStackNavigator } from '@react-navigation/stack';
import { renderAsync } from '@testing-library/react-native';
import { linking } from '../src/navigation/linking';
import { navigationRef } from '../src/navigation/navigationRef';
import { AppProviders } from '../src/providers/AppProviders';
import { prepareApp } from '../src/services/prepareApp';
import { createFakeServices } from './fakeServices';

const ROUTE_NAMES = [...Object.keys(linking.config.screens), 'Browser'];

const Stack = createStackNavigator();
const EmptyScreen = () => null;

/** Renders `Component` as a screen inside the app's providers. Every other route is empty. */
export async function renderScreen(Component, { params, services: overrides } = {}) {
  const services = createFakeServices(overrides);
  await prepareApp(services);
  await renderAsync(
    <AppProviders services={services}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Subject" component={Component} initialParams={params} />
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </AppProviders>,
  );
  return { services };
}

export function renderElement(element, options) {
  return renderScreen(() => element, options);
}

export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}
