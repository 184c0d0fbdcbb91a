import { renderAsync } from '@testing-library/react-native';
import { linking } from '../src/navigation/linking';
import { navigationRef } from '../src/navigation/navigationRef';
import { AppProviders } from '../src/providers/AppProviders';
import { prepareApp } from '../src/services/prepareApp';
import { createFakeServices } from './fakeServices';
import { TestStack } from './TestStack';

const ROUTE_NAMES = [...Object.keys(linking.config.screens), 'Browser'];

const EmptyScreen = () => null;

/** Renders `Component` as a screen inside the app's providers. Every other route is empty. */
export async function renderScreen(Component, { params, services: overrides } = {}) {
  const services = createFakeServices(overrides);
  await prepareApp(services);
  await renderAsync(
    <AppProviders services={services}>
      <TestStack.Navigator>
        <TestStack.Screen name="Subject" component={Component} initialParams={params} />
        {ROUTE_NAMES.map((name) => (
          <TestStack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </TestStack.Navigator>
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
