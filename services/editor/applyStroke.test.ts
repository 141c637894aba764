import type { Drawing } from '../../database/schemas';
import { drawTouches, expectMolecule, readSmiles } from '../../tests/support/editorStrokes';
import {
  BROMOMETHYLBUTANE_TOUCHES,
  PROPENE_TOUCHES,
  TAP_CANVAS,
  type Touch,
  TRANS_BROMOMETHYLCYCLOHEXANE_TOUCHES,
} from '../../tests/support/editorTouches';
import { getAngle, getAngleDifference, getDistance } from '../../utils/geometry';
import { readDrawing } from '../depiction/readDrawing';
import { presentPrediction } from '../result/presentPrediction';
import { isSameMoleculeSet } from '../chemistry/isomorphism';
import { getDrawnAtom } from './drawingGraph';

const PROPANE: Touch[] = [TAP_CANVAS, { tap: 1 }];
const BUTANE: Touch[] = [...PROPANE, { tap: 2 }];
const BENZENE: Touch[] = ['Benzene ring', TAP_CANVAS];
const BROMOBUTANE_WITH_WEDGE: Touch[] = [...BUTANE, 'Wedge bond', { tap: 1 }, 'Bromine', { tap: 4 }];

function getBondAngleDegrees(drawing: Drawing, atomIds: number[]) {
  const [first, center, last] = atomIds.map((atomId) => getDrawnAtom(drawing, atomId));
  return Math.round((getAngleDifference(getAngle(center, first), getAngle(center, last)) * 180) / Math.PI);
}

function predictProducts(touches: Touch[], reagentId: string) {
  const view = presentPrediction(readDrawing(drawTouches(touches)), [reagentId]);
  if (view.status !== 'matched') throw new Error(`the drawing with ${reagentId} is unsupported`);
  return view.stages[0].products.map(({ molecule }) => molecule);
}

test('2-bromo-2-methylbutane takes at most 8 touches', () => {
  expectMolecule(drawTouches(BROMOMETHYLBUTANE_TOUCHES), 'CCC(C)(C)Br');
  expect(BROMOMETHYLBUTANE_TOUCHES.length).toBeLessThanOrEqual(8);
});

test('trans-1-bromo-2-methylcyclohexane takes at most 12 touches', () => {
  expectMolecule(drawTouches(TRANS_BROMOMETHYLCYCLOHEXANE_TOUCHES), 'C[C@@H]1CCCC[C@H]1Br');
  expect(TRANS_BROMOMETHYLCYCLOHEXANE_TOUCHES.length).toBeLessThanOrEqual(12);
});

test.each<[string, Touch[], string]>([
  ['a tap on a bond applies the bond tool', [...PROPANE, 'Double bond', { tap: [0, 1] }], 'C=CC'],
  ['a tap beside an atom selects it', [TAP_CANVAS, 'Oxygen', { tap: { x: -0.3, y: 0.3 } }], 'CO'],
  ['an element replaces an atom whose bonds it can take', [...PROPANE, 'Oxygen', { tap: 1 }], 'COC'],
  ['an element attaches to an atom whose bonds it cannot take', [...PROPANE, 'Chlorine', { tap: 1 }], 'CC(C)Cl'],
  ['carbon on a carbon extends the chain', [TAP_CANVAS, 'Carbon', { tap: 1 }], 'CCC'],
  ['an element on the canvas is a lone atom', ['Nitrogen', TAP_CANVAS], 'N'],
  ['a drag with an element attaches it', [TAP_CANVAS, 'Sulfur', { drag: 1, by: { x: 1, y: 0.5 } }], 'CCS'],
  ['a drag onto an atom closes a ring', [...BUTANE, { drag: 0, to: 3 }], 'C1CCC1'],
  ['a drag along a bond changes it', [...PROPANE, 'Double bond', { drag: 0, to: 1 }], 'C=CC'],
  [
    'a drag across the middle of a bond is a tap on it',
    [TAP_CANVAS, 'Double bond', { drag: { x: 0.533, y: -0.077 }, by: { x: -0.2, y: -0.35 } }],
    'C=C',
  ],
  ['a charge changes the hydrogen count', [TAP_CANVAS, 'Oxygen', { tap: 1 }, 'Negative charge', { tap: 1 }], 'C[O-]'],
  ['a second tap clears a charge', [TAP_CANVAS, 'Positive charge', { tap: 1 }, { tap: 1 }], 'CC'],
  ['erasing a terminal atom shortens the chain', [...PROPANE, 'Erase', { tap: 2 }], 'CC'],
  ['erasing a terminal bond leaves no lone atom', [...PROPANE, 'Erase', { tap: [1, 2] }], 'CC'],
  ['erasing a branch atom leaves no lone atom', [...BUTANE, 'Erase', { tap: 1 }], 'CC'],
  ['erasing a ring bond opens the ring', ['4-membered ring', TAP_CANVAS, 'Erase', { tap: [0, 1] }], 'CCCC'],
  ['a ring takes in the end of a chain', [TAP_CANVAS, 'Benzene ring', { tap: 1 }], 'Cc1ccccc1'],
  ['a ring attaches to the middle of a chain', [...PROPANE, '3-membered ring', { tap: 1 }], 'CC(C)C1CC1'],
  ['a ring attaches to a heteroatom', ['Oxygen', TAP_CANVAS, 'Benzene ring', { tap: 0 }], 'Oc1ccccc1'],
  ['a drag aims a ring', [TAP_CANVAS, '5-membered ring', { drag: 1, by: { x: 1, y: 0.5 } }], 'CCC1CCCC1'],
  ['a ring fuses at a bond', [...BENZENE, '5-membered ring', { tap: [1, 2] }], 'c1ccc2CCCc2c1'],
  ['benzene fuses at a double bond', [...BENZENE, { tap: [0, 1] }], 'c1ccc2ccccc2c1'],
  ['benzene fuses at a single bond', [...BENZENE, { tap: [1, 2] }], 'c1ccc2ccccc2c1'],
])('%s', (_rule, touches, expectedSmiles) => {
  expectMolecule(drawTouches(touches), expectedSmiles);
});

test('taps on the end of a chain draw a horizontal zigzag', () => {
  expect(drawTouches([...BUTANE, { tap: 3 }]).atoms.map(({ y }) => y)).toEqual([0, -0.5, 0, -0.5, 0]);
});

test('a drag snaps to 30° and to one bond length', () => {
  expect(drawTouches([{ drag: { x: 0, y: 0 }, by: { x: 1.1, y: 1.6 } }]).atoms[1]).toMatchObject({ x: 0.5, y: 0.866 });
});

test('both substituents of a ring atom point out of the ring', () => {
  const { atoms } = drawTouches(['6-membered ring', TAP_CANVAS, 'Single bond', { tap: 0 }, { tap: 0 }]);
  expect(atoms.slice(6).map((atom) => getDistance(atom, { x: 0, y: 0 }).toFixed(2))).toEqual(['1.93', '1.93']);
});

test('a triple bond straightens both of its ends', () => {
  const drawing = drawTouches([...BUTANE, 'Triple bond', { tap: [1, 2] }]);
  expect([getBondAngleDegrees(drawing, [0, 1, 2]), getBondAngleDegrees(drawing, [1, 2, 3])]).toEqual([180, 180]);
});

test('a triple bond that becomes double bends into the E alkene', () => {
  expectMolecule(drawTouches([...BUTANE, 'Triple bond', { tap: [1, 2] }, 'Double bond', { tap: [1, 2] }]), 'C/C=C/C');
});

test('a new wedge starts at the more substituted atom', () => {
  expect(drawTouches([...PROPANE, 'Wedge bond', { tap: [0, 1] }]).bonds[0]).toMatchObject({ a: 1, stereo: 'wedge' });
});

test('a second tap on a wedge reverses it', () => {
  const { bonds } = drawTouches([...PROPANE, 'Wedge bond', { tap: [0, 1] }, { tap: [0, 1] }]);
  expect(bonds[0]).toMatchObject({ a: 0, stereo: 'wedge' });
});

test.each<[string, Touch[]]>([
  ['a plain bond', ['Hydrogen', { tap: 1 }]],
  ['a dash', ['Dash bond', { tap: 1 }, 'Hydrogen', { tap: 5 }]],
])('a hydrogen drawn with %s keeps the configuration', (_bond, touches) => {
  expect(readSmiles(drawTouches([...BROMOBUTANE_WITH_WEDGE, ...touches]))).toBe(
    readSmiles(drawTouches(BROMOBUTANE_WITH_WEDGE)),
  );
});

test.each<[string, Touch[], Touch[], string]>([
  [
    'a drawn hydrogen',
    BROMOMETHYLBUTANE_TOUCHES,
    [...BROMOMETHYLBUTANE_TOUCHES, 'Hydrogen', { tap: 2 }],
    'naoet_etoh_heat',
  ],
  ['the drawing order', PROPENE_TOUCHES, ['Double bond', TAP_CANVAS, 'Single bond', { tap: 0 }], 'hbr_peroxide'],
  [
    'the Kekulé form',
    [...BENZENE, 'Single bond', { tap: 0 }, { tap: 1 }, 'Double bond', { tap: 6 }],
    [...BENZENE, 'Single bond', { tap: 1 }, { tap: 2 }, 'Double bond', { tap: 6 }],
    'hbr',
  ],
])('%s does not change the prediction', (...[, touches, otherTouches, reagentId]) => {
  expect(isSameMoleculeSet(predictProducts(touches, reagentId), predictProducts(otherTouches, reagentId))).toBe(true);
});
