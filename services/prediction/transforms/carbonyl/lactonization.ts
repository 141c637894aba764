import TEXT from '../../../../data/text/carbonylAcyl.json';
import { sortBy } from '../../../../utils/collections';
import { spellCount } from '../../../../utils/text';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, isSp3Carbon } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findShortestPath, findSmallestRing } from '../../../chemistry/rings';
import { invertCenters } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { getCarbonDegree } from '../../naming';
import { getEnolizableIds } from '../../selectivity/acidity';
import type { Transform, TrapCandidate } from '../../types';
import { findRingClosingAlcohols } from './acetalFormation';
import { addUnderAcid, getMedium } from './acidCatalysis';
import { eliminateUnderAcid } from './acylSteps';
import { toElectrophile } from './additionSteps';
import {
  buildExplanation,
  buildSiteTrap,
  getProducts,
  NOT_APPLICABLE,
  rewriteProducts,
  type SiteReaction,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

function findLactonizationTraps(reaction: SiteReaction, alcohol: FunctionalGroup): TrapCandidate[] {
  const { molecule } = reaction.context;
  const [carbonId, oxygenId] = reaction.site.atomIds;
  const [carbinolId, hydroxylId] = alcohol.atomIds;
  const betaIds = sortBy(getEnolizableIds(molecule, carbinolId), (id) => -getCarbonDegree(molecule, id));
  const alkenes = betaIds
    .filter((id) => getCarbonDegree(molecule, id) === getCarbonDegree(molecule, betaIds[0]))
    .flatMap((betaId) =>
      rewriteMolecule(molecule, {
        bonds: [
          [carbinolId, hydroxylId, 0],
          [carbinolId, betaId, 2],
        ],
        discardedAtomIds: [hydroxylId],
      }),
    );
  return [
    buildSiteTrap(TEXT.traps.dehydrated, reaction, alkenes),
    buildSiteTrap(
      TEXT.traps.inverted,
      reaction,
      getProducts(reaction).map((product) => invertCenters(product, [carbinolId])),
    ),
    buildSiteTrap(
      TEXT.traps.tetrahedral,
      reaction,
      rewriteMolecule(molecule, {
        bonds: [
          [carbonId, oxygenId, 1],
          [carbonId, hydroxylId, 1],
        ],
      }),
    ),
    buildSiteTrap(
      TEXT.traps.carbonylLost,
      reaction,
      rewriteProducts(reaction, { bonds: [[carbonId, oxygenId, 0]], discardedAtomIds: [oxygenId] }),
    ),
  ];
}

/** The rules cover a single OH on a flexible chain; a ring or a π bond on the way may hold it out of reach. */
export const applyLactonization: Transform = (context) => {
  const { molecule, sites, reagent } = context;
  const alcohols = sites.flatMap(({ atomIds }) => findRingClosingAlcohols(context, atomIds[0]));
  if (alcohols.length === 0) return NOT_APPLICABLE;
  const [site] = sites;
  const [alcohol] = alcohols;
  if (sites.length > 1 || alcohols.length > 1) return UNSUPPORTED;
  const ring = findShortestPath(molecule, [site.atomIds[0], alcohol.atomIds[1]]) as AtomId[];
  if (ring.slice(1, -1).some((id) => !isSp3Carbon(molecule, id) || findSmallestRing(molecule, [id])))
    return UNSUPPORTED;
  const reaction = startReaction(context, site, { ringSize: spellCount(ring.length) });
  const nucleophile = { atomId: alcohol.atomIds[1], name: 'the molecule’s own OH' };
  addUnderAcid(reaction.mechanism, toElectrophile(site), { nucleophile, ...getMedium(reagent) });
  eliminateUnderAcid(reaction, site);
  return {
    status: 'reacted',
    reactionId: 'lactonization',
    mechanisms: [reaction.mechanism],
    claimedGroups: alcohols,
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.lactonization.summary,
        labelIds: ['lactone', 'fischerEsterification'],
        factors: [buildFactor(TEXT.lactonization.factor, reaction.values, buildMoleculeFigure(molecule, ring))],
      }),
    findTraps: () => findLactonizationTraps(reaction, alcohol),
  };
};
