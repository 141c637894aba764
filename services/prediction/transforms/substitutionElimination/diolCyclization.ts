import TEXT from '../../../../data/text/substitutionEliminationAlcohols.json';
import { fillText, spellCount } from '../../../../utils/text';
import { findShortestPath } from '../../../chemistry/rings';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { WATER } from '../../mechanism/protonTransfers';
import type { TransformResult } from '../../types';
import { formCation } from './cation';
import { displace, hasConfiguration, neutralize } from './displacement';
import { planE2 } from './elimination';
import { closeRingOnCation, isOpenChain } from './internalCapture';
import { canIonize, type Substrate } from './substrate';

/** Closes a 1,4- or 1,5-diol to an ether. `start` has protonated `alcohol`, the OH that gives the better cation. */
export function cyclizeDiol(start: Mechanism, alcohol: Substrate, other: Substrate): TransformResult {
  const { molecule, carbonId } = alcohol;
  const path = findShortestPath(molecule, [other.leavingId, carbonId]) ?? [];
  if (![5, 6].includes(path.length) || !isOpenChain(molecule, path)) return { status: 'unsupported' };
  if (canIonize(alcohol)) {
    // With a tie, the OH that leaves decides which stereocenter survives.
    const isTie = other.cation.score === alcohol.cation.score;
    const isAmbiguous = isTie && (hasConfiguration(alcohol) || !areEquivalentAtoms(molecule, carbonId, other.carbonId));
    const cation = isAmbiguous ? undefined : formCation(start, alcohol);
    if (!cation || cation.shifts.length > 0) return { status: 'unsupported' };
    return closeRingOnCation(cation, WATER, 'diol_cyclization');
  }
  const mechanism = displace({
    start,
    substrate: alcohol,
    nucleophile: { atomId: other.leavingId, name: 'the other OH' },
  });
  neutralize(mechanism, other.leavingId, WATER);
  const values = { ringSize: spellCount(path.length) };
  return {
    status: 'reacted',
    reactionId: 'diol_cyclization',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(TEXT.diol.summary, values),
      factors: [buildFactor(TEXT.diol.factor, values, buildMoleculeFigure(molecule, path))],
      labelIds: ['cyclicEtherFormation', 'sn2'],
    }),
    findTraps: () => [
      buildTrap(TEXT.diol.alkeneTrap, values, {
        source: planE2(alcohol, { start, base: WATER, control: 'smallBase' })?.mechanisms[0] ?? [],
        occurrence: 'minor',
      }),
    ],
  };
}
