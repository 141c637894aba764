import TEXT from '../../../../data/text/addition.json';
import { hasSameConstitution, isSameMolecule, isSameMoleculeSet } from '../../../chemistry/isomorphism';
import { type AtomId, type AtomPair, getFragment, type Molecule } from '../../../chemistry/molecule';
import { getConfiguredCenterIds, getMirrorImage, invertCenters } from '../../../chemistry/stereo';
import { hasUnspecifiedStereo, isChiralityCenter } from '../../../chemistry/stereogenicity';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { separateProducts } from '../../products';
import { type AlkeneFace, assessAlkeneFace } from '../../selectivity/alkeneFace';
import type { Factor, TrapCandidate } from '../../types';

type FactorText = Omit<Factor, 'figure'>;

/** Returns the distinct stereoisomers of the fragment that holds `atomId`, in the constitution of the first mechanism. */
export function getAdducts(mechanisms: readonly Mechanism[], atomId: AtomId): Molecule[] {
  const fragments = mechanisms.flatMap(({ isomers }) => isomers.map((isomer) => getFragment(isomer, atomId)));
  return separateProducts(fragments.filter((fragment) => hasSameConstitution(fragment, fragments[0]))).products;
}

export function isRacemate(adducts: readonly Molecule[]): boolean {
  return (
    adducts.length === 2 && !hasUnspecifiedStereo(adducts[0]) && isSameMolecule(getMirrorImage(adducts[0]), adducts[1])
  );
}

function describeOutcome(adducts: readonly Molecule[]): string {
  const { outcomes } = TEXT.stereo;
  if (adducts.length > 1) return isRacemate(adducts) ? outcomes.racemic : outcomes.several;
  const [adduct] = adducts;
  const isMeso =
    isSameMolecule(adduct, getMirrorImage(adduct)) &&
    getConfiguredCenterIds(adduct).some((centerId) => isChiralityCenter(adduct, centerId));
  return isMeso ? outcomes.meso : outcomes.single;
}

/** Returns the adducts of the opposite mode (anti for syn), or an empty list where both modes give the same ones. */
export function getOppositeModeAdducts(adducts: readonly Molecule[], carbonIds: readonly AtomId[]): Molecule[] {
  const configuredIds = getConfiguredCenterIds(adducts[0]);
  if (!carbonIds.every((carbonId) => configuredIds.includes(carbonId))) return [];
  const inverted = adducts.map((adduct) => invertCenters(adduct, [carbonIds[0]]));
  const isOpticallyInactive = isSameMoleculeSet(adducts.map(getMirrorImage), adducts);
  const { products } = separateProducts(
    isOpticallyInactive ? [...inverted, ...inverted.map(getMirrorImage)] : inverted,
  );
  return isSameMoleculeSet(products, adducts) ? [] : products;
}

/** Says that a flat `species` reacts on both faces, where that gives more than one stereoisomer. */
export function explainFaces(adducts: readonly Molecule[], reactant: Molecule, species: string): Factor[] {
  const oldCenterIds = getConfiguredCenterIds(reactant);
  const newCenterIds = getConfiguredCenterIds(adducts[0]).filter((centerId) => !oldCenterIds.includes(centerId));
  if (adducts.length < 2 || newCenterIds.length === 0) return [];
  const values = { species, outcome: describeOutcome(adducts) };
  return [buildFactor(TEXT.stereo.faces, values, buildMoleculeFigure(adducts[0], newCenterIds))];
}

/** Explains syn or anti where the mode shows in the product, and otherwise the two faces of the C=C. */
export function explainMode(
  adducts: readonly Molecule[],
  { reactant, carbonIds }: { reactant: Molecule; carbonIds: AtomPair },
  { text, values = {} }: { text: FactorText; values?: Record<string, string> },
): Factor[] {
  if (getOppositeModeAdducts(adducts, carbonIds).length === 0)
    return assessAlkeneFace(reactant, carbonIds).kind === 'open' ? explainFaces(adducts, reactant, 'C=C') : [];
  const figure = buildMoleculeFigure(adducts[0], carbonIds);
  return [buildFactor(text, { ...values, outcome: describeOutcome(adducts) }, figure)];
}

export function explainShield(molecule: Molecule, face: AlkeneFace): Factor[] {
  if (face.kind !== 'shielded') return [];
  const values = { shield: TEXT.stereo.shields[face.shieldKind] };
  return [buildFactor(TEXT.stereo.shield, values, buildMoleculeFigure(molecule, face.shieldAtomIds))];
}

export function findShieldTraps(
  adducts: readonly Molecule[],
  face: AlkeneFace,
  carbonIds: readonly AtomId[],
): TrapCandidate[] {
  if (face.kind !== 'shielded') return [];
  const source = adducts.map((adduct) => invertCenters(adduct, carbonIds));
  const values = { shield: TEXT.stereo.shields[face.shieldKind] };
  return [buildTrap(TEXT.stereo.shieldTrap, values, { source, occurrence: 'minor' })];
}

/** One enantiomer for a racemate, or the loss of a configuration that the reaction never touches. */
export function findFaceTraps(adducts: readonly Molecule[], reactant: Molecule): TrapCandidate[] {
  if (isRacemate(adducts)) {
    const details = { source: [adducts[0]], occurrence: 'not_formed', isIncompleteAnswer: true } as const;
    return [buildTrap(TEXT.stereo.oneEnantiomer, {}, details)];
  }
  const oldCenterIds = getConfiguredCenterIds(reactant);
  if (adducts.length < 2 || oldCenterIds.length !== 1) return [];
  const source = adducts.map((adduct) => invertCenters(adduct, oldCenterIds));
  return [buildTrap(TEXT.stereo.oldCenter, {}, { source, occurrence: 'not_formed' })];
}
