import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationAlcohols.json';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { getBondOrder, getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findShortestPath } from '../../../chemistry/rings';
import { buildFactor, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { WATER } from '../../mechanism/protonTransfers';
import type { ReactedResult, Transform, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { describeAlcohols, findMostIonizable, protonateHydroxyl } from './alcoholActivation';
import { findBetaSites } from './betaSites';
import { formCation } from './cation';
import { cyclizeDiol } from './diolCyclization';
import { type E1, eliminateFromCation, explainE1, findE1Traps, getE1LabelIds, summarizeProtonLoss } from './e1';
import { planE2 } from './elimination';
import { rearrangePinacol } from './pinacol';
import { buildSubstrateFigure, canIonize, getSubstrateTextValues, type Substrate } from './substrate';

const UNSUPPORTED: TransformResult = { status: 'unsupported' };

function buildOxidationTrap({ molecule, carbonId, leavingId }: Substrate): TrapCandidate {
  const hasHydrogen = getHydrogenIds(molecule, carbonId).length > 0;
  const source = hasHydrogen ? rewriteMolecule(molecule, { bonds: [[carbonId, leavingId, 2]] }) : [];
  return buildTrap(
    TEXT.dehydration.oxidationTrap,
    {},
    { source, occurrence: 'not_formed', alternativeReagentId: 'pcc' },
  );
}

function buildSulfateTrap({ molecule, leavingId }: Substrate): TrapCandidate {
  const source = rewriteMolecule(molecule, { substituents: [[leavingId, '[SH](=O)(=O)O']] });
  return buildTrap(TEXT.dehydration.sulfateTrap, {}, { source, occurrence: 'not_formed' });
}

function reportE1(e1: E1, isAqueous: boolean): ReactedResult {
  const { substrate } = e1.cation;
  const factorText = isAqueous ? TEXT.dehydration.aqueousFactor : TEXT.dehydration.factor;
  return {
    status: 'reacted',
    reactionId: 'alcohol_dehydration',
    mechanisms: e1.elimination.mechanisms,
    explain: () => ({
      summary: `${TEXT.dehydration.summary} ${summarizeProtonLoss(e1)}`,
      factors: [
        buildFactor(factorText, getSubstrateTextValues(substrate), buildSubstrateFigure(substrate)),
        ...explainE1(e1),
      ],
      labelIds: ['alcoholDehydration', ...getE1LabelIds(e1)],
    }),
    findTraps: () => {
      const traps = findE1Traps(e1, 'pocl3_pyridine');
      const unchanged = { source: [substrate.molecule], occurrence: 'minor' } as const;
      if (isAqueous) return [...traps, buildTrap(TEXT.dehydration.unchangedTrap, {}, unchanged)];
      return traps.length > 1 ? traps : [...traps, buildSulfateTrap(substrate), buildOxidationTrap(substrate)];
    },
  };
}

/** Whether E2 and a shift to the β carbon lead to one alkene, so that every course agrees on the product. */
function hasOnePossibleAlkene(alcohol: Substrate): boolean {
  const { molecule, carbonId } = alcohol;
  const [site] = findBetaSites(alcohol);
  return (
    site !== undefined &&
    findBetaSites({ molecule, carbonId: site.betaId })
      .filter(({ betaId }) => betaId !== carbonId)
      .every(({ betaId }) => getNeighborIds(molecule, betaId, 'C').length === 1)
  );
}

function dehydratePrimary(start: Mechanism, alcohol: Substrate): TransformResult {
  const elimination = planE2(alcohol, { start, base: WATER, control: 'smallBase' });
  if (!elimination) return UNSUPPORTED;
  return {
    status: 'reacted',
    reactionId: 'alcohol_dehydration',
    mechanisms: elimination.mechanisms,
    explain: () => ({
      summary: TEXT.dehydration.primary.summary,
      factors: [buildFactor(TEXT.dehydration.primary, {}, buildSubstrateFigure(alcohol))],
      labelIds: ['alcoholDehydration', 'e2'],
    }),
    findTraps: () => [buildSulfateTrap(alcohol), buildOxidationTrap(alcohol)],
  };
}

/** Courses disagree on whether the alkene from an unbranched primary alcohol isomerizes. */
function isUnbranchedPrimary({ molecule, carbonId, cation }: Substrate): boolean {
  const [betaId] = getNeighborIds(molecule, carbonId, 'C');
  return cation.degree === 1 && getHydrogenIds(molecule, betaId).length > 1;
}

/** An acid or an ester within reach of the OH closes a lactone instead. */
function canLactonize({ molecule, groups }: TransformContext, { leavingId }: Substrate): boolean {
  return filterGroups(groups, 'carboxylicAcid', 'ester').some(({ atomIds }) =>
    [5, 6].includes(findShortestPath(molecule, [leavingId, atomIds[0]])?.length ?? 0),
  );
}

/** Hot dilute acid dehydrates only a tertiary alcohol, and courses use it that way only where nothing else can react. */
function isLoneTertiaryAlcohol({ sites, groups }: TransformContext, { cation }: Substrate): boolean {
  const spectators = filterGroups(groups, 'alkane', 'arene', 'arylHalide', 'arylEther');
  return cation.degree === 3 && sites.length === 1 && groups.length === spectators.length + 1;
}

export const applyAcidDehydration: Transform = (context) => {
  const alcohols = describeAlcohols(context);
  const alcohol = findMostIonizable(alcohols);
  const isAqueous = context.reagent.species.solvent !== undefined;
  if (isAqueous && !isLoneTertiaryAlcohol(context, alcohol)) return { status: 'not_applicable' };
  if (alcohols.length > 2 || canLactonize(context, alcohol)) return UNSUPPORTED;
  const { start } = protonateHydroxyl(alcohol, getSpecies(context.reagent, 'acid'));
  const other = alcohols.find((candidate) => candidate !== alcohol);
  if (other) {
    const isVicinal = getBondOrder(context.molecule, alcohol.carbonId, other.carbonId) > 0;
    return isVicinal ? rearrangePinacol(start, alcohol, other) : cyclizeDiol(start, alcohol, other);
  }
  if (!canIonize(alcohol) && hasOnePossibleAlkene(alcohol) && alcohol.cation.degree === 1)
    return dehydratePrimary(start, alcohol);
  const cation = canIonize(alcohol) || !isUnbranchedPrimary(alcohol) ? formCation(start, alcohol) : undefined;
  const e1 = cation && eliminateFromCation(cation, WATER);
  return e1 ? reportE1(e1, isAqueous) : UNSUPPORTED;
};
