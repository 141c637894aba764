import STEPS from '../../../../data/steps/substitutionElimination.json';
import TEXT from '../../../../data/text/substitutionEliminationAlcohols.json';
import { uniqueBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { type AtomId, getElement, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing, isAromatic } from '../../../chemistry/rings';
import { areEquivalentAtoms, getSymmetryKey } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { WATER } from '../../mechanism/protonTransfers';
import { rankCandidates } from '../../selectivity/rankCandidates';
import type { TransformResult, TrapCandidate } from '../../types';
import { findBetaSites } from './betaSites';
import { ionize } from './cation';
import { neutralize } from './displacement';
import { buildSubstrateFigure, canIonize, getSubstrateTextValues, type Substrate } from './substrate';

type MigrantKind = keyof typeof TEXT.pinacol.migrants;

const APTITUDES: Record<MigrantKind, number> = { hydrogen: 2, aryl: 1, alkyl: 0 };

function classifyMigrant(molecule: Molecule, atomId: AtomId): MigrantKind {
  if (getElement(molecule, atomId) === 'H') return 'hydrogen';
  return isAromatic(molecule, atomId) ? 'aryl' : 'alkyl';
}

function findTraps(alcohol: Substrate, other: Substrate): TrapCandidate[] {
  const { molecule } = alcohol;
  const sites = [alcohol, other].flatMap((substrate) =>
    findBetaSites(substrate)
      .filter(({ betaId }) => betaId !== alcohol.carbonId && betaId !== other.carbonId)
      .slice(0, 1)
      .map(({ betaId }) => ({ ...substrate, betaId })),
  );
  const dehydrate = (count: number): Molecule[] => {
    if (sites.length < count) return [];
    const usedSites = sites.slice(0, count);
    return rewriteMolecule(molecule, {
      bonds: usedSites.flatMap(({ carbonId, leavingId, betaId }) => [
        [carbonId, leavingId, 0] as const,
        [carbonId, betaId, 2] as const,
      ]),
      discardedAtomIds: usedSites.map(({ leavingId }) => leavingId),
    });
  };
  const epoxides = rewriteMolecule(molecule, {
    bonds: [
      [alcohol.carbonId, alcohol.leavingId, 0],
      [alcohol.carbonId, other.leavingId, 1],
    ],
    discardedAtomIds: [alcohol.leavingId],
  });
  return [
    buildTrap(TEXT.pinacol.dieneTrap, {}, { source: dehydrate(2), occurrence: 'minor' }),
    buildTrap(TEXT.pinacol.alkeneTrap, {}, { source: dehydrate(1), occurrence: 'minor' }),
    buildTrap(TEXT.pinacol.epoxideTrap, {}, { source: epoxides, occurrence: 'not_formed' }),
  ];
}

/** Rearranges a 1,2-diol. `start` has protonated `alcohol`, the OH that gives the better cation. */
export function rearrangePinacol(start: Mechanism, alcohol: Substrate, other: Substrate): TransformResult {
  const { molecule, carbonId } = alcohol;
  const isSymmetric = areEquivalentAtoms(molecule, carbonId, other.carbonId);
  const migrantIds = getNeighborIds(molecule, other.carbonId).filter(
    (atomId) => atomId !== carbonId && atomId !== other.leavingId,
  );
  const { favored } = rankCandidates(
    uniqueBy(migrantIds, (atomId) => getSymmetryKey(molecule, [atomId])),
    [{ feature: 'aptitude', getScore: (atomId) => APTITUDES[classifyMigrant(molecule, atomId)] }],
  );
  const isTie = favored.length > 1 || (!isSymmetric && other.cation.score === alcohol.cation.score);
  // With both OH groups on one ring, the migrating group depends on whether they are cis or trans.
  if (!canIonize(alcohol) || isTie || findSmallestRing(molecule, [carbonId, other.carbonId]))
    return { status: 'unsupported' };
  const [migrantId] = favored;
  const migrant = TEXT.pinacol.migrants[classifyMigrant(molecule, migrantId)];
  const values = { ...getSubstrateTextValues(alcohol), migrant };
  const mechanism = ionize(start, alcohol);
  const cation = mechanism.molecule;
  const roles = { oxygen: other.leavingId, origin: other.carbonId, migrant: migrantId, carbon: carbonId };
  mechanism.applyStep(STEPS.pinacolShift, roles, values);
  neutralize(mechanism, other.leavingId, WATER);
  return {
    status: 'reacted',
    reactionId: 'pinacol_rearrangement',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(TEXT.pinacol.summary, values),
      factors: [
        ...(isSymmetric ? [] : [buildFactor(TEXT.pinacol.site, values, buildSubstrateFigure(alcohol, other))]),
        buildFactor(TEXT.pinacol.shift, values, buildMoleculeFigure(cation, [carbonId, other.carbonId, migrantId])),
      ],
      labelIds: ['pinacolRearrangement', 'rearrangement'],
    }),
    findTraps: () => findTraps(alcohol, other),
  };
}
