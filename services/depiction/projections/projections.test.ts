import { getHydrogenIds } from '../../chemistry/molecule';
import { parseSmiles } from '../../chemistry/openChemLib';
import { getRings } from '../../chemistry/rings';
import { buildChairPicture } from './chairProjection';
import { buildNewmanPicture } from './newmanProjection';

test.each([
  ['trans', 'C[C@@H]1CCCC[C@H]1Br', 1],
  ['cis', 'C[C@H]1CCCC[C@H]1Br', 2],
])('the chair of %s-1-bromo-2-methylcyclohexane shows its anti hydrogens', (_name, smiles, expectedCount) => {
  const molecule = parseSmiles(smiles);
  expect(buildChairPicture(molecule, getRings(molecule)[0], [6, 7]).description).toContain(
    `Axial hydrogens next to it: ${expectedCount}.`,
  );
});

test('the Newman projection of meso-1,2-dibromo-1,2-diphenylethane has both phenyls on one side', () => {
  const molecule = parseSmiles('Br[C@H](c1ccccc1)[C@@H](Br)c1ccccc1');
  const { scene } = buildNewmanPicture(molecule, [getHydrogenIds(molecule, 1)[0], 1, 8, 9]);
  const [firstSide, secondSide] = scene.labels
    .filter(({ text }) => text === 'Ph')
    .map(({ origin }) => Math.sign(origin.x));
  expect(firstSide).toBe(secondSide);
});
