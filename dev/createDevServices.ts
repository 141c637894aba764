import type { AppServices } from '../components/app/AppServices';
import { type Database, openDatabase } from '../database/openDatabase';
import type { KeyValueStorage } from '../database/RecordStorage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import type { Scenario } from './scenarios/scenario';

const PRO_DURATION_MS = 300 * 24 * 60 * 60 * 1000;

export interface DevServices extends AppServices {
  billing: FakeBilling;
  reminders: FakeReminders;
}

export interface DevOptions extends Pick<AppServices, 'getNow' | 'createId' | 'random'> {
  storage: KeyValueStorage;
}

function seedDatabase(database: Database, scenario: Scenario, now: Date): void {
  if (!scenario.isFirstLaunch) database.settings.update({ onboarded: true });
  if (scenario.isPro) {
    const expiresAt = new Date(now.getTime() + PRO_DURATION_MS).toISOString();
    database.entitlement.set({
      active: true,
      productId: 'pro_yearly',
      expiresAt,
      inTrial: false,
      checkedAt: now.toISOString(),
    });
  }
  scenario.seed?.(database, now);
}

/** Replaces everything in `storage` with the data of `scenario`. */
export async function storeScenario(
  scenario: Scenario,
  { storage, getNow }: Pick<DevOptions, 'storage' | 'getNow'>,
): Promise<void> {
  await Promise.all((await storage.getAllKeys()).map((key) => storage.removeItem(key)));
  const database = await openDatabase(storage);
  seedDatabase(database, scenario, getNow());
  await database.storage.flush();
}

/** Opens the stored data with the fakes that `scenario` asks for. The fake store starts with the cached subscription. */
export async function createDevServices(scenario: Scenario, { storage, ...options }: DevOptions): Promise<DevServices> {
  const rejectWrite = (): Promise<void> => Promise.reject(new Error('storage is full'));
  const database = await openDatabase(scenario.isStorageFull ? { ...storage, setItem: rejectWrite } : storage);
  const { active, expiresAt } = database.entitlement.get();
  const billing = createFakeBilling({
    getNow: options.getNow,
    expiresAt: active ? expiresAt : undefined,
    ...scenario.billing,
  });
  const reminders = createFakeReminders(scenario.reminders);
  return { ...options, database, billing, reminders, DateTimePicker: BrowserDateTimePicker };
}
