import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/carbonyl.json';
import TEXT from '../../../../data/text/carbonylOrganometallic.json';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, findPiPartnerId, getAtom, getElement, type Molecule } from '../../../chemistry/molecule';
import { type Rewrite, rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { invertDoubleBond } from '../../../chemistry/stereo';
import { getCarbonDegree, getHalideName } from '../../naming';
import type { Transform, TrapCandidate } from '../../types';
import { addNucleophile, getLeavingGroupName } from './additionSteps';
import { getReactiveHalides } from './grignardReagent';
import {
  buildExplanation,
  buildSiteFactor,
  buildSiteTrap,
  getProducts,
  type SiteReaction,
  sortSites,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

/** Replaces the halogen with a methyl group by way of copper. An sp³ carbon inverts, and a C=C keeps its geometry. */
function coupleAtCopper({ context, mechanism, site, values }: SiteReaction, halogen: AtomId): void {
  const { nucleophile, metal } = addNucleophile(mechanism, getSpecies(context.reagent, 'nucleophile'));
  const roles = { carbon: site.atomIds[0], halogen, nucleophile, metal: metal as AtomId };
  mechanism.applyStep(STEPS.copperInsertion, roles, values);
  mechanism.applyStep(STEPS.copperElimination, roles, values);
}

function findCouplingTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context, site } = reaction;
  const [carbonId, halogenId] = site.atomIds;
  const removal: Rewrite = { bonds: [[carbonId, halogenId, 0]], discardedAtomIds: [halogenId] };
  const rewrite = (edit: Rewrite): Molecule[] => rewriteMolecule(context.molecule, { ...removal, ...edit });
  const partnerId = findPiPartnerId(context.molecule, carbonId);
  const stereoTrap =
    site.kind === 'vinylHalide'
      ? buildSiteTrap(
          TEXT.traps.alkeneFlipped,
          reaction,
          getProducts(reaction).map((product) => invertDoubleBond(product, [carbonId, partnerId as AtomId])),
        )
      : buildSiteTrap(TEXT.traps.retention, reaction, rewrite({ substituents: [[carbonId, 'C']] }));
  return [
    stereoTrap,
    buildSiteTrap(TEXT.traps.bothMethyls, reaction, rewrite({ substituents: [[carbonId, 'CC']] })),
    buildSiteTrap(TEXT.traps.halogenRemoved, reaction, rewrite({})),
  ];
}

export const applyCuprateCoupling: Transform = (context) => {
  const { molecule } = context;
  const halides = getReactiveHalides(context);
  if (halides.length === 0) return { status: 'inert', reason: TEXT.coupling.fluoride };
  const [site] = halides;
  const [carbonId, halogenId] = site.atomIds;
  if (halides.length > 1 || getCarbonDegree(molecule, carbonId) === 3) return UNSUPPORTED;
  const reaction = startReaction(context, site, { halide: getHalideName(getElement(molecule, halogenId)) });
  coupleAtCopper(reaction, halogenId);
  const isInverted = getAtom(molecule, carbonId).configuration !== undefined;
  return {
    status: 'reacted',
    reactionId: 'cuprate_coupling',
    mechanisms: [reaction.mechanism],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.coupling.summary,
        labelIds: isInverted ? ['cuprateCoupling', 'inversion'] : ['cuprateCoupling'],
        factors: [
          buildSiteFactor(site.kind === 'alkylHalide' ? TEXT.coupling.alkyl : TEXT.coupling.unsaturated, reaction),
          ...(isInverted ? [buildSiteFactor(TEXT.coupling.inversion, reaction)] : []),
        ],
      }),
    findTraps: () => findCouplingTraps(reaction),
  };
};

export const applyCuprateAcylation: Transform = (context) => {
  const { molecule, groups } = context;
  const [site] = sortSites(context);
  const [carbonId, oxygenId, halogenId] = site.atomIds;
  const reaction = startReaction(context, site, { halide: getLeavingGroupName(molecule, site) });
  coupleAtCopper(reaction, halogenId);
  return {
    status: 'reacted',
    reactionId: 'cuprate_ketone_synthesis',
    mechanisms: [reaction.mechanism],
    extent: 'everyGroup',
    claimedGroups: filterGroups(groups, 'michaelAcceptor', 'alkylHalide', 'arylHalide', 'vinylHalide'),
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.acylation.summary,
        labelIds: ['acylSubstitution'],
        factors: [buildSiteFactor(TEXT.acylation.factor, reaction)],
      }),
    findTraps: () => [
      buildSiteTrap(TEXT.traps.likeGrignard, reaction, 'memgbr'),
      buildSiteTrap(
        TEXT.traps.nothingLeaves,
        reaction,
        rewriteMolecule(molecule, { bonds: [[carbonId, oxygenId, 1]], substituents: [[carbonId, 'C']] }),
      ),
      buildSiteTrap(TEXT.traps.acidFromWorkup, reaction, 'h2o'),
    ],
  };
};
