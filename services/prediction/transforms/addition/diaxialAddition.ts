import TEXT from '../../../../data/text/addition.json';
import { type AtomPair, getBondOrder, type Molecule } from '../../../chemistry/molecule';
import { invertCenters } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { assessAlkeneFace } from '../../selectivity/alkeneFace';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { CHAIR_RING_SIZE, findTertButylLock, isAxial, type LockedChair } from '../../selectivity/lockedChair';
import type { Factor, TrapCandidate } from '../../types';
import type { BridgedIon } from './bridgedIon';
import { type Choice, getOrientations } from './orientation';

/** The methyl group on the ring fusion of a steroid is axial. */
function findAngularMethylLock(molecule: Molecule, doubleBond: AtomPair): LockedChair | undefined {
  const face = assessAlkeneFace(molecule, doubleBond);
  const isLocked =
    face.kind === 'shielded' && face.shieldKind === 'angularMethyl' && face.ring.length === CHAIR_RING_SIZE;
  return isLocked ? { ring: face.ring, anchor: face.shield, anchorPosition: 'axial' } : undefined;
}

function findLockedChair(molecule: Molecule, doubleBond: AtomPair): LockedChair | undefined {
  return findAngularMethylLock(molecule, doubleBond) ?? findTertButylLock(molecule, doubleBond);
}

/** Beside an angular methyl group, the bridge forms on the open face and so stays on the carbon next to that group. */
export function orientByAngularMethyl(molecule: Molecule, choice: Choice): Choice | undefined {
  const [{ site }] = choice.favored;
  const chair = findAngularMethylLock(molecule, getPiBond(site));
  if (!chair) return undefined;
  const favored = getOrientations(site).filter(
    ({ attackedId }) => getBondOrder(molecule, attackedId, chair.anchor[0]) > 0,
  );
  return { favored, isMixture: false, rival: choice.rival };
}

/** In a locked chair, keeps the isomers of the opened `ion` in which both new groups are axial. */
export function retainDiaxialOpening(opened: Mechanism, alkene: Molecule, { orientation, bridgeId }: BridgedIon): void {
  const chair = findLockedChair(alkene, getPiBond(orientation.site));
  if (chair) opened.retainIsomers((adduct) => isAxial(adduct, chair, [orientation.attackedId, bridgeId]) !== false);
}

export function explainDiaxialOpening(alkene: Molecule, doubleBond: AtomPair, [adduct]: readonly Molecule[]): Factor[] {
  const chair = findLockedChair(alkene, doubleBond);
  if (!chair) return [];
  const values = { lock: TEXT.diaxial.locks[chair.anchorPosition] };
  return [buildFactor(TEXT.diaxial.factor, values, buildMoleculeFigure(adduct, [...doubleBond, chair.anchor[1]]))];
}

export function findDiequatorialTraps(
  alkene: Molecule,
  doubleBond: AtomPair,
  adducts: readonly Molecule[],
): TrapCandidate[] {
  if (!findLockedChair(alkene, doubleBond)) return [];
  const source = adducts.map((adduct) => invertCenters(adduct, doubleBond));
  return [buildTrap(TEXT.diaxial.trap, {}, { source, occurrence: 'minor' })];
}
