import type { Scenario } from './scenario';

export const PREDICTION_SCENARIOS: Record<string, Scenario> = {};
