import { maxBy, minBy } from '../../../utils/collections';
import { getBounds, getCorners } from '../../../utils/geometry';
import { getHeavyAtoms, type Molecule } from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import type { PositionedMolecule } from '../../depiction/depiction';
import type { MechanismStep } from '../../prediction/mechanism/Mechanism';
import { type ArrowDrawing, drawArrows } from '../arrows/drawArrows';
import { describeStep } from '../describeStep';
import type { StepFrame } from '../stepFrame';
import { abbreviateStep } from './abbreviations';
import { arrangeProducts, countSharedAtoms, positionProduct } from './arrangeProducts';
import { type DrawnFragment, drawFragment, mergeFragments } from './drawFragment';
import { layOutReactant } from './layOutFragment';
import { findContacts, listReagentPlacements, type PlacementContext } from './positionReagent';
import { findStepChanges } from './stepChanges';

/** Arrows that cost less than this on average are clean, so no further position is tried. */
const CLEAN_ARROW_COST = 2.6;
const MAX_TRIED_PLACEMENT_COUNT = 6;

/** One atom of the substrate outweighs a whole reagent. */
const SUBSTRATE_ATOM_WEIGHT = 100;

interface Arrangement {
  fragments: readonly DrawnFragment[];
  drawing: ArrowDrawing;
  cost: number;
}

/** Places each reagent beside the fixed fragments. The last one is moved until the arrows have room. */
function arrangeReactants(reagents: readonly PositionedMolecule[], context: PlacementContext): Arrangement {
  const { fixed, changes } = context;
  if (reagents.length === 0) {
    const drawing = drawArrows(fixed, changes);
    return { fragments: fixed, drawing, cost: drawing.cost };
  }
  const reagent = maxBy(reagents, ({ molecule }) => findContacts(molecule, context).length);
  const otherReagents = reagents.filter((other) => other !== reagent);
  const placements = listReagentPlacements(reagent, context).slice(
    0,
    otherReagents.length > 0 ? 1 : MAX_TRIED_PLACEMENT_COUNT,
  );
  const arrangements: Arrangement[] = [];
  for (const { draw, cost } of placements) {
    const arrangement = arrangeReactants(otherReagents, { ...context, fixed: [...fixed, draw()] });
    arrangements.push({ ...arrangement, cost: arrangement.cost + cost });
    if (arrangement.drawing.cost <= CLEAN_ARROW_COST * changes.arrows.length) break;
  }
  return minBy(arrangements, ({ cost }) => cost);
}

/**
 * Lays out one step. The fragment that holds most of `substrate` stays as `reference` has it, and the others are positioned
 * around it.
 */
export function layOutStep(step: MechanismStep, substrate: Molecule, reference: Coordinates): StepFrame {
  const changes = findStepChanges(abbreviateStep(step, substrate));
  const reactants = changes.reactants.map((molecule) => layOutReactant(molecule, changes, reference));
  const anchor = maxBy(
    reactants,
    ({ molecule }) => SUBSTRATE_ATOM_WEIGHT * countSharedAtoms(molecule, substrate) + getHeavyAtoms(molecule).length,
  );
  const mainProduct = positionProduct(
    maxBy(
      changes.products,
      (product) =>
        SUBSTRATE_ATOM_WEIGHT * countSharedAtoms(product, substrate) + countSharedAtoms(product, anchor.molecule),
    ),
    anchor,
    changes,
  );
  const { fragments, drawing } = arrangeReactants(
    reactants.filter((reactant) => reactant !== anchor),
    { changes, fixed: [drawFragment(anchor, changes)], productCoordinates: mainProduct.coordinates },
  );
  const after = mergeFragments(arrangeProducts(mainProduct, fragments, changes));
  const stillBounds = drawing.snapshot.scene.bounds;
  return {
    before: drawing.snapshot,
    after,
    electrons: drawing.electrons,
    arrows: drawing.arrows,
    stillBounds,
    bounds: getBounds([stillBounds, after.scene.bounds].flatMap(getCorners)),
    description: describeStep(step),
  };
}
