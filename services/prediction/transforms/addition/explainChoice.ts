import TEXT from '../../../../data/text/addition.json';
import { addIndefiniteArticle, fillText } from '../../../../utils/text';
import { type AtomId, type AtomPair, getElement, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { nameCation } from '../../mechanism/rearrangement';
import { getElementName } from '../../naming';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import type { IntermediateDescription } from '../../selectivity/intermediateStability';
import type { Factor, Panel, TrapCandidate } from '../../types';
import { type Choice, describeAdductCation, getOuterIds, isAlkyne, type Orientation } from './orientation';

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

/** Returns a phrase such as "a secondary cation" or "an oxygen-stabilized cation". */
export function nameAdductCation(molecule: Molecule, orientation: Orientation): string {
  const element = findHeteroatomName(molecule, [orientation.centerId, orientation.attackedId]);
  return element
    ? addIndefiniteArticle(fillText(TEXT.stabilizedCation, { element }))
    : nameCation(describeAdductCation(molecule, orientation));
}

/** Returns the sentence that says why the first of two cations or radicals is the more stable. */
export function explainStability(
  molecule: Molecule,
  { attackedId, centerId }: Orientation,
  [favored, disfavored]: readonly IntermediateDescription[],
): string {
  const element = findHeteroatomName(molecule, [centerId, attackedId]);
  if (element) return fillText(TEXT.stability.heteroatom, { element });
  if (favored.resonance && !disfavored.resonance)
    return favored.degree < disfavored.degree ? TEXT.stability.closeResonance : TEXT.stability.resonance;
  return favored.degree > disfavored.degree ? TEXT.stability.degree : TEXT.stability.withdrawal;
}

/** Says which π bond reacts, where the molecule has several. */
export function explainSite(
  molecule: Molecule,
  { favored, rival }: Choice,
  criterion: 'cation' | 'radical' | 'richness' | 'hindrance',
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
