import type { Transform } from '../../types';
import { applyAcidAddition } from './acidAddition';
import { applyAlkyneHydration } from './alkyneHydration';
import { applyCyclopropanation } from './cyclopropanation';
import { applyDielsAlderToDiene, applyDielsAlderToDienophile } from './dielsAlder';
import { applyHalogenAddition } from './halogenAddition';
import { applyHydroboration } from './hydroboration';
import { applyOxymercuration } from './oxymercuration';
import { applyRadicalAddition } from './radicalAddition';

export const ADDITION_TRANSFORMS: Record<string, Transform> = {
  acidAddition: applyAcidAddition,
  alkyneHydration: applyAlkyneHydration,
  cyclopropanation: applyCyclopropanation,
  dielsAlderToDiene: applyDielsAlderToDiene,
  dielsAlderToDienophile: applyDielsAlderToDienophile,
  halogenAddition: applyHalogenAddition,
  hydroboration: applyHydroboration,
  oxymercuration: applyOxymercuration,
  radicalAddition: applyRadicalAddition,
};
