import TEXT from '../../../../data/text/addition.json';
import { spellCount } from '../../../../utils/text';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, findPiPartnerId, type Molecule } from '../../../chemistry/molecule';
import { findShortestPath, findSmallestRing, getRings, isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import type { Factor, TrapCandidate } from '../../types';
import type { Orientation } from './orientation';

const UNSTRAINED_RING_SIZES = [5, 6];

export interface Capture {
  oxygenId: AtomId;
  /** The atoms of the ring that closes, from the oxygen to the positive carbon. */
  ring: readonly AtomId[];
  /** False where the outcome depends on ring geometry, on a weak nucleophile or on a choice between two OH groups. */
  isSettled: boolean;
}

function isFlexibleTether(molecule: Molecule, path: readonly AtomId[]): boolean {
  const carbonId = path[path.length - 1];
  const crossesRing = getRings(molecule).some(
    (ring) => path.filter((atomId) => ring.includes(atomId)).length > (ring.includes(carbonId) ? 1 : 2),
  );
  const crossesPiBond = path.slice(0, -2).some((atomId) => {
    const partnerId = findPiPartnerId(molecule, atomId);
    return partnerId !== undefined && path.includes(partnerId) && !isAromatic(molecule, atomId);
  });
  return !crossesRing && !crossesPiBond;
}

/** Finds the OH that can close a five- or six-membered ring onto `carbonId`. */
export function findCapture(
  molecule: Molecule,
  groups: readonly FunctionalGroup[],
  carbonId: AtomId,
): Capture | undefined {
  const captures = groups
    .filter(({ kind }) => kind === 'alcohol' || kind === 'phenol' || kind === 'carboxylicAcid')
    .filter(({ atomIds }) => !findSmallestRing(molecule, [atomIds[0], carbonId]))
    .flatMap(({ kind, atomIds: [, oxygenId] }): Capture[] => {
      const ring = findShortestPath(molecule, [oxygenId, carbonId]);
      if (!ring || !UNSTRAINED_RING_SIZES.includes(ring.length)) return [];
      // Only ortho substituents of an aromatic ring can reach each other.
      if (ring.filter((atomId) => isAromatic(molecule, atomId)).length > 2) return [];
      return [{ oxygenId, ring, isSettled: kind === 'alcohol' && isFlexibleTether(molecule, ring) }];
    });
  return captures.length > 1 ? { ...captures[0], isSettled: false } : captures[0];
}

/** A score below 1 that breaks a tie between two cations: a five-membered ring closes faster than a six-membered one. */
export function getCaptureBonus(
  molecule: Molecule,
  groups: readonly FunctionalGroup[],
  { centerId }: Orientation,
): number {
  const capture = findCapture(molecule, groups, centerId);
  return capture ? 1 / capture.ring.length : 0;
}

export function explainCapture(molecule: Molecule, { ring }: Capture, nucleophile: string): Factor {
  const values = { nucleophile, ringSize: spellCount(ring.length) };
  return buildFactor(TEXT.capture.factor, values, buildMoleculeFigure(molecule, ring));
}

export function buildMissedCaptureTrap({ ring }: Capture, nucleophile: string, source: Mechanism): TrapCandidate {
  const values = { nucleophile, ringSize: spellCount(ring.length) };
  return buildTrap(TEXT.capture.trap, values, { source, occurrence: 'minor' });
}
