import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { DevSettings, Platform } from 'react-native';

// Must load before AppRoot, because expo-router reads the address when it is imported and later restores it.
import { URL_SCENARIO_NAME } from './urlScenario';

import { AppRoot } from '../AppRoot';
import type { AppServices } from '../components/app/AppServices';
import { deviceStorage } from '../database/deviceStorage';
import { createDevServices, type DevOptions, storeScenario } from './createDevServices';
import { getScenario, SCENARIOS } from './scenarios';

const SCENARIO_NAME_KEY = 'dev:scenarioName';
const OPTIONS: DevOptions = {
  storage: deviceStorage,
  getNow: () => new Date(),
  createId: randomUUID,
  random: Math.random,
};

async function selectScenario(name: string): Promise<void> {
  await storeScenario(getScenario(name), OPTIONS);
  await deviceStorage.setItem(SCENARIO_NAME_KEY, name);
}

function addScenarioMenuItems(): void {
  Object.keys(SCENARIOS).forEach((name) => {
    DevSettings.addMenuItem(`Scenario: ${name}`, () => void selectScenario(name).then(() => DevSettings.reload()));
  });
}

async function loadServices(): Promise<AppServices> {
  if (URL_SCENARIO_NAME !== null) await selectScenario(URL_SCENARIO_NAME);
  const name = (await deviceStorage.getItem(SCENARIO_NAME_KEY)) ?? 'first_launch';
  const services = await createDevServices(getScenario(name), OPTIONS);
  if (Platform.OS === 'web') return services;
  addScenarioMenuItems();
  const { createPhoneServices } = await import('./phoneServices');
  return { ...services, ...createPhoneServices() };
}

function DevApp(): ReactElement {
  return <AppRoot loadServices={loadServices} />;
}

registerRootComponent(DevApp);
