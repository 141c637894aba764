import { maxBy } from '../../../utils/collections';
import { type AtomId, type AtomPair, getSubstituentIds, type Molecule } from '../../chemistry/molecule';
import { areCis, type Attachment, getAdditionMode } from '../../chemistry/stereo';
import { getSubstituentBulk } from '../selectivity/sterics';
import type { Mechanism } from './Mechanism';

/** Keeps the isomers in which the two attached atoms have added `mode` across the C=C of `alkene`. */
export function retainAddition(
  mechanism: Mechanism,
  alkene: Molecule,
  { mode, attachments }: { mode: 'syn' | 'anti'; attachments: readonly [Attachment, Attachment] },
): void {
  mechanism.retainIsomers((adduct) => (getAdditionMode(alkene, adduct, attachments) ?? mode) === mode);
}

/** Returns the single bulkiest substituent, or undefined when the two are equally bulky. */
function findBulkiestSubstituentId(molecule: Molecule, atomId: AtomId, partnerId: AtomId): AtomId | undefined {
  const substituentIds = getSubstituentIds(molecule, atomId, partnerId);
  const getBulk = (substituentId: AtomId): number => getSubstituentBulk(molecule, [atomId, substituentId]);
  return new Set(substituentIds.map(getBulk)).size === substituentIds.length
    ? maxBy(substituentIds, getBulk)
    : undefined;
}

/** Whether the bulkiest groups on the two ends of a C=C are trans. Undefined for a tie or an unspecified geometry. */
export function areBulkiestGroupsTrans(molecule: Molecule, [firstId, secondId]: AtomPair): boolean | undefined {
  const firstSubstituentId = findBulkiestSubstituentId(molecule, firstId, secondId);
  const secondSubstituentId = findBulkiestSubstituentId(molecule, secondId, firstId);
  if (firstSubstituentId === undefined || secondSubstituentId === undefined) return undefined;
  const isCis = areCis(molecule, [firstSubstituentId, firstId, secondId, secondSubstituentId]);
  return isCis === undefined ? undefined : !isCis;
}

/** Where the mechanism still allows both geometries of `doubleBond`, keeps the one with the bulkiest groups trans. */
export function retainStableGeometry(mechanism: Mechanism, doubleBond: AtomPair): void {
  if (mechanism.isomers.some((isomer) => areBulkiestGroupsTrans(isomer, doubleBond))) {
    mechanism.retainIsomers((isomer) => areBulkiestGroupsTrans(isomer, doubleBond) === true);
  }
}
