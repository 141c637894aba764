import type { Transform } from '../../types';

export const RADICAL_TRANSFORMS: Record<string, Transform> = {};
