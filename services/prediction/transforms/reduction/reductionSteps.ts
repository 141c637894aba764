import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/reduction.json';
import type { TextValues } from '../../../../utils/text';
import { type AtomId, getHydrogenIds } from '../../../chemistry/molecule';
import type { Mechanism, Roles, StepTemplateJson } from '../../mechanism/Mechanism';

interface Stage {
  reagent: Reagent;
  roles: Roles;
  values?: TextValues;
}

/**
 * Applies a stage that uses the roles `firstHydrogen` and `secondHydrogen`, and returns those two atoms. They come from
 * H₂, or from two acid molecules whose anions end up on the metal.
 */
export function deliverHydrogens(
  mechanism: Mechanism,
  template: StepTemplateJson,
  { reagent, roles, values }: Stage,
): [AtomId, AtomId] {
  const reductant = getSpecies(reagent, 'nucleophile');
  const [reductantId, partnerId] = mechanism.addSpecies(reductant.smiles);
  const { acid } = reagent.species;
  let supplyRoles: Roles = { firstHydrogen: reductantId, secondHydrogen: partnerId };
  let supplyChanges = [{ roles: ['firstHydrogen', 'secondHydrogen'], delta: -1 }];
  if (acid) {
    const [firstAnion] = mechanism.addSpecies(acid.smiles);
    const [secondAnion] = mechanism.addSpecies(acid.smiles);
    const [firstHydrogen, secondHydrogen] = [firstAnion, secondAnion].map(
      (id) => getHydrogenIds(mechanism.molecule, id)[0],
    );
    supplyRoles = { metal: reductantId, firstAnion, secondAnion, firstHydrogen, secondHydrogen };
    supplyChanges = ['first', 'second'].flatMap((ordinal) => [
      { roles: [`${ordinal}Anion`, `${ordinal}Hydrogen`], delta: -1 },
      { roles: [`${ordinal}Anion`, 'metal'], delta: 1 },
    ]);
  }
  mechanism.applyStep(
    { ...template, bondChanges: [...(template.bondChanges ?? []), ...supplyChanges] },
    { ...roles, ...supplyRoles },
    { ...values, reductant: reductant.name },
  );
  return [supplyRoles.firstHydrogen, supplyRoles.secondHydrogen];
}

/** Adds two hydrogens across the π bond between the first two of `atomIds`, and returns them in that order. */
export function saturateBond(
  mechanism: Mechanism,
  [first, second]: readonly AtomId[],
  { reagent, bond, outcome }: { reagent: Reagent; bond: string; outcome: string },
): [AtomId, AtomId] {
  return deliverHydrogens(mechanism, STEPS.hydrogenAddition, {
    reagent,
    roles: { first, second },
    values: { bond, outcome },
  });
}
