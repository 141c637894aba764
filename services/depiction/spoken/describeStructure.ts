import { sortBy, uniqueBy } from '../../../utils/collections';
import { getCipLabels } from '../../chemistry/cipLabels';
import { rankSubstituents } from '../../chemistry/cipPriority';
import { type AtomId, getAtom, getElement, getNeighborIds, type Molecule } from '../../chemistry/molecule';
import { getAromaticRings, getRings, isAromatic, type Ring } from '../../chemistry/rings';
import { getRingFace } from '../../chemistry/stereo';
import { numberSkeleton, type Skeleton, type SkeletonPart } from './numberSkeleton';

interface NumberedMolecule {
  molecule: Molecule;
  /** In locant order. */
  numberedIds: readonly AtomId[];
}

function getLocant({ numberedIds }: NumberedMolecule, atomId: AtomId): number {
  return numberedIds.indexOf(atomId) + 1;
}

function findCipLetter(molecule: Molecule, atomIds: readonly AtomId[]): string | undefined {
  return getCipLabels(molecule).find(
    (label) => label.atomIds.length === atomIds.length && atomIds.every((atomId) => label.atomIds.includes(atomId)),
  )?.text;
}

function describePart(numbered: NumberedMolecule, { kind, atomIds, anchorIds }: SkeletonPart): string {
  const { molecule } = numbered;
  const unit = atomIds.every((atomId) => getElement(molecule, atomId) === 'C') ? 'carbon' : 'atom';
  const aromaticity = kind !== 'chain' && atomIds.every((atomId) => isAromatic(molecule, atomId)) ? 'aromatic ' : '';
  const name = `${atomIds.length}-${unit} ${aromaticity}${kind}`;
  if (anchorIds.length === 0) return name;
  const anchors = anchorIds.map((atomId) => getLocant(numbered, atomId)).join(' and ');
  return `${name} at ${anchors} numbered from ${getLocant(numbered, atomIds[0])}`;
}

function describeMultipleBonds(numbered: NumberedMolecule, atomId: AtomId): string[] {
  const { molecule } = numbered;
  const locant = getLocant(numbered, atomId);
  const bonds = getAtom(molecule, atomId).bonds.filter(
    ({ neighborId, order }) =>
      order > 1 &&
      getLocant(numbered, neighborId) > locant &&
      !getAromaticRings(molecule).some((ring) => ring.includes(atomId) && ring.includes(neighborId)),
  );
  return sortBy(bonds, ({ neighborId }) => getLocant(numbered, neighborId)).map(({ neighborId, order }) => {
    const letter = findCipLetter(molecule, [atomId, neighborId]);
    const name = `${letter ? `${letter} ` : ''}${order === 2 ? 'double' : 'triple'} bond`;
    return `${name} from ${locant} to ${getLocant(numbered, neighborId)}`;
  });
}

function describeAtom(numbered: NumberedMolecule, atomId: AtomId, { substituents }: Skeleton): string[] {
  const { element, charge } = getAtom(numbered.molecule, atomId);
  const locant = getLocant(numbered, atomId);
  const features = [
    ...(element === 'C' ? [] : [element]),
    ...(charge === 0 ? [] : [charge > 0 ? 'positive charge' : 'negative charge']),
    ...substituents.filter((substituent) => substituent.atomId === atomId).map(({ name }) => name),
  ];
  const letter = findCipLetter(numbered.molecule, [atomId]);
  return [
    ...(features.length > 0 ? [`${features.join(' and ')} at ${locant}`] : []),
    ...(letter ? [`${locant} is ${letter}`] : []),
    ...describeMultipleBonds(numbered, atomId),
  ];
}

/** Compares the substituents of highest priority. Three or more centers that all have a CIP letter need no more words. */
function describeRingFaces(numbered: NumberedMolecule, ring: Ring): string[] {
  const { molecule, numberedIds } = numbered;
  const centers = numberedIds
    .filter((atomId) => ring.includes(atomId) && getAtom(molecule, atomId).configuration)
    .flatMap((atomId) => {
      const outerIds = getNeighborIds(molecule, atomId).filter((neighborId) => !ring.includes(neighborId));
      const rankedIds = rankSubstituents(molecule, atomId, outerIds);
      return rankedIds ? [{ atomId, face: getRingFace(molecule, ring, [atomId, rankedIds[0]]) }] : [];
    });
  if (centers.length > 2 && centers.every(({ atomId }) => findCipLetter(molecule, [atomId]))) return [];
  return centers.slice(1).map(({ atomId, face }) => {
    const relation = face === centers[0].face ? 'cis' : 'trans';
    return `${getLocant(numbered, centers[0].atomId)} and ${getLocant(numbered, atomId)} ${relation}`;
  });
}

/** Says what is where in a connected molecule with a heavy atom, so that isomers sound different. */
export function describeStructure(molecule: Molecule): string {
  const skeleton = numberSkeleton(molecule);
  const numbered = { molecule, numberedIds: skeleton.parts.flatMap(({ atomIds }) => atomIds) };
  const ringFaces = getRings(molecule).flatMap((ring) => describeRingFaces(numbered, ring));
  return [
    ...skeleton.parts.flatMap((part) => [
      describePart(numbered, part),
      ...part.atomIds.flatMap((atomId) => describeAtom(numbered, atomId, skeleton)),
    ]),
    ...uniqueBy(ringFaces, String).sort(),
  ].join(', ');
}
