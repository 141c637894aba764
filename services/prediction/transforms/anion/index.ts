import type { Transform } from '../../types';
import { applyAlkylation } from './alkylation';
import { applyDeprotonation } from './deprotonation';
import { applyProtonation } from './protonation';

export const ANION_TRANSFORMS: Record<string, Transform> = {
  deprotonation: applyDeprotonation,
  protonation: applyProtonation,
  alkylation: applyAlkylation,
};
