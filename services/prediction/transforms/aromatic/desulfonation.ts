import STEPS from '../../../../data/steps/aromatic.json';
import TEXT from '../../../../data/text/aromaticDesulfonation.json';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, findPiPartnerId, getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { HYDRONIUM } from '../../mechanism/protonTransfers';
import type { Transform, TrapCandidate } from '../../types';
import { buildAreniumFigure } from './areniumFigure';
import { hasFusedArenes } from './selectPosition';

/** Hot dilute acid reverses a sulfonation. */
export const applyDesulfonation: Transform = ({ molecule, sites, groups }) => {
  const [sulfur, oxygen] = sites[0].atomIds;
  const [carbon] = getNeighborIds(molecule, sulfur, 'C');
  const ring = filterGroups(groups, 'arene').find(({ atomIds }) => atomIds.includes(carbon))?.atomIds;
  if (!ring || sites.length > 1 || hasFusedArenes(groups)) return { status: 'unsupported' };

  const mechanism = new Mechanism(molecule);
  const cation = findPiPartnerId(molecule, carbon) as AtomId;
  const [water] = mechanism.addSpecies(HYDRONIUM.smiles);
  const [proton] = getHydrogenIds(mechanism.molecule, water);
  mechanism.applyStep(STEPS.ipsoProtonation, { carbon, cation, acid: water, hydrogen: proton });
  const areniumIon = mechanism.molecule;
  const [hydrogen] = getHydrogenIds(molecule, oxygen);
  mechanism.applyStep(STEPS.sulfurTrioxideLoss, { base: water, hydrogen, oxygen, sulfur, carbon, cation });
  const replaceSulfoGroup = (smiles: string): TrapCandidate['source'] =>
    rewriteMolecule(molecule, {
      bonds: [[carbon, sulfur, 0]],
      substituents: [[carbon, smiles]],
      discardedAtomIds: [sulfur],
    });
  return {
    status: 'reacted',
    reactionId: 'desulfonation',
    mechanisms: [mechanism],
    discardedAtomIds: [sulfur],
    explain: () => ({
      summary: TEXT.summary,
      factors: [buildFactor(TEXT.direction, {}, buildAreniumFigure(areniumIon, { ring, atomId: carbon }))],
      labelIds: ['electrophilicAromaticSubstitution'],
    }),
    findTraps: () => [
      buildTrap(TEXT.phenolTrap, {}, { source: replaceSulfoGroup('O'), occurrence: 'not_formed' }),
      buildTrap(TEXT.unchangedTrap, {}, { source: [molecule], occurrence: 'not_formed' }),
      buildTrap(TEXT.thiolTrap, {}, { source: replaceSulfoGroup('S'), occurrence: 'not_formed' }),
    ],
  };
};
