import { memoizeByString } from '../../utils/memoize';
import type { AtomId } from '../chemistry/molecule';
import { depictMolecule, positionBundledSmiles } from './depictMolecule';
import type { PositionedMolecule } from './depiction';
import { describeMolecule } from './describeMolecule';
import { buildScene } from './scene/buildScene';
import type { Scene } from './scene/scene';

/** A scene, with the text that a screen reader speaks for it. */
export interface Picture {
  scene: Scene;
  description: string;
}

export interface PictureOptions {
  highlightedAtomIds?: readonly AtomId[];
  annotations?: readonly { atomId: AtomId; text: string }[];
  /** Hydrogens to draw, and atoms whose group must not be condensed. */
  expandedAtomIds?: readonly AtomId[];
  hasStereoLabels?: boolean;
}

export function buildPicture(positioned: PositionedMolecule, options: PictureOptions = {}): Picture {
  const depiction = depictMolecule(positioned, options);
  return {
    scene: buildScene(depiction, options),
    // Computed on first use, because Result draws the product before its other figures.
    get description() {
      return describeMolecule(positioned.molecule);
    },
  };
}

export const buildBundledPicture = memoizeByString((smiles) => buildPicture(positionBundledSmiles(smiles)));
