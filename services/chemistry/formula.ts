import { sumBy } from '../../utils/collections';
import { formatSubscript } from '../../utils/text';
import type { Molecule } from './molecule';

function formatCharge(charge: number): string {
  if (charge === 0) return '';
  const magnitude = Math.abs(charge) === 1 ? '' : String(Math.abs(charge));
  return magnitude.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]) + (charge > 0 ? '⁺' : '⁻');
}

/** Returns the molecular formula in Hill order, with Unicode subscripts and the net charge. */
export function getFormula(molecule: Molecule): string {
  const countsByElement: Record<string, number> = {};
  molecule.atoms.forEach(({ element }) => (countsByElement[element] = (countsByElement[element] ?? 0) + 1));
  const leadingElements = countsByElement.C ? ['C', 'H'].filter((element) => countsByElement[element]) : [];
  const otherElements = Object.keys(countsByElement).filter((element) => !leadingElements.includes(element));
  const symbols = [...leadingElements, ...otherElements.sort()].map(
    (element) => element + formatSubscript(countsByElement[element]),
  );
  return symbols.join('') + formatCharge(sumBy(molecule.atoms, (atom) => atom.charge));
}
