import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationEthers.json';
import { isDefined, uniqueBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { isSp3Carbon, splitFragments } from '../../../chemistry/molecule';
import { isBridgehead } from '../../../chemistry/rings';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { buildFactor, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { protonate } from '../../mechanism/protonTransfers';
import { removeReagentFragments } from '../../products';
import { rankCandidates } from '../../selectivity/rankCandidates';
import type { Transform, TransformContext, TrapCandidate } from '../../types';
import { type AcidSubstitution, substituteFromBack, substituteThroughCation } from './acidSubstitution';
import { type Attack, displace, getAttackTextValues, getEpimers, hasConfiguration } from './displacement';
import { getReactiveAtom } from './halidePathway';
import {
  buildSubstrateFigure,
  countBranchedNeighbors,
  describeSubstrate,
  isNeopentyl,
  SECONDARY_CATION_SCORE,
  type Substrate,
} from './substrate';

type SideCause = keyof typeof TEXT.cleavage.sides;

/** True for a tertiary, allylic or benzylic side. */
function hasStableCation({ cation }: Substrate): boolean {
  return cation.score > SECONDARY_CATION_SCORE;
}

function findSides({ molecule, sites }: TransformContext): Substrate[] {
  return sites.flatMap(({ kind, atomIds: [firstId, oxygenId, secondId] }) =>
    [firstId, secondId].map((carbonId) => ({
      ...describeSubstrate(molecule, [carbonId, oxygenId]),
      leavingGroup: kind === 'arylEther' ? 'the phenol' : 'the alcohol',
    })),
  );
}

function prepareAttack({ molecule, reagent }: TransformContext, substrate: Substrate): Attack {
  const start = new Mechanism(molecule);
  const acid = getSpecies(reagent, 'acid');
  const atomId = protonate(start, substrate.leavingId, { acid, site: 'ether oxygen', purpose: TEXT.cleavage.purpose });
  const nucleophile = reagent.species.solvent ?? { atomId, name: getSpecies(reagent, 'nucleophile').name };
  return { start, substrate, nucleophile };
}

function cleave(attack: Attack): AcidSubstitution | undefined {
  if (hasStableCation(attack.substrate)) return substituteThroughCation(attack);
  return isNeopentyl(attack.substrate) ? undefined : substituteFromBack(attack);
}

function getSideKey({ molecule, carbonId }: Substrate): string {
  return getSymmetryKey(molecule, [carbonId]);
}

function findSideCause(favored: readonly Substrate[], otherSide: Substrate): SideCause {
  if (uniqueBy(favored, getSideKey).length > 1) return 'tie';
  if (getSideKey(favored[0]) === getSideKey(otherSide)) return 'symmetric';
  if (!isSp3Carbon(otherSide.molecule, otherSide.carbonId)) return 'aryl';
  return hasStableCation(favored[0]) ? 'cation' : 'access';
}

function findOtherSideTraps(attack: Attack, cause: SideCause, otherSide: Substrate): TrapCandidate[] {
  const text = TEXT.cleavage.sides[cause];
  if (!('trapReason' in text)) return [];
  return [
    buildTrap({ title: TEXT.cleavage.otherSideTitle, reason: text.trapReason }, getAttackTextValues(attack), {
      source: displace({ ...attack, substrate: otherSide }),
      occurrence: cause === 'aryl' ? 'not_formed' : 'minor',
    }),
  ];
}

function findInvertedAlcoholTraps(otherSide: Substrate, cleavage: Mechanism): TrapCandidate[] {
  if (!hasConfiguration(otherSide)) return [];
  const source = getEpimers(otherSide, cleavage);
  return [buildTrap(TEXT.cleavage.invertedAlcoholTrap, {}, { source, occurrence: 'not_formed' })];
}

/** With one equivalent of acid, the answer that goes on to replace the new OH as well. */
function findExcessTraps({ molecule, reagent, predictWith }: TransformContext, cleavage: Mechanism): TrapCandidate[] {
  if (hasTrait(reagent, 'excess') || reagent.species.solvent) return [];
  const fragments = splitFragments(removeReagentFragments(cleavage.molecule, molecule)).flatMap((fragment) => {
    const halides = predictWith(reagent.id, fragment);
    return halides.length > 0 ? halides : [fragment];
  });
  const details = { source: fragments, alternativeReagentId: 'hbr_excess' };
  return [buildTrap(TEXT.cleavage.excessTrap, {}, { ...details, occurrence: 'minor' })];
}

export const applyEtherCleavage: Transform = (context) => {
  const { molecule, reagent } = context;
  const sides = findSides(context);
  const alkylSides = sides.filter(({ carbonId }) => isSp3Carbon(molecule, carbonId));
  // Dilute aqueous acid cleaves only a tertiary ether.
  if (reagent.species.solvent && !alkylSides.some(({ cation }) => cation.degree === 3))
    return { status: 'not_applicable' };
  if (alkylSides.length === 0) return { status: 'inert', reason: TEXT.cleavage.inert.diaryl };
  const isChloride = getReactiveAtom(getSpecies(reagent, 'nucleophile')).element === 'Cl';
  if (isChloride && !alkylSides.some((side) => hasStableCation(side) && side.cation.degree > 1))
    return { status: 'inert', reason: TEXT.cleavage.inert.weakNucleophile };
  const { favored } = rankCandidates(alkylSides, [
    { feature: 'cation', getScore: (side) => (hasStableCation(side) ? side.cation.score : 0) },
    { feature: 'degree', getScore: (side) => -side.cation.degree },
    { feature: 'hindrance', getScore: (side) => -countBranchedNeighbors(molecule, side.carbonId) },
  ]);
  const attacks = favored.map((side) => prepareAttack(context, side));
  const substitutions = attacks.map(cleave).filter(isDefined);
  if (substitutions.length < attacks.length || favored.some(({ carbonId }) => isBridgehead(molecule, carbonId)))
    return { status: 'unsupported' };

  const [side] = favored;
  const [otherSide] = sides.filter((other) => other !== side && other.leavingId === side.leavingId);
  const cause = findSideCause(favored, otherSide);
  return {
    status: 'reacted',
    reactionId: 'ether_cleavage',
    mechanisms: substitutions.flatMap(({ mechanisms }) => mechanisms),
    extent: hasTrait(reagent, 'excess') ? 'exhaustive' : 'once',
    explain: () => {
      const values = { ...getAttackTextValues(attacks[0]), acid: getSpecies(reagent, 'acid').name };
      const outcome = fillText(TEXT.cleavage.outcomes[hasStableCation(side) ? 'sn1' : 'sn2'], values);
      const figure = cause === 'aryl' ? buildSubstrateFigure(side) : buildSubstrateFigure(side, otherSide);
      return {
        summary: fillText(TEXT.cleavage.summary, { ...values, outcome }),
        factors: [buildFactor(TEXT.cleavage.sides[cause], values, figure), ...substitutions[0].explain()],
        labelIds: ['etherCleavage', ...substitutions[0].labelIds],
      };
    },
    findTraps: () => [
      ...findOtherSideTraps(attacks[0], cause, otherSide),
      ...findInvertedAlcoholTraps(otherSide, substitutions[0].mechanisms[0]),
      ...findExcessTraps(context, substitutions[0].mechanisms[0]),
      ...substitutions[0].findTraps(),
    ],
  };
};
