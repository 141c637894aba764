import type { ReactionExample } from '../../data/schemas';
import { uniqueWith } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { hasSameConstitution, isSameMolecule } from '../chemistry/isomorphism';
import type { Molecule } from '../chemistry/molecule';
import { getMirrorImage } from '../chemistry/stereo';
import { positionBundledSmiles, positionMolecule } from '../depiction/depictMolecule';
import { buildPicture, type Picture } from '../depiction/picture';
import { getReagentUses } from '../prediction/predictReaction';
import { predictProducts } from '../prediction/runReagent';

export interface ExampleScheme {
  reactant: Picture;
  reagentId: string;
  /** One stereoisomer of each product. */
  products: readonly Picture[];
  /** Names the stereoisomers that `products` leaves out. */
  stereoNote?: string;
}

function describeOmittedIsomers(products: readonly Molecule[], drawnProducts: readonly Molecule[]): string | undefined {
  const omittedProducts = products.filter((product) => !drawnProducts.includes(product));
  if (omittedProducts.length === 0) return undefined;
  const isRacemic = omittedProducts.every((omitted) =>
    drawnProducts.some((drawn) => isSameMolecule(getMirrorImage(drawn), omitted)),
  );
  return isRacemic ? 'racemic' : '+ isomers';
}

/** Returns the molecules before and after the last reagent. It skips explanations and traps, which keeps a list fast. */
function predictLastStep({ reactant, reagentIds }: ReactionExample): { reactants: Molecule[]; products: Molecule[] } {
  let reactants: Molecule[] = [];
  let products: Molecule[] | undefined = [positionBundledSmiles(reactant).molecule];
  for (const use of getReagentUses(reagentIds)) {
    reactants = products;
    products = predictProducts(reactants, use);
    if (!products) throw new Error(`library example ${reactant} with [${reagentIds}] is unsupported`);
  }
  return { reactants, products };
}

/** Draws an example's last step, which is the library reaction, with the product in the reactant's orientation. */
export const buildExampleScheme = memoizeByIdentity((example: ReactionExample): ExampleScheme => {
  const { reagentIds } = example;
  const { reactants, products } = predictLastStep(example);
  const start = positionBundledSmiles(example.reactant);
  const reactant = reagentIds.length === 1 ? start : positionMolecule(reactants[0], start.coordinates);
  const drawnProducts = uniqueWith(products, hasSameConstitution);
  return {
    reactant: buildPicture(reactant),
    reagentId: reagentIds[reagentIds.length - 1],
    products: drawnProducts.map((product) => buildPicture(positionMolecule(product, reactant.coordinates))),
    stereoNote: describeOmittedIsomers(products, drawnProducts),
  };
});
