import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import type { Reagent, Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/enolate.json';
import TEXT from '../../../../data/text/enolate.json';
import { sortBy } from '../../../../utils/collections';
import { fillText, formatSubscript } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getHydrogenIds, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDRONIUM, protonate, WATER } from '../../mechanism/protonTransfers';
import { getHalideName } from '../../naming';
import { findEnolizableCarbonIds, isAldehydeOrKetone } from '../../selectivity/acidity';
import type { TransformContext, TransformResult, TrapCandidate } from '../../types';
import { applyDonorStep } from '../anion/anions';
import { collapseIntermediate } from '../carbonyl/additionSteps';
import { hasDoublyActivatedHydrogen } from '../carbonyl/carbanionAddition';
import { formAcidBromide } from './acidBromide';
import {
  buildPositionFactors,
  findAlphaSites,
  findBetaCarbonIds,
  getGroupName,
  getHydrogenCount,
  isStabilized,
  selectAlphaSite,
} from './alphaSites';
import { attackCarbonyl, createTrapBuilder, formEnol, removeAlphaProton } from './enolateSteps';

const HYDROGEN_BROMIDE: Species = { smiles: 'Br', name: 'HBr' };
const BROMIDE_NAME = getHalideName('Br');

/** Returns the halide ion that leaves. */
function attackHalogen(
  mechanism: Mechanism,
  reagent: Reagent,
  donor: { donorIds: readonly AtomId[]; name: string },
): AtomId {
  const electrophile = getSpecies(reagent, 'electrophile');
  const [halogen, leavingGroup] = mechanism.addSpecies(electrophile.smiles);
  const values = { nucleophile: donor.name, halogen: electrophile.name };
  applyDonorStep(mechanism, STEPS.halogenation, { donorIds: donor.donorIds, roles: { halogen, leavingGroup }, values });
  return leavingGroup;
}

function brominateEnol(mechanism: Mechanism, enolIds: readonly AtomId[], reagent: Reagent): void {
  formEnol(mechanism, enolIds, reagent.species.acid ?? HYDROGEN_BROMIDE);
  const bromideId = attackHalogen(mechanism, reagent, { donorIds: enolIds, name: TEXT.stepSites.enol });
  deprotonate(mechanism, enolIds[2], { base: { atomId: bromideId, name: BROMIDE_NAME } });
}

function halogenate(
  molecule: Molecule,
  atomId: AtomId,
  { element, count = 1 }: { element: string; count?: number },
): Molecule[] {
  return rewriteMolecule(molecule, { substituents: Array.from({ length: count }, () => [atomId, element] as const) });
}

function findBrominationTraps(molecule: Molecule, alphaId: AtomId): TrapCandidate[] {
  const buildTrap = createTrapBuilder();
  const count = getHydrogenIds(molecule, alphaId).length;
  return [
    ...(count > 1
      ? [buildTrap(TEXT.bromination.traps.repeated, halogenate(molecule, alphaId, { element: 'Br', count }))]
      : []),
    ...findBetaCarbonIds(molecule, alphaId).map((id) =>
      buildTrap(TEXT.bromination.traps.beta, halogenate(molecule, id, { element: 'Br' })),
    ),
  ];
}

/** Bromine in acid replaces one hydrogen, on the α carbon of the more stable enol. */
export function applyAlphaBromination(context: TransformContext): TransformResult {
  const { molecule, reagent, groups } = context;
  // Only a doubly activated ester or acid forms enough enol, and courses leave its bromination out.
  if (!groups.some(isAldehydeOrKetone))
    return hasDoublyActivatedHydrogen(context) ? { status: 'unsupported' } : { status: 'not_applicable' };
  const sites = findAlphaSites(molecule).filter((site) => isAldehydeOrKetone(site.groups[0]));
  if (sites.length === 0) return { status: 'inert', reason: TEXT.inert.noEnol };
  const choice = selectAlphaSite(molecule, sites, 'thermodynamic');
  // Bromine oxidizes an aldehyde that is not the reacting group.
  if (!choice || filterGroups(groups, 'aldehyde').some((aldehyde) => !choice.site.groups.includes(aldehyde)))
    return { status: 'unsupported' };
  const { site, rival } = choice;
  const enolIds = [site.atomId, ...site.groups[0].atomIds];
  const mechanism = new Mechanism(molecule);
  brominateEnol(mechanism, enolIds, reagent);
  const { bromination } = TEXT;
  const values = { group: getGroupName(site) };
  const buildTrap = createTrapBuilder(values);
  const [carbonId, oxygenId] = site.groups[0].atomIds;
  return {
    status: 'reacted',
    reactionId: 'alpha_bromination',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(bromination.summary, values),
      factors: [
        buildFactor(
          bromination.enol,
          values,
          buildMoleculeFigure(mechanism.steps[1].after, enolIds, [{ atomId: site.atomId, text: 'α' }]),
        ),
        ...buildPositionFactors(molecule, choice, bromination.position),
        ...(getHydrogenCount(molecule, site) > 1
          ? [buildFactor(bromination.once, values, buildMoleculeFigure(mechanism.molecule, [site.atomId]))]
          : []),
      ],
      labelIds: ['alphaHalogenation'],
    }),
    findTraps: () => [
      ...(rival
        ? [buildTrap(bromination.traps.otherSide, halogenate(molecule, rival.site.atomId, { element: 'Br' }))]
        : []),
      ...findBrominationTraps(molecule, site.atomId),
      buildTrap(
        bromination.traps.carbonylAddition,
        rewriteMolecule(molecule, { bonds: [[carbonId, oxygenId, 1]], substituents: [[carbonId, 'Br']] }),
      ),
    ],
  };
}

/** The Hell–Volhard–Zelinsky reaction brominates an acid by way of its acid bromide. */
export function applyAcidBromination({ molecule, reagent, sites }: TransformContext): TransformResult {
  if (sites.length > 1) return { status: 'unsupported' };
  const [alphaId] = findEnolizableCarbonIds(molecule, sites[0]);
  if (alphaId === undefined) return { status: 'inert', reason: TEXT.inert.noEnol };
  const [carbon, oxygen] = sites[0].atomIds;
  const mechanism = new Mechanism(molecule);
  const bromine = formAcidBromide(mechanism, sites[0], TEXT.purposes.acidBromide);
  const acidBromide = mechanism.clone();
  brominateEnol(mechanism, [alphaId, carbon, oxygen], reagent);
  const bromoAcidBromide = mechanism.clone();
  const [waterId] = mechanism.addSpecies(WATER.smiles);
  attackCarbonyl(mechanism, [carbon, oxygen], { donorIds: [waterId], nucleophile: WATER.name });
  collapseIntermediate(mechanism, { atomIds: [carbon, oxygen, bromine], leavingGroup: BROMIDE_NAME });
  deprotonate(mechanism, waterId, { base: WATER });
  const { acidBromination } = TEXT;
  const buildTrap = createTrapBuilder();
  return {
    status: 'reacted',
    reactionId: 'hell_volhard_zelinsky',
    mechanisms: [mechanism],
    explain: () => ({
      summary: acidBromination.summary,
      factors: [
        buildFactor(
          acidBromination.activation,
          {},
          buildMoleculeFigure(mechanism.steps[2].after, [alphaId, carbon, oxygen], [{ atomId: alphaId, text: 'α' }]),
        ),
        buildFactor(acidBromination.hydrolysis, {}, buildMoleculeFigure(bromoAcidBromide.molecule, [carbon, bromine])),
      ],
      labelIds: ['alphaHalogenation'],
    }),
    findTraps: () => [
      buildTrap(acidBromination.traps.acidBromide, acidBromide),
      buildTrap(acidBromination.traps.noHydrolysis, bromoAcidBromide),
      ...findBrominationTraps(molecule, alphaId),
    ],
  };
}

function cleaveMethylKetone(
  molecule: Molecule,
  [methylId, carbonId, oxygenId]: readonly AtomId[],
  reagent: Reagent,
): Mechanism {
  const base = getSpecies(reagent, 'base');
  const mechanism = new Mechanism(molecule);
  [3, 2, 1].forEach((hydrogenCount) => {
    const iodine = hydrogenCount < 3 ? `I${formatSubscript(3 - hydrogenCount)}` : '';
    const group = `CH${formatSubscript(hydrogenCount)}${iodine}`;
    removeAlphaProton(mechanism, methylId, { base, site: fillText(TEXT.stepSites.methylGroup, { group }) });
    attackHalogen(mechanism, reagent, {
      donorIds: [methylId],
      name: fillText(TEXT.stepSites.methylEnolate, { group }),
    });
  });
  const [hydroxideId] = mechanism.addSpecies(base.smiles);
  attackCarbonyl(mechanism, [carbonId, oxygenId], { donorIds: [hydroxideId], nucleophile: base.name });
  collapseIntermediate(mechanism, {
    atomIds: [carbonId, oxygenId, methylId],
    leavingGroup: TEXT.stepSites.triiodomethyl,
  });
  deprotonate(mechanism, hydroxideId, { base: { atomId: methylId, name: TEXT.stepSites.triiodomethyl } });
  protonate(mechanism, hydroxideId, { acid: HYDRONIUM, site: GROUP_NAMES.carboxylate, purpose: TEXT.purposes.workup });
  return mechanism;
}

/** Iodine and hydroxide cleave a methyl ketone to an acid and iodoform. */
export function applyHaloform({ molecule, reagent, sites }: TransformContext): TransformResult {
  const alphaSites = findAlphaSites(molecule);
  if (alphaSites.length === 0 && sites.every(({ kind }) => kind === 'ketone'))
    return { status: 'inert', reason: TEXT.inert.noMethylKetone };
  const methyls = sites.flatMap((site) =>
    findEnolizableCarbonIds(molecule, site)
      .filter((id) => getHydrogenIds(molecule, id).length === 3)
      .slice(0, 1),
  );
  if (methyls.length < sites.length || alphaSites.some(isStabilized)) return { status: 'unsupported' };
  const [methylId] = sortBy(methyls, (id) => getSymmetryClasses(molecule)[id]);
  const [carbonId] = getNeighborIds(molecule, methylId, 'C');
  const mechanism = cleaveMethylKetone(
    molecule,
    [methylId, carbonId, getNeighborIds(molecule, carbonId, 'O')[0]],
    reagent,
  );
  const { haloform } = TEXT;
  const buildTrap = createTrapBuilder();
  const otherAlphaIds = alphaSites
    .map(({ atomId }) => atomId)
    .filter((id) => getHydrogenIds(molecule, id).length < 3 && getNeighborIds(molecule, id).includes(carbonId));
  const homologousAcid = (): Molecule[] =>
    rewriteMolecule(molecule, {
      bonds: [[carbonId, getNeighborIds(molecule, carbonId, 'O')[0], 0]],
      substituents: [
        [methylId, 'O', 2],
        [methylId, 'O'],
      ],
      discardedAtomIds: getNeighborIds(molecule, carbonId, 'O'),
    });
  return {
    status: 'reacted',
    reactionId: 'haloform_reaction',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => ({
      summary: haloform.summary,
      factors: [
        buildFactor(haloform.repetition, {}, buildMoleculeFigure(molecule, [methylId])),
        buildFactor(haloform.cleavage, {}, buildMoleculeFigure(mechanism.steps[5].after, [methylId, carbonId])),
      ],
      labelIds: ['haloform'],
    }),
    findTraps: () => [
      buildTrap(haloform.traps.once, halogenate(molecule, methylId, { element: 'I' })),
      buildTrap(haloform.traps.noCleavage, halogenate(molecule, methylId, { element: 'I', count: 3 })),
      buildTrap(haloform.traps.carbonKept, homologousAcid()),
      ...otherAlphaIds.map((id) => buildTrap(haloform.traps.otherSide, halogenate(molecule, id, { element: 'I' }))),
    ],
  };
}
