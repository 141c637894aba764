import type { Species } from '../../../../data/schemas';
import COMMON_STEPS from '../../../../data/steps/common.json';
import STEPS from '../../../../data/steps/substitutionElimination.json';
import TEXT from '../../../../data/text/substitutionEliminationCations.json';
import { classifyGroups } from '../../../chemistry/groups/classifyGroups';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { isAlkeneCarbon } from '../../../chemistry/groups/unsaturatedGroups';
import { hasSameConstitution } from '../../../chemistry/isomorphism';
import { type AtomId, type AtomPair, getAtom, getFragment } from '../../../chemistry/molecule';
import { findShortestPath, findSmallestRing } from '../../../chemistry/rings';
import { removeRedundantStereo } from '../../../chemistry/stereogenicity';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, type Participant } from '../../mechanism/protonTransfers';
import { retainStableGeometry } from '../../mechanism/stereoFilters';
import { getCarbonDegree } from '../../naming';
import { describeAlkene } from '../../selectivity/alkeneStability';
import { type Criterion, rankCandidates } from '../../selectivity/rankCandidates';
import { findAdjacentPiBonds } from '../../resonance';
import type { Factor, Panel, TrapCandidate } from '../../types';
import { isEndocyclic } from './betaSites';
import type { Cation } from './cation';
import { neutralize } from './displacement';

type EndFeature = keyof typeof TEXT.allylicEnds;

export interface Captor {
  nucleophile: Participant;
  /** Takes the proton from a neutral nucleophile. Absent for a halide ion, whose attack is reversible. */
  base?: Species;
}

interface Adduct {
  mechanism: Mechanism;
  carbonId: AtomId;
  /** The C=C that an allylic cation is left with. */
  doubleBond: AtomPair;
}

export interface Capture extends Captor {
  mechanisms: Mechanism[];
  carbonId: AtomId;
  /** The product from the other end of an unsymmetrical allylic cation. Without a feature, it is a major product too. */
  otherEnd?: { adduct: Adduct; feature?: EndFeature };
}

/** Bonds the nucleophile to the cation on a copy of `start`. */
export function bondToCation(start: Mechanism, cationId: AtomId, { nucleophile, base }: Captor): Mechanism {
  const mechanism = start.clone();
  const nucleophileId = addParticipant(mechanism, nucleophile);
  const roles = { nucleophile: nucleophileId, carbon: cationId };
  mechanism.applyStep(COMMON_STEPS.cationCapture, roles, { nucleophile: nucleophile.name });
  if (base) neutralize(mechanism, nucleophileId, base);
  return mechanism;
}

function bondToFarEnd(cation: Cation, [nearId, farId]: AtomPair, { nucleophile, base }: Captor): Adduct {
  const mechanism = cation.mechanism.clone();
  const nucleophileId = addParticipant(mechanism, nucleophile);
  const roles = { nucleophile: nucleophileId, far: farId, near: nearId, carbon: cation.cationId };
  mechanism.applyStep(STEPS.allylicCapture, roles, { nucleophile: nucleophile.name });
  retainStableGeometry(mechanism, [nearId, cation.cationId]);
  if (base) neutralize(mechanism, nucleophileId, base);
  return { mechanism, carbonId: farId, doubleBond: [nearId, cation.cationId] };
}

function findAllylicBonds({ molecule, cationId }: Cation): AtomPair[] {
  return findAdjacentPiBonds(molecule, cationId).filter(([nearId]) => isAlkeneCarbon(molecule, nearId));
}

/** Returns the product of attack at the far end of an allylic cation. */
export function findAllylicIsomer(cation: Cation, captor: Captor): Mechanism | undefined {
  const [piBond] = findAllylicBonds(cation);
  return piBond && bondToFarEnd(cation, piBond, captor).mechanism;
}

const CONJUGATION: Criterion<Adduct, EndFeature> = {
  feature: 'conjugation',
  getScore: ({ mechanism, doubleBond }) => describeAlkene(mechanism.molecule, doubleBond).conjugationCount,
};
const REVERSIBLE_CRITERIA: readonly Criterion<Adduct, EndFeature>[] = [
  CONJUGATION,
  {
    feature: 'alkeneStability',
    getScore: ({ mechanism: { molecule }, doubleBond }) =>
      describeAlkene(molecule, doubleBond).substituentCount + (isEndocyclic(molecule, doubleBond) ? 0.5 : 0),
  },
];
const IRREVERSIBLE_CRITERIA: readonly Criterion<Adduct, EndFeature>[] = [
  CONJUGATION,
  { feature: 'charge', getScore: ({ mechanism, carbonId }) => getCarbonDegree(mechanism.molecule, carbonId) },
];

/** Returns undefined for a cation between two C=C bonds. */
export function captureCation(cation: Cation, captor: Captor): Capture | undefined {
  const { cationId: carbonId } = cation;
  const mechanism = bondToCation(cation.mechanism, carbonId, captor);
  const [piBond, ...otherPiBonds] = findAllylicBonds(cation);
  if (otherPiBonds.length > 0) return undefined;
  if (!piBond) return { ...captor, mechanisms: [mechanism], carbonId };
  const far = bondToFarEnd(cation, piBond, captor);
  if (hasSameConstitution(getFragment(mechanism.molecule, carbonId), getFragment(far.mechanism.molecule, carbonId))) {
    // On a ring, the two equivalent ends can lead to mirror images.
    const mechanisms = findSmallestRing(cation.molecule, [...piBond, carbonId])
      ? [mechanism, far.mechanism]
      : [mechanism];
    return { ...captor, mechanisms, carbonId };
  }
  const { favored, disfavored } = rankCandidates(
    [{ mechanism, carbonId, doubleBond: piBond }, far],
    captor.base ? IRREVERSIBLE_CRITERIA : REVERSIBLE_CRITERIA,
  );
  const [disfavoredOption] = disfavored;
  // The far end carries more charge but gives the less substituted alkene, so the two products form in similar amounts.
  if (!disfavoredOption || (disfavoredOption.feature === 'charge' && favored[0] === far))
    return { ...captor, mechanisms: [mechanism, far.mechanism], carbonId, otherEnd: { adduct: far } };
  const otherEnd = { adduct: disfavoredOption.candidate, feature: disfavoredOption.feature };
  return { ...captor, mechanisms: [favored[0].mechanism], carbonId: favored[0].carbonId, otherEnd };
}

/** Returns the OH oxygens of `cation` that would close a five- or six-membered ring on it. */
export function findInternalHydroxylIds({ molecule, cationId, substrate }: Cation): AtomId[] {
  return filterGroups(classifyGroups(substrate.molecule), 'alcohol')
    .map(({ atomIds }) => atomIds[1])
    .filter((oxygenId) => [5, 6].includes(findShortestPath(molecule, [oxygenId, cationId])?.length ?? 0));
}

export function hasNewStereocenter({ mechanisms: [mechanism], carbonId }: Capture): boolean {
  const product = removeRedundantStereo(getFragment(mechanism.molecule, carbonId));
  return getAtom(product, carbonId).configuration !== undefined;
}

function explainAllylicEnd({ mechanisms, carbonId, nucleophile, otherEnd }: Capture): Factor[] {
  if (!otherEnd) return [];
  const values = { nucleophile: nucleophile.name };
  const { adduct, feature } = otherEnd;
  if (!feature) {
    const figure = buildMoleculeFigure(mechanisms[0].molecule, [carbonId, adduct.carbonId]);
    return [buildFactor(TEXT.allylicTie, values, figure)];
  }
  const buildPanel = ({ molecule }: Mechanism, atomId: AtomId, caption: string): Panel => ({
    molecule,
    highlightedAtomIds: [atomId],
    caption,
  });
  return [
    buildFactor({ question: TEXT.allylicTie.question, ...TEXT.allylicEnds[feature] }, values, {
      kind: 'comparison',
      favored: buildPanel(mechanisms[0], carbonId, TEXT.captions.major),
      disfavored: buildPanel(adduct.mechanism, adduct.carbonId, TEXT.captions.minor),
    }),
  ];
}

/** The factors on which carbon and which face the nucleophile attacks. */
export function explainCapture(cation: Cation, capture: Capture): Factor[] {
  const figure = buildMoleculeFigure(cation.molecule, [capture.carbonId]);
  const values = { nucleophile: capture.nucleophile.name };
  return [
    ...explainAllylicEnd(capture),
    ...(hasNewStereocenter(capture) ? [buildFactor(TEXT.bothFaces, values, figure)] : []),
  ];
}

export function findAllylicEndTraps({ otherEnd, nucleophile, mechanisms }: Capture): TrapCandidate[] {
  if (!otherEnd) return [];
  if (!otherEnd.feature)
    return [buildTrap(TEXT.oneEndTrap, {}, { source: mechanisms[0], occurrence: 'minor', isIncompleteAnswer: true })];
  const text = { title: TEXT.otherEndTitle, reason: TEXT.allylicEnds[otherEnd.feature].trapReason };
  return [
    buildTrap(text, { nucleophile: nucleophile.name }, { source: otherEnd.adduct.mechanism, occurrence: 'minor' }),
  ];
}
