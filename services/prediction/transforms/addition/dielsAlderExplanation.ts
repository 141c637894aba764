import type { LabelId } from '../../../../data/glossary';
import DIENE_TEXT from '../../../../data/text/additionDiene.json';
import { fillText } from '../../../../utils/text';
import { isSameMoleculeSet } from '../../../chemistry/isomorphism';
import { type AtomId, getBondOrder, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { getConfiguredCenterIds, invertCenters } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { separateProducts } from '../../products';
import type { Explanation, Factor, TrapCandidate } from '../../types';
import { type Cycloaddition, getNewRing, runCycloaddition } from './cycloaddition';
import { findFaceTraps, getOppositeModeAdducts } from './stereoOutcome';

const TEXT = DIENE_TEXT.dielsAlder;

export interface DielsAlder {
  reactant: Molecule;
  cycloaddition: Cycloaddition;
  /** The direction that lost, where both partners are unsymmetrical. */
  reversed?: Cycloaddition;
  /** The name of the relation between the diene's directing group and the electron-withdrawing group. */
  relation?: 'ortho' | 'para';
  adducts: readonly Molecule[];
  dienophileName: string;
  /** Whether the dienophile has another π bond, which is not electron-poor. */
  hasSparedPiBond?: boolean;
}

function isCyclicDiene({ partners, dieneIds }: Cycloaddition): boolean {
  return findSmallestRing(partners.molecule, dieneIds) !== undefined;
}

function isAlkyneDienophile({ partners, dienophileIds }: Cycloaddition): boolean {
  return getBondOrder(partners.molecule, ...dienophileIds) === 3;
}

function getDieneEndIds({ dieneIds }: Cycloaddition): AtomId[] {
  return [dieneIds[0], dieneIds[3]];
}

/** Empty where endo and exo are the same compounds. */
function getExoAdducts({ cycloaddition, adducts }: DielsAlder): Molecule[] {
  const configuredIds = getConfiguredCenterIds(adducts[0]);
  if (!getDieneEndIds(cycloaddition).some((atomId) => configuredIds.includes(atomId))) return [];
  const { products } = separateProducts(adducts.map((adduct) => invertCenters(adduct, cycloaddition.dienophileIds)));
  return isSameMoleculeSet(products, adducts) ? [] : products;
}

/** The ends of a cyclic diene are tied together, so only an open diene has a second mode. */
function getIsomerizedDieneAdducts({ cycloaddition, adducts }: DielsAlder): Molecule[] {
  return isCyclicDiene(cycloaddition) ? [] : getOppositeModeAdducts(adducts, getDieneEndIds(cycloaddition));
}

function explainStereo(reaction: DielsAlder): Factor[] {
  const { cycloaddition, adducts } = reaction;
  const { dienophileIds } = cycloaddition;
  const placement = isCyclicDiene(cycloaddition) ? TEXT.placements.cyclic : TEXT.placements.open;
  const decisions = [
    { text: TEXT.dienophileGeometry, atomIds: dienophileIds, others: getOppositeModeAdducts(adducts, dienophileIds) },
    { text: TEXT.dieneGeometry, atomIds: getDieneEndIds(cycloaddition), others: getIsomerizedDieneAdducts(reaction) },
    { text: TEXT.endo, atomIds: dienophileIds, others: getExoAdducts(reaction) },
  ];
  return decisions
    .filter(({ others }) => others.length > 0)
    .map(({ text, atomIds }) => buildFactor(text, { placement }, buildMoleculeFigure(adducts[0], atomIds)));
}

export function explainDielsAlder(reaction: DielsAlder): Explanation {
  const { reactant, cycloaddition, relation, adducts, dienophileName, hasSparedPiBond } = reaction;
  const [startId] = cycloaddition.dieneIds;
  const [, betaId] = cycloaddition.dienophileIds;
  const alkyneNote = isAlkyneDienophile(cycloaddition) ? TEXT.alkyneNote : '';
  const factors = [buildFactor(TEXT.ring, { alkyneNote }, buildMoleculeFigure(adducts[0], getNewRing(cycloaddition)))];
  if (hasSparedPiBond)
    factors.unshift(buildFactor(TEXT.site, {}, buildMoleculeFigure(reactant, cycloaddition.dienophileIds)));
  if (relation) {
    const annotations = [
      { atomId: startId, text: 'δ−' },
      { atomId: betaId, text: 'δ+' },
    ];
    factors.push(
      buildFactor(TEXT.position, { relation }, buildMoleculeFigure(adducts[0], [startId, betaId], annotations)),
    );
  }
  const labelIds: LabelId[] = getExoAdducts(reaction).length > 0 ? ['dielsAlder', 'endo'] : ['dielsAlder'];
  return {
    summary: fillText(TEXT.summary, { dienophile: dienophileName }),
    factors: [...factors, ...explainStereo(reaction)],
    labelIds,
  };
}

function findDoubleBondTraps({ cycloaddition, adducts }: DielsAlder): TrapCandidate[] {
  const [startId, secondId, thirdId] = cycloaddition.dieneIds;
  const rewriteAdducts = (bonds: [AtomId, AtomId, number][]): Molecule[] =>
    adducts.flatMap((adduct) => rewriteMolecule(adduct, { bonds }));
  const canMisplace = !isCyclicDiene(cycloaddition) && getHydrogenIds(adducts[0], startId).length > 0;
  const reducedAdducts = isAlkyneDienophile(cycloaddition) ? rewriteAdducts([[...cycloaddition.dienophileIds, 1]]) : [];
  const misplacedAdducts = canMisplace
    ? rewriteAdducts([
        [secondId, thirdId, 1],
        [startId, secondId, 2],
      ])
    : [];
  return [
    buildTrap(TEXT.traps.alkyne, {}, { source: reducedAdducts, occurrence: 'not_formed' }),
    buildTrap(TEXT.traps.misplaced, {}, { source: misplacedAdducts, occurrence: 'not_formed' }),
    buildTrap(TEXT.traps.saturated, {}, { source: rewriteAdducts([[secondId, thirdId, 1]]), occurrence: 'not_formed' }),
  ];
}

export function findDielsAlderTraps(reaction: DielsAlder): TrapCandidate[] {
  const { reactant, cycloaddition, reversed, adducts } = reaction;
  const isomerizedAdducts = getOppositeModeAdducts(adducts, cycloaddition.dienophileIds);
  return [
    buildTrap(TEXT.traps.reversed, {}, { source: reversed ? runCycloaddition(reversed) : [], occurrence: 'minor' }),
    buildTrap(TEXT.traps.exo, {}, { source: getExoAdducts(reaction), occurrence: 'minor' }),
    buildTrap(TEXT.traps.dienophileGeometry, {}, { source: isomerizedAdducts, occurrence: 'not_formed' }),
    buildTrap(TEXT.traps.dieneGeometry, {}, { source: getIsomerizedDieneAdducts(reaction), occurrence: 'not_formed' }),
    ...findDoubleBondTraps(reaction),
    ...findFaceTraps(adducts, reactant),
  ];
}
