import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/carbonyl.json';
import TEXT from '../../../../data/text/carbonylCondensation.json';
import type { AtomId } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { getCarbonDegree } from '../../naming';
import { getEnolizableIds } from '../../selectivity/acidity';
import type { Transform, TrapCandidate } from '../../types';
import {
  buildExplanation,
  buildSiteTrap,
  explainSparedCarbonyl,
  findSingleSite,
  rewriteProducts,
  type SiteReaction,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

function findWittigTraps(reaction: SiteReaction, ylideId: AtomId): TrapCandidate[] {
  const { context, site } = reaction;
  const { molecule } = context;
  const [carbonId, oxygenId] = site.atomIds;
  // A shift toward a methyl group gives the same alkene or a less substituted one.
  const alphaIds = getEnolizableIds(molecule, carbonId).filter((alphaId) => getCarbonDegree(molecule, alphaId) > 1);
  const shifted = alphaIds.flatMap((alphaId) =>
    rewriteProducts(reaction, {
      bonds: [
        [carbonId, ylideId, 1],
        [carbonId, alphaId, 2],
      ],
    }),
  );
  const alcohols = rewriteMolecule(molecule, { bonds: [[carbonId, oxygenId, 1]], substituents: [[carbonId, 'C']] });
  return [
    buildSiteTrap(TEXT.traps.alkeneMoved, reaction, shifted),
    { ...buildSiteTrap(TEXT.traps.likeGrignard, reaction, alcohols), alternativeReagentId: 'memgbr' },
    buildSiteTrap(TEXT.traps.methylOnly, reaction, rewriteProducts(reaction, { bonds: [[carbonId, ylideId, 1]] })),
  ];
}

export const applyWittigReaction: Transform = (context) => {
  const site = findSingleSite(context);
  if (!site) return UNSUPPORTED;
  const reaction = startReaction(context, site);
  const { mechanism } = reaction;
  const [ylide, phosphorus] = mechanism.addSpecies(getSpecies(context.reagent, 'nucleophile').smiles);
  const roles = { ylide, phosphorus, carbon: site.atomIds[0], oxygen: site.atomIds[1] };
  mechanism.applyStep(STEPS.oxaphosphetaneFormation, roles);
  mechanism.applyStep(STEPS.oxaphosphetaneCleavage, roles);
  return {
    status: 'reacted',
    reactionId: 'wittig_reaction',
    mechanisms: [mechanism],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.wittig.summary,
        labelIds: ['wittig'],
        sparedFactors: explainSparedCarbonyl(reaction),
        factors: [
          buildFactor(
            TEXT.wittig.factor,
            reaction.values,
            buildMoleculeFigure(mechanism.molecule, [roles.carbon, ylide]),
          ),
        ],
      }),
    findTraps: () => findWittigTraps(reaction, ylide),
  };
};
