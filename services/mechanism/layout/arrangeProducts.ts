import { maxBy, minBy, sortBy } from '../../../utils/collections';
import {
  addPoints,
  FULL_TURN,
  getAngle,
  getAngleDifference,
  getBounds,
  getCentroid,
  getDistance,
  movePoint,
  type Point,
} from '../../../utils/geometry';
import {
  type AtomId,
  getElement,
  getHeavyAtoms,
  getHeavyNeighborIds,
  getNeighborIds,
  hasAtom,
  type Molecule,
} from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { mapCoordinates } from '../../depiction/alignCoordinates';
import type { PositionedMolecule } from '../../depiction/depiction';
import { invertUmbrella, turnNucleophileToBack } from './backsideAttack';
import { getPoint } from './conformation';
import { getFigureWidth } from './crowding';
import { type DrawnFragment, drawFragment } from './drawFragment';
import { getDrawnHydrogenIds, positionHydrogen } from './hydrogens';
import { positionSkeleton } from './layOutFragment';
import { getPartnerIds, type StepChanges } from './stepChanges';
import { resolveOverlaps } from './resolveOverlaps';

const PRODUCT_GAP = 1.45;
const DEPARTURE_STEP = 0.3;
const DEPARTURE_DIRECTION_COUNT = 12;
const ORIGIN: Point = { x: 0, y: 0 };

/** Returns the number of heavy atoms that `product` takes from `reactant`. */
export function countSharedAtoms(product: Molecule, reactant: Molecule): number {
  return getHeavyAtoms(product).filter(({ id }) => hasAtom(reactant, id)).length;
}

/** Lays out `product` on the atoms that it takes from `source`. A hydrogen that stays on its atom stays drawn. */
export function positionProduct(
  product: Molecule,
  source: PositionedMolecule,
  changes: StepChanges,
): PositionedMolecule {
  const centerId = changes.backsideAttack?.centerId;
  const isInverted = centerId !== undefined && hasAtom(product, centerId);
  const reference = isInverted ? invertUmbrella(source.coordinates, changes) : source.coordinates;
  const skeleton = turnNucleophileToBack(positionSkeleton(product, reference), source.coordinates, changes);
  const coordinates = new Map(skeleton.coordinates);
  const isUnmoved = (atomId: AtomId): boolean =>
    reference.has(atomId) && getDistance(getPoint(reference, atomId), getPoint(coordinates, atomId)) < 0.05;
  reference.forEach((point, atomId) => {
    if (!hasAtom(product, atomId) || getElement(product, atomId) !== 'H' || coordinates.has(atomId)) return;
    const [parentId] = getNeighborIds(product, atomId);
    const isKept = getPartnerIds(changes.formedBonds, atomId).length === 0 && coordinates.has(parentId);
    const isUndisturbed = parentId === centerId || getHeavyNeighborIds(product, parentId).every(isUnmoved);
    if (isKept && isUnmoved(parentId) && isUndisturbed) coordinates.set(atomId, point);
  });
  return { molecule: product, coordinates };
}

/** Adds the hydrogens that have moved, on the side that they came from, and opens a ring that has broken. */
function completeProduct(product: PositionedMolecule, origins: Coordinates, changes: StepChanges): PositionedMolecule {
  const positioned = getDrawnHydrogenIds(product.molecule, changes.activeAtomIds).reduce((current, hydrogenId) => {
    const origin = origins.get(hydrogenId);
    return positionHydrogen(current, hydrogenId, { near: origin ? [origin] : [] });
  }, product);
  return resolveOverlaps(positioned, { brokenBonds: changes.brokenBonds });
}

/** Returns the direction in which `product` leaves: along the bond that it has lost, or else away from `fixed`. */
function getDepartureAngle(
  product: DrawnFragment,
  fixed: readonly Point[],
  { origins, changes }: { origins: Coordinates; changes: StepChanges },
): number {
  const lostBonds = product.molecule.atoms.flatMap(({ id }) =>
    getPartnerIds(changes.brokenBonds, id)
      .filter((partnerId) => !hasAtom(product.molecule, partnerId) && getElement(product.molecule, id) !== 'H')
      .map((partnerId) => [partnerId, id].map((atomId) => getPoint(origins, atomId))),
  );
  const [from, to] = lostBonds[0] ?? [getCentroid(fixed), getCentroid(product.outline)];
  return getAngle(from, to);
}

/** Returns the shortest move, in about `preferredAngle`, that leaves a gap between `outline` and `fixed`. */
function findDeparture(outline: readonly Point[], fixed: readonly Point[], preferredAngle: number): Point {
  const move = (offset: Point): Point[] => outline.map((point) => addPoints(point, offset));
  const isClear = (offset: Point): boolean => {
    const moved = move(offset);
    const bounds = getBounds(moved, PRODUCT_GAP);
    return fixed
      .filter(({ x, y }) => x > bounds.minX && x < bounds.maxX && y > bounds.minY && y < bounds.maxY)
      .every((other) => moved.every((point) => getDistance(point, other) >= PRODUCT_GAP));
  };
  if (isClear(ORIGIN)) return ORIGIN;
  const offsets = Array.from({ length: DEPARTURE_DIRECTION_COUNT }, (_, index) => {
    const angle = preferredAngle + (index * FULL_TURN) / DEPARTURE_DIRECTION_COUNT;
    let distance = DEPARTURE_STEP;
    while (!isClear(movePoint(ORIGIN, angle, distance))) distance += DEPARTURE_STEP;
    return movePoint(ORIGIN, angle, distance);
  });
  return minBy(
    offsets,
    (offset) =>
      getDistance(ORIGIN, offset) +
      0.6 * getAngleDifference(getAngle(ORIGIN, offset), preferredAngle) +
      0.4 * getFigureWidth([...move(offset), ...fixed]),
  );
}

/** Keeps `mainProduct` where it is, and moves each other product out from where its atoms stood. */
export function arrangeProducts(
  mainProduct: PositionedMolecule,
  reactants: readonly DrawnFragment[],
  changes: StepChanges,
): DrawnFragment[] {
  const origins = new Map(reactants.flatMap(({ coordinates }) => Array.from(coordinates)));
  // A group that was drawn out stays so, which lets the eye follow its atoms.
  const expandedAtomIds = reactants.flatMap(({ depiction }) =>
    depiction.atoms.flatMap(({ id, el }) => (el === 'H' ? [] : [id])),
  );
  const draw = (product: PositionedMolecule): DrawnFragment => drawFragment(product, changes, { expandedAtomIds });
  const otherProducts = sortBy(
    changes.products.filter((product) => product !== mainProduct.molecule),
    ({ atoms }) => -atoms.length,
  ).map((product) => {
    const source = maxBy(
      reactants,
      ({ molecule }) => countSharedAtoms(product, molecule) + Number(hasAtom(molecule, product.atoms[0].id)) / 2,
    );
    return positionProduct(product, source, changes);
  });
  return otherProducts.reduce(
    (fixed, product) => {
      const drawn = draw(completeProduct(product, origins, changes));
      const fixedOutline = fixed.flatMap(({ outline }) => outline);
      const offset = findDeparture(
        drawn.outline,
        fixedOutline,
        getDepartureAngle(drawn, fixedOutline, { origins, changes }),
      );
      const coordinates = mapCoordinates(drawn.coordinates, (point) => addPoints(point, offset));
      return [...fixed, draw({ molecule: product.molecule, coordinates })];
    },
    [draw(completeProduct(mainProduct, origins, changes))],
  );
}
