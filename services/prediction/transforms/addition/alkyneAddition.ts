import type { LabelId } from '../../../../data/glossary';
import { hasTrait } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/additionAlkyne.json';
import { fillText } from '../../../../utils/text';
import { getFragment, type Molecule } from '../../../chemistry/molecule';
import { areCis, type Attachment, invertDoubleBond } from '../../../chemistry/stereo';
import { isStereogenicDoubleBond } from '../../../chemistry/stereogenicity';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getElementName } from '../../naming';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import type { Explanation, Factor, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { addElectrophile, captureCation, getNucleophileSmiles, getReagentNames, sketchAddition } from './electrophile';
import { explainTie, hasArylGroup, nameCarbon } from './explainChoice';
import { type Choice, hasPolarSubstituent, isCenterMoreSubstituted, type Orientation } from './orientation';

/** Keeps the alkene in which the two attached atoms are cis (syn) or trans (anti). */
export function retainAlkyneAddition(
  mechanism: Mechanism,
  mode: 'syn' | 'anti',
  [[firstId, firstAddedId], [secondId, secondAddedId]]: readonly [Attachment, Attachment],
): void {
  if (mechanism.isomers.length === 1) return;
  mechanism.retainIsomers(
    (alkene) => areCis(alkene, [firstAddedId, firstId, secondId, secondAddedId]) === (mode === 'syn'),
  );
}

/** Compares the two vinyl cations, which `formCation` builds. */
export function explainVinylCation(
  molecule: Molecule,
  choice: Choice,
  {
    group,
    electrophile,
    formCation,
  }: { group: string; electrophile: string; formCation: (orientation: Orientation) => Molecule },
): Factor[] {
  if (!choice.reversed) return explainTie(molecule, choice);
  const [orientation] = choice.favored;
  const { attackedId, centerId } = orientation;
  const cause = hasArylGroup(molecule, [centerId, attackedId]) ? TEXT.causes.aryl : TEXT.causes.alkyl;
  const values = { group, electrophile, cause, center: nameCarbon(molecule, centerId, attackedId) };
  return [
    buildFactor(TEXT.position, values, {
      kind: 'comparison',
      favored: { molecule: formCation(orientation), highlightedAtomIds: [centerId], caption: TEXT.captions.favored },
      disfavored: {
        molecule: formCation(choice.reversed),
        highlightedAtomIds: [attackedId],
        caption: TEXT.captions.disfavored,
      },
    }),
  ];
}

function getTextValues({ reagent }: TransformContext): Record<string, string> {
  const halogen = getElementName(getNucleophileSmiles(reagent));
  return { ...getReagentNames(reagent), halogen, added: reagent.species.acid ? 'hydrogen' : halogen };
}

function addOnce(context: TransformContext, orientation: Orientation): Mechanism {
  const { molecule, reagent } = context;
  const { attackedId, centerId } = orientation;
  const { mechanism, addedId, nucleophileId } = addElectrophile(new Mechanism(molecule), orientation, {
    reagent,
    cation: TEXT.vinylCation,
  });
  mechanism.applyStep(STEPS.vinylCapture, { nucleophile: nucleophileId, carbon: centerId }, getTextValues(context));
  retainAlkyneAddition(mechanism, 'anti', [
    [attackedId, addedId],
    [centerId, nucleophileId],
  ]);
  return mechanism;
}

function addTwice(context: TransformContext, first: Orientation, second: Orientation = first): Mechanism {
  const { reagent } = context;
  const template = reagent.species.acid ? STEPS.secondProtonation : undefined;
  const cation = addElectrophile(addOnce(context, first), second, { reagent, cation: 'a cation', template });
  return captureCation(cation, second.centerId, reagent);
}

function explain(context: TransformContext, choice: Choice, [mechanism]: readonly Mechanism[]): Explanation {
  const { molecule, reagent } = context;
  const [orientation] = choice.favored;
  const values = getTextValues(context);
  const carbonIds = getPiBond(orientation.site);
  const labelIds: LabelId[] = [reagent.species.acid ? 'hxAddition' : 'halogenAddition'];
  const factors: Factor[] = [];
  if (reagent.species.acid) {
    const formCation = (direction: Orientation): Molecule => addOnce(context, direction).steps[0].after;
    factors.push(...explainVinylCation(molecule, choice, { group: values.halogen, electrophile: 'H⁺', formCation }));
    if (isCenterMoreSubstituted(molecule, orientation)) labelIds.push('markovnikov');
  }
  if (hasTrait(reagent, 'excess')) {
    const secondCation = mechanism.steps[mechanism.steps.length - 1].before;
    factors.push(buildFactor(TEXT.second, values, buildMoleculeFigure(secondCation, [orientation.centerId])));
    return { summary: fillText(TEXT.summary.excess, values), factors, labelIds: [...labelIds, 'geminalDihalide'] };
  }
  const figure = buildMoleculeFigure(mechanism.molecule, carbonIds);
  if (isStereogenicDoubleBond(mechanism.molecule, carbonIds)) {
    factors.push(buildFactor(TEXT.anti, values, figure));
    labelIds.push('anti');
  }
  return {
    summary: fillText(reagent.species.acid ? TEXT.summary.hydrogenHalide : TEXT.summary.halogen, values),
    factors: [...factors, buildFactor(TEXT.single, values, figure)],
    labelIds,
  };
}

function findExcessTraps(context: TransformContext, { favored: [orientation], reversed }: Choice): TrapCandidate[] {
  const values = getTextValues(context);
  const opposite = { ...orientation, attackedId: orientation.centerId, centerId: orientation.attackedId };
  return [
    buildTrap(TEXT.traps.vicinal, values, {
      source: addTwice(context, orientation, opposite),
      occurrence: 'not_formed',
    }),
    buildTrap(TEXT.traps.once, values, {
      source: addOnce(context, orientation),
      occurrence: 'not_formed',
      alternativeReagentId: 'hbr',
    }),
    buildTrap(TEXT.traps.reversed, values, {
      source: reversed ? addTwice(context, reversed) : [],
      occurrence: 'not_formed',
    }),
  ];
}

function findTraps(context: TransformContext, { favored: [orientation], reversed }: Choice): TrapCandidate[] {
  const { reagent } = context;
  const values = getTextValues(context);
  const isHbr = reagent.species.acid && getNucleophileSmiles(reagent) === 'Br';
  const alkene = getFragment(addOnce(context, orientation).molecule, orientation.centerId);
  const reversedAlkenes = reversed
    ? sketchAddition(context.molecule, reversed, { center: getNucleophileSmiles(reagent) })
    : [];
  return [
    buildTrap(TEXT.traps.reversed, values, {
      source: reagent.species.acid ? reversedAlkenes : [],
      occurrence: 'not_formed',
      alternativeReagentId: isHbr ? 'hbr_peroxide' : undefined,
    }),
    buildTrap(TEXT.traps.syn, values, {
      source: [invertDoubleBond(alkene, getPiBond(orientation.site))],
      occurrence: 'minor',
    }),
    buildTrap(TEXT.traps.twice, values, {
      source: addTwice(context, orientation),
      occurrence: 'minor',
      alternativeReagentId: isHbr ? 'hbr_excess' : undefined,
    }),
  ];
}

/** Adds HX or X₂ anti across a triple bond, and adds HX again where it is in excess. */
export function addToAlkyne(context: TransformContext, choice: Choice): TransformResult {
  const { molecule, reagent } = context;
  if (choice.rival || hasPolarSubstituent(molecule, choice.favored[0].site)) return { status: 'unsupported' };
  const isExcess = hasTrait(reagent, 'excess');
  const mechanisms = choice.favored.map((orientation) => (isExcess ? addTwice : addOnce)(context, orientation));
  const singleAdditionId = reagent.species.acid ? 'alkyne_hx_addition' : 'alkyne_halogenation';
  return {
    status: 'reacted',
    reactionId: isExcess ? 'alkyne_double_hx_addition' : singleAdditionId,
    mechanisms,
    explain: () => explain(context, choice, mechanisms),
    findTraps: () => (isExcess ? findExcessTraps : findTraps)(context, choice),
  };
}
