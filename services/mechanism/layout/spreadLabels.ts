import { sortBy, sumBy } from '../../../utils/collections';
import { FULL_TURN } from '../../../utils/geometry';
import {
  type AtomId,
  type AtomPair,
  getElement,
  getHeavyAtoms,
  getHeavyNeighborIds,
  type Molecule,
} from '../../chemistry/molecule';
import { findSmallestRing } from '../../chemistry/rings';
import type { PositionedMolecule } from '../../depiction/depiction';
import { LABEL_FONT_SIZE } from '../../depiction/scene/scene';
import { measureText } from '../../depiction/scene/textShapes';
import { getBondAngle, getBranchSize, orientBond, setBondLength, swingBranch } from './conformation';

/** The room between two symbols, which holds the bond and the tail of an arrow. */
const SYMBOL_GAP = 0.78;
const METALS = ['Li', 'Mg', 'Cu', 'Hg'];

/** Returns the length of a bond between two element symbols, or to a metal. Undefined for any other bond. */
export function getLabelledBondLength(molecule: Molecule, bond: AtomPair): number | undefined {
  const elements = bond.map((atomId) => getElement(molecule, atomId));
  if (elements.includes('C') && !elements.some((element) => METALS.includes(element))) return undefined;
  return SYMBOL_GAP + sumBy(elements, (element) => measureText(element, LABEL_FONT_SIZE) / 2);
}

/** Puts the four bonds of an open-chain atom at right angles, in their present order. The largest branch stays. */
function formCross(positioned: PositionedMolecule, centerId: AtomId): PositionedMolecule {
  const bonds = getHeavyNeighborIds(positioned.molecule, centerId).map((atomId): AtomPair => [centerId, atomId]);
  const [largestBond] = sortBy(bonds, (bond) => -getBranchSize(positioned.molecule, bond));
  const baseAngle = getBondAngle(positioned, largestBond);
  const getTurn = (bond: AtomPair): number => (getBondAngle(positioned, bond) - baseAngle + FULL_TURN) % FULL_TURN;
  return sortBy(bonds, getTurn).reduce(
    (current, bond, index) => swingBranch(current, bond, (index * FULL_TURN) / 4 - getTurn(bond)),
    positioned,
  );
}

/** Makes room where element symbols are bonded to one another, as in AlCl₄⁻ or Br–Br. */
export function spreadLabels(positioned: PositionedMolecule): PositionedMolecule {
  const { molecule } = positioned;
  const heteroatomIds = getHeavyAtoms(molecule).flatMap(({ id, element }) => (element === 'C' ? [] : [id]));
  const crossed = heteroatomIds
    .filter((atomId) => getHeavyNeighborIds(molecule, atomId).length === 4 && !findSmallestRing(molecule, [atomId]))
    .reduce(formCross, positioned);
  return getHeavyAtoms(molecule)
    .flatMap(({ id: atomId }) =>
      getHeavyNeighborIds(molecule, atomId).map((neighborId): AtomPair => [atomId, neighborId]),
    )
    .filter(([firstId, secondId]) => firstId < secondId && !findSmallestRing(molecule, [firstId, secondId]))
    .reduce((current, bond) => {
      const length = getLabelledBondLength(molecule, bond);
      return length === undefined ? current : setBondLength(current, orientBond(molecule, bond), length);
    }, crossed);
}
