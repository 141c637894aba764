import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationCleavage.json';
import { fillText } from '../../../../utils/text';
import { Mechanism } from '../../mechanism/Mechanism';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { selectNextSite } from '../../selectivity/chemoselectivity';
import type { Transform } from '../../types';
import { explainCleavage } from './cleavageOutcome';
import { buildRewriteTrap } from './outcomes';
import { addOxygenAtom, cleaveAcylBonds, oxidizeFormicAcid } from './oxidationSteps';

export const applyAlkyneCleavage: Transform = ({ molecule, reagent, sites }) => {
  const text = TEXT.alkyne;
  const tripleBond = getPiBond(selectNextSite(molecule, sites));
  const [first, second] = tripleBond;
  const values = { oxidant: getSpecies(reagent, 'electrophile').name };
  const mechanism = new Mechanism(molecule);
  const roles = { first, second, firstOxygen: addOxygenAtom(mechanism), secondOxygen: addOxygenAtom(mechanism) };
  mechanism.applyStep(STEPS.dicarbonylFormation, roles, values);
  cleaveAcylBonds(mechanism, [tripleBond], text.cleavageOutcome);
  oxidizeFormicAcid(mechanism, tripleBond);
  const substituents = tripleBond.map((carbonId) => [carbonId, 'O', 2] as const);
  return {
    status: 'reacted',
    reactionId: 'alkyne_cleavage',
    mechanisms: [mechanism],
    extent: 'exhaustive',
    explain: () => ({
      summary: fillText(text.summary, values),
      factors: explainCleavage(molecule, sites.map(getPiBond), text),
      labelIds: ['oxidativeCleavage'],
    }),
    findTraps: () => [
      buildRewriteTrap(text.traps.aldehydes, [molecule], { bonds: [[first, second, 0]], substituents }),
      buildRewriteTrap(text.traps.dicarbonyl, [molecule], { bonds: [[first, second, 1]], substituents }),
    ],
  };
};
