import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationAlcohols.json';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getBondOrder } from '../../../chemistry/molecule';
import { isBridgehead } from '../../../chemistry/rings';
import { buildFactor, buildTrap } from '../../explanation';
import { addSiteChoice, type SiteChoice } from '../../selectivity/siteChoice';
import type { ReactedResult, Transform, TransformContext } from '../../types';
import { type AcidSubstitution, substituteFromBack, substituteThroughCation } from './acidSubstitution';
import { describeAlcohols, findMostIonizable, protonateHydroxyl } from './alcoholActivation';
import { type Attack, displace, findReplacedHydrogenTraps, getAttackTextValues } from './displacement';
import { getReactiveAtom } from './halidePathway';
import { buildSubstrateFigure, canIonize, isAlphaToCarbonyl, isNeopentyl, type Substrate } from './substrate';

const UNSHIFTED_REAGENT_IDS: Readonly<Record<string, string>> = { Br: 'pbr3', Cl: 'socl2' };

type Route = keyof typeof TEXT.hydrogenHalide.routes;

function prepareAttack({ reagent }: TransformContext, substrate: Substrate): Attack {
  const { start, anionId } = protonateHydroxyl(substrate, getSpecies(reagent, 'acid'));
  return { start, substrate, nucleophile: { atomId: anionId, name: getSpecies(reagent, 'nucleophile').name } };
}

function chooseRoute(alcohol: Substrate, halogen: string): Route | undefined {
  if (canIonize(alcohol)) return 'cation';
  // Chloride is too weak a nucleophile to displace water without a Lewis acid.
  if (halogen === 'Cl' || alcohol.cation.degree > 1 || isAlphaToCarbonyl(alcohol)) return undefined;
  return isNeopentyl(alcohol) ? 'neopentyl' : 'backside';
}

/** An allylic OH leaves before its C=C adds HX, and any OH reacts before an ether. */
function findOutpacedGroups({ molecule, groups, reagent }: TransformContext, alcohol: Substrate): FunctionalGroup[] {
  if (hasTrait(reagent, 'excess')) return [];
  const allylicAlkenes = filterGroups(groups, 'alkene').filter(({ atomIds }) =>
    atomIds.some((atomId) => getBondOrder(molecule, atomId, alcohol.carbonId) > 0),
  );
  return [...allylicAlkenes, ...filterGroups(groups, 'ether', 'arylEther')];
}

function compareAlcohols(context: TransformContext, attack: Attack, rival: Substrate): SiteChoice {
  const { site, siteTrap } = TEXT.hydrogenHalide;
  const values = { ...getAttackTextValues(attack), rivalClass: rival.cation.name };
  return {
    explain: () => buildFactor(site, values, buildSubstrateFigure(attack.substrate, rival)),
    findTraps: () => [
      buildTrap(siteTrap, values, { source: displace(prepareAttack(context, rival)), occurrence: 'minor' }),
    ],
  };
}

function reportSubstitution(
  context: TransformContext,
  substitution: AcidSubstitution,
  { attack, route }: { attack: Attack; route: Route },
): ReactedResult {
  const text = TEXT.hydrogenHalide.routes[route];
  return {
    status: 'reacted',
    reactionId: 'alcohol_hx',
    mechanisms: substitution.mechanisms,
    claimedGroups: findOutpacedGroups(context, attack.substrate),
    explain: () => {
      const values = { ...getAttackTextValues(attack), acid: getSpecies(context.reagent, 'acid').name };
      const outcome = fillText(substitution.isRearranged ? TEXT.hydrogenHalide.rearranged : text.outcome, values);
      return {
        summary: fillText(TEXT.hydrogenHalide.summary, { ...values, outcome }),
        factors: [buildFactor(text, values, buildSubstrateFigure(attack.substrate)), ...substitution.explain()],
        labelIds: substitution.labelIds,
      };
    },
    findTraps: () => [...substitution.findTraps(), ...findReplacedHydrogenTraps(attack)],
  };
}

export const applyAlcoholWithHydrogenHalide: Transform = (context) => {
  const { molecule, reagent } = context;
  const alcohols = describeAlcohols(context);
  const alcohol = findMostIonizable(alcohols);
  const others = alcohols.filter((other) => other !== alcohol);
  const halogen = getReactiveAtom(getSpecies(reagent, 'nucleophile')).element;
  const route = chooseRoute(alcohol, halogen);
  if (!route || isBridgehead(molecule, alcohol.carbonId)) return { status: 'unsupported' };
  const attack = prepareAttack(context, alcohol);
  const substitution =
    route === 'backside' ? substituteFromBack(attack) : substituteThroughCation(attack, UNSHIFTED_REAGENT_IDS[halogen]);
  if (!substitution) return { status: 'unsupported' };

  const result = reportSubstitution(context, substitution, { attack, route });
  const tiedCount = others.filter(({ cation }) => cation.score === alcohol.cation.score).length;
  if (hasTrait(reagent, 'excess') || (tiedCount > 0 && tiedCount === others.length))
    return { ...result, extent: 'everyGroup' };
  if (tiedCount > 0) return { status: 'unsupported' };
  return addSiteChoice(result, others[0] && compareAlcohols(context, attack, others[0]));
};
