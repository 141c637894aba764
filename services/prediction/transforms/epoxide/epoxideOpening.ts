import type { GroupKind } from '../../../../data/groupKinds';
import { hasTrait } from '../../../../data/reagents';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { getElement, getNeighborIds } from '../../../chemistry/molecule';
import type { Transform } from '../../types';
import { explainOpening, findOpeningTraps } from './explainOpening';
import { getImpliedStereoisomers } from './fusedEpoxide';
import { getEnds, openEpoxide } from './ringOpening';
import { selectEnd } from './selectEnd';

/** Acid attacks these too, but far more slowly than a strained ring. */
const SLOWER_IN_ACID: GroupKind[] = ['alkene', 'ether', 'arylEther', 'internalAlkyne', 'terminalAlkyne'];
/** These protonate a carbanion before it can attack. */
export const PROTON_SOURCES: GroupKind[] = ['alcohol', 'phenol', 'thiol', 'carboxylicAcid', 'amine', 'terminalAlkyne'];

export const applyEpoxideOpening: Transform = (context) => {
  const { molecule, reagent, sites, groups } = context;
  if (sites.length > 1) return { status: 'unsupported' };
  const ends = getEnds(sites[0]);
  const isAcidic = hasTrait(reagent, 'acidic');
  const choice = selectEnd(molecule, ends, isAcidic);
  if (!choice) return { status: 'unsupported' };

  const reactants = getImpliedStereoisomers(molecule, ends[0]);
  const openings = reactants.flatMap((reactant) => choice.favored.map((end) => openEpoxide(reactant, end, reagent)));
  const [{ mechanism, nucleophileId }] = openings;
  const element = getElement(mechanism.molecule, nucleophileId);
  const isCarbanion = element === 'C' && getNeighborIds(mechanism.molecule, nucleophileId, 'N').length === 0;
  if (isCarbanion && filterGroups(groups, ...PROTON_SOURCES).length > 0) return { status: 'unsupported' };

  const sparedGroups = isAcidic ? filterGroups(groups, ...SLOWER_IN_ACID) : [];
  const outcome = { context, reactants, choice, openings, sparedGroups, nucleophileElement: element };
  const nucleophilicReactionId = isCarbanion || element === 'H' ? 'epoxide_carbanion_opening' : 'epoxide_basic_opening';
  return {
    status: 'reacted',
    reactionId: isAcidic ? 'epoxide_acidic_opening' : nucleophilicReactionId,
    mechanisms: openings.map((opening) => opening.mechanism),
    claimedGroups: sparedGroups,
    extent: hasTrait(reagent, 'excess') && !isCarbanion ? 'everyGroup' : 'once',
    explain: () => explainOpening(outcome),
    findTraps: () => findOpeningTraps(outcome),
  };
};
