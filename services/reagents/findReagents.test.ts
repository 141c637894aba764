import { COMMON_REAGENTS } from '../../data/commonReagents';
import { findReagent } from '../../data/reagents';
import { parseSmiles } from '../chemistry/openChemLib';
import { findIntermediates, listReagents, searchReagents } from './findReagents';

const listIds = (query, filter, molecules) => listReagents(query, filter, molecules).map(({ id }) => id);

test.each([
  ['naoet', 'naoet_etoh'],
  ['EtONa', 'naoet_etoh'],
  ['  Sodium   ETHOXIDE ', 'naoet_etoh'],
  ['naoet heat', 'naoet_etoh_heat'],
  ['h2 pd', 'h2_pdc'],
  ['H2/Pd-C', 'h2_pdc'],
  ['H₂, Pd/C', 'h2_pdc'],
  ['hbr', 'hbr'],
  ['hbr peroxides', 'hbr_peroxide'],
  ['LAH', 'lialh4'],
  ['lialh4', 'lialh4'],
  ['nbs', 'nbs_light'],
  ['ozone', 'ozone_dms'],
  ['jones', 'jones'],
  ['h3o+', 'h3o'],
  ['t-buok', 'kotbu'],
  ['dess martin', 'dmp'],
])('the query "%s" finds %s first', (query, expectedId) => {
  expect(searchReagents(query)[0].id).toBe(expectedId);
});

test('a role as the query finds every reagent with that role', () => {
  expect(searchReagents('oxidant').map(({ id }) => id)).toEqual(expect.arrayContaining(listIds('', 'oxidant', [])));
});

test('the applicable filter leaves out reagents whose patterns do not match', () => {
  const ids = listIds('', 'applicable', [parseSmiles('C=CC')]);
  expect([ids.includes('hbr'), ids.includes('pcc')]).toEqual([true, false]);
});

test('the applicable filter follows the product of the chosen steps', () => {
  expect(listIds('', 'applicable', findIntermediates(parseSmiles('C=CC'), ['hydroboration']))).toContain('pcc');
});

test.each([
  ['CCC(C)(C)Br', 'naoet_etoh_heat'],
  ['CCC(C)O', 'pcc'],
  ['CC(=O)c1ccccc1', 'nabh4'],
  ['O=[N+]([O-])c1ccccc1', 'fe_hcl'],
])('the applicable filter for %s starts with %s', (smiles, expectedId) => {
  expect(listIds('', 'applicable', [parseSmiles(smiles)])[0]).toBe(expectedId);
});

test('every common reagent is in the catalog', () => {
  expect(COMMON_REAGENTS.flatMap(({ reagentIds }) => reagentIds).filter((id) => !findReagent(id))).toEqual([]);
});

test('a search ignores the filter', () => {
  expect(listIds('pcc', 'applicable', [parseSmiles('C=CC')])).toContain('pcc');
});
