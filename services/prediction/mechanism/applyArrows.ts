import { applyChange, type MoleculeChange } from '../../chemistry/bondChanges';
import type { AtomId, Molecule } from '../../chemistry/molecule';

/** One atom is that atom's unshared electrons. Two atoms are the bond between them, existing or forming. */
export type ElectronSite = readonly AtomId[];

export interface Arrow {
  from: ElectronSite;
  to: ElectronSite;
  electronCount: 1 | 2;
}

/** Converts curved arrows to bond and formal charge changes. */
export function applyArrows(molecule: Molecule, arrows: readonly Arrow[]): Molecule {
  const flows = arrows.flatMap(({ from, to, electronCount }) => [
    { site: from, electronDelta: -electronCount },
    { site: to, electronDelta: electronCount },
  ]);
  const change: MoleculeChange = {
    bondChanges: flows
      .filter(({ site }) => site.length === 2)
      .map(({ site, electronDelta }) => ({ atomIds: [site[0], site[1]], delta: electronDelta / 2 })),
    // Formal charge counts all unshared electrons of an atom and half of each of its bonds.
    chargeChanges: flows.flatMap(({ site, electronDelta }) =>
      site.map((atomId) => ({ atomId, delta: -electronDelta / site.length })),
    ),
  };
  return applyChange(molecule, change);
}
