import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/addition.json';
import { getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { findSmallestRing } from '../../../chemistry/rings';
import type { Attachment } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { retainAddition } from '../../mechanism/stereoFilters';
import { assessAlkeneFace, isOnOpenFace } from '../../selectivity/alkeneFace';
import { getElectronRichness, getPiBond } from '../../selectivity/alkeneReactivity';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { sketchAddition } from './electrophile';
import { explainSite, findSiteTraps } from './explainChoice';
import {
  type Choice,
  describeAdductCation,
  getSiteSubstituentIds,
  type Orientation,
  rankOrientations,
} from './orientation';
import {
  explainMode,
  explainShield,
  findFaceTraps,
  findShieldTraps,
  getAdducts,
  getOppositeModeAdducts,
} from './stereoOutcome';

function runAddition(molecule: Molecule, { attackedId, centerId }: Orientation): Mechanism {
  const mechanism = new Mechanism(molecule);
  const [methyleneId, firstIodineId, secondIodineId] = mechanism.addSpecies('C(I)I');
  const [zincId] = mechanism.addSpecies('[Zn]');
  const roles = { methylene: methyleneId, zinc: zincId };
  mechanism.applyStep(STEPS.carbenoidFormation, { ...roles, iodine: firstIodineId });
  mechanism.applyStep(STEPS.methyleneTransfer, {
    ...roles,
    iodine: secondIodineId,
    first: attackedId,
    second: centerId,
  });
  const attachments: [Attachment, Attachment] = [
    [attackedId, methyleneId],
    [centerId, methyleneId],
  ];
  retainAddition(mechanism, molecule, { mode: 'syn', attachments });
  const face = assessAlkeneFace(molecule, [attackedId, centerId]);
  if (face.kind === 'shielded') mechanism.retainIsomers((adduct) => isOnOpenFace(adduct, face, attachments));
  return mechanism;
}

function explain(molecule: Molecule, choice: Choice, adducts: readonly Molecule[]): Explanation {
  const carbonIds = getPiBond(choice.favored[0].site);
  return {
    summary: TEXT.carbenoid.summary,
    factors: [
      ...explainSite(molecule, choice, 'richness'),
      buildFactor(
        TEXT.carbenoid.pathway,
        {},
        buildMoleculeFigure(adducts[0], findSmallestRing(adducts[0], carbonIds) ?? carbonIds),
      ),
      ...explainShield(molecule, assessAlkeneFace(molecule, carbonIds)),
      ...explainMode(adducts, { reactant: molecule, carbonIds }, { text: TEXT.carbenoid.syn }),
    ],
    labelIds: ['simmonsSmith', 'syn'],
  };
}

function findTraps(molecule: Molecule, choice: Choice, adducts: readonly Molecule[]): TrapCandidate[] {
  const [orientation] = choice.favored;
  const carbonIds = getPiBond(orientation.site);
  const isomerizedAdducts = findSmallestRing(molecule, carbonIds) ? [] : getOppositeModeAdducts(adducts, carbonIds);
  const methylAdducts = sketchAddition(molecule, orientation, { center: 'C' });
  const diiodides = sketchAddition(molecule, orientation, { attacked: 'I', center: 'I' });
  return [
    buildTrap(TEXT.carbenoid.antiTrap, {}, { source: isomerizedAdducts, occurrence: 'not_formed' }),
    ...findShieldTraps(adducts, assessAlkeneFace(molecule, carbonIds), carbonIds),
    ...findSiteTraps(choice, (rival) => runAddition(molecule, rival)),
    ...findFaceTraps(adducts, molecule),
    buildTrap(TEXT.carbenoid.methylTrap, {}, { source: methylAdducts, occurrence: 'not_formed' }),
    buildTrap(TEXT.carbenoid.iodideTrap, {}, { source: diiodides, occurrence: 'not_formed' }),
  ];
}

/** Zinc binds an allylic OH, which then picks the C=C and, from a stereocenter, its face. The rules cover neither. */
function isDirectedByAlcohol({ molecule, sites, groups }: TransformContext): boolean {
  const allylicIds = sites.flatMap((site) => getSiteSubstituentIds(molecule, site));
  return groups.some(
    ({ kind, atomIds: [carbonId] }) =>
      kind === 'alcohol' &&
      allylicIds.includes(carbonId) &&
      (sites.length > 1 || getNeighborIds(molecule, carbonId, 'C').length > 1),
  );
}

/** Adds CH₂ to one face of the most electron-rich C=C. */
export const applyCyclopropanation: Transform = (context) => {
  const { molecule, sites } = context;
  const choice = rankOrientations(molecule, sites, {
    getScore: (orientation) => describeAdductCation(molecule, orientation).score,
    getSiteScore: (site) => getElectronRichness(molecule, getPiBond(site)),
  });
  if (!choice || isDirectedByAlcohol(context)) return { status: 'unsupported' };
  const [{ site, centerId }] = choice.favored;
  if (assessAlkeneFace(molecule, getPiBond(site)).kind === 'unsettled') return { status: 'unsupported' };
  const mechanisms = choice.favored.map((orientation) => runAddition(molecule, orientation));
  return {
    status: 'reacted',
    reactionId: 'simmons_smith',
    mechanisms,
    explain: () => explain(molecule, choice, getAdducts(mechanisms, centerId)),
    findTraps: () => findTraps(molecule, choice, getAdducts(mechanisms, centerId)),
  };
};
