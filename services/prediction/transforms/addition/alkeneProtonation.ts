import { getSpecies } from '../../../../data/reagents';
import COMMON_STEPS from '../../../../data/steps/common.json';
import TEXT from '../../../../data/text/addition.json';
import { getHeavyNeighborIds, getHydrogenIds, isSp3Carbon } from '../../../chemistry/molecule';
import { findSmallestRing, isAromatic } from '../../../chemistry/rings';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, protonate, WATER } from '../../mechanism/protonTransfers';
import { rearrangeCation, type Rearrangement } from '../../mechanism/rearrangement';
import type { TransformContext } from '../../types';
import { addElectrophile, type AdductCation, captureCation } from './electrophile';
import { nameAdductCation } from './explainChoice';
import { type Capture, findCapture } from './internalCapture';
import type { Orientation } from './orientation';

export interface AcidPathway {
  orientation: Orientation;
  /** The cation after any rearrangement. */
  cation: AdductCation;
  rearrangement: Rearrangement;
  capture?: Capture;
  /** The adduct of an enol ether and water, ahead of its cleavage. */
  hemiacetal?: Mechanism;
  mechanism: Mechanism;
}

export function protonateAlkene({ molecule, reagent }: TransformContext, orientation: Orientation): AdductCation {
  const cation = nameAdductCation(molecule, orientation);
  return addElectrophile(new Mechanism(molecule), orientation, { reagent, cation });
}

function closeRing({ reagent }: TransformContext, cation: AdductCation, { oxygenId, ring }: Capture): Mechanism {
  const mechanism = cation.mechanism.clone();
  const roles = { nucleophile: oxygenId, carbon: ring[ring.length - 1] };
  mechanism.applyStep(COMMON_STEPS.cationCapture, roles, { nucleophile: TEXT.capture.nucleophile });
  const base = { atomId: cation.nucleophileId, name: getSpecies(reagent, 'nucleophile').name };
  deprotonate(mechanism, oxygenId, { base });
  return mechanism;
}

function cleaveHemiacetal({ reagent }: TransformContext, pathway: AcidPathway): Mechanism {
  const mechanism = pathway.mechanism.clone();
  const [, carbonId, etherOxygenId] = pathway.orientation.site.atomIds;
  const { nucleophileId } = pathway.cation;
  protonate(mechanism, etherOxygenId, { acid: getSpecies(reagent, 'acid'), site: 'ether oxygen' });
  mechanism.allowSwappingLastSteps();
  mechanism.applyStep(
    COMMON_STEPS.collapse,
    { heteroatom: nucleophileId, carbon: carbonId, leavingGroup: etherOxygenId },
    { heteroatom: 'oxygen', leavingGroup: 'the alcohol' },
  );
  deprotonate(mechanism, nucleophileId, { base: WATER, site: 'the carbonyl oxygen' });
  return mechanism;
}

/** Enol esters react at their C=O instead, and a cyclic hemiacetal is in equilibrium with its open chain. */
function finishEnolEther(context: TransformContext, pathway: AcidPathway): AcidPathway | undefined {
  const { molecule, reagent } = context;
  const [, carbonId, oxygenId] = pathway.orientation.site.atomIds;
  const isEther = getHeavyNeighborIds(molecule, oxygenId).every(
    (atomId) => atomId === carbonId || isSp3Carbon(molecule, atomId) || isAromatic(molecule, atomId),
  );
  if (!isEther || pathway.orientation.centerId !== carbonId) return undefined;
  const isHemiacetal =
    reagent.species.base && getHydrogenIds(pathway.mechanism.molecule, pathway.cation.nucleophileId).length > 0;
  if (!isHemiacetal) return pathway;
  if (findSmallestRing(molecule, [oxygenId])) return undefined;
  return { ...pathway, hemiacetal: pathway.mechanism, mechanism: cleaveHemiacetal(context, pathway) };
}

/** Protonates the C=C and follows the cation to a neutral product. Undefined where the rules do not settle its fate. */
export function runAcidPathway(context: TransformContext, orientation: Orientation): AcidPathway | undefined {
  const { groups, reagent } = context;
  const cation = protonateAlkene(context, orientation);
  // A tethered OH captures the first cation faster than it can rearrange.
  const rearrangement = findCapture(cation.mechanism.molecule, groups, orientation.centerId)
    ? { cationId: orientation.centerId, molecule: cation.mechanism.molecule, shifts: [] }
    : rearrangeCation(cation.mechanism, orientation.centerId);
  if (!rearrangement) return undefined;
  const capture = findCapture(rearrangement.molecule, groups, rearrangement.cationId);
  if (capture) {
    return capture.isSettled
      ? { orientation, cation, rearrangement, capture, mechanism: closeRing(context, cation, capture) }
      : undefined;
  }
  const mechanism = captureCation(cation, rearrangement.cationId, reagent);
  const pathway = { orientation, cation, rearrangement, mechanism };
  return orientation.site.kind === 'enolEther' ? finishEnolEther(context, pathway) : pathway;
}
