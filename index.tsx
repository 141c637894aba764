import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { AppRoot } from './AppRoot';
import type { AppServices } from './components/app/AppServices';
import { DeviceDateTimePicker } from './components/settings/DeviceDateTimePicker';
import { deviceStorage } from './database/deviceStorage';
import { openDatabase } from './database/openDatabase';
import { createDeviceBilling } from './services/billing/createDeviceBilling';
import { createDeviceReminders } from './services/reminders/createDeviceReminders';

async function loadServices(): Promise<AppServices> {
  const getNow = (): Date => new Date();
  return {
    database: await openDatabase(deviceStorage),
    billing: createDeviceBilling(getNow),
    reminders: createDeviceReminders(),
    DateTimePicker: DeviceDateTimePicker,
    getNow,
    createId: randomUUID,
    random: Math.random,
  };
}

function App(): ReactElement {
  return <AppRoot loadServices={loadServices} />;
}

registerRootComponent(App);
