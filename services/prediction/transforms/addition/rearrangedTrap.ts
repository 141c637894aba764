import type { TextValues } from '../../../../utils/text';
import { hasSameConstitution } from '../../../chemistry/isomorphism';
import { buildTrap } from '../../explanation';
import type { TransformContext, TrapCandidate } from '../../types';
import { sketchAddition } from './electrophile';
import { getOrientations } from './orientation';

interface RearrangedTrap {
  text: Pick<TrapCandidate, 'title' | 'reason'>;
  values?: TextValues;
  /** The acid that adds the same atoms through a free cation. */
  reagentId: string;
  /** The substituent that this acid adds. */
  smiles: string;
}

/** Offers the product of the free-cation reaction where, and only where, that cation rearranges. */
export function findRearrangedTraps(
  { molecule, sites, predictWith }: TransformContext,
  { text, values = {}, reagentId, smiles }: RearrangedTrap,
): TrapCandidate[] {
  if (sites.length > 1) return [];
  const directAdducts = getOrientations(sites[0]).map(
    (orientation) => sketchAddition(molecule, orientation, { center: smiles })[0],
  );
  const source = predictWith(reagentId).filter(
    (product) =>
      product.atoms.length === directAdducts[0].atoms.length &&
      !directAdducts.some((adduct) => hasSameConstitution(adduct, product)),
  );
  return [buildTrap(text, values, { source, occurrence: 'not_formed', alternativeReagentId: reagentId })];
}
