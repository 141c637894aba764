import type { Transform } from '../../types';
import { applyAlkeneHydrogenation } from './alkeneHydrogenation';
import { applyAlkyneHydrogenation, applyDissolvingMetalReduction } from './alkyneReduction';
import { applyBenzylHydrogenolysis } from './benzylHydrogenolysis';
import { applyArylKetoneHydrogenolysis, applyClemmensen, applyWolffKishner } from './deoxygenation';
import { applyNitrogenReduction } from './nitrogenReduction';

export const REDUCTION_TRANSFORMS: Record<string, Transform> = {
  alkeneHydrogenation: applyAlkeneHydrogenation,
  alkyneHydrogenation: applyAlkyneHydrogenation,
  arylKetoneHydrogenolysis: applyArylKetoneHydrogenolysis,
  benzylHydrogenolysis: applyBenzylHydrogenolysis,
  clemmensen: applyClemmensen,
  dissolvingMetalReduction: applyDissolvingMetalReduction,
  nitrogenReduction: applyNitrogenReduction,
  wolffKishner: applyWolffKishner,
};
