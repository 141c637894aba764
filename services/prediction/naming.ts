import { formatSubscript } from '../../utils/text';
import { type AtomId, getHydrogenIds, getNeighborIds, type Molecule } from '../chemistry/molecule';

const ELEMENT_NAMES: Readonly<Record<string, string>> = {
  H: 'hydrogen',
  B: 'boron',
  C: 'carbon',
  N: 'nitrogen',
  O: 'oxygen',
  F: 'fluorine',
  Mg: 'magnesium',
  P: 'phosphorus',
  S: 'sulfur',
  Cl: 'chlorine',
  Br: 'bromine',
  I: 'iodine',
};
const HALIDE_NAMES: Readonly<Record<string, string>> = { F: 'fluoride', Cl: 'chloride', Br: 'bromide', I: 'iodide' };
const DEGREE_NAMES = ['methyl', 'primary', 'secondary', 'tertiary', 'quaternary'];

function getName(names: Readonly<Record<string, string>>, element: string): string {
  if (!names[element]) throw new RangeError(`element must be one of ${Object.keys(names)}, received "${element}"`);
  return names[element];
}

export function getElementName(element: string): string {
  return getName(ELEMENT_NAMES, element);
}

export function getHalideName(element: string): string {
  return getName(HALIDE_NAMES, element);
}

/** Returns the number of carbon neighbors: 0 for methyl, 3 for tertiary. */
export function getCarbonDegree(molecule: Molecule, atomId: AtomId): number {
  return getNeighborIds(molecule, atomId, 'C').length;
}

export function getDegreeName(degree: number): string {
  return DEGREE_NAMES[degree];
}

/** Returns the annotation for a figure: CH₃, 1°, 2°, 3° or 4°. */
export function getDegreeMark(degree: number): string {
  return degree === 0 ? 'CH₃' : `${degree}°`;
}

/** Returns C, CH, CH₂ or CH₃. */
export function getCarbonSymbol(molecule: Molecule, carbonId: AtomId): string {
  const hydrogenCount = getHydrogenIds(molecule, carbonId).length;
  return hydrogenCount === 0 ? 'C' : `CH${formatSubscript(hydrogenCount)}`;
}
