import { removeDuplicateMolecules } from '../../../chemistry/isomorphism';
import type { Molecule } from '../../../chemistry/molecule';
import { type Rewrite, rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { removeRedundantStereo } from '../../../chemistry/stereogenicity';
import { buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { removeReagentFragments } from '../../products';
import type { TransformContext, TrapCandidate } from '../../types';

export type TrapText = Pick<TrapCandidate, 'title' | 'reason'>;

/** Returns the distinct stereoisomers that `mechanism` ends in, without spent reagents. */
export function getProducts(mechanism: Mechanism, reactant: Molecule): Molecule[] {
  return removeDuplicateMolecules(
    mechanism.isomers.map((isomer) => removeRedundantStereo(removeReagentFragments(isomer, reactant))),
  );
}

/** The trap of confusing the reagent with `reagentId`. It is dropped where that reagent gives no product. */
export function buildReagentTrap({ predictWith }: TransformContext, text: TrapText, reagentId: string): TrapCandidate {
  return buildTrap(
    text,
    {},
    { source: predictWith(reagentId), occurrence: 'not_formed', alternativeReagentId: reagentId },
  );
}

/** The trap that a student draws by editing each of `molecules`. */
export function buildRewriteTrap(text: TrapText, molecules: readonly Molecule[], rewrite: Rewrite): TrapCandidate {
  const source = molecules.flatMap((molecule) => rewriteMolecule(molecule, rewrite));
  return buildTrap(text, {}, { source, occurrence: 'not_formed' });
}
