import { memoizeByIdentity } from '../../../utils/memoize';
import { type AtomId, type Molecule, replaceAtoms, splitFragments } from '../../chemistry/molecule';
import { getConfiguredCenterIds } from '../../chemistry/stereo';
import { removeRedundantStereo } from '../../chemistry/stereogenicity';
import type { MechanismStep } from '../../prediction/mechanism/Mechanism';

/** Returns the stereocenters that share their fragment with another, so that their wedges show a relative geometry. */
const getRelativeCenterIds = memoizeByIdentity((molecule: Molecule): AtomId[] =>
  splitFragments(molecule)
    .map((fragment) => getConfiguredCenterIds(removeRedundantStereo(fragment)))
    .filter((centerIds) => centerIds.length > 1)
    .flat(),
);

/**
 * Returns the step at `index` without the wedges that would only pick one enantiomer at random, as on a tetrahedral
 * intermediate or a racemic product. Those of the reactant stay, and those that show syn or anti geometry in the product.
 */
export function hideIncidentalStereo(steps: readonly MechanismStep[], index: number): MechanismStep {
  const relativeCenterIds = getRelativeCenterIds(steps[steps.length - 1].after);
  const hide = (molecule: Molecule, earlierSteps: readonly MechanismStep[]): Molecule =>
    replaceAtoms(
      molecule,
      molecule.atoms
        .filter(({ id, configuration }) => configuration && !relativeCenterIds.includes(id))
        .filter(({ id }) => earlierSteps.some(({ before }) => !before.atomsById[id]?.configuration))
        .map((atom) => ({ ...atom, configuration: undefined })),
    );
  const step = steps[index];
  return {
    ...step,
    before: hide(step.before, steps.slice(0, index)),
    after: hide(step.after, steps.slice(0, index + 1)),
  };
}
