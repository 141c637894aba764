import { GROUP_NAMES } from '../../data/groupKinds';
import TEXT from '../../data/text/sequence.json';
import { uniqueBy, uniqueWith } from '../../utils/collections';
import { fillText } from '../../utils/text';
import {
  hasSameConstitution,
  isCompatibleMolecule,
  isSameMolecule,
  isSameMoleculeSet,
  removeDuplicateMolecules,
} from '../chemistry/isomorphism';
import type { Molecule } from '../chemistry/molecule';
import { enumerateRevealedCenters } from '../chemistry/stereogenicity';
import { buildTrap } from './explanation';
import { Mechanism } from './mechanism/Mechanism';
import { removeReagentFragments, separateProducts } from './products';
import { type Branch, type Pass, predictProducts, type ReagentUse } from './runReagent';
import type { Stage, Trap, TrapCandidate } from './types';

const MAX_TRAP_COUNT = 4;

function resolveCandidate({ source, isIncompleteAnswer = false, ...text }: TrapCandidate, pass: Pass): Trap {
  const isomers =
    source instanceof Mechanism
      ? source.isomers.map((isomer) => removeReagentFragments(isomer, pass.reactant))
      : source;
  const steps = source instanceof Mechanism ? source.steps : [];
  return {
    ...text,
    products: separateProducts(isomers.flatMap((isomer) => enumerateRevealedCenters(pass.reactant, isomer))).products,
    steps,
    reactionId: pass.result.reactionId,
    isIncompleteAnswer,
  };
}

function findPassTraps(pass: Pass): Trap[] {
  return pass.result.findTraps().map((candidate) => resolveCandidate(candidate, pass));
}

/**
 * The traps of an earlier pass leave other groups unreacted, so they are offered only where another reagent gives them.
 * Stopping ahead of the last pass is a trap of its own.
 */
function findBranchTraps(passes: readonly Pass[], reactants: readonly Molecule[]): Trap[] {
  const lastPass = passes[passes.length - 1];
  if (passes.length === 1) return findPassTraps(lastPass);
  const values = { group: GROUP_NAMES[lastPass.sites[0].kind] };
  const stoppedEarly = buildTrap(TEXT.stoppedEarly, values, { source: [lastPass.reactant], occurrence: 'not_formed' });
  return [
    ...findPassTraps(lastPass),
    resolveCandidate(stoppedEarly, lastPass),
    ...findPassTraps(passes[0]).filter((trap) => confirmAlternative(trap, reactants).alternativeReagentId),
  ];
}

/** The stereoisomers of a reactant each give their own version of a trap. A student would draw them as one answer. */
function mergeStereoisomerTraps([firstTraps, ...otherTrapLists]: readonly Trap[][]): Trap[] {
  return firstTraps.map((trap, index) => {
    const versions = otherTrapLists
      .map((traps) => traps[index])
      .filter(
        (other) =>
          other?.title === trap.title &&
          other.products.every((product) => trap.products.some((own) => hasSameConstitution(own, product))),
      );
    return { ...trap, products: removeDuplicateMolecules([trap, ...versions].flatMap(({ products }) => products)) };
  });
}

function isCoveredBy(molecules: readonly Molecule[], others: readonly Molecule[]): boolean {
  return molecules.every((molecule) => others.some((other) => isCompatibleMolecule(molecule, other)));
}

function isWrongAnswer(trap: Trap, products: readonly Molecule[]): boolean {
  if (trap.products.length === 0) return false;
  if (!isCoveredBy(trap.products, products)) return true;
  return trap.isIncompleteAnswer && !isCoveredBy(products, trap.products);
}

/** Keeps the alternative reagent only if it gives the trap. Where it gives fewer stereoisomers, the trap narrows to those. */
function confirmAlternative(trap: Trap, reactants: readonly Molecule[]): Trap {
  if (!trap.alternativeReagentId) return trap;
  const products = predictProducts(reactants, { reagentId: trap.alternativeReagentId, isWorkup: false }) ?? [];
  const isConfirmed =
    products.length > 0 &&
    products.every((product) => trap.products.some((own) => isSameMolecule(own, product))) &&
    trap.products.every((own) => products.some((product) => hasSameConstitution(own, product)));
  if (!isConfirmed) return { ...trap, alternativeReagentId: undefined };
  return isSameMoleculeSet(products, trap.products)
    ? trap
    : { ...trap, products: trap.products.filter((own) => products.some((product) => isSameMolecule(own, product))) };
}

function selectTraps(traps: readonly Trap[], products: readonly Molecule[]): Trap[] {
  const wrongAnswers = traps.filter((trap) => isWrongAnswer(trap, products));
  const isSameAnswer = (first: Trap, second: Trap): boolean =>
    isCoveredBy(first.products, second.products) && isCoveredBy(second.products, first.products);
  return uniqueWith(wrongAnswers, isSameAnswer).slice(0, MAX_TRAP_COUNT);
}

export function findStageTraps(
  branches: readonly Branch[],
  { reactants, products }: Pick<Stage, 'reactants' | 'products'>,
): Trap[] {
  const reactedBranches = uniqueBy(
    branches.filter(({ passes }) => passes.length > 0),
    ({ passes }) => passes[passes.length - 1],
  );
  if (reactedBranches.length === 0) return [];
  const traps = mergeStereoisomerTraps(reactedBranches.map(({ passes }) => findBranchTraps(passes, reactants)));
  return selectTraps(
    traps.filter((trap) => isWrongAnswer(trap, products)).map((trap) => confirmAlternative(trap, reactants)),
    products,
  );
}

/** Returns the final answers that the two most tempting traps of a stage lead to. */
function carryTrap(stage: Stage, stepNumber: number, remainingUses: readonly ReagentUse[]): Trap[] {
  return stage.traps.slice(0, 2).flatMap((trap) => {
    const products = remainingUses.reduce<readonly Molecule[] | undefined>(
      (reactants, use) => reactants && predictProducts(reactants, use),
      trap.products,
    );
    const title = fillText(TEXT.carriedTrap.title, { stepNumber, title: trap.title });
    return products ? [{ ...trap, title, products, steps: [], alternativeReagentId: undefined }] : [];
  });
}

/** A student's final answer can go wrong at any step, so the last stage also shows where earlier mistakes end up. */
export function findSequenceTraps(stages: readonly Stage[], uses: readonly ReagentUse[]): Trap[] {
  const lastStage = stages[stages.length - 1];
  const carriedLists = stages
    .slice(0, -1)
    .map((stage, index) => selectTraps(carryTrap(stage, index + 1, uses.slice(index + 1)), lastStage.products))
    .reverse();
  const orderedTraps = [
    ...lastStage.traps.slice(0, 2),
    ...carriedLists.flatMap((traps) => traps.slice(0, 1)),
    ...lastStage.traps.slice(2),
    ...carriedLists.flatMap((traps) => traps.slice(1)),
  ];
  return selectTraps(orderedTraps, lastStage.products);
}
