import type { Transform } from '../../types';

export const ENOLATE_TRANSFORMS: Record<string, Transform> = {};
