import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/epoxide.json';
import { fillText } from '../../../../utils/text';
import type { Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { removeReagentFragments } from '../../products';
import type { Transform } from '../../types';
import { attackEpoxide, protonateInWorkup } from './ringOpening';

/** The reactant is the nucleophile here, and the reagent is the epoxide. */
export const applyHydroxyethylation: Transform = ({ molecule, reagent, sites }) => {
  if (sites.length > 1) return { status: 'unsupported' };
  const [{ kind, atomIds }] = sites;
  const [nucleophile, metal] = kind === 'grignard' ? atomIds : [atomIds[1]];
  const mechanism = new Mechanism(molecule);
  const [carbon, otherCarbon, oxygen] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  const name = `the ${GROUP_NAMES[kind]}`;
  attackEpoxide(mechanism, { carbon, otherCarbon, oxygen }, { nucleophile, metal, name });
  protonateInWorkup(mechanism, oxygen);

  const { hydroxyethylation: text } = TEXT;
  const values = { nucleophile: name };
  const product = removeReagentFragments(mechanism.molecule, molecule);
  const replaceChain = (smiles?: string): Molecule[] =>
    rewriteMolecule(product, {
      bonds: [[nucleophile, carbon, 0]],
      substituents: smiles ? [[nucleophile, smiles]] : [],
      discardedAtomIds: [carbon],
    });
  const occurrence = 'not_formed';
  return {
    status: 'reacted',
    reactionId: 'ethylene_oxide_extension',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(text.summary, values),
      factors: [buildFactor(text.factor, values, buildMoleculeFigure(product, [carbon, otherCarbon, oxygen]))],
      labelIds: ['epoxideOpening'],
    }),
    findTraps: () => [
      buildTrap(text.sameCarbon, values, { source: replaceChain('C(C)O'), occurrence }),
      buildTrap(text.oneCarbon, values, {
        source: replaceChain('CO'),
        occurrence,
        alternativeReagentId: 'formaldehyde',
      }),
      buildTrap(text.attackOnOxygen, values, { source: replaceChain('OCC'), occurrence }),
      buildTrap(text.quenched, values, { source: replaceChain(), occurrence, alternativeReagentId: 'h2o' }),
    ],
  };
};
