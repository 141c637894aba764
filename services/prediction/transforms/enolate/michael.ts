import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/enolate.json';
import TEXT from '../../../../data/text/enolate.json';
import { fillText } from '../../../../utils/text';
import { classifyGroups } from '../../../chemistry/groups/classifyGroups';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { appendMolecule, type AtomId, getFragment, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { getRings } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { isAldehydeOrKetone, WATER_PKA } from '../../selectivity/acidity';
import type { Factor, TransformContext, TransformResult } from '../../types';
import { applyDonorStep, buildAnionFigure } from '../anion/anions';
import { hydrolyzeIminium } from '../carbonyl/acidCatalysis';
import { protonateAlphaCarbon } from '../carbonyl/additionSteps';
import { buildPositionFactors, filterCarbonylGroups, findAlphaSites, selectAlphaSite } from './alphaSites';
import { explainEnamineAttack, isStorkEnamine } from './enolateAlkylation';
import { addToCarbonyl, createTrapBuilder, formEnolate } from './enolateSteps';

interface Partners {
  /** The reactant together with the reagent's enone. */
  combined: Molecule;
  enone: Record<'alpha' | 'beta' | 'carbon' | 'oxygen', AtomId>;
}

function addEnone({ molecule, reagent }: TransformContext): Partners {
  const partner = parseBundledSmiles(getSpecies(reagent, 'electrophile').smiles);
  const combined = appendMolecule(molecule, partner);
  const [acceptor] = filterGroups(classifyGroups(partner), 'michaelAcceptor');
  const [alpha, beta, carbon] = acceptor.atomIds.map((id) => id + molecule.nextAtomId);
  return { combined, enone: { alpha, beta, carbon, oxygen: getNeighborIds(combined, carbon, 'O')[0] } };
}

/** Adds the donor to the β carbon and protonates the new enolate with the solvent. */
function attackEnone(
  mechanism: Mechanism,
  { enone }: Partners,
  { reagent, donorIds, name }: { reagent: Reagent; donorIds: readonly AtomId[]; name: string },
): void {
  const values = { nucleophile: name, partner: getSpecies(reagent, 'electrophile').name };
  applyDonorStep(mechanism, STEPS.conjugateAttack, { donorIds, roles: enone, values });
  protonateAlphaCarbon(mechanism, [enone.alpha, enone.carbon, enone.oxygen], getSpecies(reagent, 'solvent'));
}

function explainBetaAttack({ combined, enone: { alpha, beta } }: Partners): Factor {
  const annotations = [
    { atomId: beta, text: 'β' },
    { atomId: alpha, text: 'α' },
  ];
  return buildFactor(TEXT.michael.betaCarbon, {}, buildMoleculeFigure(combined, [beta], annotations));
}

/** An enolate adds to the β carbon of the reagent's enone. */
export function applyMichaelAddition(context: TransformContext): TransformResult {
  const { molecule, reagent, groups, predictWith } = context;
  const sites = findAlphaSites(molecule);
  if (sites.length === 0) return { status: 'not_applicable' };
  const choice = selectAlphaSite(molecule, sites, 'thermodynamic');
  if (!choice) return { status: 'unsupported' };
  const isWellStabilized = choice.site.pKa < WATER_PKA;
  const isSimpleDonor = isAldehydeOrKetone(choice.site.groups[0]) && filterCarbonylGroups(groups).length === 1;
  if (!isWellStabilized && !isSimpleDonor) return { status: 'unsupported' };
  const partner = getSpecies(reagent, 'electrophile');
  const partners = addEnone(context);
  const {
    combined,
    enone: { alpha, beta, carbon, oxygen },
  } = partners;
  const values = { partner: partner.name, base: getSpecies(reagent, 'base').name, pKa: choice.site.pKa };
  const addConjugately = (nucleophile: AtomId): Mechanism => {
    const addition = formEnolate(combined, nucleophile, getSpecies(reagent, 'base'));
    attackEnone(addition, partners, { reagent, donorIds: [nucleophile], name: GROUP_NAMES.enolate });
    return addition;
  };
  const donorId = choice.site.atomId;
  const mechanism = addConjugately(donorId);
  const { michael } = TEXT;
  const buildTrap = createTrapBuilder(values);
  const { rival } = choice;
  const findAnnulationProducts = (): Molecule[] => {
    const adduct = getFragment(mechanism.molecule, donorId);
    return predictWith('naoet_etoh_heat', adduct).filter(
      (product) => getRings(product).length > getRings(adduct).length,
    );
  };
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
        explainBetaAttack(partners),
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
      buildTrap(michael.traps.annulation, findAnnulationProducts()),
    ],
  };
}

/** The Stork reaction with an enone, with the aqueous workup that hydrolyzes the iminium ion. */
export function applyEnamineMichaelAddition(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, predictWith } = context;
  if (!isStorkEnamine(context)) return { status: 'unsupported' };
  const [{ atomIds }] = sites;
  const partners = addEnone(context);
  const mechanism = new Mechanism(partners.combined);
  attackEnone(mechanism, partners, { reagent, donorIds: atomIds, name: GROUP_NAMES.enamine });
  const iminium = mechanism.clone();
  hydrolyzeIminium(mechanism, atomIds.slice(1));
  const { summary, traps } = TEXT.enamineMichael;
  const buildTrap = createTrapBuilder();
  const findDirectAdducts = (): Molecule[] =>
    mechanism.isomers.flatMap((isomer) => {
      const { alpha, beta, carbon, oxygen } = partners.enone;
      return rewriteMolecule(getFragment(isomer, beta), {
        bonds: [
          [atomIds[0], beta, 0],
          [alpha, beta, 2],
          [carbon, oxygen, 1],
          [atomIds[0], carbon, 1],
        ],
      });
    });
  return {
    status: 'reacted',
    reactionId: 'stork_enamine_michael_addition',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(summary, { partner: getSpecies(reagent, 'electrophile').name }),
      factors: [explainEnamineAttack(molecule, atomIds), explainBetaAttack(partners)],
      labelIds: ['michaelAddition'],
    }),
    findTraps: () => [
      buildTrap(TEXT.michael.traps.directAddition, findDirectAdducts()),
      buildTrap(traps.iminium, iminium),
      buildTrap(traps.hydrolysis, predictWith('h3o'), 'h3o'),
    ],
  };
}
