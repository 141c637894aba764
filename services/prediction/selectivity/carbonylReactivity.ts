import type { GroupKind } from '../../../data/groupKinds';
import { uniqueBy } from '../../../utils/collections';
import type { FunctionalGroup } from '../../chemistry/groups/functionalGroup';
import { findPiPartnerId, getNeighborIds, type Molecule } from '../../chemistry/molecule';
import { getSymmetryKey } from '../../chemistry/symmetry';
import { rankCandidates, type Ranking } from './rankCandidates';

export type CarbonylFeature = 'kind' | 'conjugation';

/** Least electrophilic first. The more electron density the attached groups give the carbon, the lower its rank. */
const KINDS_BY_REACTIVITY: readonly GroupKind[] = [
  'carboxylate',
  'amide',
  'nitrile',
  'carboxylicAcid',
  'ester',
  'imine',
  'ketone',
  'aldehyde',
  'anhydride',
  'acidHalide',
];

/** Returns a higher number for a group that nucleophiles attack faster, and -1 for one without an electrophilic C=X. */
export function getCarbonylReactivity({ kind }: FunctionalGroup): number {
  return KINDS_BY_REACTIVITY.indexOf(kind);
}

/** True when the carbon of the group is bonded to an aromatic ring or to a carbon-carbon π bond. */
export function isConjugatedCarbonyl(molecule: Molecule, { atomIds: [carbonId] }: FunctionalGroup): boolean {
  return getNeighborIds(molecule, carbonId, 'C').some((neighborId) =>
    getNeighborIds(molecule, neighborId, 'C').some((atomId) => atomId === findPiPartnerId(molecule, neighborId)),
  );
}

/** Ranks `groups` as electrophiles. Equivalent groups count once, so several favored groups are a true tie. */
export function rankCarbonyls(
  molecule: Molecule,
  groups: readonly FunctionalGroup[],
): Ranking<FunctionalGroup, CarbonylFeature> {
  return rankCandidates(
    uniqueBy(groups, ({ atomIds }) => getSymmetryKey(molecule, atomIds)),
    [
      { feature: 'kind', getScore: getCarbonylReactivity },
      { feature: 'conjugation', getScore: (group) => (isConjugatedCarbonyl(molecule, group) ? 0 : 1) },
    ],
  );
}
