import { drawSmiles } from '../../dev/scenarios/scenario';
import { drawTouches, expectMolecule } from '../../tests/support/editorStrokes';
import { TAP_CANVAS } from '../../tests/support/editorTouches';
import { getDistance } from '../../utils/geometry';
import { EMPTY_DRAWING, getDrawnAtom } from './drawingGraph';
import { tidyDrawing } from './tidyDrawing';

test('a ring closed across a zigzag gets equal bond lengths', () => {
  const drawing = drawTouches([TAP_CANVAS, { tap: 1 }, { tap: 2 }, { tap: 3 }, { tap: 4 }, { drag: 0, to: 5 }]);
  const tidied = tidyDrawing(drawing) ?? EMPTY_DRAWING;
  const bondLengths = tidied.bonds.map(({ a, b }) => getDistance(getDrawnAtom(tidied, a), getDrawnAtom(tidied, b)));
  expect(bondLengths.map((length) => length.toFixed(1))).toEqual(Array(6).fill('1.0'));
});

test.each(['C[C@@H]1CCCC[C@H]1Br', 'C/C=C\\[C@H](O)CC', 'CC[C@@](C)(Br)/C=C/C', 'C1CC[C@H]2CCCC[C@@H]2C1', 'C'])(
  'a distorted drawing of %s keeps its stereochemistry',
  (smiles) => {
    const { atoms, bonds } = drawSmiles(smiles);
    const distorted = { atoms: atoms.map((atom) => ({ ...atom, x: 1.4 * atom.x + 0.2 * atom.y })), bonds };
    expectMolecule(tidyDrawing(distorted) ?? EMPTY_DRAWING, smiles);
  },
);

test('a double bond drawn neither cis nor trans is not given a geometry', () => {
  const drawing = drawTouches([
    TAP_CANVAS,
    'Double bond',
    { tap: 1 },
    'Single bond',
    { drag: 2, by: { x: 0.866, y: 0.5 } },
  ]);
  expect(tidyDrawing(drawing)).toBeUndefined();
});
