import type { Transform } from '../../types';
import { applyBenzyneSubstitution } from './benzyne';
import { applyDesulfonation } from './desulfonation';
import { applyDiazoniumReplacement } from './diazoniumReplacement';
import { applyDiazotization } from './diazotization';
import { applyElectrophilicSubstitution } from './electrophilicSubstitution';
import { applyNucleophilicSubstitution } from './nucleophilicSubstitution';
import { applyPolybromination } from './polybromination';
import { applyUncatalyzedBromination } from './uncatalyzedBromination';

export const AROMATIC_TRANSFORMS: Record<string, Transform> = {
  electrophilicAromaticSubstitution: applyElectrophilicSubstitution,
  aromaticPolybromination: applyPolybromination,
  uncatalyzedBromination: applyUncatalyzedBromination,
  desulfonation: applyDesulfonation,
  benzyneSubstitution: applyBenzyneSubstitution,
  nucleophilicAromaticSubstitution: applyNucleophilicSubstitution,
  diazotization: applyDiazotization,
  diazoniumReplacement: applyDiazoniumReplacement,
};
