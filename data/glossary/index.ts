import type { GlossaryEntry } from '../schemas';
import addition from './addition.json';
import anion from './anion.json';
import aromatic from './aromatic.json';
import carbonyl from './carbonyl.json';
import common from './common.json';
import enolate from './enolate.json';
import epoxide from './epoxide.json';
import oxidation from './oxidation.json';
import radical from './radical.json';
import reduction from './reduction.json';
import substitutionElimination from './substitutionElimination.json';

export const GLOSSARY = {
  ...common,
  ...substitutionElimination,
  ...addition,
  ...radical,
  ...epoxide,
  ...anion,
  ...carbonyl,
  ...enolate,
  ...aromatic,
  ...oxidation,
  ...reduction,
} satisfies Record<string, GlossaryEntry>;

export type LabelId = keyof typeof GLOSSARY;
