import TEXT from '../../../../data/text/addition.json';
import { isHalogen } from '../../../chemistry/elements';
import { getHydrogenIds, getNeighborIds, isSp3Carbon } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildTrap } from '../../explanation';
import { buildMissedShiftTrap } from '../../mechanism/rearrangement';
import { getCarbonDegree } from '../../naming';
import type { TransformContext, TrapCandidate } from '../../types';
import { type AcidAddition, findLessStableOrientation, getAcidAdducts, getTextValues } from './acidAdditionExplanation';
import { type AcidPathway, protonateAlkene, runAcidPathway } from './alkeneProtonation';
import {
  captureCation,
  DOUBLE_ADDITION_REAGENT_IDS,
  getNucleophileSmiles,
  getReagentNames,
  sketchAddition,
} from './electrophile';
import { findSiteTraps } from './explainChoice';
import { buildMissedCaptureTrap } from './internalCapture';
import { describeAdductCation, getOuterIds, isCenterMoreSubstituted } from './orientation';
import { findFaceTraps } from './stereoOutcome';

/** Keyed by `getNucleophileSmiles`. */
const REVERSING_REAGENT_IDS: Readonly<Record<string, string | undefined>> = { Br: 'hbr_peroxide', O: 'hydroboration' };

function findCationTraps({ reagent }: TransformContext, pathway: AcidPathway): TrapCandidate[] {
  const { cation, rearrangement, capture, hemiacetal } = pathway;
  const traps = rearrangement.shifts.map((shift) =>
    buildMissedShiftTrap(shift, {
      source: captureCation({ ...cation, mechanism: shift.unshifted }, shift.cationId, reagent),
      alternativeReagentId: getNucleophileSmiles(reagent) === 'O' ? 'oxymercuration' : undefined,
    }),
  );
  if (capture) {
    const source = captureCation(cation, rearrangement.cationId, reagent);
    traps.push(buildMissedCaptureTrap(capture, getReagentNames(reagent).nucleophile, source));
  }
  if (hemiacetal) traps.push(buildTrap(TEXT.acid.hemiacetalTrap, {}, { source: hemiacetal, occurrence: 'not_formed' }));
  return traps;
}

function findReversedTraps(addition: AcidAddition): TrapCandidate[] {
  const { context, choice } = addition;
  const { molecule, reagent } = context;
  const reversed = findLessStableOrientation(addition);
  if (!reversed) return [];
  const [orientation] = choice.favored;
  const isDecidedByResonance =
    describeAdductCation(molecule, orientation).resonance && !isCenterMoreSubstituted(molecule, orientation);
  return [
    buildTrap(isDecidedByResonance ? TEXT.acid.reversedCloseTrap : TEXT.acid.reversedTrap, getTextValues(addition), {
      source: captureCation(protonateAlkene(context, reversed), reversed.centerId, reagent),
      occurrence: describeAdductCation(molecule, reversed).degree > 1 ? 'minor' : 'not_formed',
      alternativeReagentId: REVERSING_REAGENT_IDS[getNucleophileSmiles(reagent)],
    }),
  ];
}

/** Moves the charge of an unrearranged secondary cation to a tertiary carbon two bonds away. */
function findDistantShiftTraps({ molecule, reagent }: TransformContext, pathway: AcidPathway): TrapCandidate[] {
  const { orientation, rearrangement } = pathway;
  const { attackedId, centerId } = orientation;
  const { degree, resonance } = describeAdductCation(molecule, orientation);
  if (rearrangement.shifts.length > 0 || degree !== 2 || resonance) return [];
  return getNeighborIds(molecule, centerId, 'C')
    .flatMap((neighborId) => getOuterIds(molecule, [neighborId, centerId]))
    .filter((atomId) => isSp3Carbon(molecule, atomId) && getCarbonDegree(molecule, atomId) === 3)
    .filter((atomId) => getHydrogenIds(molecule, atomId).length === 1)
    .map((atomId) => {
      const substituents = [[atomId, getNucleophileSmiles(reagent)] as const];
      const source = rewriteMolecule(molecule, { bonds: [[attackedId, centerId, 1]], substituents });
      return buildTrap(TEXT.acid.distantShiftTrap, {}, { source, occurrence: 'not_formed' });
    });
}

function findDoubleAdditionTraps({ context: { molecule, reagent }, choice }: AcidAddition): TrapCandidate[] {
  if (choice.reversed) return [];
  const smiles = getNucleophileSmiles(reagent);
  const oxygenGroup = smiles === 'O' ? 'OH' : 'OR';
  return [
    buildTrap(
      TEXT.acid.doubleTrap,
      { group: isHalogen(smiles) ? smiles : oxygenGroup },
      {
        source: sketchAddition(molecule, choice.favored[0], { attacked: smiles, center: smiles }),
        occurrence: 'not_formed',
        alternativeReagentId: DOUBLE_ADDITION_REAGENT_IDS[smiles],
      },
    ),
  ];
}

export function findAcidAdditionTraps(addition: AcidAddition): TrapCandidate[] {
  const { context, choice, pathways } = addition;
  return [
    ...pathways.flatMap((pathway) => findCationTraps(context, pathway)),
    ...findReversedTraps(addition),
    ...findSiteTraps(choice, (rival) => runAcidPathway(context, rival)?.mechanism),
    ...(choice.isMixture ? [] : findDistantShiftTraps(context, pathways[0])),
    ...(choice.isMixture ? [] : findFaceTraps(getAcidAdducts(addition), context.molecule)),
    ...findDoubleAdditionTraps(addition),
  ];
}
