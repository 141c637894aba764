import { getSpecies } from '../../../../data/reagents';
import COMMON_STEPS from '../../../../data/steps/common.json';
import STEPS from '../../../../data/steps/enolate.json';
import TEXT from '../../../../data/text/enolate.json';
import { fillText } from '../../../../utils/text';
import { classifyGroups } from '../../../chemistry/groups/classifyGroups';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { appendMolecule, type AtomId, getFragment, getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { getElementName } from '../../naming';
import { isAldehydeOrKetone, WATER_PKA } from '../../selectivity/acidity';
import type { TransformContext, TransformResult } from '../../types';
import { buildAnionFigure } from '../anion/anions';
import { buildPositionFactors, filterCarbonylGroups, findAlphaSites, selectAlphaSite } from './alphaSites';
import { addToCarbonyl, createTrapBuilder, formEnolate } from './enolateSteps';

/** An enolate adds to the β carbon of the reagent's enone. */
export function applyMichaelAddition({ molecule, reagent, groups, predictWith }: TransformContext): TransformResult {
  const sites = findAlphaSites(molecule);
  if (sites.length === 0) return { status: 'not_applicable' };
  const choice = selectAlphaSite(molecule, sites, 'thermodynamic');
  if (!choice) return { status: 'unsupported' };
  const isWellStabilized = choice.site.pKa < WATER_PKA;
  const isSimpleDonor = isAldehydeOrKetone(choice.site.groups[0]) && filterCarbonylGroups(groups).length === 1;
  if (!isWellStabilized && !isSimpleDonor) return { status: 'unsupported' };
  const partner = getSpecies(reagent, 'electrophile');
  const enone = parseBundledSmiles(partner.smiles);
  const combined = appendMolecule(molecule, enone);
  const [alpha, beta, carbon] = filterGroups(classifyGroups(enone), 'michaelAcceptor')[0].atomIds.map(
    (id) => id + molecule.nextAtomId,
  );
  const [oxygen] = getNeighborIds(combined, carbon, 'O');
  const solvent = getSpecies(reagent, 'solvent');
  const values = { partner: partner.name, base: getSpecies(reagent, 'base').name, pKa: choice.site.pKa };
  const addConjugately = (nucleophile: AtomId): Mechanism => {
    const addition = formEnolate(combined, nucleophile, getSpecies(reagent, 'base'));
    addition.applyStep(STEPS.conjugateAttack, { nucleophile, beta, alpha, carbon, oxygen }, values);
    const [acid] = addition.addSpecies(solvent.smiles);
    const roles = { heteroatom: oxygen, carbon, alpha, acid, hydrogen: getHydrogenIds(addition.molecule, acid)[0] };
    addition.applyStep(COMMON_STEPS.enolProtonation, roles, { acid: solvent.name, heteroatom: getElementName('O') });
    return addition;
  };
  const donorId = choice.site.atomId;
  const mechanism = addConjugately(donorId);
  const { michael } = TEXT;
  const buildTrap = createTrapBuilder(values);
  const { rival } = choice;
  return {
    status: 'reacted',
    reactionId: 'michael_addition',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(michael.summary, values),
      factors: [
        ...buildPositionFactors(molecule, choice),
        buildFactor(
          isWellStabilized ? michael.stabilizedDonor : michael.simpleDonor,
          values,
          buildAnionFigure(mechanism.steps[0].after, donorId),
        ),
        buildFactor(
          michael.betaCarbon,
          values,
          buildMoleculeFigure(
            combined,
            [beta],
            [
              { atomId: beta, text: 'β' },
              { atomId: alpha, text: 'α' },
            ],
          ),
        ),
      ],
      labelIds: ['michaelAddition'],
    }),
    findTraps: () => [
      ...(rival
        ? [
            buildTrap(
              rival.feature === 'acidity' ? TEXT.traps.lessAcidicCarbon : michael.traps.otherSide,
              addConjugately(rival.site.atomId),
            ),
          ]
        : []),
      buildTrap(michael.traps.directAddition, addToCarbonyl(combined, donorId, [carbon, oxygen])),
      buildTrap(
        michael.traps.alphaCarbon,
        rewriteMolecule(combined, {
          bonds: [
            [donorId, alpha, 1],
            [alpha, beta, 1],
          ],
        }),
      ),
      buildTrap(michael.traps.annulation, predictWith('naoet_etoh_heat', getFragment(mechanism.molecule, donorId))),
    ],
  };
}
