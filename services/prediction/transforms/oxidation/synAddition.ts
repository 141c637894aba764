import TEXT from '../../../../data/text/oxidationCommon.json';
import { isSameMolecule } from '../../../chemistry/isomorphism';
import { type AtomId, type AtomPair, getAtom, type Molecule } from '../../../chemistry/molecule';
import { type Attachment, getAdditionMode, getMirrorImage, invertCenters } from '../../../chemistry/stereo';
import { hasUnspecifiedStereo } from '../../../chemistry/stereogenicity';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { retainAddition } from '../../mechanism/stereoFilters';
import { type AlkeneFace, assessAlkeneFace, isOnOpenFace } from '../../selectivity/alkeneFace';
import type { Factor, TrapCandidate } from '../../types';
import { getProducts, type TrapText } from './outcomes';

/** Two atoms that one step has delivered to the same face of a C=C. */
export interface SynAddition {
  alkene: Molecule;
  mechanism: Mechanism;
  attachments: readonly [Attachment, Attachment];
  face: AlkeneFace;
}

/** Narrows the last step of `mechanism` to syn addition on the open face. Undefined where that face is unsettled. */
export function retainSynAddition(
  mechanism: Mechanism,
  alkene: Molecule,
  attachments: SynAddition['attachments'],
): SynAddition | undefined {
  const face = assessAlkeneFace(alkene, [attachments[0][0], attachments[1][0]]);
  if (face.kind === 'unsettled') return undefined;
  retainAddition(mechanism, alkene, { mode: 'syn', attachments });
  if (face.kind === 'shielded') mechanism.retainIsomers((adduct) => isOnOpenFace(adduct, face, attachments));
  return { alkene, mechanism, attachments, face };
}

function getCarbonIds({ attachments: [[firstId], [secondId]] }: SynAddition): AtomPair {
  return [firstId, secondId];
}

function getNewCenterIds(addition: SynAddition, product: Molecule): AtomId[] {
  return getCarbonIds(addition).filter((carbonId) => getAtom(product, carbonId).configuration);
}

/** Empty where syn and anti addition give the same product. */
function getAntiProducts(addition: SynAddition, products: readonly Molecule[]): Molecule[] {
  const { alkene, attachments } = addition;
  if (getAdditionMode(alkene, products[0], attachments) === undefined) return [];
  return products.flatMap((product) => getCarbonIds(addition).map((carbonId) => invertCenters(product, [carbonId])));
}

function isRacemic([first, second, ...others]: readonly Molecule[]): boolean {
  if (hasUnspecifiedStereo(first)) return false;
  return second !== undefined && others.length === 0 && isSameMolecule(getMirrorImage(first), second);
}

/** `synText` is shown only where the product reveals that the addition is syn. */
export function explainSynAddition(addition: SynAddition, synText: Omit<Factor, 'figure'>): Factor[] {
  const { alkene, mechanism, face, attachments } = addition;
  const products = getProducts(mechanism, alkene);
  const centerIds = getNewCenterIds(addition, products[0]);
  const factors: Factor[] = [];
  if (getAntiProducts(addition, products).length > 0)
    factors.push(buildFactor(synText, {}, buildMoleculeFigure(products[0], attachments.flat())));
  if (centerIds.length === 0) return factors;
  if (face.kind === 'shielded' && products.length === 1) {
    const values = { shield: TEXT.shieldNames[face.shieldKind] };
    factors.push(buildFactor(TEXT.shieldedFace, values, buildMoleculeFigure(alkene, face.shieldAtomIds)));
  } else if (products.length === 2) {
    const text = isRacemic(products) ? TEXT.racemicFaces : TEXT.diastereomericFaces;
    factors.push(buildFactor(text, {}, buildMoleculeFigure(alkene, getCarbonIds(addition))));
  }
  return factors;
}

/** Returns the anti product (where `antiText` is given), the covered face and the single enantiomer, as they apply. */
export function findStereoTraps(addition: SynAddition, antiText?: TrapText): TrapCandidate[] {
  const { alkene, mechanism, face } = addition;
  const products = getProducts(mechanism, alkene);
  const traps: TrapCandidate[] = [];
  if (antiText)
    traps.push(buildTrap(antiText, {}, { source: getAntiProducts(addition, products), occurrence: 'not_formed' }));
  if (face.kind === 'shielded') {
    const source = products.map((product) => invertCenters(product, getCarbonIds(addition)));
    const values = { shield: TEXT.shieldNames[face.shieldKind] };
    traps.push(buildTrap(TEXT.shieldedFaceTrap, values, { source, occurrence: 'minor' }));
  }
  if (isRacemic(products)) {
    const details = { source: [products[0]], occurrence: 'not_formed', isIncompleteAnswer: true } as const;
    traps.push(buildTrap(TEXT.singleEnantiomerTrap, {}, details));
  }
  return traps;
}
