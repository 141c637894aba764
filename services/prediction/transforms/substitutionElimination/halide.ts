import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationHalides.json';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getBondOrder, getHydrogenIds } from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { findShortestPath, findSmallestRing } from '../../../chemistry/rings';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getLeavingGroupAbility } from '../../selectivity/leavingGroupAbility';
import { rankCandidates } from '../../selectivity/rankCandidates';
import { addSiteChoice, type SiteChoice } from '../../selectivity/siteChoice';
import type { Transform, TransformContext, TransformResult } from '../../types';
import { cyclizeAmine } from './amineCyclization';
import { displace } from './displacement';
import { eliminateHalide } from './halideE2';
import { choosePathway, getReactiveAtom, type Pathway } from './halidePathway';
import { substituteHalide } from './halideSn2';
import { findClosures } from './ringClosure';
import { solvolyzeHalide } from './solvolysis';
import { describeSubstrate, getSn2Reactivity, getSubstrateTextValues, type Substrate } from './substrate';

interface Candidate extends Substrate {
  pathway: Pathway;
}

const UNSUPPORTED: TransformResult = { status: 'unsupported' };
const LARGEST_FAVORED_RING_SIZE = 6;

function getReactivity(candidate: Candidate): number {
  const { kind } = candidate.pathway;
  return kind === 'solvolysis' || kind === 'e2' ? candidate.cation.score : getSn2Reactivity(candidate);
}

function getAbility({ molecule, leavingId }: Substrate): number {
  return getLeavingGroupAbility(molecule, leavingId);
}

function runPathway(context: TransformContext, candidate: Candidate): TransformResult {
  const { pathway } = candidate;
  switch (pathway.kind) {
    case 'sn2':
      return substituteHalide(context, candidate, pathway.cause);
    case 'e2':
      return eliminateHalide(context, candidate, pathway.cause);
    case 'solvolysis':
      return solvolyzeHalide(context, candidate);
    case 'inert': {
      const nucleophile = getSpecies(context.reagent, 'nucleophile').name;
      const values = { ...getSubstrateTextValues(candidate), nucleophile };
      return { status: 'inert', reason: fillText(TEXT.inert[pathway.cause], values) };
    }
    case 'unsupported':
      return UNSUPPORTED;
  }
}

/** Whether a second reactive site can change the course of the reaction at the first. */
function interferes({ molecule, reagent }: TransformContext, first: Candidate, second: Candidate): boolean {
  const carbonIds = [first.carbonId, second.carbonId] as const;
  const carbonCount = findShortestPath(molecule, carbonIds)?.length ?? Infinity;
  const isVicinal = carbonCount === 2;
  if (hasTrait(reagent, 'strongBase') && first.pathway.kind !== second.pathway.kind) return true;
  if (first.pathway.kind === 'solvolysis') return isVicinal;
  if (first.pathway.kind === 'e2') {
    const isOrdered = findSmallestRing(molecule, carbonIds) || areEquivalentAtoms(molecule, ...carbonIds);
    // In a 1,3-dihalide, the first C=C makes the second halide allylic and changes its pathway.
    return carbonCount === 3 || (isVicinal && !isOrdered);
  }
  const nucleophile = getSpecies(reagent, 'nucleophile');
  const { id, element } = getReactiveAtom(nucleophile);
  const canAttackTwice = getHydrogenIds(parseBundledSmiles(nucleophile.smiles), id).length > 0;
  // Iodide eliminates both halogens of a vicinal dihalide.
  const hasSideReaction = (isVicinal && element === 'I') || (canAttackTwice && carbonCount < LARGEST_FAVORED_RING_SIZE);
  return hasSideReaction || getAbility(second) > getAbility(first);
}

function findSparedCause(favoredCandidate: Candidate, spared: FunctionalGroup): keyof typeof TEXT.sites {
  if (spared.kind === 'arylHalide' || spared.kind === 'vinylHalide' || spared.kind === 'alkylFluoride')
    return spared.kind;
  const rival = describeSubstrate(favoredCandidate.molecule, spared.atomIds);
  const isEquallyReactive =
    getReactivity({ ...rival, pathway: favoredCandidate.pathway }) === getReactivity(favoredCandidate);
  if (isEquallyReactive && getAbility(rival) < getAbility(favoredCandidate)) return 'leavingGroup';
  return favoredCandidate.pathway.kind === 'solvolysis' ? 'cation' : 'access';
}

function compareSites(
  { molecule, reagent }: TransformContext,
  favoredCandidate: Candidate,
  spared: FunctionalGroup,
): SiteChoice {
  const text = TEXT.sites[findSparedCause(favoredCandidate, spared)];
  const rival = describeSubstrate(molecule, spared.atomIds);
  const nucleophile = getSpecies(reagent, 'nucleophile');
  const values = {
    ...getSubstrateTextValues(favoredCandidate),
    nucleophile: nucleophile.name,
    rivalLeavingGroup: rival.leavingGroup,
  };
  const marks = [
    { atomId: favoredCandidate.leavingId, text: TEXT.siteMarks.leaves },
    { atomId: rival.leavingId, text: TEXT.siteMarks.stays },
  ];
  return {
    explain: () =>
      buildFactor(text, values, buildMoleculeFigure(molecule, [favoredCandidate.leavingId, rival.leavingId], marks)),
    findTraps: () => {
      const start = new Mechanism(molecule);
      const replaceRival = (before: Mechanism): Mechanism => displace({ start: before, substrate: rival, nucleophile });
      const doubleTrap = buildTrap({ title: TEXT.traps.bothSitesTitle, reason: text.trapReason }, values, {
        source:
          spared.kind === 'arylHalide'
            ? replaceRival(displace({ start, substrate: favoredCandidate, nucleophile }))
            : [],
        occurrence: 'not_formed',
      });
      const otherSiteTrap = buildTrap({ title: TEXT.traps.otherSiteTitle, reason: text.trapReason }, values, {
        source: replaceRival(start),
        occurrence: 'not_formed',
      });
      return [doubleTrap, otherSiteTrap];
    },
  };
}

/** A C=O on the next carbon activates the leaving group, so it does not react itself. */
function findActivatingCarbonyls({ molecule, groups }: TransformContext, { carbonId }: Substrate): FunctionalGroup[] {
  return filterGroups(groups, 'ketone').filter(({ atomIds }) => getBondOrder(molecule, atomIds[0], carbonId) > 0);
}

/** SN1, SN2, E1 and E2 of alkyl halides and sulfonates. */
export const applyHalideReaction: Transform = (context) => {
  const { molecule, reagent, sites, groups } = context;
  if (findClosures(context).length > 0) return { status: 'not_applicable' };
  const cyclization = cyclizeAmine(context);
  if (cyclization) return cyclization;
  const candidates = sites.map(({ atomIds }): Candidate => {
    const substrate = describeSubstrate(molecule, atomIds);
    return { ...substrate, pathway: choosePathway(substrate, reagent) };
  });
  const reactive = candidates.filter(({ pathway }) => pathway.kind !== 'inert');
  if (reactive.length === 0) return runPathway(context, candidates[0]);
  const { favored, disfavored } = rankCandidates(reactive, [
    { feature: 'reactivity', getScore: getReactivity },
    { feature: 'leavingGroup', getScore: getAbility },
  ]);
  const [favoredCandidate] = favored;
  const isE2 = favoredCandidate.pathway.kind === 'e2';
  const repeats = reactive.length > 1 && (isE2 || disfavored.length === 0);
  if (reactive.some((other) => other !== favoredCandidate && interferes(context, favoredCandidate, other)))
    return UNSUPPORTED;
  if (favored.length > 1 && !repeats) return UNSUPPORTED;

  const result = runPathway(context, favoredCandidate);
  if (result.status !== 'reacted') return result;
  const claimedGroups = [...(result.claimedGroups ?? []), ...findActivatingCarbonyls(context, favoredCandidate)];
  if (repeats) return { ...result, claimedGroups, extent: 'everyGroup' };
  const spared = [...sites, ...filterGroups(groups, 'arylHalide', 'vinylHalide', 'alkylFluoride')].find(
    ({ atomIds }) => atomIds[1] !== favoredCandidate.leavingId,
  );
  return addSiteChoice(
    { ...result, claimedGroups },
    spared && !isE2 ? compareSites(context, favoredCandidate, spared) : undefined,
  );
};
