import type { LabelId } from '../../../../data/glossary';
import type { Species } from '../../../../data/schemas';
import TEXT from '../../../../data/text/substitutionEliminationCations.json';
import { fillText } from '../../../../utils/text';
import { hasSameConstitution } from '../../../chemistry/isomorphism';
import { type AtomId, getFragment } from '../../../chemistry/molecule';
import { buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import type { Factor, TrapCandidate } from '../../types';
import { type Cation, explainCation, findMissedShiftTraps, formCation, isRearranged, planE1 } from './cation';
import { eliminate, type Elimination } from './elimination';
import {
  describeHydrogenChoice,
  explainElimination,
  findAlkeneTraps,
  getEliminationLabelIds,
} from './explainElimination';
import { getRearrangementLabelIds } from './sn1';
import { canIonize, getSubstrateTextValues, type Substrate } from './substrate';

/** An elimination through a carbocation. */
export interface E1 {
  cation: Cation;
  elimination: Elimination;
}

export function eliminateFromCation(cation: Cation, base: Species): E1 | undefined {
  const elimination = planE1(cation.mechanism, cation.cationId, base);
  return elimination && { cation, elimination };
}

/** `pathwayFactors` stand between those on the cation and those on the alkene. */
export function explainE1({ cation, elimination }: E1, ...pathwayFactors: Factor[]): Factor[] {
  return [...explainCation(cation), ...pathwayFactors, ...explainElimination(elimination)];
}

/** The second sentence of a summary, on what becomes of the cation. */
export function summarizeProtonLoss({ cation, elimination }: E1): string {
  const template = TEXT.protonLossSummaries[isRearranged(cation) ? 'rearranged' : 'direct'];
  return fillText(template, { choice: describeHydrogenChoice(elimination) });
}

export function getE1LabelIds({ cation, elimination }: E1): LabelId[] {
  return ['e1', ...getRearrangementLabelIds(cation), ...getEliminationLabelIds(elimination)];
}

/** The best alkene from the cation at `cationId` that is not the major product as well. */
function findOtherAlkene(major: Elimination, start: Mechanism, cationId: AtomId): Mechanism | undefined {
  const elimination = planE1(start, cationId, major.base);
  if (!elimination) return undefined;
  const product = getFragment(major.mechanisms[0].molecule, cationId);
  return [...elimination.favored, ...elimination.disfavored.map(({ candidate }) => candidate)]
    .map((site) => eliminate(elimination, site))
    .find(({ molecule }) => !hasSameConstitution(getFragment(molecule, cationId), product));
}

/** `unshiftedReagentId` eliminates from the same reactant without a cation. */
export function findE1Traps({ cation, elimination }: E1, unshiftedReagentId: string): TrapCandidate[] {
  return [
    ...findMissedShiftTraps(
      cation,
      (start, cationId) => findOtherAlkene(elimination, start, cationId),
      unshiftedReagentId,
    ),
    ...findAlkeneTraps(elimination),
  ];
}

/** The alkene that a rearranged cation would give, as a trap of an E2. */
export function findRearrangedAlkeneTraps(
  substrate: Substrate,
  { start, base }: Elimination,
  alternativeReagentId: string,
): TrapCandidate[] {
  const cation = canIonize(substrate) ? formCation(start, substrate) : undefined;
  const e1 = cation && isRearranged(cation) ? eliminateFromCation(cation, base) : undefined;
  if (!e1) return [];
  return [
    buildTrap(TEXT.rearrangedAlkeneTrap, getSubstrateTextValues(substrate), {
      source: e1.elimination.mechanisms[0],
      occurrence: 'not_formed',
      alternativeReagentId,
    }),
  ];
}
