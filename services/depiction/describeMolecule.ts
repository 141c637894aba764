import { GROUP_NAMES } from '../../data/groupKinds';
import { uniqueBy } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { addIndefiniteArticle } from '../../utils/text';
import { getFormula } from '../chemistry/formula';
import { classifyGroups } from '../chemistry/groups/classifyGroups';
import type { FunctionalGroup } from '../chemistry/groups/functionalGroup';
import { getHeavyAtoms, type Molecule, splitFragments } from '../chemistry/molecule';
import { getRings } from '../chemistry/rings';
import { getCarbonDegree, getDegreeName } from '../prediction/naming';
import { describeAlkene } from '../prediction/selectivity/alkeneStability';
import { describeStructure } from './spoken/describeStructure';

function nameGroup(molecule: Molecule, { kind, atomIds }: FunctionalGroup): string {
  if (kind === 'alkene') return `${describeAlkene(molecule, [atomIds[0], atomIds[1]]).name} alkene`;
  const degree = getCarbonDegree(molecule, atomIds[0]);
  const hasDegree = ['alkylHalide', 'alcohol', 'sulfonate'].includes(kind) && degree > 0;
  return hasDegree ? `${getDegreeName(degree)} ${GROUP_NAMES[kind]}` : GROUP_NAMES[kind];
}

/** Returns the distinct functional groups in a student's words, such as "tertiary alkyl halide". */
export function getGroupNames(molecule: Molecule): string[] {
  const groups = classifyGroups(molecule);
  const namedGroups = groups.length === 1 ? groups : groups.filter(({ kind }) => kind !== 'alkane');
  return uniqueBy(
    namedGroups.filter(({ kind }) => kind !== 'unclassified').map((group) => nameGroup(molecule, group)),
    String,
  );
}

/** Returns the text that a screen reader speaks for a molecule: its formula and groups, then its structure. */
export const describeMolecule = memoizeByIdentity((molecule: Molecule): string => {
  const rings = getRings(molecule).map((ring) => addIndefiniteArticle(`${ring.length}-membered ring`));
  const structures = splitFragments(molecule)
    .filter((fragment) => getHeavyAtoms(fragment).length > 0)
    .map(describeStructure);
  return [[getFormula(molecule), ...getGroupNames(molecule), ...rings].join(', '), ...structures].join('; ');
});
