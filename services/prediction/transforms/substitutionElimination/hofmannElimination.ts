import { getSpecies } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/substitutionElimination.json';
import TEXT from '../../../../data/text/substitutionEliminationAlkenes.json';
import { fillText } from '../../../../utils/text';
import { type AtomId, getAtom, getHydrogenIds, isSp3Carbon } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDROXIDE } from '../../mechanism/protonTransfers';
import { getCarbonDegree, getDegreeName } from '../../naming';
import type { Transform } from '../../types';
import { findBetaSites } from './betaSites';
import { displace } from './displacement';
import { planElimination } from './elimination';
import {
  describeHydrogenChoice,
  explainElimination,
  findAlkeneTraps,
  getEliminationLabelIds,
} from './explainElimination';
import { describeSubstrate } from './substrate';

function methylateExhaustively(mechanism: Mechanism, nitrogenId: AtomId, methylIodide: Species): void {
  while (getAtom(mechanism.molecule, nitrogenId).charge === 0) {
    const degree = getCarbonDegree(mechanism.molecule, nitrogenId);
    const [carbon, iodine] = mechanism.addSpecies(methylIodide.smiles);
    const roles = { nitrogen: nitrogenId, carbon, iodine };
    mechanism.applyStep(STEPS.methylation, roles, { amineClass: getDegreeName(degree) });
    if (getHydrogenIds(mechanism.molecule, nitrogenId).length > 0) {
      deprotonate(mechanism, nitrogenId, {
        base: { ...HYDROXIDE, name: 'the added base' },
        site: `the ${getDegreeName(degree + 1)} amine’s nitrogen`,
        purpose: TEXT.hofmann.deprotonation,
      });
    }
  }
}

/** E2 of a quaternary ammonium ion, which a reagent with an electrophile first makes from an amine. */
export const applyHofmannElimination: Transform = ({ molecule, reagent, sites }) => {
  const methylIodide = reagent.species.electrophile;
  const [site, ...otherSites] = methylIodide ? sites : sites.filter(({ kind }) => kind === 'ammonium');
  if (!site) return { status: 'not_applicable' };
  if (otherSites.length > 0) return { status: 'unsupported' };
  const [nitrogenId, ...carbonIds] = site.atomIds;
  const start = new Mechanism(molecule);
  if (methylIodide) methylateExhaustively(start, nitrogenId, methylIodide);
  const betaSites = carbonIds
    .filter((carbonId) => isSp3Carbon(molecule, carbonId))
    .flatMap((carbonId) => findBetaSites({ molecule: start.molecule, carbonId, leavingId: nitrogenId }));
  const base = getSpecies(reagent, 'base');
  const conditions = { start, base, leavingGroup: 'the amine', control: 'bulkyLeavingGroup' } as const;
  const elimination = planElimination(conditions, betaSites);
  if (!elimination) return { status: 'unsupported' };
  const text = site.kind === 'ammonium' ? TEXT.hofmann.ammonium : TEXT.hofmann.amine;
  return {
    status: 'reacted',
    reactionId: 'hofmann_amine_elimination',
    mechanisms: elimination.mechanisms,
    explain: () => {
      const values = { base: base.name, choice: describeHydrogenChoice(elimination) };
      return {
        summary: fillText(text.summary, values),
        factors: [
          buildFactor(text, values, buildMoleculeFigure(start.molecule, [nitrogenId])),
          ...explainElimination(elimination),
        ],
        labelIds: ['hofmannElimination', 'e2', ...getEliminationLabelIds(elimination)],
      };
    },
    findTraps: () => {
      const substrate = describeSubstrate(start.molecule, [elimination.favored[0].carbonId, nitrogenId]);
      const values = { base: base.name };
      return [
        ...findAlkeneTraps(elimination),
        buildTrap(TEXT.hofmann.substitutionTrap, values, {
          source: displace({ start, substrate, nucleophile: base }),
          occurrence: 'not_formed',
        }),
        buildTrap(TEXT.hofmann.saltTrap, values, {
          source: site.kind === 'ammonium' ? [] : start,
          occurrence: 'not_formed',
        }),
      ];
    },
  };
};
