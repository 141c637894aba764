import { GROUP_NAMES } from '../../../../data/groupKinds';
import TEXT from '../../../../data/text/enolate.json';
import { sortBy } from '../../../../utils/collections';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  getNeighborIds,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import { areEquivalentAtoms, getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { getCarbonSymbol } from '../../naming';
import { type AcidicSite, DECISIVE_PKA_GAP, findAcidicSites, removeEquivalentSites } from '../../selectivity/acidity';
import { rankCandidates } from '../../selectivity/rankCandidates';
import type { Factor } from '../../types';
import { buildAcidityFactor } from '../anion/anions';

/** `kinetic` takes the most exposed α-hydrogen; `thermodynamic` gives the most stable enol or enolate. */
export type Control = 'kinetic' | 'thermodynamic';

export interface AlphaChoice {
  site: AcidicSite;
  /** The closest competitor, with the feature that decided against it. */
  rival?: { site: AcidicSite; feature: 'acidity' | 'conjugation' | Control };
}

/** Returns the inequivalent α carbons, most acidic first. */
export function findAlphaSites(molecule: Molecule): AcidicSite[] {
  return removeEquivalentSites(
    molecule,
    findAcidicSites(molecule).filter(({ isAlpha }) => isAlpha),
  );
}

export function filterCarbonylGroups(groups: readonly FunctionalGroup[]): FunctionalGroup[] {
  return filterGroups(groups, 'aldehyde', 'ketone', 'ester', 'nitrile', 'amide');
}

export function isStabilized({ groups }: AcidicSite): boolean {
  return groups.length > 1;
}

export function getHydrogenCount(molecule: Molecule, { atomId }: AcidicSite): number {
  return getHydrogenIds(molecule, atomId).length;
}

export function getGroupName({ groups }: AcidicSite): string {
  return GROUP_NAMES[groups[0].kind];
}

/** Returns at most one β carbon with a hydrogen, the place where students misplace the new bond. */
export function findBetaCarbonIds(molecule: Molecule, alphaId: AtomId): AtomId[] {
  const betaIds = getNeighborIds(molecule, alphaId, 'C').filter(
    (id) => isSp3Carbon(molecule, id) && getHydrogenIds(molecule, id).length > 0,
  );
  return sortBy(betaIds, (id) => getSymmetryClasses(molecule)[id]).slice(0, 1);
}

function isBenzylic(molecule: Molecule, { atomId }: AcidicSite): boolean {
  return getNeighborIds(molecule, atomId).some((id) => isAromatic(molecule, id));
}

function selectKetoneSide(molecule: Molecule, sides: readonly AcidicSite[], control: Control): AlphaChoice | undefined {
  const isPlainSide = (side: AcidicSite): boolean =>
    !isStabilized(side) &&
    areEquivalentAtoms(molecule, side.groups[0].atomIds[0], sides[0].groups[0].atomIds[0]) &&
    getHeavyNeighborIds(molecule, side.atomId).every((id) => getElement(molecule, id) === 'C') &&
    // A benzylic CH₂ is both exposed and unusually acidic, so the kinetic rule does not settle it.
    !(control === 'kinetic' && isBenzylic(molecule, side) && getHydrogenCount(molecule, side) > 1);
  if (!sides.every(isPlainSide)) return undefined;
  const { favored, disfavored } = rankCandidates<AcidicSite, 'conjugation' | Control>(
    sides,
    control === 'kinetic'
      ? [{ feature: control, getScore: (side) => getHydrogenCount(molecule, side) }]
      : [
          { feature: 'conjugation', getScore: (side) => Number(isBenzylic(molecule, side)) },
          { feature: control, getScore: (side) => -getHydrogenCount(molecule, side) },
        ],
  );
  if (favored.length > 1) return undefined;
  return { site: favored[0], rival: { site: disfavored[0].candidate, feature: disfavored[0].feature } };
}

/** Chooses among `sites`, which are inequivalent and most acidic first. Undefined when the rules leave a tie. */
export function selectAlphaSite(
  molecule: Molecule,
  sites: readonly AcidicSite[],
  control: Control,
): AlphaChoice | undefined {
  const [site, nextSite] = sites;
  if (!nextSite) return site && { site };
  const closeSites = sites.filter(
    ({ pKa }) => pKa <= site.pKa + (isStabilized(site) ? DECISIVE_PKA_GAP - 1 : DECISIVE_PKA_GAP),
  );
  if (closeSites.length > 1) return selectKetoneSide(molecule, closeSites, control);
  return { site, rival: { site: nextSite, feature: 'acidity' } };
}

/** Explains the choice of α carbon. `texts` replaces the wording for a reagent that reasons differently. */
export function buildPositionFactors(
  molecule: Molecule,
  { site, rival }: AlphaChoice,
  texts: Partial<typeof TEXT.position> = {},
): Factor[] {
  if (!rival) return [];
  if (rival.feature === 'acidity') return [buildAcidityFactor(molecule, site, rival.site)];
  const [carbon, rivalCarbon] = [site, rival.site].map(({ atomId }) => getCarbonSymbol(molecule, atomId));
  const annotations = [
    { atomId: site.atomId, text: carbon },
    { atomId: rival.site.atomId, text: rivalCarbon },
  ];
  const text = { ...TEXT.position, ...texts }[rival.feature];
  return [buildFactor(text, { carbon, rivalCarbon }, buildMoleculeFigure(molecule, [site.atomId], annotations))];
}
