import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/oxidationAlcohol.json';
import { minBy, sortBy, uniqueBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  getConnectedAtomIds,
  getHydrogenIds,
  getNeighborIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { findSmallestRing, isAromatic } from '../../../chemistry/rings';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getCarbonDegree, getDegreeMark } from '../../naming';
import { addSparedGroups, selectNextSite } from '../../selectivity/chemoselectivity';
import type { Explanation, Factor, Transform, TransformContext, TrapCandidate } from '../../types';
import { findVicinalDiols } from './diolCleavage';
import { buildReagentTrap, buildRewriteTrap, getProducts } from './outcomes';
import { hydrateAldehyde, oxidizeCarbinol } from './oxidationSteps';

interface Oxidation {
  site: FunctionalGroup;
  product: 'aldehyde' | 'ketone' | 'acid';
  mechanism: Mechanism;
}

function isTertiary(molecule: Molecule, { atomIds: [carbonId] }: FunctionalGroup): boolean {
  return getHydrogenIds(molecule, carbonId).length === 0;
}

function explainTertiarySites({ molecule, groups }: TransformContext): Factor[] {
  const alcohols = filterGroups(groups, 'alcohol');
  if (!alcohols.some((alcohol) => isTertiary(molecule, alcohol))) return [];
  const figure = buildMoleculeFigure(
    molecule,
    alcohols.filter((alcohol) => !isTertiary(molecule, alcohol)).flatMap((alcohol) => alcohol.atomIds),
    alcohols.map(({ atomIds: [atomId] }) => ({ atomId, text: getDegreeMark(getCarbonDegree(molecule, atomId)) })),
  );
  return [buildFactor(TEXT.tertiaryFactor, {}, figure)];
}

function getProductKind({ molecule, reagent }: TransformContext, site: FunctionalGroup): Oxidation['product'] {
  if (getCarbonDegree(molecule, site.atomIds[0]) === 2) return 'ketone';
  return hasTrait(reagent, 'mild') ? 'aldehyde' : 'acid';
}

/** The engine shows only the first pass's explanation, so it covers the primary and the secondary alcohols alike. */
function explainOxidation(context: TransformContext, oxidizableSites: readonly FunctionalGroup[]): Explanation {
  const { molecule, reagent } = context;
  const oxidant = getSpecies(reagent, 'electrophile').name;
  const getDegree = (site: FunctionalGroup): number => getCarbonDegree(molecule, site.atomIds[0]);
  const parts = uniqueBy(sortBy(oxidizableSites, getDegree), getDegree).map((site) => {
    const [carbonId] = site.atomIds;
    const text = TEXT[getProductKind(context, site)];
    const values = { oxidant, alcohol: getDegree(site) === 0 ? 'methanol' : 'the primary alcohol' };
    const figure = buildMoleculeFigure(
      molecule,
      [...site.atomIds, ...getHydrogenIds(molecule, carbonId)],
      [{ atomId: carbonId, text: getDegreeMark(getDegree(site)) }],
    );
    return { summary: fillText(text.summary, values), factor: buildFactor(text.factor, values, figure) };
  });
  const isMild = hasTrait(reagent, 'mild');
  const mixedSummary = fillText(isMild ? TEXT.mixedSummaries.mild : TEXT.mixedSummaries.strong, { oxidant });
  const explanation: Explanation = {
    summary: parts.length > 1 ? mixedSummary : parts[0].summary,
    factors: [...explainTertiarySites(context), ...parts.map(({ factor }) => factor)],
    labelIds: ['alcoholOxidation'],
  };
  const reasons = { ...(isMild && TEXT.sparedByMild), ...(reagent.species.base && TEXT.spared) };
  return addSparedGroups(explanation, context, { reasons, values: { oxidant } });
}

/** Breaks the bond to the smaller substituent of the site's carbon, which a ring keeps and a chain loses. */
function findBrokenBond(
  molecule: Molecule,
  { atomIds: [carbonId] }: FunctionalGroup,
): { bond: readonly [AtomId, AtomId, number]; discardedAtomIds: AtomId[] } {
  const neighborId = minBy(
    sortBy(
      sortBy(getNeighborIds(molecule, carbonId, 'C'), (id) => getSymmetryClasses(molecule)[id]),
      (id) => getCarbonDegree(molecule, id),
    ),
    (id) => getConnectedAtomIds(molecule, id, carbonId).length + Number(isAromatic(molecule, id)),
  );
  return {
    bond: [carbonId, neighborId, 0],
    discardedAtomIds: findSmallestRing(molecule, [carbonId, neighborId]) ? [] : [neighborId],
  };
}

function findOxidationTraps(context: TransformContext, { site, product, mechanism }: Oxidation): TrapCandidate[] {
  const { molecule, groups } = context;
  const [carbonId, oxygenId] = site.atomIds;
  const products = getProducts(mechanism, molecule);
  const traps: TrapCandidate[] = [];
  if (product === 'aldehyde') {
    const trap = buildRewriteTrap(TEXT.traps.acid, products, { substituents: [[carbonId, 'O']] });
    traps.push({ ...trap, alternativeReagentId: 'jones' });
  }
  if (product === 'acid') {
    const trap = buildRewriteTrap(TEXT.traps.aldehyde, [molecule], { bonds: [[carbonId, oxygenId, 2]] });
    traps.push({ ...trap, alternativeReagentId: 'pcc' });
  }
  if (product === 'ketone' && filterGroups(groups, 'aldehyde').length > 0 && hasTrait(context.reagent, 'mild'))
    traps.push(buildReagentTrap(context, TEXT.traps.sparedAldehyde, 'jones'));
  filterGroups(groups, 'alcohol')
    .filter((alcohol) => isTertiary(molecule, alcohol))
    .forEach((alcohol) => {
      const { bond, discardedAtomIds } = findBrokenBond(molecule, alcohol);
      const bonds = [bond, [alcohol.atomIds[0], alcohol.atomIds[1], 2] as const];
      traps.push(buildRewriteTrap(TEXT.traps.tertiary, products, { bonds, discardedAtomIds }));
    });
  if (product === 'ketone') {
    const { bond, discardedAtomIds } = findBrokenBond(molecule, site);
    const [, neighborId] = bond;
    const isRingOpened = discardedAtomIds.length === 0;
    // An opened ring keeps its other cut carbon, which a student oxidizes to COOH as well.
    const secondAcid = isRingOpened ? [[neighborId, 'O', 2] as const, [neighborId, 'O'] as const] : [];
    const substituents = [[carbonId, 'O'] as const, ...secondAcid];
    if (!isRingOpened || getHydrogenIds(molecule, neighborId).length === 2)
      traps.push(buildRewriteTrap(TEXT.traps.cleavage, products, { bonds: [bond], substituents, discardedAtomIds }));
  }
  if (filterGroups(groups, 'alkene', 'michaelAcceptor').length > 0)
    traps.push(buildReagentTrap(context, TEXT.traps.alkene, 'kmno4_heat'));
  else if (filterGroups(groups, 'alcohol').length === 1)
    traps.push(buildReagentTrap(context, TEXT.traps.dehydration, 'h2so4_heat'));
  return traps;
}

export const applyAlcoholOxidation: Transform = (context) => {
  const { molecule, reagent, sites, groups } = context;
  const oxidizableSites = sites.filter((site) => !isTertiary(molecule, site));
  if (oxidizableSites.length === 0) return { status: 'inert', reason: TEXT.tertiaryReason };
  const isMild = hasTrait(reagent, 'mild');
  const site = selectNextSite(molecule, oxidizableSites);
  const degree = getCarbonDegree(molecule, site.atomIds[0]);
  // A strong oxidant cleaves a 1,2-diol and takes methanol past formic acid, which courses leave out.
  if (!isMild && (degree === 0 || findVicinalDiols(molecule, groups).length > 0)) return { status: 'unsupported' };

  const product = getProductKind(context, site);
  const mechanism = new Mechanism(molecule);
  oxidizeCarbinol(mechanism, site.atomIds, { reagent, substrate: 'alcohol' });
  if (product === 'acid') {
    hydrateAldehyde(mechanism, site.atomIds);
    oxidizeCarbinol(mechanism, site.atomIds, { reagent, substrate: 'hydrate' });
  }
  return {
    status: 'reacted',
    reactionId: isMild ? 'mild_alcohol_oxidation' : 'strong_alcohol_oxidation',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => explainOxidation(context, oxidizableSites),
    findTraps: () => findOxidationTraps(context, { site, product, mechanism }),
  };
};
