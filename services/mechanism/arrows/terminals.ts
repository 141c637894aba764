import { getAngle, getCentroid, getDistance, interpolatePoints, type Point } from '../../../utils/geometry';
import type { AtomId } from '../../chemistry/molecule';
import { getBondOutline } from '../../depiction/scene/bondShapes';
import { getClearance } from '../../depiction/scene/freePosition';
import type { BondShape } from '../../depiction/scene/scene';
import type { Arrow, ElectronSite } from '../../prediction/mechanism/applyArrows';
import { getPoint } from '../layout/conformation';
import type { BacksideAttack } from '../layout/stepChanges';
import type { ElectronShape, Snapshot } from '../stepFrame';
import { createDotObstacle, type Obstacle } from './obstacles';

const LABEL_GAP = 0.09;
const VERTEX_GAP = 0.19;
const BOND_GAP = 0.085;
const ELECTRON_GAP = 0.125;
const FISHHOOK_GAP = 0.1;
/** The fraction of a forming bond that each of its fishhooks crosses. */
const FISHHOOK_REACH = 0.43;
const FISHHOOK_SHIFT = 0.22;

/** One end of an arrow. The curve runs to `point`, and is cut off where `getMargin` is negative. */
export interface Terminal {
  point: Point;
  getMargin: (point: Point) => number;
  /** The electrons that the arrow starts from. */
  electrons?: ElectronShape;
  /** The dots of `electrons`, which are in the way of every arrow but this one. */
  ownObstacles?: readonly Obstacle[];
  /** The bond that the arrow starts from or ends on. */
  bond?: BondShape;
  /** The direction from `point` in which the arrow should arrive. */
  entryAngle?: number;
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
  return { point: electrons.center, getMargin, electrons, ownObstacles: electrons.dots.map(createDotObstacle) };
}

/** Of a bond that is not drawn, returns the atom that the arrow's other end does not share. */
function getFarAtomId(site: ElectronSite, otherSite: ElectronSite): AtomId {
  return site.find((atomId) => !otherSite.includes(atomId)) ?? site[0];
}

/** Two fishhooks share a bond, so each keeps to the half that is nearer to its other end. */
function shiftToOwnHalf(terminal: Terminal, own: Point, { electronCount }: Arrow): Terminal {
  return electronCount === 2
    ? terminal
    : { ...terminal, point: interpolatePoints(terminal.point, own, FISHHOOK_SHIFT) };
}

/** Returns the points of the two atoms of `site`: first the one that `otherSite` shares, then the other. */
function getSitePoints({ coordinates }: Snapshot, site: ElectronSite, otherSite: ElectronSite): Point[] {
  const farId = getFarAtomId(site, otherSite);
  return [getFarAtomId(site, [farId]), farId].map((atomId) => getPoint(coordinates, atomId));
}

/** Returns the tail of an arrow that starts from a bond. Only a reversed arrow starts from one that is not drawn. */
export function createBondTail(snapshot: Snapshot, arrow: Arrow): Terminal {
  const { from, to } = arrow;
  const bondTerminal = findBondTerminal(snapshot, from);
  if (!bondTerminal) return createAtomTerminal(snapshot, getFarAtomId(from, to));
  // A hook back onto a bare carbon needs the whole half of its bond.
  const isOntoVertex = to.length === 1 && !snapshot.scene.labels.some(({ atomId }) => atomId === to[0]);
  return isOntoVertex ? bondTerminal : shiftToOwnHalf(bondTerminal, getSitePoints(snapshot, from, to)[0], arrow);
}

/** A full arrow that forms a bond ends at the attacked atom. Fishhooks that form one meet between its atoms. */
export function createTip(snapshot: Snapshot, arrow: Arrow, attack?: BacksideAttack): Terminal {
  const { from, to, electronCount } = arrow;
  if (to.length === 1) return createAtomTerminal(snapshot, to[0]);
  const [own, attacked] = getSitePoints(snapshot, to, from);
  const bondTerminal = findBondTerminal(snapshot, to);
  if (bondTerminal) return shiftToOwnHalf(bondTerminal, own, arrow);
  if (electronCount === 1) return createDiscTerminal(interpolatePoints(own, attacked, FISHHOOK_REACH), FISHHOOK_GAP);
  const attackedId = getFarAtomId(to, from);
  const entryAngle =
    attack?.centerId === attackedId ? getAngle(getPoint(snapshot.coordinates, attack.leavingId), attacked) : undefined;
  return { ...createAtomTerminal(snapshot, attackedId), entryAngle };
}
