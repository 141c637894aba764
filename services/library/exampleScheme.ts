import type { ReactionExample } from '../../data/schemas';
import { uniqueWith } from '../../utils/collections';
import { hasSameConstitution, isSameMolecule } from '../chemistry/isomorphism';
import { parseBundledSmiles } from '../chemistry/openChemLib';
import { getMirrorImage } from '../chemistry/stereo';
import { buildBundledPicture, type Picture } from '../depiction/picture';

export interface ExampleScheme {
  reactant: Picture;
  /** One stereoisomer of each product. */
  products: readonly Picture[];
  /** Names the stereoisomers that `products` leaves out. */
  stereoNote?: string;
}

/** Draws a library example from its recorded SMILES, without running the engine. */
export function buildExampleScheme({ reactant, products }: ReactionExample): ExampleScheme {
  const drawnProducts = uniqueWith(products, (first, second) =>
    hasSameConstitution(parseBundledSmiles(first), parseBundledSmiles(second)),
  );
  const scheme = { reactant: buildBundledPicture(reactant), products: drawnProducts.map(buildBundledPicture) };
  const omittedProducts = products.filter((smiles) => !drawnProducts.includes(smiles));
  if (omittedProducts.length === 0) return scheme;
  const mirrorImages = drawnProducts.map((smiles) => getMirrorImage(parseBundledSmiles(smiles)));
  const isRacemic = omittedProducts.every((smiles) =>
    mirrorImages.some((mirrorImage) => isSameMolecule(mirrorImage, parseBundledSmiles(smiles))),
  );
  return { ...scheme, stereoNote: isRacemic ? 'racemic' : 'and stereoisomers' };
}
