import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationCleavage.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  type AtomPair,
  getBondOrder,
  getHydrogenIds,
  getNeighborIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { getRings } from '../../../chemistry/rings';
import { getRingFace } from '../../../chemistry/stereo';
import { Mechanism } from '../../mechanism/Mechanism';
import { addSparedGroups, selectNextSite } from '../../selectivity/chemoselectivity';
import type { Transform, TransformContext, TrapCandidate } from '../../types';
import { explainCleavage } from './cleavageOutcome';
import { buildRewriteTrap, getProducts } from './outcomes';

type Diol = readonly [FunctionalGroup, FunctionalGroup];

/** Returns each pair of alcohols on neighboring carbons once. */
export function findVicinalDiols(molecule: Molecule, groups: readonly FunctionalGroup[]): Diol[] {
  const alcohols = filterGroups(groups, 'alcohol');
  return alcohols.flatMap((first, index) =>
    alcohols
      .slice(index + 1)
      .filter((second) => getBondOrder(molecule, first.atomIds[0], second.atomIds[0]) > 0)
      .map((second): Diol => [first, second]),
  );
}

/** Periodate also cleaves these bonds, with products that courses leave to carbohydrate chemistry. */
function hasOtherCleavableBond({ molecule, groups }: TransformContext, diols: readonly Diol[]): boolean {
  const carbonylIds = filterGroups(groups, 'aldehyde', 'ketone').map((group) => group.atomIds[0]);
  const isNextToCarbonyl = (carbonId: AtomId): boolean =>
    getNeighborIds(molecule, carbonId).some((neighborId) => carbonylIds.includes(neighborId));
  return (
    new Set(diols.flat()).size < diols.flat().length ||
    filterGroups(groups, 'alcohol', 'aldehyde', 'ketone').some((group) => isNextToCarbonyl(group.atomIds[0]))
  );
}

/** Two OH groups that are trans across a ring fusion stay anti, so they cannot close the cyclic ester. */
function isLockedAnti(molecule: Molecule, diol: Diol): boolean {
  const rings = getRings(molecule).filter((ring) => diol.every(({ atomIds }) => ring.includes(atomIds[0])));
  if (rings.length < 2) return false;
  const [firstFace, secondFace] = diol.map(({ atomIds }) => getRingFace(molecule, rings[0], [atomIds[0], atomIds[1]]));
  return firstFace !== secondFace;
}

function cleaveDiol({ molecule, reagent }: TransformContext, diol: Diol): Mechanism {
  const [[first, firstOxygen], [second, secondOxygen]] = diol.map((alcohol) => alcohol.atomIds);
  const mechanism = new Mechanism(molecule);
  const [center, oxo] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  const roles = { first, second, firstOxygen, secondOxygen, center };
  const [firstHydrogen, secondHydrogen] = [firstOxygen, secondOxygen].map((id) => getHydrogenIds(molecule, id)[0]);
  mechanism.applyStep(STEPS.periodateEsterFormation, { ...roles, oxo, firstHydrogen, secondHydrogen });
  mechanism.applyStep(STEPS.cyclicEsterCleavage, roles, { center: 'iodine' });
  return mechanism;
}

function findCleavageTraps(molecule: Molecule, diol: Diol, mechanism: Mechanism): TrapCandidate[] {
  const { traps } = TEXT.diol;
  const oxidizableAtoms = diol
    .map((alcohol) => alcohol.atomIds)
    .filter(([carbonId]) => getHydrogenIds(molecule, carbonId).length > 0);
  const uncleaved = buildRewriteTrap(traps.uncleaved, [molecule], {
    bonds: oxidizableAtoms.map(([carbonId, oxygenId]) => [carbonId, oxygenId, 2]),
  });
  const alcohols = buildRewriteTrap(traps.alcohols, [molecule], {
    bonds: [[diol[0].atomIds[0], diol[1].atomIds[0], 0]],
  });
  if (oxidizableAtoms.length === 0) return [alcohols];
  return [
    buildRewriteTrap(traps.acid, getProducts(mechanism, molecule), {
      substituents: oxidizableAtoms.map(([carbonId]) => [carbonId, 'O']),
    }),
    { ...uncleaved, alternativeReagentId: 'dmp' },
    alcohols,
  ];
}

export const applyDiolCleavage: Transform = (context) => {
  const { molecule, sites } = context;
  const text = TEXT.diol;
  const diols = findVicinalDiols(molecule, sites);
  if (hasOtherCleavableBond(context, diols)) return { status: 'unsupported' };
  if (diols.length === 0) return { status: 'inert', reason: text.isolatedReason };
  const site = selectNextSite(molecule, diols.flat());
  const [diol] = diols.filter((pair) => pair.includes(site));
  if (isLockedAnti(molecule, diol)) return { status: 'inert', reason: text.lockedReason };

  const mechanism = cleaveDiol(context, diol);
  const bonds = diols.map(([first, second]): AtomPair => [first.atomIds[0], second.atomIds[0]]);
  return {
    status: 'reacted',
    reactionId: 'periodate_diol_cleavage',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => {
      const factors = explainCleavage(molecule, bonds, { fates: TEXT.carbonylFates, cause: text.cause });
      const explanation = { summary: text.summary, factors, labelIds: ['oxidativeCleavage'] } as const;
      return addSparedGroups(explanation, context, { reasons: text.spared });
    },
    findTraps: () => findCleavageTraps(molecule, diol, mechanism),
  };
};
