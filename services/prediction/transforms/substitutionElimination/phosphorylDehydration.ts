import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationAlcohols.json';
import { fillText } from '../../../../utils/text';
import { findSmallestRing } from '../../../chemistry/rings';
import { buildFactor, buildTrap } from '../../explanation';
import type { Transform } from '../../types';
import { describeAlcohols, esterifyInPyridine, PYRIDINE } from './alcoholActivation';
import { displace } from './displacement';
import { findRearrangedAlkeneTraps } from './e1';
import { planE2 } from './elimination';
import {
  describeHydrogenChoice,
  explainElimination,
  findAlkeneTraps,
  getEliminationLabelIds,
} from './explainElimination';
import { buildSubstrateFigure } from './substrate';

export const applyPhosphorylDehydration: Transform = (context) => {
  const [alcohol, ...others] = describeAlcohols(context);
  if (others.length > 0 || findSmallestRing(context.molecule, [alcohol.carbonId])?.length === 3)
    return { status: 'unsupported' };
  const substrate = { ...alcohol, leavingGroup: 'dichlorophosphate' };
  const { start, anionId } = esterifyInPyridine(substrate, getSpecies(context.reagent, 'electrophile'));
  const elimination = planE2(substrate, { start, base: PYRIDINE, control: 'smallBase' });
  if (!elimination) return { status: 'unsupported' };
  return {
    status: 'reacted',
    reactionId: 'alcohol_pocl3',
    mechanisms: elimination.mechanisms,
    explain: () => ({
      summary: fillText(TEXT.phosphoryl.summary, { choice: describeHydrogenChoice(elimination) }),
      factors: [
        buildFactor(TEXT.phosphoryl.factor, {}, buildSubstrateFigure(substrate)),
        ...explainElimination(elimination),
      ],
      labelIds: ['alcoholDehydration', 'e2', ...getEliminationLabelIds(elimination)],
    }),
    findTraps: () => [
      ...findAlkeneTraps(elimination),
      ...findRearrangedAlkeneTraps(substrate, elimination, 'h2so4_heat'),
      buildTrap(
        TEXT.phosphoryl.chlorideTrap,
        {},
        {
          source: displace({ start, substrate, nucleophile: { atomId: anionId, name: 'chloride' } }),
          occurrence: 'minor',
          alternativeReagentId: substrate.cation.degree === 3 ? 'hcl' : 'socl2',
        },
      ),
    ],
  };
};
