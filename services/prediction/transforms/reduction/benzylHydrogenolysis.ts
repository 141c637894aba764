import STEPS from '../../../../data/steps/reduction.json';
import TEXT from '../../../../data/text/reductionHydrogenation.json';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomPair,
  getHydrogenIds,
  getNeighborIds,
  getSubstituentIds,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { findSmallestRing, isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { selectNextSite } from '../../selectivity/chemoselectivity';
import type { Transform } from '../../types';
import { buildRewriteTrap, getProducts } from '../oxidation/outcomes';
import { findOverreductionTraps, findRingReductionTraps } from './overreduction';
import { deliverHydrogens } from './reductionSteps';

/** Returns each bond from a benzylic carbon to the singly bonded oxygen of an ester or ether. */
function findBenzylicBonds(molecule: Molecule, { kind, atomIds }: FunctionalGroup): AtomPair[] {
  const oxygenId = kind === 'ester' ? atomIds[2] : atomIds[1];
  return getNeighborIds(molecule, oxygenId)
    .filter(
      (id) => isSp3Carbon(molecule, id) && getNeighborIds(molecule, id).some((other) => isAromatic(molecule, other)),
    )
    .map((carbonId) => [carbonId, oxygenId]);
}

export const applyBenzylHydrogenolysis: Transform = ({ molecule, reagent, sites }) => {
  const isBenzylic = (site: FunctionalGroup): boolean => findBenzylicBonds(molecule, site).length > 0;
  const alcohols = filterGroups(sites, 'alcohol');
  const benzylicSites = sites.filter((site) => !alcohols.includes(site) && isBenzylic(site));
  // A benzylic alcohol is cleaved slowly, so it survives a faster reduction but is not inert.
  if (benzylicSites.length === 0)
    return alcohols.length === 0 || alcohols.some(isBenzylic)
      ? { status: 'not_applicable' }
      : { status: 'inert', reason: TEXT.benzyl.plainAlcohol };
  const site = selectNextSite(molecule, benzylicSites);
  const [bond, ...otherBonds] = findBenzylicBonds(molecule, site);
  const [carbonId, oxygenId] = bond;
  // Courses teach only the removal of a benzyl protecting group.
  if (otherBonds.length > 0 || getHydrogenIds(molecule, carbonId).length !== 2 || findSmallestRing(molecule, bond))
    return { status: 'unsupported' };
  const text = TEXT.benzyl;
  const mechanism = new Mechanism(molecule);
  deliverHydrogens(mechanism, STEPS.hydrogenolysis, {
    reagent,
    roles: { first: carbonId, second: oxygenId },
    values: text.step,
  });
  const released = site.kind === 'ester' ? 'carboxylic acid' : site.kind === 'arylEther' ? 'phenol' : 'alcohol';
  const [otherCarbonId] = getSubstituentIds(molecule, oxygenId, carbonId);
  return {
    status: 'reacted',
    reactionId: 'benzyl_hydrogenolysis',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => ({
      summary: fillText(text.summary, { released }),
      factors: [buildFactor(text.factor, {}, buildMoleculeFigure(molecule, bond))],
      labelIds: ['hydrogenolysis'],
    }),
    findTraps: () => [
      buildRewriteTrap(text.otherBondTrap, [molecule], { bonds: [[otherCarbonId, oxygenId, 0]] }),
      ...findOverreductionTraps(getProducts(mechanism, molecule)),
      ...findRingReductionTraps([molecule]),
    ],
  };
};
