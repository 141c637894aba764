import TEXT from '../../../../data/text/reductionHydrogenation.json';
import { classifyGroups } from '../../../chemistry/groups/classifyGroups';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import type { Molecule } from '../../../chemistry/molecule';
import type { Rewrite } from '../../../chemistry/rewriteMolecule';
import type { TrapCandidate } from '../../types';
import { buildRewriteTrap } from '../oxidation/outcomes';

type BondOrders = NonNullable<Rewrite['bonds']>;

function getSingleBonds(groups: readonly FunctionalGroup[]): BondOrders {
  return groups.map(({ atomIds }) => [atomIds[0], atomIds[1], 1]);
}

/** Offers each carbonyl group or nitrile that has survived in `products` reduced as a hydride would reduce it. */
export function findOverreductionTraps(products: readonly Molecule[]): TrapCandidate[] {
  const groups = classifyGroups(products[0]);
  const acylGroups = filterGroups(groups, 'carboxylicAcid', 'ester');
  const rewrites = [
    { text: TEXT.overreduction.carbonyl, bonds: getSingleBonds(filterGroups(groups, 'aldehyde', 'ketone')) },
    {
      text: TEXT.overreduction.acyl,
      bonds: [...getSingleBonds(acylGroups), ...acylGroups.map(({ atomIds }) => [atomIds[0], atomIds[2], 0] as const)],
      discardedAtomIds: filterGroups(groups, 'carboxylicAcid').map(({ atomIds }) => atomIds[2]),
    },
    { text: TEXT.overreduction.nitrile, bonds: getSingleBonds(filterGroups(groups, 'nitrile')) },
  ];
  return rewrites
    .filter(({ bonds }) => bonds.length > 0)
    .map(({ text, ...rewrite }) => buildRewriteTrap(text, products, rewrite));
}

/** Offers the benzene rings of `products` hydrogenated. */
export function findRingReductionTraps(products: readonly Molecule[]): TrapCandidate[] {
  const rings = filterGroups(classifyGroups(products[0]), 'arene').map((arene) => arene.atomIds);
  if (rings.length === 0 || new Set(rings.flat()).size < rings.flat().length) return [];
  const bonds = rings.flatMap((ring) =>
    ring.map((atomId, index) => [atomId, ring[(index + 1) % ring.length], 1] as const),
  );
  return [buildRewriteTrap(TEXT.overreduction.ring, products, { bonds })];
}
