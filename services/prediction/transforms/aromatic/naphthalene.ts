import TEXT from '../../../../data/text/aromatic.json';
import { fillText } from '../../../../utils/text';
import {
  type AtomId,
  findPiPartnerId,
  getHeavyAtoms,
  getHeavyNeighborIds,
  getHydrogenIds,
} from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildTrap } from '../../explanation';
import type { Panel, TransformContext, TransformResult } from '../../types';
import { type Electrophile, getElectrophileText, type RingAttack, substituteHydrogen } from './electrophiles';

const NAPHTHALENE_CARBON_COUNT = 10;
/** Sulfonation and alkylation are reversible, so their position on naphthalene depends on the temperature. */
const IRREVERSIBLE_KINDS: readonly Electrophile['kind'][] = ['halogenation', 'nitration', 'acylation'];

/** Of the fused arenes, the rules settle only naphthalene itself, which reacts at an α carbon. */
export function substituteFusedRings(
  { molecule, reagent }: TransformContext,
  electrophile: Electrophile,
  reactionId: string,
): TransformResult {
  const atomIds = getHeavyAtoms(molecule).map(({ id }) => id);
  const isNaphthalene = atomIds.length === NAPHTHALENE_CARBON_COUNT && atomIds.every((id) => isAromatic(molecule, id));
  if (!isNaphthalene || !IRREVERSIBLE_KINDS.includes(electrophile.kind)) return { status: 'unsupported' };

  const hasHydrogen = (atomId: AtomId): boolean => getHydrogenIds(molecule, atomId).length > 0;
  const getPartnerId = (atomId: AtomId): AtomId => findPiPartnerId(molecule, atomId) as AtomId;
  // Every Kekulé form has an α carbon that is doubly bonded to a β carbon, and attack there leaves the other ring whole.
  const [alphaId] = atomIds.filter(
    (id) => hasHydrogen(id) && hasHydrogen(getPartnerId(id)) && !getHeavyNeighborIds(molecule, id).every(hasHydrogen),
  );
  const betaId = getPartnerId(alphaId);
  const attackAt = (atomId: AtomId): RingAttack => substituteHydrogen(electrophile, reagent, atomId);
  const buildPanel = (atomId: AtomId, caption: string): Panel => ({
    molecule: attackAt(atomId).areniumIon,
    highlightedAtomIds: [getPartnerId(atomId)],
    caption,
  });
  const text = TEXT.naphthalene;
  return {
    status: 'reacted',
    reactionId,
    mechanisms: [attackAt(alphaId).mechanism],
    explain: () => ({
      summary: fillText(text.summary, getElectrophileText(electrophile, reagent)),
      factors: [
        buildFactor(
          text.factor,
          {},
          {
            kind: 'comparison',
            favored: buildPanel(alphaId, text.alphaCaption),
            disfavored: buildPanel(betaId, text.betaCaption),
          },
        ),
      ],
      labelIds: ['electrophilicAromaticSubstitution'],
    }),
    findTraps: () => [buildTrap(text.trap, {}, { source: attackAt(betaId).mechanism, occurrence: 'minor' })],
  };
}
