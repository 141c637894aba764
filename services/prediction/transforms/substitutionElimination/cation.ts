import type { Species } from '../../../../data/schemas';
import COMMON_STEPS from '../../../../data/steps/common.json';
import STEPS from '../../../../data/steps/substitutionElimination.json';
import TEXT from '../../../../data/text/substitutionEliminationCations.json';
import { isDefined } from '../../../../utils/collections';
import { classifyGroups } from '../../../chemistry/groups/classifyGroups';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getBondOrder } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import {
  buildMissedShiftTrap,
  explainRearrangement,
  nameCation,
  rearrangeCation,
  type Rearrangement,
  type Shift,
} from '../../mechanism/rearrangement';
import { buildResonanceFigure, getConjugatedForms } from '../../resonance';
import type { Factor, TrapCandidate } from '../../types';
import { findBetaSites } from './betaSites';
import { type Elimination, planElimination } from './elimination';
import { canIonize, getSubstrateTextValues, type Substrate } from './substrate';

/** The carbocation that goes on to give the product. */
export interface Cation extends Rearrangement {
  mechanism: Mechanism;
  substrate: Substrate;
  /** The shift that accompanies ionization of a primary carbon, where no free cation forms. Not among `shifts`. */
  assistingShift?: Shift;
}

/** Removes the leaving group on a copy of `start`. */
export function ionize(start: Mechanism, { carbonId, leavingId, leavingGroup, cation }: Substrate): Mechanism {
  const mechanism = start.clone();
  mechanism.applyStep(
    COMMON_STEPS.ionization,
    { carbon: carbonId, leavingGroup: leavingId },
    { leavingGroup, cation: nameCation(cation) },
  );
  return mechanism;
}

/** A halogen or an OH on a β carbon bridges to the cation or drives a shift. */
function hasParticipatingNeighbor({ molecule, carbonId }: Substrate): boolean {
  return filterGroups(classifyGroups(molecule), 'alkylHalide', 'alcohol').some(
    ({ atomIds }) => getBondOrder(molecule, atomIds[0], carbonId) > 0,
  );
}

/** Ionizes `substrate` and lets the cation rearrange. Undefined when none forms or the rules do not settle its fate. */
export function formCation(start: Mechanism, substrate: Substrate): Cation | undefined {
  if (hasParticipatingNeighbor(substrate)) return undefined;
  const ionized = ionize(start, substrate);
  const rearrangement = rearrangeCation(ionized, substrate.carbonId);
  if (!rearrangement) return undefined;
  if (canIonize(substrate)) return { ...rearrangement, mechanism: ionized, substrate };
  const [assistingShift] = rearrangement.shifts;
  if (!assistingShift || substrate.cation.degree !== 1) return undefined;
  const mechanism = start.clone();
  const { originId: origin, migrantId: migrant } = assistingShift;
  mechanism.applyStep(
    STEPS.assistedIonization,
    { origin, migrant, carbon: substrate.carbonId, leavingGroup: substrate.leavingId },
    { leavingGroup: substrate.leavingGroup, cation: nameCation(assistingShift.newCation) },
  );
  const further = rearrangeCation(mechanism, origin);
  return further && { ...further, mechanism, substrate, assistingShift };
}

export function isRearranged({ shifts, assistingShift }: Cation): boolean {
  return shifts.length > 0 || assistingShift !== undefined;
}

export function planE1(start: Mechanism, cationId: AtomId, base: Species): Elimination | undefined {
  const sites = findBetaSites({ molecule: start.molecule, carbonId: cationId });
  return planElimination({ start, base, leavingGroup: '', control: 'cation' }, sites);
}

function explainResonance({ substrate, molecule, cationId }: Cation): Factor | undefined {
  const { resonance } = substrate.cation;
  if (resonance !== 'allylic' && resonance !== 'benzylic') return undefined;
  const figure = buildResonanceFigure(getConjugatedForms({ molecule, centerId: cationId }));
  return buildFactor(TEXT.resonance[resonance], getSubstrateTextValues(substrate), figure);
}

function explainAssistingShift({ substrate, assistingShift: shift }: Cation): Factor | undefined {
  if (!shift) return undefined;
  const values = { ...getSubstrateTextValues(substrate), newCation: nameCation(shift.newCation) };
  const figure = buildMoleculeFigure(substrate.molecule, [substrate.carbonId, shift.originId, shift.migrantId]);
  return buildFactor(TEXT.assistingShift, values, figure);
}

/** The factors on what stabilizes the cation and whether it rearranges. */
export function explainCation(cation: Cation): Factor[] {
  return [explainResonance(cation), explainAssistingShift(cation), ...explainRearrangement(cation)].filter(isDefined);
}

/** `finish` completes the reaction from the cation at `cationId`. */
export function findMissedShiftTraps(
  cation: Cation,
  finish: (start: Mechanism, cationId: AtomId) => Mechanism | undefined,
  alternativeReagentId?: string,
): TrapCandidate[] {
  return [cation.assistingShift, ...cation.shifts].filter(isDefined).map((shift) => {
    const details = { source: finish(shift.unshifted, shift.cationId) ?? [], alternativeReagentId };
    if (shift !== cation.assistingShift) return buildMissedShiftTrap(shift, details);
    const values = getSubstrateTextValues(cation.substrate);
    return buildTrap(TEXT.missedAssistingShiftTrap, values, { ...details, occurrence: 'minor' });
  });
}
