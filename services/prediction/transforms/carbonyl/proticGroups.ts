import type { GroupKind } from '../../../../data/groupKinds';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getElement, getHydrogenIds } from '../../../chemistry/molecule';
import type { TransformContext } from '../../types';

const ACIDIC_KINDS: GroupKind[] = [
  'carboxylicAcid',
  'phenol',
  'thiol',
  'alcohol',
  'hemiacetal',
  'amide',
  'heteroarene',
  'arylAmine',
  'amine',
];

/** Returns the most acidic group with an O–H, N–H or S–H bond. */
export function findProticGroup({
  molecule,
  groups,
}: Pick<TransformContext, 'molecule' | 'groups'>): FunctionalGroup | undefined {
  const hasAcidicHydrogen = ({ atomIds }: FunctionalGroup): boolean =>
    atomIds.some((id) => getElement(molecule, id) !== 'C' && getHydrogenIds(molecule, id).length > 0);
  return ACIDIC_KINDS.flatMap((kind) => filterGroups(groups, kind)).find(hasAcidicHydrogen);
}

/** Returns the group whose proton destroys a Grignard reagent. */
export function findQuenchingGroup(
  context: Pick<TransformContext, 'molecule' | 'groups'>,
): FunctionalGroup | undefined {
  return findProticGroup(context) ?? filterGroups(context.groups, 'terminalAlkyne')[0];
}
