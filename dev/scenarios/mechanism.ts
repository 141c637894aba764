import type { Scenario } from './scenario';

export const MECHANISM_SCENARIOS: Record<string, Scenario> = {};
