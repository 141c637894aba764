import type { Transform } from '../../types';

export const AROMATIC_TRANSFORMS: Record<string, Transform> = {};
