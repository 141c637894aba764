import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/substitutionElimination.json';
import TEXT from '../../../../data/text/substitutionEliminationAlcohols.json';
import { maxBy } from '../../../../utils/collections';
import { type AtomId, getElement } from '../../../chemistry/molecule';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, protonate } from '../../mechanism/protonTransfers';
import { getElementName, getHalideName } from '../../naming';
import type { TransformContext } from '../../types';
import { describeSubstrate, type Substrate } from './substrate';

export const PYRIDINE: Species = { smiles: 'n1ccccc1', name: 'pyridine' };

/** A mechanism in which an oxygen has become a leaving group. */
export interface Activation {
  start: Mechanism;
  /** The halide or other conjugate base that activation has released. */
  anionId: AtomId;
}

export function describeAlcohols({ molecule, sites }: TransformContext): Substrate[] {
  return sites.map(({ atomIds }) => describeSubstrate(molecule, atomIds));
}

/** Returns the alcohol that gives the most stable cation. */
export function findMostIonizable(alcohols: readonly Substrate[]): Substrate {
  return maxBy(alcohols, ({ cation }) => cation.score);
}

export function protonateHydroxyl({ molecule, leavingId }: Substrate, acid: Species): Activation {
  const start = new Mechanism(molecule);
  return { start, anionId: protonate(start, leavingId, { acid, site: 'OH', purpose: TEXT.protonation }) };
}

/** The OH displaces a halide from `electrophile`, whose SMILES starts with the central atom and then that halogen. */
export function attackElectrophile({ molecule, leavingId }: Substrate, electrophile: Species): Activation {
  const start = new Mechanism(molecule);
  const [center, halogen] = start.addSpecies(electrophile.smiles);
  start.applyStep(
    STEPS.oxygenActivation,
    { oxygen: leavingId, center, halogen },
    {
      reagent: electrophile.name,
      element: getElementName(getElement(start.molecule, center)),
      halide: getHalideName(getElement(start.molecule, halogen)),
    },
  );
  return { start, anionId: halogen };
}

/** Forms the neutral sulfur or phosphorus ester of the alcohol. */
export function esterifyInPyridine(alcohol: Substrate, electrophile: Species): Activation {
  const activation = attackElectrophile(alcohol, electrophile);
  deprotonate(activation.start, alcohol.leavingId, { base: PYRIDINE, purpose: TEXT.esterNeutralization });
  return activation;
}
