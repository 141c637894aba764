import type { LabelId } from '../../../../data/glossary';
import { hasTrait } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/additionDiene.json';
import { fillText } from '../../../../utils/text';
import { hasSameConstitution } from '../../../chemistry/isomorphism';
import { type AtomPair, getFragment } from '../../../chemistry/molecule';
import { isInBridgedRing } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { retainStableGeometry } from '../../mechanism/stereoFilters';
import { buildResonanceFigure, shiftCenter } from '../../resonance';
import { describeAlkene } from '../../selectivity/alkeneStability';
import { rankCandidates } from '../../selectivity/rankCandidates';
import type { Explanation, Factor, Figure, Panel, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { type Diene, findDienes, getAllylicCationScore, isSymmetricDiene } from './diene';
import {
  addElectrophile,
  type AdductCation,
  captureCation,
  getNucleophileSmiles,
  getReagentNames,
  sketchAddition,
} from './electrophile';
import { hasPolarSubstituent, type Orientation } from './orientation';

interface Adduct {
  mode: '1,2' | '1,4';
  mechanism: Mechanism;
  doubleBond: AtomPair;
}

interface DieneAddition {
  diene: Diene;
  cation: AdductCation;
  near: Adduct;
  far: Adduct;
  control: keyof typeof TEXT.control;
  products: readonly Adduct[];
  /** What makes the more stable adduct's C=C the better one. */
  advantage: string;
}

const CONTROL_LABEL_IDS: Partial<Record<DieneAddition['control'], LabelId>> = {
  kinetic: 'dieneKineticControl',
  thermodynamic: 'dieneThermodynamicControl',
};

function getStartOrientation({ atomIds, sites }: Diene): Orientation {
  return { site: sites[0], attackedId: atomIds[0], centerId: atomIds[1] };
}

function runAddition({ molecule, reagent }: TransformContext, diene: Diene): DieneAddition {
  const [, secondId, thirdId, endId] = diene.atomIds;
  const cation = addElectrophile(new Mechanism(molecule), getStartOrientation(diene), {
    reagent,
    cation: TEXT.allylicCation,
  });
  const near: Adduct = {
    mode: '1,2',
    mechanism: captureCation(cation, secondId, reagent),
    doubleBond: [thirdId, endId],
  };
  const far: Adduct = { mode: '1,4', mechanism: cation.mechanism.clone(), doubleBond: [secondId, thirdId] };
  const roles = { nucleophile: cation.nucleophileId, far: endId, middle: thirdId, center: secondId };
  far.mechanism.applyStep(STEPS.allylicCapture, roles, getReagentNames(reagent));
  retainStableGeometry(far.mechanism, far.doubleBond);

  const { favored: stableAdducts, disfavored } = rankCandidates(
    [near, far],
    [
      {
        feature: 'conjugation',
        getScore: (adduct) => describeAlkene(adduct.mechanism.molecule, adduct.doubleBond).conjugationCount,
      },
      {
        feature: 'substitution',
        getScore: (adduct) => describeAlkene(adduct.mechanism.molecule, adduct.doubleBond).substituentCount,
      },
    ],
  );
  const addition = { diene, cation, near, far, advantage: TEXT.advantages[disfavored[0]?.feature ?? 'substitution'] };
  if (hasSameConstitution(near.mechanism.molecule, far.mechanism.molecule))
    return { ...addition, control: 'identical', products: [near] };
  if (hasTrait(reagent, 'cold')) return { ...addition, control: 'kinetic', products: [near] };
  if (hasTrait(reagent, 'heated') && stableAdducts.length === 1)
    return { ...addition, control: 'thermodynamic', products: stableAdducts };
  return stableAdducts.includes(far)
    ? { ...addition, control: 'mixture', products: [near, far] }
    : { ...addition, control: 'agreed', products: [near] };
}

/** Returns the two resonance forms of the allylic cation. */
function buildAllylicCationFigure({ diene, cation }: DieneAddition): Figure {
  const [, secondId, thirdId, endId] = diene.atomIds;
  const form = { molecule: cation.mechanism.molecule, centerId: secondId };
  return buildResonanceFigure([form, shiftCenter(form, [thirdId, endId])]);
}

function buildCationPanel({ diene, cation }: DieneAddition, caption: string): Panel {
  return { molecule: cation.mechanism.molecule, highlightedAtomIds: [diene.atomIds[1], diene.atomIds[3]], caption };
}

function buildAdductPanel({ mode, mechanism, doubleBond }: Adduct): Panel {
  const caption = mode === '1,2' ? TEXT.captions.near : TEXT.captions.far;
  return { molecule: mechanism.molecule, highlightedAtomIds: doubleBond, caption };
}

function getTextValues({ reagent }: TransformContext, { products, advantage }: DieneAddition): Record<string, string> {
  return { ...getReagentNames(reagent), advantage, mode: products[0].mode };
}

function explainControl(context: TransformContext, addition: DieneAddition): Factor {
  const { diene, cation, near, far, control, products } = addition;
  const [, secondId, , endId] = diene.atomIds;
  const annotations = [secondId, endId].map((atomId, index) => ({ atomId, text: [near, far][index].mode }));
  return buildFactor(
    TEXT.control[control],
    getTextValues(context, addition),
    control === 'identical' || control === 'mixture'
      ? buildMoleculeFigure(cation.mechanism.molecule, [secondId, endId], annotations)
      : {
          kind: 'comparison',
          favored: buildAdductPanel(products[0]),
          disfavored: buildAdductPanel(products[0] === near ? far : near),
        },
  );
}

function explain(context: TransformContext, addition: DieneAddition, otherEnd?: Diene): Explanation {
  const values = getTextValues(context, addition);
  const factors = [buildFactor(TEXT.resonance, values, buildAllylicCationFigure(addition))];
  if (otherEnd) {
    const favored = buildCationPanel(addition, TEXT.captions.favored);
    const disfavored = buildCationPanel(runAddition(context, otherEnd), TEXT.captions.disfavored);
    factors.push(buildFactor(TEXT.end, values, { kind: 'comparison', favored, disfavored }));
  }
  const controlLabelId = CONTROL_LABEL_IDS[addition.control];
  return {
    summary: fillText(`${TEXT.summary.start} ${TEXT.summary[addition.control]}`, values),
    factors: [...factors, explainControl(context, addition)],
    labelIds: controlLabelId ? ['dieneAddition', controlLabelId] : ['dieneAddition'],
  };
}

function findControlTraps(context: TransformContext, addition: DieneAddition): TrapCandidate[] {
  const { near, far, control, products } = addition;
  const values = getTextValues(context, addition);
  if (control === 'identical') return [];
  if (control === 'mixture') {
    const details = { source: near.mechanism, occurrence: 'not_formed', isIncompleteAnswer: true } as const;
    return [buildTrap(TEXT.traps.onlyNear, values, { ...details, alternativeReagentId: 'hbr_cold' })];
  }
  if (products[0] === far) {
    const details = { source: near.mechanism, occurrence: 'minor', alternativeReagentId: 'hbr_cold' } as const;
    return [buildTrap(TEXT.traps.thermodynamicNear, values, details)];
  }
  const details = { source: far.mechanism, occurrence: 'minor', alternativeReagentId: 'hbr_warm' } as const;
  return [buildTrap(control === 'kinetic' ? TEXT.traps.kinetic : TEXT.traps.lessStableFar, values, details)];
}

function findTraps(context: TransformContext, addition: DieneAddition, otherEnd?: Diene): TrapCandidate[] {
  const { molecule, reagent } = context;
  const values = getTextValues(context, addition);
  const [, secondId, thirdId, endId] = addition.diene.atomIds;
  const halogen = getNucleophileSmiles(reagent);
  const otherAddition = otherEnd && runAddition(context, otherEnd);
  const otherAdducts = otherAddition ? [otherAddition.near, otherAddition.far] : [];
  const middleAdducts = reagent.species.acid
    ? sketchAddition(molecule, getStartOrientation(addition.diene), { attacked: halogen })
    : [];
  const remainingAlkene = { site: addition.diene.sites[1], attackedId: endId, centerId: thirdId };
  const doubleAdducts = addition.near.mechanism.isomers.flatMap((isomer) =>
    sketchAddition(getFragment(isomer, secondId), remainingAlkene, {
      attacked: reagent.species.acid ? undefined : halogen,
      center: halogen,
    }),
  );
  return [
    ...findControlTraps(context, addition),
    ...otherAdducts.map(({ mechanism, mode }) =>
      buildTrap(TEXT.traps.otherEnd, { mode }, { source: mechanism, occurrence: 'minor' }),
    ),
    buildTrap(TEXT.traps.middle, values, { source: middleAdducts, occurrence: 'not_formed' }),
    buildTrap(TEXT.traps.twice, values, { source: otherEnd ? [] : doubleAdducts, occurrence: 'not_formed' }),
  ];
}

function getReactionId({ reagent }: TransformContext): string {
  if (!reagent.species.acid) return 'diene_halogenation';
  if (hasTrait(reagent, 'cold')) return 'diene_kinetic_addition';
  return hasTrait(reagent, 'heated') ? 'diene_thermodynamic_addition' : 'diene_hx_addition';
}

/** Adds one HX or X₂ to a molecule whose only sites are the two C=C bonds of one diene. */
export function addToDiene(context: TransformContext): TransformResult {
  const { molecule, sites } = context;
  const dienes = findDienes(molecule, sites);
  const isCovered =
    sites.length === 2 &&
    dienes.length === 2 &&
    sites.every((site) => site.kind === 'conjugatedAlkene' && !hasPolarSubstituent(molecule, site)) &&
    !dienes[0].atomIds.some((atomId) => isInBridgedRing(molecule, atomId));
  if (!isCovered) return { status: 'unsupported' };
  const { favored, disfavored } = rankCandidates(dienes, [
    { feature: 'cation', getScore: (diene) => getAllylicCationScore(molecule, diene) },
  ]);
  if (favored.length > 1 && !isSymmetricDiene(molecule, favored[0])) return { status: 'unsupported' };
  const additions = favored.map((diene) => runAddition(context, diene));
  const otherEnd = disfavored[0]?.candidate;
  return {
    status: 'reacted',
    reactionId: getReactionId(context),
    mechanisms: additions.flatMap(({ products }) => products.map(({ mechanism }) => mechanism)),
    explain: () => explain(context, additions[0], otherEnd),
    findTraps: () => findTraps(context, additions[0], otherEnd),
  };
}
