import { memoizeByIdentity } from '../../utils/memoize';
import type { AtomId, Molecule } from './molecule';
import { readCipDescriptors } from './openChemLib';
import { getConfiguredCenterIds, getConfiguredDoubleBonds, getMirrorImage } from './stereo';
import { isChiralityCenter } from './stereogenicity';

export interface CipLabel {
  /** One atom for R, S, r and s; two for E and Z. */
  atomIds: readonly AtomId[];
  text: string;
}

export const getCipLabels = memoizeByIdentity((molecule: Molecule): CipLabel[] => {
  if (getConfiguredCenterIds(molecule).length === 0 && getConfiguredDoubleBonds(molecule).length === 0) return [];
  const { centers, doubleBonds } = readCipDescriptors(molecule);
  const mayBePseudoasymmetric = centers.some(({ atomId }) => !isChiralityCenter(molecule, atomId));
  const mirrorCenters = mayBePseudoasymmetric ? readCipDescriptors(getMirrorImage(molecule)).centers : [];
  const centerLabels = centers.map(({ atomId, letter }) => {
    // A center whose letter survives reflection is pseudoasymmetric, and is written in lower case.
    const isPseudoasymmetric = mirrorCenters.some((center) => center.atomId === atomId && center.letter === letter);
    return { atomIds: [atomId], text: isPseudoasymmetric ? letter.toLowerCase() : letter };
  });
  return [...centerLabels, ...doubleBonds.map(({ atomIds, letter }) => ({ atomIds, text: letter }))];
});
