import { type AtomPair, findPiPartnerId, getElement, getSubstituentIds, type Molecule } from '../../chemistry/molecule';

const SUBSTITUTION_NAMES = ['unsubstituted', 'monosubstituted', 'disubstituted', 'trisubstituted', 'tetrasubstituted'];

export interface AlkeneDescription {
  /** The number of carbon substituents. */
  substituentCount: number;
  /** The number of substituents with a π bond of their own: aryl, C=C, C=O or C≡N. */
  conjugationCount: number;
  /** For example "trisubstituted". */
  name: string;
}

/** Conjugation outranks substitution, so compare `conjugationCount` first. */
export function describeAlkene(molecule: Molecule, [firstId, secondId]: AtomPair): AlkeneDescription {
  const carbonIds = [
    ...getSubstituentIds(molecule, firstId, secondId),
    ...getSubstituentIds(molecule, secondId, firstId),
  ].filter((atomId) => getElement(molecule, atomId) === 'C');
  return {
    substituentCount: carbonIds.length,
    conjugationCount: carbonIds.filter((atomId) => findPiPartnerId(molecule, atomId) !== undefined).length,
    name: SUBSTITUTION_NAMES[carbonIds.length],
  };
}
