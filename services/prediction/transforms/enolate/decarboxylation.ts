import { GROUP_NAMES } from '../../../../data/groupKinds';
import { hasTrait } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/enolate.json';
import TEXT from '../../../../data/text/enolate.json';
import { sortBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { classifyGroups } from '../../../chemistry/groups/classifyGroups';
import { filterGroups, type FunctionalGroup, isSameGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  getBondOrder,
  getFragment,
  getHydrogenIds,
  getNeighborIds,
  hasAtom,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { isBridgehead } from '../../../chemistry/rings';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { tautomerizeEnol } from '../../mechanism/protonTransfers';
import { getCarbonylReactivity } from '../../selectivity/carbonylReactivity';
import type { TransformContext, TransformResult, TrapCandidate } from '../../types';
import { createTrapBuilder } from './enolateSteps';

interface BetaCarbonylAcid {
  acid: FunctionalGroup;
  alphaId: AtomId;
  /** The carbonyl group that accepts the proton. */
  partner: FunctionalGroup;
}

/** Returns the acids with a β carbonyl, those with the most basic partner first, independent of atom order. */
function findBetaCarbonylAcids(molecule: Molecule): BetaCarbonylAcid[] {
  const groups = classifyGroups(molecule);
  const partners = filterGroups(groups, 'ketone', 'aldehyde', 'carboxylicAcid', 'ester', 'amide');
  const candidates = filterGroups(groups, 'carboxylicAcid').flatMap((acid) =>
    getNeighborIds(molecule, acid.atomIds[0], 'C')
      .filter((alphaId) => isSp3Carbon(molecule, alphaId))
      .flatMap((alphaId) =>
        partners
          .filter((partner) => partner !== acid && getBondOrder(molecule, alphaId, partner.atomIds[0]) > 0)
          .map((partner) => ({ acid, alphaId, partner })),
      ),
  );
  const bySymmetry = sortBy(candidates, ({ alphaId }) => getSymmetryClasses(molecule)[alphaId]);
  return sortBy(bySymmetry, ({ partner }) => -getCarbonylReactivity(partner));
}

function loseCarbonDioxide(molecule: Molecule, { acid, alphaId: alpha, partner }: BetaCarbonylAcid): Mechanism {
  const [carboxyl, , hydroxyl] = acid.atomIds;
  const [carbon, oxygen] = partner.atomIds;
  const mechanism = new Mechanism(molecule);
  mechanism.applyStep(STEPS.decarboxylation, {
    carboxyl,
    hydroxyl,
    alpha,
    carbon,
    oxygen,
    hydrogen: getHydrogenIds(molecule, hydroxyl)[0],
  });
  return mechanism;
}

function removeCarboxylGroups(molecule: Molecule, acids: readonly FunctionalGroup[]): Molecule[] {
  const carbonIds = acids.map(({ atomIds }) => atomIds[0]);
  const bonds = carbonIds.flatMap((carbonId) =>
    getNeighborIds(molecule, carbonId, 'C').map((id) => [carbonId, id, 0] as const),
  );
  return rewriteMolecule(molecule, { bonds, discardedAtomIds: carbonIds });
}

function findDecarboxylationTraps(
  { molecule, reagent }: TransformContext,
  site: BetaCarbonylAcid,
  keptAcids: readonly FunctionalGroup[],
): TrapCandidate[] {
  const buildTrap = createTrapBuilder({ partner: GROUP_NAMES[site.partner.kind] });
  const { traps } = TEXT.decarboxylation;
  const remoteAcids = keptAcids.filter((acid) => acid !== site.partner);
  return [
    ...(hasTrait(reagent, 'acidic') ? [buildTrap(traps.acidKept, [molecule])] : []),
    ...(remoteAcids.length > 0 ? [buildTrap(traps.wrongAcid, removeCarboxylGroups(molecule, remoteAcids))] : []),
    ...(keptAcids.length > 0
      ? [buildTrap(traps.everyAcid, removeCarboxylGroups(molecule, [site.acid, ...keptAcids]))]
      : []),
    buildTrap(traps.enol, loseCarbonDioxide(molecule, site)),
    ...(hasTrait(reagent, 'acidic') ? [] : [buildTrap(traps.noReaction, [molecule])]),
  ];
}

/** On heating, other acids close anhydrides, lactones or lactams, and a nitrile or nitro group may assist the loss. */
function judgePlainAcids({ reagent, sites, groups }: TransformContext): TransformResult {
  if (hasTrait(reagent, 'acidic')) return { status: 'not_applicable' };
  const hasPartner =
    sites.length > 1 || filterGroups(groups, 'alcohol', 'amine', 'amide', 'nitrile', 'nitro').length > 0;
  return hasPartner ? { status: 'unsupported' } : { status: 'inert', reason: TEXT.inert.noBetaCarbonyl };
}

/** An acid with a carbonyl group at its β carbon loses CO₂ through a cyclic transition state. */
export function applyDecarboxylation(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, groups } = context;
  const isAcidic = hasTrait(reagent, 'acidic');
  // Hot aqueous acid hydrolyzes these groups in earlier passes.
  if (isAcidic && filterGroups(groups, 'ester', 'amide', 'nitrile', 'acetal', 'carboxylate', 'enolate').length > 0)
    return { status: 'not_applicable' };
  const candidates = findBetaCarbonylAcids(molecule).filter(({ acid }) => sites.includes(acid));
  if (candidates.length === 0) return judgePlainAcids(context);
  const site = candidates.find(({ alphaId }) => !isBridgehead(molecule, alphaId));
  if (!site) return { status: 'inert', reason: TEXT.inert.bridgeheadAcid };
  const [carbon, oxygen] = site.partner.atomIds;
  const mechanism = loseCarbonDioxide(molecule, site);
  if (isAcidic) tautomerizeEnol(mechanism, [site.alphaId, carbon, oxygen], 'acid');
  else
    mechanism.applyStep(STEPS.tautomerization, {
      alpha: site.alphaId,
      carbon,
      oxygen,
      hydrogen: getHydrogenIds(mechanism.molecule, oxygen)[0],
    });
  const unstableAcids = findBetaCarbonylAcids(mechanism.molecule).map(({ acid }) => acid);
  const fragment = getFragment(molecule, site.alphaId);
  const keptAcids = filterGroups(groups, 'carboxylicAcid').filter(
    (acid) =>
      acid !== site.acid &&
      hasAtom(fragment, acid.atomIds[0]) &&
      !unstableAcids.some((other) => isSameGroup(other, acid)),
  );
  const values = { partner: GROUP_NAMES[site.partner.kind] };
  const { decarboxylation } = TEXT;
  const annotations = [
    { atomId: site.alphaId, text: 'α' },
    { atomId: carbon, text: 'β' },
  ];
  return {
    status: 'reacted',
    reactionId: 'decarboxylation',
    mechanisms: [mechanism],
    extent: 'exhaustive',
    claimedGroups: keptAcids,
    explain: () => ({
      summary: fillText(decarboxylation.summary, values),
      factors: [
        buildFactor(
          decarboxylation.cyclicTransfer,
          values,
          buildMoleculeFigure(molecule, [...site.acid.atomIds, site.alphaId, carbon, oxygen], annotations),
        ),
        ...(keptAcids.length > 0
          ? [
              buildFactor(
                decarboxylation.keptAcid,
                values,
                buildMoleculeFigure(
                  mechanism.molecule,
                  keptAcids.flatMap(({ atomIds }) => atomIds),
                ),
              ),
            ]
          : []),
      ],
      labelIds: ['decarboxylation'],
    }),
    findTraps: () => findDecarboxylationTraps(context, site, keptAcids),
  };
}
