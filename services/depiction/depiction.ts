import type { DrawingAtom, DrawingBond } from '../../database/schemas';
import type { CipLabel } from '../chemistry/cipLabels';
import type { AtomId, Molecule } from '../chemistry/molecule';
import type { Coordinates } from '../chemistry/openChemLib';

export interface DepictedAtom extends DrawingAtom {
  isRadical?: boolean;
  /** Writes out a carbon that would be a bare vertex. */
  isLabelled?: boolean;
  /** The atom stands for a condensed group. `reversedLabel` is used when the bond comes from the right. */
  group?: { label: string; reversedLabel: string; hiddenAtomIds: readonly AtomId[] };
}

/** What the renderer draws. A stored `Drawing` is a depiction without the optional parts. */
export interface Depiction {
  atoms: readonly DepictedAtom[];
  bonds: readonly DrawingBond[];
  stereoLabels?: readonly CipLabel[];
}

export interface PositionedMolecule {
  molecule: Molecule;
  /** Covers the heavy atoms, and the hydrogens that are drawn. */
  coordinates: Coordinates;
}
