import { getSpecies, hasTrait } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationAlcohol.json';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { hasSameConstitution } from '../../../chemistry/isomorphism';
import { type AtomId, getBondOrder, getHydrogenIds } from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDRONIUM, HYDROXIDE, protonate } from '../../mechanism/protonTransfers';
import { addSparedGroups, selectNextSite } from '../../selectivity/chemoselectivity';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { buildReagentTrap, buildRewriteTrap } from './outcomes';
import { hydrateAldehyde, openHemiacetal, oxidizeCarbinol } from './oxidationSteps';

const FORMIC_ACID = 'O=CO';
const OXALIC_ACID = 'O=C(O)C(=O)O';

function oxidizeWithSilver(mechanism: Mechanism, [carbon, oxygen]: readonly AtomId[], reagent: Reagent): void {
  const addIon = (smiles: string): AtomId => mechanism.addSpecies(smiles)[0];
  const silver = getSpecies(reagent, 'electrophile');
  const [hydroxide] = mechanism.addSpecies(HYDROXIDE.smiles);
  mechanism.applyStep(STEPS.hydroxideAddition, { hydroxide, carbon, oxygen });
  mechanism.applyStep(STEPS.silverOxidation, {
    carbon,
    oxygen,
    hydrogen: getHydrogenIds(mechanism.molecule, carbon)[0],
    base: addIon(HYDROXIDE.smiles),
    firstSilver: addIon(silver.smiles),
    secondSilver: addIon(silver.smiles),
  });
  deprotonate(mechanism, hydroxide, { base: HYDROXIDE, site: 'the acid', purpose: TEXT.aldehydeOxidation.saltPurpose });
  protonate(mechanism, hydroxide, {
    acid: HYDRONIUM,
    site: 'carboxylate',
    purpose: TEXT.aldehydeOxidation.workupPurpose,
  });
}

function explainOxidation(context: TransformContext, site: FunctionalGroup): Explanation {
  const { molecule, reagent } = context;
  const text = TEXT.aldehydeOxidation;
  const values = { oxidant: getSpecies(reagent, 'electrophile').name };
  const isMild = hasTrait(reagent, 'mild');
  const figure = buildMoleculeFigure(molecule, [...site.atomIds, ...getHydrogenIds(molecule, site.atomIds[0])]);
  const explanation: Explanation = {
    summary: fillText(isMild ? text.silverSummary : text.summary, values),
    factors: [buildFactor(site.kind === 'hemiacetal' ? text.hemiacetalFactor : text.factor, values, figure)],
    labelIds: [isMild ? 'tollensTest' : 'aldehydeOxidation'],
  };
  return addSparedGroups(explanation, context, { reasons: isMild ? text.sparedBySilver : text.spared, values });
}

function findOxidationTraps(context: TransformContext, site: FunctionalGroup): TrapCandidate[] {
  const { molecule, groups, reagent } = context;
  const { traps } = TEXT.aldehydeOxidation;
  const [carbonId, oxygenId] = site.atomIds;
  if (site.kind === 'hemiacetal')
    return [buildRewriteTrap(traps.lactone, [molecule], { bonds: [[carbonId, oxygenId, 2]] })];
  const hasSparedAlcohol = hasTrait(reagent, 'mild') && filterGroups(groups, 'alcohol').length > 0;
  const hasAlkene = filterGroups(groups, 'alkene', 'michaelAcceptor').length > 0;
  return [
    ...(hasSparedAlcohol ? [buildReagentTrap(context, traps.alcohol, 'jones')] : []),
    ...(hasAlkene ? [buildReagentTrap(context, TEXT.traps.alkene, 'kmno4_heat')] : []),
    buildReagentTrap(context, traps.reduction, 'nabh4'),
    buildRewriteTrap(traps.hydrate, [molecule], { bonds: [[carbonId, oxygenId, 1]], substituents: [[carbonId, 'O']] }),
  ];
}

/** In base an α-hydroxy ketone tautomerizes to an aldehyde, so a ketose gives a mixture of acids. */
function hasHydroxyKetone({ molecule, groups }: TransformContext): boolean {
  return filterGroups(groups, 'ketone').some((ketone) =>
    filterGroups(groups, 'alcohol').some(
      (alcohol) => getBondOrder(molecule, ketone.atomIds[0], alcohol.atomIds[0]) > 0,
    ),
  );
}

/** Formic acid has the C–H of an aldehyde, and a strong oxidant splits oxalic acid. Both end as CO₂. */
function isOxidizableAcid({ molecule, reagent }: TransformContext): boolean {
  const acids = hasTrait(reagent, 'mild') ? [FORMIC_ACID] : [FORMIC_ACID, OXALIC_ACID];
  return acids.some((smiles) => hasSameConstitution(molecule, parseBundledSmiles(smiles)));
}

export const applyAldehydeOxidation: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  const isMild = hasTrait(reagent, 'mild');
  if (isOxidizableAcid(context) || (isMild && hasHydroxyKetone(context))) return { status: 'unsupported' };
  const aldehydes = filterGroups(sites, 'aldehyde', 'hemiacetal');
  if (aldehydes.length === 0) return { status: 'not_applicable' };
  const site = selectNextSite(molecule, aldehydes);
  const hydrogenCount = getHydrogenIds(molecule, site.atomIds[0]).length;
  if (hydrogenCount === 0 || (hydrogenCount === 2 && !isMild)) return { status: 'unsupported' };

  const mechanism = new Mechanism(molecule);
  if (site.kind === 'hemiacetal') openHemiacetal(mechanism, site.atomIds);
  if (isMild) oxidizeWithSilver(mechanism, site.atomIds, reagent);
  else {
    hydrateAldehyde(mechanism, site.atomIds);
    oxidizeCarbinol(mechanism, site.atomIds, { reagent, substrate: 'hydrate' });
  }
  return {
    status: 'reacted',
    reactionId: isMild ? 'tollens_oxidation' : 'aldehyde_oxidation',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => explainOxidation(context, site),
    findTraps: () => findOxidationTraps(context, site),
  };
};
