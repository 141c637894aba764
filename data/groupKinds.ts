/**
 * The substructures that reaction patterns and reagent tolerances are written in, with the name that a student reads.
 * Each comment gives the order of `FunctionalGroup.atomIds`.
 */
export const GROUP_NAMES = {
  /** Every sp³ carbon that has a hydrogen. One group per molecule, tolerated by every reagent. */
  alkane: 'alkane',
  /** [C, C] of a C=C that is isolated or next to an arene. */
  alkene: 'alkene',
  /** [C, C] of each C=C of a conjugated diene or polyene. */
  conjugatedAlkene: 'conjugated diene',
  /** [α C, β C, acceptor C or N] of a C=C conjugated with C=O, C≡N or NO₂. */
  michaelAcceptor: 'conjugated alkene',
  /** [α C, C bearing O, O] */
  enol: 'enol',
  /** [α C, C bearing O, O], enol esters included. */
  enolEther: 'enol ether',
  /** [α C, C bearing N, N] */
  enamine: 'enamine',
  /** [C, C] */
  internalAlkyne: 'alkyne',
  /** [inner C, C bearing H] */
  terminalAlkyne: 'terminal alkyne',
  /** The six carbons in ring order. */
  arene: 'aromatic ring',
  /** The ring atoms in ring order. */
  heteroarene: 'heteroaromatic ring',
  /** [sp³ C, Cl, Br or I] */
  alkylHalide: 'alkyl halide',
  /** [sp³ C, F] */
  alkylFluoride: 'alkyl fluoride',
  /** [C, halogen] */
  arylHalide: 'aryl halide',
  /** [C, halogen]. The C=C is a group of its own. */
  vinylHalide: 'vinyl halide',
  /** [sp³ C, O, S] of a tosylate or mesylate. The tosyl ring is no group of its own. */
  sulfonate: 'sulfonate ester',
  /** [S, O bearing H] */
  sulfonicAcid: 'sulfonic acid',
  /** [C, O] */
  alcohol: 'alcohol',
  /** [C, O] */
  phenol: 'phenol',
  /** [C, O, C] */
  ether: 'ether',
  /** [aromatic C, O, C] */
  arylEther: 'aryl ether',
  /** [C, O, C] */
  epoxide: 'epoxide',
  /** [C, O, C] of a four-membered ring. */
  oxetane: 'oxetane',
  /** [C, O, O] */
  acetal: 'acetal',
  /** [C, O bearing H, O] */
  hemiacetal: 'hemiacetal',
  /** [C, S] */
  thiol: 'thiol',
  /** [C, S, C] */
  sulfide: 'sulfide',
  /** [N, ...C] of a primary or secondary alkyl amine. */
  amine: 'amine',
  /** [N, C, C, C] */
  tertiaryAmine: 'tertiary amine',
  /** [N, aromatic C, ...C] of any aniline. */
  arylAmine: 'aryl amine',
  /** [N, C, C, C, C] */
  ammonium: 'quaternary ammonium salt',
  /** [C, N] */
  imine: 'imine',
  /** [C, N] */
  nitrile: 'nitrile',
  /** [C, N, doubly bonded O, O⁻] */
  nitro: 'nitro group',
  /** [C, N, N, N] */
  azide: 'azide',
  /** [aromatic C, N⁺, N] */
  diazonium: 'diazonium salt',
  /** [C, O] */
  aldehyde: 'aldehyde',
  /** [C, O] */
  ketone: 'ketone',
  /** [C, doubly bonded O, O bearing H] */
  carboxylicAcid: 'carboxylic acid',
  /** [C, doubly bonded O, O] */
  ester: 'ester',
  /** [C, O, N] */
  amide: 'amide',
  /** [C, O, halogen] */
  acidHalide: 'acid halide',
  /** [C, doubly bonded O, bridging O, C, doubly bonded O] */
  anhydride: 'anhydride',
  /** [C, O, N, C, O] of a cyclic imide. */
  imide: 'imide',
  /** [C, O⁻] */
  alkoxide: 'alkoxide',
  /** [C, O⁻] */
  phenoxide: 'phenoxide',
  /** [C, S⁻] */
  thiolate: 'thiolate',
  /** [C, doubly bonded O, O⁻] */
  carboxylate: 'carboxylate',
  /** [C, O, N⁻, C, O] of a cyclic imide. */
  imideAnion: 'imide anion',
  /** [inner C, C⁻] */
  acetylide: 'acetylide',
  /** [α C, carbonyl or nitrile C, O or N], with the charge on either the α carbon or the oxygen. */
  enolate: 'enolate',
  /** [C, Mg, halogen] */
  grignard: 'Grignard reagent',
  /** The atoms that no other kind accounts for. No reagent tolerates them. */
  unclassified: 'unusual group',
} as const;

export type GroupKind = keyof typeof GROUP_NAMES;
