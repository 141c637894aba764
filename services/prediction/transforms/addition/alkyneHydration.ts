import type { LabelId } from '../../../../data/glossary';
import STEPS from '../../../../data/steps/addition.json';
import TEXT from '../../../../data/text/additionAlkyne.json';
import { fillText } from '../../../../utils/text';
import { getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDRONIUM, WATER } from '../../mechanism/protonTransfers';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import type { Explanation, Transform, TransformContext } from '../../types';
import { explainVinylCation, retainAlkyneAddition } from './alkyneAddition';
import { type Enol, explainTautomer, findEnolTraps, nameCarbonyl, tautomerize } from './enol';
import {
  type Choice,
  chooseOrientation,
  describeAdductCation,
  hasPolarSubstituent,
  isCenterMoreSubstituted,
  type Orientation,
  rankOrientations,
} from './orientation';

function formEnol(molecule: Molecule, { attackedId, centerId }: Orientation): Enol {
  const mechanism = new Mechanism(molecule);
  const [mercuryId] = mechanism.addSpecies('[Hg+2]');
  mechanism.applyStep(STEPS.alkyneMercuration, { attacked: attackedId, center: centerId, mercury: mercuryId });
  const [oxygenId] = mechanism.addSpecies(WATER.smiles);
  mechanism.applyStep(
    STEPS.vinylCapture,
    { nucleophile: oxygenId, carbon: centerId },
    { nucleophile: WATER.name, added: 'mercury' },
  );
  retainAlkyneAddition(mechanism, 'anti', [
    [attackedId, mercuryId],
    [centerId, oxygenId],
  ]);
  deprotonate(mechanism, oxygenId, { base: WATER, site: 'the added water' });
  const [acidId] = mechanism.addSpecies(HYDRONIUM.smiles);
  const [hydrogenId] = getHydrogenIds(mechanism.molecule, acidId);
  mechanism.applyStep(STEPS.mercuryReplacement, {
    carbon: attackedId,
    mercury: mercuryId,
    acid: acidId,
    hydrogen: hydrogenId,
  });
  return { mechanism, carbonId: centerId, alphaId: attackedId, medium: 'acid' };
}

function explain({ molecule, groups }: TransformContext, choice: Choice, enol: Enol): Explanation {
  const [orientation] = choice.favored;
  const formCation = (direction: Orientation): Molecule => formEnol(molecule, direction).mechanism.steps[0].after;
  const regioLabelIds: LabelId[] = isCenterMoreSubstituted(molecule, orientation) ? ['markovnikov'] : [];
  const siteFactors = groups.some(({ kind }) => kind === 'alkene')
    ? [buildFactor(TEXT.hydrationSite, {}, buildMoleculeFigure(molecule, getPiBond(orientation.site)))]
    : [];
  return {
    summary: fillText(TEXT.summary.hydration, { carbonyl: nameCarbonyl(enol) }),
    factors: [
      ...siteFactors,
      ...explainVinylCation(molecule, choice, { group: 'oxygen', electrophile: 'Hg²⁺', formCation }),
      explainTautomer(enol),
    ],
    labelIds: ['alkyneHydration', ...regioLabelIds, 'enolTautomerization'],
  };
}

/** Adds water to a triple bond through the more stable vinyl cation. */
export const applyAlkyneHydration: Transform = (context) => {
  const { molecule, sites } = context;
  // A terminal alkyne gives the methyl ketone even when it is conjugated with a C=C.
  const choice = (sites[0].kind === 'terminalAlkyne' ? rankOrientations : chooseOrientation)(molecule, sites, {
    getScore: (orientation) => describeAdductCation(molecule, orientation).score,
  });
  if (!choice || sites.length > 1 || hasPolarSubstituent(molecule, sites[0])) return { status: 'unsupported' };
  const enols = choice.favored.map((orientation) => formEnol(molecule, orientation));
  return {
    status: 'reacted',
    reactionId: 'alkyne_hydration',
    mechanisms: enols.map(tautomerize),
    explain: () => explain(context, choice, enols[0]),
    findTraps: () => [
      buildTrap(
        TEXT.traps.hydrationReversed,
        {},
        {
          source: choice.reversed ? tautomerize(formEnol(molecule, choice.reversed)) : [],
          occurrence: 'not_formed',
          alternativeReagentId: 'sia2bh',
        },
      ),
      ...findEnolTraps(molecule, enols[0]),
    ],
  };
};
