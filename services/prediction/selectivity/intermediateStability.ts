import { sumBy } from '../../../utils/collections';
import { isHalogen } from '../../chemistry/elements';
import { isAcceptorAtom, isAlkeneCarbon } from '../../chemistry/groups/unsaturatedGroups';
import {
  type AtomId,
  getElement,
  getHeavyNeighborIds,
  getNeighborIds,
  isSp3Carbon,
  type Molecule,
} from '../../chemistry/molecule';
import { isAromatic } from '../../chemistry/rings';
import { getDegreeMark, getDegreeName } from '../naming';

type Substituent = 'alkyl' | 'aryl' | 'vinyl' | 'acceptor' | 'haloalkyl' | 'donor' | 'halogen';

// An alkyl group counts 10. A π system counts a little over two, which puts a primary benzylic or allylic center
// between secondary and tertiary, and a secondary one above tertiary.
const CATION_SCORES: Record<Substituent, number> = {
  alkyl: 10,
  aryl: 23,
  vinyl: 22,
  acceptor: -10,
  haloalkyl: -10,
  donor: 40,
  halogen: 3,
};
// Resonance is worth more to a radical: a primary allylic C–H bond is weaker than a tertiary one.
const RADICAL_SCORES: Record<Substituent, number> = {
  alkyl: 10,
  aryl: 35,
  vinyl: 35,
  acceptor: 15,
  haloalkyl: 10,
  donor: 15,
  halogen: 5,
};

export interface IntermediateDescription {
  /** Higher is more stable. */
  score: number;
  /** The number of carbon substituents. */
  degree: number;
  resonance?: 'benzylic' | 'allylic' | 'heteroatom';
  /** For example "secondary" or "tertiary benzylic". */
  name: string;
  /** For example "2°". */
  mark: string;
}

function classifySubstituent(molecule: Molecule, atomId: AtomId): Substituent {
  const element = getElement(molecule, atomId);
  if (isAcceptorAtom(molecule, atomId)) return 'acceptor';
  if (element !== 'C') return isHalogen(element) ? 'halogen' : 'donor';
  if (isAromatic(molecule, atomId)) return 'aryl';
  if (isAlkeneCarbon(molecule, atomId)) return 'vinyl';
  const halogenCount = getNeighborIds(molecule, atomId).filter((neighborId) =>
    isHalogen(getElement(molecule, neighborId)),
  ).length;
  return isSp3Carbon(molecule, atomId) && halogenCount === 3 ? 'haloalkyl' : 'alkyl';
}

function describeIntermediate(
  molecule: Molecule,
  substituentIds: readonly AtomId[],
  scores: Record<Substituent, number>,
): IntermediateDescription {
  const substituents = substituentIds.map((atomId) => classifySubstituent(molecule, atomId));
  const degree = substituentIds.filter((atomId) => getElement(molecule, atomId) === 'C').length;
  const piResonance = substituents.includes('aryl')
    ? 'benzylic'
    : substituents.includes('vinyl')
      ? 'allylic'
      : undefined;
  return {
    score: sumBy(substituents, (substituent) => scores[substituent]),
    degree,
    resonance: substituents.includes('donor') ? 'heteroatom' : piResonance,
    name: [getDegreeName(degree), piResonance].filter(Boolean).join(' '),
    mark: getDegreeMark(degree),
  };
}

function getRemainingSubstituentIds(molecule: Molecule, carbonId: AtomId, leavingId?: AtomId): AtomId[] {
  return getHeavyNeighborIds(molecule, carbonId).filter((atomId) => atomId !== leavingId);
}

/** Describes the cation at `carbonId`, or the one that would form there once `leavingId` has left. */
export function describeCation(molecule: Molecule, carbonId: AtomId, leavingId?: AtomId): IntermediateDescription {
  return describeIntermediate(molecule, getRemainingSubstituentIds(molecule, carbonId, leavingId), CATION_SCORES);
}

/** Describes the radical at `carbonId`, or the one that would form there once it has lost a hydrogen or `leavingId`. */
export function describeRadical(molecule: Molecule, carbonId: AtomId, leavingId?: AtomId): IntermediateDescription {
  return describeIntermediate(molecule, getRemainingSubstituentIds(molecule, carbonId, leavingId), RADICAL_SCORES);
}
