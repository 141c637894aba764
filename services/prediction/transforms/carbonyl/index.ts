import type { Transform } from '../../types';
import { applyAcetalFormation } from './acetalFormation';
import { applyAcetylation } from './acetylation';
import { applyAcylSubstitution } from './acylSubstitution';
import { applyAmineCondensation, applyReductiveAmination } from './amineCondensation';
import { applyCannizzaro } from './cannizzaro';
import { applyAcetylideAddition, applyCyanohydrinFormation, applyGrignardAddition } from './carbanionAddition';
import { applyAcetalHydrolysis, applyImineHydrolysis } from './carbonylRelease';
import { applyConjugateAddition } from './conjugateAddition';
import { applyCuprateAcylation, applyCuprateCoupling } from './cuprateCoupling';
import { applyCarbanionCapture, applyGrignardFormation } from './grignardReagent';
import { applyHydrideReduction, applyPartialReduction } from './hydrideReduction';
import { applyHydrogenHalideAddition } from './hydrogenHalideAddition';
import { applyImideHydrolysis } from './imideHydrolysis';
import { applyLactonization } from './lactonization';
import { applyThionylChloride } from './thionylChloride';
import { applyWittigReaction } from './wittig';

export const CARBONYL_TRANSFORMS: Record<string, Transform> = {
  hydrideReduction: applyHydrideReduction,
  partialReduction: applyPartialReduction,
  cannizzaro: applyCannizzaro,
  grignardFormation: applyGrignardFormation,
  grignardAddition: applyGrignardAddition,
  carbanionCapture: applyCarbanionCapture,
  acetylideAddition: applyAcetylideAddition,
  cyanohydrinFormation: applyCyanohydrinFormation,
  conjugateAddition: applyConjugateAddition,
  hydrogenHalideAddition: applyHydrogenHalideAddition,
  cuprateCoupling: applyCuprateCoupling,
  cuprateAcylation: applyCuprateAcylation,
  wittigReaction: applyWittigReaction,
  amineCondensation: applyAmineCondensation,
  reductiveAmination: applyReductiveAmination,
  acetalFormation: applyAcetalFormation,
  acetalHydrolysis: applyAcetalHydrolysis,
  imineHydrolysis: applyImineHydrolysis,
  acylSubstitution: applyAcylSubstitution,
  imideHydrolysis: applyImideHydrolysis,
  acetylation: applyAcetylation,
  lactonization: applyLactonization,
  thionylChloride: applyThionylChloride,
};
