import type { LabelId } from '../../data/glossary';
import type { Reagent } from '../../data/schemas';
import type { FunctionalGroup } from '../chemistry/groups/functionalGroup';
import type { AtomId, AtomPair, Molecule } from '../chemistry/molecule';
import type { Ring } from '../chemistry/rings';
import type { Mechanism, MechanismStep } from './mechanism/Mechanism';

/** One species of a figure. Only the fragment that holds the highlighted atoms is drawn. */
export interface Panel {
  molecule: Molecule;
  /** A highlighted hydrogen is drawn explicitly. */
  highlightedAtomIds: readonly AtomId[];
  /** Short marks beside atoms: 1°, α, δ+. */
  annotations?: readonly { atomId: AtomId; text: string }[];
  caption?: string;
}

export type Figure =
  | { kind: 'molecule'; panel: Panel }
  | { kind: 'comparison'; favored: Panel; disfavored: Panel }
  | { kind: 'resonance'; panels: readonly Panel[] }
  /** The chair of a six-membered `ring` in which `leavingBond` (ring carbon, leaving atom) is axial. */
  | { kind: 'chair'; molecule: Molecule; ring: Ring; leavingBond: AtomPair }
  /** The view along `torsion` (hydrogen, front carbon, back carbon, leaving atom), with its outer atoms anti. */
  | { kind: 'newman'; molecule: Molecule; torsion: readonly [AtomId, AtomId, AtomId, AtomId] };

export interface Factor {
  question: string;
  conclusion: string;
  reason: string;
  figure: Figure;
}

export interface Explanation {
  summary: string;
  factors: readonly Factor[];
  /** The engine adds the labels that follow from the products alone, such as racemic, meso, R/S and E/Z. */
  labelIds: readonly LabelId[];
}

export interface TrapCandidate {
  title: string;
  reason: string;
  occurrence: 'minor' | 'not_formed';
  /** The pathway that lost, or its stereoisomers. An empty list drops the trap. */
  source: Mechanism | readonly Molecule[];
  /** A reagent that should make this trap the major product. The engine keeps it only if that prediction agrees. */
  alternativeReagentId?: string;
  /** Marks an answer that is part of the major product, such as one enantiomer of a racemate. */
  isIncompleteAnswer?: boolean;
}

export interface TransformContext {
  /** The reactant. It holds several fragments when an earlier pass of the same reagent has cleaved it. */
  molecule: Molecule;
  reagent: Reagent;
  /** The groups that match the patterns of this transform's reactions. Never empty. */
  sites: readonly FunctionalGroup[];
  /** Every group of the reactant. */
  groups: readonly FunctionalGroup[];
  /** Returns another reagent's major products on `reactant` (default: `molecule`), or an empty list. For traps only. */
  predictWith: (reagentId: string, reactant?: Molecule) => readonly Molecule[];
}

/** The transform answers for all of its sites: each one has reacted, lost a comparison, or is left to a later pass. */
export interface ReactedResult {
  status: 'reacted';
  reactionId: string;
  /** Several mechanisms state a true tie, which is shown as a mixture. */
  mechanisms: readonly Mechanism[];
  /**
   * The groups that this reaction consumes or outpaces besides its sites. A claimed group needs no tolerance and is left
   * alone by later passes. Another transform is overridden only if all of its sites are claimed, shared sites included.
   */
  claimedGroups?: readonly FunctionalGroup[];
  /**
   * `once` (default) uses one equivalent. `everyGroup` repeats the reagent on the reactant's remaining groups.
   * `exhaustive` also repeats it on the groups that this pass has formed.
   */
  extent?: 'once' | 'everyGroup' | 'exhaustive';
  /** The fragments that hold these atoms are degraded further, so they are neither products nor byproducts. */
  discardedAtomIds?: readonly AtomId[];
  /** The fragments that hold these atoms come from a second molecule of the reactant, so they are products too. */
  retainedAtomIds?: readonly AtomId[];
  explain: () => Explanation;
  /** Most tempting first. The engine drops duplicates and answers that equal the product. */
  findTraps: () => readonly TrapCandidate[];
}

export type TransformResult =
  | ReactedResult
  /** A rule establishes that none of the sites reacts. */
  | { status: 'inert'; reason: string }
  /** Something may happen at the sites that the rules do not cover. */
  | { status: 'unsupported' }
  /** The transform's situation is absent, so the sites are left to other transforms and the reagent's tolerances. */
  | { status: 'not_applicable' };

export type Transform = (context: TransformContext) => TransformResult;

export interface Trap {
  title: string;
  reason: string;
  occurrence: TrapCandidate['occurrence'];
  products: readonly Molecule[];
  /** The mechanism of the pathway that lost; empty for a misconception. */
  steps: readonly MechanismStep[];
  /** Replaces the reagent of this trap's stage. */
  alternativeReagentId?: string;
  /** The library reaction that a student who picked this trap should drill. */
  reactionId: string;
  isIncompleteAnswer: boolean;
}

/** The outcome of one reagent of a sequence. */
export interface Stage extends Explanation {
  reagentId: string;
  /** One per pass, without repeats. Empty for a workup that changes nothing. */
  reactionIds: readonly string[];
  reactants: readonly Molecule[];
  /** Every stereoisomer and fragment of the major product. */
  products: readonly Molecule[];
  byproducts: readonly Molecule[];
  steps: readonly MechanismStep[];
  traps: readonly Trap[];
}

export type UnsupportedCause =
  { kind: 'no_reaction'; reason: string } | { kind: 'outside_rules' } | { kind: 'too_many_stereoisomers' };

export type PredictionResult =
  | { status: 'matched'; stages: readonly Stage[] }
  | { status: 'unsupported'; reagentIndex: number; cause: UnsupportedCause };
