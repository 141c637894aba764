import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/aromaticTraps.json';
import { sortBy } from '../../../../utils/collections';
import { type AtomId, findPiPartnerId, getElement, getHeavyNeighborIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { removeReagentFragments } from '../../products';
import { getRingRelation, isMetaDirector, type RingPosition } from '../../selectivity/directingEffects';
import type { TrapCandidate } from '../../types';
import { type Electrophile, substituteHydrogen } from './electrophiles';
import { findDecidingGroup, isDirectedBy, type Substitution } from './explainSubstitution';
import { type PositionRanking, rankDistinctPositions } from './selectPosition';
import { nameSubstituent } from './substituentNames';

type Competitor = PositionRanking['disfavored'][number];

const ALKYLATION_KINDS: readonly Electrophile['kind'][] = ['methylation', 'alkylation', 'rearrangedAlkylation'];

function substituteAt({ electrophile, context }: Substitution, { atomId }: RingPosition): Mechanism {
  return substituteHydrogen(electrophile, context.reagent, atomId).mechanism;
}

function buildPositionTrap(substitution: Substitution, { candidate, feature }: Competitor): TrapCandidate[] {
  const { context, position } = substitution;
  const group = findDecidingGroup(position);
  if (!group) return [];
  const rival = candidate.substituents.find((substituent) => isDirectedBy(candidate, substituent));
  const values = {
    group: nameSubstituent(context.molecule, group),
    rival: rival ? nameSubstituent(context.molecule, rival) : '',
    relation: getRingRelation(candidate.ring, candidate.atomId, group.ringAtomId),
  };
  const getText = (): { title: string; reason: string } => {
    if (feature === 'crowding') return candidate.orthoSubstituents.length === 2 ? TEXT.between : TEXT.bulk;
    if (feature === 'para') return TEXT.ortho;
    if (feature === 'bulk') return TEXT.bulk;
    if (isMetaDirector(group)) return TEXT.besideDeactivator;
    if (!rival) return group.strength < 0 ? TEXT.metaToHalogen : TEXT.metaToActivator;
    if (rival.strength === group.strength) return TEXT.lessSupport;
    return isMetaDirector(rival) ? TEXT.followedDeactivator : TEXT.weakerDirector;
  };
  return [buildTrap(getText(), values, { source: substituteAt(substitution, candidate), occurrence: 'minor' })];
}

/** Misreading a directing effect is the usual mistake, so those positions come ahead of the merely crowded ones. */
function findPositionTraps(substitution: Substitution): TrapCandidate[] {
  const getTemptationRank = ({ feature, candidate }: Competitor): number =>
    (feature === 'direction' || feature === 'deactivation' ? 0 : 3) + candidate.orthoSubstituents.length;
  return sortBy(substitution.choice.disfavored, getTemptationRank).flatMap((competitor) =>
    buildPositionTrap(substitution, competitor),
  );
}

function findOtherRingTraps(substitution: Substitution): TrapCandidate[] {
  return substitution.choice.otherRings.slice(0, 1).flatMap((ring) => {
    const { favored, disfavored } = rankDistinctPositions(substitution.context.molecule, ring);
    return [...favored, ...disfavored.map(({ candidate }) => candidate)].map((position, index) =>
      buildTrap(
        index === 0 ? TEXT.otherRing : TEXT.otherRingPosition,
        {},
        { source: substituteAt(substitution, position), occurrence: 'minor' },
      ),
    );
  });
}

function findUnshiftedTraps({ context, electrophile, position }: Substitution): TrapCandidate[] {
  if (electrophile.unshiftedCarbonId === undefined) return [];
  const alkylSmiles = getSpecies(context.reagent, 'electrophile').smiles.replace(/Cl$/, '');
  const source = rewriteMolecule(context.molecule, { substituents: [[position.atomId, alkylSmiles]] });
  return [buildTrap(TEXT.missedShift, {}, { source, occurrence: 'minor' })];
}

/** Only a position with equivalent neighbors gives the same adduct from both Kekulé forms. */
function findAdditionTraps({ context: { molecule }, electrophile, position, attack }: Substitution): TrapCandidate[] {
  const [firstId, secondId] = getHeavyNeighborIds(molecule, position.atomId);
  if (position.orthoSubstituents.length > 0 || !areEquivalentAtoms(molecule, firstId, secondId)) return [];
  const product = removeReagentFragments(attack.mechanism.molecule, molecule);
  const partnerId = findPiPartnerId(product, position.atomId) as AtomId;
  const source = rewriteMolecule(product, {
    bonds: [[position.atomId, partnerId, 1]],
    substituents: electrophile.kind === 'halogenation' ? [[partnerId, getElement(product, electrophile.atomId)]] : [],
  });
  return [buildTrap(TEXT.addition, {}, { source, occurrence: 'not_formed' })];
}

/** The mistakes about which part of the reagent ends up where. */
function findReagentTraps({ context, electrophile, position, attack }: Substitution): TrapCandidate[] {
  const { molecule, predictWith } = context;
  const attach = (smiles: string): TrapCandidate['source'] =>
    rewriteMolecule(molecule, { substituents: [[position.atomId, smiles]] });
  const occurrence = 'not_formed';
  switch (electrophile.kind) {
    case 'halogenation':
      if (!context.reagent.species.acid)
        return [
          buildTrap(
            TEXT.polybromination,
            {},
            { source: predictWith('br2_h2o'), occurrence, alternativeReagentId: 'br2_h2o' },
          ),
        ];
      return getElement(attack.areniumIon, electrophile.atomId) === 'Br'
        ? [
            buildTrap(
              TEXT.sideChain,
              {},
              { source: predictWith('nbs_light'), occurrence, alternativeReagentId: 'nbs_light' },
            ),
          ]
        : [];
    case 'nitration':
      return [
        buildTrap(
          TEXT.sulfonation,
          {},
          { source: attach('[SH](=O)(=O)O'), occurrence, alternativeReagentId: 'so3_h2so4' },
        ),
      ];
    case 'sulfonation':
      return [buildTrap(TEXT.bondToOxygen, {}, { source: attach('OS(=O)O'), occurrence })];
    default:
      return [
        ...(electrophile.kind === 'alkylation'
          ? [buildTrap(TEXT.wrongCarbon, {}, { source: attach('CC(C)C'), occurrence })]
          : []),
        buildTrap(TEXT.chlorination, {}, { source: attach('Cl'), occurrence, alternativeReagentId: 'cl2_fecl3' }),
      ];
  }
}

function buildSecondSubstitutionTrap({ context, electrophile, attack }: Substitution): TrapCandidate {
  const text = ALKYLATION_KINDS.includes(electrophile.kind) ? TEXT.polyalkylation : TEXT.twice;
  const product = removeReagentFragments(attack.mechanism.molecule, context.molecule);
  return buildTrap(text, {}, { source: context.predictWith(context.reagent.id, product), occurrence: 'minor' });
}

export function findSubstitutionTraps(substitution: Substitution): TrapCandidate[] {
  const positionTraps = findPositionTraps(substitution);
  const otherRingTraps = findOtherRingTraps(substitution);
  const traps = [
    ...findUnshiftedTraps(substitution),
    ...otherRingTraps.slice(0, 1),
    ...positionTraps,
    ...otherRingTraps.slice(1, 2),
  ];
  const additionTraps = findAdditionTraps(substitution);
  const reagentTraps = findReagentTraps(substitution);
  const secondSubstitutionTrap = buildSecondSubstitutionTrap(substitution);
  return substitution.electrophile.kind === 'halogenation'
    ? [...traps, ...additionTraps, ...reagentTraps, secondSubstitutionTrap]
    : [...traps, ...reagentTraps, secondSubstitutionTrap, ...additionTraps];
}
