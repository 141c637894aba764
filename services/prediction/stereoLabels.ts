import type { LabelId } from '../../data/glossary';
import { getCipLabels } from '../chemistry/cipLabels';
import { hasSameConstitution, isSameMolecule } from '../chemistry/isomorphism';
import { getHeavyNeighborIds, type Molecule } from '../chemistry/molecule';
import { findSmallestRing } from '../chemistry/rings';
import { getConfiguredCenterIds, getMirrorImage, getRingFace } from '../chemistry/stereo';
import { hasUnspecifiedStereo, isChiralityCenter } from '../chemistry/stereogenicity';

function getChiralityLabelId(isomers: readonly Molecule[]): LabelId {
  const [first] = isomers;
  if (isomers.some(hasUnspecifiedStereo)) return 'stereoNotSpecified';
  const mirrorImage = getMirrorImage(first);
  if (isomers.length > 1)
    return isomers.length === 2 && isSameMolecule(mirrorImage, isomers[1]) ? 'racemic' : 'diastereomers';
  if (!isSameMolecule(first, mirrorImage)) return 'singleEnantiomer';
  return getConfiguredCenterIds(first).some((centerId) => isChiralityCenter(first, centerId)) ? 'meso' : 'achiral';
}

/** Returns cis or trans for a ring whose only two stereocenters each carry one substituent. */
function findRingRelation(molecule: Molecule): 'cis' | 'trans' | undefined {
  const centerIds = getConfiguredCenterIds(molecule);
  const ring = centerIds.length === 2 ? findSmallestRing(molecule, centerIds) : undefined;
  if (!ring) return undefined;
  const substituentIds = centerIds.map((centerId) =>
    getHeavyNeighborIds(molecule, centerId).filter((atomId) => !ring.includes(atomId)),
  );
  if (substituentIds.some((atomIds) => atomIds.length !== 1)) return undefined;
  const [firstFace, secondFace] = centerIds.map((centerId, index) =>
    getRingFace(molecule, ring, [centerId, substituentIds[index][0]]),
  );
  return firstFace === secondFace ? 'cis' : 'trans';
}

/** Returns the labels that follow from the products alone. They describe the stereoisomers of the first product. */
export function getStereoLabelIds(products: readonly Molecule[]): LabelId[] {
  const isomers = products.filter((product) => hasSameConstitution(product, products[0]));
  const [ringRelation, ...otherRelations] = isomers.map(findRingRelation);
  const cipLabels = products.flatMap(getCipLabels);
  const labelIds: LabelId[] = [];
  if (ringRelation && otherRelations.every((relation) => relation === ringRelation)) labelIds.push(ringRelation);
  const chiralityLabelId = getChiralityLabelId(isomers);
  if (isomers.length === products.length || chiralityLabelId === 'stereoNotSpecified') labelIds.push(chiralityLabelId);
  if (cipLabels.some((label) => label.atomIds.length === 1)) labelIds.push('rs');
  if (cipLabels.some((label) => label.atomIds.length === 2)) labelIds.push('ez');
  return labelIds;
}
