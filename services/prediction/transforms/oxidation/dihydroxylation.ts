import { getSpecies, hasTrait } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationAlkene.json';
import { fillText } from '../../../../utils/text';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { addSparedGroups } from '../../selectivity/chemoselectivity';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { type AlkeneSelection, explainAlkeneSelection, findRivalAlkeneTraps, selectAlkene } from './alkeneSelection';
import { buildReagentTrap } from './outcomes';
import { addMetalOxide, addWater, applyStageAtEach } from './oxidationSteps';
import { explainSynAddition, findStereoTraps, retainSynAddition, type SynAddition } from './synAddition';

function dihydroxylate({ molecule, reagent }: TransformContext, site: FunctionalGroup): SynAddition | undefined {
  const mechanism = new Mechanism(molecule);
  const { first, second, center, firstOxygen, secondOxygen } = addMetalOxide(mechanism, getPiBond(site), reagent);
  const addition = retainSynAddition(mechanism, molecule, [
    [first, firstOxygen],
    [second, secondOxygen],
  ]);
  const roleSets = [firstOxygen, secondOxygen].map((oxygen) => ({ center, oxygen, ...addWater(mechanism) }));
  applyStageAtEach(mechanism, STEPS.metalEsterHydrolysis, { roleSets });
  return addition;
}

function explainDihydroxylation(context: TransformContext, selection: AlkeneSelection): Explanation {
  const { molecule, reagent } = context;
  const text = TEXT.dihydroxylation;
  const values = { oxidant: getSpecies(reagent, 'electrophile').name };
  const pathwayText = hasTrait(reagent, 'cold') ? text.coldFactor : text.pathwayFactor;
  const explanation: Explanation = {
    summary: fillText(text.summary, values),
    factors: [
      ...explainAlkeneSelection(context, selection, values),
      buildFactor(pathwayText, values, buildMoleculeFigure(molecule, getPiBond(selection.site))),
      ...explainSynAddition(selection.additions[0], text.synFactor),
    ],
    labelIds: ['dihydroxylation', 'syn'],
  };
  return addSparedGroups(explanation, context, { reasons: text.spared, values });
}

function findDihydroxylationTraps(context: TransformContext, selection: AlkeneSelection): TrapCandidate[] {
  const { traps } = TEXT.dihydroxylation;
  return [
    ...findRivalAlkeneTraps(selection),
    ...findStereoTraps(selection.additions[0], traps.anti),
    hasTrait(context.reagent, 'cold')
      ? buildReagentTrap(context, traps.hotCleavage, 'kmno4_heat')
      : buildReagentTrap(context, traps.ozoneCleavage, 'ozone_dms'),
    buildReagentTrap(context, traps.epoxide, 'mcpba'),
  ];
}

export const applyDihydroxylation: Transform = (context) => {
  const selection = selectAlkene(context, context.sites, (site) => dihydroxylate(context, site));
  if (!selection) return { status: 'unsupported' };
  return {
    status: 'reacted',
    reactionId: 'syn_dihydroxylation',
    mechanisms: selection.additions.map((addition) => addition.mechanism),
    explain: () => explainDihydroxylation(context, selection),
    findTraps: () => findDihydroxylationTraps(context, selection),
  };
};
