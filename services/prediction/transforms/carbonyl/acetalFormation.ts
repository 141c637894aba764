import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/carbonylCondensation.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getAtom, getConnectedAtomIds, getElement } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findShortestPath, findSmallestRing } from '../../../chemistry/rings';
import type { Participant } from '../../mechanism/protonTransfers';
import type { Transform, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { addUnderAcid, captureCation, expelUnderAcid, getMedium } from './acidCatalysis';
import { toElectrophile } from './additionSteps';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildSiteTrap,
  CARBON_PI_KINDS,
  explainFaces,
  explainSparedAlkene,
  explainSparedCarbonyl,
  findSingleSite,
  rewriteProducts,
  type SiteReaction,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

/** The atom counts of the rings that a hydroxy aldehyde or ketone closes on its own. */
export const STABLE_RING_SIZES = [5, 6];
/** The step of `formAcetal` in which water leaves. */
const OXOCARBENIUM_STEP_INDEX = 4;

/** Returns the alcohols that can close a five- or six-membered ring on `carbonId`. */
export function findRingClosingAlcohols({ molecule, groups }: TransformContext, carbonId: AtomId): FunctionalGroup[] {
  return filterGroups(groups, 'alcohol').filter(({ atomIds }) =>
    STABLE_RING_SIZES.includes(findShortestPath(molecule, [carbonId, atomIds[1]])?.length ?? 0),
  );
}

/** Replaces the OH of a hemiacetal, given as [carbon, oxygen bearing H, alkoxy oxygen], with `nucleophile`. */
function convertHemiacetal(
  { context, mechanism }: SiteReaction,
  [carbonId, hydroxylId, alkoxyId]: readonly AtomId[],
  nucleophile: Participant,
): void {
  const { acid, base } = getMedium(context.reagent);
  expelUnderAcid(
    mechanism,
    { atomIds: [carbonId, alkoxyId, hydroxylId], leavingGroup: 'water' },
    { acid, site: 'OH group' },
  );
  captureCation(
    mechanism,
    { atomIds: [carbonId, alkoxyId], name: 'oxocarbenium ion' },
    { nucleophile, base, site: 'the acetal oxygen' },
  );
}

function formGlycoside(context: TransformContext): TransformResult {
  const [site] = context.sites;
  const alcohol = getSpecies(context.reagent, 'nucleophile');
  if (context.sites.length > 1 || !findSmallestRing(context.molecule, [site.atomIds[0], site.atomIds[2]]))
    return UNSUPPORTED;
  const reaction = startReaction(context, site);
  convertHemiacetal(reaction, site.atomIds, alcohol);
  const [carbonId, hydroxylId, ringOxygenId] = site.atomIds;
  const alcohols = filterGroups(context.groups, 'alcohol');
  const findTraps = (): TrapCandidate[] => {
    const allEthers = rewriteProducts(reaction, {
      bonds: alcohols.map(({ atomIds: [id, oxygenId] }) => [id, oxygenId, 0] as const),
      substituents: alcohols.map(({ atomIds: [id] }) => [id, alcohol.smiles] as const),
      discardedAtomIds: alcohols.map(({ atomIds }) => atomIds[1]),
    });
    const retained = rewriteMolecule(context.molecule, {
      bonds: [[carbonId, hydroxylId, 0]],
      substituents: [[carbonId, alcohol.smiles]],
      discardedAtomIds: [hydroxylId],
    });
    const opened = rewriteProducts(reaction, {
      bonds: [[carbonId, ringOxygenId, 0]],
      substituents: [[carbonId, alcohol.smiles]],
    });
    return [
      buildSiteTrap(TEXT.traps.everyHydroxyl, reaction, allEthers),
      {
        ...buildSiteTrap(
          TEXT.traps.oneAnomer,
          reaction,
          getAtom(context.molecule, carbonId).configuration ? retained : [],
        ),
        isIncompleteAnswer: true,
      },
      buildSiteTrap(TEXT.traps.ringOpened, reaction, opened),
    ];
  };
  return {
    status: 'reacted',
    reactionId: 'acetal_formation',
    mechanisms: [reaction.mechanism],
    claimedGroups: [...filterGroups(context.groups, ...CARBON_PI_KINDS), ...alcohols],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.glycoside.summary,
        labelIds: ['acetalFormation'],
        factors: [buildIntermediateFactor(TEXT.glycoside.factor, reaction, 1), ...explainFaces(reaction)],
      }),
    findTraps,
  };
}

function findAcetalTraps(reaction: SiteReaction, isCyclic: boolean): TrapCandidate[] {
  const { context, site } = reaction;
  const { molecule } = context;
  const { smiles } = getSpecies(context.reagent, 'nucleophile');
  const [carbonId, oxygenId] = site.atomIds;
  const wrongSiteTraps = filterGroups(context.groups, 'ketone', 'ester')
    .filter((group) => group !== site)
    .map((group) => {
      const other = startReaction(context, group);
      formAcetal(other);
      return buildSiteTrap(TEXT.traps.wrongCarbonyl, reaction, other.mechanism);
    });
  const ethers = rewriteMolecule(molecule, {
    bonds: [[carbonId, oxygenId, 0]],
    substituents: [[carbonId, smiles]],
    discardedAtomIds: [oxygenId],
  });
  const unclosed = rewriteMolecule(molecule, {
    bonds: [[carbonId, oxygenId, 0]],
    substituents: [
      [carbonId, smiles],
      [carbonId, smiles],
    ],
    discardedAtomIds: [oxygenId],
  });
  return [
    ...wrongSiteTraps,
    buildSiteTrap(
      TEXT.traps.hemiacetal,
      reaction,
      rewriteMolecule(molecule, { bonds: [[carbonId, oxygenId, 1]], substituents: [[carbonId, smiles]] }),
    ),
    buildSiteTrap(TEXT.traps.twoDiols, reaction, isCyclic ? unclosed : []),
    buildSiteTrap(TEXT.traps.ether, reaction, ethers),
  ];
}

/** Returns whether the alcohol is a diol, which closes a ring. */
function formAcetal(reaction: SiteReaction): boolean {
  const { context, mechanism, site } = reaction;
  const alcohol = getSpecies(context.reagent, 'nucleophile');
  const [carbonId] = site.atomIds;
  const alkoxyId = addUnderAcid(mechanism, toElectrophile(site), {
    nucleophile: alcohol,
    ...getMedium(context.reagent),
  });
  const tetheredId = getConnectedAtomIds(mechanism.molecule, alkoxyId, carbonId).find(
    (id) => id !== alkoxyId && getElement(mechanism.molecule, id) === 'O',
  );
  const nucleophile = tetheredId === undefined ? alcohol : { atomId: tetheredId, name: 'the diol’s other OH' };
  convertHemiacetal(reaction, [carbonId, site.atomIds[1], alkoxyId], nucleophile);
  return tetheredId !== undefined;
}

export const applyAcetalFormation: Transform = (context) => {
  if (filterGroups(context.sites, 'hemiacetal').length > 0) return formGlycoside(context);
  const site = findSingleSite(context);
  if (!site) return UNSUPPORTED;
  const reaction = startReaction(context, site);
  const isCyclic = formAcetal(reaction);
  if (!isCyclic && findRingClosingAlcohols(context, site.atomIds[0]).length > 0) return UNSUPPORTED;
  const text = isCyclic ? TEXT.cyclicAcetal : TEXT.acetal;
  return {
    status: 'reacted',
    reactionId: isCyclic ? 'acetal_protection' : 'acetal_formation',
    mechanisms: [reaction.mechanism],
    claimedGroups: filterGroups(context.groups, ...CARBON_PI_KINDS),
    explain: () =>
      buildExplanation(reaction, {
        summary: text.summary,
        labelIds: isCyclic ? ['acetalFormation', 'protectingGroup'] : ['acetalFormation'],
        sparedFactors: [...explainSparedCarbonyl(reaction), ...explainSparedAlkene(reaction)],
        factors: [buildIntermediateFactor(text.factor, reaction, OXOCARBENIUM_STEP_INDEX)],
      }),
    findTraps: () => findAcetalTraps(reaction, isCyclic),
  };
};
