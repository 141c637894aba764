import type { ReactionExample } from '../../data/schemas';
import { memoizeByIdentity } from '../../utils/memoize';
import type { Molecule } from '../chemistry/molecule';
import { positionBundledSmiles, positionMolecule } from '../depiction/depictMolecule';
import type { PositionedMolecule } from '../depiction/depiction';
import { buildPicture, type Picture } from '../depiction/picture';
import { predictReaction } from '../prediction/predictReaction';
import type { Factor, PredictionResult, Stage, Trap } from '../prediction/types';
import { findProductChanges, findTrapDifferences } from './differences';
import { type FigureView, presentFigure } from './presentFigure';

export interface SpeciesView extends PositionedMolecule {
  picture: Picture;
}

export interface FactorView extends Omit<Factor, 'figure'> {
  figure: FigureView;
}

export interface TrapView extends Omit<Trap, 'products'> {
  products: readonly SpeciesView[];
}

export interface StageView extends Omit<Stage, 'reactants' | 'products' | 'factors' | 'traps'> {
  /** The first stereoisomer that enters this step. */
  reactant: SpeciesView;
  products: readonly SpeciesView[];
  byproductViews: readonly SpeciesView[];
  factors: readonly FactorView[];
  traps: readonly TrapView[];
}

export type PredictionView = { reactant: SpeciesView; reagentIds: readonly string[] } & (
  { status: 'matched'; stages: readonly StageView[] } | Extract<PredictionResult, { status: 'unsupported' }>
);

function presentStage({ reactants: _reactants, ...stage }: Stage, reactant: SpeciesView): StageView {
  const presentSpecies = (molecule: Molecule, highlightedAtomIds: readonly number[]): SpeciesView => {
    const positioned = positionMolecule(molecule, reactant.coordinates);
    return { ...positioned, picture: buildPicture(positioned, { highlightedAtomIds, hasStereoLabels: true }) };
  };
  return {
    ...stage,
    reactant,
    products: stage.products.map((product) => presentSpecies(product, findProductChanges(product, reactant.molecule))),
    byproductViews: stage.byproducts.map((byproduct) => presentSpecies(byproduct, [])),
    factors: stage.factors.map((factor) => ({ ...factor, figure: presentFigure(factor.figure, reactant.coordinates) })),
    traps: stage.traps.map((trap) => ({
      ...trap,
      products: trap.products.map((product) =>
        presentSpecies(product, findTrapDifferences(product, stage.products, reactant.molecule)),
      ),
    })),
  };
}

function presentReactant({ molecule, coordinates }: PositionedMolecule): SpeciesView {
  return { molecule, coordinates, picture: buildPicture({ molecule, coordinates }, { hasStereoLabels: true }) };
}

const getViewCache = memoizeByIdentity((_reactant: PositionedMolecule) => new Map<string, PredictionView>());

function buildPredictionView(positioned: PositionedMolecule, reagentIds: readonly string[]): PredictionView {
  const result = predictReaction(positioned.molecule, reagentIds);
  const reactant = presentReactant(positioned);
  if (result.status === 'unsupported') return { ...result, reactant, reagentIds };
  const stages: StageView[] = [];
  result.stages.forEach((stage, index) =>
    stages.push(presentStage(stage, index === 0 ? reactant : presentReactant(stages[index - 1].products[0]))),
  );
  return { status: 'matched', stages, reactant, reagentIds };
}

/** Predicts, and lays out everything that Result shows in the orientation of the reactant. */
export function presentPrediction(reactant: PositionedMolecule, reagentIds: readonly string[]): PredictionView {
  const cache = getViewCache(reactant);
  const view = cache.get(reagentIds.join()) ?? buildPredictionView(reactant, reagentIds);
  cache.set(reagentIds.join(), view);
  return view;
}

/** Returns the stages of a library example. The last one is the library reaction. */
export function presentExample({ reactant, reagentIds }: ReactionExample): readonly StageView[] {
  const view = presentPrediction(positionBundledSmiles(reactant), reagentIds);
  if (view.status !== 'matched') throw new Error(`library example ${reactant} with [${reagentIds}] is unsupported`);
  return view.stages;
}
