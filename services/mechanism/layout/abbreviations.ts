import { getFormula } from '../../chemistry/formula';
import {
  type AtomId,
  createMolecule,
  getAtom,
  getConnectedAtomIds,
  getElement,
  getHeavyAtoms,
  getHeavyNeighborIds,
  hasAtom,
  isCarbonylCarbon,
  type Molecule,
} from '../../chemistry/molecule';
import { isAromatic } from '../../chemistry/rings';
import type { MechanismStep } from '../../prediction/mechanism/Mechanism';
import { findActiveAtomIds } from './stepChanges';

interface Branch {
  molecule: Molecule;
  parentId: AtomId;
  rootId: AtomId;
  isParentActive: boolean;
  isInSubstrate: boolean;
}

const hasParent = ({ molecule, parentId }: Branch, element: string): boolean =>
  getElement(molecule, parentId) === element;
const isAryl = ({ molecule, rootId }: Branch): boolean => isAromatic(molecule, rootId);
const isLeavingSulfonyl = (branch: Branch): boolean => hasParent(branch, 'O') && branch.isParentActive;

/** The bulky parts of reagents that a textbook writes as a symbol. */
const ABBREVIATIONS: readonly { symbol: string; formula: string; isMatch: (branch: Branch) => boolean }[] = [
  { symbol: 'Ts', formula: 'C₇H₇O₂S', isMatch: isLeavingSulfonyl },
  { symbol: 'Ms', formula: 'CH₃O₂S', isMatch: isLeavingSulfonyl },
  { symbol: 'Ph', formula: 'C₆H₅', isMatch: (branch) => isAryl(branch) && hasParent(branch, 'P') },
  {
    symbol: 'Ar',
    formula: 'C₇H₇',
    isMatch: (branch) => isAryl(branch) && hasParent(branch, 'S') && !branch.isInSubstrate,
  },
  {
    symbol: 'Ar',
    formula: 'C₆H₄Cl',
    isMatch: (branch) => isAryl(branch) && isCarbonylCarbon(branch.molecule, branch.parentId) && !branch.isInSubstrate,
  },
];

interface Abbreviation {
  symbol: string;
  parentId: AtomId;
  /** The root comes first. */
  atomIds: readonly AtomId[];
}

function findAbbreviations(step: MechanismStep, substrate: Molecule): Abbreviation[] {
  const { before: molecule } = step;
  const activeAtomIds = findActiveAtomIds(step);
  const found = getHeavyAtoms(molecule).flatMap(({ id: parentId }) =>
    getHeavyNeighborIds(molecule, parentId).flatMap((rootId) => {
      const branch = {
        molecule,
        parentId,
        rootId,
        isParentActive: activeAtomIds.includes(parentId),
        isInSubstrate: hasAtom(substrate, rootId),
      };
      const matches = ABBREVIATIONS.filter(({ isMatch }) => isMatch(branch));
      const atomIds = matches.length > 0 ? getConnectedAtomIds(molecule, rootId, parentId) : [];
      if (atomIds.length === 0 || atomIds.some((atomId) => activeAtomIds.includes(atomId))) return [];
      const formula = getFormula(createMolecule(atomIds.map((atomId) => getAtom(molecule, atomId))));
      return matches.filter((match) => match.formula === formula).map(({ symbol }) => ({ symbol, parentId, atomIds }));
    }),
  );
  return found.filter(({ parentId }) => !found.some(({ atomIds }) => atomIds.includes(parentId)));
}

function abbreviateGroup(
  molecule: Molecule,
  { symbol, parentId, atomIds: [rootId, ...hiddenIds] }: Abbreviation,
): Molecule {
  const atoms = molecule.atoms
    .filter(({ id }) => !hiddenIds.includes(id))
    .map((atom) =>
      atom.id === rootId
        ? { id: rootId, element: symbol, charge: 0, bonds: [{ neighborId: parentId, order: 1 }] }
        : atom,
    );
  return createMolecule(atoms, molecule.nextAtomId);
}

/** Replaces each bulky group that the step does not touch with one pseudo-atom, such as Ph or Ts. For drawing only. */
export function abbreviateStep(step: MechanismStep, substrate: Molecule): MechanismStep {
  const abbreviations = findAbbreviations(step, substrate);
  return {
    ...step,
    before: abbreviations.reduce(abbreviateGroup, step.before),
    after: abbreviations.reduce(abbreviateGroup, step.after),
  };
}
