import COMMON_BYPRODUCTS from '../../data/commonByproducts.json';
import { sortBy, uniqueWith } from '../../utils/collections';
import { hasSameConstitution, removeDuplicateMolecules } from '../chemistry/isomorphism';
import {
  type AtomId,
  getHeavyAtoms,
  hasAtom,
  joinFragments,
  type Molecule,
  splitFragments,
} from '../chemistry/molecule';
import { parseBundledSmiles } from '../chemistry/openChemLib';
import { removeRedundantStereo } from '../chemistry/stereogenicity';

export interface SeparatedProducts {
  products: Molecule[];
  byproducts: Molecule[];
}

/** Drops the fragments that hold no carbon of `reactant`: spent reagents, solvent and inorganic leaving groups. */
export function removeReagentFragments(
  molecule: Molecule,
  reactant: Molecule,
  retainedAtomIds: readonly AtomId[] = [],
): Molecule {
  return joinFragments(
    splitFragments(molecule).filter((fragment) =>
      fragment.atoms.some(
        ({ id, element }) => (element === 'C' && hasAtom(reactant, id)) || retainedAtomIds.includes(id),
      ),
    ),
  );
}

export function discardFragments(molecule: Molecule, atomIds: readonly AtomId[]): Molecule {
  if (atomIds.length === 0) return molecule;
  return joinFragments(
    splitFragments(molecule).filter((fragment) => !atomIds.some((atomId) => hasAtom(fragment, atomId))),
  );
}

function isCommonByproduct(fragment: Molecule): boolean {
  return COMMON_BYPRODUCTS.some((smiles) => hasSameConstitution(fragment, parseBundledSmiles(smiles)));
}

/** Of the fragments of a cleavage, answer keys leave out the small common ones, unless nothing else forms. */
function separateFragments(isomer: Molecule): SeparatedProducts {
  const fragments = sortBy(splitFragments(isomer), (fragment) => -getHeavyAtoms(fragment).length).map(
    removeRedundantStereo,
  );
  const products = fragments.length > 1 ? fragments.filter((fragment) => !isCommonByproduct(fragment)) : fragments;
  if (products.length === 0) return { products: fragments, byproducts: [] };
  return { products, byproducts: fragments.filter((fragment) => !products.includes(fragment)) };
}

export function separateProducts(isomers: readonly Molecule[]): SeparatedProducts {
  const separated = isomers.map(separateFragments);
  return {
    products: removeDuplicateMolecules(separated.flatMap(({ products }) => products)),
    byproducts: uniqueWith(
      separated.flatMap(({ byproducts }) => byproducts),
      hasSameConstitution,
    ),
  };
}
