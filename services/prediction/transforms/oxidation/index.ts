import type { Transform } from '../../types';

export const OXIDATION_TRANSFORMS: Record<string, Transform> = {};
