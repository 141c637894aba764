import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/epoxide.json';
import { fillText } from '../../../../utils/text';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { getHydrogenIds } from '../../../chemistry/molecule';
import { type Rewrite, rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { removeReagentFragments } from '../../products';
import type { Transform, TransformContext, TrapCandidate } from '../../types';
import { describeSubstrate, isNeopentyl } from '../substitutionElimination/substrate';
import { PROTON_SOURCES } from './epoxideOpening';
import { type EpoxideEnd, getEnds, openEpoxide } from './ringOpening';

function findOxetaneTraps({ molecule, reagent }: TransformContext, end: EpoxideEnd): TrapCandidate[] {
  const { carbon, otherCarbon, oxygen } = end;
  const { mechanism, nucleophileId } = openEpoxide(molecule, end, reagent);
  const product = removeReagentFragments(mechanism.molecule, molecule);
  const buildRewrittenTrap = (text: typeof TEXT.oxetane.diol, rewrite: Rewrite): TrapCandidate =>
    buildTrap(text, {}, { source: rewriteMolecule(product, rewrite), occurrence: 'not_formed' });
  const otherOpening = openEpoxide(molecule, { carbon: otherCarbon, otherCarbon: carbon, oxygen }, reagent);
  const isSymmetric = getHydrogenIds(molecule, otherCarbon).length === 2;
  return [
    buildTrap(TEXT.oxetane.otherEnd, {}, { source: isSymmetric ? [] : otherOpening.mechanism, occurrence: 'minor' }),
    buildRewrittenTrap(TEXT.oxetane.sameCarbon, {
      bonds: [
        [otherCarbon, oxygen, 0],
        [carbon, oxygen, 1],
      ],
    }),
    buildRewrittenTrap(TEXT.hydroxyethylation.attackOnOxygen, {
      bonds: [
        [carbon, nucleophileId, 0],
        [oxygen, nucleophileId, 1],
      ],
    }),
    buildRewrittenTrap(TEXT.oxetane.diol, {
      bonds: [[carbon, nucleophileId, 0]],
      substituents: [[carbon, 'O']],
      discardedAtomIds: [nucleophileId],
    }),
  ];
}

/** A Grignard reagent opens an oxetane. The rules cover attack at a CH₂ that has no quaternary neighbor. */
export const applyOxetaneOpening: Transform = (context) => {
  const { molecule, reagent, sites, groups } = context;
  const openEnds = getEnds(sites[0]).filter(
    ({ carbon, oxygen }) =>
      getHydrogenIds(molecule, carbon).length === 2 && !isNeopentyl(describeSubstrate(molecule, [carbon, oxygen])),
  );
  if (sites.length > 1 || openEnds.length === 0 || filterGroups(groups, ...PROTON_SOURCES).length > 0)
    return { status: 'unsupported' };
  const values = { nucleophile: getSpecies(reagent, 'nucleophile').name };
  return {
    status: 'reacted',
    reactionId: 'oxetane_opening',
    mechanisms: openEnds.map((end) => openEpoxide(molecule, end, reagent).mechanism),
    explain: () => ({
      summary: fillText(TEXT.oxetane.summary, values),
      factors: [
        buildFactor(
          TEXT.oxetane.factor,
          values,
          buildMoleculeFigure(
            molecule,
            openEnds.map(({ carbon }) => carbon),
          ),
        ),
      ],
      labelIds: ['oxetaneOpening'],
    }),
    findTraps: () => findOxetaneTraps(context, openEnds[0]),
  };
};
