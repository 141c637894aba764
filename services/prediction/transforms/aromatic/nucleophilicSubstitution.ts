import { getSpecies } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import TEXT from '../../../../data/text/aromaticNucleophilic.json';
import { sortBy, uniqueBy } from '../../../../utils/collections';
import { fillText, spellCount, type TextValues } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getElement, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import type { Ring } from '../../../chemistry/rings';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { buildResonanceFigure } from '../../resonance';
import { getRingRelation, isOrthoOrPara } from '../../selectivity/directingEffects';
import { rankCandidates } from '../../selectivity/rankCandidates';
import type { Factor, Figure, Transform, TransformContext, TrapCandidate } from '../../types';
import { type ArylHalide, getHalideTextValues, getNeutralSmiles, substituteHalogen } from './additionElimination';
import { substituteHalopyridine } from './halopyridine';
import { delocalizeIntoAcceptor, getFormChargedAt, getRingResonanceForms } from './ringResonance';
import { hasFusedArenes } from './selectPosition';

const ACTIVATING_FLUORINE_COUNT = 4;

interface NitroarylHalide extends ArylHalide {
  ring: Ring;
  /** The [ring carbon, nitrogen] of each nitro group that is ortho or para to the halogen. */
  activators: readonly (readonly AtomId[])[];
}

function findNitroarylHalides({ molecule, groups }: TransformContext): NitroarylHalide[] {
  const halides = filterGroups(groups, 'arene').flatMap(({ atomIds: ring }) => {
    const ringGroups = groups.filter(({ atomIds }) => ring.includes(atomIds[0]));
    const nitroGroups = filterGroups(ringGroups, 'nitro').map(({ atomIds }) => atomIds);
    if (nitroGroups.length === 0) return [];
    return filterGroups(ringGroups, 'arylHalide').map(({ atomIds: [carbon, halogen] }) => ({
      ring,
      carbon,
      halogen,
      activators: nitroGroups.filter(([nitroCarbonId]) => isOrthoOrPara(ring, carbon, nitroCarbonId)),
    }));
  });
  return uniqueBy(halides, ({ halogen }) => getSymmetryKey(molecule, [halogen]));
}

function getTextValues(molecule: Molecule, halide: NitroarylHalide, nucleophile: Species): TextValues {
  const { ring, carbon, activators } = halide;
  return {
    ...getHalideTextValues(molecule, halide, nucleophile),
    activators:
      activators.length === 1
        ? `the ${getRingRelation(ring, carbon, activators[0][0])} nitro group`
        : `the ${spellCount(activators.length)} nitro groups`,
  };
}

function buildAnionFigure(anion: Molecule, { ring, carbon, activators }: NitroarylHalide): Figure {
  const forms = getRingResonanceForms(anion, ring, carbon);
  const [[nitroCarbonId, nitrogenId]] = activators;
  const nitroForm = delocalizeIntoAcceptor(getFormChargedAt(forms, nitroCarbonId), nitrogenId);
  return buildResonanceFigure([...forms, { ...nitroForm, caption: TEXT.nitroFormCaption }]);
}

function findMisplacementTraps(molecule: Molecule, halide: NitroarylHalide, species: Species): TrapCandidate[] {
  const { ring, carbon, halogen, activators } = halide;
  const values = getTextValues(molecule, halide, species);
  const smiles = getNeutralSmiles(species);
  const replaceGroup = (carbonId: AtomId, leavingId: AtomId, targetId = carbonId): Molecule[] =>
    rewriteMolecule(molecule, {
      bonds: [[carbonId, leavingId, 0]],
      substituents: [[targetId, smiles]],
      discardedAtomIds: [leavingId],
    });
  const freeIds = sortBy(
    ring.filter((atomId) => getHydrogenIds(molecule, atomId).length > 0),
    (atomId) => Number(getRingRelation(ring, carbon, atomId) !== 'ortho'),
  ).slice(0, 1);
  const occurrence = 'not_formed';
  return [
    ...freeIds
      .filter((atomId) => getRingRelation(ring, carbon, atomId) === 'ortho')
      .map((atomId) => buildTrap(TEXT.benzyne, values, { source: replaceGroup(carbon, halogen, atomId), occurrence })),
    buildTrap(TEXT.nitroReplaced, values, { source: replaceGroup(activators[0][0], activators[0][1]), occurrence }),
    ...freeIds.map((atomId) =>
      buildTrap(TEXT.hydrogenReplaced, values, {
        source: rewriteMolecule(molecule, { substituents: [[atomId, smiles]] }),
        occurrence,
      }),
    ),
  ];
}

/** Enough fluorines activate a ring without any nitro group, at positions that courses do not teach. */
function isPolyfluorinated({ molecule, groups }: TransformContext): boolean {
  const fluorides = filterGroups(groups, 'arylHalide').filter(
    ({ atomIds }) => getElement(molecule, atomIds[1]) === 'F',
  );
  return fluorides.length >= ACTIVATING_FLUORINE_COUNT;
}

/** SNAr needs a nitro group ortho or para to the halogen. Among equally activated halogens, fluorine reacts fastest. */
export const applyNucleophilicSubstitution: Transform = (context) => {
  const { molecule, reagent, groups } = context;
  const halides = findNitroarylHalides(context);
  if (halides.length === 0)
    return substituteHalopyridine(context) ?? { status: isPolyfluorinated(context) ? 'unsupported' : 'not_applicable' };
  const species = getSpecies(reagent, 'nucleophile');
  const { favored, disfavored } = rankCandidates(halides, [
    { feature: 'activation', getScore: ({ activators }) => activators.length },
    { feature: 'fluorine', getScore: ({ halogen }) => Number(getElement(molecule, halogen) === 'F') },
  ]);
  const [halide] = favored;
  const values = getTextValues(molecule, halide, species);
  // A fused ring carries the charge further than the ortho and para carbons, and a phenol is deprotonated instead.
  if (hasFusedArenes(groups) || filterGroups(groups, 'phenol').length > 0) return { status: 'not_applicable' };
  if (halide.activators.length === 0) return { status: 'inert', reason: fillText(TEXT.metaNitro, values) };
  if (favored.length > 1) return { status: 'unsupported' };

  const mechanism = substituteHalogen(molecule, halide, species);
  const rivals = disfavored.slice(0, 1);
  const explainSite = ({ feature }: (typeof rivals)[number]): Factor =>
    buildFactor(TEXT.sites[feature].factor, values, buildMoleculeFigure(molecule, [halide.carbon, halide.halogen]));
  return {
    status: 'reacted',
    reactionId: 'nucleophilic_aromatic_substitution',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(TEXT.summary, values),
      factors: [
        ...rivals.map(explainSite),
        buildFactor(TEXT.activation, values, buildAnionFigure(mechanism.steps[0].after, halide)),
      ],
      labelIds: ['nucleophilicAromaticSubstitution'],
    }),
    findTraps: () => [
      ...rivals.map(({ candidate, feature }) =>
        buildTrap(TEXT.sites[feature].trap, values, {
          source: substituteHalogen(molecule, candidate, species),
          occurrence: candidate.activators.length > 0 ? 'minor' : 'not_formed',
        }),
      ),
      ...findMisplacementTraps(molecule, halide, species),
    ],
  };
};
