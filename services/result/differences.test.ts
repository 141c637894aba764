import { presentProblem } from '../../dev/predict/predictCase';
import { findProductChanges, findTrapDifferences } from './differences';

const getStage = (reactant, reagentId) => presentProblem({ reactant, reagentIds: [reagentId] }).stages[0];
const toSortedIds = (atomIds) => [...new Set(atomIds)].sort();

test('the new double bond is the change in an elimination product', () => {
  const { reactant, products } = getStage('CCC(C)(C)Br', 'naoet_etoh_heat');
  expect(toSortedIds(findProductChanges(products[0].molecule, reactant.molecule))).toEqual([1, 2]);
});

test('a regioisomeric alkene differs by its own double bond only', () => {
  const { reactant, products, traps } = getStage('CCC(C)(C)Br', 'kotbu');
  expect(
    toSortedIds(findTrapDifferences(traps[0].products[0].molecule, [products[0].molecule], reactant.molecule)),
  ).toEqual([1, 2]);
});

test('the other geometry differs by the double bond', () => {
  const { reactant, products, traps } = getStage('CC#CC', 'h2_lindlar');
  expect(
    toSortedIds(findTrapDifferences(traps[0].products[0].molecule, [products[0].molecule], reactant.molecule)),
  ).toEqual([1, 2]);
});
