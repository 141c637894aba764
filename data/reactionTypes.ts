export const REACTION_TYPES = ['substitution', 'elimination', 'addition', 'carbonyl', 'aromatic', 'redox'] as const;
