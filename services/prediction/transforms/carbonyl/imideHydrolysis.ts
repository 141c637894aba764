import TEXT from '../../../../data/text/carbonylAcyl.json';
import { type AtomId, getNeighborIds, isSp3Carbon } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import type { Transform, TrapCandidate } from '../../types';
import { cleaveWithAnion } from './acylSteps';
import { neutralizeAnions } from './additionSteps';
import {
  buildExplanation,
  buildSiteFactor,
  buildSiteTrap,
  rewriteProducts,
  type SiteReaction,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

function findImideTraps(reaction: SiteReaction, alkylId: AtomId): TrapCandidate[] {
  const { molecule } = reaction.context;
  const [carbonId, , nitrogenId] = reaction.site.atomIds;
  const buildCleavageTrap = (text: typeof TEXT.imide.traps.halfway, attackedId: AtomId): TrapCandidate =>
    buildSiteTrap(
      text,
      reaction,
      rewriteMolecule(molecule, { bonds: [[attackedId, nitrogenId, 0]], substituents: [[attackedId, 'O']] }),
    );
  return [
    buildCleavageTrap(TEXT.imide.traps.halfway, carbonId),
    buildCleavageTrap(TEXT.imide.traps.displaced, alkylId),
    buildSiteTrap(
      TEXT.imide.traps.allBonds,
      reaction,
      rewriteProducts(reaction, {
        bonds: [[alkylId, nitrogenId, 0]],
        substituents: [[alkylId, 'O']],
        discardedAtomIds: [nitrogenId],
      }),
    ),
  ];
}

/** The last step of the Gabriel synthesis. The rules cover one symmetrical N-alkyl imide. */
export const applyImideHydrolysis: Transform = (context) => {
  const { molecule, sites } = context;
  const [site] = sites;
  const [carbonId, oxygenId, nitrogenId, otherCarbonId, otherOxygenId] = site.atomIds;
  const alkylId = getNeighborIds(molecule, nitrogenId).find((id) => isSp3Carbon(molecule, id));
  if (sites.length > 1 || alkylId === undefined || !areEquivalentAtoms(molecule, carbonId, otherCarbonId))
    return UNSUPPORTED;
  const reaction = startReaction(context, site);
  cleaveWithAnion(reaction, { kind: 'imide', atomIds: [carbonId, oxygenId, nitrogenId] });
  cleaveWithAnion(reaction, { kind: 'amide', atomIds: [otherCarbonId, otherOxygenId, nitrogenId] });
  neutralizeAnions(reaction.mechanism, molecule);
  return {
    status: 'reacted',
    reactionId: 'imide_hydrolysis',
    mechanisms: [reaction.mechanism],
    claimedGroups: sites,
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.imide.summary,
        labelIds: ['gabrielSynthesis', 'hydrolysis'],
        factors: [buildSiteFactor(TEXT.imide.factor, reaction)],
      }),
    findTraps: () => findImideTraps(reaction, alkylId),
  };
};
