import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/oxidation.json';
import type { TextValues } from '../../../../utils/text';
import {
  type AtomId,
  type AtomPair,
  getHydrogenIds,
  getNeighborIds,
  isCarbonylCarbon,
} from '../../../chemistry/molecule';
import type { Mechanism, Roles, StepTemplateJson } from '../../mechanism/Mechanism';
import { WATER } from '../../mechanism/protonTransfers';

/** Adds the [O] with which courses stand in for an oxidant whose mechanism they do not teach. */
export function addOxygenAtom(mechanism: Mechanism): AtomId {
  return mechanism.addSpecies('[O]')[0];
}

export function addWater(mechanism: Mechanism): { water: AtomId; waterHydrogen: AtomId } {
  const [water] = mechanism.addSpecies(WATER.smiles);
  return { water, waterHydrogen: getHydrogenIds(mechanism.molecule, water)[0] };
}

/** Applies an arrowless `template` at every binding of `roleSets` in one step. Without a binding it adds no step. */
export function applyStageAtEach(
  mechanism: Mechanism,
  template: StepTemplateJson,
  { roleSets, values }: { roleSets: readonly Roles[]; values?: TextValues },
): void {
  if (roleSets.length === 0) return;
  const bondChanges = roleSets.flatMap((_roles, index) =>
    (template.bondChanges ?? []).map(({ roles, delta }) => ({ roles: roles.map((role) => role + index), delta })),
  );
  const entries = roleSets.flatMap((roles, index) =>
    Object.entries(roles).map(([role, atomId]) => [role + index, atomId] as const),
  );
  mechanism.applyStep({ ...template, bondChanges }, Object.fromEntries(entries), values);
}

/** Converts H–C–OH to C=O. A reagent with a base goes through its ester; any other is shown as one stage. */
export function oxidizeCarbinol(
  mechanism: Mechanism,
  [carbon, oxygen]: readonly AtomId[],
  { reagent, substrate }: { reagent: Reagent; substrate: string },
): void {
  const oxidant = getSpecies(reagent, 'electrophile');
  const [hydrogen] = getHydrogenIds(mechanism.molecule, carbon);
  const [hydroxylHydrogen] = getHydrogenIds(mechanism.molecule, oxygen);
  const { base } = reagent.species;
  if (!base) {
    const roles = { carbon, oxygen, hydroxylHydrogen, departing: hydrogen, oxidant: addOxygenAtom(mechanism) };
    mechanism.applyStep(STEPS.carbonylFormation, roles, { substrate });
    return;
  }
  const [center, ligand] = mechanism.addSpecies(oxidant.smiles);
  const values = { substrate, oxidant: oxidant.name, base: base.name };
  mechanism.applyStep(STEPS.oxidantEsterFormation, { oxygen, hydroxylHydrogen, center, ligand }, values);
  const roles = { base: mechanism.addSpecies(base.smiles)[0], hydrogen, carbon, oxygen, center };
  mechanism.applyStep(STEPS.oxidantEsterElimination, roles, values);
}

export function openHemiacetal(mechanism: Mechanism, [carbon, oxygen, ringOxygen]: readonly AtomId[]): void {
  const [hydrogen] = getHydrogenIds(mechanism.molecule, oxygen);
  mechanism.applyStep(STEPS.hemiacetalOpening, { carbon, oxygen, ringOxygen, hydrogen });
}

export function hydrateAldehyde(mechanism: Mechanism, [carbon, oxygen]: readonly AtomId[]): void {
  mechanism.applyStep(STEPS.aldehydeHydration, { carbon, oxygen, ...addWater(mechanism) });
}

/** Converts each aldehyde among `carbonIds` to a carboxylic acid. */
export function oxidizeAldehydes(mechanism: Mechanism, carbonIds: readonly AtomId[]): void {
  const roleSets = carbonIds
    .filter((carbon) => isCarbonylCarbon(mechanism.molecule, carbon))
    .flatMap((carbon) =>
      getHydrogenIds(mechanism.molecule, carbon)
        .slice(0, 1)
        .map((hydrogen) => ({ carbon, hydrogen, oxidant: addOxygenAtom(mechanism) })),
    );
  applyStageAtEach(mechanism, STEPS.aldehydeOxidation, { roleSets });
}

/** Converts each carboxylic acid among `carbonIds` that is formic acid to CO₂. */
export function oxidizeFormicAcid(mechanism: Mechanism, carbonIds: readonly AtomId[]): void {
  const { molecule } = mechanism;
  const roleSets = carbonIds.flatMap((carbon) =>
    getHydrogenIds(molecule, carbon).flatMap((hydrogen) =>
      getNeighborIds(molecule, carbon, 'O').flatMap((oxygen) =>
        getHydrogenIds(molecule, oxygen).map((hydroxylHydrogen) => ({
          carbon,
          hydrogen,
          oxygen,
          hydroxylHydrogen,
          oxidant: addOxygenAtom(mechanism),
        })),
      ),
    ),
  );
  applyStageAtEach(mechanism, STEPS.formicAcidOxidation, { roleSets });
}

/** Breaks each bond from a carbonyl carbon to its neighbor and puts an OH on both. */
export function cleaveAcylBonds(mechanism: Mechanism, bonds: readonly AtomPair[], outcome: string): void {
  const roleSets = bonds.map(([carbon, neighbor]) => ({
    carbon,
    neighbor,
    oxidant: addOxygenAtom(mechanism),
    ...addWater(mechanism),
  }));
  applyStageAtEach(mechanism, STEPS.acylCleavage, { roleSets, values: { outcome } });
}

/** Adds OsO₄ or permanganate across the C=C and returns the roles of the cyclic ester. */
export function addMetalOxide(mechanism: Mechanism, [first, second]: AtomPair, reagent: Reagent): Roles {
  const { smiles, name } = getSpecies(reagent, 'electrophile');
  const [center, firstOxygen, secondOxygen] = mechanism.addSpecies(smiles);
  const roles = { first, second, center, firstOxygen, secondOxygen };
  mechanism.applyStep(STEPS.metalOxideCycloaddition, roles, { oxidant: name });
  return roles;
}
