import OXIDATION_STEPS from '../../../../data/steps/oxidation.json';
import REDUCTION_STEPS from '../../../../data/steps/reduction.json';
import TEXT from '../../../../data/text/oxidationQuinone.json';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  findPiPartnerId,
  getBondOrder,
  getHydrogenIds,
  getNeighborIds,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { findSmallestRing, isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism, type Roles, type StepTemplateJson } from '../../mechanism/Mechanism';
import type { Transform, TransformContext, TransformResult } from '../../types';
import { buildRewriteTrap, getProducts } from './outcomes';
import { addOxygenAtom } from './oxidationSteps';

const RING_SIZE = 6;
const PARA_INDEX = 3;

/** The order of each ring bond, starting at a carbon that carries oxygen, and of the two C–O bonds. */
const QUINONE_ORDERS = { ring: [1, 2, 1, 1, 2, 1], oxygen: 2 };
const HYDROQUINONE_ORDERS = { ring: [2, 1, 2, 1, 2, 1], oxygen: 1 };

/** Returns the six-membered ring through `carbonId`, starting at that carbon, or an empty list. */
function findRingFrom(molecule: Molecule, carbonId: AtomId): AtomId[] {
  const ring = findSmallestRing(molecule, [carbonId]);
  if (ring?.length !== RING_SIZE) return [];
  const index = ring.indexOf(carbonId);
  return [...ring.slice(index), ...ring.slice(0, index)];
}

function getOxygenIds(molecule: Molecule, ring: readonly AtomId[]): AtomId[] {
  return [ring[0], ring[PARA_INDEX]].flatMap((carbonId) => getNeighborIds(molecule, carbonId, 'O'));
}

/** Returns the ring of a quinone, starting at a carbonyl carbon: every ring carbon has a π bond, two of them to oxygen. */
export function findQuinoneRing({ molecule, groups }: TransformContext): AtomId[] | undefined {
  const ketoneIds = filterGroups(groups, 'ketone').map(({ atomIds }) => atomIds[0]);
  return ketoneIds
    .map((carbonId) => findRingFrom(molecule, carbonId))
    .find(
      (ring) =>
        ring.filter((id) => ketoneIds.includes(id)).length === 2 &&
        ring.every((id) => findPiPartnerId(molecule, id) !== undefined),
    );
}

/** Applies `template` together with the bond changes that bring `ring` to `orders`, from either Kekulé form. */
function applyRingStage(
  mechanism: Mechanism,
  template: StepTemplateJson,
  { ring, orders, roles }: { ring: readonly AtomId[]; orders: typeof QUINONE_ORDERS; roles: Roles },
): void {
  const [firstOxygen, secondOxygen] = getOxygenIds(mechanism.molecule, ring);
  const ringRoles = Object.fromEntries(ring.map((atomId, index) => [`ring${index}`, atomId]));
  const allRoles: Roles = { ...roles, ...ringRoles, firstOxygen, secondOxygen };
  const changeBond = (first: string, second: string, order: number): { roles: string[]; delta: number } => ({
    roles: [first, second],
    delta: order - getBondOrder(mechanism.molecule, allRoles[first], allRoles[second]),
  });
  const ringChanges = [
    ...orders.ring.map((order, index) => changeBond(`ring${index}`, `ring${(index + 1) % RING_SIZE}`, order)),
    changeBond('ring0', 'firstOxygen', orders.oxygen),
    changeBond(`ring${PARA_INDEX}`, 'secondOxygen', orders.oxygen),
  ].filter(({ delta }) => delta !== 0);
  mechanism.applyStep({ ...template, bondChanges: [...(template.bondChanges ?? []), ...ringChanges] }, allRoles);
}

function getSaturatingBonds(ring: readonly AtomId[]): (readonly [AtomId, AtomId, number])[] {
  return [
    [ring[1], ring[2], 1],
    [ring[4], ring[5], 1],
  ];
}

/** Courses differ on whether chromic acid oxidizes a side chain, so only a ring without a benzylic hydrogen is inert. */
function judgePlainRings({ molecule, sites }: TransformContext): TransformResult {
  const hasBenzylicHydrogen = sites
    .flatMap(({ atomIds }) => atomIds)
    .flatMap((id) => getNeighborIds(molecule, id, 'C'))
    .some((id) => isSp3Carbon(molecule, id) && getHydrogenIds(molecule, id).length > 0);
  return hasBenzylicHydrogen || sites.length > 1
    ? { status: 'not_applicable' }
    : { status: 'inert', reason: TEXT.oxidation.plainRing };
}

/** The rules cover one benzene ring whose position para to the OH holds a hydrogen or a second OH. */
export const applyPhenolOxidation: Transform = (context) => {
  const { molecule, groups } = context;
  const sites = filterGroups(context.sites, 'phenol');
  if (sites.length === 0) return judgePlainRings(context);
  const ring = findRingFrom(molecule, sites[0].atomIds[0]);
  const carbon = ring[PARA_INDEX];
  const isSimpleRing = groups.every(({ kind }) => ['phenol', 'arene', 'alkane'].includes(kind));
  if (!isSimpleRing || filterGroups(groups, 'arene').length !== 1) return { status: 'unsupported' };
  const [hydrogen] = getHydrogenIds(molecule, carbon);
  const isHydroquinone = sites.length === 2 && sites[1].atomIds[0] === carbon;
  if (!isHydroquinone && (sites.length > 1 || hydrogen === undefined)) return { status: 'unsupported' };

  const mechanism = new Mechanism(molecule);
  if (!isHydroquinone)
    mechanism.applyStep(OXIDATION_STEPS.paraHydroxylation, { carbon, hydrogen, oxidant: addOxygenAtom(mechanism) });
  const oxygenIds = getOxygenIds(mechanism.molecule, ring);
  const [firstHydrogen, secondHydrogen] = oxygenIds.map((id) => getHydrogenIds(mechanism.molecule, id)[0]);
  const roles = { firstHydrogen, secondHydrogen, oxidant: addOxygenAtom(mechanism) };
  applyRingStage(mechanism, OXIDATION_STEPS.quinoneFormation, { ring, orders: QUINONE_ORDERS, roles });
  const { summary, factor, traps } = TEXT.oxidation;
  return {
    status: 'reacted',
    reactionId: 'phenol_oxidation',
    mechanisms: [mechanism],
    explain: () => ({
      summary,
      factors: [buildFactor(factor, {}, buildMoleculeFigure(molecule, ring))],
      labelIds: ['quinone'],
    }),
    findTraps: () => {
      const products = getProducts(mechanism, molecule);
      const dienone = { bonds: [[carbon, oxygenIds[1], 0] as const], discardedAtomIds: [oxygenIds[1]] };
      return [
        buildRewriteTrap(traps.unchanged, [molecule], {}),
        buildRewriteTrap(traps.oneCarbonyl, isHydroquinone ? [] : products, dienone),
        buildRewriteTrap(traps.saturated, products, { bonds: getSaturatingBonds(ring) }),
      ];
    },
  };
};

/** A mild reductant takes a para quinone to its hydroquinone. Fused and ortho quinones are outside the rules. */
export const applyQuinoneReduction: Transform = (context) => {
  const { molecule, groups } = context;
  const ring = findQuinoneRing(context);
  if (!ring) return { status: 'not_applicable' };
  const isPara = findPiPartnerId(molecule, ring[1]) === ring[2] && findPiPartnerId(molecule, ring[4]) === ring[5];
  const ringGroups = groups.filter(({ atomIds }) => ring.includes(atomIds[0]));
  const hasOtherCarbonyl = filterGroups(groups, 'ketone', 'aldehyde').length > 2;
  if (!isPara || hasOtherCarbonyl || ring.some((id) => isAromatic(molecule, id))) return { status: 'unsupported' };

  const mechanism = new Mechanism(molecule);
  const [firstHydrogen, secondHydrogen] = mechanism.addSpecies('[H][H]');
  const roles = { firstHydrogen, secondHydrogen };
  applyRingStage(mechanism, REDUCTION_STEPS.quinoneReduction, { ring, orders: HYDROQUINONE_ORDERS, roles });
  const { summary, factor, traps } = TEXT.reduction;
  const oxygenIds = getOxygenIds(molecule, ring);
  const getCarbonylBonds = (order: number): (readonly [AtomId, AtomId, number])[] =>
    [ring[0], ring[PARA_INDEX]].map((carbonId, index) => [carbonId, oxygenIds[index], order]);
  return {
    status: 'reacted',
    reactionId: 'quinone_reduction',
    mechanisms: [mechanism],
    claimedGroups: ringGroups,
    explain: () => ({
      summary,
      factors: [buildFactor(factor, {}, buildMoleculeFigure(mechanism.molecule, ring))],
      labelIds: ['quinone'],
    }),
    findTraps: () => [
      buildRewriteTrap(traps.diol, [molecule], { bonds: getCarbonylBonds(1) }),
      buildRewriteTrap(traps.saturated, [molecule], { bonds: getSaturatingBonds(ring) }),
      buildRewriteTrap(traps.deoxygenated, getProducts(mechanism, molecule), {
        bonds: getCarbonylBonds(0),
        discardedAtomIds: oxygenIds,
      }),
    ],
  };
};
