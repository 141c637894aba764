import type { Transform } from '../../types';
import { applyAcidDehydration } from './acidDehydration';
import { applyPhosphorusBromination, applyThionylChlorination } from './alcoholHalogenation';
import { applyAlcoholWithHydrogenHalide } from './alcoholWithHydrogenHalide';
import { applyAlkyneFormation } from './alkyneFormation';
import { applyEtherCleavage } from './etherCleavage';
import { applyHalideReaction } from './halide';
import { applyHofmannElimination } from './hofmannElimination';
import { applyPhosphorylDehydration } from './phosphorylDehydration';
import { applyRingClosure } from './ringClosure';
import { applyTosylation } from './tosylation';

export const SUBSTITUTION_ELIMINATION_TRANSFORMS: Record<string, Transform> = {
  halideReaction: applyHalideReaction,
  etherRingClosure: applyRingClosure,
  alcoholWithHydrogenHalide: applyAlcoholWithHydrogenHalide,
  thionylChlorination: applyThionylChlorination,
  phosphorusBromination: applyPhosphorusBromination,
  tosylation: applyTosylation,
  acidDehydration: applyAcidDehydration,
  phosphorylDehydration: applyPhosphorylDehydration,
  etherCleavage: applyEtherCleavage,
  hofmannElimination: applyHofmannElimination,
  alkyneFormation: applyAlkyneFormation,
};
