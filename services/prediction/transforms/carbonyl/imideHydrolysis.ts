import { hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/carbonylAcyl.json';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getNeighborIds, isSp3Carbon } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { HYDRONIUM, WATER } from '../../mechanism/protonTransfers';
import type { Transform, TrapCandidate } from '../../types';
import { addUnderAcid, AQUEOUS_ACID, expelUnderAcid, restoreCarbonyl } from './acidCatalysis';
import { cleaveWithAnion, substituteUnderAcid } from './acylSteps';
import { neutralizeAnions, toElectrophile } from './additionSteps';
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

/** Returns the amide that remains once the first C–N bond of `imide` has broken. */
function getRemainingAmide({ atomIds: [, , nitrogenId, carbonId, oxygenId] }: FunctionalGroup): FunctionalGroup {
  return { kind: 'amide', atomIds: [carbonId, oxygenId, nitrogenId] };
}

function hydrolyzeInBase(reaction: SiteReaction): void {
  const { context, mechanism, site } = reaction;
  cleaveWithAnion(reaction, { ...site, atomIds: site.atomIds.slice(0, 3) });
  cleaveWithAnion(reaction, getRemainingAmide(site));
  neutralizeAnions(mechanism, context.molecule);
}

function hydrolyzeInAcid(reaction: SiteReaction): void {
  const { mechanism, site } = reaction;
  addUnderAcid(mechanism, toElectrophile(site), { nucleophile: WATER, ...AQUEOUS_ACID });
  expelUnderAcid(
    mechanism,
    { atomIds: site.atomIds, leavingGroup: 'an amide' },
    { acid: HYDRONIUM, site: 'ring nitrogen' },
  );
  restoreCarbonyl(mechanism, site.atomIds[1], WATER);
  substituteUnderAcid({ ...reaction, site: getRemainingAmide(site) });
}

/** The last step of the Gabriel synthesis. The rules cover one symmetrical N-alkyl imide. */
export const applyImideHydrolysis: Transform = (context) => {
  const { molecule, sites } = context;
  const [site] = sites;
  const [carbonId, , nitrogenId, otherCarbonId] = site.atomIds;
  const alkylId = getNeighborIds(molecule, nitrogenId).find((id) => isSp3Carbon(molecule, id));
  if (sites.length > 1 || alkylId === undefined || !areEquivalentAtoms(molecule, carbonId, otherCarbonId))
    return UNSUPPORTED;
  const reaction = startReaction(context, site);
  if (hasTrait(context.reagent, 'acidic')) hydrolyzeInAcid(reaction);
  else hydrolyzeInBase(reaction);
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
