import type { Species } from '../../../../data/schemas';
import TEXT from '../../../../data/text/substitutionEliminationCations.json';
import { fillText, spellCount } from '../../../../utils/text';
import type { AtomId, Molecule } from '../../../chemistry/molecule';
import { findShortestPath, findSmallestRing } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { TransformResult } from '../../types';
import { bondToCation, findInternalHydroxylIds } from './capture';
import { type Cation, explainCation, isRearranged, planE1 } from './cation';
import { getSubstrateTextValues } from './substrate';

/** A closure across or onto an existing ring depends on geometry that the rules do not cover. */
export function isOpenChain(molecule: Molecule, path: readonly AtomId[]): boolean {
  return path.slice(1).every((atomId, index) => !findSmallestRing(molecule, [atomId, path[index]]));
}

/** An OH of the same molecule captures the cation and closes a five- or six-membered ether. */
export function closeRingOnCation(cation: Cation, base: Species, reactionId: string): TransformResult {
  const { molecule, cationId, substrate } = cation;
  const [oxygenId, ...otherOxygenIds] = findInternalHydroxylIds(cation);
  const path = findShortestPath(molecule, [oxygenId, cationId]) ?? [];
  if (otherOxygenIds.length > 0 || isRearranged(cation) || !isOpenChain(molecule, path))
    return { status: 'unsupported' };
  const nucleophile = { atomId: oxygenId, name: 'the OH' };
  const values = { ...getSubstrateTextValues(substrate), ringSize: spellCount(path.length) };
  return {
    status: 'reacted',
    reactionId,
    mechanisms: [bondToCation(cation.mechanism, cationId, { nucleophile, base })],
    explain: () => ({
      summary: fillText(TEXT.internalCapture.summary, values),
      factors: [
        ...explainCation(cation),
        buildFactor(TEXT.internalCapture, values, buildMoleculeFigure(molecule, path)),
      ],
      labelIds: ['sn1', 'cyclicEtherFormation'],
    }),
    findTraps: () => [
      buildTrap(TEXT.openChainTrap, values, {
        source: planE1(cation.mechanism, cationId, base)?.mechanisms[0] ?? [],
        occurrence: 'minor',
      }),
    ],
  };
}
