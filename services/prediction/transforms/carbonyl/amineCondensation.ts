import { getSpecies } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/carbonyl.json';
import TEXT from '../../../../data/text/carbonylCondensation.json';
import PURPOSES from '../../../../data/text/carbonylPurposes.json';
import { sortBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  findPiPartnerId,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  getSubstituentIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { areCis } from '../../../chemistry/stereo';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDRONIUM, protonate, WATER } from '../../mechanism/protonTransfers';
import { getCarbonDegree } from '../../naming';
import { getEnolizableIds } from '../../selectivity/acidity';
import { rankCandidates } from '../../selectivity/rankCandidates';
import type { ReactedResult, Transform, TransformResult, TrapCandidate } from '../../types';
import { attackElectrophile, collapseIntermediate, toElectrophile } from './additionSteps';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildProductFactor,
  buildSiteTrap,
  explainFaces,
  explainSparedCarbonyl,
  findSingleEnantiomerTraps,
  findSingleSite,
  hasBridgedFaces,
  type SiteReaction,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

const CYANOBOROHYDRIDE: Species = { smiles: '[BH3-]C#N', name: 'NaBH₃CN' };
/** The step of `formIminium` in which water leaves. */
const IMINIUM_STEP_INDEX = 4;

/** Returns the nitrogen of the iminium ion. */
function formIminium({ context, mechanism, site }: SiteReaction): AtomId {
  const [carbonId, oxygenId] = site.atomIds;
  const amine = getSpecies(context.reagent, 'nucleophile');
  const nitrogenId = attackElectrophile(mechanism, amine, toElectrophile(site)).nucleophile;
  protonate(mechanism, oxygenId, { acid: HYDRONIUM, site: 'alkoxide' });
  deprotonate(mechanism, nitrogenId, { base: WATER, site: 'the added nitrogen' });
  mechanism.allowSwappingLastSteps();
  protonate(mechanism, oxygenId, { acid: HYDRONIUM, site: 'OH group', purpose: PURPOSES.leavingGroup });
  collapseIntermediate(mechanism, { atomIds: [carbonId, nitrogenId, oxygenId], leavingGroup: 'water' });
  return nitrogenId;
}

function getCarbinolamines({ context, site }: SiteReaction): Molecule[] {
  const [carbonId, oxygenId] = site.atomIds;
  const { smiles } = getSpecies(context.reagent, 'nucleophile');
  return rewriteMolecule(context.molecule, { bonds: [[carbonId, oxygenId, 1]], substituents: [[carbonId, smiles]] });
}

/** Removes a hydrogen from `alpha` of the iminium ion. A lone group on the α carbon ends up trans to nitrogen. */
function formEnamine(iminium: Mechanism, [alpha, carbon, nitrogen]: readonly AtomId[]): Mechanism {
  const mechanism = iminium.clone();
  const [hydrogen] = getHydrogenIds(mechanism.molecule, alpha);
  const [base] = mechanism.addSpecies(WATER.smiles);
  mechanism.applyStep(STEPS.enamineFormation, { base, hydrogen, alpha, carbon, nitrogen });
  const groupIds = getHeavyNeighborIds(mechanism.molecule, alpha).filter((id) => id !== carbon);
  const isTrans = (isomer: Molecule): boolean => areCis(isomer, [groupIds[0], alpha, carbon, nitrogen]) === false;
  if (groupIds.length === 1 && mechanism.isomers.some(isTrans)) mechanism.retainIsomers(isTrans);
  return mechanism;
}

function completeImine(reaction: SiteReaction, nitrogenId: AtomId): ReactedResult {
  const { context, mechanism, site } = reaction;
  const [carbonId] = site.atomIds;
  const iminium = mechanism.clone();
  deprotonate(mechanism, nitrogenId, { base: WATER, site: 'the iminium nitrogen', purpose: PURPOSES.catalyst });
  const findEnamineTraps = (): TrapCandidate[] =>
    sortBy(getEnolizableIds(context.molecule, carbonId), (id) => -getCarbonDegree(context.molecule, id)).map(
      (alphaId) => buildSiteTrap(TEXT.traps.enamine, reaction, formEnamine(iminium, [alphaId, carbonId, nitrogenId])),
    );
  return {
    status: 'reacted',
    reactionId: 'imine_formation',
    mechanisms: [mechanism],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.imine.summary,
        labelIds: ['imineFormation'],
        sparedFactors: explainSparedCarbonyl(reaction),
        factors: [buildIntermediateFactor(TEXT.imine.factor, reaction, IMINIUM_STEP_INDEX)],
      }),
    findTraps: () => [
      ...findEnamineTraps().slice(0, 1),
      buildSiteTrap(TEXT.traps.carbinolamine, reaction, getCarbinolamines(reaction)),
      buildSiteTrap(TEXT.traps.reducedImine, reaction, 'menh2_nabh3cn'),
    ],
  };
}

function completeEnamine(iminiumReaction: SiteReaction, nitrogenId: AtomId): TransformResult {
  const { context, mechanism: iminium, site } = iminiumReaction;
  const { molecule } = context;
  const [carbonId] = site.atomIds;
  const { favored, disfavored } = rankCandidates(getEnolizableIds(molecule, carbonId), [
    {
      feature: 'conjugation',
      getScore: (alphaId) =>
        Number(
          getSubstituentIds(molecule, alphaId, carbonId).some((id) => findPiPartnerId(molecule, id) !== undefined),
        ),
    },
    { feature: 'crowding', getScore: (alphaId) => Number(getHydrogenIds(molecule, alphaId).length > 1) },
  ]);
  if (favored.length === 0 && context.sites.length > 1) return UNSUPPORTED;
  if (favored.length === 0)
    return { status: 'inert', reason: fillText(TEXT.enamine.noAlphaHydrogen, iminiumReaction.values) };
  const hasHeteroatom = (alphaId: AtomId): boolean =>
    getHeavyNeighborIds(molecule, alphaId).some((id) => getElement(molecule, id) !== 'C');
  if (favored.some(hasHeteroatom)) return UNSUPPORTED;
  const form = (alphaId: AtomId): Mechanism => formEnamine(iminium, [alphaId, carbonId, nitrogenId]);
  const mechanisms = favored.map(form);
  const reaction = { ...iminiumReaction, mechanism: mechanisms[0] };
  const isMixture = favored.some((alphaId) => !areEquivalentAtoms(molecule, alphaId, favored[0]));
  return {
    status: 'reacted',
    reactionId: 'enamine_formation',
    mechanisms,
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.enamine.summary,
        labelIds: ['enamineFormation'],
        sparedFactors: explainSparedCarbonyl(reaction),
        factors: [
          buildIntermediateFactor(TEXT.enamine.factor, reaction, IMINIUM_STEP_INDEX),
          ...disfavored.map(({ candidate, feature }) =>
            buildProductFactor(TEXT.enamine[feature], reaction, form(candidate).molecule),
          ),
          ...(isMixture
            ? [buildFactor(TEXT.enamine.tie, reaction.values, buildMoleculeFigure(molecule, favored))]
            : []),
        ],
      }),
    findTraps: () => [
      ...disfavored.map(({ candidate, feature }) =>
        buildTrap(TEXT.traps[feature], reaction.values, { source: form(candidate), occurrence: 'minor' }),
      ),
      buildSiteTrap(TEXT.traps.iminium, reaction, iminium),
      buildSiteTrap(TEXT.traps.carbinolamine, reaction, getCarbinolamines(reaction)),
      buildSiteTrap(TEXT.traps.methylLost, reaction, 'menh2'),
    ],
  };
}

/** A primary amine gives an imine, and a secondary amine gives an enamine. */
export const applyAmineCondensation: Transform = (context) => {
  const site = findSingleSite(context);
  if (!site || filterGroups(context.groups, 'carboxylicAcid').length > 0) return UNSUPPORTED;
  const reaction = startReaction(context, site);
  const nitrogenId = formIminium(reaction);
  const hasNitrogenHydrogen = getHydrogenIds(reaction.mechanism.molecule, nitrogenId).length > 0;
  const result = hasNitrogenHydrogen ? completeImine(reaction, nitrogenId) : completeEnamine(reaction, nitrogenId);
  return result.status === 'reacted' ? { ...result, claimedGroups: filterGroups(context.groups, 'ester') } : result;
};

export const applyReductiveAmination: Transform = (context) => {
  const site = findSingleSite(context);
  if (!site) return UNSUPPORTED;
  const reaction = startReaction(context, site);
  const atomIds = [site.atomIds[0], formIminium(reaction)];
  attackElectrophile(reaction.mechanism, CYANOBOROHYDRIDE, { atomIds, name: 'iminium ion' });
  if (hasBridgedFaces(reaction)) return UNSUPPORTED;
  return {
    status: 'reacted',
    reactionId: 'reductive_amination',
    mechanisms: [reaction.mechanism],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.reductiveAmination.summary,
        labelIds: ['reductiveAmination'],
        sparedFactors: explainSparedCarbonyl(reaction),
        factors: [
          buildIntermediateFactor(TEXT.reductiveAmination.factor, reaction, IMINIUM_STEP_INDEX),
          ...explainFaces(reaction),
        ],
      }),
    findTraps: () => [
      buildSiteTrap(TEXT.traps.alcohol, reaction, 'nabh4'),
      buildSiteTrap(TEXT.traps.unreducedImine, reaction, 'menh2'),
      ...findSingleEnantiomerTraps(reaction),
      buildSiteTrap(TEXT.traps.carbinolamine, reaction, getCarbinolamines(reaction)),
    ],
  };
};
