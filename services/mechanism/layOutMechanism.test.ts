import { getAngle, getAngleDifference, getCrossProduct, getDistance } from '../../utils/geometry';
import { getHydrogenIds } from '../chemistry/molecule';
import { presentExample } from '../result/presentPrediction';
import { layOutMechanism } from './layOutMechanism';
import { createMorph, isStaticPath, isStationarySprite } from './morph';
import type { Snapshot } from './stepFrame';

// The heavy atoms of a reactant have the ids 0, 1, 2, … in SMILES order.

function layOut(reactant: string, reagentId: string, stepIndex = 0) {
  const [stage] = presentExample({ reactant, reagentIds: [reagentId], products: [] });
  return { stage, step: stage.steps[stepIndex], frame: layOutMechanism(stage).getFrame(stepIndex) };
}

function getCornerDegrees({ coordinates }: Snapshot, atomIds: readonly number[]): number {
  const [first, center, second] = atomIds.map((atomId) => coordinates.get(atomId)!);
  return (getAngleDifference(getAngle(center, first), getAngle(center, second)) * 180) / Math.PI;
}

function getAtomDistance({ coordinates }: Snapshot, firstId: number, secondId: number): number {
  return getDistance(coordinates.get(firstId)!, coordinates.get(secondId)!);
}

function getStereoBonds({ scene }: Snapshot) {
  return scene.bonds.filter(({ polygon, segments }) => polygon || segments.length > 3);
}

describe('SN2 at a stereocenter', () => {
  const { step, frame } = layOut('CC[C@H](C)Br', 'nacn_dmso');
  const [nucleophileId] = step.arrows[0].from;

  test('the nucleophile stands opposite the leaving group', () => {
    expect(getCornerDegrees(frame.before, [nucleophileId, 2, 4])).toBeGreaterThan(160);
  });

  test('the new bond points away from where the leaving group was', () => {
    const oldAngle = getAngle(frame.before.coordinates.get(2)!, frame.before.coordinates.get(4)!);
    const newAngle = getAngle(frame.after.coordinates.get(2)!, frame.after.coordinates.get(nucleophileId)!);
    expect(getAngleDifference(oldAngle, newAngle)).toBeCloseTo(Math.PI, 1);
  });

  test('the wedge and the dash are on the methyl group and the hydrogen', () => {
    expect(getStereoBonds(frame.before).map(({ b }) => b)).toEqual([3, getHydrogenIds(step.before, 2)[0]]);
  });
});

test('an open-chain E2 has its hydrogen and its leaving group on opposite sides', () => {
  const { step, frame } = layOut('CCC(C)(C)Br', 'naoet_etoh_heat');
  const [beta, alpha, bromine, hydrogen] = [1, 2, 5, step.arrows[0].to[1]].map((id) =>
    frame.before.coordinates.get(id)!,
  );
  expect(getCrossProduct(beta, alpha, bromine) * getCrossProduct(beta, alpha, hydrogen)).toBeLessThan(0);
});

test('an E2 in a ring has one of its hydrogen and its leaving group on a wedge and the other on a dash', () => {
  const { step, frame } = layOut('C[C@@H]1CCCC[C@H]1Br', 'naoet_etoh_heat');
  const isWedge = (atomId: number) => getStereoBonds(frame.before).find(({ b }) => b === atomId)!.polygon !== undefined;
  expect(isWedge(step.arrows[0].to[1])).toBe(!isWedge(7));
});

test('a diene is drawn s-cis for a Diels–Alder reaction', () => {
  expect(getAtomDistance(layOut('C=CC=C', 'maleic_anhydride').frame.before, 0, 3)).toBeCloseTo(2, 1);
});

test('the leaving group moves away', () => {
  expect(getAtomDistance(layOut('CCC(C)(C)Br', 'h2o').frame.after, 2, 5)).toBeGreaterThan(1.4);
});

test('atoms that take no part stay where the reactant has them', () => {
  const { stage, frame } = layOut('C1CCCCC1CC(C)(C)Br', 'h2o', 2);
  const shifts = [0, 1, 2, 3, 4, 5, 6].map((id) =>
    getDistance(frame.after.coordinates.get(id)!, stage.reactant.coordinates.get(id)!),
  );
  expect(Math.max(...shifts)).toBeCloseTo(0);
});

test('water shows both lone pairs, and the arrow starts at one of them', () => {
  const { electrons, arrows } = layOut('CCC(C)(C)Br', 'h2o', 1).frame;
  expect(electrons.map(({ dots, isMoving }) => [dots.length, isMoving])).toEqual([
    [2, false],
    [2, true],
  ]);
  expect(getDistance(arrows[0].points[0], electrons[1].center)).toBeLessThan(0.25);
});

test('a fishhook has one barb', () => {
  expect(layOut('CC(C)C', 'br2_light').frame.arrows.map(({ head }) => head.length)).toEqual([3, 3]);
});

test('a racemic intermediate has no wedge', () => {
  expect(getStereoBonds(layOut('CCC=O', 'memgbr').frame.after)).toEqual([]);
});

test('a reversed ionization starts at a lone pair of the leaving group', () => {
  const { stage, step } = layOut('CCC(C)(C)Br', 'h2o');
  const reversed = { ...step, arrows: step.arrows.map((arrow) => ({ ...arrow, from: arrow.to, to: arrow.from })) };
  const { electrons } = layOutMechanism({ steps: [reversed], reactant: stage.reactant }).getFrame(0);
  expect(electrons.filter(({ isMoving }) => isMoving).map(({ atomId }) => atomId)).toEqual([5]);
});

test('an addition removes the π line and the H–Br bond, and adds the C–H bond', () => {
  const lifetimes = createMorph(layOut('CC=C', 'hbr').frame).paths.map(({ lifetime }) => lifetime);
  expect(lifetimes.sort()).toEqual(['added', 'kept', 'kept', 'removed', 'removed']);
});

describe('when bromide leaves a long chain with a chlorine at its far end', () => {
  const { paths, sprites } = createMorph(layOut('ClCCCCCCCC(C)(C)Br', 'h2o').frame);

  test('the bonds of the chain need no animation', () => {
    expect(paths.filter(isStaticPath).length).toBeGreaterThanOrEqual(8);
  });

  test('bromine is the only label that moves', () => {
    const movingSprites = sprites.filter((sprite) => !isStationarySprite(sprite));
    expect(movingSprites.flatMap(({ shape }) => (shape.kind === 'label' ? shape.label.text : []))).toEqual(['Br']);
  });
});

test('a step index out of range is rejected', () => {
  const { stage } = layOut('CCC(C)(C)Br', 'h2o');
  expect(() => layOutMechanism(stage).getFrame(3)).toThrow('index must be from 0 to 2, received 3');
});
