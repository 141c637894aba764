import type { LabelId } from '../../../../data/glossary';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/common.json';
import TEXT from '../../../../data/text/substitutionEliminationDisplacement.json';
import type { TextValues } from '../../../../utils/text';
import { getCipLabels } from '../../../chemistry/cipLabels';
import { type AtomId, getAtom, getFragment, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { invertCenters } from '../../../chemistry/stereo';
import { buildFactor, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, deprotonate, type Participant } from '../../mechanism/protonTransfers';
import { removeReagentFragments } from '../../products';
import type { Factor, TrapCandidate } from '../../types';
import { findBetaSites } from './betaSites';
import { getSubstrateTextValues, type Substrate } from './substrate';

/** A nucleophile and its target. */
export interface Attack {
  /** The mechanism up to the point at which the group is ready to leave. */
  start: Mechanism;
  substrate: Substrate;
  nucleophile: Participant;
}

export function getAttackTextValues({ substrate, nucleophile }: Attack): TextValues {
  return { ...getSubstrateTextValues(substrate), nucleophile: nucleophile.name };
}

/** A neutral nucleophile is positive once it has bonded, and then loses a proton to `base`. */
export function neutralize(mechanism: Mechanism, atomId: AtomId, base: Species): void {
  if (getAtom(mechanism.molecule, atomId).charge > 0 && getHydrogenIds(mechanism.molecule, atomId).length > 0)
    deprotonate(mechanism, atomId, { base, purpose: TEXT.neutralization });
}

/** Runs the SN2 on a copy of `attack.start`. */
export function displace(attack: Attack): Mechanism {
  const { substrate, nucleophile } = attack;
  const mechanism = attack.start.clone();
  const nucleophileId = addParticipant(mechanism, nucleophile);
  mechanism.applyStep(
    STEPS.backsideAttack,
    { nucleophile: nucleophileId, carbon: substrate.carbonId, leavingGroup: substrate.leavingId },
    getAttackTextValues(attack),
  );
  if ('smiles' in nucleophile) neutralize(mechanism, nucleophileId, nucleophile);
  return mechanism;
}

export function hasConfiguration({ molecule, carbonId }: Substrate): boolean {
  return getAtom(molecule, carbonId).configuration !== undefined;
}

/** Returns the products of `mechanism` with the opposite configuration at the substrate's carbon. */
export function getEpimers({ molecule, carbonId }: Substrate, mechanism: Mechanism): Molecule[] {
  return mechanism.isomers.map((isomer) => invertCenters(removeReagentFragments(isomer, molecule), [carbonId]));
}

function findCipLetter(molecule: Molecule, carbonId: AtomId): string | undefined {
  const labels = getCipLabels(getFragment(molecule, carbonId));
  return labels.find(({ atomIds }) => atomIds.length === 1 && atomIds[0] === carbonId)?.text;
}

/** Whether the R/S letter survives inversion. `letter` is undefined on a center that is only cis or trans. */
function compareLetters({ molecule, carbonId }: Substrate, product: Molecule): { letter?: string; isKept: boolean } {
  const letter = findCipLetter(product, carbonId);
  const isRorS = letter === 'R' || letter === 'S';
  return { letter: isRorS ? letter : undefined, isKept: isRorS && letter === findCipLetter(molecule, carbonId) };
}

export function explainInversion(attack: Attack, mechanism: Mechanism): Factor[] {
  const { substrate } = attack;
  if (!hasConfiguration(substrate)) return [];
  const { letter = '', isKept } = compareLetters(substrate, mechanism.molecule);
  const highlightedAtomIds = [substrate.carbonId];
  return [
    buildFactor(
      isKept ? TEXT.inversionWithSameLetter : TEXT.inversion,
      { ...getAttackTextValues(attack), letter },
      {
        kind: 'comparison',
        favored: { molecule: mechanism.molecule, highlightedAtomIds, caption: TEXT.captions.inverted },
        disfavored: {
          molecule: getEpimers(substrate, mechanism)[0],
          highlightedAtomIds,
          caption: TEXT.captions.retained,
        },
      },
    ),
  ];
}

export function getInversionLabelIds(substrate: Substrate): LabelId[] {
  return hasConfiguration(substrate) ? ['inversion'] : [];
}

export function findRetentionTraps(attack: Attack, mechanism: Mechanism): TrapCandidate[] {
  const { substrate } = attack;
  if (!hasConfiguration(substrate)) return [];
  const { isKept } = compareLetters(substrate, mechanism.molecule);
  return [
    buildTrap(isKept ? TEXT.flippedLetterTrap : TEXT.retentionTrap, getAttackTextValues(attack), {
      source: getEpimers(substrate, mechanism),
      occurrence: 'not_formed',
    }),
  ];
}

/** Where no alkene can form, the remaining mistake is to keep the leaving group and replace a hydrogen. */
export function findReplacedHydrogenTraps(attack: Attack): TrapCandidate[] {
  const { substrate } = attack;
  const [leavingId] = getHydrogenIds(substrate.molecule, substrate.carbonId);
  if (leavingId === undefined || findBetaSites(substrate).length > 0) return [];
  return [
    buildTrap(TEXT.replacedHydrogenTrap, getAttackTextValues(attack), {
      source: displace({ ...attack, substrate: { ...substrate, leavingId, leavingGroup: 'hydride' } }),
      occurrence: 'not_formed',
    }),
  ];
}
