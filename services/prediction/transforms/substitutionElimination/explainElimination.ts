import type { LabelId } from '../../../../data/glossary';
import TEXT from '../../../../data/text/substitutionEliminationAlkenes.json';
import { isDefined, uniqueBy } from '../../../../utils/collections';
import { capitalize, fillText, type TextValues } from '../../../../utils/text';
import { isHalogen } from '../../../chemistry/elements';
import { getElement, getHydrogenIds, getSubstituentIds, isSp3Carbon, type Molecule } from '../../../chemistry/molecule';
import { isInBridgedRing } from '../../../chemistry/rings';
import { areCis } from '../../../chemistry/stereo';
import { isStereogenicDoubleBond } from '../../../chemistry/stereogenicity';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { areBulkiestGroupsTrans } from '../../mechanism/stereoFilters';
import { getCarbonSymbol, getElementName } from '../../naming';
import type { Factor, Figure, Panel, TrapCandidate } from '../../types';
import type { BetaFeature, BetaSite } from './betaSites';
import {
  eliminate,
  type Elimination,
  formDoubleBond,
  getDoubleBond,
  getEliminationMode,
  getSiteKey,
} from './elimination';

type DisfavoredOption = Elimination['disfavored'][number];

const ALTERNATIVE_REAGENT_IDS: Partial<Record<BetaFeature, string>> = {
  substitution: 'kotbu',
  exposure: 'naoet_etoh_heat',
};

function getDisfavoredOptions({ disfavored, favored }: Elimination): DisfavoredOption[] {
  return uniqueBy(disfavored, ({ candidate }) => getSiteKey(candidate)).filter(
    ({ candidate }) => !favored.some((site) => getSiteKey(site) === getSiteKey(candidate)),
  );
}

function getTiedSites({ favored }: Elimination): BetaSite[] {
  return uniqueBy(favored, getSiteKey);
}

/** Names the leaving group while it is still attached: bromine, not bromide. */
function nameBoundGroup({ molecule, leavingId }: BetaSite): string {
  const element = leavingId === undefined ? undefined : getElement(molecule, leavingId);
  return element && isHalogen(element) ? getElementName(element) : TEXT.boundGroup;
}

function getTextValues({ favored: [site], base, control }: Elimination, rival = site): TextValues {
  const values = {
    base: base.name,
    boundGroup: nameBoundGroup(site),
    beta: getCarbonSymbol(site.molecule, site.betaId),
    rivalBeta: getCarbonSymbol(rival.molecule, rival.betaId),
    alkene: site.alkene.name,
    rivalAlkene: rival.alkene.name,
  };
  return { ...values, control: fillText(TEXT.controls[control], values) };
}

function buildAlkenePanel(mechanism: Mechanism, site: BetaSite, caption: string): Panel {
  return { molecule: mechanism.molecule, highlightedAtomIds: getDoubleBond(site), caption: capitalize(caption) };
}

function explainPosition(elimination: Elimination): Factor | undefined {
  const [site] = elimination.favored;
  const tiedSites = getTiedSites(elimination);
  if (tiedSites.length > 1) {
    const betaIds = tiedSites.map(({ betaId }) => betaId);
    const marks = betaIds.map((atomId) => ({ atomId, text: 'β' }));
    return buildFactor(TEXT.tie, getTextValues(elimination), buildMoleculeFigure(site.molecule, betaIds, marks));
  }
  const disfavoredOption = getDisfavoredOptions(elimination).find(({ feature }) => feature !== 'anti');
  if (!disfavoredOption || disfavoredOption.feature === 'anti') return undefined;
  const values = getTextValues(elimination, disfavoredOption.candidate);
  const text = TEXT.positions[disfavoredOption.feature];
  const [favoredCaption, disfavoredCaption] = text.captions.map((caption) => fillText(caption, values));
  return buildFactor({ question: TEXT.tie.question, ...text }, values, {
    kind: 'comparison',
    favored: buildAlkenePanel(elimination.mechanisms[0], site, favoredCaption),
    disfavored: buildAlkenePanel(
      eliminate(elimination, disfavoredOption.candidate),
      disfavoredOption.candidate,
      disfavoredCaption,
    ),
  });
}

function findChair({ molecule, ring, carbonId, leavingId }: BetaSite): Figure | undefined {
  if (ring?.length !== 6 || leavingId === undefined || isInBridgedRing(molecule, carbonId)) return undefined;
  if (!ring.every((atomId) => isSp3Carbon(molecule, atomId))) return undefined;
  return { kind: 'chair', molecule, ring, leavingBond: [carbonId, leavingId] };
}

function explainRingAlignment(elimination: Elimination): Factor | undefined {
  const [site] = elimination.favored;
  const blockedSite = getDisfavoredOptions(elimination).find(({ feature }) => feature === 'anti')?.candidate;
  const chair = findChair(blockedSite ?? site);
  const values = getTextValues(elimination, blockedSite);
  if (chair) return buildFactor(blockedSite ? TEXT.blockedChair : TEXT.openChair, values, chair);
  if (!blockedSite) return undefined;
  const atomIds = [blockedSite.hydrogenId, blockedSite.leavingId].filter(isDefined);
  return buildFactor(TEXT.blockedRing, values, buildMoleculeFigure(site.molecule, atomIds));
}

/** Returns the pathway to the E/Z isomer that does not form, if there is one. */
function findOtherGeometry(elimination: Elimination): Mechanism | undefined {
  const [site] = elimination.favored;
  const { carbonId, betaId } = site;
  const [{ molecule: product, isomers }] = elimination.mechanisms;
  if (site.ring || !isStereogenicDoubleBond(product, getDoubleBond(site))) return undefined;
  const [firstId] = getSubstituentIds(product, carbonId, betaId);
  const [secondId] = getSubstituentIds(product, betaId, carbonId);
  const isCis = (alkene: Molecule): boolean | undefined => areCis(alkene, [firstId, carbonId, betaId, secondId]);
  const isAbsent = (alkene: Molecule): boolean => !isomers.some((isomer) => isCis(isomer) === isCis(alkene));
  const mechanism = formDoubleBond(elimination, site);
  if (!mechanism.isomers.some(isAbsent)) return undefined;
  mechanism.retainIsomers(isAbsent);
  return mechanism;
}

function isStereospecific({ favored: [site], mechanisms: [mechanism] }: Elimination): boolean {
  return getEliminationMode(site, mechanism.molecule) === 'anti';
}

function hasTransProduct({ favored: [site], mechanisms: [mechanism] }: Elimination): boolean {
  return areBulkiestGroupsTrans(mechanism.molecule, getDoubleBond(site)) === true;
}

function explainGeometry(elimination: Elimination): Factor | undefined {
  const [site] = elimination.favored;
  const otherGeometry = findOtherGeometry(elimination);
  const values = getTextValues(elimination);
  if (otherGeometry && site.leavingId !== undefined && isStereospecific(elimination)) {
    const torsion = [site.hydrogenId, site.betaId, site.carbonId, site.leavingId] as const;
    return buildFactor(TEXT.stereospecific, values, { kind: 'newman', molecule: site.molecule, torsion });
  }
  if (!otherGeometry || !hasTransProduct(elimination)) return undefined;
  return buildFactor(TEXT.stableGeometry, values, {
    kind: 'comparison',
    favored: buildAlkenePanel(elimination.mechanisms[0], site, TEXT.stableGeometry.captions[0]),
    disfavored: buildAlkenePanel(otherGeometry, site, TEXT.stableGeometry.captions[1]),
  });
}

/** The factors on which hydrogen leaves and which geometry forms. */
export function explainElimination(elimination: Elimination): Factor[] {
  const factors = [explainRingAlignment(elimination), explainPosition(elimination), explainGeometry(elimination)];
  return factors.filter(isDefined);
}

/** The end of a summary sentence whose last words are "a β-hydrogen". */
export function describeHydrogenChoice(elimination: Elimination): string {
  if (getTiedSites(elimination).length > 1) return TEXT.choices.tie;
  const [disfavoredOption] = getDisfavoredOptions(elimination);
  return disfavoredOption ? TEXT.choices[disfavoredOption.feature] : '';
}

export function getEliminationLabelIds(elimination: Elimination): LabelId[] {
  const features = getDisfavoredOptions(elimination).map(({ feature }) => feature);
  const isAnti = features.includes('anti') || isStereospecific(elimination);
  const labelIds: (LabelId | undefined)[] = [
    features.includes('substitution') && !features.includes('anti') ? 'zaitsev' : undefined,
    features.includes('exposure') ? 'hofmann' : undefined,
    isAnti ? 'anti' : undefined,
  ];
  return labelIds.filter(isDefined);
}

function getPositionTrapText(
  { favored: [site] }: Elimination,
  { candidate, feature }: DisfavoredOption,
): typeof TEXT.methylTrap {
  const isMethyl = getHydrogenIds(candidate.molecule, candidate.betaId).length === 3;
  const isMoreSubstituted = candidate.alkene.substituentCount > site.alkene.substituentCount;
  if (feature === 'substitution' && isMethyl) return TEXT.methylTrap;
  return TEXT.positionTraps[feature === 'exposure' && !isMoreSubstituted ? 'hindrance' : feature];
}

function buildPositionTrap(elimination: Elimination, { candidate, feature }: DisfavoredOption): TrapCandidate {
  return buildTrap(getPositionTrapText(elimination, { candidate, feature }), getTextValues(elimination, candidate), {
    source: eliminate(elimination, candidate),
    occurrence: feature === 'anti' ? 'not_formed' : 'minor',
    alternativeReagentId: ALTERNATIVE_REAGENT_IDS[feature],
  });
}

/** The other alkenes, by position and by geometry. */
export function findAlkeneTraps(elimination: Elimination): TrapCandidate[] {
  const positionTraps = getDisfavoredOptions(elimination).map((disfavoredOption) =>
    buildPositionTrap(elimination, disfavoredOption),
  );
  const source = findOtherGeometry(elimination);
  if (!source) return positionTraps;
  const values = getTextValues(elimination);
  if (isStereospecific(elimination)) {
    const text = hasTransProduct(elimination) ? TEXT.synTrap : TEXT.assumedTransTrap;
    return [buildTrap(text, values, { source, occurrence: 'not_formed' }), ...positionTraps];
  }
  if (!hasTransProduct(elimination)) return positionTraps;
  return [...positionTraps, buildTrap(TEXT.cisTrap, values, { source, occurrence: 'minor' })];
}
