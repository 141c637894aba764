import { REACTIONS } from '../../data/reactions';
import { getElement, type Molecule, splitFragments } from '../../services/chemistry/molecule';
import { removeRedundantStereo } from '../../services/chemistry/stereogenicity';
import { showsStoredGeometry } from '../../services/depiction/layout/layoutDefects';
import { getBondOutline } from '../../services/depiction/scene/bondShapes';
import { getClearance, type Obstacles } from '../../services/depiction/scene/freePosition';
import { CHARGE_RADIUS, ELECTRON_RADIUS, STROKE_WIDTH } from '../../services/depiction/scene/scene';
import { layOutMechanism } from '../../services/mechanism/layOutMechanism';
import type { ArrowShape, ElectronShape, Snapshot } from '../../services/mechanism/stepFrame';
import { presentExample } from '../../services/result/presentPrediction';
import { sumBy } from '../../utils/collections';
import {
  type Bounds,
  getAngle,
  getDistance,
  getDistanceToBounds,
  interpolatePoints,
  type Point,
} from '../../utils/geometry';

const MIN_ATOM_DISTANCE = 0.4;

/** A drawn shape: everything within `radius` of its boxes and segments. */
interface Shape extends Obstacles {
  kind: 'bond' | 'label' | 'charge' | 'electron' | 'arrow';
  name: string;
  radius: number;
}

function createDisc(kind: Shape['kind'], center: Point, radius: number): Shape {
  return { kind, name: kind, radius, boxes: [], segments: [{ from: center, to: center }] };
}

function listShapes(
  { scene }: Snapshot,
  electrons: readonly ElectronShape[] = [],
  arrows: readonly ArrowShape[] = [],
): Shape[] {
  const connect = (points: readonly Point[]) => points.slice(1).map((to, index) => ({ from: points[index], to }));
  const radius = STROKE_WIDTH / 2;
  return [
    ...scene.bonds.map((bond): Shape => ({
      kind: 'bond',
      name: `bond ${bond.a}-${bond.b}`,
      radius,
      boxes: [],
      segments: getBondOutline(bond),
    })),
    ...scene.labels.map(({ text, bounds }): Shape => ({
      kind: 'label',
      name: text,
      radius: 0,
      boxes: [bounds],
      segments: [],
    })),
    ...scene.charges.map(({ center }) => createDisc('charge', center, CHARGE_RADIUS)),
    ...[...scene.radicals.map(({ center }) => center), ...electrons.flatMap(({ dots }) => dots)].map((dot) =>
      createDisc('electron', dot, ELECTRON_RADIUS),
    ),
    ...arrows.map(({ shaft, head }, index): Shape => ({
      kind: 'arrow',
      name: `arrow ${index}`,
      radius,
      boxes: [],
      segments: [...connect(shaft), ...connect([...head, head[0]])],
    })),
  ];
}

function sampleShape({ segments, boxes }: Shape): Point[] {
  const edges = boxes.flatMap(({ minX, minY, maxX, maxY }) =>
    [minY, maxY].map((y) => ({ from: { x: minX, y }, to: { x: maxX, y } })),
  );
  return [...segments, ...edges].flatMap(({ from, to }) => {
    const count = Math.ceil(getDistance(from, to) / 0.04) || 1;
    return Array.from({ length: count + 1 }, (_, index) => interpolatePoints(from, to, index / count));
  });
}

function isTouching(first: Shape, second: Shape): boolean {
  return sampleShape(first).some((point) => getClearance(point, second) <= first.radius + second.radius);
}

/** Bonds meet at their atoms, and cross in a bridged ring. */
function mayTouch(first: Shape, second: Shape): boolean {
  return first.kind === 'bond' && second.kind === 'bond';
}

function findOverlaps(shapes: readonly Shape[]): string[] {
  return shapes.flatMap((first, index) =>
    shapes
      .slice(index + 1)
      .filter((second) => !mayTouch(first, second) && isTouching(first, second))
      .map((second) => `${first.name} touches ${second.name}`),
  );
}

function findClippedShapes(shapes: readonly Shape[], bounds: Bounds): string[] {
  const inset = (radius: number): Bounds => ({
    minX: bounds.minX + radius,
    minY: bounds.minY + radius,
    maxX: bounds.maxX - radius,
    maxY: bounds.maxY - radius,
  });
  return shapes
    .filter((shape) => sampleShape(shape).some((point) => getDistanceToBounds(point, inset(shape.radius)) > 1e-9))
    .map(({ name }) => `${name} is clipped`);
}

function findCloseAtoms({ scene, coordinates }: Snapshot): string[] {
  const atomIds = Array.from(
    new Set([...scene.bonds.flatMap(({ a, b }) => [a, b]), ...scene.labels.map(({ atomId }) => atomId)]),
  );
  return atomIds.flatMap((firstId) =>
    atomIds
      .filter(
        (secondId) =>
          firstId < secondId && getDistance(coordinates.get(firstId)!, coordinates.get(secondId)!) < MIN_ATOM_DISTANCE,
      )
      .map((secondId) => `atom ${firstId} is on atom ${secondId}`),
  );
}

/** Lifts wedges and dashes out of the page, and compares the handedness of the result with the configuration. */
function findWrongWedges({ scene, coordinates }: Snapshot, molecule: Molecule): string[] {
  const stereoBonds = scene.bonds.filter(({ polygon, segments }) => polygon || segments.length > 3);
  return molecule.atoms.flatMap(({ id, configuration }) => {
    if (!configuration || !stereoBonds.some(({ a }) => a === id)) return [];
    const drawnVectors = configuration.map((neighborId) => {
      const bond = scene.bonds.find(({ a, b }) => [a, b].includes(id) && [a, b].includes(neighborId));
      if (!bond) return undefined;
      const angle = getAngle(coordinates.get(id)!, coordinates.get(neighborId)!);
      const height = bond.a === id && stereoBonds.includes(bond) ? (bond.polygon ? 1 : -1) : 0;
      return [Math.cos(angle), -Math.sin(angle), height];
    });
    const hiddenVector = [0, 1, 2].map((axis) => -sumBy(drawnVectors, (vector) => vector?.[axis] ?? 0));
    const [apex, ...base] = drawnVectors.map((vector) => vector ?? hiddenVector);
    const [u, v, w] = base.map((vector) => vector.map((value, axis) => value - apex[axis]));
    const volume =
      u[0] * (v[1] * w[2] - v[2] * w[1]) - u[1] * (v[0] * w[2] - v[2] * w[0]) + u[2] * (v[0] * w[1] - v[1] * w[0]);
    return volume > 0 ? [] : [`atom ${id} has the wrong wedges`];
  });
}

function findWrongDoubleBonds({ coordinates }: Snapshot, molecule: Molecule): string[] {
  return splitFragments(molecule)
    .filter(({ atoms }) => atoms.some(({ id }) => coordinates.has(id)))
    .filter((fragment) => !showsStoredGeometry({ molecule: removeRedundantStereo(fragment), coordinates }))
    .map(() => 'a double bond has the wrong geometry');
}

describe.each(REACTIONS)('$id', ({ examples }) => {
  describe.each(examples)('$reactant', (example) => {
    const listSteps = () =>
      presentExample(example).flatMap((stage) =>
        stage.steps.map((step, index) => ({ step, frame: layOutMechanism(stage).getFrame(index) })),
      );
    const findDefects = (inspect: (entry: ReturnType<typeof listSteps>[number]) => string[]) =>
      listSteps().flatMap((entry, index) => inspect(entry).map((defect) => `step ${index}: ${defect}`));

    test('no two atoms share a position', () => {
      expect(findDefects(({ frame }) => [frame.before, frame.after].flatMap(findCloseAtoms))).toEqual([]);
    });

    test('no label, charge, electron or arrow overlaps another shape', () => {
      expect(findDefects(({ frame }) => findOverlaps(listShapes(frame.before, frame.electrons, frame.arrows)))).toEqual(
        [],
      );
    });

    test('nothing overlaps in the result of a step', () => {
      expect(findDefects(({ frame }) => findOverlaps(listShapes(frame.after)))).toEqual([]);
    });

    test('nothing is clipped', () => {
      const defects = findDefects(({ frame }) => [
        ...findClippedShapes(listShapes(frame.before, frame.electrons, frame.arrows), frame.stillBounds),
        ...findClippedShapes(listShapes(frame.after), frame.bounds),
      ]);
      expect(defects).toEqual([]);
    });

    test('wedges and double bonds show the stereochemistry of the step', () => {
      const defects = findDefects(({ step, frame }) =>
        [findWrongWedges, findWrongDoubleBonds].flatMap((find) => [
          ...find(frame.before, step.before),
          ...find(frame.after, step.after),
        ]),
      );
      expect(defects).toEqual([]);
    });

    test('every hydrogen that an arrow touches is drawn', () => {
      const defects = findDefects(({ step, frame }) =>
        step.arrows
          .flatMap(({ from, to }) => [...from, ...to])
          .filter((atomId) => getElement(step.before, atomId) === 'H')
          .filter((atomId) => !frame.before.scene.labels.some((label) => label.atomId === atomId))
          .map((atomId) => `hydrogen ${atomId} is not drawn`),
      );
      expect(defects).toEqual([]);
    });
  });
});
