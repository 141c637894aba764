import type { Scenario } from './scenario';

export const EDITOR_SCENARIOS: Record<string, Scenario> = {};
