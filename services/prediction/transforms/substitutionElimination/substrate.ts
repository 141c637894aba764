import type { TextValues } from '../../../../utils/text';
import { isHalogen } from '../../../chemistry/elements';
import { classifyGroups } from '../../../chemistry/groups/classifyGroups';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  getBondOrder,
  getConnectedAtomIds,
  getElement,
  getNeighborIds,
  isCarbonylCarbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import { buildMoleculeFigure } from '../../explanation';
import { getCarbonDegree, getHalideName } from '../../naming';
import { describeCation, type IntermediateDescription } from '../../selectivity/intermediateStability';
import type { Figure } from '../../types';

/** The `describeCation` score of a plain secondary cation, the least stable one that forms in solution. */
export const SECONDARY_CATION_SCORE = 20;

/** An sp³ carbon and the group that is to leave it. */
export interface Substrate {
  molecule: Molecule;
  carbonId: AtomId;
  leavingId: AtomId;
  /** The group once it has left, for example "bromide". */
  leavingGroup: string;
  /** The cation that ionization would give. Its degree and name also classify the carbon. */
  cation: IntermediateDescription;
}

function nameLeavingGroup(molecule: Molecule, carbonId: AtomId, leavingId: AtomId): string {
  const element = getElement(molecule, leavingId);
  if (isHalogen(element)) return getHalideName(element);
  if (element === 'N') return 'the amine';
  if (getNeighborIds(molecule, leavingId, 'S').length === 0) return 'water';
  const hasRing = getConnectedAtomIds(molecule, leavingId, carbonId).some((atomId) => isAromatic(molecule, atomId));
  return hasRing ? 'tosylate' : 'the sulfonate';
}

export function describeSubstrate(molecule: Molecule, [carbonId, leavingId]: readonly AtomId[]): Substrate {
  return {
    molecule,
    carbonId,
    leavingId,
    leavingGroup: nameLeavingGroup(molecule, carbonId, leavingId),
    cation: describeCation(molecule, carbonId, leavingId),
  };
}

export function canIonize({ cation }: Substrate): boolean {
  return cation.score >= SECONDARY_CATION_SCORE;
}

/** True beside a quaternary carbon. */
export function isNeopentyl({ molecule, carbonId }: Substrate): boolean {
  return getNeighborIds(molecule, carbonId, 'C').some((betaId) => getNeighborIds(molecule, betaId, 'C').length === 4);
}

/** Counts the tertiary and quaternary carbons on `carbonId`. Chain length alone is too small an effect to predict from. */
export function countBranchedNeighbors(molecule: Molecule, carbonId: AtomId, excludedId?: AtomId): number {
  return getNeighborIds(molecule, carbonId, 'C').filter(
    (atomId) => atomId !== excludedId && getCarbonDegree(molecule, atomId) >= 3,
  ).length;
}

export function isAlphaToCarbonyl({ molecule, carbonId }: Substrate): boolean {
  return getNeighborIds(molecule, carbonId, 'C').some((atomId) => isCarbonylCarbon(molecule, atomId));
}

export function isAlphaToCarboxylicAcid({ molecule, carbonId }: Substrate): boolean {
  return filterGroups(classifyGroups(molecule), 'carboxylicAcid').some(
    ({ atomIds }) => getBondOrder(molecule, atomIds[0], carbonId) > 0,
  );
}

/** Higher is faster. A π bond on the next atom speeds backside attack, but by less than one alkyl group slows it. */
export function getSn2Reactivity(substrate: Substrate): number {
  const isActivated = substrate.cation.resonance !== undefined || isAlphaToCarbonyl(substrate);
  return (isActivated ? 0.5 : 0) - substrate.cation.degree;
}

export function getSubstrateTextValues({ molecule, leavingId, leavingGroup, cation }: Substrate): TextValues {
  return { leavingGroup, bond: `C–${getElement(molecule, leavingId)}`, carbonClass: cation.name };
}

/** Highlights the carbon of each substrate and marks it with its degree. All share one molecule. */
export function buildSubstrateFigure(...substrates: readonly Substrate[]): Figure {
  return buildMoleculeFigure(
    substrates[0].molecule,
    substrates.map(({ carbonId }) => carbonId),
    substrates
      .filter(({ cation }) => cation.degree > 0)
      .map(({ carbonId, cation }) => ({ atomId: carbonId, text: cation.mark })),
  );
}
