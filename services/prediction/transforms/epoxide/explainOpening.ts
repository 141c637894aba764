import type { LabelId } from '../../../../data/glossary';
import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/epoxide.json';
import { isDefined } from '../../../../utils/collections';
import { fillText, type TextValues } from '../../../../utils/text';
import { isHalogen } from '../../../chemistry/elements';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getAtom, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { invertCenters } from '../../../chemistry/stereo';
import { removeRedundantStereo } from '../../../chemistry/stereogenicity';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { removeReagentFragments } from '../../products';
import { describeCation } from '../../selectivity/intermediateStability';
import type { Explanation, Factor, TransformContext, TrapCandidate } from '../../types';
import { type EpoxideEnd, openEpoxide, type Opening } from './ringOpening';
import type { EndChoice } from './selectEnd';

export interface OpeningOutcome {
  context: TransformContext;
  /** The stereoisomers that the drawn epoxide stands for. */
  reactants: readonly Molecule[];
  choice: EndChoice;
  /** One per reactant and favored end, with the ends varying fastest. */
  openings: readonly Opening[];
  sparedGroups: readonly FunctionalGroup[];
  nucleophileElement: string;
}

/** The same nucleophile in the other medium. */
const COUNTERPART_REAGENT_IDS: Readonly<Record<string, string | undefined>> = {
  h3o: 'naoh_h2o',
  h3o_heat: 'naoh_h2o',
  meoh_acid: 'naome_meoh',
  etoh_acid: 'naoet_etoh',
  naoh_h2o: 'h3o',
  naoh_heat: 'h3o',
  naome_meoh: 'meoh_acid',
  naoet_etoh: 'etoh_acid',
  naoet_etoh_heat: 'etoh_acid',
};

function getTextValues({ context: { molecule, reagent }, choice }: OpeningOutcome): TextValues {
  const [{ carbon, otherCarbon, oxygen }] = choice.favored;
  return {
    nucleophile: getSpecies(reagent, 'nucleophile').name,
    carbon: describeCation(molecule, carbon, oxygen).name,
    otherCarbon: describeCation(molecule, otherCarbon, oxygen).name,
  };
}

function getPositionKey({ context: { molecule, reagent }, choice }: OpeningOutcome): keyof typeof TEXT.positions {
  const [{ carbon, otherCarbon }] = choice.favored;
  if (!choice.rival) return areEquivalentAtoms(molecule, carbon, otherCarbon) ? 'symmetric' : 'tie';
  const { feature } = choice.rival;
  return feature === 'degree' && hasTrait(reagent, 'acidic') ? 'degreeInAcid' : feature;
}

function getProduct({ mechanism }: Opening, reactant: Molecule): Molecule {
  return removeReagentFragments(mechanism.molecule, reactant);
}

function explainGeometry(outcome: OpeningOutcome): { factor: Factor; labelId: LabelId } | undefined {
  const [{ carbon, otherCarbon, oxygen }] = outcome.choice.favored;
  const product = removeRedundantStereo(getProduct(outcome.openings[0], outcome.context.molecule));
  const isStereocenter = (atomId: AtomId): boolean => getAtom(product, atomId).configuration !== undefined;
  if (!isStereocenter(carbon) && !isStereocenter(otherCarbon)) return undefined;
  const labelId = !isStereocenter(carbon) ? 'retention' : isStereocenter(otherCarbon) ? 'anti' : 'inversion';
  const figure = buildMoleculeFigure(product, [carbon, otherCarbon, oxygen]);
  return { labelId, factor: buildFactor(TEXT.geometries[labelId], getTextValues(outcome), figure) };
}

export function explainOpening(outcome: OpeningOutcome): Explanation {
  const { context, choice, sparedGroups } = outcome;
  const { molecule, reagent } = context;
  const [{ carbon, otherCarbon, oxygen }] = choice.favored;
  const values = getTextValues(outcome);
  const position = TEXT.positions[getPositionKey(outcome)];
  const marks = [carbon, otherCarbon].map((atomId) => ({
    atomId,
    text: describeCation(molecule, atomId, oxygen).mark,
  }));
  const attackedIds = choice.favored.map((end) => end.carbon);
  const geometry = explainGeometry(outcome);
  const summary = hasTrait(reagent, 'acidic') ? TEXT.acidicSummary : TEXT.basicSummary;
  const siteFactors = sparedGroups
    .slice(0, 1)
    .map(({ kind }) =>
      buildFactor(
        TEXT.site,
        { group: GROUP_NAMES[kind] },
        buildMoleculeFigure(molecule, [carbon, oxygen, otherCarbon]),
      ),
    );
  const labelIds: (LabelId | undefined)[] = [
    'epoxideOpening',
    siteFactors.length > 0 ? 'chemoselective' : undefined,
    geometry?.labelId,
  ];
  return {
    summary: fillText(summary, { ...values, target: fillText(position.target, values) }),
    factors: [
      ...siteFactors,
      buildFactor(position, values, buildMoleculeFigure(molecule, attackedIds, marks)),
      geometry?.factor,
    ].filter(isDefined),
    labelIds: labelIds.filter(isDefined),
  };
}

function findOtherEndTraps(outcome: OpeningOutcome): TrapCandidate[] {
  const { context, reactants, choice } = outcome;
  const key = getPositionKey(outcome);
  if (!choice.rival || key === 'symmetric' || key === 'tie') return [];
  const { candidate } = choice.rival;
  const openings = reactants.map((reactant) => openEpoxide(reactant, candidate, context.reagent));
  return [
    buildTrap(TEXT.otherEndTraps[key], getTextValues(outcome), {
      source:
        openings.length === 1
          ? openings[0].mechanism
          : openings.map((opening) => getProduct(opening, context.molecule)),
      occurrence: 'minor',
      alternativeReagentId: COUNTERPART_REAGENT_IDS[context.reagent.id],
    }),
  ];
}

/** The wrong answers that depend on what the nucleophile is. */
function findNucleophileTraps(outcome: OpeningOutcome): TrapCandidate[] {
  const { context, choice, openings, nucleophileElement } = outcome;
  const [{ carbon, otherCarbon, oxygen }] = choice.favored;
  const [{ nucleophileId }] = openings;
  const product = getProduct(openings[0], context.molecule);
  const values = getTextValues(outcome);
  const occurrence = 'not_formed';
  const diolTrap = buildTrap(TEXT.traps.diol, values, {
    source: context.predictWith('h3o'),
    occurrence,
    alternativeReagentId: 'h3o',
  });
  if (nucleophileElement === 'C' && getHydrogenIds(product, otherCarbon).length > 0) {
    const source = rewriteMolecule(product, {
      bonds: [
        [carbon, nucleophileId, 0],
        [otherCarbon, nucleophileId, 1],
      ],
    });
    return [buildTrap(TEXT.traps.sameCarbon, values, { source, occurrence }), diolTrap];
  }
  const replaceHydroxyl = (smiles?: string): Molecule[] =>
    rewriteMolecule(product, {
      bonds: [[otherCarbon, oxygen, 0]],
      substituents: smiles ? [[otherCarbon, smiles]] : [],
      discardedAtomIds: [oxygen],
    });
  return isHalogen(nucleophileElement)
    ? [buildTrap(TEXT.traps.dihalide, values, { source: replaceHydroxyl(nucleophileElement), occurrence }), diolTrap]
    : [diolTrap, buildTrap(TEXT.traps.oxygenLost, values, { source: replaceHydroxyl(), occurrence })];
}

export function findOpeningTraps(outcome: OpeningOutcome): TrapCandidate[] {
  const { context, choice, openings } = outcome;
  const values = getTextValues(outcome);
  const getEnd = (index: number): EpoxideEnd => choice.favored[index % choice.favored.length];
  const products = openings.map((opening) => getProduct(opening, context.molecule));
  const retained = products.map((product, index) => invertCenters(product, [getEnd(index).carbon]));
  const [{ carbon }] = choice.favored;
  const isAttackedCenter = getAtom(removeRedundantStereo(products[0]), carbon).configuration !== undefined;
  const stereoTrap = isAttackedCenter
    ? buildTrap(TEXT.traps.frontside, values, { source: retained, occurrence: 'not_formed' })
    : buildTrap(TEXT.traps.wrongCenter, values, {
        source: products.map((product, index) => invertCenters(product, [getEnd(index).otherCarbon])),
        occurrence: 'not_formed',
      });
  const singleEnantiomerTrap = buildTrap(TEXT.traps.oneEnd, values, {
    source: getPositionKey(outcome) === 'symmetric' ? products.slice(0, 1) : [],
    occurrence: 'not_formed',
    isIncompleteAnswer: true,
  });
  return [...findOtherEndTraps(outcome), stereoTrap, ...findNucleophileTraps(outcome), singleEnantiomerTrap];
}
