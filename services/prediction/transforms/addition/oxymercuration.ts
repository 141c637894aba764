import type { LabelId } from '../../../../data/glossary';
import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/addition.json';
import { fillText } from '../../../../utils/text';
import { getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { WATER } from '../../mechanism/protonTransfers';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { describeAlkene } from '../../selectivity/alkeneStability';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import {
  type BridgedIon,
  describeOpeningPosition,
  explainBridge,
  explainOpeningPosition,
  getBridgeNames,
  getOpeningScore,
  isLopsided,
  isOpeningSettled,
  openBridge,
  retainSynBridge,
} from './bridgedIon';
import { sketchAddition } from './electrophile';
import { explainSite, findSiteTraps } from './explainChoice';
import { buildMissedCaptureTrap, type Capture, explainCapture, findCapture } from './internalCapture';
import {
  type Choice,
  chooseOrientation,
  hasPolarSubstituent,
  isCenterMoreSubstituted,
  type Orientation,
} from './orientation';
import { findRearrangedTraps } from './rearrangedTrap';
import { explainFaces, findFaceTraps, getAdducts } from './stereoOutcome';

function formMercurinium(context: TransformContext, orientation: Orientation): BridgedIon {
  const mechanism = new Mechanism(context.molecule);
  const [bridgeId] = mechanism.addSpecies('[Hg+]OC(C)=O');
  const roles = { attacked: orientation.attackedId, center: orientation.centerId, bridge: bridgeId };
  mechanism.applyStep(STEPS.mercuriniumFormation, roles);
  const ion = { mechanism, orientation, bridgeId };
  retainSynBridge(context, ion);
  return ion;
}

/** The reduction passes through a radical, which is shown only where it scrambles a stereocenter. */
function removeMercury(mechanism: Mechanism, { orientation, bridgeId }: BridgedIon): void {
  const [boronId] = mechanism.addSpecies('[BH4-]');
  const roles = {
    carbon: orientation.attackedId,
    mercury: bridgeId,
    hydrogen: getHydrogenIds(mechanism.molecule, boronId)[0],
  };
  const reductionRoles = { ...roles, boron: boronId, acetate: getNeighborIds(mechanism.molecule, bridgeId, 'O')[0] };
  if (getHydrogenIds(mechanism.molecule, orientation.attackedId).length > 0) {
    mechanism.applyStep(STEPS.demercuration, reductionRoles);
    return;
  }
  mechanism.applyStep(STEPS.mercuryHydride, reductionRoles);
  mechanism.applyStep(STEPS.mercuryHydrogenTransfer, roles);
}

function runAddition(context: TransformContext, orientation: Orientation, capture?: Capture): Mechanism {
  const ion = formMercurinium(context, orientation);
  const mechanism = openBridge(
    ion,
    capture ? { atomId: capture.oxygenId, name: TEXT.capture.nucleophile } : WATER,
    WATER,
  );
  removeMercury(mechanism, ion);
  return mechanism;
}

function explain(context: TransformContext, choice: Choice, mechanisms: readonly Mechanism[]): Explanation {
  const { molecule, groups } = context;
  const [orientation] = choice.favored;
  const ion = formMercurinium(context, orientation);
  const capture = findCapture(molecule, groups, orientation.centerId);
  const labelIds: LabelId[] = ['oxymercuration'];
  if (isCenterMoreSubstituted(molecule, orientation)) labelIds.push('markovnikov');
  if (capture) labelIds.push('internalCapture');
  return {
    summary: fillText(TEXT.bridged.summary.oxymercuration, {
      nucleophile: capture ? TEXT.capture.nucleophile : WATER.name,
      position: describeOpeningPosition(context, choice),
    }),
    factors: [
      ...explainSite(molecule, choice, 'hindrance'),
      explainBridge(ion),
      ...(capture ? [explainCapture(ion.mechanism.molecule, capture, WATER.name)] : []),
      ...explainOpeningPosition(context, choice, ion),
      ...explainFaces(getAdducts(mechanisms, orientation.centerId), molecule, 'C=C'),
    ],
    labelIds,
  };
}

function findTraps(context: TransformContext, choice: Choice, mechanisms: readonly Mechanism[]): TrapCandidate[] {
  const { molecule, groups } = context;
  const [orientation] = choice.favored;
  const { attackedId, centerId } = orientation;
  const capture = findCapture(molecule, groups, centerId);
  const values = getBridgeNames(formMercurinium(context, orientation));
  const traps = capture
    ? [buildMissedCaptureTrap(capture, WATER.name, runAddition(context, orientation))]
    : findRearrangedTraps(context, { text: TEXT.bridged.shiftTrap, values, reagentId: 'h3o', smiles: 'O' });
  if (choice.reversed && isLopsided(context, choice)) {
    const source = runAddition(context, choice.reversed);
    traps.push(
      buildTrap(
        TEXT.bridged.reversedTrap,
        {},
        { source, occurrence: 'not_formed', alternativeReagentId: 'hydroboration' },
      ),
    );
  }
  traps.push(
    ...findSiteTraps(choice, (rival) => runAddition(context, rival)),
    ...findFaceTraps(getAdducts(mechanisms, centerId), molecule),
  );
  if (getHydrogenIds(molecule, centerId).length > 0) {
    const source = rewriteMolecule(molecule, {
      bonds: [[attackedId, centerId, 1]],
      substituents: [[centerId, 'O', 2]],
    });
    traps.push(buildTrap(TEXT.bridged.ketoneTrap, {}, { source, occurrence: 'not_formed' }));
  }
  if (!choice.reversed) {
    const source = sketchAddition(molecule, orientation, { attacked: 'O', center: 'O' });
    const details = { source, occurrence: 'not_formed', alternativeReagentId: 'oso4' } as const;
    traps.push(buildTrap(TEXT.bridged.diolTrap, {}, details));
  }
  return traps;
}

/** Hydrates a C=C through a mercurinium ion, which cannot rearrange. */
export const applyOxymercuration: Transform = (context) => {
  const { molecule, sites, groups } = context;
  const choice = chooseOrientation(molecule, sites, {
    getScore: (orientation) => getOpeningScore(context, orientation),
    getSiteScore: (site) => -describeAlkene(molecule, getPiBond(site)).substituentCount,
  });
  if (!choice || !isOpeningSettled(context, choice) || hasPolarSubstituent(molecule, choice.favored[0].site))
    return { status: 'unsupported' };
  const mechanisms = choice.favored.map((orientation) =>
    runAddition(context, orientation, findCapture(molecule, groups, orientation.centerId)),
  );
  return {
    status: 'reacted',
    reactionId: 'oxymercuration',
    mechanisms,
    explain: () => explain(context, choice, mechanisms),
    findTraps: () => findTraps(context, choice, mechanisms),
  };
};
