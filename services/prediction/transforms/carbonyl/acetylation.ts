import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/carbonylAcyl.json';
import { minBy } from '../../../../utils/collections';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { invertCenters } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { deprotonate } from '../../mechanism/protonTransfers';
import type { Factor, Transform, TrapCandidate } from '../../types';
import { attackElectrophile, collapseIntermediate, getAtomName } from './additionSteps';
import {
  buildExplanation,
  buildSiteTrap,
  getProducts,
  rewriteProducts,
  type SiteReaction,
  sortSites,
  startReaction,
} from './siteReaction';

const ACETYL = 'C(C)=O';

function isAmine({ kind }: FunctionalGroup): boolean {
  return kind === 'amine' || kind === 'arylAmine';
}

function getNucleophileId(site: FunctionalGroup): AtomId {
  return site.atomIds[isAmine(site) ? 0 : 1];
}

function acetylate({ context, mechanism, site }: SiteReaction): void {
  const [carbonId, , oxygenId, bridgeId] = mechanism.addSpecies(getSpecies(context.reagent, 'electrophile').smiles);
  const atomId = getNucleophileId(site);
  const atomIds = [carbonId, oxygenId, bridgeId];
  attackElectrophile(mechanism, { atomId, name: `the ${GROUP_NAMES[site.kind]}` }, { atomIds, name: 'anhydride' });
  deprotonate(mechanism, atomId, { base: getSpecies(context.reagent, 'base') });
  collapseIntermediate(mechanism, { atomIds, leavingGroup: 'acetate' });
}

function findAcetylationTraps(reaction: SiteReaction, sparedGroups: readonly FunctionalGroup[]): TrapCandidate[] {
  const { context, site } = reaction;
  const { molecule } = context;
  const atomId = getNucleophileId(site);
  const substituents = sparedGroups.map((group) => [getNucleophileId(group), ACETYL] as const);
  const sparedTraps =
    sparedGroups.length > 0
      ? [
          buildSiteTrap(TEXT.traps.hydroxylInstead, reaction, rewriteMolecule(molecule, { substituents })),
          buildSiteTrap(TEXT.traps.hydroxylToo, reaction, rewriteProducts(reaction, { substituents })),
        ]
      : [];
  const [carbonId] = getNeighborIds(molecule, atomId, 'C');
  const isPrimaryAmine = getHydrogenIds(molecule, atomId).length > 1;
  const ketones = isAmine(site)
    ? []
    : rewriteMolecule(molecule, {
        bonds: [[carbonId, atomId, 0]],
        substituents: [[carbonId, ACETYL]],
        discardedAtomIds: [atomId],
      });
  const inverted = isAmine(site) ? [] : getProducts(reaction).map((product) => invertCenters(product, [carbonId]));
  return [
    ...sparedTraps,
    buildSiteTrap(TEXT.traps.inverted, reaction, inverted),
    buildSiteTrap(
      TEXT.traps.acetylatedTwice,
      reaction,
      isPrimaryAmine ? rewriteProducts(reaction, { substituents: [[atomId, ACETYL]] }) : [],
    ),
    buildSiteTrap(TEXT.traps.heteroatomLost, reaction, ketones),
    buildSiteTrap(TEXT.traps.alkylated, reaction, rewriteMolecule(molecule, { substituents: [[atomId, 'CC']] })),
  ];
}

/** With an amine present, acylation takes the amine and leaves OH. With none, it takes every OH. */
export const applyAcetylation: Transform = (context) => {
  const { molecule } = context;
  const sites = sortSites(context).filter((site) => getHydrogenIds(molecule, getNucleophileId(site)).length > 0);
  if (sites.length === 0) return { status: 'inert', reason: TEXT.acetylation.noHydrogen };
  const site = minBy(sites, ({ kind }) => ['amine', 'arylAmine', 'alcohol', 'phenol', 'hemiacetal'].indexOf(kind));
  const sparedGroups = isAmine(site) ? sites.filter((other) => !isAmine(other)) : [];
  const atomId = getNucleophileId(site);
  const reaction = startReaction(context, site, {
    atom: getAtomName(molecule, atomId),
    product: isAmine(site) ? 'an amide' : 'an ester',
  });
  acetylate(reaction);
  const buildSparedFactor = (): Factor =>
    buildFactor(
      TEXT.acetylation.amineFirst,
      reaction.values,
      buildMoleculeFigure(molecule, [atomId, ...sparedGroups.map(getNucleophileId)]),
    );
  return {
    status: 'reacted',
    reactionId: 'acetylation',
    mechanisms: [reaction.mechanism],
    extent: 'everyGroup',
    claimedGroups: sparedGroups,
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.acetylation.summary,
        labelIds: ['acylSubstitution'],
        sparedFactors: sparedGroups.length > 0 ? [buildSparedFactor()] : [],
        factors: [
          buildFactor(
            isAmine(site) ? TEXT.acetylation.nitrogen : TEXT.acetylation.oxygen,
            reaction.values,
            buildMoleculeFigure(reaction.mechanism.molecule, [atomId]),
          ),
        ],
      }),
    findTraps: () => findAcetylationTraps(reaction, sparedGroups),
  };
};
