import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/aromaticNucleophilic.json';
import { fillText } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { getElement, getHydrogenIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { getAromaticRings } from '../../../chemistry/rings';
import { buildFactor, buildTrap } from '../../explanation';
import { buildResonanceFigure } from '../../resonance';
import { getRingRelation, isOrthoOrPara } from '../../selectivity/directingEffects';
import type { ReactedResult, TransformContext } from '../../types';
import { getHalideTextValues, getNeutralSmiles, substituteHalogen } from './additionElimination';
import { getRingResonanceForms } from './ringResonance';

const PYRIDINE_RING_SIZE = 6;

/** Returns undefined unless the only aromatic ring is a pyridine with one halogen, ortho or para to its nitrogen. */
export function substituteHalopyridine({ molecule, reagent, groups }: TransformContext): ReactedResult | undefined {
  const [ring, ...otherRings] = getAromaticRings(molecule);
  const halides = filterGroups(groups, 'arylHalide');
  if (halides.length !== 1 || otherRings.length > 0 || ring.length !== PYRIDINE_RING_SIZE) return undefined;
  const [carbon, halogen] = halides[0].atomIds;
  const [nitrogenId, ...otherHeteroatomIds] = ring.filter((atomId) => getElement(molecule, atomId) !== 'C');
  if (nitrogenId === undefined || otherHeteroatomIds.length > 0 || !isOrthoOrPara(ring, carbon, nitrogenId))
    return undefined;

  const species = getSpecies(reagent, 'nucleophile');
  const mechanism = substituteHalogen(molecule, { carbon, halogen }, species);
  const values = getHalideTextValues(molecule, { carbon, halogen }, species);
  const { summary, factor, caption, unchangedTrap } = TEXT.pyridine;
  return {
    status: 'reacted',
    reactionId: 'nucleophilic_aromatic_substitution',
    mechanisms: [mechanism],
    claimedGroups: filterGroups(groups, 'heteroarene'),
    explain: () => {
      const forms = getRingResonanceForms(mechanism.steps[0].after, ring, carbon).map((form) =>
        form.centerId === nitrogenId ? { ...form, caption } : form,
      );
      return {
        summary: fillText(summary, values),
        factors: [buildFactor(factor, values, buildResonanceFigure(forms))],
        labelIds: ['nucleophilicAromaticSubstitution'],
      };
    },
    findTraps: () => [
      buildTrap(unchangedTrap, values, { source: [molecule], occurrence: 'not_formed' }),
      ...ring
        .filter((atomId) => getRingRelation(ring, carbon, atomId) === 'ortho')
        .filter((atomId) => getHydrogenIds(molecule, atomId).length > 0)
        .map((atomId) =>
          buildTrap(TEXT.hydrogenReplaced, values, {
            source: rewriteMolecule(molecule, { substituents: [[atomId, getNeutralSmiles(species)]] }),
            occurrence: 'not_formed',
          }),
        ),
    ],
  };
}
