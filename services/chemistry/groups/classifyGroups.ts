import { memoizeByIdentity } from '../../../utils/memoize';
import { type AtomId, getAtom, getHeavyAtoms, getHydrogenIds, isSp3Carbon, type Molecule } from '../molecule';
import { getAromaticRings, isAromatic } from '../rings';
import { matchCarbonyl, matchEnolate, matchNitrileOrImine } from './carbonylGroups';
import type { FunctionalGroup, GroupMatch, GroupMatcher } from './functionalGroup';
import {
  matchAcetal,
  matchAmine,
  matchGrignard,
  matchHalide,
  matchNitrogenCluster,
  matchOxygenOrSulfur,
  matchSulfonyl,
} from './heteroatomGroups';
import { matchAlkene, matchAlkyne } from './unsaturatedGroups';

/** An atom that an earlier matcher covers is skipped, so a phenoxide is not also an enolate. */
const MATCHERS: readonly GroupMatcher[] = [
  matchSulfonyl,
  matchGrignard,
  matchNitrogenCluster,
  matchOxygenOrSulfur,
  matchEnolate,
  matchCarbonyl,
  matchNitrileOrImine,
  matchAlkene,
  matchAlkyne,
  matchAcetal,
  matchHalide,
  matchAmine,
];

/** Returns every functional group. Each heteroatom, multiple bond and charge belongs to at least one of them. */
export const classifyGroups = memoizeByIdentity((molecule: Molecule): FunctionalGroup[] => {
  const groups: FunctionalGroup[] = [];
  const coveredIds = new Set<AtomId>();
  const isCovered = (atomId: AtomId): boolean => coveredIds.has(atomId);
  const addGroup = ({ kind, atomIds, coveredAtomIds = atomIds }: GroupMatch): void => {
    groups.push({ kind, atomIds });
    coveredAtomIds.forEach((atomId) => coveredIds.add(atomId));
  };

  const heavyAtomIds = getHeavyAtoms(molecule).map((atom) => atom.id);
  const functionalIds = heavyAtomIds.filter((atomId) => !isSp3Carbon(molecule, atomId));
  const candidateIds = functionalIds.filter((atomId) => !isAromatic(molecule, atomId));
  MATCHERS.forEach((matchGroup) => {
    candidateIds.forEach((atomId) => {
      const match = isCovered(atomId) ? undefined : matchGroup(molecule, atomId);
      if (match) addGroup(match);
    });
  });
  getAromaticRings(molecule)
    .filter((ring) => !ring.every(isCovered))
    .forEach((ring) => {
      const isCarbocycle = ring.every((atomId) => getAtom(molecule, atomId).element === 'C');
      addGroup({ kind: isCarbocycle ? 'arene' : 'heteroarene', atomIds: ring });
    });

  const unclassifiedIds = functionalIds.filter((atomId) => !isCovered(atomId));
  if (unclassifiedIds.length > 0) groups.push({ kind: 'unclassified', atomIds: unclassifiedIds });
  const alkaneIds = heavyAtomIds.filter(
    (atomId) => isSp3Carbon(molecule, atomId) && getHydrogenIds(molecule, atomId).length > 0,
  );
  if (alkaneIds.length > 0) groups.push({ kind: 'alkane', atomIds: alkaneIds });
  return groups;
});
