import { uniqueWith } from '../../utils/collections';
import { hasSameConstitution, isSameMolecule } from '../chemistry/isomorphism';
import { type AtomId, getAtom, type Molecule, replaceAtoms } from '../chemistry/molecule';
import { getConfiguredCenterIds, invertCenters } from '../chemistry/stereo';

function groupStereoisomers(molecules: readonly Molecule[]): Molecule[][] {
  return uniqueWith(molecules, hasSameConstitution).map((first) =>
    molecules.filter((molecule) => hasSameConstitution(molecule, first)),
  );
}

function clearCenters(molecule: Molecule, centerIds: readonly AtomId[]): Molecule {
  return replaceAtoms(
    molecule,
    centerIds.map((centerId) => ({ ...getAtom(molecule, centerId), configuration: undefined })),
  );
}

/** Returns the first stereoisomer, without a configuration at the centers where the mixture holds both. */
function mergeStereoisomers(isomers: readonly Molecule[]): Molecule {
  const [first] = isomers;
  const mixedCenterIds = getConfiguredCenterIds(first).filter((centerId) =>
    isomers.slice(1).some((isomer) => isSameMolecule(isomer, invertCenters(first, [centerId]))),
  );
  return clearCenters(first, mixedCenterIds);
}

/**
 * Returns one structure per constitution, so that the number of stereoisomers cannot identify an answer. A center that
 * forms in both configurations has no wedge; a racemate with a fixed relative configuration is drawn as one enantiomer.
 */
export function simplifyAnswer(molecules: readonly Molecule[]): Molecule[] {
  return groupStereoisomers(molecules).map(mergeStereoisomers);
}

/** Removes the configuration of every center that has none in `reactant`. */
export function clearNewCenters(molecule: Molecule, reactant: Molecule): Molecule {
  const reactantCenterIds = getConfiguredCenterIds(reactant);
  return clearCenters(
    molecule,
    getConfiguredCenterIds(molecule).filter((centerId) => !reactantCenterIds.includes(centerId)),
  );
}
