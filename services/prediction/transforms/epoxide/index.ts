import type { Transform } from '../../types';
import { applyEpoxideOpening } from './epoxideOpening';
import { applyHydroxyethylation } from './hydroxyethylation';
import { applyOxetaneOpening } from './oxetaneOpening';

export const EPOXIDE_TRANSFORMS: Record<string, Transform> = {
  epoxideOpening: applyEpoxideOpening,
  hydroxyethylation: applyHydroxyethylation,
  oxetaneOpening: applyOxetaneOpening,
};
