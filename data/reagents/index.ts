import type { Reagent, ReagentTrait, Species } from '../schemas';
import addition from './addition.json';
import anion from './anion.json';
import aromatic from './aromatic.json';
import carbonyl from './carbonyl.json';
import enolate from './enolate.json';
import oxidation from './oxidation.json';
import radical from './radical.json';
import reduction from './reduction.json';
import substitutionElimination from './substitutionElimination.json';

export const REAGENTS = [
  ...substitutionElimination,
  ...addition,
  ...radical,
  ...anion,
  ...carbonyl,
  ...enolate,
  ...aromatic,
  ...oxidation,
  ...reduction,
] as Reagent[];

const REAGENTS_BY_ID = new Map(REAGENTS.map((reagent) => [reagent.id, reagent]));

export function findReagent(reagentId: string): Reagent | undefined {
  return REAGENTS_BY_ID.get(reagentId);
}

export function getReagent(reagentId: string): Reagent {
  const reagent = findReagent(reagentId);
  if (!reagent) throw new RangeError(`unknown reagentId "${reagentId}"`);
  return reagent;
}

export function hasTrait(reagent: Reagent, trait: ReagentTrait): boolean {
  return reagent.traits.includes(trait);
}

export function getSpecies(reagent: Reagent, role: keyof Reagent['species']): Species {
  const species = reagent.species[role];
  if (!species) throw new RangeError(`reagent "${reagent.id}" has no species.${role}`);
  return species;
}

/** Returns the label with its own numbering replaced by "then", for use inside a sentence or a numbered sequence. */
export function formatInlineLabel({ label }: Reagent): string {
  return label.replace(/^1\. (.*) 2\. /, '$1, then ');
}
