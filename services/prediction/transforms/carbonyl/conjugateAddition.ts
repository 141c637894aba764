import { GROUP_NAMES, type GroupKind } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import TEXT from '../../../../data/text/carbonylOrganometallic.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { isAcceptorAtom, isAlkeneCarbon } from '../../../chemistry/groups/unsaturatedGroups';
import {
  type AtomId,
  findPiPartnerId,
  getAtom,
  getBondOrder,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  getSubstituentIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing, isInBridgedRing } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { applyArrows } from '../../mechanism/applyArrows';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDRONIUM } from '../../mechanism/protonTransfers';
import { getCarbonDegree } from '../../naming';
import { isAldehydeOrKetone } from '../../selectivity/acidity';
import type { Figure, Panel, Transform, TransformContext, TrapCandidate } from '../../types';
import { substituteWithNeutralNucleophile } from './acylSteps';
import {
  attackBetaCarbon,
  attackElectrophile,
  neutralizeAnions,
  protonateAlphaCarbon,
  toElectrophile,
} from './additionSteps';
import {
  buildExplanation,
  buildSiteTrap,
  explainFaces,
  findSingleEnantiomerTraps,
  rewriteProducts,
  type SiteReaction,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

const ACCEPTOR_KINDS: GroupKind[] = ['aldehyde', 'ketone', 'ester', 'nitrile'];

/** Adds `nucleophile` to the β carbon of a `michaelAcceptor` and protonates the enolate on its α carbon. */
export function addConjugately(mechanism: Mechanism, nucleophile: Species, site: FunctionalGroup): AtomId {
  const [alphaId, , carbonId] = site.atomIds;
  const enolateIds = [alphaId, carbonId, findPiPartnerId(mechanism.molecule, carbonId) as AtomId];
  const addedId = attackBetaCarbon(mechanism, nucleophile, site);
  const isCationic = getAtom(mechanism.molecule, addedId).charge > 0;
  const acid = isCationic
    ? {
        atomId: deprotonate(mechanism, addedId, { base: nucleophile, site: 'the added nitrogen' }),
        name: 'the ammonium ion',
      }
    : HYDRONIUM;
  protonateAlphaCarbon(mechanism, enolateIds, acid);
  return addedId;
}

function findConjugateAdditionTraps(
  reaction: SiteReaction,
  acceptor: FunctionalGroup,
  addedId: AtomId,
): TrapCandidate[] {
  const { context, site } = reaction;
  const [alphaId, betaId] = site.atomIds;
  const nucleophile = getSpecies(context.reagent, 'nucleophile');
  const direct = new Mechanism(context.molecule);
  const isAmine = getElement(reaction.mechanism.molecule, addedId) === 'N';
  if (isAmine && acceptor.kind === 'ester') {
    substituteWithNeutralNucleophile(direct, nucleophile, acceptor);
  } else {
    const { nucleophile: atomId } = attackElectrophile(direct, nucleophile, toElectrophile(acceptor));
    if (isAmine) deprotonate(direct, atomId, { base: nucleophile });
    neutralizeAnions(direct, context.molecule);
  }
  const onAlpha = rewriteProducts(reaction, {
    bonds: [
      [betaId, addedId, 0],
      [alphaId, addedId, 1],
    ],
  });
  const [carbonId, oxygenId] = acceptor.atomIds;
  const canFormImine =
    isAmine && isAldehydeOrKetone(acceptor) && getNeighborIds(reaction.mechanism.molecule, addedId, 'C').length < 3;
  const imines = canFormImine
    ? rewriteMolecule(context.molecule, {
        bonds: [[carbonId, oxygenId, 0]],
        substituents: [[carbonId, nucleophile.smiles, 2]],
        discardedAtomIds: [oxygenId],
      })
    : [];
  return [
    buildSiteTrap(TEXT.traps.conjugatedImine, reaction, imines),
    {
      ...buildSiteTrap(isAmine ? TEXT.traps.directAmine : TEXT.traps.directCuprate, reaction, direct),
      alternativeReagentId: isAmine ? undefined : 'memgbr',
    },
    buildSiteTrap(TEXT.traps.alphaCarbon, reaction, onAlpha),
    ...findSingleEnantiomerTraps(reaction, betaId),
    buildSiteTrap(
      TEXT.traps.alkeneKept,
      reaction,
      getHydrogenIds(context.molecule, betaId).length > 0
        ? rewriteProducts(reaction, { bonds: [[alphaId, betaId, 2]] })
        : [],
    ),
  ];
}

/** Returns the groups of `kinds` on the α carbon of the first site. */
export function findAcceptors(
  { molecule, groups, sites }: TransformContext,
  kinds: readonly GroupKind[],
): FunctionalGroup[] {
  const [alphaId] = sites[0].atomIds;
  return filterGroups(groups, ...kinds).filter(({ atomIds }) => getBondOrder(molecule, alphaId, atomIds[0]) > 0);
}

/** Whether one unbridged carbon is electron-poor, with no group on it that extends or reverses the polarization. */
export function hasSingleBetaCarbon({ molecule, sites }: TransformContext): boolean {
  const [alphaId, betaId] = sites[0].atomIds;
  const hasCompetingEnd = getSubstituentIds(molecule, betaId, alphaId).some(
    (id) =>
      isAcceptorAtom(molecule, id) || isAlkeneCarbon(molecule, id) || !['C', 'H'].includes(getElement(molecule, id)),
  );
  return sites.length === 1 && !hasCompetingEnd && !isInBridgedRing(molecule, betaId);
}

function getAnnotations({ atomIds: [alphaId, betaId] }: FunctionalGroup): Panel['annotations'] {
  return [
    { atomId: alphaId, text: 'α' },
    { atomId: betaId, text: 'β' },
  ];
}

/** Sets `molecule` beside its resonance form with the positive charge on the β carbon. */
export function buildResonanceFigure(molecule: Molecule, site: FunctionalGroup, acceptor: FunctionalGroup): Figure {
  const [alphaId, betaId] = site.atomIds;
  const [carbonId, heteroatomId] = acceptor.atomIds;
  const polarized = applyArrows(molecule, [
    { from: [alphaId, betaId], to: [alphaId, carbonId], electronCount: 2 },
    { from: [carbonId, heteroatomId], to: [heteroatomId], electronCount: 2 },
  ]);
  return {
    kind: 'resonance',
    panels: [
      { molecule, highlightedAtomIds: [betaId], annotations: getAnnotations(site) },
      { molecule: polarized, highlightedAtomIds: [betaId] },
    ],
  };
}

/** Cuprates and amines. */
export const applyConjugateAddition: Transform = (context) => {
  const { molecule, sites, reagent } = context;
  const [site] = sites;
  const [, betaId, carbonId] = site.atomIds;
  const acceptors = findAcceptors(context, ACCEPTOR_KINDS);
  const acceptor = acceptors.find(({ atomIds }) => atomIds[0] === carbonId);
  if (!acceptor || !hasSingleBetaCarbon(context)) return UNSUPPORTED;
  const reaction = startReaction(context, site, { acceptor: GROUP_NAMES[acceptor.kind] });
  const addedId = addConjugately(reaction.mechanism, getSpecies(reagent, 'nucleophile'), site);
  const isAmine = getElement(reaction.mechanism.molecule, addedId) === 'N';
  const isRingFusion =
    getCarbonDegree(molecule, betaId) === 3 &&
    getNeighborIds(molecule, betaId).every((id) => findSmallestRing(molecule, [betaId, id]));
  if (isAmine && isRingFusion) return UNSUPPORTED;
  const text = isAmine ? TEXT.amineConjugate : TEXT.cuprateConjugate;
  return {
    status: 'reacted',
    reactionId: isAmine ? 'amine_conjugate_addition' : 'cuprate_conjugate_addition',
    mechanisms: [reaction.mechanism],
    claimedGroups: acceptors,
    explain: () =>
      buildExplanation(reaction, {
        summary: text.summary,
        labelIds: ['conjugateAddition'],
        factors: [
          buildFactor(
            text.factor,
            reaction.values,
            buildMoleculeFigure(molecule, [betaId, carbonId], getAnnotations(site)),
          ),
          buildFactor(TEXT.betaCarbon, reaction.values, buildResonanceFigure(molecule, site, acceptor)),
          ...explainFaces(reaction, betaId),
        ],
      }),
    findTraps: () => findConjugateAdditionTraps(reaction, acceptor, addedId),
  };
};
