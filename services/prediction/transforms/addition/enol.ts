import TEXT from '../../../../data/text/additionAlkyne.json';
import { addIndefiniteArticle } from '../../../../utils/text';
import { type AtomId, getFragment, getHydrogenIds, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { clearDoubleBondGeometry } from '../../../chemistry/stereo';
import { buildFactor, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { tautomerizeEnol } from '../../mechanism/protonTransfers';
import type { Factor, TrapCandidate } from '../../types';

/** The enol that the hydration of a triple bond gives. */
export interface Enol {
  mechanism: Mechanism;
  /** The carbon that holds the OH. */
  carbonId: AtomId;
  alphaId: AtomId;
  medium: 'acid' | 'base';
}

function getEnolAtomIds({ mechanism, carbonId, alphaId }: Enol): AtomId[] {
  return [alphaId, carbonId, getNeighborIds(mechanism.molecule, carbonId, 'O')[0]];
}

/** Returns a copy of the enol's mechanism that ends at the carbonyl compound. */
export function tautomerize(enol: Enol): Mechanism {
  const mechanism = enol.mechanism.clone();
  tautomerizeEnol(mechanism, getEnolAtomIds(enol), enol.medium);
  return mechanism;
}

export function nameCarbonyl({ mechanism, carbonId }: Enol): string {
  return getHydrogenIds(mechanism.molecule, carbonId).length > 0 ? 'aldehyde' : 'ketone';
}

export function explainTautomer(enol: Enol): Factor {
  const highlightedAtomIds = getEnolAtomIds(enol);
  return buildFactor(
    TEXT.tautomer,
    { carbonylWithArticle: addIndefiniteArticle(nameCarbonyl(enol)), medium: enol.medium },
    {
      kind: 'comparison',
      favored: { molecule: tautomerize(enol).molecule, highlightedAtomIds, caption: TEXT.captions.keto },
      disfavored: { molecule: enol.mechanism.molecule, highlightedAtomIds, caption: TEXT.captions.enol },
    },
  );
}

export function findEnolTraps(alkyne: Molecule, { mechanism, carbonId, alphaId }: Enol): TrapCandidate[] {
  const enol = clearDoubleBondGeometry(getFragment(mechanism.molecule, carbonId), [alphaId, carbonId]);
  const alcohols = rewriteMolecule(alkyne, { bonds: [[carbonId, alphaId, 1]], substituents: [[carbonId, 'O']] });
  return [
    buildTrap(TEXT.traps.enol, {}, { source: [enol], occurrence: 'not_formed' }),
    buildTrap(TEXT.traps.alcohol, {}, { source: alcohols, occurrence: 'not_formed' }),
  ];
}
