import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import TEXT from '../../../../data/text/enolate.json';
import { uniqueBy } from '../../../../utils/collections';
import { fillText, spellCount } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { appendMolecule, type AtomId, getFragment, hasAtom, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { HYDRONIUM, protonate } from '../../mechanism/protonTransfers';
import { type AcidicSite, findAcidicSites } from '../../selectivity/acidity';
import { findRingClosure, isUnstrained } from '../../selectivity/ringClosure';
import type { Factor, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { buildAnionFigure } from '../anion/anions';
import { isAlreadyEsterOfReagent } from '../carbonyl/acylSubstitution';
import { collapseIntermediate } from '../carbonyl/additionSteps';
import { isOutpaced } from './aldol';
import { filterCarbonylGroups, findAlphaSites, findBetaCarbonIds, getHydrogenCount } from './alphaSites';
import { stopsAtEnolate } from './enolateFormation';
import { addToCarbonyl, attackCarbonyl, createTrapBuilder, formEnolate, removeAlphaProton } from './enolateSteps';
import { findAldolClosures, hasUnstrainedClosure } from './intramolecularAldol';

interface Acylation {
  /** Holds both partners. */
  molecule: Molecule;
  donor: AcidicSite;
  /** The atoms of the ester that is attacked. */
  esterIds: readonly AtomId[];
}

interface Cyclization extends Acylation {
  ringIds: readonly AtomId[];
}

function acylateEnolate({ molecule, donor, esterIds }: Acylation, reagent: Reagent): Mechanism {
  const base = getSpecies(reagent, 'base');
  const mechanism = formEnolate(molecule, donor.atomId, base);
  attackCarbonyl(mechanism, esterIds, { donorIds: [donor.atomId], site: TEXT.stepSites.esterCarbon });
  collapseIntermediate(mechanism, { atomIds: esterIds, leavingGroup: base.name });
  removeAlphaProton(mechanism, donor.atomId, {
    base,
    site: TEXT.stepSites.dicarbonyl,
    purpose: TEXT.purposes.drivingForce,
  });
  protonate(mechanism, donor.atomId, {
    acid: HYDRONIUM,
    site: TEXT.stepSites.stabilizedEnolate,
    purpose: TEXT.purposes.workup,
  });
  return mechanism;
}

function buildSharedFactors(
  mechanism: Mechanism,
  { donor, esterIds }: Acylation,
  values: Record<string, string>,
): Factor[] {
  const [, attack, , deprotonation] = mechanism.steps;
  return [
    buildFactor(TEXT.claisen.substitution, values, buildMoleculeFigure(attack.after, esterIds)),
    buildFactor(TEXT.claisen.drivingForce, values, buildAnionFigure(deprotonation.after, donor.atomId)),
  ];
}

function findSharedTraps(
  { predictWith }: TransformContext,
  { molecule, donor, esterIds }: Acylation,
  mechanism: Mechanism,
): TrapCandidate[] {
  const buildTrap = createTrapBuilder();
  const [carbonId, , oxygenId] = esterIds;
  const { traps } = TEXT.claisen;
  const isIntermolecular = !hasAtom(getFragment(molecule, donor.atomId), carbonId);
  const betaIds = isIntermolecular ? findBetaCarbonIds(molecule, donor.atomId) : [];
  const acylateBeta = (betaId: AtomId): Molecule[] =>
    rewriteMolecule(molecule, {
      bonds: [
        [betaId, carbonId, 1],
        [carbonId, oxygenId, 0],
      ],
      discardedAtomIds: [oxygenId],
    });
  return [
    buildTrap(traps.hemiacetal, addToCarbonyl(molecule, donor.atomId, esterIds)),
    ...betaIds.map((betaId) => buildTrap(TEXT.aldol.traps.betaCarbon, acylateBeta(betaId))),
    ...(donor.groups[0].kind === 'ester'
      ? [buildTrap(traps.decarboxylation, predictWith('h3o_heat', getFragment(mechanism.molecule, donor.atomId)))]
      : []),
  ];
}

function condenseWithItself(context: TransformContext, donor: AcidicSite): TransformResult {
  const { molecule, reagent, sites, predictWith } = context;
  const esterIds = sites[0].atomIds.map((atomId) => atomId + molecule.nextAtomId);
  const acylation = { molecule: appendMolecule(molecule, molecule), donor, esterIds };
  const mechanism = acylateEnolate(acylation, reagent);
  const values = { base: getSpecies(reagent, 'base').name };
  return {
    status: 'reacted',
    reactionId: 'claisen_condensation',
    mechanisms: [mechanism],
    claimedGroups: sites,
    explain: () => ({
      summary: fillText(TEXT.claisen.summary, values),
      factors: buildSharedFactors(mechanism, acylation, values),
      labelIds: ['claisenCondensation'],
    }),
    findTraps: () => [
      ...findSharedTraps(context, acylation, mechanism),
      createTrapBuilder(values)(TEXT.claisen.traps.hydrolysis, predictWith('naoh_heat'), 'naoh_heat'),
    ],
  };
}

/** Returns the product with one CH₂ too many in the new ring, as a miscount of the chain gives. */
function enlargeRing(product: Molecule, ringIds: readonly AtomId[]): Molecule[] {
  const [neighborId, carbonId] = ringIds.slice(-2);
  const [opened] = rewriteMolecule(product, { bonds: [[neighborId, carbonId, 0]], substituents: [[neighborId, 'C']] });
  return rewriteMolecule(opened, { bonds: [[product.nextAtomId, carbonId, 1]] });
}

function closeRing(context: TransformContext, cyclizations: readonly Cyclization[]): TransformResult {
  const { molecule, reagent, groups } = context;
  const mechanisms = cyclizations.map((cyclization) => acylateEnolate(cyclization, reagent));
  const [cyclization] = cyclizations;
  const [mechanism] = mechanisms;
  const values = { base: getSpecies(reagent, 'base').name, size: spellCount(cyclization.ringIds.length) };
  const { dieckmann } = TEXT;
  const findEnlargedRings = (): Molecule[] =>
    mechanism.isomers.flatMap((isomer) =>
      enlargeRing(getFragment(isomer, cyclization.donor.atomId), cyclization.ringIds),
    );
  return {
    status: 'reacted',
    reactionId: 'dieckmann_condensation',
    mechanisms,
    claimedGroups: filterCarbonylGroups(groups),
    explain: () => ({
      summary: fillText(dieckmann.summary, values),
      factors: [
        buildFactor(dieckmann.ring, values, buildMoleculeFigure(molecule, cyclization.ringIds)),
        ...buildSharedFactors(mechanism, cyclization, values),
      ],
      labelIds: ['claisenCondensation', 'intramolecular'],
    }),
    findTraps: () => [
      createTrapBuilder(values)(dieckmann.traps.ringSize, findEnlargedRings()),
      ...findSharedTraps(context, cyclization, mechanism),
    ],
  };
}

/** The α carbon needs two hydrogens, because only the deprotonation of the product makes the reaction favorable. */
function findCyclizations({ molecule, sites }: TransformContext): Cyclization[] {
  const donors = findAcidicSites(molecule).filter((site) => site.isAlpha && getHydrogenCount(molecule, site) > 1);
  const cyclizations = donors.flatMap((donor) =>
    sites.flatMap(({ atomIds: esterIds }) => {
      const ring = findRingClosure(molecule, [donor.atomId, esterIds[0]]);
      return ring && isUnstrained(ring) ? [{ molecule, donor, esterIds, ringIds: ring.atomIds }] : [];
    }),
  );
  return uniqueBy(
    cyclizations.filter(({ donor }) => donor.pKa === cyclizations[0].donor.pKa),
    ({ ringIds }) => getSymmetryKey(molecule, ringIds),
  );
}

/** An ester condenses with itself, or within one molecule, under its own alkoxide. */
export function applyClaisen(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, groups } = context;
  const isLeftToOthers =
    stopsAtEnolate(context) ||
    hasUnstrainedClosure(findAldolClosures(molecule)) ||
    !sites.every((ester) => isAlreadyEsterOfReagent(context, ester)) ||
    filterGroups(groups, 'michaelAcceptor', 'alcohol', 'amine').length > 0;
  if (isLeftToOthers) return { status: 'not_applicable' };
  if (isOutpaced(context)) return { status: 'inert', reason: TEXT.inert.outpaced };
  const cyclizations = findCyclizations(context);
  if (cyclizations.length > 0) return closeRing(context, cyclizations);
  const donors = findAlphaSites(molecule);
  const values = { base: getSpecies(reagent, 'base').name };
  if (donors.length === 0) return { status: 'inert', reason: fillText(TEXT.inert.noClaisenDonor, values) };
  if (filterCarbonylGroups(groups).length > 1 || donors[0].groups[0] !== sites[0]) return { status: 'unsupported' };
  if (getHydrogenCount(molecule, donors[0]) < 2) return { status: 'inert', reason: TEXT.inert.oneAlphaHydrogen };
  return condenseWithItself(context, donors[0]);
}
