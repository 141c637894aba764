import type { Scenario } from './scenario';

export const STUDY_SCENARIOS: Record<string, Scenario> = {};
