import type { LabelId } from '../../../../data/glossary';
import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/addition.json';
import { uniqueBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { type AtomId, getElement, getHydrogenIds, isSp3Carbon, type Molecule } from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getHalideName } from '../../naming';
import { getElectronRichness, getPiBond } from '../../selectivity/alkeneReactivity';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { addToAlkyne } from './alkyneAddition';
import {
  type BridgedIon,
  describeOpeningPosition,
  explainBridge,
  explainOpeningPosition,
  getBridgeNames,
  getOpeningScore,
  isLopsided,
  isOpeningSettled,
  openBridge,
  retainSynBridge,
} from './bridgedIon';
import {
  explainDiaxialOpening,
  findDiequatorialTraps,
  orientByAngularMethyl,
  retainDiaxialOpening,
} from './diaxialAddition';
import { addToDiene } from './dieneAddition';
import { getReagentNames, sketchAddition } from './electrophile';
import { explainSite, findSiteTraps } from './explainChoice';
import { buildMissedCaptureTrap, type Capture, explainCapture, findCapture } from './internalCapture';
import {
  type Choice,
  chooseOrientation,
  getSiteSubstituentIds,
  hasPolarSubstituent,
  isAlkyne,
  isCenterMoreSubstituted,
  isConjugated,
  type Orientation,
  rankOrientations,
} from './orientation';
import { explainMode, findFaceTraps, getAdducts, getOppositeModeAdducts } from './stereoOutcome';

interface HaloniumIon extends BridgedIon {
  halide: { atomId: AtomId; name: string };
}

interface HalogenAddition {
  context: TransformContext;
  choice: Choice;
  ion: HaloniumIon;
  capture?: Capture;
  adducts: readonly Molecule[];
}

const REAGENT_IDS: Readonly<Record<string, { halogen: string; acid: string; allylic?: string }>> = {
  Br: { halogen: 'br2', acid: 'hbr', allylic: 'nbs_light' },
  Cl: { halogen: 'cl2', acid: 'hcl' },
};

function getHalogenSymbol({ reagent }: TransformContext): string {
  return getElement(parseBundledSmiles(getSpecies(reagent, 'electrophile').smiles), 0);
}

function isAqueous({ reagent }: TransformContext): boolean {
  return reagent.species.solvent !== undefined;
}

function formHalonium(context: TransformContext, orientation: Orientation): HaloniumIon {
  const mechanism = new Mechanism(context.molecule);
  const [bridgeId, halideId] = mechanism.addSpecies(getSpecies(context.reagent, 'electrophile').smiles);
  const halide = { atomId: halideId, name: getHalideName(getHalogenSymbol(context)) };
  const ion = { mechanism, orientation, bridgeId, halide };
  mechanism.applyStep(
    STEPS.haloniumFormation,
    { attacked: orientation.attackedId, center: orientation.centerId, bridge: bridgeId, leaving: halideId },
    { ...getReagentNames(context.reagent), ...getBridgeNames(ion), halide: halide.name },
  );
  retainSynBridge(context, ion);
  return ion;
}

function openWithReagent({ molecule, reagent }: TransformContext, ion: HaloniumIon): Mechanism {
  const { solvent } = reagent.species;
  const mechanism = openBridge(ion, solvent ?? ion.halide, solvent);
  retainDiaxialOpening(mechanism, molecule, ion);
  return mechanism;
}

function findSettledCapture({ molecule, groups }: TransformContext, carbonId: AtomId): Capture | undefined {
  const capture = findCapture(molecule, groups, carbonId);
  return capture?.isSettled ? capture : undefined;
}

function runAddition(context: TransformContext, orientation: Orientation): Mechanism {
  const ion = formHalonium(context, orientation);
  const capture = findSettledCapture(context, orientation.centerId);
  if (!capture) return openWithReagent(context, ion);
  const nucleophile = { atomId: capture.oxygenId, name: TEXT.capture.nucleophile };
  return openBridge(ion, nucleophile, context.reagent.species.solvent ?? ion.halide);
}

function getTextValues({ context, choice, ion, capture }: HalogenAddition): Record<string, string> {
  return {
    ...getReagentNames(context.reagent),
    ...getBridgeNames(ion),
    ...(capture && { nucleophile: TEXT.capture.nucleophile }),
    halide: ion.halide.name,
    symbol: getHalogenSymbol(context),
    position: describeOpeningPosition(context, choice),
  };
}

function explain(addition: HalogenAddition): Explanation {
  const { context, choice, ion, capture, adducts } = addition;
  const { molecule, reagent } = context;
  const values = getTextValues(addition);
  const carbonIds = getPiBond(ion.orientation.site);
  const addsOxygen = isAqueous(context) || capture !== undefined;
  const labelIds: LabelId[] = [isAqueous(context) && !capture ? 'halohydrinFormation' : 'halogenAddition'];
  const factors = [...explainSite(molecule, choice, 'richness'), explainBridge(ion)];
  if (capture) {
    labelIds.push('internalCapture');
    factors.push(explainCapture(ion.mechanism.molecule, capture, getReagentNames(reagent).nucleophile));
  } else if (addsOxygen) {
    factors.push(buildFactor(TEXT.bridged.solvent, values, buildMoleculeFigure(ion.mechanism.molecule, carbonIds)));
  }
  if (addsOxygen) factors.push(...explainOpeningPosition(context, choice, ion));
  if (addsOxygen && isCenterMoreSubstituted(molecule, ion.orientation)) labelIds.push('markovnikov');
  return {
    summary: fillText(addsOxygen ? TEXT.bridged.summary.halohydrin : TEXT.bridged.summary.dihalide, values),
    factors: [
      ...factors,
      ...explainMode(adducts, { reactant: molecule, carbonIds }, { text: TEXT.bridged.anti, values }),
      ...(capture ? [] : explainDiaxialOpening(molecule, carbonIds, adducts)),
    ],
    labelIds: [...labelIds, 'anti'],
  };
}

function findOxygenTraps(addition: HalogenAddition): TrapCandidate[] {
  const { context, choice, ion, capture } = addition;
  if (capture) {
    const { nucleophile } = getReagentNames(context.reagent);
    return [buildMissedCaptureTrap(capture, nucleophile, openWithReagent(context, ion))];
  }
  if (!isAqueous(context)) return [];
  const dihalideTrap = buildTrap(TEXT.bridged.dihalideTrap, getTextValues(addition), {
    source: openBridge(ion, ion.halide),
    occurrence: 'minor',
    alternativeReagentId: REAGENT_IDS[getHalogenSymbol(context)].halogen,
  });
  if (!choice.reversed || !isLopsided(context, choice)) return [dihalideTrap];
  const source = openWithReagent(context, formHalonium(context, choice.reversed));
  return [buildTrap(TEXT.bridged.reversedTrap, {}, { source, occurrence: 'minor' }), dihalideTrap];
}

/** The products of the two reagents that students confuse with the halogen: HX, and the halogen with light. */
function findConfusedReagentTraps(addition: HalogenAddition): TrapCandidate[] {
  const { context, ion, capture } = addition;
  if (isAqueous(context) || capture) return [];
  const { molecule } = context;
  const symbol = getHalogenSymbol(context);
  const values = getTextValues(addition);
  const allylicIds = getSiteSubstituentIds(molecule, ion.orientation.site).filter(
    (atomId) => isSp3Carbon(molecule, atomId) && getHydrogenIds(molecule, atomId).length > 0,
  );
  const hasOneAllylicPosition = uniqueBy(allylicIds, (atomId) => getSymmetryKey(molecule, [atomId])).length === 1;
  return [
    buildTrap(TEXT.bridged.singleTrap, values, {
      source: sketchAddition(molecule, ion.orientation, { center: symbol }),
      occurrence: 'not_formed',
      alternativeReagentId: REAGENT_IDS[symbol].acid,
    }),
    ...(hasOneAllylicPosition ? allylicIds : []).map((atomId) =>
      buildTrap(TEXT.bridged.allylicTrap, values, {
        source: rewriteMolecule(molecule, { substituents: [[atomId, symbol]] }),
        occurrence: 'not_formed',
        alternativeReagentId: REAGENT_IDS[symbol].allylic,
      }),
    ),
  ];
}

function findTraps(addition: HalogenAddition): TrapCandidate[] {
  const { context, choice, ion, adducts } = addition;
  const { attackedId, centerId } = ion.orientation;
  const source = getOppositeModeAdducts(adducts, [centerId, attackedId]);
  return [
    buildTrap(TEXT.bridged.synTrap, getTextValues(addition), { source, occurrence: 'not_formed' }),
    ...(addition.capture ? [] : findDiequatorialTraps(context.molecule, [centerId, attackedId], adducts)),
    ...findOxygenTraps(addition),
    ...findSiteTraps(choice, (orientation) => runAddition(context, orientation)),
    ...findFaceTraps(adducts, context.molecule),
    ...findConfusedReagentTraps(addition),
  ];
}

function chooseOpening(context: TransformContext): Choice | undefined {
  const { molecule, sites } = context;
  // Both directions of opening give the same dihalide, so a tie between them needs no rule.
  const choice = (isAqueous(context) ? chooseOrientation : rankOrientations)(molecule, sites, {
    getScore: (orientation) => getOpeningScore(context, orientation),
    getSiteScore: (site) => getElectronRichness(molecule, getPiBond(site)),
  });
  if (!choice || isOpeningSettled(context, choice)) return choice;
  const canCapture = getPiBond(choice.favored[0].site).some((carbonId) => findSettledCapture(context, carbonId));
  return isAqueous(context) || canCapture ? undefined : orientByAngularMethyl(molecule, choice);
}

/** Adds X₂, or X and OH in water, through a halonium ion. */
export const applyHalogenAddition: Transform = (context) => {
  const { molecule, sites } = context;
  if (sites.some(({ kind }) => kind === 'conjugatedAlkene')) return addToDiene(context);
  if (sites.some((site) => isConjugated(molecule, site))) return { status: 'unsupported' };
  const choice = chooseOpening(context);
  if (!choice) return { status: 'unsupported' };
  const [orientation] = choice.favored;
  if (isAqueous(context) && hasPolarSubstituent(molecule, orientation.site)) return { status: 'unsupported' };
  if (isAlkyne(orientation.site)) return addToAlkyne(context, choice);
  const mechanisms = choice.favored.map((direction) => runAddition(context, direction));
  const describeAddition = (): HalogenAddition => ({
    context,
    choice,
    ion: formHalonium(context, orientation),
    capture: findSettledCapture(context, orientation.centerId),
    adducts: getAdducts(mechanisms, orientation.centerId),
  });
  return {
    status: 'reacted',
    reactionId: isAqueous(context) ? 'halohydrin_formation' : 'halogen_addition',
    mechanisms,
    explain: () => explain(describeAddition()),
    findTraps: () => findTraps(describeAddition()),
  };
};
