import { hasTrait } from '../../../../data/reagents';
import { isDefined, minBy, sumBy } from '../../../../utils/collections';
import { isHalogen } from '../../../chemistry/elements';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getBondOrder, getElement, getHydrogenIds, isSp3Carbon } from '../../../chemistry/molecule';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { getCarbonDegree } from '../../naming';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import type { Transform, TransformContext, TransformResult } from '../../types';
import { explainAcidAddition, getReactionId } from './acidAdditionExplanation';
import { findAcidAdditionTraps } from './acidAdditionTraps';
import { runAcidPathway } from './alkeneProtonation';
import { addToAlkyne } from './alkyneAddition';
import { addToDiene } from './dieneAddition';
import { getCaptureBonus } from './internalCapture';
import {
  type Choice,
  chooseOrientation,
  describeAdductCation,
  getOuterIds,
  getSiteSubstituentIds,
  isAlkyne,
  type Orientation,
} from './orientation';
import { spareSlowerAlcohols } from './sparedAlcohols';

/** Courses cover a vinyl halide only with HX, and only where the second halogen joins the first. */
function isUncoveredVinylHalide(
  { molecule, reagent }: TransformContext,
  { site, attackedId, centerId }: Orientation,
): boolean {
  const atomIds = reagent.species.base
    ? getSiteSubstituentIds(molecule, site)
    : getOuterIds(molecule, [attackedId, centerId]);
  return atomIds.some((atomId) => isHalogen(getElement(molecule, atomId)));
}

function addToAlkene(context: TransformContext, choice: Choice): TransformResult {
  if (isUncoveredVinylHalide(context, choice.favored[0])) return { status: 'unsupported' };
  const pathways = choice.favored.map((orientation) => runAcidPathway(context, orientation));
  if (!pathways.every(isDefined)) return { status: 'unsupported' };
  // An excess of HX would go on to cleave the cyclic ether.
  if (hasTrait(context.reagent, 'excess') && pathways.some(({ capture }) => capture)) return { status: 'unsupported' };
  const addition = { context, choice, pathways };
  return {
    status: 'reacted',
    reactionId: getReactionId(addition),
    mechanisms: pathways.map(({ mechanism }) => mechanism),
    explain: () => explainAcidAddition(addition),
    findTraps: () => findAcidAdditionTraps(addition),
  };
}

/** Acid turns a secondary or tertiary allylic alcohol into an allylic cation before it adds to the C=C. */
function hasIonizingAlcohol({ molecule, sites, groups }: TransformContext): boolean {
  const allylicIds = sites.flatMap((site) => getSiteSubstituentIds(molecule, site));
  return groups.some(
    ({ kind, atomIds: [carbonId] }) =>
      kind === 'alcohol' && allylicIds.includes(carbonId) && getCarbonDegree(molecule, carbonId) > 1,
  );
}

/** In a protic acid, the C=C of a β,γ-unsaturated aldehyde or ketone moves into conjugation through the enol. */
function canMoveIntoConjugation({ molecule, reagent, sites, groups }: TransformContext): boolean {
  if (!reagent.species.solvent) return false;
  const allylicIds = sites
    .flatMap((site) => getSiteSubstituentIds(molecule, site))
    .filter((atomId) => getHydrogenIds(molecule, atomId).length > 0);
  return filterGroups(groups, 'aldehyde', 'ketone').some(({ atomIds: [carbonId] }) =>
    allylicIds.some((atomId) => getBondOrder(molecule, atomId, carbonId) > 0),
  );
}

/** An excess reaches every site in later passes, so its sites do not compete and any fixed order serves. */
function getCompetingSites({ molecule, sites, reagent }: TransformContext): readonly FunctionalGroup[] {
  if (!hasTrait(reagent, 'excess')) return sites;
  const classes = getSymmetryClasses(molecule);
  return [minBy(sites, (site) => sumBy(getPiBond(site), (atomId) => classes[atomId]))];
}

function addToIsolatedPiBond(context: TransformContext): TransformResult {
  const { molecule, groups } = context;
  const choice = chooseOrientation(molecule, getCompetingSites(context), {
    getScore: (orientation) =>
      describeAdductCation(molecule, orientation).score +
      (isAlkyne(orientation.site) ? 0 : getCaptureBonus(molecule, groups, orientation)),
  });
  if (!choice || hasIonizingAlcohol(context) || canMoveIntoConjugation(context)) return { status: 'unsupported' };
  return isAlkyne(choice.favored[0].site) ? addToAlkyne(context, choice) : addToAlkene(context, choice);
}

/** Ether cleavage needs heat and time, so a π bond uses up one equivalent first, unless the ether ionizes easily. */
function findSlowerEthers({ molecule, sites, groups }: TransformContext): FunctionalGroup[] {
  const allylicIds = sites.flatMap((site) => getSiteSubstituentIds(molecule, site));
  const canIonize = (atomId: AtomId): boolean =>
    isSp3Carbon(molecule, atomId) && (allylicIds.includes(atomId) || getCarbonDegree(molecule, atomId) === 3);
  return groups.filter(({ kind, atomIds }) => (kind === 'ether' || kind === 'arylEther') && !atomIds.some(canIonize));
}

/** Adds HX, water or an alcohol through the most stable cation. */
export const applyAcidAddition: Transform = (context) => {
  const hasDiene = context.sites.some(({ kind }) => kind === 'conjugatedAlkene');
  const result = hasDiene ? addToDiene(context) : addToIsolatedPiBond(context);
  if (result.status !== 'reacted') return result;
  return hasTrait(context.reagent, 'excess')
    ? { ...result, extent: 'everyGroup' }
    : spareSlowerAlcohols(context, { ...result, claimedGroups: findSlowerEthers(context) });
};
