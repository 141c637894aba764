export const MAX_HEAVY_ATOM_COUNT = 60;
export const MAX_REAGENT_COUNT = 3;
