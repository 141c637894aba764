import initRDKitModule from '@rdkit/rdkit';

import type { Drawing } from '../../database/schemas';
import { getAtom, getElement } from '../../services/chemistry/molecule';
import type { PositionedMolecule } from '../../services/depiction/depiction';
import { drawMolecule } from '../../services/depiction/depictMolecule';

type Rdkit = Awaited<ReturnType<typeof initRDKitModule>>;

const MOLFILE_STEREO_CODES = { none: 0, wedge: 1, dash: 6 };
const MOLFILE_EITHER_DOUBLE_BOND = 3;

let rdkit: Rdkit | undefined;

export async function loadRdkit(): Promise<void> {
  rdkit ??= await initRDKitModule();
}

function padFields(fields: readonly number[], width: number): string {
  return fields.map((field) => String(field).padStart(width)).join('');
}

function writeMolfile({ molecule }: PositionedMolecule, { atoms, bonds }: Drawing): string {
  const getIndex = (atomId: number): number => atoms.findIndex((atom) => atom.id === atomId) + 1;
  // A molfile's y axis points up.
  const atomLines = atoms.map(
    ({ x, y, el }) =>
      `${[x, -y, 0].map((value) => (1.5 * value).toFixed(4).padStart(10)).join('')} ${el.padEnd(3)} 0  0`,
  );
  const bondLines = bonds.map(({ a, b, order, stereo }) => {
    const isUnspecified =
      order === 2 && getAtom(molecule, a).cisReferenceId === undefined && getElement(molecule, b) !== 'O';
    return padFields(
      [getIndex(a), getIndex(b), order, isUnspecified ? MOLFILE_EITHER_DOUBLE_BOND : MOLFILE_STEREO_CODES[stereo]],
      3,
    );
  });
  const chargeLines = atoms
    .filter((atom) => atom.charge !== 0)
    .map((atom) => `M  CHG  1${padFields([getIndex(atom.id), atom.charge], 4)}`);
  const countsLine = `${padFields([atoms.length, bonds.length, 0, 0, 1, 0, 0, 0, 0, 0, 999], 3)} V2000`;
  return ['', '  Arrowise          2D', '', countsLine, ...atomLines, ...bondLines, ...chargeLines, 'M  END', ''].join(
    '\n',
  );
}

function readWithRdkit<Value>(
  input: string,
  read: (molecule: NonNullable<ReturnType<Rdkit['get_mol']>>) => Value,
): Value {
  if (!rdkit) throw new Error('loadRdkit() must resolve before RDKit is used');
  const molecule = rdkit.get_mol(input);
  if (!molecule) throw new Error(`RDKit cannot read ${input}`);
  const value = read(molecule);
  molecule.delete();
  return value;
}

export function toCanonicalSmiles(smiles: string): string {
  return readWithRdkit(smiles, (molecule) => molecule.get_smiles());
}

/** Returns the SMILES that RDKit reads from the coordinates and wedges of the drawn molecule. */
export function readDrawnSmiles(positioned: PositionedMolecule): string {
  return toCanonicalSmiles(
    readWithRdkit(writeMolfile(positioned, drawMolecule(positioned)), (molecule) => molecule.get_smiles()),
  );
}

/** Returns RDKit's CIP letters for the drawn molecule, keyed by its atom ids in ascending order, joined with a comma. */
export function readDrawnCipLetters(positioned: PositionedMolecule): Map<string, string> {
  const drawing = drawMolecule(positioned);
  const heavyAtoms = drawing.atoms.filter((atom) => atom.el !== 'H');
  const tags: Record<'CIP_atoms' | 'CIP_bonds', (number | string)[][]> = JSON.parse(
    readWithRdkit(writeMolfile(positioned, drawing), (molecule) => molecule.get_stereo_tags()),
  );
  const entries = [...tags.CIP_atoms, ...tags.CIP_bonds].map((tag): [string, string] => {
    const atomIds = tag.slice(0, -1).map((index) => heavyAtoms[Number(index)].id);
    return [atomIds.sort((first, second) => first - second).join(), String(tag[tag.length - 1])[1]];
  });
  return new Map(entries);
}
