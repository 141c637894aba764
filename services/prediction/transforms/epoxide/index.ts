import type { Transform } from '../../types';

export const EPOXIDE_TRANSFORMS: Record<string, Transform> = {};
