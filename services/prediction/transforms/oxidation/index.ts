import type { Transform } from '../../types';
import { applyAlcoholOxidation } from './alcoholOxidation';
import { applyAldehydeOxidation } from './aldehydeOxidation';
import { applyAldoseOxidation } from './aldoseOxidation';
import { applyOzonolysis, applyPermanganateCleavage } from './alkeneCleavage';
import { applyAlkyneCleavage } from './alkyneCleavage';
import { applyBaeyerVilliger } from './baeyerVilliger';
import { applyBenzylicOxidation } from './benzylicOxidation';
import { applyDihydroxylation } from './dihydroxylation';
import { applyDiolCleavage } from './diolCleavage';
import { applyEpoxidation } from './epoxidation';
import { applyKetoneCleavage } from './ketoneCleavage';
import { applyPhenolOxidation, applyQuinoneReduction } from './quinones';

export const OXIDATION_TRANSFORMS: Record<string, Transform> = {
  alcoholOxidation: applyAlcoholOxidation,
  aldehydeOxidation: applyAldehydeOxidation,
  aldoseOxidation: applyAldoseOxidation,
  alkyneCleavage: applyAlkyneCleavage,
  baeyerVilliger: applyBaeyerVilliger,
  benzylicOxidation: applyBenzylicOxidation,
  dihydroxylation: applyDihydroxylation,
  diolCleavage: applyDiolCleavage,
  epoxidation: applyEpoxidation,
  ketoneCleavage: applyKetoneCleavage,
  ozonolysis: applyOzonolysis,
  permanganateCleavage: applyPermanganateCleavage,
  phenolOxidation: applyPhenolOxidation,
  quinoneReduction: applyQuinoneReduction,
};
