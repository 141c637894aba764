import { GROUP_NAMES, type GroupKind } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import ORGANOMETALLIC_TEXT from '../../../../data/text/carbonylOrganometallic.json';
import PURPOSES from '../../../../data/text/carbonylPurposes.json';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getElement, getFragment, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { clearDoubleBondGeometry } from '../../../chemistry/stereo';
import { isChiralityCenter } from '../../../chemistry/stereogenicity';
import { buildFactor } from '../../explanation';
import { deprotonate, protonate } from '../../mechanism/protonTransfers';
import type { Transform, TrapCandidate } from '../../types';
import { getNucleophileSmiles } from '../addition/electrophile';
import { attackBetaCarbon, protonateAlphaCarbon } from './additionSteps';
import { buildResonanceFigure, findAcceptors, hasSingleBetaCarbon } from './conjugateAddition';
import {
  buildExplanation,
  buildSiteTrap,
  explainFaces,
  findSingleEnantiomerTraps,
  type SiteReaction,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

const TEXT = ORGANOMETALLIC_TEXT.hydrogenHalideConjugate;
const ACCEPTOR_KINDS: GroupKind[] = ['aldehyde', 'ketone', 'ester', 'carboxylicAcid'];

/** Runs the 1,4-addition and the tautomerization, and returns the species between their steps. */
function addHydrogenHalide(
  { context: { reagent }, mechanism, site }: SiteReaction,
  acceptor: FunctionalGroup,
): { cation: Molecule; enols: Molecule[] } {
  const [alphaId] = site.atomIds;
  const [carbonId, oxygenId] = acceptor.atomIds;
  const acid = getSpecies(reagent, 'acid');
  const { name } = getSpecies(reagent, 'nucleophile');
  const halideId = protonate(mechanism, oxygenId, { acid, site: 'C=O oxygen', purpose: PURPOSES.conjugateActivation });
  const cation = mechanism.molecule;
  attackBetaCarbon(mechanism, { atomId: halideId, name }, site);
  const enols = mechanism.isomers.map((isomer) =>
    clearDoubleBondGeometry(getFragment(isomer, carbonId), [alphaId, carbonId]),
  );
  const [acidId] = mechanism.addSpecies(acid.smiles);
  protonateAlphaCarbon(mechanism, [alphaId, carbonId, oxygenId], { atomId: acidId, name: acid.name });
  deprotonate(mechanism, oxygenId, { base: { atomId: acidId, name }, site: 'the carbonyl oxygen' });
  return { cation, enols };
}

function findAdditionTraps(reaction: SiteReaction, acceptor: FunctionalGroup, enols: Molecule[]): TrapCandidate[] {
  const { molecule, reagent } = reaction.context;
  const [alphaId, betaId] = reaction.site.atomIds;
  const [carbonId, oxygenId] = acceptor.atomIds;
  const halogen = getNucleophileSmiles(reagent);
  const alphaAdducts = rewriteMolecule(molecule, { bonds: [[alphaId, betaId, 1]], substituents: [[alphaId, halogen]] });
  const directAdducts = rewriteMolecule(molecule, {
    bonds: [[carbonId, oxygenId, 1]],
    substituents: [[carbonId, halogen]],
  });
  return [
    buildSiteTrap(TEXT.traps.alphaCarbon, reaction, alphaAdducts),
    buildSiteTrap(TEXT.traps.enol, reaction, enols),
    buildSiteTrap(TEXT.traps.direct, reaction, directAdducts),
    ...findSingleEnantiomerTraps(reaction, betaId),
  ];
}

/** HX on an α,β-unsaturated carbonyl compound. The rules do not choose between the syn and the anti adduct. */
export const applyHydrogenHalideAddition: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  const [site] = sites;
  const [alphaId, betaId, carbonId] = site.atomIds;
  const acceptor = findAcceptors(context, ACCEPTOR_KINDS).find(({ atomIds }) => atomIds[0] === carbonId);
  const hasAlphaHeteroatom = getNeighborIds(molecule, alphaId).some(
    (id) => !['C', 'H'].includes(getElement(molecule, id)),
  );
  if (!acceptor || hasAlphaHeteroatom || !hasSingleBetaCarbon(context)) return UNSUPPORTED;
  const reaction = startReaction(context, site, {
    acceptor: GROUP_NAMES[acceptor.kind],
    acid: getSpecies(reagent, 'acid').name,
  });
  const { cation, enols } = addHydrogenHalide(reaction, acceptor);
  if ([alphaId, betaId].every((id) => isChiralityCenter(reaction.mechanism.molecule, id))) return UNSUPPORTED;
  return {
    status: 'reacted',
    reactionId: 'hx_conjugate_addition',
    mechanisms: [reaction.mechanism],
    claimedGroups: [acceptor],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.summary,
        labelIds: ['conjugateAddition'],
        factors: [
          buildFactor(TEXT.factor, reaction.values, buildResonanceFigure(cation, site, acceptor)),
          ...explainFaces(reaction, betaId),
        ],
      }),
    findTraps: () => findAdditionTraps(reaction, acceptor, enols),
  };
};
