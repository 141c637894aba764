import { hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/enolate.json';
import { sortBy, uniqueBy } from '../../../../utils/collections';
import { fillText, spellCount } from '../../../../utils/text';
import { classifyGroups } from '../../../chemistry/groups/classifyGroups';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import type { Molecule } from '../../../chemistry/molecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { findAcidicSites, isAldehydeOrKetone } from '../../selectivity/acidity';
import { getCarbonylReactivity } from '../../selectivity/carbonylReactivity';
import { rankCandidates } from '../../selectivity/rankCandidates';
import { findRingClosure, isUnstrained, type RingClosure } from '../../selectivity/ringClosure';
import type { Factor, TransformContext, TransformResult } from '../../types';
import {
  addAldol,
  type AldolUnit,
  buildEnoneFactors,
  canDehydrate,
  dehydrateInBase,
  findEnoneTraps,
} from './aldolSteps';
import { filterCarbonylGroups, getHydrogenCount } from './alphaSites';
import { createTrapBuilder } from './enolateSteps';

const LARGEST_TEMPTING_RING_SIZE = 8;

export interface AldolClosure extends AldolUnit {
  acceptor: FunctionalGroup;
  ring: RingClosure;
}

type ClosureFeature = keyof typeof TEXT.closure.factors;

/** Returns each inequivalent way to bond an α carbon to another aldehyde or ketone of the molecule. */
export function findAldolClosures(molecule: Molecule): AldolClosure[] {
  const acceptors = classifyGroups(molecule).filter(isAldehydeOrKetone);
  const donors = findAcidicSites(molecule).filter(({ isAlpha, groups }) => isAlpha && isAldehydeOrKetone(groups[0]));
  const closures = donors.flatMap((donor) =>
    acceptors.flatMap((acceptor) => {
      const ring = findRingClosure(molecule, [donor.atomId, acceptor.atomIds[0]]);
      return ring && ring.atomIds.length <= LARGEST_TEMPTING_RING_SIZE
        ? [{ donor, acceptor, acceptorIds: acceptor.atomIds, ring }]
        : [];
    }),
  );
  return uniqueBy(closures, ({ ring }) => getSymmetryKey(molecule, ring.atomIds));
}

export function hasUnstrainedClosure(closures: readonly AldolClosure[]): boolean {
  return closures.some(({ ring }) => isUnstrained(ring));
}

function runClosure(
  { molecule, reagent }: TransformContext,
  closure: AldolClosure,
): { addition: Mechanism; product: Mechanism } {
  const addition = addAldol(molecule, closure, reagent);
  const isCondensed =
    hasTrait(reagent, 'heated') && !closure.ring.isBridged && canDehydrate(addition.molecule, closure);
  return { addition, product: isCondensed ? dehydrateInBase(addition, closure, reagent) : addition };
}

/** Orders the losing rings as students draw them: unstrained, then large before small, then bridged. */
function getImplausibility(ring: RingClosure): number {
  if (isUnstrained(ring)) return 0;
  return 1 + LARGEST_TEMPTING_RING_SIZE - (ring.isBridged ? 0 : ring.atomIds.length);
}

function getRivalFeature(rival: AldolClosure, feature: ClosureFeature): ClosureFeature {
  if (feature !== 'strain') return feature;
  if (rival.ring.isBridged) return 'bridge';
  return rival.ring.atomIds.length > 6 ? 'distance' : 'strain';
}

function buildClosureFactor(
  context: TransformContext,
  closure: AldolClosure,
  rival?: { candidate: AldolClosure; feature: ClosureFeature },
): Factor {
  const size = spellCount(closure.ring.atomIds.length);
  if (!rival)
    return buildFactor(TEXT.closure.onlyRing, { size }, buildMoleculeFigure(context.molecule, closure.ring.atomIds));
  const [favored, disfavored] = [closure, rival.candidate].map((candidate) => ({
    molecule: runClosure(context, candidate).product.molecule,
    highlightedAtomIds: candidate.ring.atomIds,
  }));
  return buildFactor(
    TEXT.closure.factors[getRivalFeature(rival.candidate, rival.feature)],
    { size, rivalSize: spellCount(rival.candidate.ring.atomIds.length) },
    {
      kind: 'comparison',
      favored: { ...favored, caption: TEXT.closure.captions.favored },
      disfavored: { ...disfavored, caption: TEXT.closure.captions.disfavored },
    },
  );
}

/** The closure of a Michael adduct: a cyclohexenone fused to the ring that held the attacked carbonyl. */
function isRobinsonClosure(molecule: Molecule, { ring, donor, acceptorIds }: AldolClosure): boolean {
  return (
    ring.atomIds.length === 6 &&
    ring.atomIds.includes(donor.groups[0].atomIds[0]) &&
    findSmallestRing(molecule, [acceptorIds[0]]) !== undefined &&
    findSmallestRing(molecule, [donor.atomId]) === undefined
  );
}

export function closeAldolRing(context: TransformContext, closures: readonly AldolClosure[]): TransformResult {
  const { molecule, reagent, groups } = context;
  const { favored, disfavored } = rankCandidates<AldolClosure, ClosureFeature>(closures, [
    { feature: 'strain', getScore: ({ ring }) => Number(isUnstrained(ring)) },
    { feature: 'dehydration', getScore: ({ donor }) => Number(getHydrogenCount(molecule, donor) > 1) },
    { feature: 'electrophile', getScore: ({ acceptor }) => getCarbonylReactivity(acceptor) },
    { feature: 'substitution', getScore: ({ donor }) => -getHydrogenCount(molecule, donor) },
  ]);
  const [closure] = favored;
  const { addition, product } = runClosure(context, closure);
  const isHeated = hasTrait(reagent, 'heated');
  if (favored.length > 1 || getHydrogenCount(molecule, closure.donor) < 2 || (isHeated && product === addition))
    return { status: 'unsupported' };
  const rivals = sortBy(disfavored, ({ candidate }) => getImplausibility(candidate.ring));
  const size = spellCount(closure.ring.atomIds.length);
  const isRobinson = isHeated && isRobinsonClosure(molecule, closure);
  const buildTrap = createTrapBuilder({ size });
  return {
    status: 'reacted',
    reactionId: isRobinson ? 'robinson_annulation' : 'intramolecular_aldol',
    mechanisms: [product],
    claimedGroups: filterCarbonylGroups(groups),
    explain: () => ({
      summary: fillText(isHeated ? TEXT.closure.condensationSummary : TEXT.closure.additionSummary, { size }),
      factors: [
        buildClosureFactor(context, closure, rivals[0]),
        ...(isHeated
          ? buildEnoneFactors(product.molecule, closure)
          : [buildFactor(TEXT.aldol.noHeat, {}, buildMoleculeFigure(product.molecule, closure.acceptorIds))]),
      ],
      labelIds: [
        isRobinson ? 'robinsonAnnulation' : isHeated ? 'aldolCondensation' : 'aldolAddition',
        'intramolecular',
      ],
    }),
    findTraps: () => [
      ...uniqueBy(rivals, ({ candidate, feature }) => getRivalFeature(candidate, feature))
        .slice(0, 2)
        .map(({ candidate, feature }) =>
          buildTrap(TEXT.closure.traps[getRivalFeature(candidate, feature)], runClosure(context, candidate).product),
        ),
      ...(isHeated
        ? [
            buildTrap(TEXT.aldol.traps.addition, addition, 'naoh_h2o'),
            ...findEnoneTraps(addition.molecule, product, closure),
          ]
        : [buildTrap(TEXT.aldol.traps.dehydration, dehydrateInBase(addition, closure, reagent), 'naoh_heat')]),
    ],
  };
}
