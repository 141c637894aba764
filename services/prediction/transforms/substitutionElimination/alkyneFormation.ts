import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/substitutionElimination.json';
import TEXT from '../../../../data/text/substitutionEliminationAlkynes.json';
import { isDefined, uniqueBy } from '../../../../utils/collections';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, type AtomPair, findPiPartnerId, getHydrogenIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, protonate } from '../../mechanism/protonTransfers';
import { rankCandidates } from '../../selectivity/rankCandidates';
import type { Transform, TransformContext, TrapCandidate } from '../../types';
import { findBetaSites } from './betaSites';
import { eliminate, getSiteKey } from './elimination';
import { describeSubstrate, type Substrate } from './substrate';

/** A vinyl halide, drawn or just formed, and the two carbons that become the triple bond. */
interface Route {
  start: Mechanism;
  halide: Substrate;
  /** The carbon of the C=C that loses a hydrogen. */
  betaId: AtomId;
}

function getTripleBond({ halide, betaId }: Route): AtomPair {
  return [halide.carbonId, betaId];
}

/** Eliminates `first` toward each carbon that lets `second` leave from the same bond. */
function findDihalideRoutes({ molecule, reagent }: TransformContext, first: Substrate, second: Substrate): Route[] {
  const isGeminal = first.carbonId === second.carbonId;
  const conditions = {
    start: new Mechanism(molecule),
    base: getSpecies(reagent, 'base'),
    leavingGroup: first.leavingGroup,
    control: 'smallBase',
  } as const;
  const sites = findBetaSites(first).filter((site) => isGeminal || site.betaId === second.carbonId);
  return uniqueBy(sites, getSiteKey).map((site) => ({
    start: eliminate(conditions, site),
    halide: second,
    betaId: isGeminal ? site.betaId : first.carbonId,
  }));
}

function findRoutes(context: TransformContext): Route[] {
  const { molecule, sites } = context;
  const [first, second] = sites.map(({ atomIds }) => describeSubstrate(molecule, atomIds));
  if (sites.length === 2 && sites.every(({ kind }) => kind === 'alkylHalide'))
    return findDihalideRoutes(context, first, second);
  const betaId = sites.length === 1 ? findPiPartnerId(molecule, first.carbonId) : undefined;
  return betaId === undefined ? [] : [{ start: new Mechanism(molecule), halide: first, betaId }];
}

function isFeasible(route: Route): boolean {
  const { molecule } = route.start;
  return getHydrogenIds(molecule, route.betaId).length > 0 && !findSmallestRing(molecule, getTripleBond(route));
}

function findTerminalCarbonId({ start: { molecule }, halide, betaId }: Route): AtomId | undefined {
  if (getHydrogenIds(molecule, betaId).length === 2) return betaId;
  return getHydrogenIds(molecule, halide.carbonId).length === 1 ? halide.carbonId : undefined;
}

function formTripleBond(route: Route, reagent: Reagent): Mechanism {
  const { halide, betaId } = route;
  const mechanism = route.start.clone();
  const base = getSpecies(reagent, 'base');
  const [baseId] = mechanism.addSpecies(base.smiles);
  const [hydrogen] = getHydrogenIds(mechanism.molecule, betaId);
  mechanism.applyStep(
    STEPS.vinylElimination,
    { base: baseId, hydrogen, beta: betaId, carbon: halide.carbonId, leavingGroup: halide.leavingId },
    { base: base.name, leavingGroup: halide.leavingGroup },
  );
  const terminalId = findTerminalCarbonId(route);
  if (terminalId !== undefined) {
    deprotonate(mechanism, terminalId, { base, site: 'the alkyne carbon', purpose: TEXT.deprotonation });
    protonate(mechanism, terminalId, { acid: getSpecies(reagent, 'acid'), site: 'acetylide', purpose: TEXT.workup });
  }
  return mechanism;
}

function findTraps({ molecule, sites }: TransformContext, route: Route): TrapCandidate[] {
  const halogenIds = sites.map(({ atomIds }) => atomIds[1]);
  const removedBonds = sites.map(({ atomIds }) => [atomIds[0], atomIds[1], 0] as const);
  const alkene = rewriteMolecule(molecule, {
    bonds: [...removedBonds, [...getTripleBond(route), 2]],
    discardedAtomIds: halogenIds,
  });
  const amine = rewriteMolecule(molecule, {
    bonds: removedBonds,
    substituents: sites.map(({ atomIds }) => [atomIds[0], 'N'] as const),
    discardedAtomIds: halogenIds,
  });
  const isGeminal = sites.length === 2 && sites[0].atomIds[0] === sites[1].atomIds[0];
  const vinylHalide = route.start.steps.length > 0 ? route.start : [];
  return [
    buildTrap(
      TEXT.vinylHalideTrap,
      {},
      { source: vinylHalide, occurrence: 'not_formed', alternativeReagentId: 'koh_etoh_heat' },
    ),
    buildTrap(TEXT.alkeneTrap, {}, { source: alkene, occurrence: 'not_formed' }),
    buildTrap(TEXT.amineTrap, {}, { source: isGeminal ? [] : amine, occurrence: 'not_formed' }),
  ];
}

export const applyAlkyneFormation: Transform = (context) => {
  const { molecule, reagent, sites, groups } = context;
  const { favored, disfavored } = rankCandidates(findRoutes(context).filter(isFeasible), [
    { feature: 'terminal', getScore: (route) => Number(findTerminalCarbonId(route) !== undefined) },
  ]);
  if (favored.length !== 1) return { status: 'unsupported' };
  const [route] = favored;
  const tripleBond = getTripleBond(route);
  const mechanism = formTripleBond(route, reagent);
  const text = sites.length === 2 ? TEXT.dihalide : TEXT.vinylHalide;
  return {
    status: 'reacted',
    reactionId: 'alkyne_from_dihalide',
    mechanisms: [mechanism],
    claimedGroups: filterGroups(groups, 'alkene', 'conjugatedAlkene', 'michaelAcceptor').filter(({ atomIds }) =>
      tripleBond.every((atomId) => atomIds.includes(atomId)),
    ),
    explain: () => {
      const productFigure = buildMoleculeFigure(mechanism.molecule, tripleBond);
      const terminalText = disfavored.length > 0 ? TEXT.terminalPosition : TEXT.terminalWorkup;
      const isTerminal = findTerminalCarbonId(route) !== undefined;
      return {
        summary: text.summary,
        factors: [
          buildFactor(text, {}, buildMoleculeFigure(molecule, tripleBond)),
          isTerminal ? buildFactor(terminalText, {}, productFigure) : undefined,
        ].filter(isDefined),
        labelIds: ['alkyneFormation', 'e2'],
      };
    },
    findTraps: () => [
      ...disfavored.map(({ candidate }) =>
        buildTrap(TEXT.internalTrap, {}, { source: formTripleBond(candidate, reagent), occurrence: 'minor' }),
      ),
      ...findTraps(context, route),
    ],
  };
};
