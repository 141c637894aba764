import { sumBy, uniqueBy } from '../../../utils/collections';
import { isHalogen } from '../../chemistry/elements';
import type { FunctionalGroup } from '../../chemistry/groups/functionalGroup';
import { isAcceptorAtom } from '../../chemistry/groups/unsaturatedGroups';
import { type AtomId, type AtomPair, getElement, getSubstituentIds, type Molecule } from '../../chemistry/molecule';
import { getSymmetryKey } from '../../chemistry/symmetry';
import { rankCandidates, type Ranking } from './rankCandidates';

/** Returns the two carbons of an alkene, conjugated alkene, enol ether or alkyne group. */
export function getPiBond({ atomIds }: FunctionalGroup): AtomPair {
  return [atomIds[0], atomIds[1]];
}

function getDonorStrength(molecule: Molecule, atomId: AtomId): number {
  const element = getElement(molecule, atomId);
  if (element === 'H') return 0;
  if (isAcceptorAtom(molecule, atomId)) return -4;
  if (isHalogen(element)) return -2;
  return element === 'C' ? 1 : 4;
}

/** Higher is more nucleophilic: O and N donate strongly, each carbon group a little; halogens and acceptors withdraw. */
export function getElectronRichness(molecule: Molecule, [firstId, secondId]: AtomPair): number {
  return sumBy(
    [...getSubstituentIds(molecule, firstId, secondId), ...getSubstituentIds(molecule, secondId, firstId)],
    (atomId) => getDonorStrength(molecule, atomId),
  );
}

/** Keeps one of each set of constitutionally equivalent π bonds. */
export function removeEquivalentPiBonds(molecule: Molecule, sites: readonly FunctionalGroup[]): FunctionalGroup[] {
  return uniqueBy(sites, (site) =>
    getPiBond(site)
      .map((atomId) => getSymmetryKey(molecule, [atomId]))
      .sort()
      .join(),
  );
}

/** Ranks the C=C groups toward an electrophile that forms no free cation, such as Br₂ or a peroxy acid. */
export function rankAlkenes(
  molecule: Molecule,
  sites: readonly FunctionalGroup[],
): Ranking<FunctionalGroup, 'electronRichness'> {
  return rankCandidates(removeEquivalentPiBonds(molecule, sites), [
    { feature: 'electronRichness', getScore: (site) => getElectronRichness(molecule, getPiBond(site)) },
  ]);
}
