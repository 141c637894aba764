import { getSpecies, hasTrait } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import TEXT from '../../../../data/text/carbonylAcyl.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  getAtom,
  getHeavyAtoms,
  getHydrogenIds,
  getNeighborIds,
  getSubstituentIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { type Rewrite, rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { invertCenters } from '../../../chemistry/stereo';
import { getCarbonDegree } from '../../naming';
import type { TransformContext, TrapCandidate } from '../../types';
import { buildSiteTrap, getProducts, rewriteProducts, type SiteReaction } from './siteReaction';

/** Returns the nucleophile as the neutral molecule whose first atom `rewriteMolecule` attaches. */
export function getNeutralNucleophile(reagent: Reagent): string {
  return getSpecies(reagent, 'nucleophile').smiles.replace(/^\[OH?-\]/, 'O');
}

export function isHydrolyzing(reagent: Reagent): boolean {
  return getNeutralNucleophile(reagent) === 'O';
}

/** Returns the carbon of an ester's alkoxy group. */
export function getAlkoxyCarbonId(molecule: Molecule, { atomIds: [carbonId, , oxygenId] }: FunctionalGroup): AtomId {
  return getSubstituentIds(molecule, oxygenId, carbonId)[0];
}

/** Offers the epimer where a stereocenter next to the reacting group could be thought to invert. */
function findEpimerTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context, site } = reaction;
  const { molecule } = context;
  const neighborIds = [
    ...(site.kind === 'ester' ? [getAlkoxyCarbonId(molecule, site)] : []),
    ...getNeighborIds(molecule, site.atomIds[0], 'C'),
  ];
  const centerId = neighborIds.find((id) => getAtom(molecule, id).configuration);
  if (centerId === undefined) return [];
  return [
    buildSiteTrap(
      TEXT.traps.inverted,
      reaction,
      getProducts(reaction).map((product) => invertCenters(product, [centerId])),
    ),
  ];
}

function findAlkeneTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context } = reaction;
  if (!hasTrait(context.reagent, 'acidic')) return [];
  const smiles = getNeutralNucleophile(context.reagent);
  const alkenes = filterGroups(context.groups, 'michaelAcceptor', 'alkene');
  if (alkenes.length !== 1) return [];
  const [{ kind, atomIds }] = alkenes;
  const [firstId, secondId] = atomIds;
  const degreeDifference = getCarbonDegree(context.molecule, firstId) - getCarbonDegree(context.molecule, secondId);
  if (kind === 'alkene' && degreeDifference === 0) return [];
  const attackedId = kind === 'alkene' && degreeDifference > 0 ? firstId : secondId;
  const adducts = rewriteMolecule(context.molecule, {
    bonds: [[firstId, secondId, 1]],
    substituents: [[attackedId, smiles]],
  });
  return [buildSiteTrap(TEXT.traps.alkeneAddition, reaction, adducts)];
}

function findNitrileTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context, site } = reaction;
  const [carbonId, nitrogenId] = site.atomIds;
  const amides = rewriteMolecule(context.molecule, {
    bonds: [[carbonId, nitrogenId, 1]],
    substituents: [[carbonId, 'O', 2]],
  });
  const shortened = getNeighborIds(context.molecule, carbonId, 'C').flatMap((alphaId) =>
    rewriteMolecule(context.molecule, {
      bonds: [[alphaId, carbonId, 0]],
      substituents: [[alphaId, 'O']],
      discardedAtomIds: [carbonId],
    }),
  );
  return [
    buildSiteTrap(TEXT.traps.stopsAtAmide, reaction, amides),
    buildSiteTrap(TEXT.traps.cyanideDisplaced, reaction, shortened),
    buildSiteTrap(TEXT.traps.nitrileReduced, reaction, 'lialh4'),
  ];
}

/** Traps that belong to one pairing of nucleophile and acid derivative. */
function findPairingTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context, site } = reaction;
  const { molecule, reagent } = context;
  const [carbonId, oxygenId, leavingId] = site.atomIds;
  const smiles = getNeutralNucleophile(reagent);
  const withoutOxygen = (substituents: Rewrite['substituents']): Molecule[] =>
    rewriteMolecule(molecule, { bonds: [[carbonId, oxygenId, 0]], substituents, discardedAtomIds: [oxygenId] });
  if (smiles.startsWith('N')) {
    const isPrimary = getHydrogenIds(parseBundledSmiles(smiles), 0).length > 1;
    return isPrimary ? [buildSiteTrap(TEXT.traps.imine, reaction, withoutOxygen([[carbonId, smiles, 2]]))] : [];
  }
  if (!isHydrolyzing(reagent)) {
    return hasTrait(reagent, 'acidic') && site.kind !== 'acidHalide'
      ? [
          buildSiteTrap(
            TEXT.traps.acetal,
            reaction,
            withoutOxygen([
              [carbonId, smiles],
              [carbonId, smiles],
            ]),
          ),
        ]
      : [];
  }
  if (site.kind !== 'ester' && site.kind !== 'amide') return [];
  const aldehydes = rewriteMolecule(molecule, { bonds: [[carbonId, leavingId, 0]] });
  const decarboxylated = getNeighborIds(molecule, carbonId, 'C').flatMap((alphaId) =>
    findSmallestRing(molecule, [carbonId]) || getCarbonDegree(molecule, alphaId) === 1
      ? []
      : rewriteMolecule(molecule, {
          bonds: [
            [alphaId, carbonId, 0],
            [carbonId, leavingId, 0],
          ],
          discardedAtomIds: [carbonId],
        }),
  );
  return [
    hasTrait(reagent, 'acidic')
      ? buildSiteTrap(TEXT.traps.decarboxylated, reaction, decarboxylated)
      : buildSiteTrap(TEXT.traps.claisen, reaction, site.kind === 'ester' ? findClaisenProducts(context) : []),
    { ...buildSiteTrap(TEXT.traps.aldehyde, reaction, aldehydes), alternativeReagentId: 'dibal' },
  ];
}

/** Returns what the ester's own alkoxide makes of it, where that joins two molecules. */
function findClaisenProducts({ molecule, predictWith }: TransformContext): readonly Molecule[] {
  const isDimer = (product: Molecule): boolean => getHeavyAtoms(product).length > getHeavyAtoms(molecule).length + 1;
  return (
    ['naoet_etoh', 'naome_meoh']
      .map((reagentId) => predictWith(reagentId))
      .find((products) => products.some(isDimer)) ?? []
  );
}

/** Offers the product in which the nucleophile has also replaced an OH that the rules leave alone. */
function findSecondGroupTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context, site } = reaction;
  const smiles = getNeutralNucleophile(context.reagent);
  const replaceHydroxyl = ([carbonId, oxygenId]: readonly AtomId[]): Rewrite => ({
    bonds: [[carbonId, oxygenId, 0]],
    substituents: [[carbonId, smiles]],
    discardedAtomIds: [oxygenId],
  });
  if (site.kind === 'anhydride' && !isHydrolyzing(context.reagent)) {
    const [, , bridgeId, otherCarbonId] = site.atomIds;
    const products = rewriteProducts(reaction, replaceHydroxyl([otherCarbonId, bridgeId]));
    return [buildSiteTrap(TEXT.traps.bothAcylGroups, reaction, products)];
  }
  const hydroxyls = filterGroups(context.groups, 'phenol', 'alcohol');
  if (site.kind !== 'carboxylicAcid' || hydroxyls.length !== 1) return [];
  const rewrite = replaceHydroxyl(hydroxyls[0].atomIds);
  return [
    buildSiteTrap(TEXT.traps.etherified, reaction, rewriteMolecule(context.molecule, rewrite)),
    buildSiteTrap(TEXT.traps.etherifiedToo, reaction, rewriteProducts(reaction, rewrite)),
  ];
}

export function findAcylTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context, site } = reaction;
  if (site.kind === 'nitrile') return findNitrileTraps(reaction);
  const [carbonId, oxygenId] = site.atomIds;
  const smiles = getNeutralNucleophile(context.reagent);
  const adducts = rewriteMolecule(context.molecule, {
    bonds: [[carbonId, oxygenId, 1]],
    substituents: [[carbonId, smiles]],
  });
  const deoxygenatedTraps = isHydrolyzing(context.reagent)
    ? []
    : [
        buildSiteTrap(
          TEXT.traps.carbonylLost,
          reaction,
          rewriteProducts(reaction, { bonds: [[carbonId, oxygenId, 0]], discardedAtomIds: [oxygenId] }),
        ),
      ];
  return [
    ...findEpimerTraps(reaction),
    ...findAlkeneTraps(reaction),
    ...findSecondGroupTraps(reaction),
    ...findPairingTraps(reaction),
    buildSiteTrap(TEXT.traps.tetrahedral, reaction, adducts),
    ...deoxygenatedTraps,
  ];
}
