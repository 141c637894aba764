import type { StepKind, StepTemplate } from '../../../data/schemas';
import { uniqueBy } from '../../../utils/collections';
import { fillText, type TextValues } from '../../../utils/text';
import { applyChange, enumerateNewStereoisomers } from '../../chemistry/bondChanges';
import { appendMolecule, type AtomId, getHeavyAtoms, type Molecule } from '../../chemistry/molecule';
import { parseBundledSmiles } from '../../chemistry/openChemLib';
import { invertCenters } from '../../chemistry/stereo';
import { applyArrows, type Arrow } from './applyArrows';

export interface MechanismStep {
  kind: StepKind;
  title: string;
  caption: string;
  hint: string;
  /** Empty for a stage that courses teach without arrows. */
  arrows: readonly Arrow[];
  /** The atoms that the step involves. Their fragments are the ones to draw. */
  atomIds: readonly AtomId[];
  /** Every species added so far, spectators included. Both hold the same atoms. */
  before: Molecule;
  after: Molecule;
  /** Marks this step and the next as equivalent proton transfers, valid in either order. */
  isSwappableWithNext: boolean;
}

/** A step template as TypeScript infers it from JSON, in which `kind` is a plain string. */
export type StepTemplateJson = Omit<StepTemplate, 'kind'> & { kind: string };

export type Roles = Readonly<Record<string, AtomId>>;

interface StereoPath {
  molecule: Molecule;
  steps: readonly MechanismStep[];
}

function getRoleAtomId(roles: Roles, role: string): AtomId {
  if (roles[role] === undefined) throw new RangeError(`roles.${role} is not bound; bound roles: ${Object.keys(roles)}`);
  return roles[role];
}

function getStereoKey({ molecule }: StereoPath): string {
  return molecule.atoms
    .filter((atom) => atom.configuration || atom.cisReferenceId !== undefined)
    .map((atom) => `${atom.id}:${atom.configuration ?? atom.cisReferenceId}`)
    .join(';');
}

/**
 * Records the steps of one pathway. It follows all stereoisomers at once: a step that creates a stereocenter or a C=C
 * continues with both configurations, and `retainIsomers` removes those that the mechanism's geometry forbids.
 */
export class Mechanism {
  private paths: readonly StereoPath[];

  constructor(reactant: Molecule) {
    this.paths = [{ molecule: reactant, steps: [] }];
  }

  /** The current species. All isomers share its constitution and atom ids. */
  get molecule(): Molecule {
    return this.paths[0].molecule;
  }

  get isomers(): Molecule[] {
    return this.paths.map((path) => path.molecule);
  }

  /** The steps that lead to `molecule`. */
  get steps(): readonly MechanismStep[] {
    return this.paths[0].steps;
  }

  clone(): Mechanism {
    const copy = new Mechanism(this.molecule);
    copy.paths = this.paths;
    return copy;
  }

  /** Adds a reagent molecule and returns the ids of its heavy atoms in SMILES order. */
  addSpecies(smiles: string): AtomId[] {
    const species = parseBundledSmiles(smiles);
    const offset = this.addMolecule(species);
    const heavyAtoms = getHeavyAtoms(species);
    return (heavyAtoms.length > 0 ? heavyAtoms : species.atoms).map((atom) => atom.id + offset);
  }

  /** Adds a copy of `added` and returns the offset between its atom ids and those of the copy. */
  addMolecule(added: Molecule): number {
    const offset = this.molecule.nextAtomId;
    this.paths = this.paths.map((path) => ({ ...path, molecule: appendMolecule(path.molecule, added) }));
    return offset;
  }

  /** Binds the template's roles to atoms, applies it, and fills its text from `textValues`. */
  applyStep(template: StepTemplateJson, roles: Roles, textValues: TextValues = {}): void {
    const bindRoles = (names: readonly string[]): AtomId[] => names.map((role) => getRoleAtomId(roles, role));
    const arrows = template.arrows.map(({ from, to, isFishhook }): Arrow => ({
      from: bindRoles(from),
      to: bindRoles(to),
      electronCount: isFishhook ? 1 : 2,
    }));
    const listedChange = {
      bondChanges: (template.bondChanges ?? []).map(({ roles: [first, second], delta }) => ({
        atomIds: [getRoleAtomId(roles, first), getRoleAtomId(roles, second)] as const,
        delta,
      })),
      chargeChanges: (template.chargeChanges ?? []).map(({ role, delta }) => ({
        atomId: getRoleAtomId(roles, role),
        delta,
      })),
    };
    const description = {
      kind: template.kind as StepKind,
      title: fillText(template.title, textValues),
      caption: fillText(template.caption, textValues).trim(),
      hint: fillText(template.hint, textValues),
      arrows,
      atomIds: Object.values(roles),
      isSwappableWithNext: false,
    };
    const paths = this.paths.flatMap(({ molecule: before, steps }) => {
      const changed = arrows.length > 0 ? applyArrows(before, arrows) : applyChange(before, listedChange);
      const isomers = enumerateNewStereoisomers(
        before,
        invertCenters(changed, bindRoles(template.invertedRoles ?? [])),
      );
      return isomers.map((after) => ({ molecule: after, steps: [...steps, { ...description, before, after }] }));
    });
    this.paths = paths.length > 1 ? uniqueBy(paths, getStereoKey) : paths;
  }

  /** Keeps the isomers that `isAllowed` accepts. `before` is the isomer's species ahead of the last step. */
  retainIsomers(isAllowed: (after: Molecule, before: Molecule) => boolean): void {
    const paths = this.paths.filter(({ molecule, steps }) => isAllowed(molecule, steps[steps.length - 1].before));
    if (paths.length === 0) throw new RangeError(`isAllowed rejected all ${this.paths.length} isomers`);
    this.paths = paths;
  }

  /** Marks the last two steps as equivalent proton transfers. */
  allowSwappingLastSteps(): void {
    this.paths = this.paths.map(({ molecule, steps }) => ({
      molecule,
      steps: steps.map((step, index) => (index === steps.length - 2 ? { ...step, isSwappableWithNext: true } : step)),
    }));
  }
}
