import TEXT from '../../../../data/text/aromatic.json';
import { uniqueBy } from '../../../../utils/collections';
import { spellCount } from '../../../../utils/text';
import { getElement, getHeavyNeighborIds, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { getElementName } from '../../naming';
import type { RingSubstituent } from '../../selectivity/directingEffects';

/** Returns a noun phrase without its article, such as "nitro group" or "chlorine". */
export function nameSubstituent(molecule: Molecule, { kind, atomId }: RingSubstituent): string {
  if (kind === 'fluoro' || kind === 'halo') return getElementName(getElement(molecule, atomId));
  if (kind === 'alkyl' && getHydrogenIds(molecule, atomId).length === 3) return TEXT.substituents.methyl;
  const isMethoxy =
    kind === 'alkoxy' &&
    getHeavyNeighborIds(molecule, atomId).some((carbonId) => getHydrogenIds(molecule, carbonId).length === 3);
  return isMethoxy ? TEXT.substituents.methoxy : TEXT.substituents[kind];
}

/** Returns a phrase such as "the methyl group and the chlorine" or "the two methyl groups". */
export function listSubstituents(molecule: Molecule, substituents: readonly RingSubstituent[]): string {
  const names = substituents.map((substituent) => nameSubstituent(molecule, substituent));
  const phrases = uniqueBy(names, String).map((name) => {
    const count = names.filter((other) => other === name).length;
    return count === 1 ? `the ${name}` : `the ${spellCount(count)} ${name}s`;
  });
  const lastPhrase = phrases[phrases.length - 1];
  return phrases.length === 1 ? lastPhrase : `${phrases.slice(0, -1).join(', ')} and ${lastPhrase}`;
}
