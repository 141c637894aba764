import type { Database } from '../../database/openDatabase';
import type { Drawing } from '../../database/schemas';
import { drawMolecule, positionBundledSmiles } from '../../services/depiction/depictMolecule';
import type { FakeBillingOptions } from '../fakeBilling';
import type { FakeReminderOptions } from '../fakeReminders';

export interface Scenario {
  isPro?: boolean;
  /** Every other scenario starts after onboarding. */
  isFirstLaunch?: boolean;
  billing?: Partial<FakeBillingOptions>;
  reminders?: FakeReminderOptions;
  /** Makes every write fail once the scenario is seeded. */
  isStorageFull?: boolean;
  seed?: (database: Database, now: Date) => void;
}

export function drawSmiles(smiles: string): Drawing {
  return drawMolecule(positionBundledSmiles(smiles));
}
