import type { Transform } from '../../types';
import { applyDiazoniumReplacement } from './diazoniumReplacement';
import { applyDiazotization } from './diazotization';
import { applyElectrophilicSubstitution } from './electrophilicSubstitution';
import { applyNucleophilicSubstitution } from './nucleophilicSubstitution';
import { applyPolybromination } from './polybromination';

export const AROMATIC_TRANSFORMS: Record<string, Transform> = {
  electrophilicAromaticSubstitution: applyElectrophilicSubstitution,
  aromaticPolybromination: applyPolybromination,
  nucleophilicAromaticSubstitution: applyNucleophilicSubstitution,
  diazotization: applyDiazotization,
  diazoniumReplacement: applyDiazoniumReplacement,
};
