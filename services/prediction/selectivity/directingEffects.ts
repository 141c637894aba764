import { isDefined, sortBy, sumBy } from '../../../utils/collections';
import { isHalogen } from '../../chemistry/elements';
import {
  type AtomId,
  getAtom,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  getNeighborIds,
  isCarbonylCarbon,
  isSp3Carbon,
  type Molecule,
} from '../../chemistry/molecule';
import { isAcceptorAtom } from '../../chemistry/groups/unsaturatedGroups';
import { isAromatic, type Ring } from '../../chemistry/rings';
import { type Ranking, rankCandidates } from './rankCandidates';
import { getSubstituentBulk, TERTIARY_BULK } from './sterics';

/** The reactivity order that courses teach. Hydrogen is 0, and a positive group activates the ring. */
export const DIRECTING_STRENGTHS = {
  amino: 8,
  hydroxy: 7,
  alkoxy: 6,
  aryloxy: 5,
  amido: 4,
  acyloxy: 3,
  alkyl: 2,
  aryl: 2,
  haloalkyl: 1,
  fluoro: -1,
  halo: -2,
  carbonyl: -4,
  cyano: -5,
  sulfo: -5,
  trihalomethyl: -5,
  nitro: -6,
  ammonium: -6,
} as const;

const RELATIONS = ['ipso', 'ortho', 'meta', 'para', 'meta', 'ortho'] as const;

export type SubstituentKind = keyof typeof DIRECTING_STRENGTHS;
export type RingRelation = (typeof RELATIONS)[number];
export type PositionFeature = 'direction' | 'deactivation' | 'crowding' | 'para' | 'bulk';

export interface RingSubstituent {
  ringAtomId: AtomId;
  /** The atom that is bonded to the ring. */
  atomId: AtomId;
  kind: SubstituentKind;
  strength: number;
}

export interface SubstitutedRing {
  ring: Ring;
  /** Strongest activator first. */
  substituents: readonly RingSubstituent[];
}

/** A ring carbon that has a hydrogen. */
export interface RingPosition extends SubstitutedRing {
  atomId: AtomId;
  /** The ortho/para directors that point at this position, strongest first. */
  directors: readonly RingSubstituent[];
  /** The meta directors that are ortho or para to this position. */
  opponents: readonly RingSubstituent[];
  orthoSubstituents: readonly RingSubstituent[];
}

export function getRingRelation(ring: Ring, firstId: AtomId, secondId: AtomId): RingRelation {
  return RELATIONS[Math.abs(ring.indexOf(firstId) - ring.indexOf(secondId))];
}

export function isOrthoOrPara(ring: Ring, firstId: AtomId, secondId: AtomId): boolean {
  return ['ortho', 'para'].includes(getRingRelation(ring, firstId, secondId));
}

export function isMetaDirector({ strength }: RingSubstituent): boolean {
  return strength < DIRECTING_STRENGTHS.halo;
}

export function hasDonorLonePair({ strength, kind }: RingSubstituent): boolean {
  return strength >= DIRECTING_STRENGTHS.acyloxy || kind === 'fluoro' || kind === 'halo';
}

function classifyCarbon(molecule: Molecule, atomId: AtomId): SubstituentKind | undefined {
  if (isAromatic(molecule, atomId)) return 'aryl';
  if (isAcceptorAtom(molecule, atomId)) return isCarbonylCarbon(molecule, atomId) ? 'carbonyl' : 'cyano';
  if (!isSp3Carbon(molecule, atomId)) return undefined;
  const heteroelements = getHeavyNeighborIds(molecule, atomId)
    .map((neighborId) => getElement(molecule, neighborId))
    .filter((element) => element !== 'C');
  if (heteroelements.length === 0) return 'alkyl';
  if (heteroelements.length === 1) return heteroelements[0] === 'N' ? undefined : 'haloalkyl';
  return heteroelements.filter(isHalogen).length === 3 ? 'trihalomethyl' : undefined;
}

function classifySubstituent(molecule: Molecule, ringAtomId: AtomId, atomId: AtomId): SubstituentKind | undefined {
  const { element, charge, bonds } = getAtom(molecule, atomId);
  if (element === 'C') return classifyCarbon(molecule, atomId);
  if (isHalogen(element)) return element === 'F' ? 'fluoro' : 'halo';
  const oxygenCount = getNeighborIds(molecule, atomId, 'O').length;
  if (element === 'S') return oxygenCount === 3 ? 'sulfo' : undefined;
  if (element === 'N' && charge === 1) return oxygenCount === 2 ? 'nitro' : bonds.length === 4 ? 'ammonium' : undefined;
  const outerIds = getHeavyNeighborIds(molecule, atomId).filter((neighborId) => neighborId !== ringAtomId);
  if (charge !== 0 || outerIds.some((outerId) => getElement(molecule, outerId) !== 'C')) return undefined;
  const isAcylated = outerIds.some((outerId) => isCarbonylCarbon(molecule, outerId));
  if (element === 'N') return isAcylated ? 'amido' : 'amino';
  if (element !== 'O') return undefined;
  if (outerIds.length === 0) return 'hydroxy';
  return isAcylated ? 'acyloxy' : isAromatic(molecule, outerIds[0]) ? 'aryloxy' : 'alkoxy';
}

/** Returns undefined when the six-membered `ring` carries a group whose directing effect courses do not teach. */
export function describeRing(molecule: Molecule, ring: Ring): SubstitutedRing | undefined {
  const substituents = ring.flatMap((ringAtomId) =>
    getHeavyNeighborIds(molecule, ringAtomId)
      .filter((atomId) => !ring.includes(atomId))
      .map((atomId) => {
        const kind = classifySubstituent(molecule, ringAtomId, atomId);
        return kind && { ringAtomId, atomId, kind, strength: DIRECTING_STRENGTHS[kind] };
      }),
  );
  if (!substituents.every(isDefined)) return undefined;
  return { ring, substituents: sortBy(substituents, ({ strength }) => -strength) };
}

export function getRingActivation({ substituents }: SubstitutedRing): number {
  return sumBy(substituents, ({ strength }) => strength);
}

export function findRingPositions(molecule: Molecule, { ring, substituents }: SubstitutedRing): RingPosition[] {
  return ring
    .filter((atomId) => getHydrogenIds(molecule, atomId).length > 0)
    .map((atomId) => {
      const conjugated = substituents.filter(({ ringAtomId }) => isOrthoOrPara(ring, atomId, ringAtomId));
      return {
        ring,
        substituents,
        atomId,
        directors: conjugated.filter((substituent) => !isMetaDirector(substituent)),
        opponents: conjugated.filter(isMetaDirector),
        orthoSubstituents: substituents.filter(
          ({ ringAtomId }) => getRingRelation(ring, atomId, ringAtomId) === 'ortho',
        ),
      };
    });
}

/** Returns a director of the highest strength at `position`, a para one where there is a choice. */
export function findLeadingDirector({ ring, atomId, directors }: RingPosition): RingSubstituent | undefined {
  const leaders = directors.filter(({ strength }) => strength === directors[0].strength);
  return leaders.find(({ ringAtomId }) => getRingRelation(ring, atomId, ringAtomId) === 'para') ?? leaders[0];
}

export function isParaToDirector(position: RingPosition): boolean {
  const director = findLeadingDirector(position);
  return director !== undefined && getRingRelation(position.ring, position.atomId, director.ringAtomId) === 'para';
}

function getOrthoBulks(molecule: Molecule, { orthoSubstituents }: RingPosition): number[] {
  return orthoSubstituents.map(({ ringAtomId, atomId }) => getSubstituentBulk(molecule, [ringAtomId, atomId]));
}

/** Counts one for a position between two substituents, and one for each tertiary group beside it. */
export function getCrowding(molecule: Molecule, position: RingPosition): number {
  const bulks = getOrthoBulks(molecule, position);
  return Number(bulks.length === 2) + bulks.filter((bulk) => bulk >= TERTIARY_BULK).length;
}

/**
 * Ranks the positions of one ring: the strongest activator directs, a crowded position is avoided, and para beats ortho.
 * A position has at most three directors, so with powers of 4 one stronger director outweighs all weaker ones.
 */
export function rankRingPositions(
  molecule: Molecule,
  positions: readonly RingPosition[],
): Ranking<RingPosition, PositionFeature> {
  return rankCandidates<RingPosition, PositionFeature>(positions, [
    { feature: 'direction', getScore: ({ directors }) => sumBy(directors, ({ strength }) => 4 ** strength) },
    { feature: 'deactivation', getScore: ({ opponents }) => -opponents.length },
    { feature: 'crowding', getScore: (position) => -getCrowding(molecule, position) },
    { feature: 'para', getScore: (position) => Number(isParaToDirector(position)) },
    { feature: 'bulk', getScore: (position) => -sumBy(getOrthoBulks(molecule, position), Number) },
  ]);
}
