import { z } from 'zod';

import { GROUP_NAMES, type GroupKind } from './groupKinds';
import { REACTION_TYPES } from './reactionTypes';

// Tests validate the bundled JSON against these schemas. The app imports only the types, so launch parses nothing.

const text = z.string().min(1);
const groupKindSchema = z.enum(Object.keys(GROUP_NAMES) as GroupKind[]);

const speciesSchema = z.strictObject({
  /** The first atom is the reactive one. For an acid, it carries the acidic hydrogen. */
  smiles: text,
  /** As it reads in the middle of a sentence. */
  name: text,
});

export const reagentSchema = z.strictObject({
  id: text,
  label: text,
  /** The text above and below a reaction arrow. */
  scheme: z.array(text).min(1).max(2),
  description: text,
  aliases: z.array(text),
  role: z.enum(['base', 'acid', 'nucleophile', 'oxidant', 'reductant', 'electrophile', 'catalyst', 'solvent']),
  traits: z.array(
    z.enum([
      'strongBase',
      'bulky',
      'strongNucleophile',
      'protic',
      'acidic',
      'heated',
      'cold',
      'excess',
      /** Stops at the aldehyde, alkene or monoadduct where a stronger reagent of the family continues. */
      'mild',
      /** H₂O or H₃O⁺ after this reagent is its workup. */
      'needsWorkup',
      /** H₂O and H₃O⁺. */
      'workup',
    ]),
  ),
  species: z.partialRecord(z.enum(['nucleophile', 'electrophile', 'acid', 'base', 'solvent']), speciesSchema),
  /** Groups that do not react. A molecule with only these gives "no reaction". */
  inertGroups: z.array(groupKindSchema),
  /** Groups that survive while another group reacts, but whose fate on their own the rules do not establish. */
  toleratedGroups: z.array(groupKindSchema),
  /**
   * Why nothing happens, by inert group in order of relevance. `default` applies when none of those is
   * present; without it, such a molecule is unsupported.
   */
  noReactionReasons: z.partialRecord(groupKindSchema, text).and(z.object({ default: text.optional() })),
});

export const reactionSchema = z.strictObject({
  id: text,
  name: text,
  type: z.enum(REACTION_TYPES),
  /** Each of these reagents runs the reaction on its own. */
  reagentIds: z.array(text).min(1),
  conditions: text,
  /** The reactant must hold one of these substructures. */
  reactantPattern: z.array(groupKindSchema).min(1),
  /** Other groups that the transform receives as sites, to rule on their exceptions. They do not make the reagent applicable. */
  inspectedGroups: z.array(groupKindSchema).optional(),
  productTransform: text,
  /** Whether the reaction also runs when its reagent is only the workup of the previous step. */
  occursInWorkup: z.boolean().optional(),
  testedPoint: text,
  courseOrder: z.number().int(),
  isOnMcatOutline: z.boolean(),
  free: z.boolean(),
  examples: z
    .array(
      z.strictObject({
        reactant: text,
        /** The last reagent runs this reaction. Earlier ones prepare a reactive intermediate. */
        reagentIds: z.array(text).min(1).max(3),
        /** Every stereoisomer and fragment of the major product. */
        products: z.array(text).min(1),
      }),
    )
    .length(3),
});

const roleListSchema = z.array(text).min(1).max(2);

export const stepTemplateSchema = z.strictObject({
  kind: z.enum([
    'nucleophilic_attack',
    'leaving_group_departure',
    'proton_transfer',
    'pi_bond_formation',
    'carbocation_rearrangement',
    'electrophilic_attack',
    'migration',
    'concerted',
    'radical',
    'electron_transfer',
    'metal_mediated',
    'stage',
  ]),
  /** What happens, in a few words that do not reveal the step's position. */
  title: text,
  caption: text,
  /** Why the step cannot come earlier. Ordering Practice shows it when the step is positioned too soon. */
  hint: text,
  /**
   * In the order of electron flow. One role is an atom's unshared electrons; two roles are the bond between those atoms,
   * existing or forming.
   */
  arrows: z.array(z.strictObject({ from: roleListSchema, to: roleListSchema, isFishhook: z.boolean().optional() })),
  /** The roles whose configuration inverts. Every other stereocenter is retained. */
  invertedRoles: z.array(text).optional(),
  /** For a stage that courses teach without arrows. */
  bondChanges: z.array(z.strictObject({ roles: z.array(text).length(2), delta: z.number().int() })).optional(),
  chargeChanges: z.array(z.strictObject({ role: text, delta: z.number().int() })).optional(),
});

export const glossaryEntrySchema = z.strictObject({ term: text, definition: text });

export type Species = z.infer<typeof speciesSchema>;
export type Reagent = z.infer<typeof reagentSchema>;
export type ReagentRole = Reagent['role'];
export type ReagentTrait = Reagent['traits'][number];
export type Reaction = z.infer<typeof reactionSchema>;
export type ReactionType = Reaction['type'];
export type ReactionExample = Reaction['examples'][number];
export type StepTemplate = z.infer<typeof stepTemplateSchema>;
export type StepKind = StepTemplate['kind'];
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;
