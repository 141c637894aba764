import { isAlkeneCarbon } from '../../../chemistry/groups/unsaturatedGroups';
import {
  type AtomId,
  findPiPartnerId,
  getHeavyAtoms,
  getHydrogenIds,
  getNeighborIds,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { describeRadical, type IntermediateDescription } from '../../selectivity/intermediateStability';
import { type Ranking, rankCandidates } from '../../selectivity/rankCandidates';

/** A C–H bond that a bromine atom could break. */
export interface RadicalSite {
  carbonId: AtomId;
  radical: IntermediateDescription;
  /** The [central, far] carbon of each C=C that shares the radical. */
  allylPaths: readonly (readonly [AtomId, AtomId])[];
}

export type SiteFeature = 'stability' | 'farEnd';

export function findRadicalSites(molecule: Molecule): RadicalSite[] {
  return getHeavyAtoms(molecule)
    .filter(({ id }) => isSp3Carbon(molecule, id) && getHydrogenIds(molecule, id).length > 0)
    .map(({ id }) => ({
      carbonId: id,
      radical: describeRadical(molecule, id),
      allylPaths: getNeighborIds(molecule, id)
        .filter((neighborId) => isAlkeneCarbon(molecule, neighborId))
        .map((centralId) => [centralId, findPiPartnerId(molecule, centralId) as AtomId] as const),
    }));
}

/** The most stable radical forms. An allylic one is also stabilized by the groups at its far end. */
export function rankRadicalSites(molecule: Molecule, sites: readonly RadicalSite[]): Ranking<RadicalSite, SiteFeature> {
  return rankCandidates<RadicalSite, SiteFeature>(sites, [
    { feature: 'stability', getScore: ({ radical }) => radical.score },
    {
      feature: 'farEnd',
      getScore: ({ allylPaths: [path] }) => (path ? describeRadical(molecule, path[1], path[0]).score : 0),
    },
  ]);
}
