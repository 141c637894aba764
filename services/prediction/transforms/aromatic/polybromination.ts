import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/aromatic.json';
import TEXT from '../../../../data/text/aromaticPolybromination.json';
import { sortBy } from '../../../../utils/collections';
import { fillText, spellCount } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, findPiPartnerId, getHeavyNeighborIds, getHydrogenIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing, type Ring } from '../../../chemistry/rings';
import type { Reagent } from '../../../../data/schemas';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant } from '../../mechanism/protonTransfers';
import {
  describeRing,
  DIRECTING_STRENGTHS,
  findRingPositions,
  getRingRelation,
  isOrthoOrPara,
} from '../../selectivity/directingEffects';
import type { Transform, TrapCandidate } from '../../types';
import { buildAreniumFigure } from './areniumFigure';
import { nameSubstituent } from './substituentNames';

function brominate(mechanism: Mechanism, reagent: Reagent, { carbon, site }: { carbon: AtomId; site: string }): void {
  const cation = findPiPartnerId(mechanism.molecule, carbon) as AtomId;
  const [hydrogen] = getHydrogenIds(mechanism.molecule, carbon);
  const [electrophile, halogen] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  mechanism.applyStep(STEPS.uncatalyzedAttack, { carbon, cation, electrophile, halogen }, { site });
  const base = addParticipant(mechanism, getSpecies(reagent, 'base'));
  mechanism.applyStep(STEPS.deprotonationAtSite, { base, hydrogen, carbon, cation }, { site });
}

/** Bromine water substitutes every free position ortho or para to the OH of a phenol or the NH₂ of an aniline. */
export const applyPolybromination: Transform = ({ molecule, reagent, sites, groups }) => {
  const ringAtomId = sites[0].atomIds[sites[0].kind === 'phenol' ? 0 : 1];
  const ring = findSmallestRing(molecule, [ringAtomId]) as Ring;
  const isSimple = sites.length === 1 && filterGroups(groups, 'arene').length === 1 && ring.length === 6;
  const description = isSimple ? describeRing(molecule, ring) : undefined;
  if (!description) return { status: 'unsupported' };
  const [group, ...otherGroups] = description.substituents;
  // Bromine water displaces a carbonyl or sulfo group from an activated position, and another donor brings its own positions.
  const hasInterference = otherGroups.some(
    (other) =>
      other.strength > DIRECTING_STRENGTHS.alkyl ||
      (['carbonyl', 'sulfo'].includes(other.kind) && isOrthoOrPara(ring, ringAtomId, other.ringAtomId)),
  );
  const positions = findRingPositions(molecule, description).map(({ atomId }) => atomId);
  const carbonIds = sortBy(
    positions.filter((atomId) => isOrthoOrPara(ring, ringAtomId, atomId)),
    (atomId) => Number(getRingRelation(ring, ringAtomId, atomId) === 'ortho'),
  );
  if (hasInterference || carbonIds.length === 0 || getHeavyNeighborIds(molecule, group.atomId).length > 1)
    return { status: 'unsupported' };

  const mechanism = new Mechanism(molecule);
  const relations = carbonIds.map((atomId) => getRingRelation(ring, ringAtomId, atomId));
  carbonIds.forEach((carbon, index) => {
    const site = relations[index - 1] === 'ortho' ? 'other ortho' : relations[index];
    brominate(mechanism, reagent, { carbon, site });
  });
  const values = { group: nameSubstituent(molecule, group), count: spellCount(carbonIds.length) };
  const brominateAt = (atomIds: readonly AtomId[]): TrapCandidate['source'] =>
    atomIds.length > 0 ? rewriteMolecule(molecule, { substituents: atomIds.map((atomId) => [atomId, 'Br']) }) : [];
  return {
    status: 'reacted',
    reactionId: 'aromatic_polybromination',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(TEXT.summary, values),
      factors: [
        buildFactor(
          TEXT.catalyst,
          values,
          buildAreniumFigure(mechanism.steps[0].after, { ring, atomId: carbonIds[0] }, group),
        ),
        buildFactor(
          carbonIds.length > 1 ? TEXT.extent : TEXT.singlePosition,
          values,
          buildMoleculeFigure(molecule, carbonIds),
        ),
      ],
      labelIds: ['electrophilicAromaticSubstitution', 'orthoParaDirector'],
    }),
    findTraps: () => [
      buildTrap(TEXT.stoppedAtOne, values, {
        source: brominateAt(carbonIds.slice(0, 1)),
        occurrence: 'not_formed',
        alternativeReagentId: 'br2_febr3',
      }),
      buildTrap(TEXT.meta, values, {
        source: brominateAt(positions.filter((atomId) => !carbonIds.includes(atomId))),
        occurrence: 'not_formed',
      }),
      buildTrap(TEXT.everyPosition, values, { source: brominateAt(positions), occurrence: 'not_formed' }),
    ],
  };
};
