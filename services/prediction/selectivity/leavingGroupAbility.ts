import { type AtomId, getElement, type Molecule } from '../../chemistry/molecule';

/** The weaker base is the better leaving group. Oxygen stands for a sulfonate. */
const ABILITIES: Readonly<Record<string, number>> = { O: 4, I: 3, Br: 2, Cl: 1 };

/** Orders the leaving groups of halides and sulfonates: sulfonate > I > Br > Cl > all others. */
export function getLeavingGroupAbility(molecule: Molecule, leavingId: AtomId): number {
  return ABILITIES[getElement(molecule, leavingId)] ?? 0;
}
