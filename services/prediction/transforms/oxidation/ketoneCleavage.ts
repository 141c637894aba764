import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationCleavage.json';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import type { Transform } from '../../types';
import { buildReagentTrap, buildRewriteTrap } from './outcomes';
import { addOxygenAtom, cleaveAcylBonds } from './oxidationSteps';

/** The cleavage is slow and unselective, so courses use it only on a symmetric ring ketone with no other group. */
export const applyKetoneCleavage: Transform = (context) => {
  const { molecule, sites, groups } = context;
  const [carbonId] = sites[0].atomIds;
  if (groups.length > filterGroups(groups, 'alkane').length + 1 || !findSmallestRing(molecule, [carbonId]))
    return { status: 'not_applicable' };
  const [alpha, otherAlphaId] = getNeighborIds(molecule, carbonId, 'C');
  const [firstHydrogen, secondHydrogen] = getHydrogenIds(molecule, alpha);
  if (secondHydrogen === undefined || !areEquivalentAtoms(molecule, alpha, otherAlphaId))
    return { status: 'not_applicable' };

  const text = TEXT.ketone;
  const mechanism = new Mechanism(molecule);
  const oxygenRoles = { firstOxygen: addOxygenAtom(mechanism), secondOxygen: addOxygenAtom(mechanism) };
  mechanism.applyStep(STEPS.alphaOxidation, { alpha, firstHydrogen, secondHydrogen, ...oxygenRoles });
  cleaveAcylBonds(mechanism, [[carbonId, alpha]], TEXT.alkyne.cleavageOutcome);
  return {
    status: 'reacted',
    reactionId: 'permanganate_ketone_cleavage',
    mechanisms: [mechanism],
    explain: () => ({
      summary: text.summary,
      factors: [buildFactor(text.factor, {}, buildMoleculeFigure(molecule, [carbonId, alpha]))],
      labelIds: ['oxidativeCleavage'],
    }),
    findTraps: () => [
      buildRewriteTrap(text.traps.monoacid, [molecule], {
        bonds: [[carbonId, alpha, 0]],
        substituents: [[carbonId, 'O']],
      }),
      buildRewriteTrap(text.traps.diketone, [molecule], { substituents: [[alpha, 'O', 2]] }),
      buildReagentTrap(context, text.traps.lactone, 'mcpba'),
    ],
  };
};
