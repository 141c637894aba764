import type { Scenario } from './scenario';

export const BILLING_SCENARIOS: Record<string, Scenario> = {};
