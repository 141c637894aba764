import TEXT from '../../../../data/text/addition.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import type { Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { addSiteChoice } from '../../selectivity/siteChoice';
import { describeCation } from '../../selectivity/intermediateStability';
import type { ReactedResult, TransformContext } from '../../types';
import { getNucleophileSmiles } from './electrophile';
import { describeAdductCation, getOrientations } from './orientation';

/** A C=C that gives a tertiary cation takes one equivalent of HX before a plain primary or secondary OH can leave. */
function findSlowerAlcohols({ molecule, reagent, sites, groups }: TransformContext): FunctionalGroup[] {
  const hasTertiaryCation = filterGroups(sites, 'alkene')
    .flatMap(getOrientations)
    .some((orientation) => describeAdductCation(molecule, orientation).degree === 3);
  if (!hasTertiaryCation || reagent.species.solvent) return [];
  return filterGroups(groups, 'alcohol').filter(({ atomIds: [carbonId, oxygenId] }) => {
    const { degree, resonance } = describeCation(molecule, carbonId, oxygenId);
    return degree < 3 && !resonance;
  });
}

/** Claims the alcohols that the addition of HX outpaces, and explains why they stay. */
export function spareSlowerAlcohols(context: TransformContext, result: ReactedResult): ReactedResult {
  const { molecule, reagent } = context;
  const alcohols = findSlowerAlcohols(context);
  if (alcohols.length === 0) return result;
  const [carbonId, oxygenId] = alcohols[0].atomIds;
  const values = { carbonClass: describeCation(molecule, carbonId, oxygenId).name };
  const replaceHydroxyl = (): Molecule[] =>
    rewriteMolecule(molecule, {
      bonds: [[carbonId, oxygenId, 0]],
      substituents: [[carbonId, getNucleophileSmiles(reagent)]],
      discardedAtomIds: [oxygenId],
    });
  return addSiteChoice(
    { ...result, claimedGroups: [...(result.claimedGroups ?? []), ...alcohols] },
    {
      explain: () =>
        buildFactor(TEXT.sparedAlcohol.factor, values, buildMoleculeFigure(molecule, [carbonId, oxygenId])),
      findTraps: () => [buildTrap(TEXT.sparedAlcohol.trap, values, { source: replaceHydroxyl(), occurrence: 'minor' })],
    },
  );
}
