import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';

import { AppServicesContext } from '../../components/app/AppServices';
import { createDevServices, storeScenario } from '../../dev/createDevServices';
import { getScenario } from '../../dev/scenarios';
import type { Scenario } from '../../dev/scenarios/scenario';
import { createMemoryStorage } from './memoryStorage';
import { createSeededRandom } from './seededRandom';

export const TEST_NOW = new Date(2027, 2, 1, 10);

interface RenderAppOptions {
  route?: string;
  scenario?: string | Scenario;
  now?: Date;
  /** The storage of an earlier render, to relaunch the app on its data. */
  storage?: ReturnType<typeof createMemoryStorage>;
}

let idCount = 0;

/** Renders the real routes with the fakes from `dev/`. Time stands still until a test assigns `clock.now`. */
export async function renderApp({ route = '/', scenario = 'pro', now = TEST_NOW, storage }: RenderAppOptions = {}) {
  // React Native's Jest mock of ScrollView has no view tag, which Reanimated needs to follow the scroll offset.
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
  const clock = { now };
  const options = {
    storage: storage ?? createMemoryStorage(),
    getNow: () => clock.now,
    createId: () => `id-${++idCount}`,
    random: createSeededRandom(1),
  };
  const selectedScenario = typeof scenario === 'string' ? getScenario(scenario) : scenario;
  if (!storage) await storeScenario(selectedScenario, options);
  const services = await createDevServices(selectedScenario, options);
  renderRouter('app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppServicesContext value={services}>{children}</AppServicesContext>,
  });
  // Settles the queries that start at mount, such as the notification permission and the entitlement.
  await act(async () => undefined);
  return { ...services, clock, storage: options.storage, user: userEvent.setup() };
}
