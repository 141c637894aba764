import type { Transform } from '../types';
import { ADDITION_TRANSFORMS } from './addition';
import { ANION_TRANSFORMS } from './anion';
import { AROMATIC_TRANSFORMS } from './aromatic';
import { CARBONYL_TRANSFORMS } from './carbonyl';
import { ENOLATE_TRANSFORMS } from './enolate';
import { EPOXIDE_TRANSFORMS } from './epoxide';
import { OXIDATION_TRANSFORMS } from './oxidation';
import { RADICAL_TRANSFORMS } from './radical';
import { REDUCTION_TRANSFORMS } from './reduction';
import { SUBSTITUTION_ELIMINATION_TRANSFORMS } from './substitutionElimination';

/** Keyed by `Reaction.productTransform`. */
export const TRANSFORMS_BY_ID: Record<string, Transform> = {
  ...SUBSTITUTION_ELIMINATION_TRANSFORMS,
  ...ADDITION_TRANSFORMS,
  ...RADICAL_TRANSFORMS,
  ...EPOXIDE_TRANSFORMS,
  ...ANION_TRANSFORMS,
  ...CARBONYL_TRANSFORMS,
  ...ENOLATE_TRANSFORMS,
  ...AROMATIC_TRANSFORMS,
  ...OXIDATION_TRANSFORMS,
  ...REDUCTION_TRANSFORMS,
};
