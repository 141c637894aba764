import TEXT from '../../../../data/text/aromatic.json';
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
