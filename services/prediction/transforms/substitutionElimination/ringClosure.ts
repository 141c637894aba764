import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationEthers.json';
import { fillText, spellCount } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import type { AtomId } from '../../../chemistry/molecule';
import { findShortestPath, findSmallestRing } from '../../../chemistry/rings';
import { getRingFace } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDROXIDE } from '../../mechanism/protonTransfers';
import type { Transform, TransformContext, TrapCandidate } from '../../types';
import { findBetaSites } from './betaSites';
import {
  type Attack,
  displace,
  explainInversion,
  findRetentionTraps,
  getAttackTextValues,
  getEpimers,
  getInversionLabelIds,
  hasConfiguration,
} from './displacement';
import { planElimination } from './elimination';
import { describeSubstrate, getSubstrateTextValues, type Substrate } from './substrate';

const EPOXIDE_RING_SIZE = 3;
const LARGEST_RING_SIZE = 6;

interface Closure {
  substrate: Substrate;
  hydroxyl: FunctionalGroup;
  /** The atoms of the new ring, from the oxygen to the carbon that it attacks. */
  path: AtomId[];
}

/** Returns each pair of an OH and a leaving group that a strong base could join into a ring of three to six atoms. */
export function findClosures({ molecule, reagent, sites, groups }: TransformContext): Closure[] {
  if (!hasTrait(reagent, 'strongBase')) return [];
  return sites.flatMap(({ atomIds }) =>
    filterGroups(groups, 'alcohol', 'phenol').flatMap((hydroxyl) => {
      const path = findShortestPath(molecule, [hydroxyl.atomIds[1], atomIds[0]]) ?? [];
      const isFeasible = path.length >= EPOXIDE_RING_SIZE && path.length <= LARGEST_RING_SIZE;
      return isFeasible ? [{ substrate: describeSubstrate(molecule, atomIds), hydroxyl, path }] : [];
    }),
  );
}

function canAttackFromBack({ substrate, hydroxyl, path }: Closure): boolean {
  const { molecule, carbonId, leavingId, cation } = substrate;
  const isEpoxide = path.length === EPOXIDE_RING_SIZE;
  if (cation.degree === 3 && !isEpoxide) return false;
  if (hydroxyl.kind === 'phenol')
    return path.length >= 5 && path.filter((atomId) => findSmallestRing(molecule, [atomId, path[1]])).length === 2;
  const ring = findSmallestRing(molecule, [path[1], carbonId]);
  if (!ring) return true;
  const oxygenFace = getRingFace(molecule, ring, [path[1], path[0]]);
  return oxygenFace === undefined || oxygenFace !== getRingFace(molecule, ring, [carbonId, leavingId]);
}

function findOpenChainTraps({ molecule, reagent }: TransformContext, attack: Attack, path: AtomId[]): TrapCandidate[] {
  const { substrate } = attack;
  const start = new Mechanism(molecule);
  const nucleophile = reagent.species.nucleophile;
  const base = reagent.species.base ?? HYDROXIDE;
  const values = { ...getAttackTextValues(attack), base: base.name };
  const sites = findBetaSites(substrate).filter(({ betaId }) => betaId !== path[1]);
  const conditions = { start, base, leavingGroup: substrate.leavingGroup, control: 'smallBase' } as const;
  return [
    buildTrap(TEXT.closure.substitutionTrap, values, {
      source: nucleophile ? displace({ start, substrate, nucleophile }) : [],
      occurrence: 'minor',
    }),
    buildTrap(TEXT.closure.eliminationTrap, values, {
      source: planElimination(conditions, sites)?.mechanisms[0] ?? [],
      occurrence: 'minor',
    }),
    buildTrap(TEXT.closure.alkoxideTrap, values, { source: attack.start, occurrence: 'not_formed' }),
  ];
}

function findWrongCenterTraps({ substrate, path }: Closure, mechanism: Mechanism): TrapCandidate[] {
  const oxygenCarbon = { ...substrate, carbonId: path[1] };
  if (!hasConfiguration(oxygenCarbon) || findSmallestRing(substrate.molecule, [path[1]])) return [];
  const source = getEpimers(oxygenCarbon, mechanism);
  return [
    buildTrap(TEXT.closure.wrongCenterTrap, getSubstrateTextValues(substrate), { source, occurrence: 'not_formed' }),
  ];
}

/** The intramolecular Williamson synthesis, which includes the closure of a halohydrin to an epoxide. */
export const applyRingClosure: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  const closures = findClosures(context);
  if (closures.length === 0) return { status: 'not_applicable' };
  if (closures.length > 1 || sites.length > 1 || !canAttackFromBack(closures[0])) return { status: 'unsupported' };
  const [{ substrate, hydroxyl, path }] = closures;
  const base = getSpecies(reagent, 'base');
  const start = new Mechanism(molecule);
  deprotonate(start, path[0], { base, site: 'the OH', purpose: TEXT.closure.purpose });
  const attack = { start, substrate, nucleophile: { atomId: path[0], name: 'the oxygen anion' } };
  const mechanism = displace(attack);
  const isEpoxide = path.length === EPOXIDE_RING_SIZE;
  return {
    status: 'reacted',
    reactionId: isEpoxide ? 'halohydrin_closure' : 'intramolecular_williamson',
    mechanisms: [mechanism],
    claimedGroups: [...sites, hydroxyl],
    explain: () => {
      const values = { ...getAttackTextValues(attack), base: base.name, ringSize: spellCount(path.length) };
      return {
        summary: fillText(TEXT.closure.summary, values),
        factors: [
          buildFactor(TEXT.closure.factor, values, buildMoleculeFigure(molecule, path)),
          ...explainInversion(attack, mechanism),
        ],
        labelIds: ['cyclicEtherFormation', 'sn2', ...getInversionLabelIds(substrate)],
      };
    },
    findTraps: () => [
      // Retention on a ring would give a trans-fused product, which nobody draws.
      ...(findSmallestRing(molecule, [substrate.carbonId]) ? [] : findRetentionTraps(attack, mechanism)),
      ...findWrongCenterTraps(closures[0], mechanism),
      ...findOpenChainTraps(context, attack, path),
    ],
  };
};
