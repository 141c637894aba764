import TEXT from '../../../../data/text/aromatic.json';
import { fillText } from '../../../../utils/text';
import {
  type AtomId,
  findPiPartnerId,
  getElement,
  getHeavyAtoms,
  getHeavyNeighborIds,
  getHydrogenIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { getAromaticRings, isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildTrap } from '../../explanation';
import { getElementName } from '../../naming';
import type { Panel, TransformContext, TransformResult } from '../../types';
import { buildAreniumPanel } from './areniumFigure';
import { type Electrophile, getElectrophileText, substituteHydrogen } from './electrophiles';
import { getRingResonanceForms } from './ringResonance';

const NAPHTHALENE_CARBON_COUNT = 10;

interface ParentArene {
  kind: keyof typeof TEXT.parentArenes;
  favoredId: AtomId;
  rivalId: AtomId;
  heteroatomName?: string;
}

/** Alkylation, and sulfonation of naphthalene, are reversible, so their position depends on the conditions. */
const ELECTROPHILES_BY_ARENE: Record<ParentArene['kind'], readonly Electrophile['kind'][]> = {
  naphthalene: ['halogenation', 'nitration', 'acylation'],
  fiveMembered: ['halogenation', 'nitration', 'sulfonation', 'acylation'],
  pyridine: ['halogenation', 'nitration', 'sulfonation'],
};

function getPartnerId(molecule: Molecule, atomId: AtomId): AtomId {
  return findPiPartnerId(molecule, atomId) as AtomId;
}

/** Every Kekulé form has an α carbon that is doubly bonded to a β carbon, and attack there leaves the other ring whole. */
function describeNaphthalene(molecule: Molecule, atomIds: readonly AtomId[]): ParentArene {
  const hasHydrogen = (atomId: AtomId): boolean => getHydrogenIds(molecule, atomId).length > 0;
  const [favoredId] = atomIds.filter(
    (id) =>
      hasHydrogen(id) &&
      hasHydrogen(getPartnerId(molecule, id)) &&
      !getHeavyNeighborIds(molecule, id).every(hasHydrogen),
  );
  return { kind: 'naphthalene', favoredId, rivalId: getPartnerId(molecule, favoredId) };
}

function findParentArene(molecule: Molecule): ParentArene | undefined {
  const atomIds = getHeavyAtoms(molecule).map(({ id }) => id);
  if (!atomIds.every((atomId) => isAromatic(molecule, atomId))) return undefined;
  const heteroatomIds = atomIds.filter((atomId) => getElement(molecule, atomId) !== 'C');
  if (heteroatomIds.length === 0)
    return atomIds.length === NAPHTHALENE_CARBON_COUNT ? describeNaphthalene(molecule, atomIds) : undefined;
  const [ring, ...otherRings] = getAromaticRings(molecule);
  const [heteroatomId] = heteroatomIds;
  if (otherRings.length > 0 || heteroatomIds.length > 1 || molecule.atoms.some(({ charge }) => charge !== 0))
    return undefined;
  const getRingAtomId = (offset: number): AtomId => ring[(ring.indexOf(heteroatomId) + offset) % ring.length];
  const heteroatomName = getElementName(getElement(molecule, heteroatomId));
  return ring.length === 5
    ? { kind: 'fiveMembered', favoredId: getRingAtomId(1), rivalId: getRingAtomId(2), heteroatomName }
    : { kind: 'pyridine', favoredId: getRingAtomId(2), rivalId: getRingAtomId(3), heteroatomName };
}

/** Of the fused arenes and heteroarenes, the rules settle only naphthalene, pyridine, pyrrole, furan and thiophene. */
export function substituteParentArene(
  { molecule, reagent }: TransformContext,
  electrophile: Electrophile,
  reactionId: string,
): TransformResult {
  const arene = findParentArene(molecule);
  if (!arene || !ELECTROPHILES_BY_ARENE[arene.kind].includes(electrophile.kind)) return { status: 'unsupported' };
  const { kind, favoredId, rivalId, heteroatomName = '' } = arene;
  const buildPanel = (atomId: AtomId, caption: string): Panel => {
    const { areniumIon } = substituteHydrogen(electrophile, reagent, atomId);
    // For pyridine, the para form is the one that shows whether the charge reaches nitrogen.
    const form =
      kind === 'pyridine'
        ? getRingResonanceForms(areniumIon, getAromaticRings(molecule)[0], atomId)[1]
        : { molecule: areniumIon, centerId: getPartnerId(molecule, atomId) };
    return buildAreniumPanel(form, atomId, caption);
  };
  const { summary, factor, captions, trap } = TEXT.parentArenes[kind];
  const values = { ...getElectrophileText(electrophile, reagent), heteroatom: heteroatomName };
  return {
    status: 'reacted',
    reactionId,
    mechanisms: [substituteHydrogen(electrophile, reagent, favoredId).mechanism],
    explain: () => ({
      summary: fillText(summary, values),
      factors: [
        buildFactor(factor, values, {
          kind: 'comparison',
          favored: buildPanel(favoredId, captions[0]),
          disfavored: buildPanel(rivalId, captions[1]),
        }),
      ],
      labelIds: ['electrophilicAromaticSubstitution'],
    }),
    findTraps: () => [
      buildTrap(trap, values, {
        source: substituteHydrogen(electrophile, reagent, rivalId).mechanism,
        occurrence: 'minor',
      }),
    ],
  };
}
