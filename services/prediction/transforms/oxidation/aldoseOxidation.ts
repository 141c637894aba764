import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/oxidation.json';
import ALDEHYDE_TEXT from '../../../../data/text/oxidationAlcohol.json';
import TEXT from '../../../../data/text/oxidationAldose.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import type { Transform, TransformContext, TrapCandidate } from '../../types';
import { buildReagentTrap, buildRewriteTrap, getProducts } from './outcomes';
import { hydrateAldehyde, openHemiacetal } from './oxidationSteps';

/** Glyceraldehyde, the smallest aldose, has two OH groups. */
const MIN_HYDROXYL_COUNT = 2;

function findAldoseTraps(context: TransformContext, openChain: Molecule, mechanism: Mechanism): TrapCandidate[] {
  const { molecule, groups } = context;
  const primaryAlcohols = filterGroups(groups, 'alcohol').filter(
    ({ atomIds }) => getHydrogenIds(molecule, atomIds[0]).length === 2,
  );
  const oxidation = { substituents: primaryAlcohols.map(({ atomIds }) => [atomIds[0], 'O', 2] as const) };
  const alcoholTraps = [
    buildRewriteTrap(TEXT.traps.bothEnds, getProducts(mechanism, molecule), oxidation),
    buildRewriteTrap(TEXT.traps.wrongEnd, [openChain], oxidation),
  ];
  return [
    ...(primaryAlcohols.length > 0 ? alcoholTraps : []),
    buildReagentTrap(context, ALDEHYDE_TEXT.aldehydeOxidation.traps.reduction, 'nabh4'),
  ];
}

function oxidizeHydrate(mechanism: Mechanism, site: FunctionalGroup, bromineSmiles: string): void {
  const [carbon, oxygen] = site.atomIds;
  const [firstBromine, secondBromine] = mechanism.addSpecies(bromineSmiles);
  const [hydrogen, hydroxylHydrogen] = [carbon, oxygen].map((id) => getHydrogenIds(mechanism.molecule, id)[0]);
  const roles = { carbon, oxygen, hydrogen, hydroxylHydrogen, firstBromine, secondBromine };
  mechanism.applyStep(STEPS.bromineOxidation, roles);
}

/** Bromine water oxidizes an aldose, drawn open or as its hemiacetal, to the aldonic acid. */
export const applyAldoseOxidation: Transform = (context) => {
  const { molecule, reagent, sites, groups } = context;
  if (filterGroups(groups, 'alcohol').length < MIN_HYDROXYL_COUNT) return { status: 'not_applicable' };
  const [site] = sites;
  if (sites.length > 1 || getHydrogenIds(molecule, site.atomIds[0]).length === 0) return { status: 'unsupported' };
  const isCyclic = site.kind === 'hemiacetal';
  const mechanism = new Mechanism(molecule);
  if (isCyclic) openHemiacetal(mechanism, site.atomIds);
  const openChain = mechanism.molecule;
  hydrateAldehyde(mechanism, site.atomIds);
  oxidizeHydrate(mechanism, site, getSpecies(reagent, 'electrophile').smiles);
  return {
    status: 'reacted',
    reactionId: 'aldose_oxidation',
    mechanisms: [mechanism],
    claimedGroups: filterGroups(groups, 'alcohol', 'acetal'),
    explain: () => ({
      summary: TEXT.summary,
      factors: [
        ...(isCyclic ? [buildFactor(TEXT.hemiacetal, {}, buildMoleculeFigure(molecule, site.atomIds))] : []),
        buildFactor(TEXT.site, {}, buildMoleculeFigure(openChain, site.atomIds.slice(0, 2))),
      ],
      labelIds: ['aldehydeOxidation', 'aldonicAcid', 'chemoselective'],
    }),
    findTraps: () => findAldoseTraps(context, openChain, mechanism),
  };
};
