import type { Reaction } from '../schemas';
import addition from './addition.json';
import anion from './anion.json';
import aromatic from './aromatic.json';
import carbonyl from './carbonyl.json';
import enolate from './enolate.json';
import epoxide from './epoxide.json';
import oxidation from './oxidation.json';
import radical from './radical.json';
import reduction from './reduction.json';
import substitutionElimination from './substitutionElimination.json';

/** In course order. */
export const REACTIONS = (
  [
    ...substitutionElimination,
    ...addition,
    ...radical,
    ...epoxide,
    ...anion,
    ...carbonyl,
    ...enolate,
    ...aromatic,
    ...oxidation,
    ...reduction,
  ] as Reaction[]
).sort((first, second) => first.courseOrder - second.courseOrder);

const REACTIONS_BY_ID = new Map(REACTIONS.map((reaction) => [reaction.id, reaction]));

export function findReaction(reactionId: string): Reaction | undefined {
  return REACTIONS_BY_ID.get(reactionId);
}

export function getReaction(reactionId: string): Reaction {
  const reaction = findReaction(reactionId);
  if (!reaction) throw new RangeError(`unknown reactionId "${reactionId}"`);
  return reaction;
}
