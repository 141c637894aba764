import { getSpecies, hasTrait } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/radical.json';
import { type AtomId, type AtomPair, getElement, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { Mechanism } from '../../mechanism/Mechanism';
import { retainStableGeometry } from '../../mechanism/stereoFilters';
import { type AlkeneDescription, describeAlkene } from '../../selectivity/alkeneStability';
import type { RadicalSite } from './radicalSites';

/** One way to finish the chain at a site. */
export interface Bromination {
  site: RadicalSite;
  mechanism: Mechanism;
  /** The species that include the carbon radical, ahead of its reaction with Br₂. */
  radicalSpecies: Molecule;
  brominatedId: AtomId;
  /** The allylic C=C of the product. */
  doubleBond?: AtomPair;
  alkene?: AlkeneDescription;
}

/** NBS turns the HBr of the chain into Br₂, one molecule at a time. */
function supplyBromine(mechanism: Mechanism, reagent: Reagent, [hydrogen, bromide]: AtomPair): AtomPair {
  const [bromine, partner] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  if (!hasTrait(reagent, 'mild')) return [bromine, partner];
  mechanism.applyStep(STEPS.bromineRelease, { bromine, nitrogen: partner, hydrogen, bromide });
  return [bromine, bromide];
}

/** Runs initiation and propagation at `site`. An allylic radical gives a second outcome, brominated at its far end. */
export function brominateSite(molecule: Molecule, reagent: Reagent, site: RadicalSite): Bromination[] {
  const { carbonId: carbon, radical, allylPaths } = site;
  const source = getSpecies(reagent, 'electrophile');
  const mechanism = new Mechanism(molecule);
  const [bromineAtom, initiatorPartner] = mechanism.addSpecies(source.smiles);
  mechanism.applyStep(
    STEPS.initiation,
    { bromine: bromineAtom, partner: initiatorPartner },
    { source: source.name, partnerElement: getElement(mechanism.molecule, initiatorPartner) },
  );
  const [hydrogen] = getHydrogenIds(molecule, carbon);
  mechanism.applyStep(STEPS.abstraction, { bromine: bromineAtom, hydrogen, carbon }, { radical: radical.name });
  const radicalSpecies = mechanism.molecule;
  const [bromine, partner] = supplyBromine(mechanism, reagent, [hydrogen, bromineAtom]);

  const direct = mechanism.clone();
  direct.applyStep(STEPS.bromineTransfer, { carbon, bromine, partner });
  const common = { site, radicalSpecies };
  if (allylPaths.length === 0) return [{ ...common, mechanism: direct, brominatedId: carbon }];

  const [[central, far]] = allylPaths;
  mechanism.applyStep(STEPS.allylicBromineTransfer, { carbon, central, far, bromine, partner });
  retainStableGeometry(mechanism, [carbon, central]);
  const describe = (pathway: Mechanism, brominatedId: AtomId, doubleBond: AtomPair): Bromination => ({
    ...common,
    mechanism: pathway,
    brominatedId,
    doubleBond,
    alkene: describeAlkene(pathway.molecule, doubleBond),
  });
  return [describe(direct, carbon, [central, far]), describe(mechanism, far, [carbon, central])];
}
