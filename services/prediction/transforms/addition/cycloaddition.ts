import STEPS from '../../../../data/steps/addition.json';
import { isDefined } from '../../../../utils/collections';
import { isAcceptorAtom } from '../../../chemistry/groups/unsaturatedGroups';
import { type AtomId, type AtomPair, getSubstituentIds, type Molecule } from '../../../chemistry/molecule';
import { areCis, type Attachment, getRingFace } from '../../../chemistry/stereo';
import type { Mechanism } from '../../mechanism/Mechanism';
import type { Diene } from './diene';

/** The two partners of a Diels–Alder reaction. The diene's first carbon bonds to the β carbon. */
export interface Cycloaddition {
  /** Holds both partners and no step. */
  partners: Mechanism;
  dieneIds: Diene['atomIds'];
  /** The carbon with the electron-withdrawing group, then the other. */
  dienophileIds: readonly [alphaId: AtomId, betaId: AtomId];
}

export function getNewRing({ dieneIds, dienophileIds }: Cycloaddition): AtomId[] {
  return [...dieneIds, ...dienophileIds];
}

/** Returns the substituent of the first carbon of `doubleBond` that is cis or trans to `referenceId` on the second. */
export function findSubstituentId(
  molecule: Molecule,
  [atomId, partnerId]: AtomPair,
  { referenceId, relation }: { referenceId: AtomId; relation: 'cis' | 'trans' },
): AtomId | undefined {
  return getSubstituentIds(molecule, atomId, partnerId).find(
    (substituentId) => areCis(molecule, [substituentId, atomId, partnerId, referenceId]) === (relation === 'cis'),
  );
}

/**
 * Returns the substituents that an endo approach puts on one face of the new ring: the outward group on each end of the
 * diene, the electron-withdrawing group, and the group cis to it. A C=C without a geometry contributes none.
 */
function getEndoAttachments({ partners: { molecule }, dieneIds, dienophileIds }: Cycloaddition): Attachment[] {
  const [startId, secondId, thirdId, endId] = dieneIds;
  const [alphaId, betaId] = dienophileIds;
  const [acceptorId] = getSubstituentIds(molecule, alphaId, betaId).filter((atomId) =>
    isAcceptorAtom(molecule, atomId),
  );
  const candidates = [
    [startId, findSubstituentId(molecule, [startId, secondId], { referenceId: thirdId, relation: 'trans' })],
    [endId, findSubstituentId(molecule, [endId, thirdId], { referenceId: secondId, relation: 'trans' })],
    [alphaId, acceptorId],
    [betaId, findSubstituentId(molecule, [betaId, alphaId], { referenceId: acceptorId, relation: 'cis' })],
  ] as const;
  return candidates.flatMap(([atomId, attachedId]): Attachment[] =>
    isDefined(attachedId) ? [[atomId, attachedId]] : [],
  );
}

/** Closes the ring suprafacially on both partners, with the endo approach. */
export function runCycloaddition(cycloaddition: Cycloaddition): Mechanism {
  const mechanism = cycloaddition.partners.clone();
  const ring = getNewRing(cycloaddition);
  const [start, second, third, end, alpha, beta] = ring;
  mechanism.applyStep(STEPS.dielsAlder, { start, second, third, end, alpha, beta });
  const attachments = getEndoAttachments(cycloaddition);
  mechanism.retainIsomers(
    (adduct) =>
      new Set(attachments.map((attachment) => getRingFace(adduct, ring, attachment)).filter(isDefined)).size < 2,
  );
  return mechanism;
}
