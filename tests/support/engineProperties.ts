import { getReaction } from '../../data/reactions';
import { hasLegalValence } from '../../services/chemistry/elements';
import { hasSameConstitution, isSameMoleculeSet } from '../../services/chemistry/isomorphism';
import { hasAtom, type Molecule, splitFragments } from '../../services/chemistry/molecule';
import { predictReaction } from '../../services/prediction/predictReaction';
import { predictProducts } from '../../services/prediction/runReagent';
import type { Stage } from '../../services/prediction/types';
import { sumBy } from '../../utils/collections';
import { findMissingGlyphs } from './fontCoverage';

const MAX_TRAP_REASON_LENGTH = 140;

const getNetCharge = (molecule: Molecule) => sumBy(molecule.atoms, (atom) => atom.charge);

function findStepViolations({ steps, products, reactionIds }: Stage) {
  const violations = steps.flatMap(({ title, arrows, before, after }) => [
    arrows.length > 0 && getNetCharge(before) !== getNetCharge(after) && `step "${title}" changes the net charge`,
    before.atoms.length !== after.atoms.length && `step "${title}" changes the atom count`,
    !after.atoms.every(hasLegalValence) && `step "${title}" gives an illegal valence`,
    after.atoms.some((atom) => !Number.isInteger(atom.charge)) && `step "${title}" gives a fractional charge`,
  ]);
  if (reactionIds.length === 0) return violations;
  const lastFragments = steps.length > 0 ? splitFragments(steps[steps.length - 1].after) : [];
  const endsInProduct = products.some((product) =>
    lastFragments.some((fragment) => hasSameConstitution(fragment, product)),
  );
  return [...violations, !endsInProduct && 'the last step does not give the product'];
}

function findTrapViolations({ traps, products, reactants }: Stage) {
  return traps.flatMap((trap, index) => [
    trap.reason.length > MAX_TRAP_REASON_LENGTH && `trap reason has ${trap.reason.length} characters: ${trap.reason}`,
    isSameMoleculeSet(trap.products, products) && `trap "${trap.title}" equals the product`,
    traps.slice(0, index).some((other) => isSameMoleculeSet(other.products, trap.products)) &&
      `trap "${trap.title}" repeats another`,
    !trap.products.every((product) => product.atoms.every(hasLegalValence)) &&
      `trap "${trap.title}" has an illegal valence`,
    trap.alternativeReagentId !== undefined &&
      !isSameMoleculeSet(
        predictProducts(reactants, { reagentId: trap.alternativeReagentId, isWorkup: false }) ?? [],
        trap.products,
      ) &&
      `${trap.alternativeReagentId} does not give trap "${trap.title}"`,
  ]);
}

function findTextViolations(texts: string[]) {
  return texts.flatMap((text) => [
    /[{}]|undefined|\bNaN(?![A-Z₃])| {2}|^\s*$|\b[Aa] [aeio]|\b(\w+) \1\b/.test(text) && `malformed text: "${text}"`,
    findMissingGlyphs(text).length > 0 && `glyphs ${findMissingGlyphs(text)} are missing from the font: "${text}"`,
  ]);
}

function findStageViolations(stage: Stage) {
  const panels = stage.factors.flatMap(({ figure }) =>
    [figure.panel, figure.favored, figure.disfavored, ...(figure.panels ?? [])].filter(Boolean),
  );
  return [
    ...findStepViolations(stage),
    ...findTrapViolations(stage),
    ...findTextViolations([
      stage.summary,
      ...stage.factors.flatMap(({ question, conclusion, reason }) => [question, conclusion, reason]),
      ...stage.traps.flatMap(({ title, reason }) => [title, reason]),
      ...stage.steps.flatMap(({ title, caption, hint }) => [title, caption, hint]),
    ]),
    stage.factors.length === 0 && 'the explanation has no factor',
    panels.some(
      ({ molecule, highlightedAtomIds }) => !highlightedAtomIds.every((atomId) => hasAtom(molecule, atomId)),
    ) && 'a figure highlights a missing atom',
    ...stage.reactionIds.map(
      (reactionId) =>
        !getReaction(reactionId).reagentIds.includes(stage.reagentId) &&
        `reaction ${reactionId} does not list ${stage.reagentId}`,
    ),
  ];
}

/** Returns a message for each property that one prediction violates on its own. */
export function findPropertyViolations(reactant: Molecule, reagentIds: readonly string[]): string[] {
  const result = predictReaction(reactant, reagentIds);
  if (result.status === 'matched') return result.stages.flatMap(findStageViolations).filter(Boolean);
  return result.cause.kind === 'no_reaction' ? findTextViolations([result.cause.reason]).filter(Boolean) : [];
}
