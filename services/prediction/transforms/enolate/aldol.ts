import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/enolate.json';
import { fillText } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import {
  appendMolecule,
  getBondOrder,
  getHydrogenIds,
  getNeighborIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { type AcidicSite, isAldehydeOrKetone } from '../../selectivity/acidity';
import type { Factor, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { buildAnionFigure } from '../anion/anions';
import { findDrawnAldols } from './aldolDehydration';
import { addAldol, type AldolUnit, buildEnoneFactors, dehydrateInBase, findEnoneTraps } from './aldolSteps';
import {
  buildPositionFactors,
  filterCarbonylGroups,
  findAlphaSites,
  findBetaCarbonIds,
  getGroupName,
  getHydrogenCount,
  isStabilized,
  selectAlphaSite,
} from './alphaSites';
import { isHydroxide, stopsAtEnolate } from './enolateFormation';
import { addToCarbonyl, createTrapBuilder } from './enolateSteps';
import { closeAldolRing, findAldolClosures, hasUnstrainedClosure } from './intramolecularAldol';

/** Whether the base goes to an acidic proton or to a halide on the α or β carbon before any condensation starts. */
export function isOutpaced({ molecule, groups, sites }: TransformContext): boolean {
  const alphaIds = sites.flatMap(({ atomIds }) => getNeighborIds(molecule, atomIds[0], 'C'));
  const hasNearbyHalide = filterGroups(groups, 'alkylHalide', 'sulfonate').some(({ atomIds: [carbonId] }) =>
    alphaIds.some((alphaId) => alphaId === carbonId || getBondOrder(molecule, alphaId, carbonId) > 0),
  );
  return (
    hasNearbyHalide ||
    filterGroups(groups, 'carboxylicAcid', 'carboxylate', 'phenol', 'phenoxide', 'thiol', 'thiolate').length > 0
  );
}

function buildEnolateFactor(addition: Mechanism, donor: AcidicSite, values: Record<string, string>): Factor {
  return buildFactor(TEXT.aldol.alphaCarbon, values, buildAnionFigure(addition.steps[0].after, donor.atomId));
}

function buildDehydrationSideFactors(molecule: Molecule, donor: AcidicSite, rival?: AcidicSite): Factor[] {
  if (!rival) return [];
  const annotations = [donor, rival].map(({ atomId }) => ({ atomId, text: 'α' }));
  return [buildFactor(TEXT.aldol.dehydratingSide, {}, buildMoleculeFigure(molecule, [donor.atomId], annotations))];
}

function findWrongCarbonTraps(combined: Molecule, { donor, acceptorIds }: AldolUnit): TrapCandidate[] {
  const buildTrap = createTrapBuilder();
  const [carbonylId] = donor.groups[0].atomIds;
  const isAldehyde = getHydrogenIds(combined, carbonylId).length > 0;
  return [
    ...findBetaCarbonIds(combined, donor.atomId).map((id) =>
      buildTrap(TEXT.aldol.traps.betaCarbon, addToCarbonyl(combined, id, acceptorIds)),
    ),
    ...(isAldehyde
      ? [buildTrap(TEXT.aldol.traps.carbonylCarbon, addToCarbonyl(combined, carbonylId, acceptorIds))]
      : []),
  ];
}

function condenseWithItself(context: TransformContext, donor: AcidicSite, rival?: AcidicSite): TransformResult {
  const { molecule, reagent } = context;
  const combined = appendMolecule(molecule, molecule);
  const unit = { donor, acceptorIds: donor.groups[0].atomIds.map((atomId) => atomId + molecule.nextAtomId) };
  const addition = addAldol(combined, unit, reagent);
  const condensation = getHydrogenCount(molecule, donor) > 1 ? dehydrateInBase(addition, unit, reagent) : undefined;
  const product = (hasTrait(reagent, 'heated') && condensation) || addition;
  const isCondensed = product === condensation;
  const values = { base: getSpecies(reagent, 'base').name, group: getGroupName(donor) };
  const { aldol } = TEXT;
  const buildTrap = createTrapBuilder(values);
  const aldolFigure = buildMoleculeFigure(addition.molecule, [donor.atomId, ...unit.acceptorIds]);
  return {
    status: 'reacted',
    reactionId: isCondensed ? 'aldol_condensation' : 'aldol_addition',
    mechanisms: [product],
    explain: () => ({
      summary: fillText(isCondensed ? aldol.condensationSummary : aldol.additionSummary, values),
      factors: [
        buildEnolateFactor(addition, donor, values),
        ...buildDehydrationSideFactors(molecule, donor, rival),
        ...(isCondensed
          ? buildEnoneFactors(product.molecule, unit)
          : [buildFactor(condensation ? aldol.noHeat : aldol.noHydrogen, {}, aldolFigure)]),
        ...(!isCondensed && donor.groups[0].kind === 'ketone'
          ? [buildFactor(aldol.ketoneEquilibrium, {}, aldolFigure)]
          : []),
      ],
      labelIds: [isCondensed ? 'aldolCondensation' : 'aldolAddition'],
    }),
    findTraps: () => [
      ...(isCondensed
        ? [buildTrap(aldol.traps.addition, addition, 'naoh_h2o'), ...findEnoneTraps(addition.molecule, product, unit)]
        : []),
      ...findWrongCarbonTraps(combined, unit),
      ...(!isCondensed && condensation ? [buildTrap(aldol.traps.dehydration, condensation, 'naoh_heat')] : []),
    ],
  };
}

/** Hydroxide or an alkoxide condenses an aldehyde or a ketone with itself, within one molecule where a ring fits. */
export function applyAldol(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, groups } = context;
  const isHeated = hasTrait(reagent, 'heated');
  if (stopsAtEnolate(context) || (isHeated && findDrawnAldols(context).length > 0)) return { status: 'not_applicable' };
  const closures = findAldolClosures(molecule);
  const hydrolyzedKinds = isHeated ? (['ester', 'amide', 'nitrile'] as const) : (['ester'] as const);
  const isHydrolyzed =
    isHydroxide(context) && filterGroups(groups, 'acidHalide', 'anhydride', ...hydrolyzedKinds).length > 0;
  if (isOutpaced(context) || isHydrolyzed) {
    return isHeated && hasUnstrainedClosure(closures)
      ? { status: 'unsupported' }
      : { status: 'inert', reason: TEXT.inert.outpaced };
  }
  if (filterGroups(groups, 'michaelAcceptor', 'alcohol').length > 0) return { status: 'not_applicable' };
  if (hasUnstrainedClosure(closures)) return closeAldolRing(context, closures);
  const donors = findAlphaSites(molecule);
  if (donors.length === 0) {
    // Hot hydroxide disproportionates such an aldehyde (Cannizzaro).
    const canDisproportionate = isHeated && isHydroxide(context) && sites.some(({ kind }) => kind === 'aldehyde');
    return canDisproportionate ? { status: 'not_applicable' } : { status: 'inert', reason: TEXT.inert.noAldolDonor };
  }
  if (filterCarbonylGroups(groups).length > 1 || !donors.every((donor) => isAldehydeOrKetone(donor.groups[0])))
    return { status: 'not_applicable' };
  const dehydratingDonors = donors.filter((donor) => getHydrogenCount(molecule, donor) > 1);
  if (donors.length === 1) {
    const isHinderedKetone = sites[0].kind === 'ketone' && dehydratingDonors.length === 0;
    return isHinderedKetone ? { status: 'unsupported' } : condenseWithItself(context, donors[0]);
  }
  if (!isHeated || dehydratingDonors.length !== 1) return { status: 'unsupported' };
  return condenseWithItself(
    context,
    dehydratingDonors[0],
    donors.find((donor) => donor !== dehydratingDonors[0]),
  );
}

/** The Claisen–Schmidt condensation with the reagent's aldehyde, which has no α-hydrogen of its own. */
export function applyCrossedAldol(context: TransformContext): TransformResult {
  const { molecule, reagent, groups, predictWith } = context;
  const sites = findAlphaSites(molecule);
  if (sites.length === 0) return { status: 'not_applicable' };
  const donors = sites.filter((site) => getHydrogenCount(molecule, site) > 1);
  const choice = selectAlphaSite(molecule, donors, 'kinetic');
  if (!choice || sites[0].pKa < choice.site.pKa) return { status: 'unsupported' };
  const donor = choice.site;
  const isPlainDonor = isAldehydeOrKetone(donor.groups[0]) && filterCarbonylGroups(groups).length === 1;
  const isDoublyActivated = isStabilized(donor) && donor.groups[0].kind !== 'nitro';
  if (!isPlainDonor && !isDoublyActivated) return { status: 'unsupported' };
  const partner = getSpecies(reagent, 'electrophile');
  const combined = appendMolecule(molecule, parseBundledSmiles(partner.smiles));
  const acceptorIds = [molecule.nextAtomId, getNeighborIds(combined, molecule.nextAtomId, 'O')[0]];
  const unit = { donor, acceptorIds };
  const addition = addAldol(combined, unit, reagent);
  const product = dehydrateInBase(addition, unit, reagent);
  const values = { partner: partner.name, group: getGroupName(donor) };
  const { crossed } = TEXT;
  const buildTrap = createTrapBuilder(values);
  const findOtherSideTraps = (): TrapCandidate[] => {
    if (!choice.rival) return [];
    const rivalUnit = { donor: choice.rival.site, acceptorIds };
    const text = choice.rival.feature === 'acidity' ? TEXT.traps.lessAcidicCarbon : crossed.traps.otherSide;
    return [buildTrap(text, dehydrateInBase(addAldol(combined, rivalUnit, reagent), rivalUnit, reagent))];
  };
  return {
    status: 'reacted',
    reactionId: 'crossed_aldol_condensation',
    mechanisms: [product],
    claimedGroups: filterGroups(groups, 'michaelAcceptor').concat(donor.groups),
    explain: () => ({
      summary: fillText(crossed.summary, values),
      factors: [
        buildFactor(crossed.roles, values, buildAnionFigure(addition.steps[0].after, donor.atomId)),
        ...buildDehydrationSideFactors(
          molecule,
          donor,
          sites.find((site) => !donors.includes(site) && site.pKa === donor.pKa),
        ),
        ...buildPositionFactors(molecule, choice, { kinetic: crossed.position }),
        ...buildEnoneFactors(product.molecule, unit),
      ],
      labelIds: ['aldolCondensation'],
    }),
    findTraps: () => [
      buildTrap(TEXT.aldol.traps.addition, addition),
      ...findOtherSideTraps(),
      ...(isPlainDonor ? [buildTrap(crossed.traps.selfCondensation, predictWith('naoh_heat'), 'naoh_heat')] : []),
      ...findEnoneTraps(addition.molecule, product, unit),
      ...findWrongCarbonTraps(combined, unit),
    ],
  };
}
