import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/aromatic.json';
import TEXT from '../../../../data/text/aromaticBenzyne.json';
import { fillText } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  findPiPartnerId,
  getElement,
  getHeavyAtoms,
  getHydrogenIds,
  getNeighborIds,
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, protonate } from '../../mechanism/protonTransfers';
import { getElementName, getHalideName } from '../../naming';
import type { Transform } from '../../types';

const HALOBENZENE_ATOM_COUNT = 7;

/**
 * Sodium amide turns an aryl halide into an aniline through a benzyne. The rule covers a ring with only carbon groups
 * whose two ortho carbons are equivalent, so that one benzyne forms and nothing polarizes it.
 */
export const applyBenzyneSubstitution: Transform = ({ molecule, reagent, sites, groups }) => {
  const isPlainArene = groups.length === 1 + filterGroups(groups, 'alkane', 'arene').length;
  const [carbon, halogen] = sites[0].atomIds;
  const [firstOrthoId, secondOrthoId] = getNeighborIds(molecule, carbon, 'C');
  if (!isPlainArene || !areEquivalentAtoms(molecule, firstOrthoId, secondOrthoId)) return { status: 'not_applicable' };
  const ortho = findPiPartnerId(molecule, carbon) as AtomId;
  const [hydrogen] = getHydrogenIds(molecule, ortho);
  if (hydrogen === undefined) return { status: 'inert', reason: TEXT.noOrthoHydrogen };

  const amide = getSpecies(reagent, 'base');
  const element = getElement(molecule, halogen);
  const values = { halogen: getElementName(element), halide: getHalideName(element) };
  const benzyne = new Mechanism(molecule);
  const base = addParticipant(benzyne, amide);
  benzyne.applyStep(STEPS.benzyneFormation, { base, hydrogen, ortho, carbon, halogen }, values);
  const addAmide = (attacked: AtomId, anion: AtomId): Mechanism => {
    const mechanism = benzyne.clone();
    mechanism.applyStep(STEPS.benzyneAddition, { nucleophile: addParticipant(mechanism, amide), attacked, anion });
    protonate(mechanism, anion, { acid: { atomId: base, name: 'ammonia' }, site: 'negative ring carbon' });
    return mechanism;
  };
  const mechanisms = [addAmide(carbon, ortho), addAmide(ortho, carbon)];
  const isMixture = getHeavyAtoms(molecule).length > HALOBENZENE_ATOM_COUNT;
  return {
    status: 'reacted',
    reactionId: 'benzyne_substitution',
    mechanisms,
    explain: () => ({
      summary: fillText(TEXT.summary, values),
      factors: [
        buildFactor(TEXT.pathway, values, buildMoleculeFigure(molecule, [hydrogen, halogen])),
        ...(isMixture
          ? [buildFactor(TEXT.position, values, buildMoleculeFigure(benzyne.molecule, [carbon, ortho]))]
          : []),
      ],
      labelIds: ['benzyne'],
    }),
    findTraps: () => [
      buildTrap(TEXT.oneIsomerTrap, values, {
        source: mechanisms[0],
        occurrence: 'not_formed',
        isIncompleteAnswer: true,
      }),
      buildTrap(TEXT.unchangedTrap, values, { source: [molecule], occurrence: 'not_formed' }),
      buildTrap(TEXT.hydrogenTrap, values, {
        source: rewriteMolecule(molecule, { substituents: [[ortho, 'N']] }),
        occurrence: 'not_formed',
      }),
      buildTrap(TEXT.benzyneTrap, values, { source: benzyne, occurrence: 'not_formed' }),
    ],
  };
};
