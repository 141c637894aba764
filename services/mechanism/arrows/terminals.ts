import { getCentroid, getDistance, interpolatePoints, type Point } from '../../../utils/geometry';
import type { AtomId } from '../../chemistry/molecule';
import { getBondOutline } from '../../depiction/scene/bondShapes';
import { getClearance } from '../../depiction/scene/freePosition';
import type { BondShape } from '../../depiction/scene/scene';
import type { Arrow, ElectronSite } from '../../prediction/mechanism/applyArrows';
import { getPoint } from '../layout/conformation';
import type { ElectronShape, Snapshot } from '../stepFrame';

const LABEL_GAP = 0.09;
const VERTEX_GAP = 0.19;
const BOND_GAP = 0.085;
const ELECTRON_GAP = 0.125;
const FISHHOOK_GAP = 0.11;

/** One end of an arrow. The curve runs to `point`, and is cut off where `getMargin` is negative. */
export interface Terminal {
  point: Point;
  getMargin: (point: Point) => number;
  /** The electrons that the arrow starts from. */
  electrons?: ElectronShape;
  /** The bond that the arrow starts from or ends on. */
  bond?: BondShape;
}

function createDiscTerminal(center: Point, radius: number): Terminal {
  return { point: center, getMargin: (point) => getDistance(point, center) - radius };
}

function createAtomTerminal({ scene, coordinates }: Snapshot, atomId: AtomId): Terminal {
  const center = getPoint(coordinates, atomId);
  const boxes = scene.labels.filter((label) => label.atomId === atomId).map(({ bounds }) => bounds);
  if (boxes.length === 0) return createDiscTerminal(center, VERTEX_GAP);
  return { point: center, getMargin: (point) => getClearance(point, { segments: [], boxes }) - LABEL_GAP };
}

function findBondTerminal({ scene }: Snapshot, site: ElectronSite): Terminal | undefined {
  const bond = scene.bonds.find(({ a, b }) => site.includes(a) && site.includes(b));
  if (!bond) return undefined;
  const segments = getBondOutline(bond);
  const center = getCentroid(segments.flatMap(({ from, to }) => [from, to]));
  const gap = bond.segments.length > 1 ? 1.25 * BOND_GAP : BOND_GAP;
  return { point: center, bond, getMargin: (point) => getClearance(point, { segments, boxes: [] }) - gap };
}

export function createElectronTerminal(electrons: ElectronShape): Terminal {
  const getMargin = (point: Point): number =>
    Math.min(...[electrons.center, ...electrons.dots].map((dot) => getDistance(point, dot))) - ELECTRON_GAP;
  return { point: electrons.center, getMargin, electrons };
}

/** Of a bond that is not drawn, returns the atom that the arrow's other end does not share. */
function getFarAtomId(site: ElectronSite, otherSite: ElectronSite): AtomId {
  return site.find((atomId) => !otherSite.includes(atomId)) ?? site[0];
}

/** Returns the tail of an arrow that starts from a bond. Only a reversed arrow starts from one that is not drawn. */
export function createBondTail(snapshot: Snapshot, { from, to }: Arrow): Terminal {
  return findBondTerminal(snapshot, from) ?? createAtomTerminal(snapshot, getFarAtomId(from, to));
}

/** A full arrow that forms a bond ends at the attacked atom. Fishhooks that form one meet between its atoms. */
export function createTip(snapshot: Snapshot, { from, to, electronCount }: Arrow): Terminal {
  if (to.length === 1) return createAtomTerminal(snapshot, to[0]);
  const bondTerminal = findBondTerminal(snapshot, to);
  if (bondTerminal) return bondTerminal;
  const attackedId = getFarAtomId(to, from);
  if (electronCount === 2) return createAtomTerminal(snapshot, attackedId);
  const [attacked, own] = [attackedId, getFarAtomId(to, [attackedId])].map((atomId) =>
    getPoint(snapshot.coordinates, atomId),
  );
  return createDiscTerminal(interpolatePoints(own, attacked, 0.47), FISHHOOK_GAP);
}
