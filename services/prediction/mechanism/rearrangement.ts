import STEPS from '../../../data/steps/common.json';
import TEXT from '../../../data/text/carbocation.json';
import { uniqueBy } from '../../../utils/collections';
import { addIndefiniteArticle, capitalize, fillText, spellCount, type TextValues } from '../../../utils/text';
import {
  type AtomId,
  findPiPartnerId,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  getSubstituentIds,
  isSp3Carbon,
  type Molecule,
} from '../../chemistry/molecule';
import { findSmallestRing, isAromatic, isInBridgedRing } from '../../chemistry/rings';
import { getSymmetryKey } from '../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../explanation';
import { describeCation, type IntermediateDescription } from '../selectivity/intermediateStability';
import { rankCandidates } from '../selectivity/rankCandidates';
import type { Factor, Panel, TrapCandidate } from '../types';
import type { Mechanism } from './Mechanism';

type ShiftKind = keyof typeof TEXT.shifts;

const MIGRATORY_APTITUDES: Record<ShiftKind, number> = { ringExpansion: 4, hydride: 3, aryl: 2, methyl: 1, alkyl: 0 };

interface ShiftCandidate {
  kind: ShiftKind;
  originId: AtomId;
  migrantId: AtomId;
  newCation: IntermediateDescription;
  /** The size of the ring that expands. */
  ringSize?: number;
}

export interface Shift extends ShiftCandidate {
  /** The mechanism as it stood at the cation that shifted, from which the unrearranged trap continues. */
  unshifted: Mechanism;
  cationId: AtomId;
  shifted: Molecule;
}

export interface Rearrangement {
  /** The carbon that carries the charge at the end. */
  cationId: AtomId;
  molecule: Molecule;
  shifts: readonly Shift[];
}

function describeShift(molecule: Molecule, cationId: AtomId, [originId, migrantId]: readonly AtomId[]): ShiftCandidate {
  const newCation = describeCation(molecule, originId, migrantId);
  const candidate = { originId, migrantId, newCation };
  if (getElement(molecule, migrantId) === 'H') return { ...candidate, kind: 'hydride' };
  const ring = findSmallestRing(molecule, [originId, migrantId]);
  const isExpandable =
    ring?.length === 4 || (ring?.length === 5 && getNeighborIds(molecule, originId, 'C').length === 4);
  if (ring && isExpandable && !ring.includes(cationId))
    return { ...candidate, kind: 'ringExpansion', ringSize: ring.length };
  if (isAromatic(molecule, migrantId)) return { ...candidate, kind: 'aryl' };
  return { ...candidate, kind: getHydrogenIds(molecule, migrantId).length === 3 ? 'methyl' : 'alkyl' };
}

/** A shift helps when it expands a strained ring, raises the degree, or makes the cation benzylic. */
function findHelpfulShifts(molecule: Molecule, cationId: AtomId): ShiftCandidate[] {
  const cation = describeCation(molecule, cationId);
  if (cation.resonance || findPiPartnerId(molecule, cationId) !== undefined) return [];
  const shifts = getNeighborIds(molecule, cationId)
    .filter((originId) => isSp3Carbon(molecule, originId))
    .flatMap((originId) =>
      getSubstituentIds(molecule, originId, cationId)
        .filter(
          (migrantId) =>
            getElement(molecule, migrantId) === 'H' ||
            isSp3Carbon(molecule, migrantId) ||
            isAromatic(molecule, migrantId),
        )
        .map((migrantId) => describeShift(molecule, cationId, [originId, migrantId])),
    )
    .filter(({ kind, newCation }) => {
      const isMoreStable =
        (newCation.degree > cation.degree || newCation.resonance === 'benzylic') && newCation.score > cation.score;
      return kind === 'ringExpansion' || isMoreStable;
    });
  return uniqueBy(shifts, ({ originId, migrantId }) => getSymmetryKey(molecule, [originId, migrantId]));
}

/** Cations in bridged rings or beside a cyclopropane rearrange in ways that a course does not predict. */
function isOutsideRules(molecule: Molecule, cationId: AtomId): boolean {
  return [cationId, ...getNeighborIds(molecule, cationId, 'C')].some(
    (atomId) => isInBridgedRing(molecule, atomId) || findSmallestRing(molecule, [atomId])?.length === 3,
  );
}

/** Applies 1,2-shifts to the free cation until none helps. Returns undefined when the rules do not settle the outcome. */
export function rearrangeCation(mechanism: Mechanism, initialCationId: AtomId): Rearrangement | undefined {
  const shifts: Shift[] = [];
  let cationId = initialCationId;
  while (!isOutsideRules(mechanism.molecule, cationId)) {
    const { favored } = rankCandidates(findHelpfulShifts(mechanism.molecule, cationId), [
      { feature: 'ringStrain', getScore: (shift) => Number(shift.kind === 'ringExpansion') },
      { feature: 'stability', getScore: (shift) => shift.newCation.score },
      { feature: 'aptitude', getScore: (shift) => MIGRATORY_APTITUDES[shift.kind] },
    ]);
    if (favored.length === 0) return { cationId, molecule: mechanism.molecule, shifts };
    const [candidate] = favored;
    if (favored.length > 1 || candidate.newCation.resonance === 'heteroatom') return undefined;
    const unshifted = mechanism.clone();
    const values = getShiftTextValues(candidate, describeCation(mechanism.molecule, cationId));
    mechanism.applyStep(
      STEPS.shift,
      { origin: candidate.originId, migrant: candidate.migrantId, cation: cationId },
      values,
    );
    shifts.push({ ...candidate, unshifted, cationId, shifted: mechanism.molecule });
    cationId = candidate.originId;
  }
  return undefined;
}

/** Returns a phrase such as "a secondary cation". */
export function nameCation(cation: IntermediateDescription): string {
  return addIndefiniteArticle(`${cation.name} cation`);
}

function getShiftTextValues(
  { kind, newCation, ringSize }: ShiftCandidate,
  cation: IntermediateDescription,
): TextValues {
  const { name, migrant } = TEXT.shifts[kind];
  const outcome = ringSize
    ? fillText(TEXT.expansionOutcome, { ringSize: spellCount(ringSize), newRingSize: spellCount(ringSize + 1) })
    : fillText(TEXT.stabilityOutcome, { cation: nameCation(cation), newCation: nameCation(newCation) });
  return { shift: name, shiftWithArticle: addIndefiniteArticle(name), migrant, outcome };
}

/** A figure panel of the cation at `cationId`, captioned with its class. */
export function buildCationPanel(molecule: Molecule, cationId: AtomId): Panel {
  return { molecule, highlightedAtomIds: [cationId], caption: capitalize(describeCation(molecule, cationId).name) };
}

function explainShift(shift: Shift, index: number): Factor {
  const favored = buildCationPanel(shift.shifted, shift.originId);
  const disfavored = buildCationPanel(shift.unshifted.molecule, shift.cationId);
  const values = getShiftTextValues(shift, describeCation(shift.unshifted.molecule, shift.cationId));
  const { ringSize } = shift;
  const nameRing = (size: number): string => capitalize(`${spellCount(size)}-membered ring`);
  return buildFactor(index === 0 ? TEXT.shiftFactor : TEXT.furtherShiftFactor, values, {
    kind: 'comparison',
    favored: ringSize ? { ...favored, caption: nameRing(ringSize + 1) } : favored,
    disfavored: ringSize ? { ...disfavored, caption: nameRing(ringSize) } : disfavored,
  });
}

/** One factor per shift. Without a shift, only a plain secondary cation raises the question. */
export function explainRearrangement({ cationId, molecule, shifts }: Rearrangement): Factor[] {
  if (shifts.length > 0) return shifts.map(explainShift);
  const cation = describeCation(molecule, cationId);
  const hasOtherPosition = getNeighborIds(molecule, cationId, 'C').some(
    (atomId) => getHydrogenIds(molecule, atomId).length < 3,
  );
  // The conventions allow no shift to an allylic or heteroatom-bearing carbon, although that cation would be more stable.
  const hasStabilizedNeighbor = getNeighborIds(molecule, cationId, 'C').some(
    (atomId) => describeCation(molecule, atomId).resonance,
  );
  if (cation.degree !== 2 || cation.resonance || !hasOtherPosition || hasStabilizedNeighbor) return [];
  return [
    buildFactor(
      TEXT.noShiftFactor,
      { cation: nameCation(cation) },
      buildMoleculeFigure(molecule, [cationId], [{ atomId: cationId, text: cation.mark }]),
    ),
  ];
}

/** The trap of finishing the reaction at the cation that `shift` starts from. */
export function buildMissedShiftTrap(
  shift: Shift,
  details: Pick<TrapCandidate, 'source' | 'alternativeReagentId'>,
): TrapCandidate {
  const cation = describeCation(shift.unshifted.molecule, shift.cationId);
  const text = shift.ringSize ? TEXT.missedExpansion : TEXT.missedShift;
  const values = { ...getShiftTextValues(shift, cation), cation: cation.name, newCation: nameCation(shift.newCation) };
  return buildTrap(text, values, { ...details, occurrence: 'minor' });
}
