import type { GroupKind } from '../../../../data/groupKinds';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import type { Transform } from '../../types';
import { applyElectrophilicSubstitution } from './electrophilicSubstitution';

const FIVE_MEMBERED_RING_SIZE = 5;
/** The groups that neither react with Br₂ nor undo the activation of the ring. */
const SPECTATORS: GroupKind[] = ['alkane', 'arene', 'arylHalide'];

/** A phenol, an aryl ether or a five-membered heteroarene attacks one equivalent of Br₂ without a Lewis acid. */
export const applyUncatalyzedBromination: Transform = (context) => {
  const { sites, groups } = context;
  const hasOnlySpectators = groups.length === sites.length + filterGroups(groups, ...SPECTATORS).length;
  const isElectronRich = filterGroups(sites, 'heteroarene').every(
    ({ atomIds }) => atomIds.length === FIVE_MEMBERED_RING_SIZE,
  );
  if (!hasOnlySpectators || !isElectronRich) return { status: 'not_applicable' };
  const result = applyElectrophilicSubstitution(context);
  return result.status === 'reacted' ? { ...result, reactionId: 'uncatalyzed_bromination' } : result;
};
