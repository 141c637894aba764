import STEPS from '../../../../data/steps/carbonyl.json';
import PURPOSES from '../../../../data/text/carbonylPurposes.json';
import REDUCTION_TEXT from '../../../../data/text/carbonylReduction.json';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getFragment, getHydrogenIds, getNeighborIds, joinFragments } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { deprotonate, HYDROXIDE } from '../../mechanism/protonTransfers';
import type { Transform, TrapCandidate } from '../../types';
import { attackElectrophile, neutralizeAnions, toElectrophile } from './additionSteps';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildSiteTrap,
  NOT_APPLICABLE,
  type SiteReaction,
  startReaction,
} from './siteReaction';

const TEXT = REDUCTION_TEXT.cannizzaro;

/** Runs the reaction with a second molecule of the aldehyde and returns that molecule's carbon and oxygen. */
function disproportionate({ context: { molecule }, mechanism, site }: SiteReaction): AtomId[] {
  const [carbon, oxygen] = site.atomIds;
  const [hydrogen] = getHydrogenIds(molecule, carbon);
  const hydroxylId = attackElectrophile(mechanism, HYDROXIDE, toElectrophile(site)).nucleophile;
  const offset = mechanism.addMolecule(molecule);
  const [acceptor, acceptorOxygen] = [carbon + offset, oxygen + offset];
  mechanism.applyStep(STEPS.hydrideTransfer, { oxygen, carbon, hydrogen, acceptor, acceptorOxygen });
  const base = { atomId: acceptorOxygen, name: 'the alkoxide' };
  deprotonate(mechanism, hydroxylId, { base, site: 'the acid’s oxygen', purpose: PURPOSES.carboxylate });
  neutralizeAnions(mechanism, molecule);
  return [acceptor, acceptorOxygen];
}

function findCannizzaroTraps(reaction: SiteReaction, alcoholOxygenId: AtomId): TrapCandidate[] {
  const { context, mechanism, site } = reaction;
  const [carbonId, oxygenId] = site.atomIds;
  const acid = getFragment(mechanism.molecule, carbonId);
  const alcohol = getFragment(mechanism.molecule, alcoholOxygenId);
  const [hydroxylId] = getNeighborIds(acid, carbonId, 'O').filter((id) => id !== oxygenId);
  const hydrates = rewriteMolecule(context.molecule, {
    bonds: [[carbonId, oxygenId, 1]],
    substituents: [[carbonId, 'O']],
  });
  const esters = rewriteMolecule(joinFragments([acid, alcohol]), {
    bonds: [
      [carbonId, hydroxylId, 0],
      [carbonId, alcoholOxygenId, 1],
    ],
    discardedAtomIds: [hydroxylId],
  });
  return [
    { ...buildSiteTrap(TEXT.traps.acidOnly, reaction, [acid]), isIncompleteAnswer: true },
    buildSiteTrap(TEXT.traps.hydrate, reaction, hydrates),
    buildSiteTrap(TEXT.traps.ester, reaction, esters),
    { ...buildSiteTrap(TEXT.traps.alcoholOnly, reaction, [alcohol]), isIncompleteAnswer: true },
  ];
}

/** The rules cover one aldehyde without an α-hydrogen, with no group that hot hydroxide attacks first. */
export const applyCannizzaro: Transform = (context) => {
  const { molecule, sites, groups } = context;
  const [site] = sites;
  const hasAlphaHydrogen = getNeighborIds(molecule, site.atomIds[0], 'C').some(
    (id) => getHydrogenIds(molecule, id).length > 0,
  );
  const spectators = filterGroups(groups, 'alkane', 'arene', 'heteroarene', 'arylEther', 'arylHalide');
  if (hasAlphaHydrogen || groups.length > spectators.length + 1) return NOT_APPLICABLE;
  const reaction = startReaction(context, site);
  const retainedAtomIds = disproportionate(reaction);
  return {
    status: 'reacted',
    reactionId: 'cannizzaro',
    mechanisms: [reaction.mechanism],
    claimedGroups: filterGroups(groups, 'heteroarene'),
    retainedAtomIds,
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.summary,
        labelIds: ['cannizzaro'],
        factors: [buildIntermediateFactor(TEXT.factor, reaction, 0)],
      }),
    findTraps: () => findCannizzaroTraps(reaction, retainedAtomIds[1]),
  };
};
