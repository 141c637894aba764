import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationHalides.json';
import { fillText, spellCount } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { findShortestPath, findSmallestRing } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import type { TransformContext, TransformResult } from '../../types';
import {
  displace,
  explainInversion,
  findRetentionTraps,
  getAttackTextValues,
  getInversionLabelIds,
  neutralize,
} from './displacement';
import { describeSubstrate, isNeopentyl } from './substrate';

/** An amine closes these rings faster than an outside nucleophile attacks. */
const FAST_RING_SIZES = [3, 5, 6];

/** Returns undefined where no amine is within reach of a leaving group. */
export function cyclizeAmine({ molecule, reagent, sites, groups }: TransformContext): TransformResult | undefined {
  const closures = sites.flatMap((site) =>
    filterGroups(groups, 'amine', 'tertiaryAmine').flatMap(({ kind, atomIds: [nitrogenId] }) => {
      const path = findShortestPath(molecule, [nitrogenId, site.atomIds[0]]) ?? [];
      return FAST_RING_SIZES.includes(path.length) ? [{ kind, path }] : [];
    }),
  );
  if (closures.length === 0) return undefined;
  const [{ kind, path }] = closures;
  const substrate = describeSubstrate(molecule, sites[0].atomIds);
  const isFlexibleChain = path.length > 3 && !path.some((atomId) => findSmallestRing(molecule, [atomId]));
  const isOpenCarbon = substrate.cation.degree < 3 && !substrate.cation.resonance && !isNeopentyl(substrate);
  const isSingleClosure = closures.length === 1 && sites.length === 1 && kind === 'amine';
  if (!isSingleClosure || !isFlexibleChain || !isOpenCarbon || !hasTrait(reagent, 'strongBase'))
    return { status: 'unsupported' };

  const base = getSpecies(reagent, 'base');
  const attack = { start: new Mechanism(molecule), substrate, nucleophile: { atomId: path[0], name: 'the amine' } };
  const mechanism = displace(attack);
  neutralize(mechanism, path[0], base);
  const values = { ...getAttackTextValues(attack), base: base.name, ringSize: spellCount(path.length) };
  const { summary, factor, trap } = TEXT.amineCyclization;
  return {
    status: 'reacted',
    reactionId: 'sn2',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(summary, values),
      factors: [
        buildFactor(factor, values, buildMoleculeFigure(molecule, path)),
        ...explainInversion(attack, mechanism),
      ],
      labelIds: ['sn2', ...getInversionLabelIds(substrate)],
    }),
    findTraps: () => [
      buildTrap(trap, values, { source: displace({ ...attack, nucleophile: base }), occurrence: 'minor' }),
      ...findRetentionTraps(attack, mechanism),
    ],
  };
}
