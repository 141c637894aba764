import type { LabelId } from '../../../../data/glossary';
import { getSpecies, hasTrait } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/addition.json';
import ALKYNE_TEXT from '../../../../data/text/additionAlkyne.json';
import { fillText } from '../../../../utils/text';
import { getHydrogenIds, isSp3Carbon, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import type { Attachment } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { retainAddition } from '../../mechanism/stereoFilters';
import { assessAlkeneFace, isOnOpenFace } from '../../selectivity/alkeneFace';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { describeAlkene } from '../../selectivity/alkeneStability';
import { getSubstituentBulk } from '../../selectivity/sterics';
import type { Explanation, Factor, Transform, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { retainAlkyneAddition } from './alkyneAddition';
import { sketchAddition } from './electrophile';
import { type Enol, explainTautomer, findEnolTraps, nameCarbonyl, tautomerize } from './enol';
import { explainSite, explainTie, findSiteTraps } from './explainChoice';
import {
  type Choice,
  chooseOrientation,
  getOuterIds,
  hasPolarSubstituent,
  isAlkyne,
  isCenterMoreSubstituted,
  type Orientation,
} from './orientation';
import { findRearrangedTraps } from './rearrangedTrap';
import {
  explainMode,
  explainShield,
  findFaceTraps,
  findShieldTraps,
  getAdducts,
  getOppositeModeAdducts,
} from './stereoOutcome';

/** `getSubstituentBulk` of an isopropyl group. */
const BRANCHED_BULK = 4;

/** Boron takes the carbon with more hydrogens. Only a bulky borane also tells a branched group from a straight one. */
function getAccessibility({ molecule, reagent }: TransformContext, { attackedId, centerId }: Orientation): number {
  const isNextToBranch = getOuterIds(molecule, [attackedId, centerId]).some(
    (atomId) => isSp3Carbon(molecule, atomId) && getSubstituentBulk(molecule, [attackedId, atomId]) >= BRANCHED_BULK,
  );
  return 2 * getHydrogenIds(molecule, attackedId).length - Number(hasTrait(reagent, 'bulky') && isNextToBranch);
}

/** Returns the mechanism up to the alcohol, or up to the enol for an alkyne. */
function runAddition({ molecule, reagent }: TransformContext, { site, attackedId, centerId }: Orientation): Mechanism {
  const mechanism = new Mechanism(molecule);
  const [boronId] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  const [hydrogenId] = getHydrogenIds(mechanism.molecule, boronId);
  mechanism.applyStep(STEPS.hydroboration, {
    attacked: attackedId,
    center: centerId,
    boron: boronId,
    hydrogen: hydrogenId,
  });
  const attachments: [Attachment, Attachment] = [
    [attackedId, boronId],
    [centerId, hydrogenId],
  ];
  if (isAlkyne(site)) retainAlkyneAddition(mechanism, 'syn', attachments);
  else retainAddition(mechanism, molecule, { mode: 'syn', attachments });
  const face = assessAlkeneFace(molecule, getPiBond(site));
  if (face.kind === 'shielded') mechanism.retainIsomers((adduct) => isOnOpenFace(adduct, face, attachments));

  const [oxygenId, leavingId] = mechanism.addSpecies('[O-]O');
  const roles = { oxygen: oxygenId, boron: boronId };
  mechanism.applyStep(STEPS.peroxideAttack, roles);
  mechanism.applyStep(STEPS.boronMigration, { ...roles, carbon: attackedId, leaving: leavingId });
  const [waterId] = mechanism.addSpecies('O');
  mechanism.applyStep(
    STEPS.borateHydrolysis,
    { ...roles, water: waterId, hydrogen: getHydrogenIds(mechanism.molecule, waterId)[0] },
    { product: isAlkyne(site) ? 'enol' : 'alcohol' },
  );
  return mechanism;
}

function nameBoronCarbon(molecule: Molecule, orientation: Orientation): string {
  const { attackedId, centerId } = orientation;
  if (!isCenterMoreSubstituted(molecule, orientation)) return TEXT.borane.lessCrowded;
  return getOuterIds(molecule, [attackedId, centerId]).length === 0 ? TEXT.carbons.end : TEXT.carbons.lessSubstituted;
}

function explainPosition(molecule: Molecule, choice: Choice): Factor[] {
  if (!choice.reversed) return explainTie(molecule, choice);
  const [orientation] = choice.favored;
  const { attackedId, centerId } = orientation;
  const annotations = [
    { atomId: attackedId, text: 'B' },
    { atomId: centerId, text: 'H' },
  ];
  return [
    buildFactor(
      isCenterMoreSubstituted(molecule, orientation) ? TEXT.borane.position : TEXT.borane.bulkPosition,
      { attacked: nameBoronCarbon(molecule, orientation) },
      buildMoleculeFigure(molecule, [attackedId], annotations),
    ),
  ];
}

function getLabelIds(molecule: Molecule, orientation: Orientation): LabelId[] {
  return isCenterMoreSubstituted(molecule, orientation) ? ['hydroboration', 'antiMarkovnikov'] : ['hydroboration'];
}

function explainAlkene({ molecule }: TransformContext, choice: Choice, mechanisms: readonly Mechanism[]): Explanation {
  const [orientation] = choice.favored;
  const carbonIds = getPiBond(orientation.site);
  const adducts = getAdducts(mechanisms, orientation.centerId);
  const [{ after: organoborane, atomIds }] = mechanisms[0].steps;
  const { directed, undirected } = TEXT.borane.summary;
  return {
    summary: fillText(choice.reversed ? directed : undirected, { attacked: nameBoronCarbon(molecule, orientation) }),
    factors: [
      ...explainSite(molecule, choice, 'hindrance'),
      buildFactor(TEXT.borane.pathway, {}, buildMoleculeFigure(organoborane, atomIds)),
      ...explainPosition(molecule, choice),
      ...explainShield(molecule, assessAlkeneFace(molecule, carbonIds)),
      ...explainMode(adducts, { reactant: molecule, carbonIds }, { text: TEXT.borane.syn }),
    ],
    labelIds: [...getLabelIds(molecule, orientation), 'syn'],
  };
}

function findAlkeneTraps(context: TransformContext, choice: Choice, mechanisms: readonly Mechanism[]): TrapCandidate[] {
  const { molecule } = context;
  const [orientation] = choice.favored;
  const { attackedId, centerId } = orientation;
  const carbonIds = [attackedId, centerId] as const;
  const adducts = getAdducts(mechanisms, centerId);
  const carbonyls =
    getHydrogenIds(molecule, attackedId).length > 0
      ? rewriteMolecule(molecule, { bonds: [[attackedId, centerId, 1]], substituents: [[attackedId, 'O', 2]] })
      : [];
  const diols = choice.reversed ? [] : sketchAddition(molecule, orientation, { attacked: 'O', center: 'O' });
  const markovnikovAdducts = choice.reversed ? sketchAddition(molecule, orientation, { center: 'O' }) : [];
  return [
    buildTrap(
      TEXT.borane.reversedTrap,
      {},
      { source: markovnikovAdducts, occurrence: 'minor', alternativeReagentId: 'oxymercuration' },
    ),
    buildTrap(
      TEXT.borane.antiTrap,
      {},
      { source: getOppositeModeAdducts(adducts, carbonIds), occurrence: 'not_formed' },
    ),
    ...findShieldTraps(adducts, assessAlkeneFace(molecule, carbonIds), carbonIds),
    ...findSiteTraps(choice, (rival) => runAddition(context, rival)),
    ...findRearrangedTraps(context, { text: TEXT.borane.shiftTrap, reagentId: 'h3o', smiles: 'O' }),
    ...findFaceTraps(adducts, molecule),
    buildTrap(TEXT.borane.carbonylTrap, {}, { source: carbonyls, occurrence: 'not_formed' }),
    buildTrap(TEXT.borane.diolTrap, {}, { source: diols, occurrence: 'not_formed', alternativeReagentId: 'oso4' }),
  ];
}

function hydroborateAlkyne(context: TransformContext, choice: Choice): TransformResult {
  const { molecule } = context;
  const [orientation] = choice.favored;
  const formEnol = (direction: Orientation): Enol => ({
    mechanism: runAddition(context, direction),
    carbonId: direction.attackedId,
    alphaId: direction.centerId,
    medium: 'base',
  });
  const enols = choice.favored.map(formEnol);
  const attacked = choice.reversed ? nameBoronCarbon(molecule, orientation) : ALKYNE_TEXT.eitherCarbon;
  return {
    status: 'reacted',
    reactionId: 'alkyne_hydroboration',
    mechanisms: enols.map(tautomerize),
    explain: () => ({
      summary: fillText(ALKYNE_TEXT.summary.hydroboration, { attacked, carbonyl: nameCarbonyl(enols[0]) }),
      factors: [...explainPosition(molecule, choice), explainTautomer(enols[0])],
      labelIds: [...getLabelIds(molecule, orientation), 'enolTautomerization'],
    }),
    findTraps: () => [
      buildTrap(
        ALKYNE_TEXT.traps.hydroborationReversed,
        {},
        {
          source: choice.reversed ? tautomerize(formEnol(choice.reversed)) : [],
          occurrence: 'minor',
          alternativeReagentId: 'hgso4_h2so4',
        },
      ),
      ...findEnolTraps(molecule, enols[0]),
    ],
  };
}

/** Adds B and H syn across a π bond and replaces boron with OH. */
export const applyHydroboration: Transform = (context) => {
  const { molecule, sites } = context;
  // Whether a C=C or a triple bond reacts first depends on the borane.
  if (sites.length > 1 && sites.some(isAlkyne)) return { status: 'unsupported' };
  const choice = chooseOrientation(molecule, sites, {
    getScore: (orientation) => getAccessibility(context, orientation),
    getSiteScore: (site) => -describeAlkene(molecule, getPiBond(site)).substituentCount,
  });
  if (!choice) return { status: 'unsupported' };
  const [{ site }] = choice.favored;
  if (hasPolarSubstituent(molecule, site) || assessAlkeneFace(molecule, getPiBond(site)).kind === 'unsettled')
    return { status: 'unsupported' };
  if (isAlkyne(site)) return hydroborateAlkyne(context, choice);
  const mechanisms = choice.favored.map((orientation) => runAddition(context, orientation));
  return {
    status: 'reacted',
    reactionId: 'hydroboration_oxidation',
    mechanisms,
    explain: () => explainAlkene(context, choice, mechanisms),
    findTraps: () => findAlkeneTraps(context, choice, mechanisms),
  };
};
