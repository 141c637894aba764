import { GROUP_NAMES, type GroupKind } from '../../../data/groupKinds';
import TEXT from '../../../data/text/oxidationCommon.json';
import { minBy } from '../../../utils/collections';
import { fillText, type TextValues } from '../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../chemistry/groups/functionalGroup';
import type { Molecule } from '../../chemistry/molecule';
import { getSymmetryClasses } from '../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../explanation';
import type { Explanation, TransformContext } from '../types';

/** Why a reagent leaves each kind of group alone, most instructive first. */
type SparedReasons = Partial<Record<GroupKind, string>>;

const MAX_SPARED_FACTOR_COUNT = 2;

/** Selects the next site of a reagent that reacts with all of `sites`, independently of atom order. */
export function selectNextSite(molecule: Molecule, sites: readonly FunctionalGroup[]): FunctionalGroup {
  const classes = getSymmetryClasses(molecule);
  return minBy(sites, ({ atomIds: [firstId, secondId] }) => classes[firstId] + classes[secondId]);
}

/** Prepends a factor for each kind in `reasons` that the reactant holds. An aromatic ring earns no label. */
export function addSparedGroups(
  explanation: Explanation,
  { molecule, groups }: TransformContext,
  { reasons, values = {} }: { reasons: SparedReasons; values?: TextValues },
): Explanation {
  const kinds = (Object.keys(reasons) as GroupKind[])
    .filter((kind) => filterGroups(groups, kind).length > 0)
    .slice(0, MAX_SPARED_FACTOR_COUNT);
  const factors = kinds.map((kind) =>
    buildFactor(
      TEXT.sparedGroup,
      { group: GROUP_NAMES[kind], reason: fillText(reasons[kind] as string, values) },
      buildMoleculeFigure(
        molecule,
        filterGroups(groups, kind).flatMap((group) => group.atomIds),
      ),
    ),
  );
  return {
    summary: explanation.summary,
    factors: [...factors, ...explanation.factors],
    labelIds: kinds.some((kind) => kind !== 'arene')
      ? [...explanation.labelIds, 'chemoselective']
      : explanation.labelIds,
  };
}
