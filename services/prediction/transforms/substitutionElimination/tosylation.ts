import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationAlcohols.json';
import { minBy } from '../../../../utils/collections';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { addSiteChoice } from '../../selectivity/siteChoice';
import type { ReactedResult, Transform, TransformContext, TrapCandidate } from '../../types';
import { describeAlcohols, esterifyInPyridine } from './alcoholActivation';
import { getEpimers, hasConfiguration } from './displacement';
import { buildSubstrateFigure, type Substrate } from './substrate';

const TOSYL_HYDRIDE = '[SH](=O)(=O)c1ccc(C)cc1';

function tosylate({ reagent }: TransformContext, alcohol: Substrate): Mechanism {
  return esterifyInPyridine(alcohol, getSpecies(reagent, 'electrophile')).start;
}

function findTraps({ predictWith }: TransformContext, alcohol: Substrate, mechanism: Mechanism): TrapCandidate[] {
  const { molecule, carbonId, leavingId } = alcohol;
  const { inversionTrap, chlorideTrap, lostOxygenTrap } = TEXT.tosylation;
  const sulfone = rewriteMolecule(molecule, {
    bonds: [[carbonId, leavingId, 0]],
    substituents: [[carbonId, TOSYL_HYDRIDE]],
    discardedAtomIds: [leavingId],
  });
  const epimers = hasConfiguration(alcohol) ? getEpimers(alcohol, mechanism) : [];
  return [
    buildTrap(inversionTrap, {}, { source: epimers, occurrence: 'not_formed' }),
    buildTrap(chlorideTrap, {}, { source: predictWith('socl2'), occurrence: 'minor', alternativeReagentId: 'socl2' }),
    buildTrap(lostOxygenTrap, {}, { source: sulfone, occurrence: 'not_formed' }),
  ];
}

/** Equally substituted OH groups all react. Otherwise one equivalent takes the only primary one. */
export const applyTosylation: Transform = (context) => {
  const alcohols = describeAlcohols(context);
  const alcohol = minBy(alcohols, ({ cation }) => cation.degree);
  const hindered = alcohols.filter(({ cation }) => cation.degree > alcohol.cation.degree);
  if (hindered.length > 0 && (alcohol.cation.degree > 1 || hindered.length < alcohols.length - 1))
    return { status: 'unsupported' };
  const mechanism = tosylate(context, alcohol);
  const result: ReactedResult = {
    status: 'reacted',
    reactionId: 'alcohol_tosylation',
    mechanisms: [mechanism],
    extent: hindered.length > 0 ? 'once' : 'everyGroup',
    explain: () => ({
      summary: TEXT.tosylation.summary,
      factors: [
        buildFactor(
          hasConfiguration(alcohol) ? TEXT.tosylation.retention : TEXT.tosylation.bond,
          {},
          buildMoleculeFigure(alcohol.molecule, [alcohol.carbonId, alcohol.leavingId]),
        ),
      ],
      labelIds: hasConfiguration(alcohol) ? ['tosylation', 'retention'] : ['tosylation'],
    }),
    findTraps: () => findTraps(context, alcohol, mechanism),
  };
  if (hindered.length === 0) return result;
  const [rival] = hindered;
  const values = { rivalClass: rival.cation.name };
  return addSiteChoice(result, {
    explain: () => buildFactor(TEXT.tosylation.site, values, buildSubstrateFigure(alcohol, rival)),
    findTraps: () => [
      buildTrap(TEXT.tosylation.siteTrap, values, { source: tosylate(context, rival), occurrence: 'minor' }),
    ],
  });
};
