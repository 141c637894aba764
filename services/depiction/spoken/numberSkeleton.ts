import { sumBy } from '../../../utils/collections';
import { getCipLabels } from '../../chemistry/cipLabels';
import {
  type AtomId,
  findPiPartnerId,
  getAtom,
  getElement,
  getHeavyAtoms,
  getHeavyNeighborIds,
  type Molecule,
} from '../../chemistry/molecule';
import { getAtomicNumber } from '../../chemistry/openChemLib';
import { findShortestPath, findSmallestRing, getRings, isAromatic, type Ring } from '../../chemistry/rings';
import { getSymmetryClasses } from '../../chemistry/symmetry';
import { findSubstituentName } from './substituentNames';

export interface SkeletonPart {
  /** A bridge is the rest of a ring that shares atoms with an earlier part. */
  kind: 'chain' | 'ring' | 'bridge';
  atomIds: readonly AtomId[];
  /** The atoms of earlier parts that it is bonded to: none for the parent, and two for a bridge. */
  anchorIds: readonly AtomId[];
}

export interface Skeleton {
  /** The parent first. Locants count up through the atoms of all parts. */
  parts: readonly SkeletonPart[];
  substituents: readonly { atomId: AtomId; name: string }[];
}

const SCORES_BY_CIP_LETTER: Readonly<Record<string, number>> = { S: 1, R: 2, E: 3, Z: 4 };

/** Tells apart equivalent atoms, such as the halves of a meso compound, by the CIP labels nearest to each. */
function getStereoScore(molecule: Molecule, atomId: AtomId): number {
  return sumBy(getCipLabels(molecule), ({ atomIds, text }) =>
    sumBy(atomIds, (id) => SCORES_BY_CIP_LETTER[text] / 2 ** (findShortestPath(molecule, [atomId, id])?.length ?? 0)),
  );
}

/** The part whose atoms score higher sooner gets the lower locants. A later score breaks the ties of an earlier one. */
const ATOM_SCORES: readonly ((molecule: Molecule, atomId: AtomId) => number)[] = [
  (molecule, atomId) => Number(getElement(molecule, atomId) !== 'C'),
  (molecule, atomId) =>
    sumBy(getAtom(molecule, atomId).bonds, ({ neighborId, order }) =>
      ['O', 'N'].includes(getElement(molecule, neighborId)) ? order : 0,
    ),
  (molecule, atomId) => Number(findPiPartnerId(molecule, atomId) !== undefined && !isAromatic(molecule, atomId)),
  (molecule, atomId) => getHeavyNeighborIds(molecule, atomId).length,
  (molecule, atomId) => sumBy(getHeavyNeighborIds(molecule, atomId), (id) => getAtomicNumber(getElement(molecule, id))),
  (molecule, atomId) => getSymmetryClasses(molecule)[atomId],
  getStereoScore,
];

/** Negative when `first` is preferred. */
function compareNumberings(molecule: Molecule, first: readonly AtomId[], second: readonly AtomId[]): number {
  if (first.length !== second.length) return second.length - first.length;
  for (const getScore of ATOM_SCORES) {
    for (let index = 0; index < first.length; index++) {
      const difference = getScore(molecule, second[index]) - getScore(molecule, first[index]);
      if (difference !== 0) return difference;
    }
  }
  return 0;
}

function selectPart(molecule: Molecule, candidates: readonly SkeletonPart[]): SkeletonPart {
  return candidates.reduce((best, candidate) =>
    compareNumberings(molecule, candidate.atomIds, best.atomIds) < 0 ? candidate : best,
  );
}

/** Returns the ring from `startId` in both directions. */
function listRingWalks(ring: Ring, startId: AtomId): AtomId[][] {
  const index = ring.indexOf(startId);
  const others = [...ring.slice(index + 1), ...ring.slice(0, index)];
  return [
    [startId, ...others],
    [startId, ...others.reverse()],
  ];
}

/** Returns every extension of `path` that cannot grow further. `isAllowed` must exclude ring atoms. */
function extendChain(molecule: Molecule, path: AtomId[], isAllowed: (atomId: AtomId) => boolean): AtomId[][] {
  const nextIds = getHeavyNeighborIds(molecule, path[path.length - 1]).filter(
    (atomId) => atomId !== path[path.length - 2] && isAllowed(atomId),
  );
  return nextIds.length === 0
    ? [path]
    : nextIds.flatMap((atomId) => extendChain(molecule, [...path, atomId], isAllowed));
}

function listParents(molecule: Molecule): SkeletonPart[] {
  const rings = getRings(molecule);
  if (rings.length > 0) {
    return rings
      .flatMap((ring) => ring.flatMap((startId) => listRingWalks(ring, startId)))
      .map((atomIds) => ({ kind: 'ring', atomIds, anchorIds: [] }));
  }
  const isCarbon = (atomId: AtomId): boolean => getElement(molecule, atomId) === 'C';
  const heavyIds = getHeavyAtoms(molecule).map(({ id }) => id);
  const endIds = heavyIds.filter((id) => isCarbon(id) && getHeavyNeighborIds(molecule, id).filter(isCarbon).length < 2);
  return (endIds.length > 0 ? endIds : heavyIds)
    .flatMap((startId) => extendChain(molecule, [startId], isCarbon))
    .map((atomIds) => ({ kind: 'chain', atomIds, anchorIds: [] }));
}

function listBranches(
  molecule: Molecule,
  [anchorId, startId]: readonly [AtomId, AtomId],
  numberedIds: readonly AtomId[],
): SkeletonPart[] {
  const rings = getRings(molecule).filter((ring) => ring.includes(startId));
  const sharedRings = rings.filter((ring) => ring.includes(anchorId));
  if (sharedRings.length > 0) {
    return sharedRings
      .flatMap((ring) => listRingWalks(ring, startId))
      .filter((walk) => walk[1] !== anchorId)
      .map((walk) => {
        const endIndex = walk.findIndex((atomId) => numberedIds.includes(atomId));
        return { kind: 'bridge', atomIds: walk.slice(0, endIndex), anchorIds: [anchorId, walk[endIndex]] };
      });
  }
  if (rings.length > 0) {
    return rings
      .flatMap((ring) => listRingWalks(ring, startId))
      .map((atomIds) => ({ kind: 'ring', atomIds, anchorIds: [anchorId] }));
  }
  const isChainAtom = (atomId: AtomId): boolean =>
    atomId !== anchorId &&
    !findSmallestRing(molecule, [atomId]) &&
    (getElement(molecule, atomId) === 'C' || getHeavyNeighborIds(molecule, atomId).length > 1);
  return extendChain(molecule, [startId], isChainAtom).map((atomIds) => ({
    kind: 'chain',
    atomIds,
    anchorIds: [anchorId],
  }));
}

/**
 * Divides a connected molecule with a heavy atom into numbered parts and named substituents. The parent is the largest
 * ring, or else the longest carbon chain, so the locants are not always those of the IUPAC name.
 */
export function numberSkeleton(molecule: Molecule): Skeleton {
  const parts = [selectPart(molecule, listParents(molecule))];
  const numberedIds = [...parts[0].atomIds];
  const substituents: { atomId: AtomId; name: string }[] = [];
  for (let index = 0; index < numberedIds.length; index++) {
    const atomId = numberedIds[index];
    const neighborIds = getHeavyNeighborIds(molecule, atomId)
      .filter((neighborId) => !numberedIds.includes(neighborId))
      .sort((first, second) => compareNumberings(molecule, [first], [second]));
    for (const neighborId of neighborIds) {
      if (numberedIds.includes(neighborId)) continue;
      const name = findSubstituentName(molecule, [atomId, neighborId]);
      if (name === undefined) {
        const part = selectPart(molecule, listBranches(molecule, [atomId, neighborId], numberedIds));
        parts.push(part);
        numberedIds.push(...part.atomIds);
      } else {
        substituents.push({ atomId, name });
      }
    }
  }
  return { parts, substituents };
}
