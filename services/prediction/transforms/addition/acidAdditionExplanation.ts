import type { LabelId } from '../../../../data/glossary';
import TEXT from '../../../../data/text/addition.json';
import { fillText } from '../../../../utils/text';
import { type Molecule } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { buildCationPanel, explainRearrangement } from '../../mechanism/rearrangement';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import type { Explanation, Factor, TransformContext } from '../../types';
import { type AcidPathway, protonateAlkene } from './alkeneProtonation';
import { getNucleophileSmiles, getReagentNames } from './electrophile';
import { explainSite, explainStability, explainTie, nameAdductCation, nameCarbon } from './explainChoice';
import { explainCapture } from './internalCapture';
import { type Choice, describeAdductCation, isCenterMoreSubstituted, type Orientation } from './orientation';
import { explainFaces, getAdducts } from './stereoOutcome';

export interface AcidAddition {
  context: TransformContext;
  choice: Choice;
  pathways: readonly AcidPathway[];
}

const LABEL_IDS = {
  hx_addition: 'hxAddition',
  alkene_hydration: 'acidHydration',
  alkene_alcohol_addition: 'alkeneAlcoholAddition',
  enol_ether_hydrolysis: 'enolEtherHydrolysis',
} as const;

export function getReactionId({ context: { reagent }, pathways }: AcidAddition): keyof typeof LABEL_IDS {
  if (pathways[0].hemiacetal) return 'enol_ether_hydrolysis';
  if (!reagent.species.base) return 'hx_addition';
  return getNucleophileSmiles(reagent) === 'O' ? 'alkene_hydration' : 'alkene_alcohol_addition';
}

/** The direction that lost on cation stability. A tie that a ring closure has broken does not count. */
export function findLessStableOrientation({ context: { molecule }, choice }: AcidAddition): Orientation | undefined {
  const getScore = (orientation: Orientation): number => describeAdductCation(molecule, orientation).score;
  return choice.reversed && getScore(choice.reversed) < getScore(choice.favored[0]) ? choice.reversed : undefined;
}

export function getTextValues({ context: { molecule, reagent }, choice }: AcidAddition): Record<string, string> {
  const [orientation] = choice.favored;
  return {
    ...getReagentNames(reagent),
    attacked: nameCarbon(molecule, orientation.attackedId, orientation.centerId),
    cation: nameAdductCation(molecule, orientation),
    otherCation: nameAdductCation(molecule, choice.reversed ?? orientation),
  };
}

function explainPosition(addition: AcidAddition): Factor[] {
  const { context, choice } = addition;
  const { molecule } = context;
  const [orientation] = choice.favored;
  const reversed = findLessStableOrientation(addition);
  const values = getTextValues(addition);
  if (choice.isMixture || choice.reversed !== reversed) return explainTie(molecule, choice);
  if (!reversed)
    return [buildFactor(TEXT.acid.pathway, values, buildMoleculeFigure(molecule, getPiBond(orientation.site)))];
  const [favored, disfavored] = [orientation, reversed].map((direction) =>
    buildCationPanel(protonateAlkene(context, direction).mechanism.molecule, direction.centerId),
  );
  const cause = explainStability(molecule, [orientation, reversed], 'cation');
  return [buildFactor(TEXT.acid.position, { ...values, cause }, { kind: 'comparison', favored, disfavored })];
}

function summarize(addition: AcidAddition): string {
  const { summary, ending } = TEXT.acid;
  const [{ capture, rearrangement, hemiacetal }] = addition.pathways;
  const values = { ...getTextValues(addition), ...(capture && { nucleophile: TEXT.capture.nucleophile }) };
  if (addition.choice.isMixture) return fillText(`${summary.mixture} ${ending.mixture}`, values);
  const start = findLessStableOrientation(addition) ? summary.directed : summary.symmetric;
  const captureEnding = rearrangement.shifts.length > 0 ? ending.shifted : ending.direct;
  return fillText(`${start} ${hemiacetal ? ending.hydrolysis : captureEnding}`, values);
}

export function getAcidAdducts({ pathways }: AcidAddition): Molecule[] {
  const mechanisms = pathways.map(({ mechanism }) => mechanism);
  return getAdducts(mechanisms, pathways[0].orientation.centerId);
}

export function explainAcidAddition(addition: AcidAddition): Explanation {
  const { context, choice, pathways } = addition;
  const { molecule, reagent } = context;
  const { orientation, capture, rearrangement, hemiacetal } =
    pathways.find((pathway) => pathway.rearrangement.shifts.length > 0) ?? pathways[0];
  const labelIds: LabelId[] = [LABEL_IDS[getReactionId(addition)]];
  if (!hemiacetal && isCenterMoreSubstituted(molecule, orientation)) labelIds.push('markovnikov');
  if (rearrangement.shifts.length > 0) labelIds.push('rearrangement');
  if (capture) labelIds.push('internalCapture');
  const factors = [
    ...explainSite(molecule, choice, 'cation'),
    ...explainPosition(addition),
    ...(capture && rearrangement.shifts.length === 0 ? [] : explainRearrangement(rearrangement)),
    ...(capture ? [explainCapture(rearrangement.molecule, capture, getReagentNames(reagent).nucleophile)] : []),
    ...(hemiacetal
      ? [buildFactor(TEXT.acid.hydrolysis, {}, buildMoleculeFigure(hemiacetal.molecule, [orientation.centerId]))]
      : []),
    ...explainFaces(getAcidAdducts(addition), molecule, 'cation'),
  ];
  return { summary: summarize(addition), factors, labelIds };
}
