import { drawSmiles } from '../../dev/scenarios/scenario';
import { drawTouches } from '../../tests/support/editorStrokes';
import { FIVE_BOND_CARBON_TOUCHES, TAP_CANVAS, type Touch } from '../../tests/support/editorTouches';
import { EMPTY_DRAWING, normalizeDrawing } from './drawingGraph';
import { validateDrawing } from './validateDrawing';

const FOUR_BONDS = FIVE_BOND_CARBON_TOUCHES.slice(0, 4);

test.each([
  'C[N+](C)(C)C',
  'C[O+](C)C',
  'C[O-]',
  'C[NH-]',
  'C[CH2+]',
  'C#[C-]',
  'CS(C)=O',
  'CS(=O)(=O)O',
  'CP(C)(C)=O',
])('%s is valid and keeps its hydrogen counts', (smiles) => {
  const drawing = drawSmiles(smiles);
  expect(validateDrawing(drawing)).toEqual([]);
  expect(normalizeDrawing(drawing).atoms.map(({ hCount }) => hCount)).toEqual(
    drawing.atoms.map(({ hCount }) => hCount),
  );
});

test.each<[string, Touch[]]>([
  ['This carbon has 5 bonds, but its limit is 4. Remove a bond.', FIVE_BOND_CARBON_TOUCHES],
  [
    'This nitrogen has 4 bonds, but its limit is 3. Remove a bond or add a + charge.',
    [...FOUR_BONDS, 'Nitrogen', { tap: 0 }],
  ],
  ['This oxygen has 4 bonds, but its limit is 2. Remove 2 bonds.', [...FOUR_BONDS, 'Oxygen', { tap: 0 }]],
  [
    'This C⁺ has 4 bonds, but its limit is 3. Remove a bond or the charge.',
    [...FOUR_BONDS, 'Positive charge', { tap: 0 }],
  ],
  ['This bromine has 2 bonds, but its limit is 1. Remove a bond.', ['Bromine', TAP_CANVAS, 'Double bond', { tap: 0 }]],
  ['This iodine can’t carry that charge. Remove the charge.', ['Iodine', TAP_CANVAS, 'Positive charge', { tap: 0 }]],
  ['Add at least one atom other than hydrogen.', ['Hydrogen', TAP_CANVAS]],
])('an invalid atom is reported as "%s"', (message, touches) => {
  expect(validateDrawing(drawTouches(touches))).toEqual([{ message, atomIds: [0] }]);
});

test('an empty drawing is invalid', () => {
  expect(validateDrawing(EMPTY_DRAWING)).toHaveLength(1);
});

test('the smaller of two pieces is marked', () => {
  expect(validateDrawing(drawTouches([TAP_CANVAS, { tap: 1 }, { tap: { x: 5, y: 5 } }]))).toEqual([
    { message: expect.stringContaining('2 separate pieces'), atomIds: [3, 4] },
  ]);
});

test('two adjacent wedges on one carbon are contradictory', () => {
  const drawing = drawTouches([
    TAP_CANVAS,
    { tap: 1 },
    { tap: 2 },
    'Wedge bond',
    { tap: 1 },
    { tap: 1 },
    'Bromine',
    { tap: 4 },
    'Chlorine',
    { tap: 5 },
  ]);
  expect(validateDrawing(drawing)).toEqual([{ message: expect.stringContaining('contradict'), atomIds: [1] }]);
});

test('60 heavy atoms are valid, whatever hydrogens are drawn', () => {
  expect(validateDrawing(drawTouches(['Hydrogen', { tap: 5 }], drawSmiles('C'.repeat(60))))).toEqual([]);
});

test('61 heavy atoms are one too many', () => {
  expect(validateDrawing(drawSmiles('C'.repeat(61)))).toEqual([
    { message: 'The limit is 60 atoms, not counting H. Erase 1 atom.', atomIds: [60] },
  ]);
});
