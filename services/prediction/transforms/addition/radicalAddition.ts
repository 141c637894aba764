import type { LabelId } from '../../../../data/glossary';
import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/addition.json';
import ALKYNE_TEXT from '../../../../data/text/additionAlkyne.json';
import { fillText } from '../../../../utils/text';
import { type AtomId, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { findSmallestRing, isInBridgedRing } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import type { Explanation, Factor, Panel, Transform, TransformContext, TrapCandidate } from '../../types';
import { sketchAddition } from './electrophile';
import {
  explainSite,
  explainStability,
  explainTie,
  findSiteTraps,
  hasArylGroup,
  nameCarbon,
  nameIntermediate,
} from './explainChoice';
import {
  type Choice,
  chooseOrientation,
  describeAdductRadical,
  getOuterIds,
  hasPolarSubstituent,
  isAlkyne,
  isCenterMoreSubstituted,
  type Orientation,
} from './orientation';
import { findRearrangedTraps } from './rearrangedTrap';
import { explainFaces, findFaceTraps, getAdducts } from './stereoOutcome';

function nameRadical(molecule: Molecule, orientation: Orientation): string {
  const { site, attackedId, centerId } = orientation;
  if (!isAlkyne(site)) return nameIntermediate(molecule, orientation, 'radical');
  const { terminal, alkyl, aryl } = ALKYNE_TEXT.vinylRadicals;
  if (getOuterIds(molecule, [centerId, attackedId]).length === 0) return terminal;
  return hasArylGroup(molecule, [centerId, attackedId]) ? aryl : alkyl;
}

/** Returns the bromine radical that is left. */
function abstractHydrogen(
  mechanism: Mechanism,
  radicalId: AtomId,
  values: Record<'radical' | 'purpose', string>,
): AtomId {
  const [bromineId] = mechanism.addSpecies('Br');
  const [hydrogenId] = getHydrogenIds(mechanism.molecule, bromineId);
  mechanism.applyStep(
    STEPS.hydrogenAbstraction,
    { radical: radicalId, hydrogen: hydrogenId, bromine: bromineId },
    values,
  );
  return bromineId;
}

function formRadical(molecule: Molecule, orientation: Orientation): Mechanism {
  const mechanism = new Mechanism(molecule);
  const [, firstOxygenId, secondOxygenId] = mechanism.addSpecies('COOC');
  mechanism.applyStep(STEPS.peroxideHomolysis, { first: firstOxygenId, second: secondOxygenId });
  const bromineId = abstractHydrogen(mechanism, firstOxygenId, { radical: 'alkoxy', purpose: TEXT.radical.chainStart });
  mechanism.applyStep(
    STEPS.bromineRadicalAddition,
    { bromine: bromineId, attacked: orientation.attackedId, center: orientation.centerId },
    { radical: nameRadical(molecule, orientation) },
  );
  return mechanism;
}

function runAddition(molecule: Molecule, orientation: Orientation): Mechanism {
  const mechanism = formRadical(molecule, orientation);
  abstractHydrogen(mechanism, orientation.centerId, { radical: 'carbon', purpose: TEXT.radical.chainContinuation });
  return mechanism;
}

function getTextValues(molecule: Molecule, { favored: [orientation], reversed }: Choice): Record<string, string> {
  return {
    attacked: nameCarbon(molecule, orientation.attackedId, orientation.centerId),
    radical: nameRadical(molecule, orientation),
    otherRadical: nameRadical(molecule, reversed ?? orientation),
  };
}

function explainPosition(molecule: Molecule, choice: Choice): Factor[] {
  if (!choice.reversed) return explainTie(molecule, choice);
  const [orientation] = choice.favored;
  const buildPanel = (direction: Orientation, caption: string): Panel => ({
    molecule: formRadical(molecule, direction).molecule,
    highlightedAtomIds: [direction.centerId],
    caption,
  });
  const values = {
    ...getTextValues(molecule, choice),
    cause: explainStability(molecule, [orientation, choice.reversed], 'radical'),
  };
  return [
    buildFactor(TEXT.radical.position, values, {
      kind: 'comparison',
      favored: buildPanel(orientation, ALKYNE_TEXT.captions.favored),
      disfavored: buildPanel(choice.reversed, ALKYNE_TEXT.captions.disfavored),
    }),
  ];
}

function explain({ molecule }: TransformContext, choice: Choice, mechanisms: readonly Mechanism[]): Explanation {
  const [orientation] = choice.favored;
  const carbonIds = getPiBond(orientation.site);
  const adducts = getAdducts(mechanisms, orientation.centerId);
  const labelIds: LabelId[] = ['radicalHbrAddition'];
  if (isCenterMoreSubstituted(molecule, orientation)) labelIds.push('antiMarkovnikov');
  const hasTwoGeometries = isAlkyne(orientation.site) && adducts.length > 1;
  const { directed, undirected } = TEXT.radical.summary;
  return {
    summary: fillText(choice.reversed ? directed : undirected, getTextValues(molecule, choice)),
    factors: [
      ...explainSite(molecule, choice, 'radical'),
      buildFactor(TEXT.radical.pathway, {}, buildMoleculeFigure(molecule, carbonIds)),
      ...explainPosition(molecule, choice),
      ...(hasTwoGeometries
        ? [buildFactor(TEXT.radical.geometry, {}, buildMoleculeFigure(adducts[0], carbonIds))]
        : explainFaces(adducts, molecule, 'C=C')),
    ],
    labelIds,
  };
}

function findTraps(context: TransformContext, choice: Choice, mechanisms: readonly Mechanism[]): TrapCandidate[] {
  const { molecule } = context;
  const [orientation] = choice.favored;
  const reversedAdducts = choice.reversed ? runAddition(molecule, choice.reversed) : [];
  const dibromides = sketchAddition(molecule, orientation, { attacked: 'Br', center: 'Br' });
  return [
    buildTrap(
      TEXT.radical.reversedTrap,
      {},
      { source: reversedAdducts, occurrence: 'minor', alternativeReagentId: 'hbr' },
    ),
    ...findRearrangedTraps(context, { text: TEXT.radical.shiftTrap, reagentId: 'hbr', smiles: 'Br' }),
    ...findSiteTraps(choice, (rival) => runAddition(molecule, rival)),
    ...findFaceTraps(getAdducts(mechanisms, orientation.centerId), molecule),
    buildTrap(
      TEXT.radical.doubleTrap,
      {},
      { source: dibromides, occurrence: 'not_formed', alternativeReagentId: 'br2' },
    ),
  ];
}

/** A radical next to a three-membered ring opens it, and one in a bridged ring reacts on one face. */
function isOutsideRules(molecule: Molecule, { attackedId, centerId }: Orientation): boolean {
  return [centerId, ...getOuterIds(molecule, [centerId, attackedId])].some(
    (atomId) => isInBridgedRing(molecule, atomId) || findSmallestRing(molecule, [atomId])?.length === 3,
  );
}

/** Adds HBr by a radical chain, through the most stable radical. */
export const applyRadicalAddition: Transform = (context) => {
  const { molecule, sites } = context;
  if (sites.some((site) => isAlkyne(site) && (sites.length > 1 || hasPolarSubstituent(molecule, site))))
    return { status: 'unsupported' };
  const choice = chooseOrientation(molecule, sites, {
    getScore: (orientation) => describeAdductRadical(molecule, orientation).score,
  });
  if (!choice || choice.favored.some((orientation) => isOutsideRules(molecule, orientation)))
    return { status: 'unsupported' };
  const mechanisms = choice.favored.map((orientation) => runAddition(molecule, orientation));
  return {
    status: 'reacted',
    reactionId: isAlkyne(sites[0]) ? 'alkyne_radical_hbr_addition' : 'radical_hbr_addition',
    mechanisms,
    explain: () => explain(context, choice, mechanisms),
    findTraps: () => findTraps(context, choice, mechanisms),
  };
};
