import { getSpecies, hasTrait } from '../../../../data/reagents';
import type { Reagent, Species } from '../../../../data/schemas';
import type TEXT from '../../../../data/text/substitutionEliminationHalides.json';
import { isHalogen } from '../../../chemistry/elements';
import { type Atom, getElement, getHeavyAtoms, getNeighborIds } from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { findSmallestRing, isBridgehead } from '../../../chemistry/rings';
import { HYDROXIDE } from '../../mechanism/protonTransfers';
import { getCarbonDegree } from '../../naming';
import { findBetaSites } from './betaSites';
import { hasConfiguration } from './displacement';
import { canIonize, isAlphaToCarbonyl, isAlphaToCarboxylicAcid, isNeopentyl, type Substrate } from './substrate';

export type Sn2Cause = keyof typeof TEXT.sn2;
export type E2Cause = keyof typeof TEXT.e2;

export type Pathway =
  | { kind: 'sn2'; cause: Sn2Cause }
  | { kind: 'e2'; cause: E2Cause }
  | { kind: 'solvolysis' }
  | { kind: 'inert'; cause: keyof typeof TEXT.inert }
  | { kind: 'unsupported' };

const UNSUPPORTED: Pathway = { kind: 'unsupported' };

export function getReactiveAtom(species: Species): Atom {
  return getHeavyAtoms(parseBundledSmiles(species.smiles))[0];
}

export function isAlkoxide(species: Species): boolean {
  return species.smiles.startsWith('[O-]') && !species.smiles.includes('=');
}

function chooseSn2(substrate: Substrate): Pathway {
  const { degree, resonance } = substrate.cation;
  if (isNeopentyl(substrate) && !resonance) return degree === 1 ? { kind: 'inert', cause: 'neopentyl' } : UNSUPPORTED;
  if (isAlphaToCarbonyl(substrate)) return { kind: 'sn2', cause: 'alphaCarbonyl' };
  if (degree === 2) return { kind: 'sn2', cause: 'secondary' };
  if (resonance === 'allylic' || resonance === 'benzylic') return { kind: 'sn2', cause: resonance };
  return { kind: 'sn2', cause: degree === 0 ? 'methyl' : 'primary' };
}

function chooseWithWeakBase(substrate: Substrate, reagent: Reagent): Pathway {
  const { element } = getReactiveAtom(getSpecies(reagent, 'nucleophile'));
  if (isHalogen(element) && element === getElement(substrate.molecule, substrate.leavingId)) return UNSUPPORTED;
  if (substrate.cation.degree < 3) return chooseSn2(substrate);
  // Courses disagree on a tertiary halide with a weakly basic nucleophile: E2, SN1 or no reaction.
  return isHalogen(element) && !substrate.cation.resonance ? { kind: 'inert', cause: 'tertiary' } : UNSUPPORTED;
}

function chooseAtPrimaryCarbon(substrate: Substrate, reagent: Reagent): Pathway {
  const [site] = findBetaSites(substrate);
  if (hasTrait(reagent, 'bulky')) return { kind: 'e2', cause: 'bulky' };
  if (hasTrait(reagent, 'heated') || isAlkoxide(getSpecies(reagent, 'base'))) {
    if (site.alkene.conjugationCount > 0) return { kind: 'e2', cause: 'conjugating' };
    if (getCarbonDegree(site.molecule, site.betaId) === 3) return { kind: 'e2', cause: 'branched' };
  }
  return { kind: 'sn2', cause: 'primaryWithStrongBase' };
}

/**
 * A strong base enolizes an α-halo carbonyl compound or adds to it, but a carboxylate resists both. At a stereocenter
 * the carboxylate can attack first, so inversion or retention depends on the concentration of hydroxide.
 */
function chooseBesideCarbonyl(substrate: Substrate, reagent: Reagent): Pathway {
  const isHydroxide = getSpecies(reagent, 'nucleophile').smiles === HYDROXIDE.smiles;
  const isDisplaced =
    isHydroxide &&
    isAlphaToCarboxylicAcid(substrate) &&
    substrate.cation.degree < 3 &&
    !isNeopentyl(substrate) &&
    !hasConfiguration(substrate);
  return isDisplaced ? chooseSn2(substrate) : UNSUPPORTED;
}

function chooseWithStrongBase(substrate: Substrate, reagent: Reagent): Pathway {
  const { degree } = substrate.cation;
  const sites = findBetaSites(substrate);
  const favorsElimination = hasTrait(reagent, 'heated') || hasTrait(reagent, 'bulky');
  if (isAlphaToCarbonyl(substrate) && (sites.length === 0 || !favorsElimination))
    return chooseBesideCarbonyl(substrate, reagent);
  // Between two enones, a bulky base does not reliably follow the Hofmann rule.
  if (isAlphaToCarbonyl(substrate) && hasTrait(reagent, 'bulky') && sites.length > 1) return UNSUPPORTED;
  if (sites.length === 0) {
    if (degree < 2) return chooseSn2(substrate);
    return degree === 2 && !isNeopentyl(substrate) ? { kind: 'sn2', cause: 'noBetaHydrogen' } : UNSUPPORTED;
  }
  if (!sites.some((site) => site.canBeAnti)) return { kind: 'inert', cause: 'noAntiHydrogen' };
  if (degree === 1) return chooseAtPrimaryCarbon(substrate, reagent);
  return { kind: 'e2', cause: degree === 2 ? 'secondary' : 'tertiary' };
}

function hasSecondLeavingGroup({ molecule, carbonId, leavingId }: Substrate): boolean {
  return getNeighborIds(molecule, carbonId).some(
    (atomId) => atomId !== leavingId && ['Cl', 'Br', 'I'].includes(getElement(molecule, atomId)),
  );
}

/** Decides between SN1, SN2, E1 and E2 for one halide or sulfonate. */
export function choosePathway(substrate: Substrate, reagent: Reagent): Pathway {
  const { molecule, carbonId } = substrate;
  if (isBridgehead(molecule, carbonId)) return { kind: 'inert', cause: 'bridgehead' };
  if (hasSecondLeavingGroup(substrate) || findSmallestRing(molecule, [carbonId])?.length === 3) return UNSUPPORTED;
  if (hasTrait(reagent, 'strongBase')) return chooseWithStrongBase(substrate, reagent);
  if (hasTrait(reagent, 'strongNucleophile')) return chooseWithWeakBase(substrate, reagent);
  // Courses disagree on a primary halide in a neutral solvent: a slow SN2, or no reaction.
  return canIonize(substrate) ? { kind: 'solvolysis' } : UNSUPPORTED;
}
