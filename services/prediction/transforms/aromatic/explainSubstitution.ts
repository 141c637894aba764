import type { LabelId } from '../../../../data/glossary';
import TEXT from '../../../../data/text/aromatic.json';
import { isDefined } from '../../../../utils/collections';
import { fillText, type TextValues } from '../../../../utils/text';
import { getElement } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { getElementName } from '../../naming';
import {
  findLeadingDirector,
  getRingRelation,
  hasDonorLonePair,
  isMetaDirector,
  isOrthoOrPara,
  isParaToDirector,
  type RingPosition,
  type RingSubstituent,
  type SubstitutedRing,
} from '../../selectivity/directingEffects';
import type { Explanation, Factor, Panel, TransformContext } from '../../types';
import { buildAreniumFigure, buildAreniumPanel } from './areniumFigure';
import { type Electrophile, getElectrophileText, type RingAttack, substituteHydrogen } from './electrophiles';
import { getFormChargedAt, getRingResonanceForms } from './ringResonance';
import { findCompetitor, type PositionChoice } from './selectPosition';
import { listSubstituents, nameSubstituent } from './substituentNames';

export interface Substitution {
  context: TransformContext;
  electrophile: Electrophile;
  choice: PositionChoice;
  /** The first of the favored positions. */
  position: RingPosition;
  attack: RingAttack;
}

const REACTION_LABEL_IDS: Partial<Record<Electrophile['kind'], LabelId[]>> = {
  methylation: ['friedelCrafts'],
  alkylation: ['friedelCrafts'],
  rearrangedAlkylation: ['friedelCrafts', 'rearrangement'],
  acylation: ['friedelCrafts'],
};

/** The leading ortho/para director, or else the strongest deactivator. Undefined for benzene. */
export function findDecidingGroup(position: RingPosition): RingSubstituent | undefined {
  const { ring, atomId, substituents } = position;
  const metaDirectors = substituents.filter(({ ringAtomId }) => !isOrthoOrPara(ring, atomId, ringAtomId));
  return findLeadingDirector(position) ?? metaDirectors[metaDirectors.length - 1];
}

export function isDirectedBy({ ring, atomId }: RingPosition, substituent: RingSubstituent): boolean {
  return isOrthoOrPara(ring, atomId, substituent.ringAtomId) !== isMetaDirector(substituent);
}

function getGroupValues({ context: { molecule }, position }: Substitution, group: RingSubstituent): TextValues {
  return {
    group: nameSubstituent(molecule, group),
    donor: getElementName(getElement(molecule, group.atomId)),
    relation: getRingRelation(position.ring, position.atomId, group.ringAtomId),
  };
}

function explainShift({ electrophile, context }: Substitution): Factor | undefined {
  const { mechanism, atomId, unshiftedCarbonId } = electrophile;
  if (unshiftedCarbonId === undefined) return undefined;
  const [{ before, after }] = mechanism.steps.slice(-1);
  return buildFactor(TEXT.factors.shift, getElectrophileText(electrophile, context.reagent), {
    kind: 'comparison',
    favored: { molecule: after, highlightedAtomIds: [atomId], caption: TEXT.captions.secondaryCation },
    disfavored: { molecule: before, highlightedAtomIds: [unshiftedCarbonId], caption: TEXT.captions.primaryComplex },
  });
}

/** Returns the first of `groups` whose kind `otherRing` lacks. */
function findDistinctiveGroup(
  groups: readonly RingSubstituent[],
  otherRing: SubstitutedRing,
): RingSubstituent | undefined {
  return groups.find(({ kind }) => !otherRing.substituents.some((other) => other.kind === kind));
}

function explainRingChoice({ context: { molecule }, choice, position }: Substitution): Factor | undefined {
  const [otherRing] = choice.otherRings;
  if (!otherRing) return undefined;
  const activators = position.substituents.filter(({ strength }) => strength > 0);
  const deactivators = otherRing.substituents.filter(({ strength }) => strength < 0).reverse();
  const activator = findDistinctiveGroup(activators, otherRing);
  const deactivator = findDistinctiveGroup(deactivators, position);
  const { ring: text } = TEXT.factors;
  const comparisons = [
    activator && fillText(text.activated, { group: nameSubstituent(molecule, activator) }),
    deactivator && fillText(text.deactivated, { group: nameSubstituent(molecule, deactivator) }),
  ].filter(isDefined);
  const comparison = comparisons.join(' ') || text.balance;
  return buildFactor(text, { comparison }, buildMoleculeFigure(molecule, position.ring));
}

function describeAgreement({ context: { molecule }, position }: Substitution): string {
  const { stabilizing, avoiding } = TEXT.factors.agreement;
  const effects = [
    { text: stabilizing, groups: position.directors },
    { text: avoiding, groups: position.substituents.filter(isMetaDirector) },
  ];
  return effects
    .filter(({ groups }) => groups.length > 0)
    .map(({ text, groups }) => fillText(text, { groups: listSubstituents(molecule, groups) }))
    .join(', and ');
}

function explainCompetition(substitution: Substitution, group: RingSubstituent): Factor | undefined {
  const { context, position } = substitution;
  const { substituents, atomId } = position;
  if (substituents.length < 2) return undefined;
  const rival = substituents.find((substituent) => !isDirectedBy(position, substituent));
  const values = {
    ...getGroupValues(substitution, group),
    rival: rival ? nameSubstituent(context.molecule, rival) : '',
  };
  const figure = buildMoleculeFigure(context.molecule, [
    atomId,
    ...(rival ? [group] : substituents).map((substituent) => substituent.atomId),
  ]);
  const { agreement, equalGroups, overDeactivator, strongerGroup } = TEXT.factors;
  if (!rival) return buildFactor(agreement, { effects: describeAgreement(substitution) }, figure);
  if (isMetaDirector(group)) return undefined;
  if (rival.strength === group.strength) {
    const hasChoice = substitution.choice.favored.length + substitution.choice.disfavored.length > 1;
    return hasChoice ? buildFactor(equalGroups, values, buildMoleculeFigure(context.molecule, [atomId])) : undefined;
  }
  return buildFactor(isMetaDirector(rival) ? overDeactivator : strongerGroup, values, figure);
}

function explainDirection(substitution: Substitution, group: RingSubstituent): Factor {
  const { attack, position } = substitution;
  const values = getGroupValues(substitution, group);
  const { factors } = TEXT;
  if (isMetaDirector(group)) return buildFactor(factors.meta, values, buildAreniumFigure(attack.areniumIon, position));
  const lonePairText = group.strength < 0 ? factors.halogen : factors.lonePair;
  const carbonText = group.kind === 'aryl' ? factors.aryl : factors.alkyl;
  const figure = buildAreniumFigure(attack.areniumIon, position, group);
  return buildFactor(hasDonorLonePair(group) ? lonePairText : carbonText, values, figure);
}

function explainAvoidedCation(substitution: Substitution, group: RingSubstituent): Factor | undefined {
  const { context, electrophile, choice, position, attack } = substitution;
  const rival = choice.disfavored.find(({ candidate }) => candidate.opponents.includes(group))?.candidate;
  if (!isMetaDirector(group) || !rival) return undefined;
  const { ring } = position;
  const rivalIon = substituteHydrogen(electrophile, context.reagent, rival.atomId).areniumIon;
  const worstForm = getFormChargedAt(getRingResonanceForms(rivalIon, ring, rival.atomId), group.ringAtomId);
  const [, metaForm] = getRingResonanceForms(attack.areniumIon, ring, position.atomId);
  return buildFactor(TEXT.factors.avoidedCation, getGroupValues(substitution, group), {
    kind: 'comparison',
    favored: buildAreniumPanel(metaForm, position.atomId, TEXT.captions.chargesApart),
    disfavored: buildAreniumPanel(worstForm, rival.atomId, TEXT.captions.chargesAdjacent),
  });
}

function explainSterics(substitution: Substitution, group: RingSubstituent): Factor | undefined {
  const { context, choice, position } = substitution;
  const { molecule } = context;
  if (choice.favored.length > 1) {
    const atomIds = choice.favored.map(({ atomId }) => atomId);
    return buildFactor(TEXT.factors.tie, {}, buildMoleculeFigure(molecule, atomIds));
  }
  const competitor = findCompetitor(choice, ['crowding', 'para', 'bulk']);
  if (!competitor) return undefined;
  const { candidate, feature } = competitor;
  const { para, closePara, crowding, bulk } = TEXT.factors;
  const paraText = position.orthoSubstituents.length > 0 ? closePara : para;
  const { captions, ...text } = feature === 'para' ? paraText : feature === 'crowding' ? crowding : bulk;
  const buildPanel = ({ atomId }: RingPosition, caption: string): Panel => ({
    molecule,
    highlightedAtomIds: [atomId],
    caption,
  });
  return buildFactor(text, getGroupValues(substitution, group), {
    kind: 'comparison',
    favored: buildPanel(position, captions[0]),
    disfavored: buildPanel(candidate, captions[1]),
  });
}

function getSummaryText({ position }: Substitution, group: RingSubstituent): string {
  const { summaries } = TEXT;
  if (isMetaDirector(group)) return summaries.meta;
  const isParaTaken = position.substituents.some(
    ({ ringAtomId }) => getRingRelation(position.ring, ringAtomId, group.ringAtomId) === 'para',
  );
  return !isParaToDirector(position) && isParaTaken ? summaries.paraTaken : summaries.orthoPara;
}

export function explainSubstitution(substitution: Substitution): Explanation {
  const { context, electrophile, position, attack } = substitution;
  const electrophileText = getElectrophileText(electrophile, context.reagent);
  const labelIds: LabelId[] = ['electrophilicAromaticSubstitution', ...(REACTION_LABEL_IDS[electrophile.kind] ?? [])];
  const group = findDecidingGroup(position);
  if (!group) {
    const factor = buildFactor(TEXT.factors.aromaticity, {}, buildAreniumFigure(attack.areniumIon, position));
    return {
      summary: fillText(TEXT.summaries.benzene, electrophileText),
      factors: [explainShift(substitution), factor].filter(isDefined),
      labelIds,
    };
  }
  if (substitution.choice.isMetaConflict) {
    const values = { ...electrophileText, groups: listSubstituents(context.molecule, position.substituents) };
    const figure = buildMoleculeFigure(
      context.molecule,
      substitution.choice.favored.map(({ atomId }) => atomId),
    );
    return {
      summary: fillText(TEXT.summaries.metaConflict, values),
      factors: [explainRingChoice(substitution), buildFactor(TEXT.factors.metaConflict, values, figure)].filter(
        isDefined,
      ),
      labelIds: [...labelIds, 'metaDirector'],
    };
  }
  return {
    summary: fillText(getSummaryText(substitution, group), {
      ...electrophileText,
      ...getGroupValues(substitution, group),
    }),
    factors: [
      explainShift(substitution),
      explainRingChoice(substitution),
      explainCompetition(substitution, group),
      explainDirection(substitution, group),
      explainAvoidedCation(substitution, group),
      explainSterics(substitution, group),
    ].filter(isDefined),
    labelIds: [...labelIds, isMetaDirector(group) ? 'metaDirector' : 'orthoParaDirector'],
  };
}
