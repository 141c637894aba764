import STEPS from '../../../../data/steps/enolate.json';
import TEXT from '../../../../data/text/enolate.json';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getHydrogenIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { selectNextSite } from '../../selectivity/chemoselectivity';
import type { Transform } from '../../types';
import { createTrapBuilder } from './enolateSteps';

/** Replaces the OH of `acid` with a bromine of PBr₃ and returns that bromine. */
export function formAcidBromide(mechanism: Mechanism, acid: FunctionalGroup, purpose: string): AtomId {
  const [carbon, , hydroxyl] = acid.atomIds;
  const [bromine, phosphorus] = mechanism.addSpecies('BrP(Br)Br');
  mechanism.applyStep(STEPS.acidBromideFormation, { carbon, hydroxyl, bromine, phosphorus }, { purpose });
  return bromine;
}

export const applyAcidBromideFormation: Transform = ({ molecule, sites, predictWith }) => {
  const site = selectNextSite(molecule, sites);
  const [carbonId, oxygenId, hydroxylId] = site.atomIds;
  // Formyl bromide decomposes to CO and HBr.
  if (getHydrogenIds(molecule, carbonId).length > 0) return { status: 'unsupported' };
  const { summary, purpose, factor, traps } = TEXT.acidBromide;
  const mechanism = new Mechanism(molecule);
  formAcidBromide(mechanism, site, purpose);
  const buildTrap = createTrapBuilder();
  return {
    status: 'reacted',
    reactionId: 'acid_bromide_formation',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => ({
      summary,
      factors: [buildFactor(factor, {}, buildMoleculeFigure(molecule, site.atomIds))],
      labelIds: ['acylSubstitution'],
    }),
    findTraps: () => [
      buildTrap(traps.alpha, predictWith('hvz'), 'hvz'),
      buildTrap(
        traps.alkyl,
        rewriteMolecule(molecule, {
          bonds: [
            [carbonId, oxygenId, 0],
            [carbonId, hydroxylId, 0],
          ],
          substituents: [[carbonId, 'Br']],
          discardedAtomIds: [oxygenId, hydroxylId],
        }),
      ),
      buildTrap(traps.hydrogen, rewriteMolecule(molecule, { substituents: [[hydroxylId, 'Br']] })),
    ],
  };
};
