import { hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/aromatic.json';
import { isDefined } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getElement, type Molecule } from '../../../chemistry/molecule';
import {
  describeRing,
  DIRECTING_STRENGTHS,
  getCrowding,
  isMetaDirector,
  type RingSubstituent,
  type SubstitutedRing,
} from '../../selectivity/directingEffects';
import type { Transform, TransformResult } from '../../types';
import { type Electrophile, generateElectrophile, substituteHydrogen } from './electrophiles';
import { explainSubstitution } from './explainSubstitution';
import { substituteParentArene } from './parentArenes';
import { hasFusedArenes, selectPosition } from './selectPosition';
import { nameSubstituent } from './substituentNames';
import { findSubstitutionTraps } from './substitutionTraps';

const UNSUPPORTED: TransformResult = { status: 'unsupported' };

function getReactionId({ kind, mechanism, atomId }: Electrophile): string {
  switch (kind) {
    case 'halogenation':
      return getElement(mechanism.molecule, atomId) === 'Br' ? 'aromatic_bromination' : 'aromatic_chlorination';
    case 'nitration':
      return 'aromatic_nitration';
    case 'sulfonation':
      return 'aromatic_sulfonation';
    case 'acylation':
      return 'friedel_crafts_acylation';
    default:
      return 'friedel_crafts_alkylation';
  }
}

function isPyridine(molecule: Molecule, { atomIds }: FunctionalGroup): boolean {
  return atomIds.length === 6 && atomIds.some((atomId) => getElement(molecule, atomId) === 'N');
}

function findFriedelCraftsBlocker({ substituents }: SubstitutedRing): RingSubstituent | undefined {
  return substituents.find((substituent) => substituent.kind === 'amino' || isMetaDirector(substituent));
}

/** An amine ties up the catalyst for every ring, and a strong activator may or may not make up for a deactivator. */
function isFriedelCraftsUncertain(rings: readonly SubstitutedRing[]): boolean {
  return rings.some((ring) => {
    const blocker = findFriedelCraftsBlocker(ring);
    if (!blocker) return false;
    if (blocker.kind === 'amino') return !rings.every(findFriedelCraftsBlocker);
    return ring.substituents[0].strength > DIRECTING_STRENGTHS.alkyl;
  });
}

function explainBlockedRing(molecule: Molecule, ring: SubstitutedRing): TransformResult {
  const blocker = findFriedelCraftsBlocker(ring) as RingSubstituent;
  const text = blocker.kind === 'amino' ? TEXT.noReaction.aniline : TEXT.noReaction.deactivated;
  return { status: 'inert', reason: fillText(text, { group: nameSubstituent(molecule, blocker) }) };
}

export const applyElectrophilicSubstitution: Transform = (context) => {
  const { molecule, reagent, groups } = context;
  const electrophile = generateElectrophile(molecule, reagent);
  const reactionId = getReactionId(electrophile);
  const isFriedelCrafts = getElement(electrophile.mechanism.molecule, electrophile.atomId) === 'C';
  const arenes = filterGroups(groups, 'arene');
  const heteroarenes = filterGroups(groups, 'heteroarene');
  const isPyridineOnly = arenes.length === 0 && heteroarenes.every((ring) => isPyridine(molecule, ring));
  if (isFriedelCrafts && isPyridineOnly) return { status: 'inert', reason: TEXT.noReaction.pyridine };
  if (heteroarenes.length > 0 || hasFusedArenes(groups))
    return substituteParentArene(context, electrophile, reactionId);

  const rings = arenes.map(({ atomIds }) => describeRing(molecule, atomIds));
  if (!rings.every(isDefined)) return UNSUPPORTED;
  // Nitrating acid protonates and oxidizes an aniline, so courses give no single product.
  if (electrophile.kind === 'nitration' && filterGroups(groups, 'arylAmine').length > 0) return UNSUPPORTED;
  if (isFriedelCrafts && isFriedelCraftsUncertain(rings)) return UNSUPPORTED;
  if (isFriedelCrafts && rings.every(findFriedelCraftsBlocker)) return explainBlockedRing(molecule, rings[0]);

  const choice = selectPosition(molecule, rings);
  if (!choice) return UNSUPPORTED;
  const [position] = choice.favored;
  if (isFriedelCrafts && findFriedelCraftsBlocker(position)) return UNSUPPORTED;
  if (hasTrait(reagent, 'bulky') && getCrowding(molecule, position) > 0) return UNSUPPORTED;

  const attacks = choice.favored.map(({ atomId }) => substituteHydrogen(electrophile, reagent, atomId));
  const substitution = { context, electrophile, choice, position, attack: attacks[0] };
  return {
    status: 'reacted',
    reactionId,
    mechanisms: attacks.map(({ mechanism }) => mechanism),
    explain: () => explainSubstitution(substitution),
    findTraps: () => findSubstitutionTraps(substitution),
  };
};
