import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/addition.json';
import { fillText } from '../../../../utils/text';
import { type AtomId, getElement } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, deprotonate, type Participant } from '../../mechanism/protonTransfers';
import { retainAddition } from '../../mechanism/stereoFilters';
import { getElementName } from '../../naming';
import { assessAlkeneFace } from '../../selectivity/alkeneFace';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import type { Factor, TransformContext } from '../../types';
import { explainTie, nameAdductCation, nameCarbon } from './explainChoice';
import { findCapture, getCaptureBonus } from './internalCapture';
import { type Choice, describeAdductCation, type Orientation } from './orientation';

/** A halonium or mercurinium ion. */
export interface BridgedIon {
  mechanism: Mechanism;
  orientation: Orientation;
  bridgeId: AtomId;
}

/** Drops the isomers in which the bridge would span opposite faces of the C=C. */
export function retainSynBridge(
  { molecule }: TransformContext,
  { mechanism, orientation, bridgeId }: BridgedIon,
): void {
  retainAddition(mechanism, molecule, {
    mode: 'syn',
    attachments: [
      [orientation.attackedId, bridgeId],
      [orientation.centerId, bridgeId],
    ],
  });
}

export function getBridgeNames({ mechanism, bridgeId }: BridgedIon): Record<'ion' | 'element', string> {
  const symbol = getElement(mechanism.molecule, bridgeId) as keyof typeof TEXT.bridged.ions;
  return { ion: TEXT.bridged.ions[symbol], element: symbol === 'Hg' ? 'mercury' : getElementName(symbol) };
}

/** Returns a copy of the ion's mechanism, opened from the back. `base` removes the proton of a neutral nucleophile. */
export function openBridge(ion: BridgedIon, nucleophile: Participant, base?: Participant): Mechanism {
  const mechanism = ion.mechanism.clone();
  const nucleophileId = addParticipant(mechanism, nucleophile);
  mechanism.applyStep(
    STEPS.bridgeOpening,
    { nucleophile: nucleophileId, center: ion.orientation.centerId, bridge: ion.bridgeId },
    { ...getBridgeNames(ion), nucleophile: nucleophile.name },
  );
  if (base) deprotonate(mechanism, nucleophileId, { base });
  return mechanism;
}

/** A nucleophile opens the bridge at the carbon that holds more of the charge. */
export function getOpeningScore({ molecule, groups }: TransformContext, orientation: Orientation): number {
  return describeAdductCation(molecule, orientation).score + getCaptureBonus(molecule, groups, orientation);
}

/** In a rigid skeleton, bridged ions rearrange or open by conformation, which the rules do not cover. */
export function isOpeningSettled({ molecule, groups }: TransformContext, { favored }: Choice): boolean {
  return favored.every(
    ({ site, centerId }) =>
      assessAlkeneFace(molecule, getPiBond(site)).kind === 'open' &&
      findCapture(molecule, groups, centerId)?.isSettled !== false,
  );
}

export function explainBridge(ion: BridgedIon): Factor {
  const atomIds = [ion.bridgeId, ...getPiBond(ion.orientation.site)];
  return buildFactor(TEXT.bridged.pathway, getBridgeNames(ion), buildMoleculeFigure(ion.mechanism.molecule, atomIds));
}

/** Whether one carbon of the bridge holds more of the charge than the other. */
export function isLopsided({ molecule }: TransformContext, { favored, reversed }: Choice): boolean {
  return (
    reversed !== undefined &&
    describeAdductCation(molecule, favored[0]).score > describeAdductCation(molecule, reversed).score
  );
}

/** Returns the clause of a summary that names the attacked carbon, or an empty string. */
export function describeOpeningPosition(context: TransformContext, choice: Choice): string {
  const [{ attackedId, centerId }] = choice.favored;
  const center = nameCarbon(context.molecule, centerId, attackedId);
  return isLopsided(context, choice) ? fillText(TEXT.bridged.summaryPosition, { center }) : '';
}

export function explainOpeningPosition(context: TransformContext, choice: Choice, ion: BridgedIon): Factor[] {
  const { molecule } = context;
  if (!choice.reversed) return explainTie(molecule, choice);
  const { attackedId, centerId } = ion.orientation;
  const values = {
    ...getBridgeNames(ion),
    center: nameCarbon(molecule, centerId, attackedId),
    cation: nameAdductCation(molecule, ion.orientation),
    otherCation: nameAdductCation(molecule, choice.reversed),
  };
  const figure = buildMoleculeFigure(ion.mechanism.molecule, [centerId], [{ atomId: centerId, text: 'δ+' }]);
  return [buildFactor(isLopsided(context, choice) ? TEXT.bridged.position : TEXT.bridged.ringSize, values, figure)];
}
