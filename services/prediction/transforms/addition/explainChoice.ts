import TEXT from '../../../../data/text/addition.json';
import { addIndefiniteArticle, fillText } from '../../../../utils/text';
import { type AtomId, type AtomPair, getElement, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { getElementName } from '../../naming';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import type { Factor, Panel, TrapCandidate } from '../../types';
import {
  type Choice,
  describeAdductCation,
  describeAdductRadical,
  getOuterIds,
  isAlkyne,
  type Orientation,
} from './orientation';

/** Returns the name of the heteroatom on the first carbon of `piBond`. */
function findHeteroatomName(molecule: Molecule, piBond: AtomPair): string | undefined {
  const element = getOuterIds(molecule, piBond)
    .map((atomId) => getElement(molecule, atomId))
    .find((symbol) => symbol !== 'C');
  return element && getElementName(element);
}

export function hasArylGroup(molecule: Molecule, piBond: AtomPair): boolean {
  return getOuterIds(molecule, piBond).some((atomId) => isAromatic(molecule, atomId));
}

/** Names `atomId` by the most visible feature that tells it from `partnerId`. */
export function nameCarbon(molecule: Molecule, atomId: AtomId, partnerId: AtomId): string {
  const ownElement = findHeteroatomName(molecule, [atomId, partnerId]);
  const partnerElement = findHeteroatomName(molecule, [partnerId, atomId]);
  if (ownElement && !partnerElement) return fillText(TEXT.carbons.withHeteroatom, { element: ownElement });
  if (partnerElement && !ownElement) return fillText(TEXT.carbons.withoutHeteroatom, { element: partnerElement });
  if (getOuterIds(molecule, [atomId, partnerId]).length === 0) return TEXT.carbons.end;
  const isBenzylic = hasArylGroup(molecule, [atomId, partnerId]);
  if (isBenzylic !== hasArylGroup(molecule, [partnerId, atomId]))
    return isBenzylic ? TEXT.carbons.benzylic : TEXT.carbons.homobenzylic;
  const hydrogenSurplus = getHydrogenIds(molecule, atomId).length - getHydrogenIds(molecule, partnerId).length;
  if (hydrogenSurplus === 0) return TEXT.carbons.unnamed;
  return hydrogenSurplus > 0 ? TEXT.carbons.lessSubstituted : TEXT.carbons.moreSubstituted;
}

type Intermediate = 'cation' | 'radical';

const DESCRIBERS = { cation: describeAdductCation, radical: describeAdductRadical };

/** Returns a phrase such as "a secondary radical" or "an oxygen-stabilized cation". */
export function nameIntermediate(molecule: Molecule, orientation: Orientation, intermediate: Intermediate): string {
  const element = findHeteroatomName(molecule, [orientation.centerId, orientation.attackedId]);
  const { name } = DESCRIBERS[intermediate](molecule, orientation);
  return addIndefiniteArticle(
    element ? fillText(TEXT.stabilized, { element, intermediate }) : `${name} ${intermediate}`,
  );
}

export function nameAdductCation(molecule: Molecule, orientation: Orientation): string {
  return nameIntermediate(molecule, orientation, 'cation');
}

/** Returns the sentence that says why the first orientation gives the more stable intermediate. */
export function explainStability(
  molecule: Molecule,
  orientations: readonly [favored: Orientation, disfavored: Orientation],
  intermediate: Intermediate,
): string {
  const { stability } = TEXT;
  const [{ attackedId, centerId }] = orientations;
  const element = findHeteroatomName(molecule, [centerId, attackedId]);
  if (element) return fillText(stability.heteroatom, { element, intermediate });
  const [favored, disfavored] = orientations.map((orientation) => DESCRIBERS[intermediate](molecule, orientation));
  if (favored.resonance && !disfavored.resonance)
    return fillText(favored.degree < disfavored.degree ? stability.closeResonance : stability.resonance, {
      intermediate,
    });
  return fillText(favored.degree > disfavored.degree ? stability.degree : stability.withdrawal, { intermediate });
}

/** Says which π bond reacts, where the molecule has several. */
export function explainSite(
  molecule: Molecule,
  { favored, rival }: Choice,
  criterion: Intermediate | 'richness' | 'hindrance',
): Factor[] {
  const { site } = favored[0];
  if (!rival) {
    const hasEquivalentSite = favored.some((orientation) => orientation.site !== site);
    return hasEquivalentSite
      ? [buildFactor(TEXT.site.equivalent, {}, buildMoleculeFigure(molecule, getPiBond(site)))]
      : [];
  }
  const buildPanel = (orientation: Orientation, caption: string): Panel => ({
    molecule,
    highlightedAtomIds: getPiBond(orientation.site),
    caption,
  });
  const text = criterion === 'cation' || criterion === 'radical' ? TEXT.site.intermediate : TEXT.site[criterion];
  return [
    buildFactor(
      isAlkyne(rival.site) ? TEXT.site.alkyne : text,
      { intermediate: criterion },
      {
        kind: 'comparison',
        favored: buildPanel(favored[0], TEXT.site.captions.favored),
        disfavored: buildPanel(rival, TEXT.site.captions.disfavored),
      },
    ),
  ];
}

export function explainTie(molecule: Molecule, { favored, isMixture }: Choice): Factor[] {
  return isMixture ? [buildFactor(TEXT.tie, {}, buildMoleculeFigure(molecule, getPiBond(favored[0].site)))] : [];
}

/** The trap of running the same addition on the C=C that lost. */
export function findSiteTraps(
  { rival }: Choice,
  runAddition: (orientation: Orientation) => Mechanism | undefined,
): TrapCandidate[] {
  const source = rival && !isAlkyne(rival.site) ? runAddition(rival) : undefined;
  return source ? [buildTrap(TEXT.site.trap, {}, { source, occurrence: 'minor' })] : [];
}
