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
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing, isInBridgedRing } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { applyArrows } from '../../mechanism/applyArrows';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDRONIUM } from '../../mechanism/protonTransfers';
import { getCarbonDegree } from '../../naming';
import { isAldehydeOrKetone } from '../../selectivity/acidity';
import type { Figure, Transform, TrapCandidate } from '../../types';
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

/** Cuprates and amines. */
export const applyConjugateAddition: Transform = (context) => {
  const { molecule, groups, sites, reagent } = context;
  const [site] = sites;
  const [alphaId, betaId, carbonId] = site.atomIds;
  const acceptors = filterGroups(groups, ...ACCEPTOR_KINDS).filter(
    ({ atomIds }) => getBondOrder(molecule, alphaId, atomIds[0]) > 0,
  );
  const acceptor = acceptors.find(({ atomIds }) => atomIds[0] === carbonId);
  const hasCompetingEnd = getSubstituentIds(molecule, betaId, alphaId).some(
    (id) =>
      isAcceptorAtom(molecule, id) || isAlkeneCarbon(molecule, id) || !['C', 'H'].includes(getElement(molecule, id)),
  );
  if (!acceptor || sites.length > 1 || hasCompetingEnd || isInBridgedRing(molecule, betaId)) return UNSUPPORTED;
  const reaction = startReaction(context, site, { acceptor: GROUP_NAMES[acceptor.kind] });
  const addedId = addConjugately(reaction.mechanism, getSpecies(reagent, 'nucleophile'), site);
  const isAmine = getElement(reaction.mechanism.molecule, addedId) === 'N';
  const isRingFusion =
    getCarbonDegree(molecule, betaId) === 3 &&
    getNeighborIds(molecule, betaId).every((id) => findSmallestRing(molecule, [betaId, id]));
  if (isAmine && isRingFusion) return UNSUPPORTED;
  const text = isAmine ? TEXT.amineConjugate : TEXT.cuprateConjugate;
  const annotations = [
    { atomId: alphaId, text: 'α' },
    { atomId: betaId, text: 'β' },
  ];
  const buildResonanceFigure = (): Figure => {
    const heteroatomId = acceptor.atomIds[1];
    const polarized = applyArrows(molecule, [
      { from: [alphaId, betaId], to: [alphaId, carbonId], electronCount: 2 },
      { from: [carbonId, heteroatomId], to: [heteroatomId], electronCount: 2 },
    ]);
    return {
      kind: 'resonance',
      panels: [
        { molecule, highlightedAtomIds: [betaId], annotations },
        { molecule: polarized, highlightedAtomIds: [betaId] },
      ],
    };
  };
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
          buildFactor(text.factor, reaction.values, buildMoleculeFigure(molecule, [betaId, carbonId], annotations)),
          buildFactor(TEXT.betaCarbon, reaction.values, buildResonanceFigure()),
          ...explainFaces(reaction, betaId),
        ],
      }),
    findTraps: () => findConjugateAdditionTraps(reaction, acceptor, addedId),
  };
};
