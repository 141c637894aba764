import { memoizeByIdentity } from '../../utils/memoize';
import type { Coordinates } from '../chemistry/openChemLib';
import type { PositionedMolecule } from '../depiction/depiction';
import type { MechanismStep } from '../prediction/mechanism/Mechanism';
import { hideIncidentalStereo } from './layout/incidentalStereo';
import { layOutStep } from './layout/layOutStep';
import type { StepFrame } from './stepFrame';

interface MechanismLayout {
  /** Lays out the steps up to `index` on the first call, because each one starts from where the last has ended. */
  getFrame: (index: number) => StepFrame;
}

function createLayout(steps: readonly MechanismStep[], reactant: PositionedMolecule): MechanismLayout {
  const frames: StepFrame[] = [];
  let reference: Coordinates = reactant.coordinates;
  return {
    getFrame(index) {
      if (!steps[index]) throw new RangeError(`index must be from 0 to ${steps.length - 1}, received ${index}`);
      while (frames.length <= index) {
        const frame = layOutStep(hideIncidentalStereo(steps, frames.length), reactant.molecule, reference);
        reference = new Map([...reference, ...frame.after.coordinates]);
        frames.push(frame);
      }
      return frames[index];
    },
  };
}

const getLayout = memoizeByIdentity((reactant: PositionedMolecule) =>
  memoizeByIdentity((steps: readonly MechanismStep[]) => createLayout(steps, reactant)),
);

/** Lays out any steps that start from `reactant`, in its orientation. The result is cached by the identity of both. */
export function layOutMechanism({
  steps,
  reactant,
}: {
  steps: readonly MechanismStep[];
  reactant: PositionedMolecule;
}): MechanismLayout {
  return getLayout(reactant)(steps);
}
