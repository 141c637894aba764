import { getCipLabels } from '../chemistry/cipLabels';
import type { Molecule } from '../chemistry/molecule';
import { getConstitutionHash, getSymmetryKey } from '../chemistry/symmetry';

/** Equal for the same problem, however the molecule was drawn. */
export function getPredictionKey(reactant: Molecule, reagentIds: readonly string[]): string {
  const stereoKeys = getCipLabels(reactant).map(
    ({ atomIds, text }) =>
      text +
      atomIds
        .map((atomId) => getSymmetryKey(reactant, [atomId]))
        .sort()
        .join(),
  );
  return [getConstitutionHash(reactant), ...stereoKeys.sort(), ...reagentIds].join(' ');
}
