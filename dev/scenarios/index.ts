import { BILLING_SCENARIOS } from './billing';
import { EDITOR_SCENARIOS } from './editor';
import { HOME_SCENARIOS } from './home';
import { MECHANISM_SCENARIOS } from './mechanism';
import { PRACTICE_SCENARIOS } from './practice';
import { PREDICTION_SCENARIOS } from './prediction';
import type { Scenario } from './scenario';
import { STUDY_SCENARIOS } from './study';

export const SCENARIOS: Record<string, Scenario> = {
  first_launch: { isFirstLaunch: true },
  free: {},
  pro: { isPro: true },
  ...HOME_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...PREDICTION_SCENARIOS,
  ...MECHANISM_SCENARIOS,
  ...PRACTICE_SCENARIOS,
  ...STUDY_SCENARIOS,
  ...BILLING_SCENARIOS,
};

export function getScenario(name: string): Scenario {
  if (!SCENARIOS[name])
    throw new RangeError(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${name}"`);
  return SCENARIOS[name];
}
