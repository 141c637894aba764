import { presentProblem } from '../../dev/predict/predictCase';
import { readDrawnSmiles, toCanonicalSmiles } from '../../dev/predict/rdkit';
import { TEXTBOOK_CASES } from '../../tests/support/textbookCases';
import { getAngle, getAngleDifference, getDistance } from '../../utils/geometry';
import { isCompatibleMolecule } from '../chemistry/isomorphism';
import { parseSmiles } from '../chemistry/openChemLib';
import { rewriteMolecule } from '../chemistry/rewriteMolecule';
import { depictMolecule, drawMolecule, positionMolecule } from './depictMolecule';
import { findOverlaps } from './layout/layoutDefects';
import { readDrawing } from './readDrawing';

const STRUCTURES = [
  ...new Set(TEXTBOOK_CASES.flatMap(({ reactant, expectedProducts }) => [reactant, ...expectedProducts])),
];
const positionSmiles = (smiles) => positionMolecule(parseSmiles(smiles));

test('RDKit reads every textbook structure back from its coordinates and wedges', () => {
  expect(STRUCTURES.filter((smiles) => readDrawnSmiles(positionSmiles(smiles)) !== toCanonicalSmiles(smiles))).toEqual(
    [],
  );
});

test('readDrawing reads every textbook structure back from its coordinates and wedges', () => {
  expect(
    STRUCTURES.filter(
      (smiles) =>
        !isCompatibleMolecule(readDrawing(drawMolecule(positionSmiles(smiles))).molecule, parseSmiles(smiles)),
    ),
  ).toEqual([]);
});

test('no textbook structure has overlapping atoms', () => {
  expect(STRUCTURES.filter((smiles) => findOverlaps(positionSmiles(smiles)).length > 0)).toEqual([]);
});

test('atoms away from a substitution keep their positions', () => {
  const reactant = positionSmiles('CCCc1ccccc1');
  const [product] = rewriteMolecule(reactant.molecule, { substituents: [[6, 'Br']] });
  const { coordinates } = positionMolecule(product, reactant.coordinates);
  const displacements = [...reactant.coordinates].map(([atomId, point]) => getDistance(point, coordinates.get(atomId)));
  expect(Math.max(...displacements)).toBeCloseTo(0);
});

test('a bond that becomes triple is drawn straight', () => {
  const reactant = positionSmiles('C/C=C/C');
  const [product] = rewriteMolecule(reactant.molecule, { bonds: [[1, 2, 3]] });
  const [first, center, last] = [0, 1, 2].map((atomId) =>
    positionMolecule(product, reactant.coordinates).coordinates.get(atomId),
  );
  expect(getAngleDifference(getAngle(center, first), getAngle(center, last))).toBeCloseTo(Math.PI);
});

test('an opened ring leaves room for its aldehyde hydrogens', () => {
  const [product] = presentProblem({ reactant: 'OC1CCCC1O', reagentIds: ['naio4'] }).stages[0].products;
  const coordinates = new Map(depictMolecule(product).atoms.map((atom) => [atom.id, atom]));
  expect(findOverlaps({ molecule: product.molecule, coordinates })).toEqual([]);
});

test('the wedge goes to a nitrile rather than to a methyl group', () => {
  const wedges = drawMolecule(positionSmiles('CC[C@H](C)C#N')).bonds.filter(({ stereo }) => stereo !== 'none');
  expect(wedges).toMatchObject([{ a: 2, b: 4 }]);
});

test('two adjacent wedges on one center are contradictory', () => {
  const atom = (id, el, angle) => ({
    id,
    el,
    x: id && Math.cos(angle),
    y: id && Math.sin(angle),
    charge: 0,
    hCount: 0,
  });
  const drawing = {
    atoms: [atom(0, 'C', 0), atom(1, 'F', 0), atom(2, 'Cl', 1.57), atom(3, 'Br', 3.14), atom(4, 'I', 4.71)],
    bonds: ['wedge', 'wedge', 'none', 'none'].map((stereo, index) => ({ a: 0, b: index + 1, order: 1, stereo })),
  };
  expect(readDrawing(drawing).contradictoryAtomIds).toEqual([0]);
});
