import { getSpecies } from '../../../../data/reagents';
import COMMON_STEPS from '../../../../data/steps/common.json';
import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationBaeyerVilliger.json';
import { sortBy, uniqueBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getAtom, getHydrogenIds, getSubstituentIds, type Molecule } from '../../../chemistry/molecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { invertCenters } from '../../../chemistry/stereo';
import { areEquivalentAtoms, getSymmetryKey } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { classifyMigrant, getMigratoryAptitude, type MigrantKind } from '../../selectivity/migratoryAptitude';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { buildRewriteTrap, getProducts } from './outcomes';

interface Migrant {
  atomId: AtomId;
  kind: MigrantKind;
}

interface Migration {
  site: FunctionalGroup;
  favored: Migrant;
  other: Migrant;
  outcome: 'ranked' | 'symmetric' | 'tie';
}

/** Undefined for inequivalent carbonyl groups, and for two migrants whose order courses do not agree on. */
function findMigration(molecule: Molecule, sites: readonly FunctionalGroup[]): Migration | undefined {
  const distinctSites = uniqueBy(sites, (site) => getSymmetryKey(molecule, site.atomIds));
  if (distinctSites.length !== 1) return undefined;
  const [site] = distinctSites;
  const migrants = getSubstituentIds(molecule, site.atomIds[0], site.atomIds[1]).flatMap((atomId) => {
    const kind = classifyMigrant(molecule, atomId);
    return kind ? [{ atomId, kind }] : [];
  });
  if (migrants.length < 2) return undefined;
  const [favored, other] = sortBy(migrants, ({ kind }) => -getMigratoryAptitude(kind));
  if (getMigratoryAptitude(favored.kind) > getMigratoryAptitude(other.kind))
    return { site, favored, other, outcome: 'ranked' };
  if (areEquivalentAtoms(molecule, favored.atomId, other.atomId)) return { site, favored, other, outcome: 'symmetric' };
  return favored.kind === other.kind && favored.kind !== 'aryl' ? { site, favored, other, outcome: 'tie' } : undefined;
}

function insertOxygen({ molecule, reagent }: TransformContext, site: FunctionalGroup, migrant: Migrant): Mechanism {
  const [carbon, oxygen] = site.atomIds;
  const { smiles, name } = getSpecies(reagent, 'electrophile');
  const mechanism = new Mechanism(molecule);
  const [outerOxygen, innerOxygen, acyl, acylOxygen] = mechanism.addSpecies(smiles);
  const [hydrogen] = getHydrogenIds(mechanism.molecule, outerOxygen);
  mechanism.applyStep(
    COMMON_STEPS.piBondAttack,
    { nucleophile: outerOxygen, carbon, heteroatom: oxygen },
    { nucleophile: name, site: 'carbonyl', heteroatom: 'oxygen' },
  );
  mechanism.applyStep(STEPS.peroxideProtonShift, { oxygen, hydrogen, outerOxygen });
  mechanism.applyStep(
    STEPS.peroxideMigration,
    { carbon, oxygen, hydrogen, migrant: migrant.atomId, outerOxygen, innerOxygen, acyl, acylOxygen },
    { migrant: TEXT.migrantNames[migrant.kind] },
  );
  return mechanism;
}

/** Returns the Baeyer–Villiger mechanism on `sites`, where the rules settle it. */
export function insertOxygenAtBestSite(
  context: TransformContext,
  sites: readonly FunctionalGroup[],
): Mechanism | undefined {
  const migration = findMigration(context.molecule, sites);
  return migration && insertOxygen(context, migration.site, migration.favored);
}

function explainMigration({ molecule }: TransformContext, { site, favored, other, outcome }: Migration): Explanation {
  const ring = findSmallestRing(molecule, [site.atomIds[0]]);
  const values = {
    favored: TEXT.migrantNames[favored.kind],
    other: TEXT.migrantNames[other.kind],
    cause: TEXT.causes[favored.kind],
  };
  const summary = site.kind === 'aldehyde' ? TEXT.acidSummary : ring ? TEXT.lactoneSummary : TEXT.esterSummary;
  const highlightedIds = outcome === 'ranked' ? [favored.atomId] : [favored.atomId, other.atomId];
  const factors = [buildFactor(TEXT.factors[outcome], values, buildMoleculeFigure(molecule, highlightedIds))];
  const hasStereocenter = getAtom(molecule, favored.atomId).configuration !== undefined;
  if (hasStereocenter)
    factors.push(buildFactor(TEXT.factors.retention, {}, buildMoleculeFigure(molecule, [favored.atomId])));
  return {
    summary: fillText(summary, values),
    factors,
    labelIds: hasStereocenter ? ['baeyerVilliger', 'retention'] : ['baeyerVilliger'],
  };
}

function findMigrationTraps(context: TransformContext, { site, favored, other }: Migration): TrapCandidate[] {
  const { molecule } = context;
  const values = { favored: TEXT.migrantNames[favored.kind], other: TEXT.migrantNames[other.kind] };
  const products = getProducts(insertOxygen(context, site, favored), molecule);
  const inverted = products.map((product) => invertCenters(product, [favored.atomId]));
  const traps = [
    buildTrap(TEXT.traps.otherMigrant, values, {
      source: insertOxygen(context, site, other),
      occurrence: other.kind === 'methyl' ? 'not_formed' : 'minor',
    }),
    buildTrap(TEXT.traps.inversion, {}, { source: inverted, occurrence: 'not_formed' }),
  ];
  if (site.kind === 'aldehyde') return traps;
  const [carbonId] = site.atomIds;
  const hydrolysis = buildRewriteTrap(TEXT.traps.hydrolysis, [molecule], {
    bonds: [[carbonId, favored.atomId, 0]],
    substituents: [
      [carbonId, 'O'],
      [favored.atomId, 'O'],
    ],
  });
  return [...traps, hydrolysis];
}

export const applyBaeyerVilliger: Transform = (context) => {
  const { molecule, sites, groups } = context;
  const migration = findMigration(molecule, sites);
  if (!migration) return { status: 'unsupported' };
  const { site, favored, other, outcome } = migration;
  // An electron-rich ring can outrun the hydrogen of an aldehyde (the Dakin reaction).
  if (site.kind === 'aldehyde' && other.kind === 'aryl' && filterGroups(groups, 'phenol', 'arylEther').length > 0)
    return { status: 'unsupported' };
  return {
    status: 'reacted',
    reactionId: 'baeyer_villiger_oxidation',
    mechanisms: (outcome === 'tie' ? [favored, other] : [favored]).map((migrant) =>
      insertOxygen(context, site, migrant),
    ),
    explain: () => explainMigration(context, migration),
    findTraps: () => findMigrationTraps(context, migration),
  };
};
