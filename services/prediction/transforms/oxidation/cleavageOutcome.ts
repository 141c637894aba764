import TEXT from '../../../../data/text/oxidationCleavage.json';
import type { AtomPair, Molecule } from '../../../chemistry/molecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { getCarbonDegree } from '../../naming';
import type { Factor } from '../../types';

/** What a carbon of the broken bond becomes, indexed by the number of carbons that stay attached to it. */
export type CarbonFates = readonly { mark: string; sentence: string }[];

/** Explains what each carbon of `bonds` becomes and, for a single bond, how many molecules the cleavage leaves. */
export function explainCleavage(
  molecule: Molecule,
  bonds: readonly AtomPair[],
  { fates, cause }: { fates: CarbonFates; cause: string },
): Factor[] {
  const indexes = bonds.flat().map((carbonId) => getCarbonDegree(molecule, carbonId) - 1);
  const presentFates = fates.filter((_fate, index) => indexes.includes(index));
  const values = {
    conclusion: presentFates.map((fate) => fate.mark).join(presentFates.length > 2 ? ', ' : ' and '),
    reason: [cause, ...presentFates.map((fate) => fate.sentence)].join(' '),
  };
  const factors = [buildFactor(TEXT.fateFactor, values, buildMoleculeFigure(molecule, bonds.flat()))];
  if (bonds.length > 1) return factors;
  const [bond] = bonds;
  const ring = findSmallestRing(molecule, bond);
  if (ring) factors.push(buildFactor(TEXT.ringFactor, {}, buildMoleculeFigure(molecule, ring)));
  else if (areEquivalentAtoms(molecule, ...bond))
    factors.push(buildFactor(TEXT.symmetryFactor, {}, buildMoleculeFigure(molecule, bond)));
  return factors;
}
