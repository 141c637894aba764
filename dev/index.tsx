import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { DevSettings, Platform } from 'react-native';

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

/** Removes `?scenario=` from the address, so that a reload keeps the data instead of seeding it again. */
async function selectScenarioFromUrl(): Promise<void> {
  const url = new URL(window.location.href);
  const name = url.searchParams.get('scenario');
  if (name === null) return;
  await selectScenario(name);
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
}

function addScenarioMenuItems(): void {
  Object.keys(SCENARIOS).forEach((name) => {
    DevSettings.addMenuItem(`Scenario: ${name}`, () => void selectScenario(name).then(() => DevSettings.reload()));
  });
}

async function loadServices(): Promise<AppServices> {
  if (Platform.OS === 'web') await selectScenarioFromUrl();
  else addScenarioMenuItems();
  const name = (await deviceStorage.getItem(SCENARIO_NAME_KEY)) ?? 'first_launch';
  const services = await createDevServices(getScenario(name), OPTIONS);
  if (Platform.OS === 'web') return services;
  const { createPhoneServices } = await import('./phoneServices');
  return { ...services, ...createPhoneServices() };
}

function DevApp(): ReactElement {
  return <AppRoot loadServices={loadServices} />;
}

registerRootComponent(DevApp);
